"""How an upload combines with what other uploads stored."""

import pytest
from sqlalchemy import select

from tallyport.imports.sku_matching import SkuRepairs, find_sku_repairs
from tallyport.models.products import Listing, Product
from tests.factories import UK, US, Account
from tests.imports.uploads import import_report
from tests.reports.files import UK_FIELDS, build_order_row, build_report


def upload_listing(owner: Account, price: str, sku: str = "MUG-1", **fields: str) -> None:
    content = f"seller-sku\tprice\tstatus\n{sku}\t{price}\tInactive\n".encode()
    result = import_report(owner, content, **({"marketplace_id": US.id} | fields))
    assert result["status"] == "succeeded"


def read_listing(owner: Account) -> Listing:
    with owner.services.database.read() as session:
        return session.scalars(select(Listing)).one()


def list_skus(owner: Account) -> list[str]:
    with owner.services.database.read() as session:
        return list(session.scalars(select(Product.sku)))


def test_an_older_file_keeps_the_newer_price(owner: Account) -> None:
    upload_listing(owner, "12.00")

    upload_listing(owner, "9.00", modified_at="2026-07-01T00:00:00Z")

    assert read_listing(owner).price == 1200


def test_an_older_file_supplies_what_the_newer_one_lacks(owner: Account) -> None:
    import_report(owner, b"sku\tafn-fulfillable-quantity\nMUG-1\t30\n", marketplace_id=US.id)

    upload_listing(owner, "9.00", modified_at="2026-07-01T00:00:00Z")

    assert read_listing(owner).price == 900


@pytest.mark.parametrize(("order_sku", "listing_sku"), [("00123", "123"), ("123", "00123")])
@pytest.mark.parametrize("is_listing_first", [True, False])
def test_a_sku_that_lost_its_leading_zeros_stays_one_product(
    owner: Account, order_sku: str, listing_sku: str, is_listing_first: bool
) -> None:
    if is_listing_first:
        upload_listing(owner, "9.00", listing_sku)
    import_report(owner, build_report(build_order_row(sku=order_sku)))
    upload_listing(owner, "9.00", listing_sku)

    assert list_skus(owner) == ["00123"]


def test_a_file_that_kept_its_zeros_may_have_both_skus() -> None:
    assert find_sku_repairs({"123", "0123"}, {"0123"}) == SkuRepairs()


def test_a_sku_that_matches_two_stored_ones_is_refused(owner: Account) -> None:
    import_report(owner, build_report(build_order_row(sku="01"), build_order_row(sku="001")))

    error = import_report(owner, build_report(build_order_row(sku="1")))["error"]

    assert (error["code"], error["value"]) == ("ambiguous_sku", "1")


@pytest.mark.parametrize("sold_sku", ["MUG-1", "CUP-1"])
def test_the_estimated_revenue_of_a_pending_order_excludes_vat(
    owner: Account, sold_sku: str
) -> None:
    upload_listing(owner, "24.00", marketplace_id=UK.id)
    shipped = build_order_row(sku=sold_sku, item_price="12.00", item_tax="2.00", **UK_FIELDS)
    pending = build_order_row(
        amazon_order_id="202-2", order_status="Pending", item_price="", **UK_FIELDS
    )

    import_report(owner, build_report(shipped, pending))

    (day,) = owner.client.get("/sync").json()["daily_totals"]
    assert (day["sales_amount"], day["revenue_amount"]) == (1200 + 2400, 1000 + 2000)
