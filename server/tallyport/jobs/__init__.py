"""Background jobs whose state and leases are in the database."""
