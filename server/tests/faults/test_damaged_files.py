"""Seeded damage to every kind of file gives a result or a parse error, never a crash."""

import random
from collections.abc import Iterator
from contextlib import suppress
from io import BytesIO

import pytest
from openpyxl import Workbook

from tallyport.amazon.reports.documents import open_report
from tallyport.amazon.reports.ledger import parse_ledger_report
from tallyport.amazon.reports.returns import parse_fba_returns_report, parse_fbm_returns_report
from tallyport.amazon.reports.shipments import parse_shipments_report
from tallyport.tabular.errors import TableError
from tests.factories import US
from tests.reports.files import ORDER_ROW, build_report

SEED = 20270110
BYTE_DAMAGE_COUNT = 8
MALFORMED_CELLS = [
    "",
    "-1",
    "9" * 30,
    "1e999",
    "NaN",
    "1,2,3",
    "\x00",
    '"',
    "x" * 5000,
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    "31/02/2026",
    "٣",
]
UPLOAD_ROWS = {
    "orders": ORDER_ROW,
    "listings": {"seller-sku": "A", "price": "9.50", "quantity": "3", "open-date": "2026-01-05"},
    "inventory": {"sku": "A", "your-price": "9.50", "afn-fulfillable-quantity": "3"},
}
COST_ROW = {"SKU": "A", "Cost": "5.50", "Supplier": "Acme", "Lead days": "6", "Min price": "9"}
SYNCED_ROWS_BY_PARSER = {
    parse_ledger_report: {
        "Date": "07/01/2026",
        "MSKU": "A",
        "Disposition": "SELLABLE",
        "Ending Warehouse Balance": "3",
        "Location": "ONT8",
    },
    parse_fba_returns_report: {
        "return-date": "2026-07-01T10:00:00+00:00",
        "order-id": "111-1",
        "sku": "A",
        "quantity": "1",
        "reason": "DEFECTIVE",
        "detailed-disposition": "SELLABLE",
    },
    parse_fbm_returns_report: {
        "Order ID": "111-1",
        "Return request date": "01-Jul-2026",
        "Merchant SKU": "A",
        "Return quantity": "1",
        "Return Reason": "CR-DEFECTIVE",
    },
    parse_shipments_report: {
        "amazon-order-id": "111-1",
        "estimated-arrival-date": "2026-07-05T03:00:00Z",
    },
}


def damage_bytes(content: bytes) -> Iterator[bytes]:
    generator = random.Random(SEED)
    for _ in range(BYTE_DAMAGE_COUNT):
        index = generator.randrange(len(content))
        yield content[:index]
        yield content[:index] + generator.randbytes(4) + content[index + 4 :]


def generate_damaged_files(row: dict[str, str]) -> Iterator[bytes]:
    for column in row:
        for cell in MALFORMED_CELLS:
            yield build_report(row | {column: cell})
    yield from damage_bytes(build_report(row, row))


def build_workbook(row: dict[str, str]) -> bytes:
    workbook, output = Workbook(), BytesIO()
    workbook.active.append(list(row))
    workbook.active.append(list(row.values()))
    workbook.save(output)
    return output.getvalue()


@pytest.mark.parametrize("kind", UPLOAD_ROWS)
def test_damaged_upload_succeeds_or_names_its_fault(owner, worker, kind):
    owner.add_store()
    client = owner.client
    for content in generate_damaged_files(UPLOAD_ROWS[kind]):
        import_id = client.post("/imports/reports", files={"file": content}).json()["id"]
        worker.run_due_jobs()

        report = client.get(f"/imports/{import_id}").json()

        assert report["status"] == "succeeded" or report["error"]["code"], content
    assert {client.get(path).status_code for path in ("/sync", "/orders", "/inventory")} == {200}


def test_damaged_cost_file_gives_a_preview_or_a_field_error(owner):
    owner.add_product("A")
    client = owner.client
    for content in [*generate_damaged_files(COST_ROW), *damage_bytes(build_workbook(COST_ROW))]:
        response = client.post(
            "/imports/products", files={"file": content}, data={"currency": "USD"}
        )

        assert response.status_code in (200, 422), content


@pytest.mark.parametrize("parse_report", SYNCED_ROWS_BY_PARSER)
def test_damaged_report_raises_only_table_errors(parse_report):
    row = SYNCED_ROWS_BY_PARSER[parse_report]
    assert len(list(parse_report(open_report(build_report(row)), US))) == 1

    for content in generate_damaged_files(row):
        with suppress(TableError):
            assert len(list(parse_report(open_report(content), US))) <= 2
