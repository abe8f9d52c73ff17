"""Follows competitors' prices within the seller's limits."""
