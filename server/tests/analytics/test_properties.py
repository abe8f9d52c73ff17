"""Invariants that hold after any sequence of imports, transactions and cost edits."""

from collections import Counter, defaultdict
from datetime import date

import pytest
from hypothesis import HealthCheck, given, settings
from sqlalchemy import select

from tallyport.account_sync.schemas import TOTAL_NAMES
from tallyport.analytics.reader import SalesReader
from tallyport.analytics.scope import DateRange, build_scope_condition, create_scope
from tallyport.analytics.statements import PRODUCT_MEASURE_NAMES
from tallyport.cache import VersionedCache
from tallyport.models.accounts import Tier
from tallyport.models.sql import get_table
from tallyport.models.totals import DailyTotal, ProductDailyTotal
from tallyport.rollups import cost_changes
from tallyport.rollups.measures import select_costed_totals, sum_measures
from tests.analytics.queries import NOW, PERIOD, fetch_all_items, fetch_ranking, fetch_report
from tests.analytics.reference_model import MEASURE_NAMES, GeneratedStore, operation_lists

DIMENSIONS = ("product", "brand", "supplier", "customer")
RANKED_NAMES = ("revenue_amount", "unit_count", "profit_amount")

# Each example creates its own organization, so the examples can share one database.
property_settings = settings(
    max_examples=15, deadline=None, suppress_health_check=list(HealthCheck)
)


def remove_zeros(totals):
    rows = {key: tuple(row[name] for name in MEASURE_NAMES) for key, row in totals.items()}
    return {key: values for key, values in rows.items() if any(values)}


def load_rollup(account, statement, key_length):
    with account.services.database.read() as session:
        rows = session.execute(statement.filter_by(organization_id=account.organization_id))
        return remove_zeros({tuple(row[:key_length]): row._asdict() for row in rows})


def sum_dashboard(account, name):
    """Return the current and previous sums as the app derives them from GET /sync."""
    sync = account.client.get("/sync").json()

    def sum_rows(rows, start_date, end_date):
        return sum(
            row[name]
            for row in rows
            if row["currency"] == "USD" and start_date <= row["date"] < end_date
        )

    return (
        sum_rows(sync["daily_totals"], PERIOD["start_date"], PERIOD["end_date"]),
        sum_rows(sync["daily_totals"], PERIOD["comparison_start_date"], "2026-07-08")
        + sum_rows(sync["partial_day_totals"], "2026-07-08", PERIOD["comparison_end_date"]),
    )


@pytest.mark.parametrize("max_incremental_count", [0, 50], ids=["from blocks", "incremental"])
@property_settings
@given(operations=operation_lists)
def test_rollups_equal_a_recomputation_from_order_lines(
    account_factory, monkeypatch, max_incremental_count, operations
):
    monkeypatch.setattr(cost_changes, "MAX_INCREMENTAL_PRODUCT_COUNT", max_incremental_count)
    store = GeneratedStore(account_factory(Tier.STARTER))
    daily, by_product = get_table(DailyTotal), select_costed_totals()
    keys = by_product.c["date", "marketplace_id", "channel", "product_id"]
    product_statement = select(*keys, *sum_measures(by_product, MEASURE_NAMES)).group_by(*keys)
    daily_statement = select(*daily.c["date", "marketplace_id", "channel", *MEASURE_NAMES])

    for operation in operations:
        store.apply_operation(operation)

        expected = store.recompute_totals()
        expected_daily = defaultdict(Counter)
        for key, measures in expected.items():
            expected_daily[key[:3]].update(measures)
        assert load_rollup(store.account, product_statement, 4) == remove_zeros(expected)
        assert load_rollup(store.account, daily_statement, 3) == remove_zeros(expected_daily)


@property_settings
@given(operations=operation_lists)
def test_entry_blocks_sum_to_the_product_totals(account_factory, operations):
    store = GeneratedStore(account_factory(Tier.STARTER))
    scope = create_scope(store.account.organization_id, "USD")
    date_range = DateRange(date(2026, 6, 1), date(2026, 8, 1))
    totals = select_costed_totals(build_scope_condition(get_table(ProductDailyTotal)))
    measures = sum_measures(totals, PRODUCT_MEASURE_NAMES)
    statement = select(totals.c.product_id, *measures).group_by(totals.c.product_id)

    for operation in operations:
        store.apply_operation(operation)

        with store.account.services.database.read() as session:
            sums = SalesReader(session, VersionedCache(), scope, NOW).sum_by_product(date_range)
            expected = session.execute(statement, scope.get_parameters(date_range)).all()
        rows = zip(sums.keys.tolist(), *sums.values.T.tolist(), strict=True)
        assert set(rows) == set(map(tuple, expected))


@property_settings
@given(operations=operation_lists)
def test_hourly_totals_sum_to_the_daily_totals(account_factory, operations):
    store = GeneratedStore(account_factory(Tier.STARTER))

    def sum_by_day(rows):
        sums = Counter()
        for row in rows:
            if row["date"] >= "2026-07-13":
                key = (row["date"], row["marketplace_id"], row["channel"])
                sums.update({(*key, name): row[name] for name in TOTAL_NAMES})
        return sums

    for operation in operations:
        store.apply_operation(operation)

        sync = store.account.client.get("/sync").json()
        assert sum_by_day(sync["hourly_totals"]) == sum_by_day(sync["daily_totals"])


@property_settings
@given(operations=operation_lists)
def test_rankings_sum_to_the_dashboard(account_factory, operations):
    store = GeneratedStore(account_factory(Tier.STARTER))
    for operation in operations[:-2]:
        store.apply_operation(operation)
    # The last operations must expire the totals that these requests cache.
    for dimension in ("product", "customer"):
        fetch_ranking(store.account, dimension, is_comparison_partial=True)
    for operation in operations[-2:]:
        store.apply_operation(operation)
    expected = {name: sum_dashboard(store.account, name) for name in RANKED_NAMES}

    for dimension in DIMENSIONS:
        rows = fetch_ranking(store.account, dimension, is_comparison_partial=True)["items"]

        for name, (current, previous) in expected.items():
            assert sum(row["current"][name] or 0 for row in rows) == current
            if dimension != "customer":
                assert sum(row["previous"][name] or 0 for row in rows) == previous


@property_settings
@given(operations=operation_lists)
def test_the_parts_of_a_profit_change_sum_to_it(account_factory, operations):
    store = GeneratedStore(account_factory(Tier.STARTER))
    for operation in operations:
        store.apply_operation(operation)
    profit, previous_profit = sum_dashboard(store.account, "profit_amount")
    path = "/analytics/profit-change"

    totals = fetch_report(store.account, path, is_comparison_partial=True)["totals"]
    items = fetch_all_items(store.account, path, is_comparison_partial=True, limit=2)

    def sum_parts(figures):
        return sum(part["amount"] for part in figures["parts"])

    assert sum_parts(totals) == sum(map(sum_parts, items)) == profit - previous_profit
    for item in items:
        assert sum_parts(item) == item["profit_amount"] - item["previous_profit_amount"]
