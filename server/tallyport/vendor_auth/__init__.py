"""Credentials for Apple's and Google's server APIs, shared by billing and push delivery."""
