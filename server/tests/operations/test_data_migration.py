"""Data stored at a released revision gives the same figures at the latest."""

from datetime import timedelta

import pytest
from alembic import command
from sqlalchemy import column, insert, inspect, select, table, update

from tallyport.cache import VersionedCache
from tallyport.enums import Channel, OrderStatus, OrderTransactionType
from tallyport.migrations.upgrade import create_alembic_config, upgrade_database
from tallyport.models.base import Base
from tallyport.models.finances import OrderTransaction
from tallyport.models.sql import get_table
from tallyport.models.totals import EntryBlock
from tallyport.rollups.entry_blocks import unpack_buyer_keys, unpack_numbers
from tests.analytics.queries import NOW, fetch_ranking, fetch_report, get_past_time
from tests.analytics.reference_model import GeneratedStore
from tests.factories import CANADA, Line
from tests.feedback.scenario import build_campaign_body
from tests.inventory.stock_factories import add_stocked_product, add_stockout, get_json

RELEASED_REVISIONS = ["0001", "0003"]
DROPPED_VALUES_BY_TABLE_NAME = {
    "listings": {"is_active": True},
    "product_daily_totals": {"unit_cost": 500},
}
"""Values for the columns that later revisions drop."""


def add_sales(account):
    """Add a line or a refund for each branch of the fee and price rules."""
    store = GeneratedStore(account)
    costed = account.add_product("COSTED", brand="Elm", unit_cost=500)
    uncosted = account.add_product("UNCOSTED")
    posted = account.add_order(
        Line(costed, 2, 4000, posted_fee=600),
        Line(uncosted, estimated_fee=300),
        purchased_at=get_past_time(9),
        buyer_key="a",
    )
    without_fee = account.add_order(Line(costed, channel=Channel.FBM), buyer_key="longer")
    partly_shipped = account.add_order(Line(costed, 3, 6000, estimated_fee=900), buyer_key="a")
    shipment = (OrderTransactionType.SHIPMENT, partly_shipped.amazon_order_id, ["COSTED"])
    store.apply_operation(("post_transaction", *shipment, NOW - timedelta(minutes=2), 2000))
    account.add_refund(posted, costed, 2000, fee_credit=250)
    account.add_refund(posted, uncosted, 100)
    account.add_refund(without_fee, costed, 700)
    account.add_order(Line(costed, amount=None, estimated_fee=100))
    account.add_order(Line(costed, amount=2**32), marketplace=CANADA)
    account.add_order(Line(costed), status=OrderStatus.CANCELED)
    account.add_order(Line(costed), is_multi_channel=True)


def revert_to_revision(database, revision):
    """Recreate the schema at `revision`, with the rows and columns that it can hold."""
    with database.read() as session:
        rows_by_table = {
            source: session.execute(select(source)).mappings().all()
            for source in Base.metadata.sorted_tables
        }
    with database.write() as session:
        connection = session.connection()
        Base.metadata.drop_all(connection)
        command.upgrade(create_alembic_config(connection), revision)
        inspector = inspect(connection)
        for source, rows in rows_by_table.items():
            if rows and inspector.has_table(source.name):
                names = [
                    entry["name"]
                    for entry in inspector.get_columns(source.name)
                    if "computed" not in entry and entry["name"] in source.c
                ]
                dropped = DROPPED_VALUES_BY_TABLE_NAME.get(source.name, {})
                columns = [column(name, source.c[name].type) for name in names]
                target = table(source.name, *columns, *map(column, dropped))
                values = [{name: row[name] for name in names} | dropped for row in rows]
                connection.execute(insert(target), values)


def read_rows(database):
    """Return every row except the entry blocks, whose entries have no fixed order."""
    with database.read() as session:
        return {
            source.name: session.execute(select(source).order_by(*source.primary_key)).all()
            for source in Base.metadata.sorted_tables
            if source is not get_table(EntryBlock)
        }


def read_entries(database):
    with database.read() as session:
        return sorted(
            (block.organization_id, block.date, block.marketplace_id, block.channel, *entry)
            for block in session.execute(select(get_table(EntryBlock)))
            for entry in zip(
                unpack_buyer_keys(block.buyer_keys, block.entry_count).tolist(),
                *unpack_numbers(block.numbers, block.entry_count).tolist(),
                strict=True,
            )
        )


def fetch_figures(account):
    return [
        *(
            fetch_ranking(account, dimension, is_comparison_partial=True)
            for dimension in ("product", "brand", "supplier", "customer")
        ),
        fetch_report(account, "/analytics/profit-change"),
        fetch_report(account, "/analytics/refunds"),
        *(
            get_json(account, path)
            for path in ("/sync", "/inventory", "/inventory/lost-sales", "/feedback-campaigns")
        ),
    ]


@pytest.fixture
def migrated_database(database, monkeypatch):
    """The database, with no figure cached across its migration."""
    monkeypatch.setattr(
        VersionedCache, "get_or_compute", lambda _cache, _key, _version, compute: compute()
    )
    yield database
    with database.write() as session:
        session.connection().exec_driver_sql("DROP TABLE IF EXISTS alembic_version")


@pytest.mark.parametrize("revision", RELEASED_REVISIONS)
def test_rows_and_figures_are_the_same_after_migrating(
    migrated_database, owner, other_owner, revision
):
    add_sales(owner)
    add_stockout(owner, add_stocked_product(owner, available=5), -2, -1)
    owner.client.post("/feedback-campaigns", json=build_campaign_body()).raise_for_status()
    other_owner.add_order(Line(other_owner.add_product()))
    expected_entries, expected_figures = read_entries(migrated_database), fetch_figures(owner)
    expected_rows = read_rows(migrated_database)
    revert_to_revision(migrated_database, revision)

    upgrade_database(migrated_database)

    assert len(expected_entries) == 12
    assert read_rows(migrated_database) == expected_rows
    assert read_entries(migrated_database) == expected_entries
    assert fetch_figures(owner) == expected_figures


@pytest.mark.parametrize("revision", RELEASED_REVISIONS)
def test_a_stored_service_fee_gets_its_estimate_back(migrated_database, owner, worker, revision):
    owner.add_order(Line(owner.add_product(), posted_fee=50, estimated_fee=700))
    with owner.write() as session:
        # The totals keep the fee of 50 alone, as the earlier formula computed it.
        session.execute(update(OrderTransaction).values(quantity=0, commission_amount=0))
    revert_to_revision(migrated_database, revision)

    upgrade_database(migrated_database)
    worker.run_due_jobs()

    [totals] = owner.client.get("/sync").json()["daily_totals"]
    assert (totals["fee_amount"], totals["estimated_fee_amount"]) == (750, 700)
