"""Per-line figures as SQL: fees, costs and the entries that all totals sum."""

from datetime import date
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Subquery,
    and_,
    case,
    exists,
    func,
    literal_column,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from tallyport.enums import OrderTransactionType
from tallyport.models.finances import OrderTransaction
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.products import ProductCost
from tallyport.models.sql import sum_integers

_ZERO: ColumnElement[int] = literal_column("0")
_ONE: ColumnElement[int] = literal_column("1")


def select_unit_cost(
    product_id: SQLColumnExpression[int],
    currency: SQLColumnExpression[str],
    on_date: SQLColumnExpression[date],
) -> ColumnElement[int]:
    """Return the correlated subquery for the cost in effect on `on_date`, NULL without one."""
    return (
        select(ProductCost.unit_cost)
        .where(
            ProductCost.product_id == product_id,
            ProductCost.currency == currency,
            ProductCost.effective_date <= on_date,
        )
        .order_by(ProductCost.effective_date.desc())
        .limit(1)
        .correlate_except(ProductCost)
        .scalar_subquery()
    )


def select_entries(
    line_condition: ColumnElement[bool], refund_condition: ColumnElement[bool]
) -> Subquery:
    """Return one row of `BaseMeasures` per order line and per refund.

    Each row also has `organization_id`, `order_id`, `buyer_key`, `product_id`, `marketplace_id`,
    `channel`, `currency`, and the local `date` and `minute` at which it counts. `line_condition`
    may use `OrderLine` and `Order`; `refund_condition` may also use `OrderTransaction`.
    """
    return union_all(
        _select_line_entries(line_condition), _select_refund_entries(refund_condition)
    ).subquery("entries")


def select_refunded_lines(*columns: Any) -> Select[*tuple[Any, ...]]:
    """Select `columns` of each refund's `OrderTransaction`, `Order` and sale `OrderLine`."""
    refund = OrderTransaction
    return (
        select(*columns)
        .select_from(refund)
        .join(
            Order,
            and_(
                Order.store_id == refund.store_id, Order.amazon_order_id == refund.amazon_order_id
            ),
        )
        .join(
            OrderLine,
            and_(OrderLine.order_id == Order.id, OrderLine.product_id == refund.product_id),
        )
        .where(refund.type == OrderTransactionType.REFUND, OrderLine.kind == LineKind.SALE)
    )


def cap_refunded_units(unit_count: ColumnElement[int]) -> ColumnElement[int]:
    """Limit `unit_count` to the line's quantity: each partial refund of a unit carries its own."""
    return case((unit_count > OrderLine.quantity, OrderLine.quantity), else_=unit_count)


def build_shipment_condition() -> ColumnElement[bool]:
    """Return the condition that the fees of a shipment have posted for `OrderLine` of `Order`."""
    shipment = aliased(OrderTransaction)
    is_shipment = and_(_match_shipments(shipment), _ships_units(shipment))
    return exists().where(is_shipment).correlate(OrderLine, Order)


def _list_dimensions(buyer_key: SQLColumnExpression[str | None]) -> list[Any]:
    return [
        OrderLine.organization_id,
        OrderLine.order_id,
        buyer_key.label("buyer_key"),
        OrderLine.product_id,
        OrderLine.marketplace_id,
        OrderLine.channel,
        OrderLine.currency,
    ]


def _match_shipments(shipment: type[OrderTransaction]) -> ColumnElement[bool]:
    return and_(
        shipment.product_id == OrderLine.product_id,
        shipment.amazon_order_id == Order.amazon_order_id,
        shipment.type == OrderTransactionType.SHIPMENT,
    )


def _ships_units(shipment: type[OrderTransaction]) -> ColumnElement[bool]:
    """False for a service fee. Amazon can omit the quantity, but only a sale has a commission."""
    return or_(shipment.quantity > _ZERO, shipment.commission_amount > _ZERO)


