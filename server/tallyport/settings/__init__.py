"""Server settings, one module a domain. Each is read from environment variables."""
