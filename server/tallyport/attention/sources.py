"""The functions that find attention items, one per kind of problem."""

from collections.abc import Callable, Iterable

from tallyport.attention.context import AttentionContext, Finding
from tallyport.attention.missing_costs import find_missing_costs
from tallyport.attention.refund_spikes import find_refund_spikes
from tallyport.attention.repricing_failures import find_repricing_failures
from tallyport.attention.stock_shortages import find_stock_shortages
from tallyport.attention.unprofitable_sales import find_unprofitable_sales
from tallyport.attention.wasted_ad_spend import find_wasted_ad_spend

ATTENTION_SOURCES: list[Callable[[AttentionContext], Iterable[Finding]]] = [
    find_stock_shortages,
    find_unprofitable_sales,
    find_refund_spikes,
    find_missing_costs,
    find_wasted_ad_spend,
    find_repricing_failures,
]
