import io
import zipfile
from decimal import Decimal

import pytest
from openpyxl import Workbook

from tallyport.tabular.xlsx import (
    InvalidWorkbookError,
    WorkbookTooLargeError,
    WorksheetRow,
    read_worksheets,
)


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


def read_all_rows(content: bytes) -> list[list[WorksheetRow]]:
    return [list(rows) for rows in read_worksheets(content)]


def test_numbers_stay_numbers_and_empty_rows_are_skipped() -> None:
    workbook = Workbook()
    for row in (["00123", 0.1 + 0.2], [], [" A ", None, 7]):
        workbook.worksheets[0].append(row)
    assert read_all_rows(save_workbook(workbook)) == [
        [(1, ["00123", Decimal("0.3")]), (3, ["A", "", Decimal(7)])]
    ]


def test_hidden_worksheets_are_skipped() -> None:
    workbook = Workbook()
    workbook.worksheets[0].append(["visible"])
    hidden_worksheet = workbook.create_sheet()
    hidden_worksheet.append(["hidden"])
    hidden_worksheet.sheet_state = "hidden"
    assert read_all_rows(save_workbook(workbook)) == [[(1, ["visible"])]]


def test_highly_compressed_workbook_is_refused_before_parsing() -> None:
    with pytest.raises(WorkbookTooLargeError):
        read_all_rows(replace_worksheet_xml(b" " * 10_000_000))


def test_xml_entities_are_refused() -> None:
    xml = b'<!DOCTYPE a [<!ENTITY b "c">]><worksheet>&b;</worksheet>'
    with pytest.raises(InvalidWorkbookError):
        read_all_rows(replace_worksheet_xml(xml))


def test_truncated_workbook_is_refused() -> None:
    with pytest.raises(InvalidWorkbookError):
        read_all_rows(save_workbook(Workbook())[:-200])
