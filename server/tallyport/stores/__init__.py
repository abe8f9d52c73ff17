"""Connecting, listing and disconnecting Amazon seller accounts."""
