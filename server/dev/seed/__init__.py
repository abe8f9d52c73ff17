"""Sample data for development accounts, with one module for each domain."""
