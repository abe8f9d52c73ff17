"""Groups the restock quantities of one currency by supplier, optionally within a budget."""

import math
from collections import Counter, defaultdict
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.cache import VersionedCache
from tallyport.inventory.positions import Inventory, StockPosition
from tallyport.inventory.rows import build_identity
from tallyport.models.suppliers import PurchasePlan, PurchasePlanStatus
from tallyport.purchase_plans.budget import (
    Allocation,
    RestockNeed,
    allocate_budget,
    round_up_to_cases,
)
from tallyport.purchase_plans.schemas import (
    OmittedLine,
    RestockQuery,
    RestockSuggestions,
    SuggestedLine,
    SuggestedPlan,
)
from tallyport.purchase_plans.unit_profits import StockKey, load_unit_profits


def build_suggestions(
    session: Session,
    cache: VersionedCache,
    organization_id: int,
    inventory: Inventory,
    query: RestockQuery,
) -> RestockSuggestions:
    due_positions = [entry for entry in inventory.positions if entry.advice.restock_quantity]
    currency_counts = Counter(position.currency for position in due_positions)
    currencies = [currency for currency, _ in currency_counts.most_common()]
    currency = query.currency or next(iter(currencies), None)
    positions = sorted(
        (position for position in due_positions if position.currency == currency),
        key=_get_urgency_key,
    )
    unit_profits: Mapping[StockKey, int] = {}
    if query.budget_amount is not None and currency is not None:
        unit_profits = cache.get_or_compute(
            ("unit_profits", organization_id, inventory.marketplace_id, currency),
            inventory,
            lambda: load_unit_profits(session, organization_id, currency, positions),
        )
    needs = [_build_need(position, unit_profits) for position in positions]
    allocations = _allocate_quantities(needs, query.budget_amount)

    lines_by_supplier_id: dict[UUID | None, list[SuggestedLine]] = defaultdict(list)
    omitted_lines = []
    for position, need, allocation in zip(positions, needs, allocations, strict=True):
        line = _build_line(inventory, position, need, allocation.quantity)
        if allocation.quantity:
            lines_by_supplier_id[position.product.supplier_id].append(line)
        if allocation.omission_reason:
            fields = dict(line, quantity=allocation.omitted_quantity)
            omitted_lines.append(OmittedLine(**fields, reason=allocation.omission_reason))

    draft_supplier_ids = _load_draft_supplier_ids(session, organization_id, currency)
    plans = [
        _build_plan(inventory, supplier_id, lines, draft_supplier_ids)
        for supplier_id, lines in lines_by_supplier_id.items()
    ]
    return RestockSuggestions(
        currencies=currencies,
        currency=currency,
        budget_amount=query.budget_amount,
        total_amount=sum(plan.total_amount for plan in plans),
        missing_cost_count=sum(plan.missing_cost_count for plan in plans),
        protected_profit_amount=(
            sum(entry.protected_profit_amount for entry in allocations) if unit_profits else None
        ),
        plans=sorted(plans, key=lambda plan: plan.supplier_id is None),
        omitted_lines=omitted_lines,
    )


def _get_urgency_key(position: StockPosition) -> tuple[bool, float, str, str]:
    advice = position.advice
    return (
        not advice.is_at_risk,
        float(advice.days_left or 0),
        position.product.sku,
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


def _build_line(
    inventory: Inventory, position: StockPosition, need: RestockNeed, quantity: int
) -> SuggestedLine:
    return SuggestedLine(
        **vars(build_identity(inventory, position)),
        quantity=quantity,
        case_size=position.product.case_size,
        unit_cost=need.unit_cost,
        unit_profit=need.unit_profit,
        available=position.available,
        days_left=math.floor(position.advice.days_left or 0),
        is_at_risk=position.advice.is_at_risk,
    )


def _build_plan(
    inventory: Inventory,
    supplier_id: UUID | None,
    lines: list[SuggestedLine],
    draft_supplier_ids: Collection[UUID | None],
) -> SuggestedPlan:
    return SuggestedPlan(
        supplier_id=supplier_id,
        supplier_name=inventory.supplier_names[supplier_id] if supplier_id else None,
        has_draft=supplier_id in draft_supplier_ids,
        total_amount=sum(line.quantity * (line.unit_cost or 0) for line in lines),
        missing_cost_count=sum(line.unit_cost is None for line in lines),
        lines=lines,
    )


def _load_draft_supplier_ids(
    session: Session, organization_id: int, currency: str | None
) -> set[UUID | None]:
    statement = select(PurchasePlan.supplier_id).filter_by(
        organization_id=organization_id, currency=currency, status=PurchasePlanStatus.DRAFT
    )
    return set(session.scalars(statement))
