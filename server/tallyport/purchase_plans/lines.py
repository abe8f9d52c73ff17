"""Adds, edits and removes the lines of a purchase plan."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.enums import Channel
from tallyport.errors import ConflictError, InvalidFieldError, NotFoundError
from tallyport.marketplaces import get_inventory_pool, list_currency_marketplace_ids
from tallyport.models.inventory import StockLevel
from tallyport.models.products import Product
from tallyport.models.stores import StoreMarketplace
from tallyport.models.suppliers import PurchasePlan, PurchasePlanLine, PurchasePlanStatus
from tallyport.products.costs import get_latest_cost, load_cost_histories
from tallyport.purchase_plans.budget import round_up_to_cases
from tallyport.purchase_plans.lifecycle import check_plan_is_open
from tallyport.purchase_plans.schemas import MAX_LINE_COUNT, PlanLineCreation, PlanLineUpdate
from tallyport.purchase_plans.unit_profits import StockKey


def save_lines(
    session: Session,
    plan: PurchasePlan,
    creations: Sequence[PlanLineCreation],
    should_replace_lines: bool = False,
) -> None:
    """Set the quantity of each line. A product's lines in one plan share one unit cost."""
    check_plan_is_open(plan)
    quantities = {(entry.product_id, entry.pool): entry.quantity for entry in creations}
    product_ids = {product_id for product_id, _ in quantities}
    case_sizes = _load_case_sizes(session, plan, product_ids)
    histories = load_cost_histories(session, plan.organization_id, product_ids)
    lines = _load_lines_by_key(session, plan)
    if should_replace_lines:
        for line in lines.values():
            session.delete(line)
        session.flush()
        lines = {}
    if len(lines.keys() | quantities.keys()) > MAX_LINE_COUNT:
        raise InvalidFieldError("lines", "too_many_lines", f"a plan holds {MAX_LINE_COUNT} lines")
    plan_costs = {line.product_id: line.unit_cost for line in lines.values()}
    for key, quantity in quantities.items():
        product_id, pool = key
        if key not in case_sizes:
            detail = f"product {product_id} has no stock in pool {pool} for {plan.currency}"
            raise InvalidFieldError("lines", "unknown_stock", detail)
        if key not in lines:
            product_cost = get_latest_cost(histories.get((product_id, plan.currency), {}))
            lines[key] = PurchasePlanLine(
                plan_id=plan.id,
                product_id=product_id,
                pool=pool,
                organization_id=plan.organization_id,
                unit_cost=plan_costs.get(product_id, product_cost),
            )
            session.add(lines[key])
        lines[key].quantity = round_up_to_cases(quantity, case_sizes[key])


def edit_line(session: Session, plan: PurchasePlan, key: StockKey, update: PlanLineUpdate) -> None:
    check_plan_is_open(plan)
    line = session.get(PurchasePlanLine, (plan.id, *key))
    if line is None:
        raise NotFoundError("plan_line", key)
    product = session.get_one(Product, line.product_id)
    if "case_size" in update.model_fields_set:
        product.case_size = update.case_size
    if update.quantity is not None or update.case_size is not None:
        line.quantity = round_up_to_cases(update.quantity or line.quantity, product.case_size)
    if "unit_cost" in update.model_fields_set:
        for product_line in session.scalars(
            select(PurchasePlanLine).filter_by(plan_id=plan.id, product_id=product.id)
        ):
            product_line.unit_cost = update.unit_cost


def remove_line(session: Session, plan: PurchasePlan, key: StockKey) -> None:
    check_plan_is_open(plan)
    lines = _load_lines_by_key(session, plan)
    if key not in lines:
        return
    if len(lines) == 1 and plan.status != PurchasePlanStatus.DRAFT:
        raise ConflictError("plan_empty", f"a plan with status {plan.status} needs a line")
    session.delete(lines[key])


def _load_lines_by_key(session: Session, plan: PurchasePlan) -> dict[StockKey, PurchasePlanLine]:
    lines = session.scalars(select(PurchasePlanLine).filter_by(plan_id=plan.id))
    return {(line.product_id, line.pool): line for line in lines}


def _load_case_sizes(
    session: Session, plan: PurchasePlan, product_ids: set[int]
) -> dict[StockKey, int | None]:
    """Return an entry for each stock of `product_ids` that sells in the plan's currency."""
    marketplace_ids = list_currency_marketplace_ids(plan.currency)
    rows = session.execute(
        select(Product.id, StockLevel.pool, Product.case_size, StoreMarketplace.marketplace_id)
        .join(StockLevel, StockLevel.product_id == Product.id)
        .join(StoreMarketplace, StoreMarketplace.store_id == Product.store_id)
        .where(
            Product.id.in_(product_ids),
            Product.organization_id == plan.organization_id,
            StoreMarketplace.marketplace_id.in_(marketplace_ids),
        )
    )
    return {
        (product_id, pool): case_size
        for product_id, pool, case_size, marketplace_id in rows
        if any(pool == get_inventory_pool(marketplace_id, channel) for channel in Channel)
    }
