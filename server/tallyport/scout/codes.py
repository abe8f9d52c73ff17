"""Validation of a scanned or typed code, and its conversion to catalog identifiers."""

import re
import unicodedata
from dataclasses import dataclass
from enum import StrEnum

from tallyport.amazon.catalog import IdentifierType
from tallyport.errors import InvalidFieldError

_SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")
_ASIN_PATTERN = re.compile(r"B[0-9A-Z]{9}")
_ISBN_10_PATTERN = re.compile(r"[0-9]{9}[0-9X]")
_GTIN_PATTERN = re.compile(r"[0-9]{8}|[0-9]{12,14}")
_SHORT_CODE_LENGTH = 8
_GTIN_LENGTH = 14


class Symbology(StrEnum):
    """The barcode type that a scanner reported."""

    UPC_A = "upc_a"
    UPC_E = "upc_e"
    EAN_8 = "ean8"
    EAN_13 = "ean13"


@dataclass(frozen=True)
class Identifier:
    type: IdentifierType
    value: str


def parse_code(text: str, symbology: Symbology | None = None) -> list[Identifier]:
    """Return what `text` can identify. Eight digits without `symbology` can be two products."""
    code = _SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text)).upper()
    if _ASIN_PATTERN.fullmatch(code):
        return [Identifier("ASIN", code)]
    if _ISBN_10_PATTERN.fullmatch(code):
        # A book's ASIN is its ten-digit ISBN.
        identifiers = [Identifier("ASIN", code)] if _is_valid_isbn_10(code) else []
    elif _GTIN_PATTERN.fullmatch(code):
        gtins = _list_gtins(code, symbology)
        identifiers = [_create_identifier(gtin) for gtin in gtins if _is_valid_gtin(gtin)]
    else:
        raise InvalidFieldError("code", "invalid_product_code", "code is no UPC, EAN, ISBN or ASIN")
    if not identifiers:
        raise InvalidFieldError("code", "invalid_check_digit", f"{code} has a wrong check digit")
    return identifiers


def _list_gtins(digits: str, symbology: Symbology | None) -> list[str]:
    """Return GTIN-14 candidates. iOS reports a UPC-A as `ean13`, with or without a leading zero."""
    if len(digits) != _SHORT_CODE_LENGTH:
        return [digits.zfill(_GTIN_LENGTH)]
    candidates = []
    if symbology != Symbology.EAN_8 and digits[0] in "01":
        candidates.append(_expand_upc_e(digits))
    if symbology != Symbology.UPC_E:
        candidates.append(digits)
    return [candidate.zfill(_GTIN_LENGTH) for candidate in candidates]


def _expand_upc_e(digits: str) -> str:
    """Restore the zeros that UPC-E omits. The last data digit encodes their position."""
    number_system, data, mode, check_digit = digits[0], digits[1:6], digits[6], digits[7]
    if mode in "012":
        expanded = f"{data[:2]}{mode}0000{data[2:]}"
    elif mode in "34":
        expanded = f"{data[: int(mode)]}00000{data[int(mode) :]}"
    else:
        expanded = f"{data}0000{mode}"
    return number_system + expanded + check_digit


def _create_identifier(gtin: str) -> Identifier:
    """Return the shortest standard form, which is the one that the catalog stores."""
    if gtin.startswith("000000"):
        return Identifier("EAN", gtin[6:])
    if gtin.startswith("00"):
        return Identifier("UPC", gtin[2:])
    if gtin.startswith(("0978", "0979")):
        return Identifier("ISBN", gtin[1:])
    if gtin.startswith("0"):
        return Identifier("EAN", gtin[1:])
    return Identifier("GTIN", gtin)


def _is_valid_gtin(gtin: str) -> bool:
    return (3 * sum(map(int, gtin[::2])) + sum(map(int, gtin[1::2]))) % 10 == 0


def _is_valid_isbn_10(code: str) -> bool:
    values = (10 if character == "X" else int(character) for character in code)
    return sum(weight * value for weight, value in enumerate(values, start=1)) % 11 == 0
