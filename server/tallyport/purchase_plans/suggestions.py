"""Groups a restock by supplier, as pages of lines or as the lines of new drafts."""

import math
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.errors import ConflictError
from tallyport.inventory.paging import SortKey, get_title_key, select_page
from tallyport.inventory.positions import count_skus
from tallyport.inventory.rows import build_identity
from tallyport.models.suppliers import PurchasePlan, PurchasePlanStatus
from tallyport.purchase_plans.allocation import Restock, RestockEntry, get_urgency_key
from tallyport.purchase_plans.schemas import (
    MAX_QUANTITY,
    PlanCreation,
    PlanLineCreation,
    PlanTarget,
    RestockQuery,
    RestockSort,
    RestockSuggestions,
    SuggestedLine,
    SuggestedPlan,
)


def build_suggestions(
    session: Session, organization_id: int, restock: Restock, query: RestockQuery
) -> RestockSuggestions:
    groups = _group_by_supplier(restock)
    omitted_entries = [entry for entry in restock.entries if entry.allocation.omitted_quantity]
    is_descending = query.direction == "desc"
    keyed_lines = []
    for group_index, group in enumerate([*groups.values(), omitted_entries]):
        # The groups keep their order in both directions.
        group_rank = -group_index if is_descending else group_index
        is_omitted = group is omitted_entries
        keyed_lines += [
            (_get_sort_key(group_rank, entry, is_omitted, query.sort), (entry, is_omitted))
            for entry in group
        ]
    page, next_cursor = select_page(keyed_lines, query, is_descending)
    draft_supplier_ids = _load_draft_supplier_ids(session, organization_id, restock.currency)
    plans = [
        _build_plan(restock, supplier_id, entries, supplier_id in draft_supplier_ids)
        for supplier_id, entries in groups.items()
    ]
    is_any_profit_known = any(entry.unit_profit is not None for entry in restock.entries)
    profit_amount = sum(entry.allocation.protected_profit_amount for entry in restock.entries)
    return RestockSuggestions(
        items=[_build_line(restock, entry, is_omitted) for entry, is_omitted in page],
        next_cursor=next_cursor,
        currencies=restock.currencies,
        currency=restock.currency,
        budget_amount=query.budget_amount,
        total_amount=sum(plan.total_amount for plan in plans),
        missing_cost_count=sum(plan.missing_cost_count for plan in plans),
        protected_profit_amount=profit_amount if is_any_profit_known else None,
        has_unknown_profit=any(
            entry.allocation.quantity and entry.unit_profit is None for entry in restock.entries
        ),
        plans=plans,
        omitted_count=count_skus(entry.position for entry in omitted_entries),
    )


def list_plan_creations(restock: Restock, targets: Sequence[PlanTarget]) -> list[PlanCreation]:
    """Return one creation for each of `targets` whose supplier still has suggested lines."""
    groups = _group_by_supplier(restock)
    creations = [
        # The lines come from the server, and `save_lines` enforces the limit on their count.
        PlanCreation.model_construct(
            **dict(target),
            currency=restock.currency,
            lines=[_build_line_creation(entry) for entry in groups[target.supplier_id]],
        )
        for target in targets
        if restock.currency is not None and target.supplier_id in groups
    ]
    if not creations:
        raise ConflictError("nothing_to_restock", "no supplier in plans has a suggested line")
    return creations


def _group_by_supplier(restock: Restock) -> dict[UUID | None, list[RestockEntry]]:
    """The supplier with the most urgent entry is first, and entries without a supplier are last."""
    groups: dict[UUID | None, list[RestockEntry]] = defaultdict(list)
    for entry in restock.entries:
        if entry.allocation.quantity:
            groups[entry.position.product.supplier_id].append(entry)
    return dict(sorted(groups.items(), key=lambda group: group[0] is None))


def _get_sort_key(
    group_rank: int, entry: RestockEntry, is_omitted: bool, sort: RestockSort
) -> SortKey:
    position = entry.position
    product = position.product
    if sort == RestockSort.URGENCY:
        key = get_urgency_key(position)
        # `key[0]` is 0 or 1, so it shares one number with `group_rank`.
        return (2 * group_rank + key[0], *key[1:])
    quantity = _get_quantity(entry, is_omitted)
    unit_cost = -1 if position.unit_cost is None else position.unit_cost
    values: dict[RestockSort, float] = {
        RestockSort.TITLE: 0,
        RestockSort.QUANTITY: quantity,
        RestockSort.CASES: quantity / product.case_size if product.case_size else 0,
        RestockSort.UNIT_COST: unit_cost,
        RestockSort.TOTAL: unit_cost * quantity,
    }
    return (group_rank, values[sort], 0, get_title_key(product.title), product.id, position.pool.id)


def _get_quantity(entry: RestockEntry, is_omitted: bool) -> int:
    return entry.allocation.omitted_quantity if is_omitted else entry.allocation.quantity


def _build_line_creation(entry: RestockEntry) -> PlanLineCreation:
    position, quantity = entry.position, entry.allocation.quantity
    if quantity > MAX_QUANTITY:
        detail = f"quantity {quantity} of product {position.product.id} exceeds {MAX_QUANTITY}"
        raise ConflictError("quantity_too_large", detail)
    return PlanLineCreation(
        product_id=position.product.id, pool=position.pool.id, quantity=quantity
    )


def _build_line(restock: Restock, entry: RestockEntry, is_omitted: bool) -> SuggestedLine:
    position, allocation = entry.position, entry.allocation
    return SuggestedLine(
        **dict(build_identity(restock.inventory, position)),
        supplier_id=position.product.supplier_id,
        quantity=_get_quantity(entry, is_omitted),
        case_size=position.product.case_size,
        unit_cost=position.unit_cost,
        unit_profit=entry.unit_profit,
        available=position.available,
        days_left=math.floor(position.advice.days_left or 0),
        is_at_risk=position.advice.is_at_risk,
        omission_reason=allocation.omission_reason if is_omitted else None,
    )


def _build_plan(
    restock: Restock, supplier_id: UUID | None, entries: Sequence[RestockEntry], has_draft: bool
) -> SuggestedPlan:
    return SuggestedPlan(
        supplier_id=supplier_id,
        supplier_name=restock.inventory.supplier_names[supplier_id] if supplier_id else None,
        has_draft=has_draft,
        line_count=len(entries),
        total_amount=sum(
            entry.allocation.quantity * (entry.position.unit_cost or 0) for entry in entries
        ),
        missing_cost_count=sum(entry.position.unit_cost is None for entry in entries),
    )


def _load_draft_supplier_ids(
    session: Session, organization_id: int, currency: str | None
) -> set[UUID | None]:
    statement = select(PurchasePlan.supplier_id).filter_by(
        organization_id=organization_id, currency=currency, status=PurchasePlanStatus.DRAFT
    )
    return set(session.scalars(statement))
