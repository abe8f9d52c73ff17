"""The order list and the profit of each order."""
