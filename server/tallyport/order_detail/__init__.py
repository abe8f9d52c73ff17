"""One order with its review request, which needs both `orders` and `feedback`."""
