"""Rankings and refund rates as CSV."""

from collections.abc import Iterator
from decimal import Decimal

import numpy as np

from tallyport.analytics.catalog import load_group_names, load_product_labels
from tallyport.analytics.rankings import build_figures, compute_sort_values, load_ranking
from tallyport.analytics.reader import SalesReader
from tallyport.analytics.refund_rates import get_refund_rates
from tallyport.analytics.schemas import PeriodQuery, RankingDimension, RankingQuery
from tallyport.analytics.statements import UNKNOWN_KEY
from tallyport.tabular.csv_writer import (
    CsvCell,
    CsvResponse,
    convert_amount_to_cell,
    create_csv_response,
)

_FIGURE_HEADERS = ("Revenue", "Units", "Profit", "Revenue with known profit")
_REFUND_HEADERS = (
    *("SKU", "Title", "Currency", "Units sold", "Units refunded", "Refund rate %"),
    *("Previous refund rate %", "Refunded amount", "Rising", "Main reason"),
)


def create_ranking_csv(reader: SalesReader, query: RankingQuery) -> CsvResponse:
    ranking = load_ranking(reader, query)
    keys: list[str] = ranking.current.keys.astype(np.str_).tolist()
    name_headers, name_cells = _list_names(reader, query.dimension, keys)
    header = [*name_headers, "Currency", *_FIGURE_HEADERS]
    periods = [ranking.current]
    if ranking.previous is not None:
        header += [f"Previous {name.lower()}" for name in _FIGURE_HEADERS]
        periods.append(ranking.previous)

    def iterate_rows() -> Iterator[list[CsvCell]]:
        for index in np.argsort(compute_sort_values(ranking.current, query), kind="stable"):
            cells: list[CsvCell] = [*name_cells[index], query.currency]
            for totals in periods:
                figures = build_figures(totals.get_row(index))
                cells += [
                    convert_amount_to_cell(figures.revenue_amount, query.currency),
                    figures.unit_count,
                    convert_amount_to_cell(figures.profit_amount, query.currency),
                    convert_amount_to_cell(figures.covered_revenue_amount, query.currency),
                ]
            yield cells

    return create_csv_response(f"{query.dimension}-ranking.csv", header, iterate_rows())


def create_refund_csv(reader: SalesReader, query: PeriodQuery) -> CsvResponse:
    rates = get_refund_rates(reader, query.date_range, query.comparison_range).by_product_id
    labels = load_product_labels(reader, rates)
    ranked_rates = sorted(rates.items(), key=lambda entry: -entry[1].refunded_unit_count)
    rows: list[list[CsvCell]] = [
        [
            labels[product_id].sku,
            labels[product_id].title,
            query.currency,
            figures.sold_unit_count,
            figures.refunded_unit_count,
            _convert_rate_to_cell(figures.rate),
            _convert_rate_to_cell(figures.previous_rate),
            convert_amount_to_cell(figures.refund_amount, query.currency),
            "Yes" if figures.is_rising else "No",
            next((entry.reason for entry in figures.reasons if entry.reason), None),
        ]
        for product_id, figures in ranked_rates
    ]
    return create_csv_response("refunds.csv", _REFUND_HEADERS, rows)


def _list_names(
    reader: SalesReader, dimension: RankingDimension, keys: list[str]
) -> tuple[list[str], list[tuple[str, ...]]]:
    """Return the headers of the name columns, and their cells for each of `keys`."""
    if dimension == RankingDimension.PRODUCT:
        labels = load_product_labels(reader, [int(key) for key in keys])
        return ["SKU", "Title"], [(labels[int(key)].sku, labels[int(key)].title) for key in keys]
    names = {**load_group_names(reader, dimension, keys), UNKNOWN_KEY: "Unknown"}
    return [dimension.capitalize()], [(names.get(key, f"Customer {key}"),) for key in keys]


def _convert_rate_to_cell(rate: float | None) -> Decimal | None:
    return None if rate is None else Decimal(f"{rate * 100:.2f}")
