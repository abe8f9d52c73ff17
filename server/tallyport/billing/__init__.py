"""Subscriptions: plans, verification with the app stores, and the tier that they grant."""
