from datetime import date, timedelta

import numpy as np
import pytest

from tallyport.inventory.calibration import DemandRange
from tallyport.inventory.projection import (
    Arrival,
    Shortage,
    find_shortage,
    project_path,
    project_stock,
)

TODAY = date(2027, 1, 10)
THREE_A_DAY = np.cumsum(np.full(60, 3.0))


def create_arrival(index: int, quantity: int) -> Arrival:
    return Arrival(TODAY + timedelta(days=index), quantity)


def test_30_units_at_3_a_day_run_out_on_day_10() -> None:
    assert project_path(30, [], THREE_A_DAY, TODAY).find_run_out_index() == 10


def test_rounding_error_does_not_move_the_run_out_day() -> None:
    assert project_path(3, [], np.cumsum(np.full(60, 0.1)), TODAY).find_run_out_index() == 30


@pytest.mark.parametrize(("arrival_index", "expected"), [(-5, 20), (10, 20), (11, 10), (90, 10)])
def test_only_a_timely_arrival_delays_the_run_out(arrival_index: int, expected: int) -> None:
    path = project_path(30, [create_arrival(arrival_index, 30)], THREE_A_DAY, TODAY)

    assert path.find_run_out_index() == expected


def test_demand_lost_before_an_arrival_is_not_subtracted_from_it() -> None:
    assert project_path(30, [create_arrival(16, 60)], THREE_A_DAY, TODAY).opening_stock[16] == 60


def test_order_with_16_lead_days_leaves_6_days_without_stock() -> None:
    shortage = find_shortage(project_path(30, [], THREE_A_DAY, TODAY), arrival_index=16)

    assert shortage == Shortage(start_index=10, end_index=16, day_count=6, lost_units=18)


def test_order_that_arrives_in_time_leaves_no_shortage() -> None:
    assert find_shortage(project_path(30, [], THREE_A_DAY, TODAY), arrival_index=10) is None


def test_high_demand_gives_the_earliest_run_out() -> None:
    demand = DemandRange(THREE_A_DAY, low=THREE_A_DAY / 2, high=THREE_A_DAY * 2)

    projection = project_stock(30, [], demand, TODAY)

    assert (projection.low.find_run_out_index(), projection.high.find_run_out_index()) == (5, 20)


def test_projection_equals_a_day_by_day_simulation() -> None:
    generator = np.random.default_rng(1)
    for _ in range(100):
        daily_demand = generator.uniform(0, 8, 60)
        quantities = generator.integers(0, 80, 60) * (generator.random(60) < 0.05)
        arrivals = [create_arrival(index, int(units)) for index, units in enumerate(quantities)]
        stock, expected = 40.0, []
        for quantity, demand in zip(quantities, daily_demand, strict=True):
            expected.append(stock + quantity)
            stock = max(stock + quantity - demand, 0)

        path = project_path(40, arrivals, np.cumsum(daily_demand), TODAY)

        assert path.opening_stock.tolist() == pytest.approx(expected, abs=1e-9)
