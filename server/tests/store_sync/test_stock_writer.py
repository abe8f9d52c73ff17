from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select

from tallyport.amazon.records import ListingRecord, StockRecord
from tallyport.enums import Channel
from tallyport.marketplaces import Marketplace
from tallyport.models.inventory import StockLevel, StockoutPeriod
from tallyport.store_sync.product_writer import write_listings
from tallyport.store_sync.stock_writer import remove_stale_fbm_levels, write_stock_levels
from tests.factories import FRANCE, GERMANY, UK, US, Account


def write_stock(
    owner: Account,
    day: int,
    available: int,
    marketplace: Marketplace = US,
    channel: Channel = Channel.FBA,
) -> None:
    store = owner.add_store(marketplace)
    taken_at = datetime(2026, 7, day, 18, tzinfo=UTC)
    with owner.write() as session:
        levels = [StockRecord("MUG", channel, available)]
        write_stock_levels(session, store, marketplace, levels, taken_at)


def write_fba_listing(owner: Account, day: int, marketplace: Marketplace = US) -> None:
    store = owner.add_store(marketplace)
    taken_at = datetime(2026, 7, day, 18, tzinfo=UTC)
    listings = [ListingRecord("MUG", price_amount=1000, channel=Channel.FBA)]
    with owner.write() as session:
        write_listings(session, store, marketplace, listings, taken_at)
        remove_stale_fbm_levels(session, store, marketplace, listings, taken_at)


def read_stock(owner: Account) -> dict[str, int]:
    with owner.services.database.read() as session:
        return {level.pool: level.available for level in session.scalars(select(StockLevel))}


def read_periods(owner: Account) -> list[tuple[date, date | None]]:
    with owner.services.database.read() as session:
        periods = session.scalars(select(StockoutPeriod).order_by(StockoutPeriod.start_date))
        return [(period.start_date, period.end_date) for period in periods]


@pytest.mark.parametrize(
    ("readings", "expected"),
    [
        ([(1, 5), (2, 0), (3, 0)], [(date(2026, 7, 2), None)]),
        ([(2, 0), (5, 9)], [(date(2026, 7, 2), date(2026, 7, 5))]),
        ([(2, 0), (2, 9)], []),
        ([(2, 0), (5, 1), (5, 0)], [(date(2026, 7, 2), None)]),
        (
            [(2, 0), (3, 1), (6, 0)],
            [(date(2026, 7, 2), date(2026, 7, 3)), (date(2026, 7, 6), None)],
        ),
    ],
)
def test_readings_open_and_close_stockout_periods(
    owner: Account, readings: list[tuple[int, int]], expected: list[tuple[date, date | None]]
) -> None:
    for day, available in readings:
        write_stock(owner, day, available)

    assert read_periods(owner) == expected


def test_an_older_snapshot_changes_nothing(owner: Account) -> None:
    write_stock(owner, 5, 40)

    write_stock(owner, 2, 0)

    assert (read_stock(owner), read_periods(owner)) == ({US.id: 40}, [])


def test_shared_european_stock_is_stored_once(owner: Account) -> None:
    for marketplace in (GERMANY, FRANCE, UK):
        write_stock(owner, 1, 7, marketplace)

    assert read_stock(owner) == {"EU": 7, UK.id: 7}


def test_fbm_stock_does_not_end_an_fba_stockout(owner: Account) -> None:
    write_stock(owner, 1, 0)

    write_stock(owner, 2, 9, channel=Channel.FBM)

    assert read_periods(owner) == [(date(2026, 7, 1), None)]


def test_conversion_to_fba_ends_the_fbm_stockout(owner: Account) -> None:
    write_stock(owner, 1, 0, channel=Channel.FBM)

    write_fba_listing(owner, 3)

    assert read_periods(owner) == [(date(2026, 7, 1), date(2026, 7, 3))]


def test_fbm_stock_stays_while_another_marketplace_sells_it(owner: Account) -> None:
    write_stock(owner, 1, 9, GERMANY, Channel.FBM)

    write_fba_listing(owner, 3, FRANCE)

    assert read_stock(owner) == {"FBM": 9}
