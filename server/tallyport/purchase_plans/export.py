"""A purchase plan as a CSV file for its supplier."""

from tallyport.purchase_plans.schemas import PlanDetail, PlanLine
from tallyport.tabular.csv_writer import (
    CsvCell,
    CsvResponse,
    convert_amount_to_cell,
    create_csv_response,
)

_HEADER = (
    "SKU",
    "Product",
    "Barcode",
    "Destination",
    "Quantity",
    "Case size",
    "Cases",
    "Unit cost",
    "Total",
    "Currency",
)


def create_plan_csv(plan: PlanDetail) -> CsvResponse:
    file_name = f"purchase-order-{plan.ordered_on or plan.today}.csv"
    rows = (_build_row(line, plan.currency) for line in plan.lines)
    return create_csv_response(file_name, _HEADER, rows)


def _build_row(line: PlanLine, currency: str) -> list[CsvCell]:
    case_size, unit_cost = line.case_size, line.unit_cost
    # A case size that changed after the line was saved may not divide its quantity.
    case_count = line.quantity // case_size if case_size and not line.quantity % case_size else None
    return [
        line.sku,
        line.title,
        line.upc,
        " ".join(filter(None, [line.channel, line.pool_code])),
        line.quantity,
        case_size,
        case_count,
        convert_amount_to_cell(unit_cost, currency),
        convert_amount_to_cell(None if unit_cost is None else unit_cost * line.quantity, currency),
        currency,
    ]
