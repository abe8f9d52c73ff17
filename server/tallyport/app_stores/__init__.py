"""Clients for the App Store and Google Play. They never touch the database."""
