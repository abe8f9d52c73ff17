from hypothesis import given
from hypothesis import strategies as st

from tallyport.purchase_plans.budget import (
    OmissionReason,
    RestockNeed,
    allocate_budget,
    round_up_to_cases,
)

NEEDS = st.lists(
    st.builds(
        RestockNeed,
        restock_quantity=st.integers(1, 200),
        case_size=st.integers(1, 24),
        unit_cost=st.none() | st.integers(0, 2000),
        unit_profit=st.none() | st.integers(-200, 2000),
    ),
    max_size=8,
)
BUDGETS = st.integers(0, 300_000)


def allocate_quantities(needs: list[RestockNeed], budget_amount: int) -> list[int]:
    return [allocation.quantity for allocation in allocate_budget(needs, budget_amount)]


def compute_total(needs: list[RestockNeed], quantities: list[int]) -> int:
    pairs = zip(needs, quantities, strict=True)
    return sum(quantity * (need.unit_cost or 0) for need, quantity in pairs)


def allocate_case_by_case(needs: list[RestockNeed], budget_amount: int) -> list[int]:
    """The reference algorithm: repeatedly buy the affordable case with the highest ratio."""
    quantities = [0] * len(needs)
    while True:
        remaining_amount = budget_amount - compute_total(needs, quantities)
        ratios = {}
        for index, need in enumerate(needs):
            needed_count = min(need.restock_quantity - quantities[index], need.case_size)
            profit = max(needed_count, 0) * (need.unit_profit or 0)
            cost = None if need.unit_cost is None else need.unit_cost * need.case_size
            is_worth_buying = needed_count > 0 and (need.unit_profit is None or profit > 0)
            if cost is not None and cost <= remaining_amount and is_worth_buying:
                ratios[index] = profit / cost if cost else float("inf")
        if not ratios:
            return quantities
        best_index = max(ratios, key=ratios.__getitem__)
        quantities[best_index] += needs[best_index].case_size


@given(NEEDS, BUDGETS)
def test_total_never_exceeds_the_budget(needs: list[RestockNeed], budget_amount: int) -> None:
    assert compute_total(needs, allocate_quantities(needs, budget_amount)) <= budget_amount


@given(NEEDS, BUDGETS)
def test_every_case_is_allocated_or_omitted_with_a_reason(
    needs: list[RestockNeed], budget_amount: int
) -> None:
    for need, allocation in zip(needs, allocate_budget(needs, budget_amount), strict=True):
        expected_quantity = round_up_to_cases(need.restock_quantity, need.case_size)
        assert allocation.quantity % need.case_size == 0
        assert 0 <= allocation.quantity == expected_quantity - allocation.omitted_quantity
        assert (allocation.omission_reason is None) == (allocation.quantity == expected_quantity)


@given(NEEDS, BUDGETS)
def test_result_equals_the_reference_algorithm(
    needs: list[RestockNeed], budget_amount: int
) -> None:
    assert allocate_quantities(needs, budget_amount) == allocate_case_by_case(needs, budget_amount)


@given(st.integers(1, 10_000), st.integers(1, 500))
def test_rounding_adds_less_than_one_case(quantity: int, case_size: int) -> None:
    rounded_quantity = round_up_to_cases(quantity, case_size)

    assert rounded_quantity % case_size == 0
    assert quantity <= rounded_quantity < quantity + case_size


def test_profit_per_cost_outranks_profit_per_unit() -> None:
    needs = [RestockNeed(10, 1, 1000, unit_profit=900), RestockNeed(10, 1, 100, unit_profit=200)]

    assert allocate_quantities(needs, 3000) == [2, 10]


def test_surplus_units_of_the_last_case_protect_no_profit() -> None:
    needs = [RestockNeed(11, 10, 100, unit_profit=300), RestockNeed(10, 10, 100, unit_profit=100)]

    assert allocate_quantities(needs, 2000) == [10, 10]


def test_unknown_profit_is_funded_last_in_the_given_order() -> None:
    unknown_need = RestockNeed(10, 1, 100, unit_profit=None)
    needs = [unknown_need, unknown_need, RestockNeed(10, 1, 100, unit_profit=1)]

    assert allocate_quantities(needs, 2500) == [10, 5, 10]


def test_each_omission_names_its_reason() -> None:
    needs = [
        RestockNeed(1, 1, unit_cost=500, unit_profit=100),
        RestockNeed(1, 1, unit_cost=None, unit_profit=None),
        RestockNeed(1, 1, unit_cost=500, unit_profit=None),
        RestockNeed(1, 1, unit_cost=1, unit_profit=0),
    ]

    assert [entry.omission_reason for entry in allocate_budget(needs, 499)] == list(OmissionReason)
