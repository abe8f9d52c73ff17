"""Live updates: a WebSocket that tells each client when its data has changed."""
