import pytest

from tallyport.amazon.client import AmazonApplication, SellerClient
from tallyport.enums import Region


@pytest.fixture
def seller_client(amazon_settings, amazon_http_client, clock, seller):
    application = AmazonApplication(amazon_settings, amazon_http_client, clock)
    return SellerClient(application, Region.NORTH_AMERICA, seller.id, seller.refresh_token)
