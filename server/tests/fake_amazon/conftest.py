from datetime import timedelta

import httpx
import pytest

from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.generator.store import generate_seller
from dev.fake_amazon.seller import Seller
from dev.fake_amazon.state import CLIENT_ID, CLIENT_SECRET, FakeAmazon


@pytest.fixture
def generated_seller(fake_amazon: FakeAmazon) -> Seller:
    options = StoreOptions(
        fake_amazon.clock.get_time(), sku_count=12, order_count=200, day_count=30
    )
    return fake_amazon.add_seller(generate_seller(options))


@pytest.fixture
def seller_http_client(
    amazon_http_client: httpx.Client, fake_amazon: FakeAmazon, generated_seller: Seller
) -> httpx.Client:
    """A client with the access token of `generated_seller`. Reports are ready at once."""
    fake_amazon.report_delay = timedelta()
    form = {
        "grant_type": "refresh_token",
        "refresh_token": generated_seller.refresh_token,
        "client_id": CLIENT_ID,
        "client_secret": CLIENT_SECRET,
    }
    tokens = amazon_http_client.post("/auth/o2/token", data=form).json()
    amazon_http_client.headers["x-amz-access-token"] = tokens["access_token"]
    return amazon_http_client
