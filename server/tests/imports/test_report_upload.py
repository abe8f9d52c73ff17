import csv
import io
from collections.abc import Callable, Iterator
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.manual_clock import ManualClock
from tallyport.imports import router
from tallyport.imports.files import get_upload_directory
from tallyport.imports.jobs import IMPORT_JOBS, MAX_ATTEMPT_COUNT
from tallyport.jobs.runner import JobRunner
from tallyport.models.accounts import Tier
from tallyport.models.inventory import StockLevel
from tallyport.models.products import Product
from tests.factories import CANADA, UK, US, Account
from tests.imports.uploads import import_report, post_report, run_imports
from tests.reports.files import UK_FIELDS, build_order_row, build_report

ORDERS = build_report(
    build_order_row(product_name='Pan 12", steel'),
    build_order_row(amazon_order_id="111-2", quantity="2", item_price="25.50"),
)
INVENTORY = b"sku\tasin\tafn-fulfillable-quantity\nMUG-1\tB000000001\t30\n"
LISTINGS = b"seller-sku\tprice\tquantity\tfulfillment-channel\nCUP\t9.50\t4\tDEFAULT\n"


def sum_totals(account: Account) -> tuple[int, ...]:
    days = account.client.get("/sync").json()["daily_totals"]
    names = ("sales_amount", "unit_count", "order_count")
    return tuple(sum(day[name] for day in days) for name in names)


def read_stock(account: Account) -> list[tuple[str, int]]:
    with account.services.database.read() as session:
        return [(level.pool, level.available) for level in session.scalars(select(StockLevel))]


def list_uploaded_files(account: Account) -> list[str]:
    return [path.name for path in get_upload_directory(account.services.settings).glob("*")]


def test_an_account_without_a_tier_gets_a_store_and_totals(
    account_factory: Callable[[Tier], Account],
) -> None:
    account = account_factory(Tier.NONE)

    result = import_report(account, ORDERS)

    assert (result["status"], result["kind"], result["record_count"]) == ("succeeded", "orders", 2)
    assert sum_totals(account) == (3550, 3, 2)
    assert account.client.get("/sync").json()["stores"][0]["status"] == "uploaded"


def test_overlapping_files_count_no_order_twice(owner: Account) -> None:
    import_report(owner, ORDERS)
    overlapping = build_report(build_order_row(), build_order_row(amazon_order_id="111-3"))

    result = import_report(owner, overlapping)

    assert (result["new_order_count"], sum_totals(owner)) == (1, (4550, 4, 3))


@pytest.mark.parametrize(
    ("separator", "encoding"), [(",", "utf-8-sig"), (";", "cp1252"), ("\t", "utf-16")]
)
def test_a_file_saved_by_a_spreadsheet_gives_the_same_totals(
    owner: Account, separator: str, encoding: str
) -> None:
    saved = io.StringIO()
    rows = [line.split("\t") for line in ORDERS.decode().splitlines()]
    csv.writer(saved, delimiter=separator).writerows([["July orders"], [], *rows])

    import_report(owner, saved.getvalue().encode(encoding))

    assert sum_totals(owner) == (3550, 3, 2)


def test_a_fault_in_the_last_row_changes_nothing(owner: Account) -> None:
    rows = [build_order_row(amazon_order_id=f"111-{index}") for index in range(2_500)]

    result = import_report(owner, build_report(*rows, build_order_row(quantity="many")))

    assert result["error"] == {
        "code": "invalid_number",
        "column": "quantity",
        "line_number": 2_502,
        "value": "many",
    }
    assert owner.client.get("/sync").json()["stores"] == []
    with owner.services.database.read() as session:
        assert session.scalar(select(func.count(Product.id))) == 0


@pytest.mark.parametrize(
    ("content", "code", "column"),
    [
        (b"", "empty_file", None),
        (b"\x1f\x8b\x08\0\0\0", "unreadable_file", None),
        (b"name,age\nAda,36\n", "unknown_report", None),
        (ORDERS.splitlines()[0], "no_rows", None),
        (ORDERS.replace(b"item-price", b"amount"), "missing_column", "item-price"),
    ],
)
def test_a_wrong_file_is_refused_with_its_cause(
    owner: Account, content: bytes, code: str, column: str | None
) -> None:
    result = import_report(owner, content)

    assert result["status"] == "failed"
    assert (result["error"]["code"], result["error"]["column"]) == (code, column)


