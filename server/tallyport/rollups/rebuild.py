"""Keeps the daily totals and the entry blocks equal to their inputs.

Call these functions inside `Database.write_organization`, after changing an input.
"""

import operator
from collections.abc import Callable, Collection, Iterator, Sequence
from contextlib import contextmanager
from datetime import date
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
    SQLColumnExpression,
    Subquery,
    and_,
    bindparam,
    delete,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import Session

from tallyport.enums import OrderTransactionType
from tallyport.models.accounts import Organization
from tallyport.models.finances import OrderTransaction
from tallyport.models.orders import Order, OrderLine
from tallyport.models.sql import get_table
from tallyport.models.totals import DailyTotal, EntryBlock, ProductDailyTotal
from tallyport.rollups.entry_blocks import replace_entries, select_block_rows
from tallyport.rollups.lines import select_entries
from tallyport.rollups.measures import (
    BASE_MEASURE_NAMES,
    COST_MEASURE_NAMES,
    MEASURE_NAMES,
    select_costed_totals,
    sum_measures,
)

BLOCK_BATCH_DAY_COUNT = 31
"""Bounds the entries that are in memory at once."""

_PRODUCT_TOTALS = get_table(ProductDailyTotal)
_DAILY_TOTALS = get_table(DailyTotal)
_DAILY_KEY_NAMES = ("organization_id", "date", "marketplace_id", "channel")
_MAX_FILTERED_PRODUCT_COUNT = 2000
"""With more products than this, a statement covers all of the organization's products."""


def rebuild_daily_totals(
    session: Session,
    organization_id: int,
    *,
    dates: Collection[date] | None = None,
    product_ids: Collection[int] | None = None,
) -> None:
    """Recompute the totals of `product_ids` on `dates`. None means all."""
    if any(scope is not None and not scope for scope in (dates, product_ids)):
        return
    if product_ids is not None and len(product_ids) > _MAX_FILTERED_PRODUCT_COUNT:
        product_ids = None
    session.flush()
    statements = _build_statements(
        session.get_bind().dialect.name, dates is not None, product_ids is not None
    )
    parameters: dict[str, object] = {"scope_organization_id": organization_id}
    if dates is not None:
        parameters["scope_dates"] = list(dates)
    if product_ids is not None:
        parameters["scope_product_ids"] = list(product_ids)
    for statement in statements:
        session.connection().execute(statement, parameters)
    _rebuild_entry_blocks(session, organization_id, dates, product_ids)


@contextmanager
def exclude_products(
    session: Session, organization_id: int, product_ids: Collection[int], start_date: date
) -> Iterator[None]:
    """Subtract the products from the daily cost measures, and add them at the new costs on exit."""
    subtraction, addition = _build_cost_statements(session.get_bind().dialect.name)
    parameters = {
        "scope_organization_id": organization_id,
        "scope_product_ids": list(product_ids),
        "scope_start_date": start_date,
    }
    session.connection().execute(subtraction, parameters)
    yield
    session.flush()
    session.connection().execute(addition, parameters)


def find_order_dates(
    session: Session, store_id: int, amazon_order_ids: Collection[str]
) -> set[date]:
    """Return the dates on which the stored orders and their refunds count."""
    session.flush()
    purchase_dates = (
        select(OrderLine.purchase_date)
        .join(Order, Order.id == OrderLine.order_id)
        .where(Order.store_id == store_id, Order.amazon_order_id.in_(amazon_order_ids))
    )
    refund_dates = find_refund_dates(session, store_id, amazon_order_ids)
    return refund_dates.union(session.scalars(purchase_dates.distinct()))


def find_refund_dates(
    session: Session, store_id: int, amazon_order_ids: Collection[str]
) -> set[date]:
    statement = select(OrderTransaction.posted_date).where(
        OrderTransaction.store_id == store_id,
        OrderTransaction.amazon_order_id.in_(amazon_order_ids),
        OrderTransaction.type == OrderTransactionType.REFUND,
    )
    return set(session.scalars(statement))


def delete_marketplace_totals(
    session: Session, organization_id: int, marketplace_ids: Collection[str]
) -> None:
    """Delete the totals of a store that is being deleted, and make clients fetch all anew."""
    for model in (EntryBlock, ProductDailyTotal, DailyTotal):
        session.execute(
            delete(model).where(
                model.organization_id == organization_id, model.marketplace_id.in_(marketplace_ids)
            )
        )
    session.execute(
        update(Organization)
        .where(Organization.id == organization_id)
        .values(totals_reset_version=Organization.data_version)
    )


