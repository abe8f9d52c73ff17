"""Computes a generated store's records day by day, so that its size is not bound by memory."""

from collections import Counter
from collections.abc import Iterator
from datetime import date, datetime, timedelta

from cachetools import LRUCache

from dev.fake_amazon.generator.competitors import generate_offers
from dev.fake_amazon.generator.demand import DemandModel, GeneratedListing
from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.generator.order_ids import decode_order_id
from dev.fake_amazon.generator.orders import DayGenerator, rewind_order
from dev.fake_amazon.generator.products import Trait, convert_amount
from dev.fake_amazon.records import AccountTransaction, LedgerEntry, Order
from tallyport.marketplaces import Marketplace

_MAX_CACHED_ORDER_COUNT = 25_000
_UPDATE_INTERVAL = timedelta(minutes=1)
_FULFILLMENT_CENTERS = {
    "US": ("ONT8", "DFW7", "MDW2", "ABE8"),
    "CA": ("YYZ4", "YVR3"),
    "GB": ("BHX4", "MAN1"),
}
_DEFAULT_FULFILLMENT_CENTERS = ("FC01", "FC02")
_SUBSCRIPTION_AMOUNT = 3_999
_CHARGES_PER_MONTHLY_ORDER = {
    3: ("ProductAdsPayment", "ProductAdsPayment", -95),
    7: ("ServiceFee", "FBAStorageFee", -32),
    12: ("FBAInventoryReimbursement", "FBAInventoryReimbursement", 9),
    14: ("Transfer", "Disbursement", -800),
    18: ("ProductAdsPayment", "ProductAdsPayment", -95),
    28: ("Transfer", "Disbursement", -800),
}
"""The type, description and US cents for each order, by day of the month."""


class StoreSimulation:
    def __init__(self, options: StoreOptions, entries: list[GeneratedListing]) -> None:
        self._options = options
        self._entries = entries
        self._demand = DemandModel(options, entries)
        self._orders_by_day: LRUCache[int, list[Order]] = LRUCache(
            _MAX_CACHED_ORDER_COUNT, getsizeof=lambda orders: min(len(orders) + 1, 10_000)
        )
        self._updated_at: datetime | None = None
        self._quantities = [(0, 0)] * len(entries)

    def update_listings(self, now: datetime) -> None:
        """Apply changes as differences, so that a quantity set by hand stays in effect."""
        if self._updated_at and now - self._updated_at < _UPDATE_INTERVAL:
            return
        quantities = self._calculate_quantities(now)
        for entry, old, new in zip(self._entries, self._quantities, quantities, strict=True):
            listing = entry.listing
            listing.available_quantity = max(listing.available_quantity + new[0] - old[0], 0)
            listing.inbound_quantity = max(listing.inbound_quantity + new[1] - old[1], 0)
            if self._updated_at is None or entry.product.trait is Trait.PRICE_WAR:
                offers = generate_offers(entry, self._options.seed, now)
                listing.item.offers[listing.marketplace_id] = offers
        self._quantities, self._updated_at = quantities, now

    def iterate_orders(self, start: datetime, end: datetime, now: datetime) -> Iterator[Order]:
        for day_index in self._get_day_indices(start, end):
            for order in self._get_day_orders(day_index):
                if start <= order.purchased_at <= end:
                    yield rewind_order(order, now)

    def find_order(self, order_id: str, now: datetime) -> Order | None:
        day_index, order_index = decode_order_id(self._options.seller_id, order_id) or (-1, 0)
        if not 0 <= day_index <= self._options.get_day_index(now):
            return None
        orders = self._get_day_orders(day_index)
        return rewind_order(orders[order_index], now) if order_index < len(orders) else None

    def iterate_account_transactions(
        self, start: datetime, end: datetime
    ) -> Iterator[AccountTransaction]:
        marketplace = self._options.home_marketplace
        monthly_order_count = 30 * self._options.order_count // self._options.day_count
        for day_index in self._get_day_indices(start, end):
            day = self._options.get_date(day_index)
            posted_at = marketplace.get_day_start(day) + timedelta(hours=9)
            if day.day == 1:
                type_name, description, amount = "ServiceFee", "Subscription", -_SUBSCRIPTION_AMOUNT
            elif day.day in _CHARGES_PER_MONTHLY_ORDER:
                type_name, description, amount = _CHARGES_PER_MONTHLY_ORDER[day.day]
                amount = amount * monthly_order_count * (90 + day_index % 23) // 100
            else:
                continue
            if start <= posted_at < end:
                amount = convert_amount(amount, marketplace.currency)
                yield AccountTransaction(posted_at, amount, type_name, description, marketplace.id)

    def iterate_ledger(self, first_date: date, last_date: date) -> Iterator[LedgerEntry]:
        origin = self._options.first_date
        for day_index in range(max((first_date - origin).days, 0), (last_date - origin).days + 1):
            day = self._options.get_date(day_index)
            balances = self._demand.get_closing_balances(day_index).tolist()
            for index, entry in enumerate(self._entries):
                listing = entry.listing
                if listing.is_fba and listing.created_at.date() <= day:
                    for center, balance in _split_balance(
                        balances[index], index, listing.marketplace
                    ):
                        yield LedgerEntry(day, listing.sku, balance, center, listing.marketplace_id)

    def _get_day_indices(self, start: datetime, end: datetime) -> range:
        first_index = max(self._options.get_day_index(start), 0)
        return range(first_index, self._options.get_day_index(end) + 1)

    def _get_day_orders(self, day_index: int) -> list[Order]:
        if day_index not in self._orders_by_day:
            self._orders_by_day[day_index] = DayGenerator(self._options, day_index).generate_orders(
                self._entries, *self._demand.draw_line_counts(day_index)
            )
        return self._orders_by_day[day_index]

    def _calculate_quantities(self, now: datetime) -> list[tuple[int, int]]:
        """Return the available and the inbound quantity of each listing."""
        day_index = max(self._options.get_day_index(now), 0)
        unsold_units: Counter[tuple[str, str]] = Counter()
        for order in self._get_day_orders(day_index):
            if order.purchased_at > now and order.status != "CANCELLED":
                for line in order.lines:
                    unsold_units[order.marketplace_id, line.sku] += line.quantity
        balances = self._demand.get_closing_balances(day_index).tolist()
        inbound = self._demand.get_inbound_quantities(day_index).tolist()
        return [
            (balance + unsold_units[entry.listing.marketplace_id, entry.listing.sku], quantity)
            for entry, balance, quantity in zip(self._entries, balances, inbound, strict=True)
        ]


def _split_balance(balance: int, index: int, marketplace: Marketplace) -> list[tuple[str, int]]:
    """Distribute the balance of listing `index` over up to two fulfillment centers."""
    centers = _FULFILLMENT_CENTERS.get(marketplace.country_code, _DEFAULT_FULFILLMENT_CENTERS)
    secondary_balance = balance * 2 // 5 if index % 3 == 0 else 0
    parts = [(centers[index % len(centers)], balance - secondary_balance)]
    if secondary_balance:
        parts.append((centers[(index + 1) % len(centers)], secondary_balance))
    return parts
