"""Amazon Ads: its connection, the report sync, and campaign analytics."""
