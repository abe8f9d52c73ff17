"""Rankings, refund rates and the causes of a change in profit."""
