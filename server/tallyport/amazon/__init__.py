"""The Amazon client and its parsers. Nothing here imports the database."""
