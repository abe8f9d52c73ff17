"""The contents of the report documents."""
