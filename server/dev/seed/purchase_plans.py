"""Case sizes, past deliveries from every supplier, and one order in transit."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from statistics import mode

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.context import DevContext
from dev.fake_amazon.generator.products import GeneratedProduct
from dev.seed.synced_store import SyncedStore
from tallyport.inventory.positions import StockPosition, get_inventory
from tallyport.models.products import Product
from tallyport.models.suppliers import PurchasePlan, PurchasePlanLine, PurchasePlanStatus
from tallyport.purchase_plans.budget import round_up_to_cases

_CASE_SIZES = (12, 6, 24, 10)
_LINE_COUNT = 3
_ORDER_COVER_DAYS = 30


def seed_purchase_plans(
    context: DevContext, store: SyncedStore, products: list[GeneratedProduct]
) -> None:
    now = context.services.clock.get_time()
    inventory = get_inventory(context.services, store.organization_id, now)
    currency = mode(position.currency for position in inventory.positions)
    with context.services.database.write_organization(store.organization_id) as session:
        for index, supplier_id in enumerate(inventory.supplier_names):
            case_size = _CASE_SIZES[index % len(_CASE_SIZES)]
            for product in session.scalars(select(Product).filter_by(supplier_id=supplier_id)):
                product.case_size = case_size
            positions = [p for p in inventory.positions if p.product.supplier_id == supplier_id]
            positions = [p for p in positions if p.currency == currency]
            if not positions:
                continue
            # The open order holds the best-stocked SKUs, so that the urgent ones stay suggested.
            positions.sort(key=lambda position: position.advice.restock_quantity)
            positions = positions[:_LINE_COUNT]
            _add_plan(
                session, positions, case_size, now - timedelta(days=130 + index), delay_days=0
            )
            _add_plan(session, positions, case_size, now - timedelta(days=70 + index), index * 2)
            if index == 0:
                _add_plan(
                    session, positions[:2], case_size, now - timedelta(days=5), delay_days=None
                )


def _add_plan(
    session: Session,
    positions: Sequence[StockPosition],
    case_size: int,
    ordered_at: datetime,
    delay_days: int | None,
) -> None:
    """Add a plan that arrived `delay_days` days late, or is still open if `delay_days` is None."""
    pool, promised_days = positions[0].pool, positions[0].lead_time.total_days
    ordered_on = pool.marketplaces[0].get_local_date(ordered_at)
    arrival_date = ordered_on + timedelta(days=promised_days)
    plan = PurchasePlan(
        organization_id=pool.organization_id,
        supplier_id=positions[0].product.supplier_id,
        currency=positions[0].currency,
        status=PurchasePlanStatus.ORDERED if delay_days is None else PurchasePlanStatus.RECEIVED,
        created_at=ordered_at,
        promised_days=promised_days,
        ordered_on=ordered_on,
        expected_arrival_date=arrival_date,
        received_on=None if delay_days is None else arrival_date + timedelta(days=delay_days),
    )
    session.add(plan)
    session.flush()
    for position in positions:
        quantity = int(position.daily_units * _ORDER_COVER_DAYS) or 1
        session.add(
            PurchasePlanLine(
                plan_id=plan.id,
                product_id=position.product.id,
                pool=position.pool.id,
                organization_id=pool.organization_id,
                quantity=round_up_to_cases(quantity, case_size),
                unit_cost=position.unit_cost,
            )
        )
