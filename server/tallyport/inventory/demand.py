"""Daily demand: average daily units, the weekday ratio and the point forecast."""

from dataclasses import dataclass
from datetime import date, timedelta
from fractions import Fraction
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

AVERAGE_WINDOW_DAYS = 30
FORECAST_WINDOW_DAYS = 28
WEEKDAY_WINDOW_DAYS = 91
FORECAST_HORIZON_DAYS = 60
MIN_RELIABLE_DAY_COUNT = 7
DAYS_PER_WEEK = 7

FloatArray = NDArray[np.float64]
IntArray = NDArray[np.int64]
BoolArray = NDArray[np.bool_]


@dataclass(frozen=True)
class SalesRate:
    """The units sold over the days of a window on which the SKU could sell."""

    unit_count: int
    day_count: int

    @cached_property
    def daily_units(self) -> Fraction:
        return Fraction(self.unit_count, self.day_count) if self.day_count else Fraction(0)


@dataclass(frozen=True)
class DemandHistory:
    """Units sold, with one row per series (a SKU in a pool) and one column per day."""

    start_date: date
    unit_counts: IntArray
    is_unavailable: BoolArray
    """True where the series is known to have been unable to sell, or its sales are unknown."""

    @property
    def day_count(self) -> int:
        return int(self.unit_counts.shape[1])

    @property
    def end_date(self) -> date:
        """The day after the last column."""
        return self.start_date + timedelta(days=self.day_count)

    @property
    def is_sellable(self) -> BoolArray:
        """True on days with a sale, with stock or with unknown stock."""
        return (self.unit_counts > 0) | ~self.is_unavailable

    def slice_days(self, start_index: int, end_index: int) -> "DemandHistory":
        start_index = max(start_index, 0)
        return DemandHistory(
            self.start_date + timedelta(days=start_index),
            self.unit_counts[:, start_index:end_index],
            self.is_unavailable[:, start_index:end_index],
        )

    def slice_last_days(self, day_count: int) -> "DemandHistory":
        return self.slice_days(self.day_count - day_count, self.day_count)


def compute_sales_rates(history: DemandHistory, window_days: int) -> list[SalesRate]:
    """Return each series' rate over the sellable days among the last `window_days`."""
    window = history.slice_last_days(window_days)
    unit_counts = window.unit_counts.sum(axis=1).tolist()
    day_counts = window.is_sellable.sum(axis=1).tolist()
    count_pairs = list(zip(unit_counts, day_counts, strict=True))
    # Most series share their rate with others, and so share the `Fraction` too.
    rates = {pair: SalesRate(*pair) for pair in set(count_pairs)}
    return [rates[pair] for pair in count_pairs]


def get_weekdays(start_date: date, day_count: int) -> IntArray:
    """Return the weekday (Monday is 0) of `day_count` consecutive days."""
    return (start_date.weekday() + np.arange(day_count, dtype=np.int64)) % DAYS_PER_WEEK


def compute_weekday_ratios(
    daily_unit_counts: IntArray, end_date: date, is_gap: BoolArray | None = None
) -> FloatArray:
    """Return seven ratios that average 1, Monday first, from a marketplace's daily totals.

    `daily_unit_counts` ends on the day before `end_date`. Days before its first sale and days
    in a gap are left out. Every ratio is 1 when the rest has no sale or lacks a weekday.
    """
    window = np.trim_zeros(daily_unit_counts, "f")[-WEEKDAY_WINDOW_DAYS:]
    weekdays = get_weekdays(end_date - timedelta(days=len(window)), len(window))
    if is_gap is not None:
        is_covered = ~is_gap[len(is_gap) - len(window) :]
        window, weekdays = window[is_covered], weekdays[is_covered]
    if len(np.unique(weekdays)) < DAYS_PER_WEEK or not window.any():
        return np.ones(DAYS_PER_WEEK)
    weekday_means = np.bincount(weekdays, weights=window) / np.bincount(weekdays)
    return np.asarray(weekday_means / weekday_means.mean(), dtype=np.float64)


def forecast_daily_units(
    daily_units: float, weekday_ratios: FloatArray, start_date: date, day_count: int
) -> FloatArray:
    """Return the expected units on each of `day_count` days from `start_date`."""
    return daily_units * weekday_ratios[get_weekdays(start_date, day_count)]
