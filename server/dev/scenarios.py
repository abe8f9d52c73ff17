"""The ready-made sellers of the development routes."""

import secrets
from datetime import datetime

from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.records import CANADA, US
from dev.seller_specification import (
    LineSpecification,
    OrderSpecification,
    ProductSpecification,
    SellerSpecification,
)

_LONG_TITLE = (
    "Extra-large double-walled vacuum-insulated stainless steel water bottle with three leakproof "
    "lids, paracord handle and cleaning brush, for hiking, camping, gym and office, midnight blue, "
    "64 ounces XL"
)
_LONG_SKU = "BOTTLE-STAINLESS-XL-MIDNIGHT-BLUE-64OZ-3"
_MARKUP_SKU = "KIT/2 A+B,C"
_LARGE_PRICE = 123_456_789

EXTREME_SELLER = SellerSpecification(
    name="Consolidated International Household and Outdoor Goods Trading Company",
    products=[
        ProductSpecification(
            sku=_LONG_SKU,
            title=_LONG_TITLE,
            brand="Consolidated International Household and Outdoor Goods",
            category="Patio, Lawn, Garden and Outdoor Recreation Equipment",
            price=_LARGE_PRICE,
            unit_cost=45_678_912,
            available_quantity=1_234_567,
            inbound_quantity=987_654,
        ),
        ProductSpecification(
            sku=_MARKUP_SKU,
            title='Pan 12" <b>steel</b> & lid =SUM(A1) 鍋 🍳',
            price=9_999,
            available_quantity=3,
            daily_unit_count=1_250,
            production_days=120,
            lead_days=90,
        ),
        ProductSpecification(sku="X", title="X", price=1, unit_cost=99_999, daily_unit_count=1),
    ],
    orders=[
        OrderSpecification(lines=[LineSpecification(sku=_LONG_SKU, fee_amount=18_518_518)]),
        OrderSpecification(
            days_ago=2,
            lines=[
                LineSpecification(
                    sku=_LONG_SKU, quantity=3, refund_amount=_LARGE_PRICE, refund_reason="DEFECTIVE"
                ),
                LineSpecification(sku=_MARKUP_SKU, quantity=999, fee_amount=1_498_350),
                LineSpecification(sku="X", fee_amount=300),
            ],
        ),
    ],
)


def create_seller_id() -> str:
    return f"A{secrets.token_hex(6).upper()}"


def create_small_store_options(
    now: datetime, marketplace_ids: tuple[str, ...] = (US, CANADA)
) -> StoreOptions:
    return StoreOptions(
        now,
        create_seller_id(),
        sku_count=12,
        order_count=650,
        day_count=75,
        marketplace_ids=marketplace_ids,
    )
