"""Numbers as spreadsheets spell them: `1234.5`, `1,234.50`, `1 234,50`, `£12` or `(3.00)`."""

import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal
from functools import lru_cache

from tallyport.tabular.errors import AmbiguousValueError

_MAX_TEXT_LENGTH = 40
_CURRENCY_MARK = r"(?:[A-Z]{0,2}[$£€¥₹₺]|[A-Z]{3}|zł|kr\.?|円)"
_DECORATED_NUMBER = re.compile(
    rf"(?P<leading>[-+(]?) ?{_CURRENCY_MARK}? ?(?P<inner>[-(]?)"
    r"(?P<digits>[\d.,][\d.,' ]*?)(?P<exponent>[eE][-+]?\d{1,2})?"
    rf" ?{_CURRENCY_MARK}?(?P<trailing>[-)]?)",
    re.ASCII,
)
_AMBIGUOUS_DIGITS = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
_DIGITS_BY_DECIMAL_SEPARATOR = {
    ".": re.compile(r"(\d*|[1-9]\d{0,2}([,' ]\d{2,3})*[,' ]\d{3})(\.\d*)?"),
    ",": re.compile(r"(\d*|[1-9]\d{0,2}([.' ]\d{3})+)(,\d*)?"),
}
_TYPOGRAPHIC_CHARACTERS = str.maketrans({"−": "-", "’": "'"})


def _match_number(text: str) -> re.Match[str] | None:
    if len(text) > _MAX_TEXT_LENGTH:
        return None
    normalized = unicodedata.normalize("NFKC", text).translate(_TYPOGRAPHIC_CHARACTERS)
    return _DECORATED_NUMBER.fullmatch(normalized)


def _list_possible_separators(digits: str) -> list[str]:
    return [
        separator
        for separator, pattern in _DIGITS_BY_DECIMAL_SEPARATOR.items()
        if pattern.fullmatch(digits)
    ]


@lru_cache(maxsize=8192)
def parse_decimal(text: str, decimal_separator: str | None = None) -> Decimal:
    """Parse `text`. `decimal_separator` only decides spellings such as `1,234`.

    Raises `AmbiguousValueError` for such a spelling without it, and `ValueError` for other text.
    """
    match = _match_number(text)
    separators = _list_possible_separators(match["digits"]) if match else []
    if match is None or not separators or not match["digits"].strip(".,"):
        raise ValueError(f"text={text!r} is not a number")
    digits = match["digits"]
    separator = "," if match["exponent"] and "," in digits else separators[0]
    if _AMBIGUOUS_DIGITS.fullmatch(digits) and not match["exponent"]:
        if decimal_separator is None:
            raise AmbiguousValueError(f"text={text!r} needs a decimal_separator")
        separator = decimal_separator
    whole_part, _, fraction = digits.partition(separator)
    whole_digits = re.sub(r"\D", "", whole_part)
    value = Decimal(f"{whole_digits or 0}.{fraction}{match['exponent'] or ''}")
    is_negative = match["leading"] in ("-", "(") or match["inner"] or match["trailing"]
    return -value if is_negative else value


def infer_decimal_separator(texts: Iterable[str]) -> str | None:
    """Return the decimal separator that all unambiguous numbers in `texts` agree on."""
    separators = set()
    for text in texts:
        match = _match_number(text) if "." in text or "," in text else None
        possible_separators = _list_possible_separators(match["digits"]) if match else []
        if len(possible_separators) == 1:
            separators.add(possible_separators[0])
    return separators.pop() if len(separators) == 1 else None
