"""A seeded generator of a believable store at any size."""
