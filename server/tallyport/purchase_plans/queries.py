"""Reads purchase plans with their totals and lines."""

from collections.abc import Sequence
from datetime import date, datetime
from statistics import fmean
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.enums import Channel
from tallyport.inventory.restock import resolve_lead_time
from tallyport.marketplaces import FBM_POOL, MARKETPLACES_BY_ID, get_inventory_pool
from tallyport.models.products import Product
from tallyport.models.sql import sum_integers
from tallyport.models.stores import StoreMarketplace
from tallyport.models.suppliers import (
    PurchasePlan,
    PurchasePlanLine,
    PurchasePlanStatus,
    Supplier,
)
from tallyport.products.costs import get_currency_date, get_latest_cost, load_cost_histories
from tallyport.purchase_plans.schemas import (
    DeliveryRecord,
    PlanDetail,
    PlanLine,
    PlanSummary,
)

DELIVERY_RECORD_PLAN_COUNT = 10

_PENDING_STATUSES = (PurchasePlanStatus.ORDERED, PurchasePlanStatus.SHIPPED)


def load_plan_detail(session: Session, plan: PurchasePlan, now: datetime) -> PlanDetail:
    (summary,) = summarize_plans(session, [plan], now)
    return PlanDetail(
        **dict(summary),
        today=get_currency_date(plan.currency, now),
        restock_days=load_restock_days(session, plan),
        lines=_load_lines(session, plan),
    )


def load_restock_days(session: Session, plan: PurchasePlan) -> int | None:
    """Return the longest lead time of the plan's products, or None if none has one."""
    supplier = session.get(Supplier, plan.supplier_id) if plan.supplier_id else None
    defaults = (supplier.default_production_days, supplier.default_lead_days) if supplier else ()
    rows = session.execute(
        select(Product.production_days, Product.lead_days)
        .join(PurchasePlanLine, PurchasePlanLine.product_id == Product.id)
        .where(PurchasePlanLine.plan_id == plan.id)
        .distinct()
    )
    day_counts = (resolve_lead_time(*row, *defaults).total_days for row in rows)
    return max(day_counts, default=0) or None


def load_delivery_record(session: Session, supplier_id: UUID) -> DeliveryRecord:
    plans = session.scalars(
        select(PurchasePlan)
        .filter_by(supplier_id=supplier_id, status=PurchasePlanStatus.RECEIVED)
        .where(PurchasePlan.promised_days.is_not(None))
        .order_by(PurchasePlan.received_on.desc(), PurchasePlan.created_at.desc())
        .limit(DELIVERY_RECORD_PLAN_COUNT)
    ).all()
    promised_days = [plan.promised_days or 0 for plan in plans]
    actual_days = [_get_actual_days(plan) or 0 for plan in plans]
    day_pairs = zip(actual_days, promised_days, strict=True)
    return DeliveryRecord(
        plan_count=len(plans),
        on_time_count=sum(actual <= promised for actual, promised in day_pairs),
        average_promised_days=fmean(promised_days) if plans else None,
        average_actual_days=fmean(actual_days) if plans else None,
    )


def _get_actual_days(plan: PurchasePlan) -> int | None:
    if plan.received_on is None or plan.ordered_on is None:
        return None
    return (plan.received_on - plan.ordered_on).days


def summarize_plans(
    session: Session, plans: Sequence[PurchasePlan], now: datetime
) -> list[PlanSummary]:
    line = PurchasePlanLine
    rows = session.execute(
        select(
            PurchasePlan.id,
            Supplier.name.label("supplier_name"),
            func.count(line.product_id).label("line_count"),
            sum_integers(line.quantity).label("unit_count"),
            sum_integers(line.quantity * line.unit_cost).label("total_amount"),
            (func.count(line.product_id) - func.count(line.unit_cost)).label("missing_cost_count"),
        )
        .outerjoin(Supplier, Supplier.id == PurchasePlan.supplier_id)
        .outerjoin(line, line.plan_id == PurchasePlan.id)
        .where(PurchasePlan.id.in_([plan.id for plan in plans]))
        .group_by(PurchasePlan.id, Supplier.name)
    )
    totals_by_id = {row["id"]: row for row in rows.mappings()}
    return [
        PlanSummary(
            **totals_by_id[plan.id],
            supplier_id=plan.supplier_id,
            currency=plan.currency,
            status=plan.status,
            created_on=get_currency_date(plan.currency, plan.created_at),
            ordered_on=plan.ordered_on,
            expected_arrival_date=plan.expected_arrival_date,
            received_on=plan.received_on,
            is_overdue=plan.status in _PENDING_STATUSES
            and (plan.expected_arrival_date or date.max) < get_currency_date(plan.currency, now),
            promised_days=plan.promised_days,
            actual_days=_get_actual_days(plan),
        )
        for plan in plans
    ]


def _load_pool_codes(session: Session, organization_id: int) -> dict[str, str]:
    """Return the display code of each FBA pool, or nothing if there is only one."""
    codes = {}
    for marketplace_id in session.scalars(
        select(StoreMarketplace.marketplace_id).filter_by(organization_id=organization_id)
    ):
        pool = get_inventory_pool(marketplace_id, Channel.FBA)
        codes[pool] = MARKETPLACES_BY_ID[pool].country_code if pool == marketplace_id else pool
    return codes if len(codes) > 1 else {}


def _load_lines(session: Session, plan: PurchasePlan) -> list[PlanLine]:
    line = PurchasePlanLine
    rows = session.execute(
        select(line.product_id, line.pool, line.quantity, line.unit_cost)
        .add_columns(Product.sku, Product.title, Product.category, Product.image_url)
        .add_columns(Product.upc, Product.case_size)
        .join(Product, Product.id == line.product_id)
        .where(line.plan_id == plan.id)
        .order_by(func.lower(Product.title), Product.sku, line.pool)
    ).all()
    histories = load_cost_histories(session, plan.organization_id, {row.product_id for row in rows})
    pool_codes = _load_pool_codes(session, plan.organization_id)
    return [
        PlanLine(
            **row._asdict(),
            channel=Channel.FBM if row.pool == FBM_POOL else Channel.FBA,
            pool_code=pool_codes.get(row.pool),
            current_unit_cost=get_latest_cost(histories.get((row.product_id, plan.currency), {})),
        )
        for row in rows
    ]
