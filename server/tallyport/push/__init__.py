"""Clients of APNs and FCM. The package imports no database code."""
