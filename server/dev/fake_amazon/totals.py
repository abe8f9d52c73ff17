"""The true totals of a fake seller, for comparison with what a sync stored."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime

from dev.fake_amazon.seller import Seller


@dataclass
class Totals:
    order_count: int = 0
    unit_count: int = 0
    sales_amount: int = 0
    revenue_amount: int = 0
    posted_fee_amount: int = 0
    """Net of the fee credits of refunds."""
    refund_amount: int = 0


def calculate_totals(
    seller: Seller,
    now: datetime,
    start: datetime = datetime(2000, 1, 1, tzinfo=UTC),
    end: datetime | None = None,
) -> dict[str, Totals]:
    """Sum the orders purchased from `start` to `end` (default `now`) by marketplace id.

    Canceled and multi-channel orders count nowhere.
    """
    totals_by_marketplace: dict[str, Totals] = defaultdict(Totals)
    for order in seller.iterate_orders(start, end or now, now):
        if order.status == "CANCELLED" or order.is_multi_channel:
            continue
        totals = totals_by_marketplace[order.marketplace_id]
        totals.order_count += 1
        for line in order.lines:
            totals.unit_count += line.quantity
            totals.sales_amount += line.item_amount
            totals.revenue_amount += line.revenue_amount
            if order.marketplace.prices_include_tax:
                totals.sales_amount += line.tax_amount
            if order.fees_posted_at and order.fees_posted_at <= now:
                totals.posted_fee_amount += line.fee_amount
        for refund in order.refunds:
            if refund.posted_at <= now:
                totals.refund_amount += refund.amount
                totals.posted_fee_amount -= refund.fee_credit_amount
    return dict(totals_by_marketplace)
