"""Builds the statement from revenue to net profit."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.ads.reported_spend import load_reported_spend
from tallyport.analytics.rankings import build_figures
from tallyport.analytics.scope import DateRange, SalesScope, build_scope_condition
from tallyport.enums import AccountTransactionCategory
from tallyport.models.sql import get_table, sum_integers
from tallyport.models.totals import DailyTotal
from tallyport.profit_and_loss.account_amounts import (
    AccountAmount,
    load_account_amounts,
    load_returned_costs,
)
from tallyport.profit_and_loss.advertising import compute_ad_spend, exclude_reported_charges
from tallyport.profit_and_loss.expenses import allocate_expense, load_expenses
from tallyport.profit_and_loss.known_days import find_uncovered_dates, split_known_ranges
from tallyport.profit_and_loss.schemas import (
    OtherCurrencyLine,
    ProfitAndLoss,
    ProfitStatement,
    StatementLine,
)
from tallyport.profit_and_loss.schemas import StatementLineName as Line
from tallyport.rollups.measures import MEASURE_NAMES

_LINES_BY_CATEGORY = {
    AccountTransactionCategory.ADVERTISING: Line.ADVERTISING,
    AccountTransactionCategory.STORAGE: Line.STORAGE_FEES,
    AccountTransactionCategory.SUBSCRIPTION: Line.SUBSCRIPTION_FEES,
    AccountTransactionCategory.OTHER: Line.OTHER_ACCOUNT_FEES,
    AccountTransactionCategory.REIMBURSEMENT: Line.REIMBURSEMENTS,
}
_ACCOUNT_LINES = (*_LINES_BY_CATEGORY.values(), Line.RETURNED_STOCK, Line.EXPENSES)

_DAILY_TOTALS = get_table(DailyTotal)
_MEASURES_BY_DATE = (
    select(_DAILY_TOTALS.c.date, *(sum_integers(_DAILY_TOTALS.c[name]) for name in MEASURE_NAMES))
    .where(build_scope_condition(_DAILY_TOTALS))
    .group_by(_DAILY_TOTALS.c.date)
)


def load_profit_and_loss(
    session: Session, scope: SalesScope, date_range: DateRange, now: datetime
) -> ProfitAndLoss:
    """A day with unknown sales counts in no line, so that its spending does not read as a loss."""
    amounts_by_currency = load_account_amounts(session, scope, date_range)
    reported_spend = load_reported_spend(session, scope, date_range)
    daily_sums = _load_daily_sums(
        session, scope, date_range, amounts_by_currency.pop(scope.currency, []), reported_spend
    )
    other_amounts = {
        currency: exclude_reported_charges(amounts, reported_spend)
        for currency, amounts in amounts_by_currency.items()
    }
    unknown_dates = {
        day
        for day in find_uncovered_dates(session, scope, date_range, now)
        if "revenue_amount" not in daily_sums[day]
    }
    expenses = [
        expense
        for expense in load_expenses(session, scope.organization_id)
        if expense.marketplace_id in scope.marketplace_ids
    ]
    months = []
    total_sums: Counter[str] = Counter()
    for month in date_range.split_by_month():
        sums: Counter[str] = Counter()
        for known_range in split_known_ranges(month, unknown_dates):
            for day in known_range.list_dates():
                sums.update(daily_sums[day])
            sums[Line.EXPENSES] -= sum(allocate_expense(entry, known_range) for entry in expenses)
        months.append(_build_statement(month, sums, unknown_dates, other_amounts))
        total_sums.update(sums)
    total = _build_statement(date_range, total_sums, unknown_dates, other_amounts)
    return ProfitAndLoss(currency=scope.currency, months=months, total=total)


def _load_daily_sums(
    session: Session,
    scope: SalesScope,
    date_range: DateRange,
    account_amounts: Sequence[AccountAmount],
    reported_spend: Mapping[tuple[str, date], int],
) -> defaultdict[date, Counter[str]]:
    """Return by date the rollup measures and the account lines except expenses."""
    sums: defaultdict[date, Counter[str]] = defaultdict(Counter)
    for day, *values in session.execute(_MEASURES_BY_DATE, scope.get_parameters(date_range)):
        sums[day].update(dict(zip(MEASURE_NAMES, values, strict=True)))
    for entry in account_amounts:
        if entry.category != AccountTransactionCategory.ADVERTISING:
            sums[entry.posted_date][_LINES_BY_CATEGORY[entry.category]] += entry.amount
    for day, spend in compute_ad_spend(account_amounts, reported_spend).items():
        sums[day][Line.ADVERTISING] = -spend
    for day, cost in load_returned_costs(session, scope, date_range).items():
        sums[day][Line.RETURNED_STOCK] = cost
    return sums


def _list_other_currency_lines(
    amounts_by_currency: Mapping[str, Sequence[AccountAmount]],
    date_range: DateRange,
    unknown_dates: set[date],
) -> list[OtherCurrencyLine]:
    sums: Counter[tuple[str, Line]] = Counter()
    for currency, amounts in amounts_by_currency.items():
        for entry in amounts:
            if date_range.includes(entry.posted_date) and entry.posted_date not in unknown_dates:
                sums[currency, _LINES_BY_CATEGORY[entry.category]] += entry.amount
    return [
        OtherCurrencyLine(name=name, currency=currency, amount=sums[currency, name])
        for currency in sorted(amounts_by_currency)
        for name in _ACCOUNT_LINES
        if (currency, name) in sums
    ]


def _build_statement(
    date_range: DateRange,
    sums: Counter[str],
    unknown_dates: set[date],
    other_amounts: Mapping[str, Sequence[AccountAmount]],
) -> ProfitStatement:
    itemized_fees = {
        Line.REFERRAL_FEES: -sums["commission_amount"],
        Line.FULFILLMENT_FEES: -sums["fulfillment_fee_amount"],
        Line.ESTIMATED_FEES: -sums["estimated_fee_amount"],
    }
    order_amounts = {
        Line.REVENUE: sums["revenue_amount"],
        Line.REFUNDS: -sums["refund_amount"],
        **itemized_fees,
        Line.OTHER_ORDER_FEES: -sums["fee_amount"] - sum(itemized_fees.values()),
        Line.PRODUCT_COSTS: -sums["cost_amount"],
    }
    order_amounts[Line.UNCOVERED_SALES] = sums["profit_amount"] - sum(order_amounts.values())
    figures = build_figures(sums)
    unknown_day_count = sum(map(date_range.includes, unknown_dates))
    profit = None if unknown_day_count == date_range.day_count else figures.profit_amount
    account_total = sum(sums[name] for name in _ACCOUNT_LINES)
    return ProfitStatement(
        **date_range._asdict(),
        order_lines=[
            StatementLine(name=name, amount=order_amounts[name])
            for name in Line
            if name in order_amounts
        ],
        account_lines=[StatementLine(name=name, amount=sums[name]) for name in _ACCOUNT_LINES],
        other_currency_lines=_list_other_currency_lines(other_amounts, date_range, unknown_dates),
        revenue_amount=figures.revenue_amount,
        covered_revenue_amount=figures.covered_revenue_amount,
        costed_revenue_amount=sums["costed_revenue_amount"],
        profit_amount=profit,
        net_profit_amount=None if profit is None else profit + account_total,
        is_estimated=figures.is_profit_estimated,
        unknown_day_count=unknown_day_count,
    )
