from datetime import date

import numpy as np
import pytest

from tallyport.inventory.demand import (
    DemandHistory,
    SalesRate,
    compute_sales_rates,
    compute_weekday_ratios,
    forecast_daily_units,
)

MONDAY = date(2027, 1, 4)


def compute_rate(unit_counts: list[int], is_unavailable: list[bool]) -> SalesRate:
    history = DemandHistory(MONDAY, np.array([unit_counts]), np.array([is_unavailable]))
    return compute_sales_rates(history, 30)[0]


def test_30_units_in_10_in_stock_days_is_3_a_day() -> None:
    assert compute_rate([3] * 10 + [0] * 20, [False] * 10 + [True] * 20).daily_units == 3


def test_day_with_a_sale_counts_as_in_stock() -> None:
    assert compute_rate([2, 0, 0], [True, True, False]) == SalesRate(unit_count=2, day_count=2)


def test_days_before_the_window_are_ignored() -> None:
    assert compute_rate([500] + [1] * 30, [False] * 31).daily_units == 1


def test_window_without_a_sellable_day_has_a_zero_rate() -> None:
    assert compute_rate([0] * 30, [True] * 30).daily_units == 0


def test_weekday_ratios_start_on_monday() -> None:
    ratios = compute_weekday_ratios(np.array([20, 10, 10, 10, 10, 0, 10] * 13), MONDAY)

    assert ratios.tolist() == pytest.approx([2, 1, 1, 1, 1, 0, 1])


def test_weekday_ratios_use_only_the_last_91_days() -> None:
    ratios = compute_weekday_ratios(np.array([900] + [5] * 91), MONDAY)

    assert ratios.tolist() == pytest.approx([1] * 7)


def test_weekday_ratios_ignore_the_days_before_the_first_sale() -> None:
    ratios = compute_weekday_ratios(np.array([0] * 61 + [3] * 30), MONDAY)

    assert ratios.tolist() == pytest.approx([1] * 7)


@pytest.mark.parametrize("unit_counts", [[], [4, 9, 1], [0] * 91])
def test_weekday_ratios_are_flat_without_a_week_of_sales(unit_counts: list[int]) -> None:
    assert compute_weekday_ratios(np.array(unit_counts), MONDAY).tolist() == [1] * 7


def test_weekday_ratios_average_1_for_any_history_length() -> None:
    generator = np.random.default_rng(1)
    for day_count in range(7, 120):
        ratios = compute_weekday_ratios(generator.integers(0, 50, day_count), MONDAY)

        assert ratios.mean() == pytest.approx(1)


def test_forecast_is_the_average_times_the_weekday_ratio() -> None:
    ratios = np.array([2, 1, 1, 1, 1, 0, 1], dtype=float)

    assert forecast_daily_units(3, ratios, date(2027, 1, 9), 3).tolist() == [0, 3, 6]
