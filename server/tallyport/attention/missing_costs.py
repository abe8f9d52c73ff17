"""Revenue whose profit is unknown because its SKUs have no cost."""

from collections.abc import Iterator

from sqlalchemy import distinct, func, select

from tallyport.analytics.scope import build_scope_condition
from tallyport.attention.context import AttentionContext, Finding
from tallyport.attention.schemas import MissingCostFacts
from tallyport.models.products import Listing
from tallyport.models.sql import get_table, sum_integers
from tallyport.models.totals import DailyTotal
from tallyport.rollups.missing_costs import build_missing_cost_condition

_REVENUE_SUMS = select(
    sum_integers(DailyTotal.revenue_amount), sum_integers(DailyTotal.costed_revenue_amount)
).where(build_scope_condition(get_table(DailyTotal)))


def find_missing_costs(context: AttentionContext) -> Iterator[Finding]:
    scope = context.scope
    revenue_amount, costed_revenue_amount = context.session.execute(
        _REVENUE_SUMS, scope.get_parameters(context.window)
    ).one()
    if revenue_amount <= costed_revenue_amount:
        return
    product_count = context.session.execute(
        select(func.count(distinct(Listing.product_id))).where(
            Listing.organization_id == scope.organization_id,
            Listing.marketplace_id.in_(scope.marketplace_ids),
            build_missing_cost_condition(context.today),
        )
    ).scalar_one()
    yield Finding(
        key=f"missing_costs:{scope.currency}",
        amount=revenue_amount - costed_revenue_amount,
        facts=MissingCostFacts(
            kind="missing_costs", product_count=product_count, revenue_amount=revenue_amount
        ),
    )