def test_orders_of_two_regions_feed_two_stores(owner: Account) -> None:
    uk_row = build_order_row(amazon_order_id="202-1", **UK_FIELDS)

    import_report(owner, build_report(build_order_row(), uk_row))

    assert {store["region"] for store in owner.client.get("/sync").json()["stores"]} == {"na", "eu"}


def test_history_ends_on_the_day_of_the_last_order(owner: Account) -> None:
    import_report(owner, ORDERS)

    (marketplace,) = owner.client.get("/sync").json()["marketplaces"]

    assert marketplace["history_start_date"] == "2026-07-02"
    assert marketplace["history_end_date"] == "2026-07-02"


def test_inventory_queued_behind_orders_takes_their_marketplace(owner: Account) -> None:
    post_report(owner, ORDERS)
    post_report(owner, INVENTORY)

    run_imports(owner)

    assert read_stock(owner) == [(US.id, 30)]


@pytest.mark.parametrize("marketplace_count", [0, 2])
def test_inventory_asks_unless_there_is_one_marketplace(
    owner: Account, marketplace_count: int
) -> None:
    for marketplace in (US, CANADA)[:marketplace_count]:
        owner.add_store(marketplace)

    assert import_report(owner, INVENTORY)["error"]["code"] == "marketplace_required"


def test_listing_converted_to_fba_loses_its_fbm_stock(owner: Account) -> None:
    import_report(owner, LISTINGS, marketplace_id=UK.id, modified_at="2026-07-01T00:00:00Z")

    import_report(owner, LISTINGS.replace(b"4\tDEFAULT", b"\tAMAZON_EU"))

    assert read_stock(owner) == []


def test_listings_can_be_the_first_upload(owner: Account) -> None:
    result = import_report(owner, LISTINGS, marketplace_id=UK.id)

    assert (result["kind"], read_stock(owner)) == ("listings", [("FBM", 4)])


def test_an_older_inventory_file_keeps_the_newer_stock(owner: Account) -> None:
    import_report(owner, INVENTORY, marketplace_id=US.id)

    result = import_report(
        owner, INVENTORY.replace(b"\t30", b"\t0"), modified_at="2026-07-01T00:00:00Z"
    )

    assert (result["outdated_stock_count"], read_stock(owner)) == (1, [(US.id, 30)])


@pytest.mark.parametrize("has_content_length", [True, False])
def test_a_file_over_the_limit_is_refused(
    owner: Account, monkeypatch: pytest.MonkeyPatch, has_content_length: bool
) -> None:
    monkeypatch.setattr(router, "MAX_REPORT_BYTE_COUNT", 1_000)
    request = owner.client.build_request("POST", "/", files={"file": b"x" * 100_000})
    body: bytes | Iterator[bytes] = request.read() if has_content_length else iter([request.read()])

    response = owner.client.post(
        "/imports/reports", content=body, headers={"Content-Type": request.headers["Content-Type"]}
    )

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_an_unknown_marketplace_is_a_field_error(owner: Account) -> None:
    response = owner.client.post(
        "/imports/reports", files={"file": INVENTORY}, data={"marketplace_id": "X"}
    )

    assert response.json()["field_errors"][0]["field"] == "marketplace_id"


def test_no_file_stays_on_disk_after_its_import(owner: Account) -> None:
    import_report(owner, ORDERS)
    import_report(owner, b"wrong")

    assert list_uploaded_files(owner) == []


def test_an_import_that_keeps_crashing_fails(owner: Account, clock: ManualClock) -> None:
    import_id = post_report(owner, ORDERS)
    (get_upload_directory(owner.services.settings) / list_uploaded_files(owner)[0]).unlink()
    runner = JobRunner(owner.services, IMPORT_JOBS)

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        runner.run_next_job()
        clock.advance_by(timedelta(hours=1))

    assert owner.client.get(f"/imports/{import_id}").json()["error"]["code"] == "import_failed"


def test_only_files_without_an_import_are_deleted(owner: Account, clock: ManualClock) -> None:
    import_id = post_report(owner, ORDERS)
    (get_upload_directory(owner.services.settings) / "abandoned").touch()
    runner = JobRunner(owner.services, IMPORT_JOBS)
    runner.schedule_periodic_jobs()

    for _ in range(2):
        runner.run_next_job(["delete_abandoned_uploads"])
        clock.advance_by(timedelta(hours=1))

    assert list_uploaded_files(owner) == [import_id.replace("-", "")]
