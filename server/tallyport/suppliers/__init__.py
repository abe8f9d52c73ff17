"""Suppliers and the products linked to them."""
