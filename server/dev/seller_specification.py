"""A seller described by hand, in the JSON that the development routes accept."""

from datetime import datetime, timedelta

from pydantic import BaseModel, ConfigDict, Field

from dev.fake_amazon.generator.unlisted_items import create_unlisted_items
from dev.fake_amazon.records import (
    US,
    AccountTransaction,
    FulfillmentStatus,
    Offer,
    Order,
    OrderLine,
    Refund,
)
from dev.fake_amazon.seller import Seller
from tallyport.amazon.orders import UPPER_BOUND_MIN_AGE
from tallyport.api.fields import MarketplaceId
from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES_BY_ID

DEFAULT_PRICE = 2000

MIN_ORDER_AGE = UPPER_BOUND_MIN_AGE + timedelta(seconds=5)
"""The sync's searches do not cover younger orders."""
_DAILY_ORDER_DAY_COUNT = 30


class Specification(BaseModel):
    model_config = ConfigDict(extra="forbid")


class ProductSpecification(Specification):
    sku: str
    title: str | None = None
    asin: str | None = None
    brand: str | None = None
    category: str | None = None
    barcode: str | None = None
    price: int = DEFAULT_PRICE
    channel: Channel = Channel.FBA
    available_quantity: int = 0
    inbound_quantity: int = 0
    offers: list[Offer] = []
    daily_unit_count: int = 0
    """Adds one order of this many units on each of the last 30 complete days."""
    unit_cost: int | None = None
    production_days: int | None = None
    lead_days: int | None = None


class LineSpecification(Specification):
    sku: str
    quantity: int = 1
    unit_price: int | None = None
    fee_amount: int = 0
    refund_amount: int = 0
    refund_reason: str | None = None


class OrderSpecification(Specification):
    id: str | None = None
    days_ago: float = Field(default=0, ge=0)
    status: FulfillmentStatus = "SHIPPED"
    buyer_email: str | None = None
    lines: list[LineSpecification] = Field(min_length=1)


class SubscriptionFeeSpecification(Specification):
    """A charge that posted yesterday, in the currency of `marketplace_id`."""

    amount: int
    marketplace_id: MarketplaceId = US


class SellerSpecification(Specification):
    name: str = "Test Store"
    marketplace_id: MarketplaceId = US
    products: list[ProductSpecification] = []
    orders: list[OrderSpecification] = []
    subscription_fees: list[SubscriptionFeeSpecification] = []


def build_seller(specification: SellerSpecification, seller_id: str, now: datetime) -> Seller:
    marketplace_ids = [specification.marketplace_id]
    seller = Seller(
        seller_id, specification.name, marketplace_ids, create_unlisted_items(marketplace_ids)
    )
    for product in specification.products:
        _add_product(seller, product, now)
    for order in specification.orders:
        add_specified_order(seller, order, now)
    seller.account_transactions += [
        AccountTransaction(now - timedelta(days=1), -fee.amount, marketplace_id=fee.marketplace_id)
        for fee in specification.subscription_fees
    ]
    return seller


def add_specified_order(seller: Seller, specification: OrderSpecification, now: datetime) -> Order:
    purchased_at = now - timedelta(days=specification.days_ago) - MIN_ORDER_AGE
    listings = [
        seller.listings.get((seller.marketplace_ids[0], line.sku)) for line in specification.lines
    ]
    lines = []
    for line, listing in zip(specification.lines, listings, strict=True):
        listed_price = listing.price if listing else DEFAULT_PRICE
        unit_price = listed_price if line.unit_price is None else line.unit_price
        lines.append(
            OrderLine(line.sku, line.quantity, unit_price * line.quantity, line.fee_amount)
        )
    return seller.add_order(
        purchased_at,
        lines,
        id=specification.id or f"112-{now:0%H%M%S}-{len(seller.orders):07d}",
        status=specification.status,
        is_fba=listings[0].is_fba if listings[0] else True,
        buyer_email=specification.buyer_email,
        refunds=[
            Refund(line.sku, purchased_at, line.refund_amount, reason=line.refund_reason)
            for line in specification.lines
            if line.refund_amount
        ],
    )


def _add_product(seller: Seller, product: ProductSpecification, now: datetime) -> None:
    listing_fields = product.model_dump(
        include={
            *("sku", "price", "title", "asin", "brand", "category", "barcode"),
            *("available_quantity", "inbound_quantity"),
        }
    )
    listing = seller.add_listing(**listing_fields, is_fba=product.channel is Channel.FBA)
    listing.item.offers[listing.marketplace_id] = list(product.offers)
    quantity = product.daily_unit_count
    marketplace = MARKETPLACES_BY_ID[listing.marketplace_id]
    for days_ago in range(1, _DAILY_ORDER_DAY_COUNT + 1) if quantity else ():
        day = marketplace.get_local_date(now) - timedelta(days=days_ago)
        amount = product.price * quantity
        line = OrderLine(product.sku, quantity, amount, fee_amount=amount // 4)
        purchased_at = marketplace.get_day_start(day) + timedelta(hours=12)
        seller.add_order(purchased_at, [line], is_fba=listing.is_fba)
