"""CSV exports of products and orders."""
