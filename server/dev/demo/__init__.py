"""Records the app's demo sample from the real server."""
