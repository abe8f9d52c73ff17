"""Bulk import of costs, suppliers, lead times and price limits from a spreadsheet."""
