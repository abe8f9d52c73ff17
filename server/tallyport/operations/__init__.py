"""What running a server needs: its processes, logs and backups."""
