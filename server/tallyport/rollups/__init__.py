"""The only code that computes profit, and the daily totals that store it."""
