from dataclasses import replace
from datetime import date

from sqlalchemy import select, update

from tallyport.amazon.records import ListingRecord
from tallyport.enums import OrderStatus
from tallyport.models.orders import OrderLine
from tallyport.models.products import Listing, Product
from tallyport.models.totals import DailyTotal
from tallyport.store_sync.product_writer import write_listings
from tests.factories import US, Account
from tests.store_sync.order_records import (
    LATER,
    build_line,
    build_order,
    write_order_records,
)


def write_listing(owner: Account, listing: ListingRecord) -> None:
    store = owner.add_store()
    with owner.write() as session:
        write_listings(session, store, US, [listing], LATER)


def read_day(owner: Account) -> DailyTotal:
    with owner.services.database.read() as session:
        return session.scalars(select(DailyTotal)).one()


def read_line(owner: Account) -> OrderLine:
    with owner.services.database.read() as session:
        return session.scalars(select(OrderLine)).one()


def test_an_order_counts_on_the_marketplaces_day(owner: Account) -> None:
    write_order_records(owner, build_order(build_line()))

    assert read_day(owner).date == date(2026, 7, 1)


def test_identical_lines_count_once_each_however_often_imported(owner: Account) -> None:
    order = build_order(build_line(), build_line())

    write_order_records(owner, order)
    write_order_records(owner, order)

    day = read_day(owner)
    assert (day.unit_count, day.sales_amount, day.order_count) == (2, 2000, 1)


def test_only_the_first_import_reports_an_order_as_new(owner: Account) -> None:
    order = build_order(build_line())

    assert [new_order.record for new_order in write_order_records(owner, order, order)] == [order]
    assert write_order_records(owner, replace(order, updated_at=LATER)) == []


def test_a_newer_update_replaces_the_lines_as_a_set(owner: Account) -> None:
    write_order_records(owner, build_order(build_line("MUG"), build_line("CUP")))

    write_order_records(owner, build_order(build_line("CUP", 3, 900), updated_at=LATER))

    assert (read_day(owner).unit_count, read_day(owner).sales_amount) == (3, 900)


def test_an_older_update_is_ignored(owner: Account) -> None:
    write_order_records(
        owner, build_order(build_line(), status=OrderStatus.CANCELED, updated_at=LATER)
    )

    write_order_records(owner, build_order(build_line()))

    assert read_line(owner).kind == "canceled"


def test_a_cancellation_leaves_the_totals(owner: Account) -> None:
    write_order_records(owner, build_order(build_line()))

    write_order_records(
        owner, build_order(build_line(), status=OrderStatus.CANCELED, updated_at=LATER)
    )

    assert (read_day(owner).order_count, read_day(owner).sales_amount) == (0, 0)


def test_a_cancellation_without_lines_cancels_the_stored_lines(owner: Account) -> None:
    write_order_records(owner, build_order(build_line(quantity=2), build_line(quantity=0)))

    write_order_records(owner, build_order(status=OrderStatus.CANCELED, updated_at=LATER))

    assert (read_line(owner).kind, read_line(owner).quantity) == ("canceled", 2)
    assert (read_day(owner).order_count, read_day(owner).sales_amount) == (0, 0)


def test_an_order_whose_first_line_has_no_units_still_counts(owner: Account) -> None:
    write_order_records(owner, build_order(build_line("CUP", 0, None), build_line("MUG", 1, 1200)))

    day = read_day(owner)
    assert (day.order_count, day.unit_count, day.revenue_amount) == (1, 1, 1200)


def test_a_multi_channel_order_counts_only_as_demand(owner: Account) -> None:
    write_order_records(
        owner, build_order(build_line(quantity=2, amount=None), is_multi_channel=True)
    )

    day = read_day(owner)
    assert (day.order_count, day.unit_count, day.demand_unit_count) == (0, 0, 2)


def test_a_pending_order_is_estimated_until_its_price_arrives(owner: Account) -> None:
    owner.add_product("MUG", price=1900)

    write_order_records(
        owner, build_order(build_line(quantity=2, amount=None), status=OrderStatus.PENDING)
    )
    estimate = read_line(owner)
    write_order_records(owner, build_order(build_line(quantity=2, amount=4000), updated_at=LATER))

    assert (estimate.sales_amount, estimate.is_price_estimated) == (3800, True)
    assert (read_day(owner).revenue_amount, read_line(owner).is_price_estimated) == (4000, False)


def test_a_listing_that_arrives_later_prices_a_pending_order(owner: Account) -> None:
    write_order_records(
        owner, build_order(build_line(quantity=2, amount=None), status=OrderStatus.PENDING)
    )
    assert read_line(owner).sales_amount is None

    write_listing(owner, ListingRecord("MUG", price_amount=1900))

    assert read_day(owner).sales_amount == 3800


def test_the_fee_estimate_is_stored_once(owner: Account) -> None:
    owner.add_product("MUG")

    for unit_fee in (300, 999):
        with owner.write() as session:
            session.execute(update(Listing).values(estimated_unit_fee=unit_fee))
        write_order_records(owner, build_order(build_line(quantity=2)))

    assert read_line(owner).estimated_fee_amount == 600


def test_a_report_title_does_not_replace_the_catalog_title(owner: Account) -> None:
    owner.add_product("MUG", title="Łyzka", has_catalog_data=True)

    write_listing(owner, ListingRecord("MUG", title="?yzka"))

    with owner.services.database.read() as session:
        assert session.scalar(select(Product.title)) == "Łyzka"
