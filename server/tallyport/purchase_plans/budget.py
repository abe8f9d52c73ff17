"""Allocates a cash budget to whole cases, in descending order of protected profit per cost."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple


class OmissionReason(StrEnum):
    OVER_BUDGET = "over_budget"
    MISSING_COST = "missing_cost"
    UNKNOWN_PROFIT = "unknown_profit"
    UNPROFITABLE = "unprofitable"


@dataclass(frozen=True, slots=True)
class RestockNeed:
    restock_quantity: int
    case_size: int
    unit_cost: int | None
    unit_profit: int | None


@dataclass(frozen=True, slots=True)
class Allocation:
    quantity: int
    omitted_quantity: int = 0
    omission_reason: OmissionReason | None = None
    protected_profit_amount: int = 0


class _CaseGroup(NamedTuple):
    """Cases of one need that each protect the same profit."""

    profit_ratio: float
    need_index: int
    case_count: int
    case_cost: int


def round_up_to_cases(quantity: int, case_size: int | None) -> int:
    return quantity + -quantity % (case_size or 1)


def allocate_budget(needs: Sequence[RestockNeed], budget_amount: int) -> list[Allocation]:
    """Return one allocation per entry of `needs`, which together cost at most `budget_amount`.

    A case that exceeds the remaining amount is skipped, and cheaper cases still qualify.
    Needs with an unknown `unit_profit` come last. Among equal ratios the earlier entry wins.
    """
    groups = [group for index, need in enumerate(needs) for group in _group_cases(index, need)]
    groups.sort(key=lambda group: -group.profit_ratio)
    quantities = [0] * len(needs)
    remaining_amount = budget_amount
    for _, need_index, case_count, case_cost in groups:
        funded_count = min(case_count, remaining_amount // case_cost) if case_cost else case_count
        remaining_amount -= funded_count * case_cost
        quantities[need_index] += funded_count * needs[need_index].case_size
    return list(map(_build_allocation, needs, quantities))


def _group_cases(need_index: int, need: RestockNeed) -> Iterator[_CaseGroup]:
    """Yield the full cases, then the last case, whose surplus units protect no profit."""
    if need.unit_cost is None or (need.unit_profit is not None and need.unit_profit <= 0):
        return
    case_cost = need.unit_cost * need.case_size
    full_case_count, remainder = divmod(need.restock_quantity, need.case_size)
    for case_count, needed_unit_count in ((full_case_count, need.case_size), (1, remainder)):
        if case_count and needed_unit_count:
            profit_amount = needed_unit_count * (need.unit_profit or 0)
            ratio = profit_amount / case_cost if case_cost else math.inf
            yield _CaseGroup(ratio, need_index, case_count, case_cost)


def _build_allocation(need: RestockNeed, quantity: int) -> Allocation:
    omitted_quantity = round_up_to_cases(need.restock_quantity, need.case_size) - quantity
    return Allocation(
        quantity=quantity,
        omitted_quantity=omitted_quantity,
        omission_reason=_get_omission_reason(need) if omitted_quantity else None,
        protected_profit_amount=min(quantity, need.restock_quantity) * (need.unit_profit or 0),
    )


def _get_omission_reason(need: RestockNeed) -> OmissionReason:
    if need.unit_cost is None:
        return OmissionReason.MISSING_COST
    if need.unit_profit is None:
        return OmissionReason.UNKNOWN_PROFIT
    return OmissionReason.OVER_BUDGET if need.unit_profit > 0 else OmissionReason.UNPROFITABLE
