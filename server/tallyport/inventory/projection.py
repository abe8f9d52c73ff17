"""Projects stock day by day. Demand on a day without stock is lost, not back-ordered."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

import numpy as np

from tallyport.inventory.calibration import DemandRange
from tallyport.inventory.demand import FloatArray

# Absorbs floating-point error in sums of daily forecasts.
_UNIT_TOLERANCE = 1e-6


@dataclass(frozen=True, slots=True)
class Arrival:
    """Units that become available at the start of `date`."""

    date: date
    quantity: int


@dataclass(frozen=True)
class StockPath:
    """One entry per day. Index 0 is today."""

    opening_stock: FloatArray
    """The stock at the start of the day, after that day's arrivals."""
    lost_units: FloatArray

    def find_run_out_index(self) -> int | None:
        """Return the first day whose demand the stock cannot meet."""
        indexes = np.flatnonzero(self.lost_units > _UNIT_TOLERANCE)
        return int(indexes[0]) if len(indexes) else None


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


def project_path(
    available: int, arrivals: Iterable[Arrival], cumulative_demand: FloatArray, today: date
) -> StockPath:
    """Subtract demand from `available` and add `arrivals`. An overdue arrival counts today."""
    daily_arrivals = np.zeros(len(cumulative_demand))
    for arrival in arrivals:
        index = max((arrival.date - today).days, 0)
        if index < len(daily_arrivals):
            daily_arrivals[index] += arrival.quantity
    balance = available + np.cumsum(daily_arrivals) - cumulative_demand
    cumulative_lost_units = np.maximum.accumulate(np.maximum(-balance, 0))
    closing_stock = balance + cumulative_lost_units
    return StockPath(
        opening_stock=np.concatenate(([available], closing_stock[:-1])) + daily_arrivals,
        lost_units=np.diff(cumulative_lost_units, prepend=0),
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
    lost_units = path.lost_units[:arrival_index]
    is_short = lost_units > _UNIT_TOLERANCE
    if not is_short.any():
        return None
    # An empty shelf also counts on a weekday that has no demand.
    indexes = np.flatnonzero(is_short | (path.opening_stock[:arrival_index] <= _UNIT_TOLERANCE))
    return Shortage(int(indexes[0]), int(indexes[-1]) + 1, len(indexes), float(lost_units.sum()))
