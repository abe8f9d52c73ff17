"""Building blocks of the HTTP layer: shared field types, pagination and error responses."""
