"""Writes data from Amazon and from uploaded reports into the tables."""
