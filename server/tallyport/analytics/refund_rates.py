"""Refund rates, which count each refund against the date on which its units were ordered."""

import math
from collections import Counter, defaultdict
from dataclasses import dataclass, field
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Select, bindparam, select

from tallyport.analytics.reader import SalesReader
from tallyport.analytics.schemas import RefundFigures, RefundReasonCount
from tallyport.analytics.scope import (
    DateRange,
    build_date_condition,
    build_market_condition,
    build_scope_condition,
)
from tallyport.models.finances import OrderTransaction, ProductReturn
from tallyport.models.orders import OrderLine
from tallyport.models.sql import get_table, sum_integers
from tallyport.models.totals import DailyTotal
from tallyport.rollups.corrections import read_correction_version
from tallyport.rollups.lines import cap_refunded_units, select_refunded_lines

MIN_RISING_UNIT_COUNT = 3
MIN_RISING_RATIO = 1.5
MIN_RISING_DEVIATION_COUNT = 2
MIN_BASELINE_UNIT_COUNT = 10


@dataclass
class _Refunds:
    amount: int = 0
    units_by_reason: Counter[str | None] = field(default_factory=Counter)


@dataclass(frozen=True)
class RefundRates:
    """`by_product_id` has the SKUs with a refund in the period."""

    totals: RefundFigures
    by_product_id: dict[int, RefundFigures]


def is_rate_rising(
    refunded_count: int, sold_count: int, previous_refunded_count: int, previous_sold_count: int
) -> bool:
    """Require a rise that is large, and beyond the chance variation of a Poisson count."""
    if previous_sold_count < MIN_BASELINE_UNIT_COUNT:
        return False
    expected_count = sold_count * previous_refunded_count / previous_sold_count
    return refunded_count >= max(
        MIN_RISING_UNIT_COUNT,
        expected_count * MIN_RISING_RATIO,
        expected_count + MIN_RISING_DEVIATION_COUNT * math.sqrt(expected_count),
    )


def get_refund_rates(
    reader: SalesReader, date_range: DateRange, comparison_range: DateRange | None
) -> RefundRates:
    return reader.cache.get_or_compute(
        ("refund_rates", reader.scope, date_range, comparison_range),
        (reader.get_data_version(), reader.get_today()),
        lambda: _load_refund_rates(reader, date_range, comparison_range),
    )


def _load_refund_rates(
    reader: SalesReader, date_range: DateRange, comparison_range: DateRange | None
) -> RefundRates:
    today = reader.get_today()
    refunds = _get_refunds(reader, date_range, today)
    sold_units = _load_sold_units(reader, date_range)
    previous_refunds: dict[int | None, _Refunds] = {}
    previous_sold_units: dict[int | None, int] = {}
    if comparison_range is not None:
        # Older orders have had longer to be refunded, so their later refunds are left out.
        offset = date_range.start_date - comparison_range.start_date
        previous_refunds = _get_refunds(reader, comparison_range, today - offset)
        previous_sold_units = _load_sold_units(reader, comparison_range)

    def build_figures(product_id: int | None) -> RefundFigures:
        current = refunds.get(product_id, _Refunds())
        refunded_count = current.units_by_reason.total()
        sold_count = sold_units.get(product_id, 0)
        previous_count = previous_refunds.get(product_id, _Refunds()).units_by_reason.total()
        previous_sold_count = previous_sold_units.get(product_id, 0)
        return RefundFigures(
            sold_unit_count=sold_count,
            refunded_unit_count=refunded_count,
            refund_amount=current.amount,
            rate=refunded_count / sold_count if sold_count else None,
            previous_rate=previous_count / previous_sold_count if previous_sold_count else None,
            is_rising=is_rate_rising(
                refunded_count, sold_count, previous_count, previous_sold_count
            ),
            reasons=[
                RefundReasonCount(reason=reason, unit_count=unit_count)
                for reason, unit_count in sorted(
                    current.units_by_reason.items(), key=_get_reason_rank
                )
                if unit_count
            ],
        )

    product_ids = sorted(product_id for product_id in refunds if product_id is not None)
    return RefundRates(
        build_figures(None), {product_id: build_figures(product_id) for product_id in product_ids}
    )


