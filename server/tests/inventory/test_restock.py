import random
from datetime import date, timedelta
from fractions import Fraction

import pytest

from tallyport.inventory.restock import (
    BUFFER_DAYS,
    LeadTime,
    RestockAdvice,
    Urgency,
    compute_restock_advice,
    resolve_lead_time,
)

TODAY = date(2027, 1, 10)


def compute_advice(
    available: int,
    daily_units: Fraction | int = 3,
    inbound: int = 0,
    total_days: int = 16,
    is_discontinued: bool = False,
) -> RestockAdvice:
    return compute_restock_advice(
        available=available,
        inbound=inbound,
        daily_units=Fraction(daily_units),
        lead_time=LeadTime(0, total_days, is_set=True),
        today=TODAY,
        is_discontinued=is_discontinued,
    )


def test_30_units_at_3_a_day_last_10_days_and_need_60() -> None:
    advice = compute_advice(available=30)

    assert (advice.days_left, advice.restock_quantity) == (10, 60)


def test_no_stock_with_16_lead_days_needs_90() -> None:
    assert compute_advice(available=0).restock_quantity == 90


def test_31_units_in_30_days_over_30_days_is_31() -> None:
    assert compute_advice(0, daily_units=Fraction(31, 30)).restock_quantity == 31


def test_ordering_60_today_makes_the_next_suggestion_3() -> None:
    assert compute_advice(available=27, inbound=60).restock_quantity == 3


def test_no_sales_has_infinite_days_left_and_no_risk() -> None:
    advice = compute_advice(available=0, daily_units=0)

    assert (advice.days_left, advice.is_at_risk, advice.order_by_date) == (None, False, None)


@pytest.mark.parametrize(("available", "is_at_risk"), [(48, True), (49, False)])
def test_risk_compares_unrounded_days_left(available: int, is_at_risk: bool) -> None:
    assert compute_advice(available).is_at_risk is is_at_risk


@pytest.mark.parametrize(
    ("available", "inbound", "daily_units", "expected"),
    [
        (30, 0, 3, Urgency.ORDER_NOW),
        (60, 0, 3, Urgency.ORDER_SOON),
        (30, 60, 3, Urgency.ENOUGH),
        (540, 0, 3, Urgency.ENOUGH),
        (541, 0, 3, Urgency.OVERSTOCK),
        (5, 0, 0, Urgency.OVERSTOCK),
        (0, 0, 0, Urgency.ENOUGH),
    ],
)
def test_urgency_follows_stock_and_demand(
    available: int, inbound: int, daily_units: int, expected: Urgency
) -> None:
    assert compute_advice(available, daily_units, inbound).urgency is expected


def test_order_by_date_is_when_stock_and_inbound_cover_only_the_lead_time() -> None:
    advice = compute_advice(available=100, daily_units=5, inbound=30, total_days=18)

    assert advice.order_by_date == TODAY + timedelta(days=8)


def test_overdue_order_is_due_today() -> None:
    assert compute_advice(available=3).order_by_date == TODAY


def test_stock_for_millennia_has_no_order_by_date() -> None:
    assert compute_advice(10**9, daily_units=Fraction(1, 30)).order_by_date is None


def test_discontinued_sku_leaves_the_restock_list() -> None:
    advice = compute_advice(available=0, is_discontinued=True)

    assert (advice.restock_quantity, advice.is_at_risk) == (0, False)
    assert advice.urgency is Urgency.DISCONTINUED


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ((10, 6, 20, 30), LeadTime(10, 6, is_set=True)),
        ((None, 0, 20, 30), LeadTime(20, 0, is_set=True)),
        ((None, None, None, None), LeadTime(0, 0, is_set=False)),
    ],
)
def test_lead_time_falls_back_to_the_supplier_then_to_zero(
    values: tuple[int | None, ...], expected: LeadTime
) -> None:
    assert resolve_lead_time(*values) == expected


def test_restock_quantity_is_the_smallest_that_covers_lead_time_and_buffer() -> None:
    generator = random.Random(1)
    for _ in range(2000):
        daily_units = Fraction(generator.randint(0, 3000), generator.randint(1, 30))
        available, inbound, total_days = (generator.randint(0, limit) for limit in (900, 300, 90))
        demand = daily_units * (total_days + BUFFER_DAYS)

        quantity = compute_advice(available, daily_units, inbound, total_days).restock_quantity

        assert available + inbound + quantity >= demand
        assert quantity == 0 or available + inbound + quantity - 1 < demand


def test_ordering_the_suggestion_clears_it() -> None:
    generator = random.Random(2)
    for _ in range(500):
        daily_units = Fraction(generator.randint(1, 3000), generator.randint(1, 30))
        available = generator.randint(0, 900)
        quantity = compute_advice(available, daily_units).restock_quantity

        assert compute_advice(available, daily_units, inbound=quantity).restock_quantity == 0


def test_supplier_without_default_days_sets_no_lead_time() -> None:
    assert not resolve_lead_time(None, None, 0, 0).is_set
