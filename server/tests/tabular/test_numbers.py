from decimal import Decimal

import pytest

from tallyport.tabular.errors import AmbiguousValueError
from tallyport.tabular.numbers import infer_decimal_separator, parse_decimal


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12", "12"),
        ("2045,30", "2045.30"),
        ("1,234.50", "1234.50"),
        ("1.234,50", "1234.50"),
        ("1\u202f234,50", "1234.50"),
        ("1'234.50", "1234.50"),
        ("1,23,456.00", "123456"),
        ("1,234,567", "1234567"),
        ("0.125", "0.125"),
        (".5", "0.5"),
        ("£12.00", "12"),
        ("12,50 €", "12.5"),
        ("USD 3.10", "3.1"),
        ("-$3.00", "-3"),
        ("(3.00)", "-3"),
        ("−3", "-3"),
        ("2.599E+01", "25.99"),
        ("2,599E+01", "25.99"),
    ],
)
def test_parses_spreadsheet_spellings(text: str, expected: str) -> None:
    assert parse_decimal(text) == Decimal(expected)


@pytest.mark.parametrize("text", ["", ".", "abc", "1.2.3", "1,2,3", "12 34", "NaN", "#REF!", "5%"])
def test_rejects_text_that_is_no_number(text: str) -> None:
    with pytest.raises(ValueError, match="is not a number"):
        parse_decimal(text)


def test_three_digits_after_one_separator_are_ambiguous() -> None:
    with pytest.raises(AmbiguousValueError):
        parse_decimal("1.234")


@pytest.mark.parametrize(
    ("texts", "expected"),
    [(["1.234", "9,50"], ","), (["1,234", "9.50"], "."), (["7"], None), (["9,5", "9.5"], None)],
)
def test_infers_the_separator_from_unambiguous_values(
    texts: list[str], expected: str | None
) -> None:
    assert infer_decimal_separator(texts) == expected
