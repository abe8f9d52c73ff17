"""The Amazon Ads API, which has its own application, authorization and hosts."""
