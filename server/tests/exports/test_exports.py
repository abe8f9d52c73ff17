import csv
import io

import pytest

from tallyport.enums import OrderStatus
from tests.factories import UK, Account, Line
from tests.product_imports.import_requests import import_file, preview_file

EDGE_CASE_SKUS = ["=1+1", "'=1+1", "+A", "-B", "-", "@C", "00123", "123", 'A,"B";C', "Été", "1E+10"]


def read_export(account: Account, path: str) -> list[dict[str, str]]:
    return list(csv.DictReader(io.StringIO(account.client.get(path).content.decode("utf-8-sig"))))


def test_product_export_imports_again_unchanged(owner: Account) -> None:
    for index, sku in enumerate(EDGE_CASE_SKUS):
        owner.add_product(sku, unit_cost=100_000 + index, lead_days=index)
    owner.add_product("123", marketplace=UK, unit_cost=0, lead_days=99)
    import_file(owner, "SKU,Supplier,Min price,Max price\n00123,=Acme,10,15\n")
    preview = preview_file(owner, owner.client.get("/exports/products").content)
    assert (preview["changes"], preview["errors"]) == ([], [])
    assert preview["unchanged_row_count"] == len(EDGE_CASE_SKUS) + 1


def test_product_export_restores_costs_in_another_account(
    owner: Account, other_owner: Account
) -> None:
    expected = {sku: index for index, sku in enumerate(EDGE_CASE_SKUS)}
    for sku, unit_cost in expected.items():
        owner.add_product(sku, unit_cost=unit_cost)
        other_owner.add_product(sku)
    preview = preview_file(other_owner, owner.client.get("/exports/products").content)
    assert {change["sku"]: change["unit_cost"] for change in preview["changes"]} == expected


def test_order_export_has_the_profit_of_each_line(owner: Account) -> None:
    product = owner.add_product(unit_cost=500, title="=HYPERLINK()")
    owner.add_order(Line(product, 2, 4000, posted_fee=600), Line(owner.add_product()))
    rows = read_export(owner, "/exports/orders")
    assert [(row["Profit"], row["Notes"]) for row in rows] == [("24.00", ""), ("", "Cost missing")]
    assert rows[0]["Title"] == "'=HYPERLINK()"


def test_canceled_order_is_exported_without_amounts(owner: Account) -> None:
    line = Line(owner.add_product())
    owner.add_order(line)
    owner.add_order(line, status=OrderStatus.CANCELED)
    [row] = read_export(owner, "/exports/orders?status=canceled")
    assert (row["Status"], row["Revenue"]) == ("Canceled", "")


def test_order_export_covers_every_batch(owner: Account, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr("tallyport.exports.orders.BATCH_ORDER_COUNT", 2)
    line = Line(owner.add_product())
    expected = [owner.add_order(line).amazon_order_id for _ in range(5)][::-1]
    assert [row["Order ID"] for row in read_export(owner, "/exports/orders")] == expected
