"""One router for each Amazon API."""