class _Scope:
    """The rows that a rebuild covers, in terms of the `scope_*` bind parameters."""

    def __init__(self, has_dates: bool, has_product_ids: bool) -> None:
        self._has_dates = has_dates
        self._has_product_ids = has_product_ids

    def build_condition(
        self,
        model: type[OrderLine | OrderTransaction | ProductDailyTotal],
        date_column: SQLColumnExpression[date],
    ) -> ColumnElement[bool]:
        organization_id: SQLColumnExpression[int] = model.organization_id
        if self._has_product_ids and not self._has_dates:
            # As an expression, the column cannot use its index, so the product index applies.
            organization_id = organization_id + 0
        conditions = [organization_id == bindparam("scope_organization_id")]
        if self._has_dates:
            conditions.append(date_column.in_(bindparam("scope_dates", expanding=True)))
        if self._has_product_ids:
            conditions.append(model.product_id.in_(bindparam("scope_product_ids", expanding=True)))
        return and_(*conditions)

    def select_entries(self) -> Subquery:
        return select_entries(
            self.build_condition(OrderLine, OrderLine.purchase_date),
            self.build_condition(OrderTransaction, OrderTransaction.posted_date),
        )


def _rebuild_entry_blocks(
    session: Session,
    organization_id: int,
    dates: Collection[date] | None,
    product_ids: Collection[int] | None,
) -> None:
    if dates is None:
        dates = set(
            session.scalars(select(DailyTotal.date).filter_by(organization_id=organization_id))
        )
    statement = _select_block_rows(product_ids is not None)
    parameters = {
        "scope_organization_id": organization_id,
        "scope_product_ids": list(product_ids or ()),
    }
    sorted_dates = sorted(dates)
    for start in range(0, len(sorted_dates), BLOCK_BATCH_DAY_COUNT):
        batch = sorted_dates[start : start + BLOCK_BATCH_DAY_COUNT]
        rows = session.connection().execute(statement, parameters | {"scope_dates": batch}).all()
        replace_entries(session, organization_id, batch, product_ids, rows)


@cache
def _select_block_rows(has_product_ids: bool) -> Executable:
    scope = _Scope(has_dates=True, has_product_ids=has_product_ids)
    return select_block_rows(scope.select_entries())


@cache
def _build_statements(
    dialect_name: str, has_dates: bool, has_product_ids: bool
) -> list[Executable]:
    """Subtract the scope from `daily_totals`, recompute its product rows, and add them back."""
    scope = _Scope(has_dates, has_product_ids)
    in_scope = scope.build_condition(ProductDailyTotal, ProductDailyTotal.date)
    return [
        _write_daily_totals(dialect_name, in_scope, MEASURE_NAMES, operator.sub),
        delete(_PRODUCT_TOTALS).where(in_scope),
        _insert_product_totals(scope),
        _write_daily_totals(dialect_name, in_scope, MEASURE_NAMES, operator.add),
    ]


@cache
def _build_cost_statements(dialect_name: str) -> list[Executable]:
    totals = ProductDailyTotal
    in_scope = _Scope(has_dates=False, has_product_ids=True).build_condition(totals, totals.date)
    in_scope &= totals.date >= bindparam("scope_start_date")
    return [
        _write_daily_totals(dialect_name, in_scope, COST_MEASURE_NAMES, combine)
        for combine in (operator.sub, operator.add)
    ]


def _insert_product_totals(scope: _Scope) -> Executable:
    entries = scope.select_entries()
    group_names = [*_DAILY_KEY_NAMES, "product_id", "currency"]
    group_columns = [entries.c[name] for name in group_names]
    rows = select(*group_columns, *sum_measures(entries, BASE_MEASURE_NAMES))
    return insert(_PRODUCT_TOTALS).from_select(
        [*group_names, *BASE_MEASURE_NAMES], rows.group_by(*group_columns)
    )


def _write_daily_totals(
    dialect_name: str,
    in_scope: ColumnElement[bool],
    measure_names: Sequence[str],
    combine: Callable[[ColumnElement[int], ColumnElement[int]], ColumnElement[int]],
) -> Executable:
    """Set each of `measure_names` to `combine(stored value, sum of the scope's product rows)`.

    Every product row has its daily row, so only the sums of new product rows are ever inserted.
    """
    group_names = [*_DAILY_KEY_NAMES, "currency"]
    totals = select_costed_totals(in_scope)
    group_columns = [totals.c[name] for name in group_names]
    other_names = [name for name in MEASURE_NAMES if name not in measure_names]
    data_version = (
        select(Organization.data_version)
        .where(Organization.id == bindparam("scope_organization_id"))
        .scalar_subquery()
    )
    rows = select(
        *group_columns,
        data_version,
        *sum_measures(totals, measure_names),
        *(literal(0) for _ in other_names),
    ).group_by(*group_columns)
    dialect: Any = sqlite if dialect_name == "sqlite" else postgresql
    statement = dialect.insert(_DAILY_TOTALS).from_select(
        [*group_names, "version", *measure_names, *other_names], rows
    )
    sums = {
        name: combine(_DAILY_TOTALS.c[name], statement.excluded[name]) for name in measure_names
    }
    upsert: Executable = statement.on_conflict_do_update(
        index_elements=_DAILY_KEY_NAMES, set_={"version": statement.excluded.version, **sums}
    )
    return upsert
