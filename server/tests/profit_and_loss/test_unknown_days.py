import csv
import io
from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import update

from tallyport.models.stores import OrderHistoryGap, StoreMarketplace
from tests.factories import US, Account

RANGE = {"currency": "USD", "start_date": "2026-04-01", "end_date": "2026-07-01"}


@pytest.fixture(autouse=True)
def _add_monthly_expense(owner: Account) -> None:
    owner.add_store()
    expense = {"name": "Rent", "amount": 3000, "is_monthly": True, "first_date": "2026-01-01"}
    owner.client.post("/expenses", json={"id": str(uuid4()), "marketplace_id": US.id, **expense})


def add_gap(owner: Account, start_date: date, end_date: date) -> None:
    store = owner.add_store()
    with owner.write() as session:
        session.add(
            OrderHistoryGap(
                organization_id=owner.organization_id,
                marketplace_id=US.id,
                store_id=store.id,
                start_date=start_date,
                end_date=end_date,
            )
        )


def fetch_figures(owner: Account) -> list[tuple[int, int | None]]:
    """Return the unknown day count and the net profit of each month, then of the total."""
    report = owner.client.get("/profit-and-loss", params=RANGE).json()
    statements = [*report["months"], report["total"]]
    return [(entry["unknown_day_count"], entry["net_profit_amount"]) for entry in statements]


def test_a_month_between_uploads_has_no_net_profit(owner: Account) -> None:
    add_gap(owner, date(2026, 5, 1), date(2026, 6, 1))

    assert fetch_figures(owner) == [(0, -3000), (31, None), (0, -3000), (31, -6000)]


def test_unknown_days_carry_no_expenses(owner: Account) -> None:
    add_gap(owner, date(2026, 6, 11), date(2026, 6, 21))

    assert fetch_figures(owner)[2] == (10, -2000)


def test_days_before_the_history_are_unknown(owner: Account) -> None:
    with owner.write() as session:
        session.execute(update(StoreMarketplace).values(history_start_date=date(2026, 5, 1)))

    assert fetch_figures(owner)[:2] == [(30, None), (0, -3000)]


def test_the_export_leaves_an_unknown_month_empty(owner: Account) -> None:
    add_gap(owner, date(2026, 5, 1), date(2026, 6, 1))

    response = owner.client.get("/exports/profit-and-loss", params=RANGE)

    rows = list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"))))
    assert rows[1] == ["Revenue", "USD", "0.00", "", "0.00", "0.00"]
    assert rows[-1] == ["Days without order history", "", "0", "31", "0", "31"]
