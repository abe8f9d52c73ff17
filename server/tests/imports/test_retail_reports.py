"""A UK retailer's real sales history, laid out as Seller Central's reports."""

import gzip
import json
from collections import Counter, defaultdict
from datetime import UTC, datetime
from pathlib import Path

import pytest
from fastapi import FastAPI

from dev.manual_clock import ManualClock
from tallyport.inventory.positions import get_inventory
from tallyport.models.accounts import Tier
from tests.factories import Account, create_account
from tests.imports.uploads import import_report


def sum_months(account: Account) -> dict[str, dict[str, int]]:
    months: dict[str, Counter[str]] = defaultdict(Counter)
    for day in account.client.get("/sync").json()["daily_totals"]:
        names = ("sales_amount", "unit_count", "order_count")
        months[day["date"][:7]].update({name: day[name] for name in names})
    return {month: dict(totals) for month, totals in months.items()}


@pytest.mark.reference_data
def test_uploads_match_the_retailers_months_and_stock(
    app: FastAPI, clock: ManualClock, reference_directory: Path
) -> None:
    clock.advance_to(datetime(2027, 1, 10, 12, tzinfo=UTC))
    account = create_account(app, Tier.STARTER)
    data_directory = reference_directory / "data"
    expected = json.loads((data_directory / "retail-orders-expected.json").read_text())
    orders = gzip.decompress((data_directory / "retail-orders-report.tsv.gz").read_bytes())
    stock = gzip.decompress((data_directory / "retail-inventory-report.tsv.gz").read_bytes())

    for new_order_count in (7_346, 0):
        assert import_report(account, orders)["new_order_count"] == new_order_count
        assert sum_months(account) == expected
    import_report(account, stock)

    inventory = get_inventory(account.services, account.organization_id, clock.get_time())
    assert len(inventory.positions) == 3_176
