import io
import json
from typing import Any

import pytest
from openpyxl import Workbook

from tallyport.product_imports.files import MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT
from tests.factories import UK, Account
from tests.product_imports.import_requests import post_file, preview_file


@pytest.fixture(autouse=True)
def _add_products(owner: Account) -> None:
    owner.add_product("MUG", unit_cost=300)
    owner.add_product("00123")


def get_costs(preview: dict[str, Any]) -> dict[str, int]:
    return {change["sku"]: change["unit_cost"] for change in preview["changes"]}


def get_errors(preview: dict[str, Any]) -> list[tuple[str, int | None]]:
    return [(error["code"], error["line_number"]) for error in preview["errors"]]


@pytest.mark.parametrize(
    "content",
    [
        "SKU,Cost\nMUG,5.50\n00123,1234.5\n",
        "Seller SKU\tUnit cost\r\nMUG\t5.5\r\n00123\t1,234.50\r\n",
        "msku;COGS\nMUG;5,50\n00123;1.234,50\n",
        'SKU,Cost (USD)\nMUG,$5.50\n00123,"USD 1,234.50"\n',
        "My costs, July\n\nCost,Notes,SKU\n5.50,,MUG\n,,\n1234.50,,00123\n",
        "SKU,Cost\n mug ,5.50\n123,1234.50\nMUG,5.5\n",
        "SKU,Cost\nMUG,5.50\n00123,1234.50\n".encode("utf-16"),
    ],
    ids=["clean", "tabs", "decimal commas", "symbols", "title rows", "respelled SKUs", "UTF-16"],
)
def test_spellings_give_the_same_changes(owner: Account, content: str | bytes) -> None:
    preview = preview_file(owner, content)
    assert (get_costs(preview), preview["errors"]) == ({"MUG": 550, "00123": 123_450}, [])


def test_workbook_uses_the_worksheet_with_the_columns(owner: Account) -> None:
    workbook = Workbook()
    workbook.worksheets[0].append(["Instructions"])
    worksheet = workbook.create_sheet()
    for row in (["SKU", "Cost"], [123, 1.234]):
        worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    assert get_costs(preview_file(owner, output.getvalue())) == {"00123": 123}


@pytest.mark.parametrize("cell", ["", "-", "3.00"])
def test_blank_or_equal_cell_changes_nothing(owner: Account, cell: str) -> None:
    preview = preview_file(owner, f"SKU,Cost\nMUG,{cell}\n")
    assert (preview["changes"], preview["errors"], preview["unchanged_row_count"]) == ([], [], 1)


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("CUP;5;;;", "unknown_sku"),
        (";5;;;", "missing_value"),
        ("5.01235E+12;5;;;", "damaged_identifier"),
        ("MUG;five;;;", "invalid_number"),
        ("MUG;1,234;;;", "ambiguous_number"),
        ("MUG;-5;;;", "out_of_range"),
        ("MUG;€5;;;", "currency_mismatch"),
        ("MUG;5;-1;;", "out_of_range"),
        ("MUG;5;;0;9", "out_of_range"),
        ("MUG;5;;10;9", "invalid_price_limits"),
    ],
)
def test_invalid_row_is_listed_and_others_still_change(
    owner: Account, row: str, expected_code: str
) -> None:
    preview = preview_file(owner, f"SKU;Cost;Lead time;Min price;Max price\n{row}\n00123;2;;;\n")
    assert (get_errors(preview), get_costs(preview)) == ([(expected_code, 2)], {"00123": 200})


def test_conflicting_duplicates_are_both_excluded(owner: Account) -> None:
    preview = preview_file(owner, "SKU,Cost\nMUG,5\nMUG,6\n")
    assert get_errors(preview) == [("conflicting_duplicate", 2), ("conflicting_duplicate", 3)]
    assert preview["changes"] == []


def test_number_that_fits_two_skus_is_ambiguous(owner: Account) -> None:
    owner.add_product("0123")
    assert get_errors(preview_file(owner, "SKU,Cost\n123,5\n")) == [("ambiguous_sku", 2)]


def test_decomposed_accents_match_the_sku(owner: Account) -> None:
    owner.add_product("CAF\u00c9")
    assert get_costs(preview_file(owner, "SKU,Cost\nCAFE\u0301,5\n")) == {"CAF\u00c9": 500}


def test_currency_selects_the_store(owner: Account) -> None:
    product = owner.add_product("MUG", marketplace=UK)
    preview = preview_file(owner, "SKU,Cost\nMUG,£5\n00123,5\n", currency="GBP")
    assert [change["product_id"] for change in preview["changes"]] == [product.id]
    assert get_errors(preview) == [("not_listed", 3)]


def test_unrecognized_headers_are_offered_for_mapping(owner: Account) -> None:
    preview = preview_file(owner, "Preisliste\nArtikel;EK\nMUG;5,50\n")
    assert get_errors(preview) == [("unmapped_columns", None)]
    assert preview["headers"] == ["Artikel", "EK"]


def test_mapped_headers_are_read(owner: Account) -> None:
    mapping = json.dumps({"sku": "Artikel", "unit_cost": "EK"})
    preview = preview_file(owner, "Artikel;Cost;EK\nMUG;9;5,50\n", column_mapping=mapping)
    assert get_costs(preview) == {"MUG": 550}


def test_data_row_is_not_accepted_as_the_header(owner: Account) -> None:
    mapping = json.dumps({"sku": "MUG", "unit_cost": "5"})
    preview = preview_file(owner, "MUG,5\n00123,6\n", column_mapping=mapping)
    assert get_errors(preview) == [("missing_header", None)]


def test_unquoted_decimal_comma_rejects_the_file(owner: Account) -> None:
    preview = preview_file(owner, "SKU,Cost\n00123,2\nMUG,5,50\n")
    assert (get_errors(preview), preview["changes"]) == ([("malformed_row", 3)], [])


@pytest.mark.parametrize(
    "content",
    [b"x" * (MAX_FILE_BYTE_COUNT + 1), b"SKU,Cost\n" + b"A,1\n" * (MAX_ROW_COUNT + 1)],
    ids=["bytes", "rows"],
)
def test_file_over_a_limit_is_refused(owner: Account, content: bytes) -> None:
    assert post_file(owner, content).status_code == 413
