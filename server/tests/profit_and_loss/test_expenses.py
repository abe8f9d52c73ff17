from datetime import date, timedelta
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tallyport.analytics.scope import DateRange
from tallyport.models.expenses import Expense
from tallyport.profit_and_loss.expenses import allocate_expense
from tests.factories import CANADA, US


@pytest.fixture
def body(owner):
    owner.add_store()
    return {
        "id": str(uuid4()),
        "marketplace_id": US.id,
        "name": "Rent",
        "amount": 3100,
        "is_monthly": True,
        "first_date": "2026-05-20",
    }


def fetch_monthly_profits(owner):
    """Return the net profits from April to July 10."""
    parameters = {"currency": "USD", "start_date": "2026-04-01", "end_date": "2026-07-11"}
    months = owner.client.get("/profit-and-loss", params=parameters).json()["months"]
    return [month["net_profit_amount"] for month in months]


@pytest.mark.parametrize(
    ("fields", "expected_profits"),
    [
        ({}, [0, -3100, -3100, -1000]),
        ({"last_date": "2026-06-02"}, [0, -3100, -3100, 0]),
        ({"is_monthly": False}, [0, -3100, 0, 0]),
    ],
)
def test_an_expense_counts_in_its_months(owner, body, fields, expected_profits):
    owner.client.post("/expenses", json=body | fields)

    assert fetch_monthly_profits(owner) == expected_profits


@given(amount=st.integers(1, 10**9))
def test_the_days_of_a_month_sum_to_a_monthly_expense(amount):
    expense = Expense(amount=amount, is_monthly=True, first_date=date(2026, 1, 1))
    days = DateRange(date(2026, 2, 1), date(2026, 3, 1)).list_dates()

    parts = [allocate_expense(expense, DateRange(day, day + timedelta(days=1))) for day in days]

    assert sum(parts) == amount


def test_replaying_a_creation_keeps_a_later_edit(owner, body):
    owner.client.post("/expenses", json=body)
    owner.client.put(f"/expenses/{body['id']}", json={"amount": 50})

    owner.client.post("/expenses", json=body)

    [expense] = owner.client.get("/expenses").json()["items"]
    assert (expense["name"], expense["amount"], expense["currency"]) == ("Rent", 50, "USD")


def test_deleting_twice_succeeds(owner, body):
    owner.client.post("/expenses", json=body)

    responses = [owner.client.delete(f"/expenses/{body['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert fetch_monthly_profits(owner) == [0, 0, 0, 0]


@pytest.mark.parametrize("fields", [{"amount": 0}, {"name": None}, {"last_date": "2026-04-30"}])
def test_an_invalid_edit_changes_nothing(owner, body, fields):
    created = owner.client.post("/expenses", json=body).json()

    response = owner.client.put(f"/expenses/{body['id']}", json=fields)

    assert response.status_code == 422
    assert owner.client.get("/expenses").json()["items"] == [created]


def test_a_marketplace_without_a_store_is_refused(owner, body):
    response = owner.client.post("/expenses", json=body | {"marketplace_id": CANADA.id})

    assert response.json()["code"] == "unknown_marketplace"


def test_another_organization_cannot_reuse_the_id(owner, other_owner, body):
    owner.client.post("/expenses", json=body)

    assert other_owner.client.post("/expenses", json=body).status_code == 404
