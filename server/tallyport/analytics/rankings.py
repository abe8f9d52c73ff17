"""Ranks products, brands, suppliers and customers."""

from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np

from tallyport.analytics.catalog import (
    get_product_groups,
    load_group_names,
    load_product_labels,
    search_group_keys,
)
from tallyport.analytics.keyed_totals import IntArray, KeyedTotals, align_periods, sum_by_key
from tallyport.analytics.paging import LAST_SORT_VALUE, select_page
from tallyport.analytics.reader import SalesReader
from tallyport.analytics.schemas import (
    CustomerSummary,
    RankingDimension,
    RankingPage,
    RankingPageQuery,
    RankingQuery,
    RankingRow,
    SalesFigures,
)
from tallyport.analytics.scope import DateRange
from tallyport.analytics.statements import UNKNOWN_KEY

_SORT_MEASURE_NAMES = {
    "revenue": "revenue_amount",
    "units": "unit_count",
    "profit": "profit_amount",
}


@dataclass(frozen=True)
class Ranking:
    """`previous` has the rows of `current`. It is None for customers and without a comparison."""

    current: KeyedTotals
    previous: KeyedTotals | None

    def filter_keys(self, keys: list[str]) -> "Ranking":
        mask = np.isin(self.current.keys.astype(np.str_), np.array(keys, dtype=np.str_))
        previous = None if self.previous is None else self.previous.filter_rows(mask)
        return Ranking(self.current.filter_rows(mask), previous)


def load_ranking_page(reader: SalesReader, query: RankingPageQuery) -> RankingPage:
    ranking = load_ranking(reader, query)
    current = ranking.current
    indexes, next_cursor = select_page(compute_sort_values(current, query), current.keys, query)
    is_customer = query.dimension == RankingDimension.CUSTOMER
    return RankingPage(
        items=build_rows(reader, query, ranking, indexes),
        next_cursor=next_cursor,
        totals=build_figures(current.sum_rows()),
        customers=_summarize_customers(current) if is_customer else None,
    )


def load_ranking(reader: SalesReader, query: RankingQuery) -> Ranking:
    if query.dimension == RankingDimension.CUSTOMER:
        return Ranking(reader.sum_by_buyer(query.date_range), None)
    ranking = _load_group_ranking(reader, query)
    if query.search:
        return ranking.filter_keys(search_group_keys(reader, query.dimension, query.search))
    return ranking


def _load_group_ranking(reader: SalesReader, query: RankingQuery) -> Ranking:
    current = _sum_by_group(reader, query, query.date_range, is_partial=False)
    if query.comparison_range is None:
        return Ranking(current.remove_zero_rows(), None)
    previous = _sum_by_group(
        reader, query, query.comparison_range, is_partial=query.is_comparison_partial
    )
    return Ranking(*align_periods(current, previous))


def compute_sort_values(totals: KeyedTotals, query: RankingQuery) -> IntArray:
    """Return values whose ascending order is the query's. An unknown profit sorts last."""
    values = totals[_SORT_MEASURE_NAMES[query.sort]] * (-1 if query.direction == "desc" else 1)
    if query.sort == "profit":
        is_unknown = (totals["covered_revenue_amount"] == 0) & (totals["revenue_amount"] != 0)
        values[is_unknown & (values == 0)] = LAST_SORT_VALUE
    return values


def build_figures(measures: Mapping[str, int]) -> SalesFigures:
    is_profit_known = measures["revenue_amount"] == 0 or any(
        measures[name] != 0 for name in ("covered_revenue_amount", "profit_amount")
    )
    is_revenue_estimated = measures["estimated_price_line_count"] > 0
    return SalesFigures(
        revenue_amount=measures["revenue_amount"],
        unit_count=measures["unit_count"],
        profit_amount=measures["profit_amount"] if is_profit_known else None,
        covered_revenue_amount=measures["covered_revenue_amount"],
        is_revenue_estimated=is_revenue_estimated,
        is_profit_estimated=is_revenue_estimated or measures["estimated_fee_amount"] != 0,
    )


def build_rows(
    reader: SalesReader, query: RankingQuery, ranking: Ranking, indexes: list[int]
) -> list[RankingRow]:
    keys: list[str] = ranking.current.keys[indexes].astype(np.str_).tolist()
    names = load_group_names(reader, query.dimension, keys)
    products = {}
    if query.dimension == RankingDimension.PRODUCT:
        labels = load_product_labels(reader, [int(key) for key in keys])
        products = {str(product_id): label for product_id, label in labels.items()}
    previous_figures = _list_previous_figures(reader, query, ranking, indexes)
    rows = []
    for key, index, previous in zip(keys, indexes, previous_figures, strict=True):
        measures = ranking.current.get_row(index)
        rows.append(
            RankingRow(
                key=key,
                name=names.get(key),
                product=products.get(key),
                order_count=measures.get("order_count"),
                current=build_figures(measures),
                previous=previous,
            )
        )
    return rows


def _list_previous_figures(
    reader: SalesReader, query: RankingQuery, ranking: Ranking, indexes: list[int]
) -> list[SalesFigures | None]:
    if query.comparison_range is None:
        return [None] * len(indexes)
    if ranking.previous is not None:
        return [build_figures(ranking.previous.get_row(index)) for index in indexes]
    keys = ranking.current.keys[indexes]
    previous = reader.sum_buyers(
        keys.astype(np.str_).tolist(),
        query.comparison_range,
        is_partial=query.is_comparison_partial,
    ).align_rows(keys)
    return [
        None if key == UNKNOWN_KEY.encode() else build_figures(previous.get_row(index))
        for index, key in enumerate(keys)
    ]


def _sum_by_group(
    reader: SalesReader, query: RankingQuery, date_range: DateRange, *, is_partial: bool
) -> KeyedTotals:
    totals = reader.sum_by_product(date_range, is_partial=is_partial)
    if query.parent_dimension is not None:
        parent_keys = get_product_groups(reader, query.parent_dimension).get_keys(totals.keys)
        totals = totals.filter_rows(parent_keys == query.parent_key)
    if query.dimension == RankingDimension.PRODUCT:
        return totals
    group_keys = get_product_groups(reader, query.dimension).get_keys(totals.keys)
    return sum_by_key(totals.measure_names, group_keys, totals.values.T)


def _summarize_customers(totals: KeyedTotals) -> CustomerSummary:
    order_counts = totals["order_count"][totals.keys != UNKNOWN_KEY.encode()]
    return CustomerSummary(
        customer_count=int((order_counts > 0).sum()),
        repeat_customer_count=int((order_counts > 1).sum()),
        order_count=int(totals["order_count"].sum()),
        identified_order_count=int(order_counts.sum()),
    )
