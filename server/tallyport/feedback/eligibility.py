"""Which orders get a review request, when, and from which campaign."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, or_

from tallyport.enums import Channel, OrderStatus
from tallyport.models.feedback import FeedbackCampaign, FeedbackReason
from tallyport.models.orders import Order

WINDOW_START_DAYS = 5
WINDOW_END_DAYS = 30
WINDOW_END = timedelta(days=WINDOW_END_DAYS)

_SHIPMENT_TO_DELIVERY = timedelta(days=3)
_PURCHASE_TO_DELIVERY = timedelta(days=5)
_MAX_PURCHASE_TO_DELIVERY = timedelta(days=60)
"""Bounds the range of the purchase time index that a scan for delivered orders reads."""
MAX_ORDER_AGE = _MAX_PURCHASE_TO_DELIVERY + WINDOW_END


class OrderFacts(NamedTuple):
    id: int
    amazon_order_id: str
    marketplace_id: str
    channel: Channel
    status: OrderStatus
    is_replacement: bool
    is_refunded: bool
    purchased_at: datetime
    shipped_at: datetime | None
    estimated_delivery_at: datetime | None

    @property
    def delivered_at(self) -> datetime:
        """Amazon's estimate, else ours. Amazon never reports the actual time."""
        if self.estimated_delivery_at is not None:
            return self.estimated_delivery_at
        if self.shipped_at is not None:
            return self.shipped_at + _SHIPMENT_TO_DELIVERY
        return self.purchased_at + _PURCHASE_TO_DELIVERY

    def calculate_due_time(self, campaign: FeedbackCampaign) -> datetime:
        return self.delivered_at + timedelta(days=campaign.delay_days)


def build_delivery_condition(start: datetime, end: datetime) -> ColumnElement[bool]:
    """The SQL equivalent of `start <= OrderFacts.delivered_at <= end`."""
    has_no_estimate = Order.estimated_delivery_at.is_(None)
    return and_(
        Order.purchased_at.between(start - _MAX_PURCHASE_TO_DELIVERY, end),
        or_(
            Order.estimated_delivery_at.between(start, end),
            has_no_estimate
            & Order.shipped_at.between(start - _SHIPMENT_TO_DELIVERY, end - _SHIPMENT_TO_DELIVERY),
            has_no_estimate
            & Order.shipped_at.is_(None)
            & Order.purchased_at.between(
                start - _PURCHASE_TO_DELIVERY, end - _PURCHASE_TO_DELIVERY
            ),
        ),
    )


def choose_campaign(
    campaigns: Sequence[FeedbackCampaign], *, is_refunded: bool
) -> FeedbackCampaign:
    """Return the earliest campaign that accepts the order, else the earliest, which skips it."""
    return min(
        campaigns,
        key=lambda campaign: (
            is_refunded and campaign.skips_refunded,
            campaign.delay_days,
            campaign.created_at,
            campaign.id,
        ),
    )


def assign_campaigns(
    orders: Iterable[OrderFacts], campaigns: Sequence[FeedbackCampaign]
) -> Iterator[tuple[OrderFacts, FeedbackCampaign]]:
    default_campaign = choose_campaign(campaigns, is_refunded=False)
    refund_campaign = choose_campaign(campaigns, is_refunded=True)
    for order in orders:
        yield order, refund_campaign if order.is_refunded else default_campaign


def find_skip_reason(
    order: OrderFacts, campaign: FeedbackCampaign, now: datetime
) -> FeedbackReason | None:
    if order.status == OrderStatus.CANCELED:
        return FeedbackReason.CANCELED
    if order.is_replacement:
        return FeedbackReason.REPLACEMENT
    if order.is_refunded and campaign.skips_refunded:
        return FeedbackReason.REFUNDED
    if now > order.delivered_at + WINDOW_END:
        return FeedbackReason.WINDOW_CLOSED
    return None
