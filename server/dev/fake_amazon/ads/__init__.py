"""The Amazon Ads API: its own consent and tokens, profiles, accounts and reports."""
