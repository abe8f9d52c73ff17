"""Product lookup by barcode, favourites and observed price history."""
