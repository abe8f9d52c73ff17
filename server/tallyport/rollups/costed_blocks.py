"""Applies the costs in effect to entry blocks."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.models.products import ProductCost
from tallyport.rollups.entry_blocks import NUMBER_NAMES, unpack_numbers

_DATE_BIT_COUNT = 22
"""Enough for the ordinal of any date."""


@dataclass(frozen=True)
class CostIndex:
    """All costs in one currency. The ascending `keys` combine product id and effective date."""

    keys: NDArray[np.int64]
    unit_costs: NDArray[np.int64]

    def find_costs(
        self, product_ids: NDArray[np.int64], date_ordinals: NDArray[np.int64]
    ) -> tuple[NDArray[np.int64], NDArray[np.bool_]]:
        """Return the costs in effect, and where there is one: `select_unit_cost` for arrays."""
        keys = product_ids << _DATE_BIT_COUNT | date_ordinals
        indexes = np.searchsorted(self.keys, keys, side="right") - 1
        return self.unit_costs[indexes], self.keys[indexes] >> _DATE_BIT_COUNT == product_ids


def load_cost_index(session: Session, organization_id: int, currency: str) -> CostIndex:
    rows = session.connection().execute(
        select(ProductCost.product_id, ProductCost.effective_date, ProductCost.unit_cost).filter_by(
            organization_id=organization_id, currency=currency
        )
    )
    costs = sorted(
        (product_id << _DATE_BIT_COUNT | effective_date.toordinal(), unit_cost)
        for product_id, effective_date, unit_cost in rows.all()
    )
    # The first entry belongs to no product, and gives every search a result.
    keys, unit_costs = zip((0, 0), *costs, strict=True)
    return CostIndex(np.array(keys, np.int64), np.array(unit_costs, np.int64))


def unpack_costed_entries(
    blocks: Sequence[Any], costs: CostIndex
) -> tuple[dict[str, NDArray[np.int64]], NDArray[np.bool_]]:
    """Return the `columns` and `has_cost` of `compute_measure`, for the entries of `blocks`.

    Each block is a row with `date`, `entry_count` and `numbers`, in the currency of `costs`.
    """
    numbers = [unpack_numbers(block.numbers, block.entry_count) for block in blocks]
    columns = dict(zip(NUMBER_NAMES, np.concatenate(numbers, axis=1, dtype=np.int64), strict=True))
    date_ordinals = np.repeat(
        [block.date.toordinal() for block in blocks], [block.entry_count for block in blocks]
    )
    columns["unit_cost"], has_cost = costs.find_costs(columns["product_id"], date_ordinals)
    return columns, has_cost
