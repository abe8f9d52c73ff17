"""Loopback servers that speak the protocols of the App Store and Google Play."""
