"""Products, their dated costs and their sourcing details."""
