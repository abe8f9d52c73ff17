from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tallyport.analytics.schemas import RangeQuery
from tallyport.analytics.scope import create_scope
from tallyport.auth.access import StarterOperator, StarterViewer
from tallyport.models.expenses import Expense
from tallyport.profit_and_loss.expenses import add_expense, edit_expense, load_expenses
from tallyport.profit_and_loss.export import create_statement_csv
from tallyport.profit_and_loss.schemas import (
    ExpenseCreation,
    ExpenseDetail,
    ExpenseList,
    ExpenseUpdate,
    ProfitAndLoss,
)
from tallyport.profit_and_loss.statement import load_profit_and_loss
from tallyport.tabular.csv_writer import CsvResponse

router = APIRouter(tags=["profit and loss"])


@router.get("/profit-and-loss")
def get_profit_and_loss(
    caller: StarterViewer, query: Annotated[RangeQuery, Query()]
) -> ProfitAndLoss:
    scope = create_scope(caller.organization_id, query.currency, query.marketplace_id)
    with caller.read() as session:
        return load_profit_and_loss(session, scope, query.date_range, caller.now)


@router.get("/exports/profit-and-loss", response_class=CsvResponse)
def export_profit_and_loss(
    caller: StarterViewer, query: Annotated[RangeQuery, Query()]
) -> CsvResponse:
    return create_statement_csv(get_profit_and_loss(caller, query))


@router.get("/expenses")
def list_expenses(caller: StarterViewer) -> ExpenseList:
    with caller.read() as session:
        expenses = load_expenses(session, caller.organization_id)
        return ExpenseList(items=[ExpenseDetail.model_validate(expense) for expense in expenses])


@router.post("/expenses", status_code=201)
def create_expense(caller: StarterOperator, body: ExpenseCreation) -> ExpenseDetail:
    with caller.write() as session:
        return ExpenseDetail.model_validate(add_expense(session, caller.organization_id, body))


@router.put("/expenses/{expense_id}")
def update_expense(caller: StarterOperator, expense_id: UUID, body: ExpenseUpdate) -> ExpenseDetail:
    with caller.write() as session:
        expense = caller.get_record(session, Expense, expense_id)
        edit_expense(expense, body)
        return ExpenseDetail.model_validate(expense)


@router.delete("/expenses/{expense_id}", status_code=204)
def delete_expense(caller: StarterOperator, expense_id: UUID) -> None:
    """A repeated request succeeds."""
    with caller.write() as session:
        if session.get(Expense, expense_id) is not None:
            session.delete(caller.get_record(session, Expense, expense_id))
