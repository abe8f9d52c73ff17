"""Decides how many units of each due SKU to order in one currency, optionally within a budget."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

from tallyport.inventory.paging import SortKey
from tallyport.inventory.positions import Inventory, StockPosition, get_inventory
from tallyport.purchase_plans.budget import (
    Allocation,
    RestockNeed,
    allocate_budget,
    round_up_to_cases,
)
from tallyport.purchase_plans.schemas import RestockCriteria
from tallyport.purchase_plans.unit_profits import StockKey, load_unit_profits
from tallyport.services import Services


@dataclass(frozen=True, slots=True)
class RestockEntry:
    position: StockPosition
    unit_profit: int | None
    allocation: Allocation


@dataclass(frozen=True)
class Restock:
    inventory: Inventory
    currencies: list[str]
    currency: str | None
    entries: list[RestockEntry]
    """Most urgent first."""


def allocate_restock(
    services: Services, organization_id: int, criteria: RestockCriteria, now: datetime
) -> Restock:
    """Opens its own read transactions, so it must be called before a write transaction."""
    inventory = get_inventory(services, organization_id, now, criteria.marketplace_id)
    due_positions = [
        position
        for position in inventory.positions
        if position.advice.restock_quantity
        and criteria.supplier_id in (None, position.product.supplier_id)
    ]
    currency_counts = Counter(position.currency for position in due_positions)
    currencies = [currency for currency, _ in currency_counts.most_common()]
    currency = criteria.currency or next(iter(currencies), None)
    positions = sorted(
        (position for position in due_positions if position.currency == currency),
        key=get_urgency_key,
    )
    unit_profits: Mapping[StockKey, int] = {}
    if criteria.budget_amount is not None and currency is not None:
        with services.database.read() as session:
            scope = (inventory.marketplace_id, currency, criteria.supplier_id)
            unit_profits = services.cache.get_or_compute(
                ("unit_profits", organization_id, *scope),
                inventory,
                lambda: load_unit_profits(session, organization_id, currency, positions),
            )
    needs = [_build_need(position, unit_profits) for position in positions]
    allocations = _allocate_quantities(needs, criteria.budget_amount)
    entries = [
        RestockEntry(position, need.unit_profit, allocation)
        for position, need, allocation in zip(positions, needs, allocations, strict=True)
    ]
    return Restock(inventory, currencies, currency, entries)


def get_urgency_key(position: StockPosition) -> SortKey:
    """SKUs at risk are first, then those with the fewest days left, then the fastest sellers."""
    advice, product = position.advice, position.product
    days_left, daily_units = float(advice.days_left or 0), float(position.daily_units)
    return (
        not advice.is_at_risk,
        days_left,
        -daily_units,
        product.sku,
        product.id,
        position.pool.id,
    )


def _build_need(position: StockPosition, unit_profits: Mapping[StockKey, int]) -> RestockNeed:
    return RestockNeed(
        restock_quantity=position.advice.restock_quantity,
        case_size=position.product.case_size or 1,
        unit_cost=position.unit_cost,
        unit_profit=unit_profits.get((position.product.id, position.pool.id)),
    )


def _allocate_quantities(
    needs: Sequence[RestockNeed], budget_amount: int | None
) -> list[Allocation]:
    if budget_amount is not None:
        return allocate_budget(needs, budget_amount)
    return [Allocation(round_up_to_cases(need.restock_quantity, need.case_size)) for need in needs]
