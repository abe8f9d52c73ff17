"""Campaigns that ask buyers for a review, at most once for each order."""
