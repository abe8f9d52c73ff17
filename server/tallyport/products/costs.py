"""Dated unit costs. Every change of a cost goes through this module."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from itertools import groupby

from sqlalchemy import bindparam, delete, insert, select
from sqlalchemy.orm import Session

from tallyport.marketplaces import MARKETPLACES
from tallyport.models.products import EARLIEST_COST_DATE, ProductCost
from tallyport.models.sql import get_table
from tallyport.rollups.cost_changes import update_cost_totals

CostHistory = dict[date, int]
"""Unit costs by effective date."""

CostKey = tuple[int, str]
"""A product id and a currency."""

_COSTS = get_table(ProductCost)
_MAX_FILTERED_PRODUCT_COUNT = 2000


@dataclass(frozen=True)
class CostEdit:
    product_id: int
    currency: str
    unit_cost: int | None
    """None removes the product's whole history in `currency`."""
    effective_date: date | None
    """None corrects all history."""


def get_currency_date(currency: str, instant: datetime) -> date:
    """Return the earliest local date at `instant` among the marketplaces that use `currency`."""
    return min(
        marketplace.get_local_date(instant)
        for marketplace in MARKETPLACES
        if marketplace.currency == currency
    )


def get_latest_cost(history: CostHistory) -> int | None:
    return history[max(history)] if history else None


def compute_cost_history(
    history: CostHistory, unit_cost: int | None, effective_date: date | None
) -> CostHistory:
    """Return `history` after an edit. Repeating the edit gives the same result."""
    if unit_cost is None:
        return {}
    if effective_date is None or not history:
        return {EARLIEST_COST_DATE: unit_cost}
    entries = sorted({**history, effective_date: unit_cost}.items())
    return dict(next(run) for _, run in groupby(entries, key=lambda entry: entry[1]))


def load_cost_histories(
    session: Session, organization_id: int, product_ids: Collection[int] | None = None
) -> dict[CostKey, CostHistory]:
    """Return the histories of at least `product_ids`, or of all products if it is None."""
    statement = select(
        ProductCost.product_id,
        ProductCost.currency,
        ProductCost.effective_date,
        ProductCost.unit_cost,
    ).where(ProductCost.organization_id == organization_id)
    if product_ids is not None and len(product_ids) <= _MAX_FILTERED_PRODUCT_COUNT:
        statement = statement.where(ProductCost.product_id.in_(product_ids))
    histories: dict[CostKey, CostHistory] = defaultdict(dict)
    for product_id, currency, effective_date, unit_cost in session.execute(statement):
        histories[product_id, currency][effective_date] = unit_cost
    return dict(histories)


def apply_cost_edits(
    session: Session, organization_id: int, edits: Sequence[CostEdit]
) -> dict[CostKey, CostHistory]:
    """Apply `edits` to the organization's products, and return the histories that changed."""
    stored = load_cost_histories(session, organization_id, {edit.product_id for edit in edits})
    edited: dict[CostKey, CostHistory] = {}
    for edit in edits:
        key = (edit.product_id, edit.currency)
        history = edited.get(key, stored.get(key, {}))
        edited[key] = compute_cost_history(history, edit.unit_cost, edit.effective_date)
    changed = {key: history for key, history in edited.items() if history != stored.get(key, {})}
    replace_cost_histories(session, organization_id, changed)
    return changed


def replace_cost_histories(
    session: Session, organization_id: int, histories: Mapping[CostKey, CostHistory]
) -> None:
    """Store `histories` and update the totals that depend on them."""
    if not histories:
        return
    product_ids = {product_id for product_id, _ in histories}
    stored = load_cost_histories(session, organization_id, product_ids)
    changed_dates = (
        effective_date
        for key, history in histories.items()
        for effective_date, _ in history.items() ^ stored.get(key, {}).items()
    )
    start_date = min(changed_dates, default=date.max)
    with update_cost_totals(session, organization_id, product_ids, start_date):
        _write_cost_histories(session, organization_id, histories)


def _write_cost_histories(
    session: Session, organization_id: int, histories: Mapping[CostKey, CostHistory]
) -> None:
    session.execute(
        delete(_COSTS).where(
            _COSTS.c.product_id == bindparam("product_id"),
            _COSTS.c.currency == bindparam("currency"),
        ),
        [{"product_id": product_id, "currency": currency} for product_id, currency in histories],
    )
    rows = [
        {
            "organization_id": organization_id,
            "product_id": product_id,
            "currency": currency,
            "effective_date": effective_date,
            "unit_cost": unit_cost,
        }
        for (product_id, currency), history in histories.items()
        for effective_date, unit_cost in history.items()
    ]
    if rows:
        session.execute(insert(_COSTS), rows)
