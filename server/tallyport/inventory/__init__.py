"""Stock positions, the stock-out forecast, lost sales and asset value."""
