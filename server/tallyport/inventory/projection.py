"""Projects stock day by day. Demand on a day without stock is lost, not back-ordered."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

import numpy as np

from tallyport.inventory.calibration import DemandRange
from tallyport.inventory.demand import BoolArray, FloatArray, IntArray

# Absorbs floating-point error in sums of daily forecasts.
_UNIT_TOLERANCE = 1e-6


@dataclass(frozen=True, slots=True)
class Arrival:
    """Units that become available at the start of `date`."""

    date: date
    quantity: int
    is_estimated: bool = False
    """Whether `date` is assumed rather than promised."""


@dataclass(frozen=True)
class StockPath:
    """One entry per day. Index 0 is today."""

    opening_stock: FloatArray
    """The stock at the start of the day, after that day's arrivals."""
    lost_units: FloatArray
    has_demand: bool

    def find_run_out_index(self) -> int | None:
        """Return the first day that starts without stock or ends with unmet demand."""
        indexes = np.flatnonzero(self.is_short)
        return int(indexes[0]) if len(indexes) else None

    @property
    def is_short(self) -> BoolArray:
        """True on days without enough stock. All False for a SKU that has no demand."""
        has_unmet_demand = self.lost_units > _UNIT_TOLERANCE
        is_empty = self.opening_stock <= _UNIT_TOLERANCE
        return has_unmet_demand | (is_empty & self.has_demand)


@dataclass(frozen=True)
class StockProjection:
    expected: StockPath
    low: StockPath
    """The path under the high end of the demand range."""
    high: StockPath


@dataclass(frozen=True)
class Shortage:
    start_index: int
    end_index: int
    """The index after the last day without stock."""
    day_count: int
    lost_units: float


def spread_arrivals(arrivals: Iterable[Arrival], today: date, day_count: int) -> FloatArray:
    """Return the units that arrive on each day. An overdue arrival counts today."""
    daily_arrivals = np.zeros(day_count)
    for arrival in arrivals:
        index = max((arrival.date - today).days, 0)
        if index < day_count:
            daily_arrivals[index] += arrival.quantity
    return daily_arrivals


def find_run_out_indexes(cumulative_supply: FloatArray, cumulative_demand: FloatArray) -> IntArray:
    """Return `StockPath.find_run_out_index` for one SKU per row, with -1 in place of None."""
    opening_stock = cumulative_supply - np.pad(cumulative_demand[:, :-1], ((0, 0), (1, 0)))
    is_empty = (opening_stock <= _UNIT_TOLERANCE) & (cumulative_demand[:, -1:] > 0)
    is_short = is_empty | (cumulative_demand - cumulative_supply > _UNIT_TOLERANCE)
    return np.where(is_short.any(axis=1), is_short.argmax(axis=1), -1)


def project_path(
    available: int, arrivals: Iterable[Arrival], cumulative_demand: FloatArray, today: date
) -> StockPath:
    """Subtract demand from `available` and add `arrivals`."""
    daily_arrivals = spread_arrivals(arrivals, today, len(cumulative_demand))
    balance = available + np.cumsum(daily_arrivals) - cumulative_demand
    cumulative_lost_units = np.maximum.accumulate(np.maximum(-balance, 0))
    closing_stock = balance + cumulative_lost_units
    return StockPath(
        opening_stock=np.concatenate(([available], closing_stock[:-1])) + daily_arrivals,
        lost_units=np.diff(cumulative_lost_units, prepend=0),
        has_demand=bool(cumulative_demand[-1] > 0),
    )


def project_stock(
    available: int, arrivals: Iterable[Arrival], demand: DemandRange, today: date
) -> StockProjection:
    arrivals = tuple(arrivals)
    return StockProjection(
        expected=project_path(available, arrivals, demand.expected, today),
        low=project_path(available, arrivals, demand.high, today),
        high=project_path(available, arrivals, demand.low, today),
    )


def find_shortage(path: StockPath, arrival_index: int) -> Shortage | None:
    """Return the days without stock before an order that arrives on day `arrival_index`."""
    indexes = np.flatnonzero(path.is_short[:arrival_index])
    if len(indexes) == 0:
        return None
    lost_units = float(path.lost_units[:arrival_index].sum())
    return Shortage(int(indexes[0]), int(indexes[-1]) + 1, len(indexes), lost_units)
