"""Daily sales and stock of every listing, as arrays with one element for each listing."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.generator.products import GeneratedProduct, Trait
from dev.fake_amazon.records import Listing

Counts = NDArray[np.int64]
Rates = NDArray[np.float64]

NEW_PRODUCT_AGE_DAYS = 20

_LINES_PER_ORDER = 1.03
_DOUBLE_LINE_SHARE = 0.12
_SECONDARY_MARKETPLACE_SHARE = 0.35
_ANNUAL_GROWTH = 1.4
_WEEKDAY_FACTORS = (1.16, 1.06, 1.0, 0.96, 0.88, 0.84, 1.1)
_PEAK_DAYS_OF_YEAR = {"Sports & Outdoors": 190, "Garden": 140}
_DEFAULT_PEAK_DAY_OF_YEAR = 350
_SEASONAL_AMPLITUDE = 0.18
_RECEIPT_INTERVAL_DAYS = 56
_INBOUND_ARRIVAL_DAYS = 9
_COVER_DAYS = {Trait.RUNNING_OUT: 7, Trait.OUT_OF_STOCK: 0, Trait.OVERSTOCK: 320, Trait.INBOUND: 24}
_UNAVAILABLE_DAYS_AGO = {
    Trait.OUT_OF_STOCK: [range(7), range(150, 159)],
    Trait.PAST_STOCKOUT: [range(38, 50), range(200, 208)],
    Trait.RUNNING_OUT: [range(95, 104)],
    Trait.NEW: [range(NEW_PRODUCT_AGE_DAYS + 1, 100_000)],
}


@dataclass(frozen=True)
class GeneratedListing:
    product: GeneratedProduct
    listing: Listing


class DemandModel:
    """Balances up to the creation day are derived backward from it, and later ones forward."""

    def __init__(self, options: StoreOptions, entries: list[GeneratedListing]) -> None:
        self._options = options
        self._traits = np.array([entry.product.trait.value for entry in entries])
        self._indices = np.arange(len(entries))
        self._peak_days = np.array(
            [
                _PEAK_DAYS_OF_YEAR.get(entry.product.category, _DEFAULT_PEAK_DAY_OF_YEAR)
                for entry in entries
            ]
        )
        self._base_rates = np.array([self._get_popularity(entry) for entry in entries])
        line_count = sum(self._get_rates(index).sum() for index in range(options.day_count))
        self._base_rates *= options.order_count * _LINES_PER_ORDER / line_count
        self._unit_rates = self._get_trend(options.creation_day_index) * (1 + _DOUBLE_LINE_SHARE)
        self._balances = self._derive_past_balances()

    def draw_line_counts(self, day_index: int) -> tuple[Counts, Counts]:
        """Return the day's counts of order lines with one unit and with two units."""
        generator = np.random.default_rng([self._options.seed, day_index, 0])
        rates = self._get_rates(day_index)
        singles = generator.poisson(rates * (1 - _DOUBLE_LINE_SHARE))
        doubles = generator.poisson(rates * _DOUBLE_LINE_SHARE)
        if day_index <= self._options.creation_day_index:
            return singles, doubles
        stock = self._get_opening_balances(day_index)
        is_short = singles + 2 * doubles > stock
        return np.where(is_short, stock, singles), np.where(is_short, 0, doubles)

    def get_closing_balances(self, day_index: int) -> Counts:
        for index in range(len(self._balances), day_index + 1):
            self._balances.append(self._get_opening_balances(index) - self._draw_units(index))
        return self._balances[day_index]

    def get_inbound_quantities(self, day_index: int) -> Counts:
        is_in_transit = day_index < self._options.creation_day_index + _INBOUND_ARRIVAL_DAYS
        is_inbound = (self._traits == Trait.INBOUND.value) & is_in_transit
        return np.where(is_inbound, self._get_cover(60), 0)

    def _get_popularity(self, entry: GeneratedListing) -> float:
        is_home = entry.listing.marketplace_id == self._options.home_marketplace.id
        return entry.product.popularity * (1 if is_home else _SECONDARY_MARKETPLACE_SHARE)

    def _get_trend(self, day_index: int) -> Rates:
        day_of_year = self._options.get_date(day_index).timetuple().tm_yday
        phases = 2 * math.pi * (day_of_year - self._peak_days) / 365
        growth = _ANNUAL_GROWTH ** (day_index / 365)
        trend: Rates = self._base_rates * growth * (1 + _SEASONAL_AMPLITUDE * np.cos(phases))
        return trend

    def _get_rates(self, day_index: int) -> Rates:
        weekday_factor = _WEEKDAY_FACTORS[self._options.get_date(day_index).weekday()]
        rates = self._get_trend(day_index) * weekday_factor
        return np.where(self._find_unavailable(day_index), 0, rates)

    def _find_unavailable(self, day_index: int) -> NDArray[np.bool_]:
        days_ago = self._options.creation_day_index - day_index
        traits = [
            trait.value
            for trait, periods in _UNAVAILABLE_DAYS_AGO.items()
            if any(days_ago in period for period in periods)
        ]
        return np.isin(self._traits, traits)

    def _draw_units(self, day_index: int) -> Counts:
        singles, doubles = self.draw_line_counts(day_index)
        return singles + 2 * doubles

    def _get_cover(self, day_counts: int | Counts) -> Counts:
        cover: Counts = np.ceil(self._unit_rates * day_counts).astype(np.int64)
        return cover

    def _find_receipts(self, day_index: int) -> NDArray[np.bool_]:
        has_receipt: NDArray[np.bool_] = (
            day_index + 11 * self._indices
        ) % _RECEIPT_INTERVAL_DAYS == 0
        return has_receipt

    def _derive_past_balances(self) -> list[Counts]:
        cover_days = 52 + self._indices * 37 % 85
        for trait, day_count in _COVER_DAYS.items():
            cover_days[self._traits == trait.value] = day_count
        balance = self._get_cover(cover_days) + np.where(self._unit_rates > 0, 0, 40)
        safety_stock = np.where(self._unit_rates > 0, self._get_cover(18) + 3, balance)
        balances = [balance]
        for day_index in range(self._options.creation_day_index, 0, -1):
            balance = balance + self._draw_units(day_index)
            has_receipt = self._find_receipts(day_index)
            balance = np.where(has_receipt, np.minimum(balance, safety_stock), balance)
            balance = np.where(self._find_unavailable(day_index - 1), 0, balance)
            balances.append(balance)
        return balances[::-1]

    def _get_opening_balances(self, day_index: int) -> Counts:
        """Return the stock after the receipts of `day_index`, which follows the creation day."""
        arrivals = self.get_inbound_quantities(day_index - 1) - self.get_inbound_quantities(
            day_index
        )
        balances = self.get_closing_balances(day_index - 1) + arrivals
        if day_index <= self._options.creation_day_index + _INBOUND_ARRIVAL_DAYS:
            return balances
        replenished = np.maximum(balances, self._get_cover(_RECEIPT_INTERVAL_DAYS + 18))
        return np.where(self._find_receipts(day_index), replenished, balances)
