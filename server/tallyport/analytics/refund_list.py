"""Ranks the SKUs that had refunds."""

import numpy as np

from tallyport.analytics.catalog import load_product_labels
from tallyport.analytics.paging import select_page
from tallyport.analytics.reader import SalesReader
from tallyport.analytics.refund_rates import get_refund_rates
from tallyport.analytics.schemas import RefundFigures, RefundPage, RefundPageQuery, RefundRow

_RATE_SCALE = 10**9


def load_refund_page(reader: SalesReader, query: RefundPageQuery) -> RefundPage:
    rates = get_refund_rates(reader, query.date_range, query.comparison_range)
    figures = rates.by_product_id
    product_ids = np.array(list(figures), dtype=np.int64)
    sort_values = np.array(
        [_get_sort_value(entry, query) for entry in figures.values()], dtype=np.int64
    )
    indexes, next_cursor = select_page(sort_values, product_ids, query)
    page_ids = product_ids[indexes].tolist()
    labels = load_product_labels(reader, page_ids)
    return RefundPage(
        items=[
            RefundRow(product=labels[product_id], **dict(figures[product_id]))
            for product_id in page_ids
        ],
        next_cursor=next_cursor,
        totals=rates.totals,
        rising_product_count=sum(entry.is_rising for entry in figures.values()),
    )


def _get_sort_value(figures: RefundFigures, query: RefundPageQuery) -> int:
    value = {
        "units": figures.refunded_unit_count,
        "rate": round((figures.rate or 0) * _RATE_SCALE),
        "amount": figures.refund_amount,
    }[query.sort]
    return -value if query.direction == "desc" else value
