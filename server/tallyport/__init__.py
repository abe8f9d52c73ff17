"""The Tallyport server."""
