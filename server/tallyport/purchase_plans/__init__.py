"""Restock suggestions by supplier, and the purchase plans made from them."""
