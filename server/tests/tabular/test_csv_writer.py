import csv
import io
from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tallyport.tabular.csv_writer import (
    CsvCell,
    convert_amount_to_cell,
    create_csv_response,
    encode_csv,
    escape_text,
    unescape_text,
)


def write_and_read_row(row: list[CsvCell]) -> list[str]:
    text = b"".join(encode_csv(["Header"], [row])).decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text, newline="")))[1]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-A1", "@SUM(A1)", "\t=1", "\r=1", "  =1"])
def test_text_that_looks_like_a_formula_is_prefixed(text: str) -> None:
    assert write_and_read_row([text]) == [f"'{text}"]


def test_negative_amounts_stay_numbers() -> None:
    assert write_and_read_row([Decimal("-5.50"), -3]) == ["-5.50", "-3"]


def test_other_cells_are_written_unchanged() -> None:
    row: list[CsvCell] = ['Mug, 12" café\nblue', "00123", date(2026, 7, 1), None]
    assert write_and_read_row(row) == ['Mug, 12" café\nblue', "00123", "2026-07-01", ""]


@settings(derandomize=True)
@given(st.text(alphabet="'=+-@ \ta0"))
def test_unescape_inverts_escape(text: str) -> None:
    assert unescape_text(escape_text(text)) == text


def test_amount_cells_use_the_currency_exponent() -> None:
    cells = [convert_amount_to_cell(550, "USD"), convert_amount_to_cell(550, "JPY")]
    assert [str(cell) for cell in cells] == ["5.50", "550"]


def test_rows_are_consumed_lazily() -> None:
    rows = iter([["x" * 100]] * 10_000)
    next(encode_csv(["Header"], rows))
    assert len(list(rows)) > 9_000


def test_file_name_cannot_add_a_header() -> None:
    response = create_csv_response('a"\r\nX: é.csv', ["Header"], [])
    expected = "attachment; filename*=UTF-8''a%22%0D%0AX%3A%20%C3%A9.csv"
    assert response.headers["content-disposition"] == expected
