"""Maintenance scripts for developers."""