def _select_line_entries(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    shipment = aliased(OrderTransaction)
    posted_fee = sum_integers(shipment.fee_amount)
    shipped_quantity = sum_integers(shipment.quantity)
    shipped_unit_fees = func.sum(case((_ships_units(shipment), shipment.fee_amount)))
    has_shipped = shipped_unit_fees.is_not(None)
    # Until all units have shipped, the posted fee per unit is the estimate for the others.
    estimated_fee = case(
        (~has_shipped, func.coalesce(OrderLine.estimated_fee_amount, _ZERO)),
        (
            and_(shipped_quantity > _ZERO, shipped_quantity < OrderLine.quantity),
            shipped_unit_fees.cast(BigInteger)
            * (OrderLine.quantity - shipped_quantity)
            // shipped_quantity,
        ),
        else_=_ZERO,
    )
    is_sale = OrderLine.kind == LineKind.SALE
    has_fee = and_(
        is_sale,
        OrderLine.revenue_amount.is_not(None),
        or_(has_shipped, OrderLine.estimated_fee_amount.is_not(None)),
    )
    is_price_estimated = or_(OrderLine.is_price_estimated, OrderLine.revenue_amount.is_(None))
    revenue = func.coalesce(OrderLine.revenue_amount, _ZERO)
    return (
        select(
            *_list_dimensions(func.max(Order.buyer_key)),
            OrderLine.purchase_date.label("date"),
            OrderLine.purchase_minute.label("minute"),
            _keep_if(is_sale, func.coalesce(OrderLine.sales_amount, _ZERO)).label("sales_amount"),
            _keep_if(is_sale, revenue).label("revenue_amount"),
            _keep_if(is_sale, OrderLine.quantity).label("unit_count"),
            _keep_if(and_(is_sale, OrderLine.line_index == _ZERO), _ONE).label("order_count"),
            OrderLine.quantity.label("demand_unit_count"),
            _ZERO.label("refund_amount"),
            _ZERO.label("refund_unit_count"),
            _keep_if(has_fee, posted_fee + estimated_fee).label("fee_amount"),
            _keep_if(has_fee, sum_integers(shipment.commission_amount)).label("commission_amount"),
            _keep_if(has_fee, sum_integers(shipment.fulfillment_fee_amount)).label(
                "fulfillment_fee_amount"
            ),
            _keep_if(has_fee, estimated_fee).label("estimated_fee_amount"),
            _keep_if(and_(is_sale, is_price_estimated), _ONE).label("estimated_price_line_count"),
            _keep_if(has_fee, OrderLine.quantity).label("known_fee_unit_count"),
            _keep_if(has_fee, revenue).label("known_fee_revenue_amount"),
            _ZERO.label("known_fee_refund_amount"),
        )
        .select_from(OrderLine)
        .join(Order, Order.id == OrderLine.order_id)
        .outerjoin(shipment, _match_shipments(shipment))
        .where(condition, OrderLine.kind != LineKind.CANCELED)
        # One group per line, in the order of the date index, so that no sort is needed.
        .group_by(OrderLine.purchase_date, OrderLine.product_id, OrderLine.order_id, OrderLine.kind)
    )


def _select_refund_entries(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    refund = OrderTransaction
    has_fee = and_(
        OrderLine.revenue_amount.is_not(None),
        or_(OrderLine.estimated_fee_amount.is_not(None), build_shipment_condition()),
    )
    return select_refunded_lines(
        *_list_dimensions(Order.buyer_key),
        refund.posted_date.label("date"),
        refund.posted_minute.label("minute"),
        _ZERO.label("sales_amount"),
        _ZERO.label("revenue_amount"),
        _ZERO.label("unit_count"),
        _ZERO.label("order_count"),
        _ZERO.label("demand_unit_count"),
        refund.refund_amount,
        refund.quantity.label("refund_unit_count"),
        _keep_if(has_fee, refund.fee_amount).label("fee_amount"),
        _keep_if(has_fee, refund.commission_amount).label("commission_amount"),
        _keep_if(has_fee, refund.fulfillment_fee_amount).label("fulfillment_fee_amount"),
        _ZERO.label("estimated_fee_amount"),
        _ZERO.label("estimated_price_line_count"),
        _ZERO.label("known_fee_unit_count"),
        _ZERO.label("known_fee_revenue_amount"),
        _keep_if(has_fee, refund.refund_amount).label("known_fee_refund_amount"),
    ).where(condition)


def _keep_if(condition: ColumnElement[bool], value: SQLColumnExpression[Any]) -> ColumnElement[int]:
    return case((condition, value), else_=_ZERO)
