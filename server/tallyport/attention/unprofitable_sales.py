"""SKUs whose fees and cost exceed their revenue."""

from collections.abc import Iterator, Mapping

from sqlalchemy import func, literal, select

from tallyport.analytics.scope import build_scope_condition
from tallyport.attention.context import AttentionContext, Finding
from tallyport.attention.schemas import UnprofitableSalesFacts
from tallyport.models.products import Listing
from tallyport.models.sql import get_table, sum_integers
from tallyport.models.totals import ProductDailyTotal
from tallyport.rollups.lines import select_unit_cost

_TOTALS = get_table(ProductDailyTotal)


def find_unprofitable_sales(context: AttentionContext) -> Iterator[Finding]:
    """Refunds are left out, because they have an item of their own."""
    totals = context.sum_by_product(context.window)
    losses = -(totals["profit_amount"] + totals["covered_refund_amount"])
    is_unprofitable = (losses > 0) & (totals["covered_unit_count"] > 0)
    if not is_unprofitable.any():
        return
    totals = totals.filter_rows(is_unprofitable)
    terms = _load_current_terms(context, totals.keys.tolist())
    commission_amounts = _load_commission_amounts(context, totals.keys.tolist())
    for index, loss in enumerate(losses[is_unprofitable].tolist()):
        product_id = int(totals.keys[index])
        measures = totals.get_row(index)
        price, unit_cost = terms.get(product_id, (None, None))
        commission_amount = commission_amounts.get(product_id, 0)
        unit_improvement = _compute_unit_improvement(measures, commission_amount, price, unit_cost)
        if unit_improvement * measures["covered_unit_count"] >= loss:
            continue
        yield Finding(
            key=f"unprofitable_sales:{product_id}:{context.scope.currency}",
            amount=loss,
            product_id=product_id,
            facts=UnprofitableSalesFacts(
                kind="unprofitable_sales",
                unit_count=measures["covered_unit_count"],
                revenue_amount=measures["covered_revenue_amount"],
                fee_amount=measures["covered_fee_amount"],
                cost_amount=measures["cost_amount"],
            ),
        )


def _compute_unit_improvement(
    measures: Mapping[str, int], commission_amount: int, price: int | None, unit_cost: int | None
) -> float:
    """Return how much more a unit earns at `price` and `unit_cost` than it did in the window."""
    improvement = 0.0
    sales_amount = measures["sales_amount"]
    if price is not None:
        # VAT and the referral fee take their share of a higher price.
        retained_amount = min(measures["revenue_amount"], sales_amount) - commission_amount
        retained_ratio = retained_amount / sales_amount if sales_amount else 1
        improvement += (price - sales_amount / measures["unit_count"]) * max(retained_ratio, 0)
    if unit_cost is not None:
        improvement += measures["cost_amount"] / measures["covered_unit_count"] - unit_cost
    return improvement


def _load_current_terms(
    context: AttentionContext, product_ids: list[int]
) -> dict[int, tuple[int | None, int | None]]:
    """Return the lowest listing price and today's unit cost by product id."""
    unit_cost = select_unit_cost(Listing.product_id, Listing.currency, literal(context.today))
    rows = context.session.execute(
        select(Listing.product_id, func.min(Listing.price), unit_cost)
        .where(
            Listing.product_id.in_(product_ids),
            Listing.marketplace_id.in_(context.scope.marketplace_ids),
        )
        .group_by(Listing.product_id, Listing.currency)
    )
    return {product_id: (price, cost) for product_id, price, cost in rows}


def _load_commission_amounts(context: AttentionContext, product_ids: list[int]) -> dict[int, int]:
    """Return the window's posted referral fees by product id."""
    statement = (
        select(_TOTALS.c.product_id, sum_integers(_TOTALS.c.commission_amount))
        .where(build_scope_condition(_TOTALS), _TOTALS.c.product_id.in_(product_ids))
        .group_by(_TOTALS.c.product_id)
    )
    rows = context.session.execute(statement, context.scope.get_parameters(context.window))
    return dict(rows.all())
