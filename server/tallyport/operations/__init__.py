"""What running a server needs: logs, backups, pruning and the web build."""
