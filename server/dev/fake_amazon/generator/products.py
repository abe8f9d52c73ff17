"""The products of a generated store. Amounts are US cents."""

import csv
from dataclasses import dataclass, replace
from enum import StrEnum
from pathlib import Path


class Trait(StrEnum):
    """What is notable about a product on the day that the store is created."""

    NONE = ""
    RUNNING_OUT = "running_out"
    OUT_OF_STOCK = "out_of_stock"
    PAST_STOCKOUT = "past_stockout"
    OVERSTOCK = "overstock"
    INBOUND = "inbound"
    NEW = "new"
    PRICE_WAR = "price_war"
    PRICE_INCREASE = "price_increase"
    RISING_REFUNDS = "rising_refunds"
    LOSS = "loss"
    MISSING_COST = "missing_cost"


@dataclass(frozen=True)
class GeneratedProduct:
    sku: str
    title: str
    brand: str
    category: str
    price: int
    unit_cost: int
    popularity: float
    is_fba: bool
    trait: Trait

    @property
    def fba_fee_amount(self) -> int:
        return 320 + self.price // 25


_COLORS = ("sage", "slate", "sand", "navy", "rust", "ivory", "moss", "plum", "coral", "black")
_PRICE_FACTORS = {"USD": 1.0, "CAD": 1.35, "GBP": 0.8, "EUR": 0.95, "JPY": 1.5}


def create_products(sku_count: int) -> list[GeneratedProduct]:
    """Return the named products, then less popular variants. The first 12 cover most traits."""
    with Path(__file__).with_name("products.csv").open(encoding="utf-8", newline="") as file:
        named_products = [_parse_product(row) for row in csv.DictReader(file)]
    products = []
    for index in range(sku_count):
        variant_number, product_index = divmod(index, len(named_products))
        product = named_products[product_index]
        products.append(_create_variant(product, variant_number) if variant_number else product)
    return products


def convert_amount(amount: int, currency: str) -> int:
    """Return a plausible equivalent of `amount` US cents in minor units of `currency`."""
    return round(amount * _PRICE_FACTORS.get(currency, 1.0))


def convert_price(price: int, currency: str) -> int:
    """Like `convert_amount`, but the result ends in 99."""
    return convert_amount(price, currency) // 100 * 100 + 99


def create_barcode(index: int) -> str:
    """Return a UPC-A with a valid check digit."""
    digits = f"850042{index:05d}"
    weighted_sum = 3 * sum(map(int, digits[::2])) + sum(map(int, digits[1::2]))
    return f"{digits}{-weighted_sum % 10}"


def _parse_product(row: dict[str, str]) -> GeneratedProduct:
    return GeneratedProduct(
        sku=row["sku"],
        title=row["title"],
        brand=row["brand"],
        category=row["category"],
        price=int(row["price"]),
        unit_cost=int(row["unit_cost"]),
        popularity=float(row["popularity"]),
        is_fba=row["channel"] == "FBA",
        trait=Trait(row["trait"]),
    )


def _create_variant(product: GeneratedProduct, variant_number: int) -> GeneratedProduct:
    series, color_index = divmod(variant_number, len(_COLORS))
    return replace(
        product,
        sku=f"{product.sku}-{variant_number:03d}",
        title=f"{product.title}, {_COLORS[color_index]}, series {series + 1}",
        brand=f"{product.brand} {_COLORS[color_index].title()}",
        popularity=product.popularity / (1 + variant_number) ** 0.6,
        trait=product.trait if variant_number % 8 == 0 else Trait.NONE,
    )
