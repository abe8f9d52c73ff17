"""A fake seller account: hand-built records, plus an optional simulation that supplies more."""

import hashlib
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import Any, Protocol

from dev.fake_amazon.records import (
    US,
    AccountTransaction,
    CatalogItem,
    LedgerEntry,
    Listing,
    Order,
    OrderLine,
)


class Simulation(Protocol):
    """A source of records that are computed on demand instead of stored."""

    def update_listings(self, now: datetime) -> None:
        """Bring stock and competitor offers up to `now`."""

    def iterate_orders(self, start: datetime, end: datetime, now: datetime) -> Iterator[Order]:
        """Yield the orders purchased from `start` to `end`, in their state at `now`."""

    def find_order(self, order_id: str, now: datetime) -> Order | None: ...

    def iterate_account_transactions(
        self, start: datetime, end: datetime
    ) -> Iterator[AccountTransaction]: ...

    def iterate_ledger(self, first_date: date, last_date: date) -> Iterator[LedgerEntry]: ...


def create_asin(key: str) -> str:
    return "B0" + hashlib.sha256(key.encode()).hexdigest()[:8].upper()


@dataclass
class Seller:
    id: str = "A1TESTSELLER01"
    name: str = "Test Store"
    marketplace_ids: list[str] = field(default_factory=lambda: [US])
    catalog: dict[str, CatalogItem] = field(default_factory=dict)
    listings: dict[tuple[str, str], Listing] = field(default_factory=dict)
    """Keyed by marketplace id and SKU."""
    orders: dict[str, Order] = field(default_factory=dict)
    account_transactions: list[AccountTransaction] = field(default_factory=list)
    raw_transactions: list[dict[str, Any]] = field(default_factory=list)
    """Finances API transactions that are served unchanged, filtered by `postedDate`."""
    ledger: list[LedgerEntry] = field(default_factory=list)
    solicited_order_ids: list[str] = field(default_factory=list)
    unsolicitable_order_ids: set[str] = field(default_factory=set)
    has_buyer_role: bool = True
    """Whether the application may request `includedData=BUYER`."""
    has_vat_in_item_proceeds: bool = False
    """Whether the Orders API's ITEM amount contains VAT where prices include it."""
    token_version: int = 0
    simulation: Simulation | None = None

    @property
    def refresh_token(self) -> str:
        return f"Atzr|{self.id}|{self.token_version}"

    def revoke_authorization(self) -> None:
        """Invalidate every refresh token and access token issued so far."""
        self.token_version += 1

    def add_listing(
        self,
        sku: str,
        price: int = 2000,
        *,
        title: str | None = None,
        asin: str | None = None,
        brand: str | None = None,
        category: str | None = None,
        barcode: str | None = None,
        **listing_fields: Any,
    ) -> Listing:
        """Add a listing, and its catalog item unless one has the same ASIN."""
        asin = asin or create_asin(sku)
        item = self.catalog.setdefault(
            asin, CatalogItem(asin, title or f"Product {sku}", brand, category, barcode)
        )
        listing_fields.setdefault("marketplace_id", self.marketplace_ids[0])
        listing = Listing(sku, item, price, **listing_fields)
        self.listings[listing.marketplace_id, sku] = listing
        return listing

    def add_order(
        self, purchased_at: datetime, lines: list[OrderLine], **order_fields: Any
    ) -> Order:
        """Add an order. By default it shipped, and its fees posted, at `purchased_at`."""
        number = len(self.orders) + 1
        defaults: dict[str, Any] = {
            "id": f"111-0000000-{number:07d}",
            "updated_at": purchased_at,
            "marketplace_id": self.marketplace_ids[0],
        }
        if order_fields.get("status", "SHIPPED") == "SHIPPED":
            defaults["shipped_at"] = defaults["fees_posted_at"] = purchased_at
            defaults["estimated_delivery_at"] = purchased_at + timedelta(days=3)
        order = Order(purchased_at=purchased_at, lines=lines, **(defaults | order_fields))
        for index, line in enumerate(lines):
            line.id = line.id or f"9{number:010d}{index:03d}"
        self.orders[order.id] = order
        return order

    def get_item(self, marketplace_id: str, sku: str) -> CatalogItem:
        """Return the catalog item of `sku`, which may have orders and no listing."""
        listing = self.listings.get((marketplace_id, sku))
        return listing.item if listing else CatalogItem(create_asin(sku), f"Product {sku}")

    def get_listings(self, marketplace_id: str) -> list[Listing]:
        return [item for item in self.listings.values() if item.marketplace_id == marketplace_id]

    def find_order(self, order_id: str, now: datetime) -> Order | None:
        order = self.orders.get(order_id)
        if order is None and self.simulation:
            order = self.simulation.find_order(order_id, now)
        return order if order and order.purchased_at <= now else None

    def iterate_orders(self, start: datetime, end: datetime, now: datetime) -> Iterator[Order]:
        """Yield the orders purchased from `start` to `end`, both inclusive."""
        orders = self.iterate_candidate_orders(start, end, now, timedelta())
        return (order for order in orders if start <= order.purchased_at <= end)

    def iterate_candidate_orders(
        self, start: datetime, end: datetime, now: datetime, lookback: timedelta
    ) -> Iterator[Order]:
        """Yield every order that can have an event from `start` to `end`.

        `lookback` is the longest delay between a simulated purchase and that kind of event.
        """
        if self.simulation:
            for order in self.simulation.iterate_orders(start - lookback, min(end, now), now):
                if order.id not in self.orders:
                    yield order
        yield from [order for order in self.orders.values() if order.purchased_at <= now]

    def iterate_account_transactions(
        self, start: datetime, end: datetime
    ) -> Iterator[AccountTransaction]:
        yield from [item for item in self.account_transactions if start <= item.posted_at < end]
        if self.simulation:
            yield from self.simulation.iterate_account_transactions(start, end)

    def iterate_ledger(self, first_date: date, last_date: date) -> Iterator[LedgerEntry]:
        yield from [entry for entry in self.ledger if first_date <= entry.date <= last_date]
        if self.simulation:
            yield from self.simulation.iterate_ledger(first_date, last_date)


MAX_UPDATE_DELAY = timedelta(days=9)
"""No simulated order is updated later than this after its purchase."""

MAX_TRANSACTION_DELAY = timedelta(days=30)
"""No simulated order has a transaction or a return later than this after its purchase."""
