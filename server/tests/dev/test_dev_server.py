"""The development application, from its routes through the production sync."""

from collections import Counter
from collections.abc import Iterator
from datetime import date
from pathlib import Path
from typing import Any

import pytest
from fastapi.testclient import TestClient

from dev.application import create_dev_app
from dev.fake_amazon.totals import calculate_totals
from dev.options import DevOptions
from dev.sync_control import get_seller

ONE_ORDER_SELLER = {
    "products": [{"sku": "A", "unit_cost": 500}],
    "orders": [{"lines": [{"sku": "A", "quantity": 2, "fee_amount": 600}]}],
}


def create_client(data_directory: Path) -> TestClient:
    return TestClient(create_dev_app(DevOptions(port=8000, data_directory=data_directory)))


@pytest.fixture(scope="module")
def dev_client(tmp_path_factory: pytest.TempPathFactory) -> Iterator[TestClient]:
    with create_client(tmp_path_factory.mktemp("dev")) as client:
        yield client


def create_account(client: TestClient, **body: Any) -> dict[str, Any]:
    return client.post("/dev/accounts", json=body).raise_for_status().json()


def fetch_sync(client: TestClient, account: dict[str, Any]) -> dict[str, Any]:
    headers = {"Authorization": f"Bearer {account['token']}"}
    return client.get("/sync", headers=headers).raise_for_status().json()


def sum_figure(sync: dict[str, Any], name: str) -> int:
    return sum(row[name] for row in sync["daily_totals"])


def test_test_domain_signs_in_with_the_fixed_code(dev_client: TestClient) -> None:
    dev_client.post("/auth/request-code", json={"email": "new@example.com"})

    response = dev_client.post("/auth/verify", json={"email": "new@example.com", "code": "123456"})

    assert response.status_code == 200


def test_account_has_the_requested_role_and_tier(dev_client: TestClient) -> None:
    sync = fetch_sync(dev_client, create_account(dev_client, tier="starter", role="viewer"))

    assert (sync["account"]["role"], sync["account"]["tier"]) == ("viewer", "starter")
    assert sync["stores"] == []


def test_specified_seller_has_its_fees_and_costs(dev_client: TestClient) -> None:
    sync = fetch_sync(dev_client, create_account(dev_client, seller=ONE_ORDER_SELLER))

    assert sum_figure(sync, "profit_amount") == 2400


@pytest.mark.parametrize("scenario", ["small", "extreme"])
def test_synced_revenue_equals_the_sellers_revenue(dev_client: TestClient, scenario: str) -> None:
    account = create_account(dev_client, scenario=scenario)
    sync = fetch_sync(dev_client, account)
    context = dev_client.app.state.dev_context
    now = context.services.clock.get_time()
    # Today's orders keep arriving, so only earlier days can be compared.
    today = min(marketplace["today"] for marketplace in sync["marketplaces"])
    seller = get_seller(context, account["organization_id"])
    day_start = next(iter(seller.listings.values())).marketplace.get_day_start(
        date.fromisoformat(today)
    )

    revenues: Counter[str] = Counter()
    for row in sync["daily_totals"]:
        revenues[row["marketplace_id"]] += row["revenue_amount"] if row["date"] < today else 0
    expected_totals = calculate_totals(seller, now, end=day_start)
    assert revenues == {id_: totals.revenue_amount for id_, totals in expected_totals.items()}


def test_added_order_is_synced(dev_client: TestClient) -> None:
    account = create_account(dev_client, seller=ONE_ORDER_SELLER)

    path = f"/dev/organizations/{account['organization_id']}/orders"
    dev_client.post(path, json={"lines": [{"sku": "A"}]}).raise_for_status()

    assert sum_figure(fetch_sync(dev_client, account), "revenue_amount") == 6000


def test_revoked_store_keeps_its_data(dev_client: TestClient) -> None:
    account = create_account(dev_client, scenario="revoked", seller=ONE_ORDER_SELLER)

    sync = fetch_sync(dev_client, account)
    assert sync["stores"][0]["status"] == "revoked"
    assert sum_figure(sync, "order_count") == 1


def test_unknown_job_name_is_rejected(dev_client: TestClient) -> None:
    response = dev_client.post("/dev/organizations/1/jobs", json={"names": ["unknown"]})

    assert response.status_code == 422


def test_store_keeps_syncing_after_a_restart(tmp_path: Path) -> None:
    with create_client(tmp_path) as client:
        account = create_account(client, seller=ONE_ORDER_SELLER)

    with create_client(tmp_path) as client:
        path = f"/dev/organizations/{account['organization_id']}/orders"
        client.post(path, json={"lines": [{"sku": "A"}]}).raise_for_status()
        assert sum_figure(fetch_sync(client, account), "order_count") == 2
