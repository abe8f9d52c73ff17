import pytest

from tallyport.models.accounts import Tier


@pytest.fixture
def buyer(account_factory):
    """The owner of an organization on no tier."""
    return account_factory(Tier.NONE)
