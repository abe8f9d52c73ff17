"""One day's orders, and the state of an order at a given time."""

import random
import zlib
from dataclasses import replace
from datetime import datetime, timedelta
from itertools import accumulate

import numpy as np

from dev.fake_amazon.generator.demand import Counts, GeneratedListing
from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.generator.order_ids import encode_order_id
from dev.fake_amazon.generator.products import Trait, convert_amount, convert_price
from dev.fake_amazon.records import FulfillmentStatus, Order, OrderLine, Refund
from dev.fake_amazon.transactions import REFERRAL_FEE_RATE

_Selection = tuple[GeneratedListing, int]
"""A listing and the quantity ordered."""

_HOURLY_WEIGHTS = (3, 2, 1, 1, 2, 3, 5, 7, 9, 10, 10, 10, 10, 9, 9, 9, 10, 11, 12, 12, 10, 8, 6, 4)
_CUMULATIVE_HOURLY_WEIGHTS = list(accumulate(_HOURLY_WEIGHTS))
_SECOND_LINE_PROBABILITY = 0.08
_CANCELLATION_PROBABILITY = 0.02
_MULTI_CHANNEL_PROBABILITY = 0.015
_DISCOUNT_PROBABILITY = 0.06
_DEFERRAL_PROBABILITY = 0.15
_REPEAT_BUYER_PROBABILITY = 0.2
_REFUND_PROBABILITY = 0.025
_MAX_ADDED_REFUND_PROBABILITY = 0.22
_REFUND_RISE_DAYS = 50
_PRICE_WAR_DAYS = 21
_PRICE_INCREASE_DAYS = 24
_PENDING_DURATION = timedelta(minutes=30)
_SALES_TAX_RATE = 0.0725
_VAT_RATE = 0.2
_DEFECT_REASONS = ("DEFECTIVE", "DEFECTIVE", "DEFECTIVE", "QUALITY_UNACCEPTABLE", "MISSING_PARTS")
_SELLABLE_REASONS = ("UNWANTED_ITEM", "UNWANTED_ITEM", "ORDERED_WRONG_ITEM", "FOUND_BETTER_PRICE")
_REASONS = (*_SELLABLE_REASONS, "NOT_AS_DESCRIBED", "DAMAGED_BY_CARRIER", "DEFECTIVE", None)


