"""Stores the seller's expenses and allocates them to dates."""

from calendar import monthrange
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.analytics.scope import DateRange
from tallyport.api.idempotency import find_replayed_record
from tallyport.errors import ConflictError, InvalidFieldError
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.expenses import Expense
from tallyport.models.stores import StoreMarketplace
from tallyport.profit_and_loss.schemas import ExpenseCreation, ExpenseUpdate

MAX_EXPENSE_COUNT = 5000


def allocate_expense(expense: Expense, month: DateRange) -> int:
    """Return the part of `expense` that falls in `month`, a range within one calendar month.

    A monthly expense is spread evenly over the month's days. Cumulative rounding makes the parts
    of a month sum to its amount.
    """
    if not expense.is_monthly:
        return expense.amount if month.includes(expense.first_date) else 0
    month_start = month.start_date.replace(day=1)
    has_ended = expense.last_date is not None and expense.last_date < month_start
    if has_ended or month_start < expense.first_date.replace(day=1):
        return 0
    _, day_count = monthrange(month_start.year, month_start.month)
    amount_before = expense.amount * (month.start_date.day - 1) // day_count
    return expense.amount * month.last_date.day // day_count - amount_before


def load_expenses(session: Session, organization_id: int) -> Sequence[Expense]:
    return session.scalars(
        select(Expense)
        .filter_by(organization_id=organization_id)
        .order_by(Expense.first_date.desc(), Expense.name, Expense.id)
    ).all()


def add_expense(session: Session, organization_id: int, creation: ExpenseCreation) -> Expense:
    """Create the expense. A repeated request returns the stored one unchanged."""
    if stored := find_replayed_record(session, Expense, organization_id, creation.id):
        return stored
    if session.get(StoreMarketplace, (organization_id, creation.marketplace_id)) is None:
        raise InvalidFieldError(
            "marketplace_id", "unknown_marketplace", "no store sells in marketplace_id"
        )
    count_statement = select(func.count(Expense.id)).filter_by(organization_id=organization_id)
    if session.execute(count_statement).scalar_one() >= MAX_EXPENSE_COUNT:
        raise ConflictError("too_many_expenses", f"the limit is {MAX_EXPENSE_COUNT} expenses")
    currency = MARKETPLACES_BY_ID[creation.marketplace_id].currency
    expense = Expense(organization_id=organization_id, currency=currency, **creation.model_dump())
    _normalize_dates(expense)
    session.add(expense)
    return expense


def edit_expense(expense: Expense, update: ExpenseUpdate) -> None:
    for name, value in update.model_dump(exclude_unset=True).items():
        if value is None and name != "last_date":
            raise InvalidFieldError(name, "required", f"{name} cannot be null")
        setattr(expense, name, value)
    _normalize_dates(expense)


def _normalize_dates(expense: Expense) -> None:
    if not expense.is_monthly:
        expense.last_date = None
    if expense.last_date is not None and expense.last_date < expense.first_date.replace(day=1):
        raise InvalidFieldError(
            "last_date", "expense_ends_before_start", "last_date is before the month of first_date"
        )
