from datetime import date
from pathlib import Path

import numpy as np
import pytest

from benchmarks.forecast import read_history, run_backtest
from tallyport.inventory.calibration import calibrate_range, compute_demand_range
from tallyport.inventory.demand import DemandHistory, IntArray

START_DATE = date(2026, 1, 5)


def create_history(unit_counts: IntArray) -> DemandHistory:
    return DemandHistory(START_DATE, unit_counts, np.zeros_like(unit_counts, dtype=bool))


@pytest.mark.parametrize(
    ("series_count", "day_count", "rate_bounds", "daily_drift"),
    [
        pytest.param(60, 250, (0.03, 0.3), 0, id="slow sellers"),
        pytest.param(40, 250, (10, 100), 0.01, id="fast sellers"),
        pytest.param(150, 110, (0.1, 50), 0.03, id="short history"),
        pytest.param(5, 500, (1, 20), 0.01, id="five SKUs"),
    ],
)
def test_range_holds_70_to_90_percent_of_60_day_totals(
    series_count: int, day_count: int, rate_bounds: tuple[float, float], daily_drift: float
) -> None:
    generator = np.random.default_rng(1)
    log_rates = generator.uniform(*np.log(rate_bounds), size=(series_count, 1))
    drift = generator.normal(0, daily_drift, (series_count, day_count)).cumsum(axis=1)

    results = run_backtest(create_history(generator.poisson(np.exp(log_rates + drift))))

    assert 0.7 <= results["interval_coverage"] <= 0.9


def test_stock_out_days_do_not_widen_the_range() -> None:
    is_unavailable = np.tile(np.arange(200) % 50 >= 40, (30, 1))
    history = DemandHistory(START_DATE, np.where(is_unavailable, 0, 5), is_unavailable)

    longest_horizon = calibrate_range(history)[-1]

    assert longest_horizon.low_ratios.min() == pytest.approx(1, abs=0.02)


def test_history_of_rising_sales_also_allows_for_a_fall() -> None:
    unit_counts = np.tile((100 * 1.005 ** np.arange(200)).astype(np.int64), (30, 1))

    assert calibrate_range(create_history(unit_counts))[-1].low_ratios.max() < 0.9


def test_history_too_short_to_backtest_still_has_a_range() -> None:
    unit_counts = np.array([[3, 3, 3]])
    calibration = calibrate_range(create_history(unit_counts))

    demand = compute_demand_range(np.full(60, 3.0), 3, unit_counts[0], calibration)

    assert calibration == ()
    assert 0 < demand.low[-1] < demand.expected[-1] < demand.high[-1]


def test_benchmark_names_a_missing_column(tmp_path: Path) -> None:
    path = tmp_path / "history.csv"
    path.write_text("date,sku\n2026-01-01,A\n")

    with pytest.raises(ValueError, match="unit_count"):
        read_history(path)


@pytest.mark.reference_data
def test_forecast_beats_the_30_day_mean_on_a_real_history(reference_directory: Path) -> None:
    history = read_history(reference_directory / "data" / "retail-daily-units.csv.gz")

    results = run_backtest(create_history(history.unit_counts[::10]))

    assert results["daily_wape"] <= 0.95 * results["baseline_daily_wape"]
    assert 0.7 <= results["interval_coverage"] <= 0.9
