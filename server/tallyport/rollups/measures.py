"""The profit formula, over product totals or entries, with the costs in effect."""

from collections.abc import Callable, Iterable, Mapping
from typing import Any

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import ColumnElement, FromClause, Label, Subquery, case, literal_column, select

from tallyport.models.sql import get_table, sum_integers
from tallyport.models.totals import BaseMeasures, ProductDailyTotal
from tallyport.rollups.lines import select_entries, select_unit_cost

_VALUES_WITH_COST: dict[str, Callable[[Any], Any]] = {
    "costed_revenue_amount": lambda row: row["revenue_amount"],
    "covered_unit_count": lambda row: row["known_fee_unit_count"],
    "covered_revenue_amount": lambda row: row["known_fee_revenue_amount"],
    "covered_fee_amount": lambda row: row["fee_amount"],
    "covered_refund_amount": lambda row: row["known_fee_refund_amount"],
    "cost_amount": lambda row: row["unit_cost"] * row["known_fee_unit_count"],
    "profit_amount": lambda row: (
        row["known_fee_revenue_amount"]
        - row["fee_amount"]
        - row["unit_cost"] * row["known_fee_unit_count"]
        - row["known_fee_refund_amount"]
    ),
}
"""The value of each measure for a row that has a cost, from SQL columns or from arrays."""

BASE_MEASURE_NAMES = tuple(BaseMeasures.__annotations__)
COST_MEASURE_NAMES = tuple(_VALUES_WITH_COST)
MEASURE_NAMES = BASE_MEASURE_NAMES + COST_MEASURE_NAMES


def build_measure(source: FromClause, name: str) -> ColumnElement[int]:
    """Return the measure `name` of one row of `source`: `BaseMeasures` plus `unit_cost`."""
    row = source.c
    if name in BASE_MEASURE_NAMES:
        return row[name]
    value = _VALUES_WITH_COST[name](row)
    return case((row.unit_cost.is_not(None), value), else_=literal_column("0"))


def compute_measure(
    columns: Mapping[str, NDArray[np.int64]], has_cost: NDArray[np.bool_], name: str
) -> NDArray[np.int64]:
    """Return `build_measure` for arrays. `columns["unit_cost"]` counts only where `has_cost`."""
    if name in BASE_MEASURE_NAMES:
        return columns[name]
    return np.where(has_cost, _VALUES_WITH_COST[name](columns), 0)


def sum_measures(source: FromClause, names: Iterable[str] = MEASURE_NAMES) -> list[Label[int]]:
    """Return one labelled SUM over `source` for each of `names`."""
    return [sum_integers(build_measure(source, name)).label(name) for name in names]


def select_costed_entries(
    line_condition: ColumnElement[bool], refund_condition: ColumnElement[bool]
) -> Subquery:
    """Return `select_entries` with each row's `unit_cost`, as a source for `sum_measures`."""
    return _add_unit_cost(select_entries(line_condition, refund_condition), "costed_entries")


def select_costed_totals(*conditions: ColumnElement[bool]) -> Subquery:
    """Return the product totals that meet `conditions`, as a source for `sum_measures`."""
    return _add_unit_cost(get_table(ProductDailyTotal), "costed_totals", *conditions)


def _add_unit_cost(source: FromClause, name: str, *conditions: ColumnElement[bool]) -> Subquery:
    unit_cost = select_unit_cost(source.c.product_id, source.c.currency, source.c.date)
    # The OFFSET stops both planners from inlining the cost lookup into every measure.
    return select(source, unit_cost.label("unit_cost")).where(*conditions).offset(0).subquery(name)
