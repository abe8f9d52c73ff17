"""The monthly statement from revenue to net profit, and the seller's expenses."""
