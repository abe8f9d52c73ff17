"""Splits a change in profit into its causes, for each SKU."""

import numpy as np

from tallyport.analytics.catalog import load_product_labels
from tallyport.analytics.keyed_totals import IntArray, KeyedTotals, align_periods
from tallyport.analytics.paging import select_page
from tallyport.analytics.reader import SalesReader
from tallyport.analytics.schemas import (
    ProductProfitChange,
    ProfitChangeAmount,
    ProfitChangeFigures,
    ProfitChangePage,
    ProfitChangePart,
    ProfitChangeQuery,
)
from tallyport.analytics.scope import DateRange


def split_profit_change(
    current: KeyedTotals, previous: KeyedTotals
) -> dict[ProfitChangePart, IntArray]:
    """Return each part by SKU, for totals with the same keys.

    Prices, costs and fees compare the current amount with the previous amount per unit times the
    current units. Coverage is the profit of the units that entered or left the calculation
    because their cost or fees became known or unknown. Units is the remainder, which is the
    previous profit per unit times the change in units, so the parts sum exactly.
    """
    covered_units, previous_covered_units = (
        totals["covered_unit_count"] for totals in (current, previous)
    )
    has_previous_rate = previous_covered_units > 0
    is_newly_covered = ~has_previous_rate & (covered_units > 0)

    def compute_rate_effect(measure_name: str) -> IntArray:
        unit_amounts = previous[measure_name] / previous_covered_units.clip(min=1)
        expected = np.where(
            has_previous_rate, np.rint(unit_amounts * covered_units), previous[measure_name]
        )
        effect = current[measure_name] - expected.astype(np.int64)
        return np.where(is_newly_covered, 0, effect)

    parts = {
        ProfitChangePart.PRICES: compute_rate_effect("covered_revenue_amount"),
        ProfitChangePart.COSTS: -compute_rate_effect("cost_amount"),
        ProfitChangePart.FEES: -compute_rate_effect("covered_fee_amount"),
        ProfitChangePart.REFUNDS: (
            previous["covered_refund_amount"] - current["covered_refund_amount"]
        ),
    }
    volume_effect = current["profit_amount"] - previous["profit_amount"] - sum(parts.values())

    previous_units = previous["unit_count"]
    expected_covered_units = (
        current["unit_count"] * previous_covered_units / previous_units.clip(min=1)
    )
    unit_profit = (
        previous["profit_amount"] + previous["covered_refund_amount"]
    ) / previous_covered_units.clip(min=1)
    coverage_effect = np.select(
        [has_previous_rate, is_newly_covered & (previous_units > 0)],
        [
            np.rint((covered_units - expected_covered_units) * unit_profit).astype(np.int64),
            volume_effect,
        ],
    )
    return {
        ProfitChangePart.UNITS: volume_effect - coverage_effect,
        **parts,
        ProfitChangePart.COVERAGE: coverage_effect,
    }


def load_profit_change(reader: SalesReader, query: ProfitChangeQuery) -> ProfitChangePage:
    comparison_range = DateRange(query.comparison_start_date, query.comparison_end_date)
    current, previous = align_periods(
        reader.sum_by_product(query.date_range),
        reader.sum_by_product(comparison_range, is_partial=query.is_comparison_partial),
    )
    parts = split_profit_change(current, previous)

    def sum_figures(rows: slice) -> ProfitChangeFigures:
        return ProfitChangeFigures(
            profit_amount=int(current["profit_amount"][rows].sum()),
            previous_profit_amount=int(previous["profit_amount"][rows].sum()),
            unit_count=int(current["unit_count"][rows].sum()),
            previous_unit_count=int(previous["unit_count"][rows].sum()),
            parts=[
                ProfitChangeAmount(part=part, amount=int(amounts[rows].sum()))
                for part, amounts in parts.items()
            ],
        )

    changes = (
        parts[query.part] if query.part else current["profit_amount"] - previous["profit_amount"]
    )
    changed_indexes = np.flatnonzero(changes)
    page, next_cursor = select_page(
        -np.abs(changes[changed_indexes]), current.keys[changed_indexes], query
    )
    indexes = changed_indexes[page].tolist()
    product_ids = current.keys[indexes].tolist()
    labels = load_product_labels(reader, product_ids)
    return ProfitChangePage(
        items=[
            ProductProfitChange(
                product=labels[product_id], **dict(sum_figures(slice(index, index + 1)))
            )
            for index, product_id in zip(indexes, product_ids, strict=True)
        ],
        next_cursor=next_cursor,
        totals=sum_figures(slice(None)),
    )
