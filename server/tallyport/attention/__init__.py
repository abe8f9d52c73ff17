"""Problems that cost the seller money, ranked by the amount at stake."""
