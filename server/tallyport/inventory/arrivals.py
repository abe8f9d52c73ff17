"""Dated arrivals, from purchase plans and from Amazon's inbound figure."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from operator import attrgetter

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.enums import Channel
from tallyport.inventory.pools import Pool
from tallyport.inventory.projection import Arrival
from tallyport.inventory.restock import LeadTime
from tallyport.models.suppliers import PurchasePlan, PurchasePlanLine, PurchasePlanStatus


@dataclass(frozen=True, slots=True)
class OpenPlanLine:
    is_shipped: bool
    expected_arrival_date: date | None
    quantity: int


def load_open_plan_lines(session: Session, pool: Pool) -> dict[int, list[OpenPlanLine]]:
    """Return the lines of ordered and shipped plans by product id."""
    lines = defaultdict(list)
    for product_id, quantity, status, arrival_date in session.execute(
        select(
            PurchasePlanLine.product_id,
            PurchasePlanLine.quantity,
            PurchasePlan.status,
            PurchasePlan.expected_arrival_date,
        )
        .join(PurchasePlan, PurchasePlan.id == PurchasePlanLine.plan_id)
        .where(
            PurchasePlan.organization_id == pool.organization_id,
            PurchasePlanLine.pool == pool.id,
            PurchasePlan.status.in_([PurchasePlanStatus.ORDERED, PurchasePlanStatus.SHIPPED]),
        )
        .order_by(PurchasePlan.expected_arrival_date.nulls_last())
    ):
        is_shipped = status == PurchasePlanStatus.SHIPPED
        lines[product_id].append(OpenPlanLine(is_shipped, arrival_date, quantity))
    return dict(lines)


def schedule_arrivals(
    amazon_inbound: int,
    plan_lines: Sequence[OpenPlanLine],
    channel: Channel,
    lead_time: LeadTime,
    today: date,
) -> tuple[Arrival, ...]:
    """Date every inbound unit once, earliest first. An overdue arrival is due `today`.

    A plan shipped to Amazon adds no units: it only dates `amazon_inbound`. Amazon gives no date
    for the remainder, which is estimated to take the SKU's lead days.
    """
    if not amazon_inbound and not plan_lines:
        return ()
    arrivals = []
    undated_quantity = amazon_inbound
    for line in plan_lines:
        quantity = line.quantity
        if line.is_shipped and channel == Channel.FBA:
            quantity = min(quantity, undated_quantity)
            undated_quantity -= quantity
        if line.expected_arrival_date is None:
            day_count = lead_time.lead_days if line.is_shipped else lead_time.total_days
            arrivals.append(Arrival(today + timedelta(days=day_count), quantity, is_estimated=True))
        else:
            is_overdue = line.expected_arrival_date < today
            arrival_date = today if is_overdue else line.expected_arrival_date
            arrivals.append(Arrival(arrival_date, quantity, is_estimated=is_overdue))
    if undated_quantity:
        arrival_date = today + timedelta(days=lead_time.lead_days)
        arrivals.append(Arrival(arrival_date, undated_quantity, is_estimated=True))
    return tuple(sorted((entry for entry in arrivals if entry.quantity), key=attrgetter("date")))
