"""The forecast's 80% range, calibrated by a backtest on the store's own history.

The backtest repeats the forecast at past origins and records actual ÷ forecast units at several
horizons. Slow sellers err more than fast ones, so the ratios are stratified by sales rate, and
each stratum's central 80% becomes the range of a SKU that sells at that rate today.
"""

import math
from dataclasses import dataclass
from statistics import NormalDist

import numpy as np

from tallyport.inventory.demand import (
    DAYS_PER_WEEK,
    FORECAST_HORIZON_DAYS,
    FORECAST_WINDOW_DAYS,
    DemandHistory,
    FloatArray,
    IntArray,
    compute_weekday_ratios,
    get_weekdays,
)

COVERAGE = 0.8
CALIBRATION_WINDOW_DAYS = 365 + FORECAST_WINDOW_DAYS

_TAIL_PROBABILITY = (1 - COVERAGE) / 2
_HORIZONS = (3, 7, 14, 28, 42, FORECAST_HORIZON_DAYS)
_MIN_ORIGIN_INDEX = 2 * DAYS_PER_WEEK
_MAX_ORIGIN_COUNT = 60
# Counted in non-overlapping samples: each tail holds 2 for a horizon, and 10 for a stratum.
_MIN_HORIZON_SAMPLE_COUNT = 20
_MIN_STRATUM_SAMPLE_COUNT = 100
_MAX_STRATUM_COUNT = 10


@dataclass(frozen=True)
class HorizonCalibration:
    """The bounds of actual ÷ forecast units over `horizon_days`, one entry per stratum."""

    horizon_days: int
    log_rates: FloatArray
    low_ratios: FloatArray
    high_ratios: FloatArray


Calibration = tuple[HorizonCalibration, ...]
"""Ascending horizons. Empty when the history is too short for a backtest."""


@dataclass(frozen=True)
class DemandRange:
    """Cumulative units at the end of each forecast day."""

    expected: FloatArray
    low: FloatArray
    high: FloatArray

    def scale(self, factor: float) -> "DemandRange":
        return DemandRange(self.expected * factor, self.low * factor, self.high * factor)


def calibrate_range(history: DemandHistory) -> Calibration:
    """Backtest the forecast on `history`, at each horizon that has enough samples."""
    history = history.slice_last_days(CALIBRATION_WINDOW_DAYS)
    weekday_ratios = compute_weekday_ratios(history.unit_counts.sum(axis=0), history.end_date)
    day_weights = weekday_ratios[get_weekdays(history.start_date, history.day_count)]
    is_sellable = history.is_sellable
    totals = _RunningTotals(
        unit_counts=_accumulate_days(history.unit_counts.astype(np.float64)),
        sellable_days=_accumulate_days(is_sellable.astype(np.float64)),
        weighted_days=_accumulate_days(is_sellable * day_weights),
    )
    horizons = (_calibrate_horizon(totals, history.day_count, days) for days in _HORIZONS)
    return tuple(horizon for horizon in horizons if horizon is not None)


def compute_demand_range(
    daily_forecast: FloatArray, daily_units: float, sample: IntArray, calibration: Calibration
) -> DemandRange:
    """Accumulate `daily_forecast` and bound it.

    `sample` holds the units sold on each day that `daily_units` averages. Its variance sets the
    bounds when `calibration` is empty. Past the longest calibrated horizon its ratios hold.
    """
    expected = np.cumsum(daily_forecast)
    if daily_units == 0:
        return DemandRange(expected, expected, expected)
    horizons = np.arange(1, len(expected) + 1, dtype=np.float64)
    if calibration:
        low_ratios, high_ratios = _interpolate_ratios(calibration, daily_units, horizons)
    else:
        low_ratios, high_ratios = _estimate_sampling_ratios(sample, daily_units, horizons)
    return DemandRange(
        expected,
        low=np.maximum.accumulate(expected * np.minimum(low_ratios, 1)),
        high=np.maximum.accumulate(expected * np.maximum(high_ratios, 1)),
    )


@dataclass(frozen=True)
class _RunningTotals:
    """Column `index` holds each series' total over the days before `index`."""

    unit_counts: FloatArray
    sellable_days: FloatArray
    weighted_days: FloatArray


def _accumulate_days(daily_values: FloatArray) -> FloatArray:
    return np.pad(np.cumsum(daily_values, axis=1), ((0, 0), (1, 0)))


def _sum_days(running_totals: FloatArray, starts: IntArray, ends: IntArray) -> FloatArray:
    """Return one row per series and one column per half-open range."""
    return running_totals[:, ends] - running_totals[:, starts]


