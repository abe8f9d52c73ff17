"""Account amounts whose marketplace or currency is not one of the store's."""

import csv
import io

import pytest

from tallyport.enums import AccountTransactionCategory as Category
from tests.factories import CANADA, FRANCE, GERMANY, US
from tests.profit_and_loss.statements import (
    RANGE,
    add_account_transaction,
    fetch_statement,
    get_lines,
)


@pytest.mark.parametrize(
    ("category", "amount", "expected_name"),
    [
        (Category.SUBSCRIPTION, -2999, "subscription_fees"),
        (Category.REIMBURSEMENT, 1500, "reimbursements"),
        (Category.ADVERTISING, -800, "advertising"),
    ],
)
@pytest.mark.parametrize("marketplace_id", [US.id, CANADA.id])
def test_another_currency_is_listed_beside_net_profit(
    owner, category, amount, expected_name, marketplace_id
):
    add_account_transaction(owner, category, amount, marketplace_id=marketplace_id, currency="CAD")

    report = fetch_statement(owner)

    expected_lines = [{"name": expected_name, "currency": "CAD", "amount": amount}]
    assert [month["other_currency_lines"] for month in report["months"]] == [[], expected_lines]
    assert report["total"]["other_currency_lines"] == expected_lines
    assert get_lines(report["total"]) == {}


def test_an_amount_shows_in_one_statement_only(owner):
    owner.add_store(CANADA)
    add_account_transaction(owner, Category.STORAGE, -700, currency="MXN")
    add_account_transaction(owner, Category.STORAGE, -300, currency="CAD")

    us, canada = (fetch_statement(owner, currency=code)["total"] for code in ("USD", "CAD"))

    assert [line["currency"] for line in us["other_currency_lines"]] == ["MXN"]
    assert (get_lines(us), get_lines(canada)) == ({}, {"storage_fees": -300})
    assert canada["other_currency_lines"] == []


def test_a_fee_of_another_marketplace_counts_in_the_one_with_its_currency(owner):
    add_account_transaction(owner, Category.STORAGE, -700, GERMANY, marketplace_id=FRANCE.id)

    total = fetch_statement(owner, currency="EUR", marketplace_id=GERMANY.id)["total"]

    assert get_lines(total) == {"storage_fees": -700}


def test_the_export_has_the_amount_in_its_own_currency(owner):
    add_account_transaction(owner, Category.SUBSCRIPTION, -4900, currency="JPY")

    response = owner.client.get("/exports/profit-and-loss", params=RANGE)

    rows = list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"))))
    assert rows[-1] == ["Selling plan (not in net profit)", "JPY", "0", "-4900", "-4900"]