def _get_reason_rank(entry: tuple[str | None, int]) -> tuple[int, bool, str]:
    """Sort the most frequent reason first, and ties alike on both databases."""
    reason, unit_count = entry
    return -unit_count, reason is None, reason or ""


def _load_sold_units(reader: SalesReader, date_range: DateRange) -> dict[int | None, int]:
    """Return the units by product id, and their total under None."""
    totals = reader.sum_by_product(date_range)
    unit_counts = totals["unit_count"].tolist()
    return {None: sum(unit_counts), **dict(zip(totals.keys.tolist(), unit_counts, strict=True))}


def _get_refunds(
    reader: SalesReader, date_range: DateRange, last_posted_date: date
) -> dict[int | None, _Refunds]:
    """Cache `_load_refunds` until a refund, a return or a stored line changes."""
    posting_range = DateRange(date_range.start_date, last_posted_date + timedelta(days=1))
    parameters = reader.scope.get_parameters(posting_range)
    connection = reader.session.connection()
    sums = tuple(
        tuple(connection.execute(statement, parameters))
        for statement in (_DAILY_REFUND_SUMS, _RETURNED_UNIT_SUM)
    )
    return reader.cache.get_or_compute(
        ("refunds", reader.scope, date_range, last_posted_date),
        (sums, read_correction_version(reader.session, reader.scope.organization_id)),
        lambda: _load_refunds(reader, date_range, last_posted_date),
    )


def _load_refunds(
    reader: SalesReader, date_range: DateRange, last_posted_date: date
) -> dict[int | None, _Refunds]:
    """Return the refunds by product id, and their total under None."""
    parameters = reader.scope.get_parameters(date_range) | {"last_posted_date": last_posted_date}
    refunds: dict[int | None, _Refunds] = defaultdict(_Refunds)
    rows = reader.session.connection().execute(_REFUNDS_BY_REASON, parameters).all()
    for product_id, reason, unit_count, amount in rows:
        # Merchant-fulfilled returns prefix the same codes.
        reason_code = reason and reason.removeprefix("CR-")
        for entry in (refunds[product_id], refunds[None]):
            entry.amount += amount
            entry.units_by_reason[reason_code] += unit_count
    return dict(refunds)


def _select_refunds_by_reason() -> Select[*tuple[Any, ...]]:
    refund = OrderTransaction
    lines = get_table(OrderLine)
    reason = (
        select(ProductReturn.reason)
        .where(
            ProductReturn.product_id == refund.product_id,
            ProductReturn.amazon_order_id == refund.amazon_order_id,
        )
        .order_by(ProductReturn.quantity.desc(), ProductReturn.reason)
        .limit(1)
        .scalar_subquery()
    )
    unit_count = cap_refunded_units(sum_integers(refund.quantity))
    refunded_lines = (
        select_refunded_lines(
            refund.product_id,
            reason.label("reason"),
            unit_count.label("unit_count"),
            sum_integers(refund.refund_amount).label("amount"),
        )
        .where(
            refund.organization_id == bindparam("organization_id"),
            refund.posted_date >= bindparam("start_date"),
            refund.posted_date <= bindparam("last_posted_date"),
            build_date_condition(lines.c.purchase_date),
            build_market_condition(lines),
        )
        .group_by(refund.amazon_order_id, refund.product_id, OrderLine.quantity)
        .subquery()
    )
    key = refunded_lines.c["product_id", "reason"]
    sums = map(sum_integers, refunded_lines.c["unit_count", "amount"])
    return select(*key, *sums).group_by(*key)


_REFUNDS_BY_REASON = _select_refunds_by_reason()
_DAILY_REFUND_SUMS = (
    select(
        DailyTotal.date,
        sum_integers(DailyTotal.refund_amount),
        sum_integers(DailyTotal.refund_unit_count),
    )
    .where(build_scope_condition(get_table(DailyTotal)))
    .group_by(DailyTotal.date)
    .order_by(DailyTotal.date)
)
_RETURNED_UNIT_SUM = select(sum_integers(ProductReturn.quantity)).where(
    ProductReturn.organization_id == bindparam("organization_id"),
    ProductReturn.return_date >= bindparam("start_date"),
)
