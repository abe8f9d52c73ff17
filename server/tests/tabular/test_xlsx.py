import io
import zipfile
from decimal import Decimal

import pytest
from openpyxl import Workbook

from tallyport.tabular.errors import TableError
from tallyport.tabular.table import Column, Row
from tallyport.tabular.xlsx import WorkbookTooLargeError, read_workbook_tables


def save_workbook(workbook: Workbook) -> bytes:
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def replace_worksheet_xml(xml: bytes) -> bytes:
    output = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(save_workbook(Workbook()))) as source,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        for name in source.namelist():
            target.writestr(name, xml if name.endswith("sheet1.xml") else source.read(name))
    return output.getvalue()


def create_workbook(*rows: list[object]) -> Workbook:
    workbook = Workbook()
    for row in (["sku", "cost"], *rows):
        workbook.worksheets[0].append(row)
    return workbook


def read_all_rows(content: bytes) -> list[Row]:
    columns = [Column("sku"), Column("cost")]
    tables = read_workbook_tables(content, max_row_count=10)
    return [row for table in tables for row in table.iterate_rows(columns)]


def test_numeric_cells_are_exact_and_unambiguous() -> None:
    rows = read_all_rows(save_workbook(create_workbook(["A", 0.1 + 0.2], ["B", 1.234])))
    assert [row.parse_decimal("cost") for row in rows] == [Decimal("0.3"), Decimal("1.234")]


def test_rows_keep_their_numbers_and_leading_zeros() -> None:
    rows = read_all_rows(save_workbook(create_workbook([], ["00123", 1, "note"])))
    assert [(row.line_number, row.get_text("sku")) for row in rows] == [(3, "00123")]


def test_hidden_worksheets_are_skipped() -> None:
    workbook = create_workbook(["hidden", 1])
    workbook.active = workbook.create_sheet()
    workbook.worksheets[0].sheet_state = "hidden"
    assert read_all_rows(save_workbook(workbook)) == []


def test_worksheet_over_the_row_limit_is_refused() -> None:
    with pytest.raises(WorkbookTooLargeError):
        read_all_rows(save_workbook(create_workbook(*[["A", 1]] * 10)))


def test_highly_compressed_workbook_is_refused_before_parsing() -> None:
    with pytest.raises(WorkbookTooLargeError):
        read_all_rows(replace_worksheet_xml(b" " * 10_000_000))


def test_xml_entities_are_refused() -> None:
    xml = b'<!DOCTYPE a [<!ENTITY b "c">]><worksheet>&b;</worksheet>'
    with pytest.raises(TableError):
        read_all_rows(replace_worksheet_xml(xml))


def test_truncated_workbook_is_refused() -> None:
    with pytest.raises(TableError):
        read_all_rows(save_workbook(Workbook())[:-200])
