"""An HTTP server that implements the parts of Amazon's protocol that Tallyport calls."""
