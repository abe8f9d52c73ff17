"""Reads the entry blocks of a scope, and sums them with the costs in effect."""

from collections.abc import Mapping
from typing import Literal

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.analytics.keyed_totals import KeyedTotals, convert_rows, sum_by_key
from tallyport.analytics.scope import DateRange, SalesScope, build_scope_condition
from tallyport.analytics.statements import BUYER_MEASURE_NAMES, PRODUCT_MEASURE_NAMES
from tallyport.models.sql import get_table
from tallyport.models.totals import EntryBlock
from tallyport.rollups.costed_blocks import CostIndex, unpack_costed_entries
from tallyport.rollups.entry_blocks import unpack_buyer_keys
from tallyport.rollups.measures import compute_measure

_BLOCKS = get_table(EntryBlock)
_BLOCK_NUMBERS = select(*_BLOCKS.c["date", "marketplace_id", "entry_count", "numbers"]).where(
    build_scope_condition(_BLOCKS)
)
_BLOCKS_WITH_BUYERS = _BLOCK_NUMBERS.add_columns(_BLOCKS.c.buyer_keys)


def sum_entries(
    session: Session,
    scope: SalesScope,
    costs: CostIndex,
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
    columns, has_cost = unpack_costed_entries(blocks, costs)
    measures = (compute_measure(columns, has_cost, name) for name in measure_names)
    keys = columns["product_id"]
    if is_by_buyer:
        keys = np.concatenate(
            [unpack_buyer_keys(block.buyer_keys, block.entry_count) for block in blocks]
        )
    if last_minutes is not None:
        entry_counts = [block.entry_count for block in blocks]
        limits = np.repeat([last_minutes[block.marketplace_id] for block in blocks], entry_counts)
        is_included = columns["minute"] <= limits
        return sum_by_key(
            measure_names, keys[is_included], (measure[is_included] for measure in measures)
        )
    return sum_by_key(measure_names, keys, measures)
