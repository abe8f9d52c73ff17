"""The statement as CSV, with one column per month."""

from collections.abc import Sequence

from tallyport.profit_and_loss.schemas import OtherCurrencyLine, ProfitAndLoss, ProfitStatement
from tallyport.profit_and_loss.schemas import StatementLineName as Line
from tallyport.tabular.csv_writer import (
    CsvCell,
    CsvResponse,
    convert_amount_to_cell,
    create_csv_response,
)

_LINE_TITLES = {
    Line.REVENUE: "Revenue",
    Line.REFUNDS: "Refunds",
    Line.REFERRAL_FEES: "Referral fees",
    Line.FULFILLMENT_FEES: "FBA fees",
    Line.OTHER_ORDER_FEES: "Other order fees",
    Line.ESTIMATED_FEES: "Estimated fees",
    Line.PRODUCT_COSTS: "Product costs",
    Line.UNCOVERED_SALES: "Sales without cost or fees",
    Line.ADVERTISING: "Ads",
    Line.STORAGE_FEES: "Storage fees",
    Line.SUBSCRIPTION_FEES: "Selling plan",
    Line.OTHER_ACCOUNT_FEES: "Other account fees",
    Line.REIMBURSEMENTS: "Reimbursements",
    Line.RETURNED_STOCK: "Returned to stock",
    Line.EXPENSES: "Your expenses",
}


def create_statement_csv(report: ProfitAndLoss) -> CsvResponse:
    header = [
        "Line",
        "Currency",
        *(f"{month.start_date:%Y-%m}" for month in report.months),
        "Total",
    ]
    statements = (*report.months, report.total)
    columns = [_list_amounts(statement) for statement in statements]
    rows: list[list[CsvCell]] = [
        [
            title,
            report.currency,
            *(convert_amount_to_cell(column[title], report.currency) for column in columns),
        ]
        for title in columns[0]
    ]
    rows += [
        _build_other_currency_row(line, statements) for line in report.total.other_currency_lines
    ]
    if report.total.unknown_day_count:
        day_counts = (statement.unknown_day_count for statement in statements)
        rows.append(["Days without order history", None, *day_counts])
    return create_csv_response("profit-and-loss.csv", header, rows)


def _build_other_currency_row(
    total_line: OtherCurrencyLine, statements: Sequence[ProfitStatement]
) -> list[CsvCell]:
    name, currency = total_line.name, total_line.currency
    row: list[CsvCell] = [f"{_LINE_TITLES[name]} (not in net profit)", currency]
    for statement in statements:
        amount = sum(
            line.amount
            for line in statement.other_currency_lines
            if (line.name, line.currency) == (name, currency)
        )
        row.append(convert_amount_to_cell(None if _is_unknown(statement) else amount, currency))
    return row


def _is_unknown(statement: ProfitStatement) -> bool:
    return statement.unknown_day_count == (statement.end_date - statement.start_date).days


def _list_amounts(statement: ProfitStatement) -> dict[str, int | None]:
    amounts = {
        **{_LINE_TITLES[line.name]: line.amount for line in statement.order_lines},
        "Profit": statement.profit_amount,
        **{_LINE_TITLES[line.name]: line.amount for line in statement.account_lines},
        "Net profit": statement.net_profit_amount,
    }
    return dict.fromkeys(amounts) if _is_unknown(statement) else amounts