def _calibrate_horizon(
    totals: _RunningTotals, day_count: int, horizon_days: int
) -> HorizonCalibration | None:
    last_origin = day_count - horizon_days
    if last_origin < _MIN_ORIGIN_INDEX:
        return None
    # An origin with a partial averaging window errs more than today's forecast will.
    first_origin = min(FORECAST_WINDOW_DAYS, last_origin)
    origin_span = last_origin - first_origin + 1
    stride = math.ceil(origin_span / _MAX_ORIGIN_COUNT)
    origins = np.arange(last_origin, first_origin - 1, -stride, dtype=np.int64)
    starts, ends = np.maximum(origins - FORECAST_WINDOW_DAYS, 0), origins + horizon_days

    past_units = _sum_days(totals.unit_counts, starts, origins)
    future_days = _sum_days(totals.weighted_days, origins, ends)
    # A horizon spent mostly out of stock says little about demand.
    is_valid = (past_units > 0) & (future_days >= horizon_days / 2)
    rates = past_units[is_valid] / _sum_days(totals.sellable_days, starts, origins)[is_valid]
    future_units = _sum_days(totals.unit_counts, origins, ends)[is_valid]
    forecast_units = rates * future_days[is_valid]
    ratios = future_units / forecast_units

    disjoint_origin_count = min(math.ceil(origin_span / horizon_days), len(origins))
    sample_count = len(ratios) * disjoint_origin_count // len(origins)
    if sample_count < _MIN_HORIZON_SAMPLE_COUNT:
        return None
    stratum_count = min(max(sample_count // _MIN_STRATUM_SAMPLE_COUNT, 1), _MAX_STRATUM_COUNT)
    strata = _split_into_strata(rates, stratum_count)
    mirrored_ratios = _mirror_store_trend(ratios, forecast_units, np.nonzero(is_valid)[1])
    bounds = np.array(
        [_find_central_bounds(np.append(ratios[rows], mirrored_ratios[rows])) for rows in strata]
    )
    log_rates = np.array([np.log(np.median(rates[rows])) for rows in strata])
    return HorizonCalibration(horizon_days, log_rates, bounds[:, 0], bounds[:, 1])


def _mirror_store_trend(
    ratios: FloatArray, forecast_units: FloatArray, origin_indexes: IntArray
) -> FloatArray:
    """Return `ratios` with the store-wide error of each origin inverted.

    All SKUs share a season, so a history of rising sales has no sample of a fall, however many
    SKUs it has. The mirrored ratios supply those samples.
    """
    actual_totals = np.bincount(origin_indexes, weights=ratios * forecast_units)
    forecast_totals = np.bincount(origin_indexes, weights=forecast_units)
    store_ratios = actual_totals[origin_indexes] / forecast_totals[origin_indexes]
    mirrored_ratios = np.zeros_like(ratios)
    return np.divide(ratios, store_ratios**2, out=mirrored_ratios, where=store_ratios > 0)


def _split_into_strata(rates: FloatArray, stratum_count: int) -> list[IntArray]:
    """Split the indexes of `rates` at its quantiles. Equal rates share a stratum."""
    edges = np.quantile(rates, np.linspace(0, 1, stratum_count + 1)[1:-1])
    labels = np.searchsorted(edges, rates)
    return [np.flatnonzero(labels == label) for label in np.unique(labels)]


def _find_central_bounds(ratios: FloatArray) -> tuple[float, float]:
    """Return bounds that hold `COVERAGE` of `ratios`, also when many tie at zero."""
    low = float(np.quantile(ratios, _TAIL_PROBABILITY, method="weibull"))
    lower_tail = min(float(np.mean(ratios < low)), _TAIL_PROBABILITY)
    return low, float(np.quantile(ratios, lower_tail + COVERAGE, method="weibull"))


def _interpolate_ratios(
    calibration: Calibration, daily_units: float, horizons: FloatArray
) -> tuple[FloatArray, FloatArray]:
    log_rate = math.log(daily_units)
    known_horizons = [entry.horizon_days for entry in calibration]
    lows = [np.interp(log_rate, entry.log_rates, entry.low_ratios) for entry in calibration]
    highs = [np.interp(log_rate, entry.log_rates, entry.high_ratios) for entry in calibration]
    return np.interp(horizons, known_horizons, lows), np.interp(horizons, known_horizons, highs)


def _estimate_sampling_ratios(
    sample: IntArray, daily_units: float, horizons: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return log-normal bounds from the error of the mean plus the noise of the coming days."""
    # Unit counts vary at least as much as a Poisson variable, whose variance is its mean.
    variance = max(float(np.var(sample, ddof=1)) if len(sample) > 1 else 0, daily_units)
    relative_variance = variance / daily_units**2 * (1 / horizons + 1 / max(len(sample), 1))
    spread = NormalDist().inv_cdf(1 - _TAIL_PROBABILITY) * np.sqrt(np.log1p(relative_variance))
    return np.exp(-spread), np.exp(spread)
