"""Validates and renders the template of a campaign's email."""

import re

from pydantic import BaseModel

from tallyport.errors import InvalidFieldError
from tallyport.mail import Mail

FALLBACK_FIRST_NAME = "there"

_PLACEHOLDER_PATTERN = re.compile(r"\{+[^{}]*\}+")


class PlaceholderValues(BaseModel):
    buyer_first_name: str
    product_name: str
    order_id: str


_PLACEHOLDERS = frozenset(f"{{{name}}}" for name in PlaceholderValues.model_fields)


def validate_template(subject: str, body: str) -> None:
    """Raise 422 for the first field that has an unknown placeholder."""
    for field, text in (("subject", subject), ("body", body)):
        if unknown := sorted(set(_PLACEHOLDER_PATTERN.findall(text)) - _PLACEHOLDERS):
            detail = f"{field} has unknown placeholders: {', '.join(unknown)}"
            raise InvalidFieldError(field, "unknown_placeholder", detail)


def render_mail(recipient: str, subject: str, body: str, values: PlaceholderValues) -> Mail:
    """Substitute in one pass, so that a placeholder inside a value stays text."""

    def get_value(match: re.Match[str]) -> str:
        return " ".join(getattr(values, match[0].strip("{}")).split())

    return Mail(
        recipient,
        _PLACEHOLDER_PATTERN.sub(get_value, subject),
        _PLACEHOLDER_PATTERN.sub(get_value, body),
    )
