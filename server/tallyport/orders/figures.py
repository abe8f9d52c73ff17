"""The amounts of orders and their lines."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import Select, and_, bindparam, case, func, select
from sqlalchemy.orm import Session

from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.finances import ProductReturn
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.products import Product
from tallyport.models.sql import get_table
from tallyport.orders.schemas import OrderDetail, OrderLineDetail, ProfitStatus
from tallyport.rollups.lines import cap_refunded_units, select_unit_cost
from tallyport.rollups.measures import select_costed_entries, sum_measures

_LINE_COLUMN_NAMES = (
    "order_id",
    "product_id",
    "channel",
    "quantity",
    "sales_amount",
    "revenue_amount",
    "tax_amount",
    "is_price_estimated",
)
_MEASURE_NAMES = (
    "fee_amount",
    "estimated_fee_amount",
    "known_fee_unit_count",
    "refund_amount",
    "refund_unit_count",
    "profit_amount",
)


def _select_lines() -> Select[*tuple[Any, ...]]:
    is_requested = Order.id.in_(bindparam("order_ids", expanding=True))
    entries = select_costed_entries(is_requested, is_requested)
    line_key = (entries.c.order_id, entries.c.product_id)
    totals = (
        select(*line_key, *sum_measures(entries, _MEASURE_NAMES)).group_by(*line_key).subquery()
    )
    refund_reason = (
        select(ProductReturn.reason)
        .where(
            ProductReturn.product_id == OrderLine.product_id,
            ProductReturn.amazon_order_id == Order.amazon_order_id,
        )
        .order_by(ProductReturn.return_date.desc(), ProductReturn.reason)
        .limit(1)
        .scalar_subquery()
    )
    unit_cost = select_unit_cost(OrderLine.product_id, OrderLine.currency, OrderLine.purchase_date)
    has_fee = totals.c.known_fee_unit_count > 0
    profit_status = case(
        (OrderLine.kind == LineKind.CANCELED, ProfitStatus.CANCELED.value),
        (OrderLine.kind == LineKind.MULTI_CHANNEL, ProfitStatus.MULTI_CHANNEL.value),
        (OrderLine.revenue_amount.is_(None), ProfitStatus.PRICE_MISSING.value),
        (unit_cost.is_(None), ProfitStatus.COST_MISSING.value),
        (has_fee, ProfitStatus.KNOWN.value),
        else_=ProfitStatus.FEES_MISSING.value,
    )
    refund_unit_count = cap_refunded_units(func.coalesce(totals.c.refund_unit_count, 0))
    return (
        select(
            *get_table(OrderLine).c[_LINE_COLUMN_NAMES],
            *get_table(Product).c["sku", "title", "image_url", "category"],
            case((has_fee, totals.c.fee_amount)).label("fee_amount"),
            unit_cost.label("unit_cost"),
            (unit_cost * OrderLine.quantity).label("cost_amount"),
            func.coalesce(totals.c.refund_amount, 0).label("refund_amount"),
            refund_unit_count.label("refund_unit_count"),
            refund_reason.label("refund_reason"),
            case((has_fee & unit_cost.is_not(None), totals.c.profit_amount)).label("profit_amount"),
            profit_status.label("profit_status"),
            (func.coalesce(totals.c.estimated_fee_amount, 0) != 0).label("is_fee_estimated"),
        )
        .select_from(Order)
        .join(OrderLine, OrderLine.order_id == Order.id)
        .join(Product, Product.id == OrderLine.product_id)
        .outerjoin(
            totals,
            and_(
                totals.c.order_id == OrderLine.order_id,
                totals.c.product_id == OrderLine.product_id,
                OrderLine.kind == LineKind.SALE,
            ),
        )
        .where(is_requested)
        .order_by(OrderLine.line_index)
    )


ORDER_LINE_FIGURES = _select_lines()
"""`order_id` and the fields of `OrderLineDetail`, for the orders in the parameter `order_ids`."""


def load_order_figures(session: Session, orders: Sequence[Order]) -> list[OrderDetail]:
    """Return each of `orders` with its lines and their profit, in the same sequence."""
    lines_by_order_id: defaultdict[int, list[OrderLineDetail]] = defaultdict(list)
    parameters = {"order_ids": [order.id for order in orders]}
    result = session.connection().execute(ORDER_LINE_FIGURES, parameters)
    names = list(result.keys())
    for row in result.all():
        line = OrderLineDetail.model_validate(dict(zip(names, row, strict=True)))
        lines_by_order_id[row.order_id].append(line)
    return [_build_order(order, lines_by_order_id[order.id]) for order in orders]


def _build_order(order: Order, lines: list[OrderLineDetail]) -> OrderDetail:
    marketplace = MARKETPLACES_BY_ID[order.marketplace_id]
    uncanceled_lines = [line for line in lines if line.profit_status != ProfitStatus.CANCELED]
    counted_lines = uncanceled_lines or lines
    total_amount = _sum_known_amounts(line.revenue_amount for line in counted_lines)
    if total_amount is not None and marketplace.prices_include_tax:
        total_amount += sum(line.tax_amount or 0 for line in counted_lines)
    profit_statuses = [line.profit_status for line in counted_lines]
    shipped_at, delivery_at = order.shipped_at, order.estimated_delivery_at
    return OrderDetail(
        id=order.id,
        amazon_order_id=order.amazon_order_id,
        marketplace_id=marketplace.id,
        currency=marketplace.currency,
        purchased_at=order.purchased_at,
        purchase_date=marketplace.get_local_date(order.purchased_at),
        purchase_minute=marketplace.get_local_minute(order.purchased_at),
        channel=order.channel,
        status=order.status,
        title=lines[0].title if lines else "",
        image_url=lines[0].image_url if lines else None,
        category=lines[0].category if lines else None,
        line_count=len(counted_lines),
        unit_count=sum(line.quantity for line in counted_lines),
        total_amount=total_amount,
        refund_amount=sum(line.refund_amount for line in lines),
        profit_amount=_sum_known_amounts(line.profit_amount for line in lines),
        profit_status=next(
            (status for status in profit_statuses if status != ProfitStatus.KNOWN),
            ProfitStatus.KNOWN if lines else ProfitStatus.PRICE_MISSING,
        ),
        is_total_estimated=any(
            line.is_price_estimated or line.revenue_amount is None for line in uncanceled_lines
        ),
        is_profit_estimated=any(line.is_price_estimated or line.is_fee_estimated for line in lines),
        is_replacement=order.is_replacement,
        shipped_date=shipped_at and marketplace.get_local_date(shipped_at),
        estimated_delivery_date=delivery_at and marketplace.get_local_date(delivery_at),
        lines=lines,
    )


def _sum_known_amounts(amounts: Iterable[int | None]) -> int | None:
    known_amounts = [amount for amount in amounts if amount is not None]
    return sum(known_amounts) if known_amounts else None
