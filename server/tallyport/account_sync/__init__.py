"""`GET /sync`: the account state and the totals that the Dashboard sums on the device."""
