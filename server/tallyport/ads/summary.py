"""The totals, daily figures and comparison of all ads, one campaign or one keyword."""

from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.ads.labels import load_subject
from tallyport.ads.rows import get_wasted_spend
from tallyport.ads.schemas import (
    AdComparison,
    AdDay,
    AdFigures,
    AdPeriod,
    AdSummary,
    AdSummaryQuery,
    SpendShareOperands,
)
from tallyport.ads.scope import METRIC_NAMES, AdScope, intersect_ranges, load_ad_scope, sum_metrics
from tallyport.analytics.scope import DateRange, SalesScope, build_scope_condition
from tallyport.cache import VersionedCache
from tallyport.enums import AdLevel
from tallyport.models.ads import AdDailyMetric
from tallyport.models.sql import get_table, sum_integers
from tallyport.models.stores import StoreMarketplace
from tallyport.models.totals import DailyTotal

_MIN_MARGIN_PERIOD = timedelta(days=30)
"""A shorter period has too few orders for a stable break-even."""

_STORE_TOTALS = select(
    sum_integers(DailyTotal.sales_amount).label("sales_amount"),
    sum_integers(DailyTotal.profit_amount).label("profit_amount"),
    sum_integers(DailyTotal.covered_revenue_amount).label("covered_revenue_amount"),
).where(build_scope_condition(get_table(DailyTotal)))


def load_summary(
    session: Session, cache: VersionedCache, sales_scope: SalesScope, query: AdSummaryQuery
) -> AdSummary:
    def load_scope(level: AdLevel) -> AdScope:
        scope = load_ad_scope(session, sales_scope, level)
        return scope.limit_to_parent(query.campaign_id, query.keyword_id)

    scope = load_scope(AdLevel.KEYWORD if query.keyword_id else AdLevel.CAMPAIGN)
    date_range = scope.clip_range(query.date_range)
    margin_start_date = min(query.start_date, query.end_date - _MIN_MARGIN_PERIOD)
    margin_range = DateRange(margin_start_date, query.end_date)
    store = session.execute(_STORE_TOTALS, sales_scope.get_parameters(margin_range)).one()
    return AdSummary(
        subject=load_subject(session, scope),
        period=_load_period(session, sales_scope, scope, date_range) if date_range else None,
        comparison=_load_comparison(session, sales_scope, scope, query),
        break_even_acos=_calculate_ratio(store.profit_amount, store.covered_revenue_amount),
        wasted_spend=get_wasted_spend(
            session, cache, load_scope(AdLevel.SEARCH_TERM), query.date_range
        ),
    )


def _load_comparison(
    session: Session, sales_scope: SalesScope, scope: AdScope, query: AdSummaryQuery
) -> AdComparison | None:
    """Leave the incomplete and unreported days out of both periods."""
    if query.comparison_range is None or scope.covered_range is None:
        return None
    complete_range = DateRange(scope.covered_range.start_date, scope.covered_range.last_date)
    current = intersect_ranges(query.date_range, complete_range)
    if current is None or current.start_date != query.start_date:
        return None
    omitted_days = timedelta(query.date_range.day_count - current.day_count)
    start_date, end_date = query.comparison_range
    previous = DateRange(start_date, end_date - omitted_days)
    if intersect_ranges(previous, complete_range) != previous:
        return None
    return AdComparison(
        current=_load_period(session, sales_scope, scope, current),
        previous=_load_period(session, sales_scope, scope, previous),
    )


def _load_period(
    session: Session, sales_scope: SalesScope, scope: AdScope, date_range: DateRange
) -> AdPeriod:
    sums = select(*sum_metrics()).where(scope.build_condition(date_range))
    daily_sums = sums.add_columns(AdDailyMetric.date).group_by(AdDailyMetric.date)
    days_by_date = {row.date: AdDay(**row._asdict()) for row in session.execute(daily_sums)}
    no_activity = dict.fromkeys(METRIC_NAMES, 0)
    days = [
        days_by_date.get(day) or AdDay(date=day, **no_activity) for day in date_range.list_dates()
    ]
    operands = _load_share_operands(session, sales_scope, date_range, days)
    return AdPeriod(
        **date_range._asdict(),
        totals=AdFigures(**session.execute(sums).one()._asdict()),
        days=days,
        spend_share=_calculate_ratio(operands.spend_amount, operands.store_sales_amount)
        if operands
        else None,
        spend_share_operands=operands,
    )


def _load_share_operands(
    session: Session, sales_scope: SalesScope, date_range: DateRange, days: list[AdDay]
) -> SpendShareOperands | None:
    history_start_date = session.scalar(
        select(func.min(StoreMarketplace.history_start_date)).where(
            StoreMarketplace.organization_id == sales_scope.organization_id,
            StoreMarketplace.marketplace_id.in_(sales_scope.marketplace_ids),
        )
    )
    shared_range = intersect_ranges(date_range, DateRange(history_start_date or date.min, date.max))
    if shared_range is None:
        return None
    store = session.execute(_STORE_TOTALS, sales_scope.get_parameters(shared_range)).one()
    spend_amount = sum(day.spend_amount or 0 for day in days if shared_range.includes(day.date))
    return SpendShareOperands(spend_amount=spend_amount, store_sales_amount=store.sales_amount)


def _calculate_ratio(numerator: int, denominator: int) -> float | None:
    return numerator / denominator if denominator > 0 else None
