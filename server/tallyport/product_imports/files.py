"""Opens an uploaded product file and finds its columns."""

from dataclasses import dataclass
from itertools import islice

from tallyport.errors import PayloadTooLargeError
from tallyport.product_imports.columns import (
    ColumnMapping,
    ImportField,
    is_mapping_complete,
    list_mapped_columns,
    list_recognized_columns,
)
from tallyport.tabular.errors import TableError, TableErrorCode
from tallyport.tabular.table import Column, Row, Table
from tallyport.tabular.text_table import read_text_table
from tallyport.tabular.xlsx import WorkbookTooLargeError, is_workbook, read_workbook_tables

MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024
MAX_ROW_COUNT = 100_000
_MAX_TITLE_ROW_COUNT = 50


@dataclass(frozen=True)
class ProductFile:
    table: Table
    headers: list[str]
    mapping: ColumnMapping

    def read_rows(self) -> list[Row]:
        rows = self.table.iterate_rows(list_mapped_columns(self.mapping))
        limited_rows = list(islice(rows, MAX_ROW_COUNT + 1))
        if len(limited_rows) > MAX_ROW_COUNT:
            raise _build_size_error(f"file has more than {MAX_ROW_COUNT} rows")
        return limited_rows


def open_product_file(content: bytes, currency: str, mapping: ColumnMapping | None) -> ProductFile:
    """Open `content` with the columns in `mapping`, or with the recognized ones if it is None.

    Of a workbook, the first worksheet that has those columns is used, else the first worksheet.
    """
    if not is_workbook(content):
        # The bytes of £ and 円 are valid in both code pages, so the currency decides.
        table = read_text_table(content, code_pages=["cp932" if currency == "JPY" else "cp1252"])
        return _match_columns(table, currency, mapping)
    first_file = None
    try:
        for table in read_workbook_tables(content, MAX_ROW_COUNT + _MAX_TITLE_ROW_COUNT):
            file = _match_columns(table, currency, mapping)
            if is_mapping_complete(file.mapping):
                return file
            first_file = first_file or file
    except WorkbookTooLargeError as error:
        raise _build_size_error(str(error)) from error
    if first_file is None:
        raise TableError(TableErrorCode.EMPTY_FILE)
    return first_file


def _match_columns(table: Table, currency: str, mapping: ColumnMapping | None) -> ProductFile:
    columns: list[Column] = (
        list_recognized_columns(currency) if mapping is None else list_mapped_columns(mapping)
    )
    header = table.read_header(columns)
    cells = [cell.strip() for cell in header.cells]
    if mapping is None:
        found = {ImportField(name): cells[index] for name, index in header.indexes.items()}
    else:
        found = {field: name for field, name in mapping.items() if name in header.indexes}
    return ProductFile(table, list(dict.fromkeys(filter(None, cells))), found)


def _build_size_error(detail: str) -> PayloadTooLargeError:
    return PayloadTooLargeError("product_file_too_large", detail)