class DayGenerator:
    """Turns one day's line counts into orders in their final state."""

    def __init__(self, options: StoreOptions, day_index: int) -> None:
        self._options = options
        self._day_index = day_index
        self._days_ago = options.creation_day_index - day_index
        self._day_start = options.home_marketplace.get_day_start(options.get_date(day_index))
        day_end = options.home_marketplace.get_day_start(options.get_date(day_index + 1))
        self._hour_seconds = (day_end - self._day_start).total_seconds() / 24
        self._random = random.Random(f"{options.seed}:{day_index}")

    def generate_orders(
        self, entries: list[GeneratedListing], singles: Counts, doubles: Counts
    ) -> list[Order]:
        selections = [
            (entries[index], quantity)
            for quantity, counts in ((1, singles), (2, doubles))
            for index in np.repeat(np.arange(len(entries)), counts).tolist()
        ]
        self._random.shuffle(selections)
        orders: list[Order] = []
        while selections:
            basket = [selections.pop()]
            if (
                selections
                and self._draw_event(_SECOND_LINE_PROBABILITY)
                and _can_share_order(basket[0][0], selections[-1][0])
            ):
                basket.append(selections.pop())
            orders.append(self._ship_order(self._create_order(basket, len(orders)), basket))
            if self._draw_event(_CANCELLATION_PROBABILITY):
                orders.append(self._create_order(basket, len(orders)))
        return orders

    def _draw_event(self, probability: float) -> bool:
        return self._random.random() < probability

    def _create_order(self, basket: list[_Selection], order_index: int) -> Order:
        """Return an order that is canceled unless `_ship_order` completes it."""
        (hour,) = self._random.choices(range(24), cum_weights=_CUMULATIVE_HOURLY_WEIGHTS)
        seconds = int((hour + self._random.random()) * self._hour_seconds)
        purchased_at = self._day_start + timedelta(seconds=seconds)
        listing = basket[0][0].listing
        line_id_prefix = f"5{self._day_index:05d}{order_index:07d}"
        return Order(
            id=encode_order_id(self._options.seller_id, self._day_index, order_index),
            purchased_at=purchased_at,
            updated_at=purchased_at + _PENDING_DURATION,
            lines=[
                self._create_line(entry, quantity, f"{line_id_prefix}{index}")
                for index, (entry, quantity) in enumerate(basket)
            ],
            marketplace_id=listing.marketplace_id,
            status="CANCELLED",
            is_fba=listing.is_fba,
        )

    def _create_line(self, entry: GeneratedListing, quantity: int, line_id: str) -> OrderLine:
        marketplace = entry.listing.marketplace
        gross_amount = self._get_price(entry) * quantity
        if marketplace.prices_include_tax:
            item_amount = round(gross_amount / (1 + _VAT_RATE))
            tax_amount = gross_amount - item_amount
        else:
            item_amount, tax_amount = gross_amount, round(gross_amount * _SALES_TAX_RATE)
        line = OrderLine(
            entry.listing.sku,
            quantity,
            item_amount,
            tax_amount=tax_amount,
            shipping_amount=entry.listing.shipping_amount,
            discount_amount=item_amount // 10 if self._draw_event(_DISCOUNT_PROBABILITY) else 0,
            id=line_id,
        )
        line.fee_amount = round(line.revenue_amount * REFERRAL_FEE_RATE)
        if entry.listing.is_fba:
            unit_fee = convert_amount(entry.product.fba_fee_amount, marketplace.currency)
            line.fee_amount += unit_fee * quantity
        return line

    def _get_price(self, entry: GeneratedListing) -> int:
        product = entry.product
        price = convert_price(product.price, entry.listing.marketplace.currency)
        if product.trait is Trait.PRICE_WAR:
            return price + price // 200 * min(max(self._days_ago, 0), _PRICE_WAR_DAYS)
        if product.trait is Trait.PRICE_INCREASE and self._days_ago > _PRICE_INCREASE_DAYS:
            return price - 300
        return price

    def _ship_order(self, order: Order, basket: list[_Selection]) -> Order:
        order.status = "SHIPPED"
        shipped_at = order.purchased_at + timedelta(minutes=self._random.randrange(180, 1_800))
        order.shipped_at = order.updated_at = shipped_at
        order.estimated_delivery_at = shipped_at + timedelta(days=2 if order.is_fba else 4)
        if not order.is_fba:
            order.is_delivered, order.updated_at = True, order.estimated_delivery_at
        elif self._draw_event(_MULTI_CHANNEL_PROBABILITY):
            order.is_multi_channel = True
            return order
        order.buyer_email = self._draw_buyer_email()
        order.fees_posted_at = shipped_at
        if self._draw_event(_DEFERRAL_PROBABILITY):
            order.released_at = order.estimated_delivery_at + timedelta(days=7)
        for (entry, _), line in zip(basket, order.lines, strict=True):
            if refund := self._draw_refund(entry, line, order.estimated_delivery_at):
                order.refunds.append(refund)
        return order

    def _draw_buyer_email(self) -> str:
        if self._draw_event(_REPEAT_BUYER_PROBABILITY):
            number = int(self._random.random() ** 1.5 * self._options.order_count / 20)
        else:
            number = self._random.getrandbits(60)
        return f"b{number:x}@marketplace.amazon.test"

    def _draw_refund(
        self, entry: GeneratedListing, line: OrderLine, delivered_at: datetime
    ) -> Refund | None:
        rise = 0.0
        if entry.product.trait is Trait.RISING_REFUNDS:
            rise = min(max(2 * (1 - self._days_ago / _REFUND_RISE_DAYS), 0), 1)
        reason: str | None
        if self._draw_event(rise * _MAX_ADDED_REFUND_PROBABILITY):
            reason = self._random.choice(_DEFECT_REASONS)
        elif self._draw_event(_REFUND_PROBABILITY):
            reason = self._random.choice(_REASONS)
        else:
            return None
        amount = (line.item_amount - line.discount_amount) // line.quantity
        return Refund(
            line.sku,
            posted_at=delivered_at + timedelta(hours=self._random.randrange(12, 216)),
            amount=amount,
            fee_credit_amount=round(amount * REFERRAL_FEE_RATE * 0.8),
            reason=reason,
            is_sellable=reason in _SELLABLE_REASONS,
        )


def rewind_order(order: Order, now: datetime) -> Order:
    """Return the state at `now` of an order that is given in its final state."""
    if order.updated_at <= now:
        return order
    if order.shipped_at and order.shipped_at <= now:
        return replace(order, updated_at=order.shipped_at, is_delivered=False)
    confirmed_at = order.purchased_at + _PENDING_DURATION
    is_pending = now < confirmed_at
    status: FulfillmentStatus = "PENDING" if is_pending else "UNSHIPPED"
    return replace(
        order,
        status=status,
        updated_at=order.purchased_at if is_pending else confirmed_at,
        has_prices=not is_pending or zlib.crc32(order.id.encode()) % 2 == 0,
        is_delivered=False,
    )


def _can_share_order(first: GeneratedListing, second: GeneratedListing) -> bool:
    return (
        first is not second
        and first.listing.marketplace_id == second.listing.marketplace_id
        and first.listing.is_fba == second.listing.is_fba
    )
