"""Reads the entry blocks of a scope, and sums them with the costs in effect."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Literal

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.analytics.keyed_totals import IntArray, KeyedTotals, convert_rows, sum_by_key
from tallyport.analytics.scope import DateRange, SalesScope, build_scope_condition
from tallyport.analytics.statements import BUYER_MEASURE_NAMES, PRODUCT_MEASURE_NAMES
from tallyport.models.products import ProductCost
from tallyport.models.sql import get_table
from tallyport.models.totals import EntryBlock
from tallyport.rollups.entry_blocks import NUMBER_NAMES, unpack_buyer_keys, unpack_numbers
from tallyport.rollups.measures import compute_measure

_DATE_BIT_COUNT = 22
"""Enough for the ordinal of any date."""

_BLOCKS = get_table(EntryBlock)
_BLOCK_NUMBERS = select(*_BLOCKS.c["date", "marketplace_id", "entry_count", "numbers"]).where(
    build_scope_condition(_BLOCKS)
)
_BLOCKS_WITH_BUYERS = _BLOCK_NUMBERS.add_columns(_BLOCKS.c.buyer_keys)


@dataclass(frozen=True)
class CostHistory:
    """All costs in one currency. The ascending `keys` combine product id and effective date."""

    keys: IntArray
    unit_costs: IntArray

    def find_costs(
        self, product_ids: IntArray, date_ordinals: IntArray
    ) -> tuple[IntArray, NDArray[np.bool_]]:
        """Return the costs in effect, and where there is one: `select_unit_cost` for arrays."""
        keys = product_ids << _DATE_BIT_COUNT | date_ordinals
        indexes = np.searchsorted(self.keys, keys, side="right") - 1
        return self.unit_costs[indexes], self.keys[indexes] >> _DATE_BIT_COUNT == product_ids


def load_cost_history(session: Session, scope: SalesScope) -> CostHistory:
    rows = session.connection().execute(
        select(ProductCost.product_id, ProductCost.effective_date, ProductCost.unit_cost).filter_by(
            organization_id=scope.organization_id, currency=scope.currency
        )
    )
    costs = sorted(
        (product_id << _DATE_BIT_COUNT | effective_date.toordinal(), unit_cost)
        for product_id, effective_date, unit_cost in rows.all()
    )
    # The first entry belongs to no product, and gives every search a result.
    keys, unit_costs = zip((0, 0), *costs, strict=True)
    return CostHistory(np.array(keys, np.int64), np.array(unit_costs, np.int64))


def sum_entries(
    session: Session,
    scope: SalesScope,
    costs: CostHistory,
    date_range: DateRange,
    key: Literal["product", "buyer"],
    last_minutes: Mapping[str, int] | None = None,
) -> KeyedTotals:
    """Sum by `key`. `last_minutes` ends the days of each marketplace id at a local minute."""
    is_by_buyer = key == "buyer"
    measure_names = BUYER_MEASURE_NAMES if is_by_buyer else PRODUCT_MEASURE_NAMES
    statement = _BLOCKS_WITH_BUYERS if is_by_buyer else _BLOCK_NUMBERS
    blocks = session.connection().execute(statement, scope.get_parameters(date_range)).all()
    if not blocks:
        return convert_rows(measure_names, [], np.bytes_ if is_by_buyer else np.int64)
    numbers = [unpack_numbers(block.numbers, block.entry_count) for block in blocks]
    columns = dict(zip(NUMBER_NAMES, np.concatenate(numbers, axis=1, dtype=np.int64), strict=True))
    entry_counts = [block.entry_count for block in blocks]
    date_ordinals = np.repeat([block.date.toordinal() for block in blocks], entry_counts)
    columns["unit_cost"], has_cost = costs.find_costs(columns["product_id"], date_ordinals)
    measures = (compute_measure(columns, has_cost, name) for name in measure_names)
    keys = columns["product_id"]
    if is_by_buyer:
        keys = np.concatenate(
            [unpack_buyer_keys(block.buyer_keys, block.entry_count) for block in blocks]
        )
    if last_minutes is not None:
        limits = np.repeat([last_minutes[block.marketplace_id] for block in blocks], entry_counts)
        is_included = columns["minute"] <= limits
        return sum_by_key(
            measure_names, keys[is_included], (measure[is_included] for measure in measures)
        )
    return sum_by_key(measure_names, keys, measures)
