from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from tallyport.tabular.errors import TableError, TableErrorCode
from tallyport.tabular.lines import BLOCK_BYTE_COUNT
from tallyport.tabular.table import Column, Row
from tallyport.tabular.text_table import read_text_table

COLUMNS = [Column("sku", is_required=True, is_text=True), Column("unit-value", ("value",))]


def read_rows(text: str, encoding: str = "utf-8") -> list[Row]:
    return list(read_text_table(text.encode(encoding)).iterate_rows(COLUMNS))


@pytest.mark.parametrize(
    "text",
    [
        "sku\tunit-value\nA, B\t1.5\n",
        'sku,unit-value\r\n"A, B",1.5',
        "sku;unit-value\rA, B;1,5\r",
        "sep=;\nsku;unit-value\nA, B;1,5\n",
        "Stock, by SKU\nJanuary, 2027\n\n SKU \tUnit Value\n\t\nA, B\t1.5\n\n",
        'VALUE\tnote\tsku\n1.5\t"two\nlines"\t"A, B"\n',
    ],
)
def test_layouts_give_the_same_row(text: str) -> None:
    (row,) = read_rows(text)

    assert (row.get_identifier("sku"), row.parse_amount("unit-value", "USD")) == ("A, B", 150)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("text", ["Café crème", "£5", "5,50 €"])
def test_decodes_the_encodings_that_spreadsheets_write(text: str, encoding: str) -> None:
    (row,) = read_rows(f"sku\tvalue\n{text}\t1\n", encoding)

    assert row.get_text("sku") == text


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
@pytest.mark.parametrize("offset", [BLOCK_BYTE_COUNT - 1, BLOCK_BYTE_COUNT + 1000])
def test_decodes_a_first_accent_at_or_after_the_end_of_a_block(encoding: str, offset: int) -> None:
    start = ("sku\tvalue\n" + ("A" * 999 + "\n") * 5000)[: offset - 4]

    rows = read_rows(f"{start}\nCafé crème\t1\n", encoding)

    assert rows[-1].get_text("sku") == "Café crème"


@pytest.mark.parametrize(
    ("text", "code", "line_number"),
    [
        ("\n\n", TableErrorCode.EMPTY_FILE, None),
        ("PK\3\4\0\0", TableErrorCode.UNREADABLE_FILE, None),
        ("name,value\nA,1\n", TableErrorCode.MISSING_COLUMN, None),
        ("sku,value,value\nA,1,2\n", TableErrorCode.DUPLICATE_COLUMN, 1),
        ("sku,value\nA,1\nsku,value\nA,1\n", TableErrorCode.REPEATED_HEADER, 3),
        ("sku,value\nA,1,50\n", TableErrorCode.MALFORMED_ROW, 2),
        ('sku,value\nA,1\n"B,2\nC,3\n', TableErrorCode.MALFORMED_ROW, 3),
    ],
)
def test_structural_faults_name_their_cause(
    text: str, code: TableErrorCode, line_number: int | None
) -> None:
    with pytest.raises(TableError) as raised:
        read_rows(text)

    assert (raised.value.code, raised.value.line_number) == (code, line_number)


def test_a_later_row_decides_an_ambiguous_number() -> None:
    rows = read_rows("sku;value\nA;1.234\nB;9,50\n")

    assert rows[0].parse_amount("unit-value", "EUR") == 123_400


def test_an_undecided_number_names_its_line_and_value() -> None:
    (row,) = read_rows("sku;value\nA;1.234\n")

    with pytest.raises(TableError, match=r"ambiguous_number.*line_number=2, value='1.234'"):
        row.parse_amount("unit-value", "EUR")


def test_a_later_row_decides_an_ambiguous_date() -> None:
    rows = read_rows("sku,value\nA,01/02/2026\nB,13/02/2026\n")

    assert rows[0].parse_date("unit-value") == date(2026, 2, 1)


@pytest.mark.parametrize(
    ("text", "code"),
    [
        ("01/02/2026", TableErrorCode.AMBIGUOUS_DATE),
        ("March 2026", TableErrorCode.INVALID_DATE),
        ("########", TableErrorCode.INVALID_DATE),
        ("0001-01-01", TableErrorCode.INVALID_DATE),
    ],
)
def test_an_unusable_date_is_refused(text: str, code: TableErrorCode) -> None:
    (row,) = read_rows(f"sku,value\nA,{text}\n")

    with pytest.raises(TableError, match=code):
        row.parse_date("unit-value")


@pytest.mark.parametrize(
    "text",
    [
        "2026-04-03T08:00:00Z",
        "2026-04-03 01:00:00 PDT",
        "2026-04-03 08:00",
        "03.04.2026 08:00:00 UTC",
        "Apr 3 2026 8:00 AM",
        "46115.333333333",
    ],
)
def test_time_spellings_give_the_same_instant(text: str) -> None:
    (row,) = read_rows(f"sku\tvalue\nA\t{text}\n")

    assert row.parse_time("unit-value", ZoneInfo("Asia/Tokyo")) == datetime(
        2026, 4, 3, 8, tzinfo=UTC
    )


def test_a_bare_date_stays_on_its_day_in_the_given_zone() -> None:
    (row,) = read_rows("sku,value\nA,2026-04-03\n")
    time_zone = ZoneInfo("America/Los_Angeles")

    assert row.parse_time("unit-value", time_zone) == datetime(2026, 4, 3, tzinfo=time_zone)


def test_an_identifier_that_a_spreadsheet_rounded_is_refused() -> None:
    (row,) = read_rows("sku,value\n5.01235E+12,1\n")

    with pytest.raises(TableError, match="damaged_identifier"):
        row.get_identifier("sku")
