"""The ad spend that replaces Amazon's ad charges in net profit."""

from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.ads.scope import AdScope, load_ad_scope
from tallyport.analytics.scope import DateRange, SalesScope, create_scope
from tallyport.enums import AccountTransactionCategory, AdLevel
from tallyport.models.ads import AdDailyMetric
from tallyport.models.finances import AccountTransaction
from tallyport.models.sql import sum_integers


def load_reported_spend(
    session: Session, sales_scope: SalesScope, date_range: DateRange
) -> dict[tuple[str, date], int]:
    """Return the spend by marketplace id and date, with 0 on a covered day without spend."""
    spend: dict[tuple[str, date], int] = {}
    for marketplace_id in sales_scope.marketplace_ids:
        market = create_scope(sales_scope.organization_id, sales_scope.currency, marketplace_id)
        scope = load_ad_scope(session, market, AdLevel.CAMPAIGN)
        if scope.covered_range is None:
            continue
        amounts = _load_daily_spend(session, scope, date_range)
        if date_range.end_date > scope.covered_range.end_date:
            amounts |= _load_unreported_charge(session, market, scope, scope.covered_range)
        spend |= {
            (marketplace_id, day): amounts[day] for day in filter(date_range.includes, amounts)
        }
    return spend


def _load_daily_spend(session: Session, scope: AdScope, date_range: DateRange) -> dict[date, int]:
    covered_range = scope.clip_range(date_range)
    if covered_range is None:
        return {}
    rows = session.execute(
        select(AdDailyMetric.date, sum_integers(AdDailyMetric.spend_amount))
        .where(scope.build_condition(covered_range))
        .group_by(AdDailyMetric.date)
    )
    return dict.fromkeys(covered_range.list_dates(), 0) | dict(rows.all())


def _load_unreported_charge(
    session: Session, market: SalesScope, scope: AdScope, covered_range: DateRange
) -> dict[date, int]:
    """Return the part of the first charge after `covered_range` that no report has counted.

    Amazon bills in arrears, so that charge includes the reported spend since the previous one.
    """
    posted_date = AccountTransaction.posted_date
    is_ad_charge = (
        (AccountTransaction.organization_id == market.organization_id)
        & AccountTransaction.marketplace_id.in_(market.marketplace_ids)
        & (AccountTransaction.category == AccountTransactionCategory.ADVERTISING)
        & (AccountTransaction.amount < 0)
    )
    next_charge = session.execute(
        select(posted_date, sum_integers(AccountTransaction.amount))
        .where(is_ad_charge, posted_date >= covered_range.end_date)
        .group_by(posted_date)
        .order_by(posted_date)
        .limit(1)
    ).first()
    if next_charge is None:
        return {}
    previous_date = session.scalar(
        select(func.max(posted_date)).where(is_ad_charge, posted_date < covered_range.end_date)
    )
    unbilled_range = DateRange(previous_date or covered_range.start_date, covered_range.end_date)
    reported_amount = sum(_load_daily_spend(session, scope, unbilled_range).values())
    charge_date, charge_amount = next_charge
    return {charge_date: max(-charge_amount - reported_amount, 0)}
