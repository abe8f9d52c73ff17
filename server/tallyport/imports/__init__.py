"""Upload of Seller Central reports, for stores without an Amazon authorization."""
