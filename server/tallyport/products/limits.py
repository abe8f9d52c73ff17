"""The accepted values of a product's editable fields, shared by the API and the import."""

from typing import Annotated

from pydantic import Field

MAX_CASE_SIZE = 100_000
MAX_UNIT_AMOUNT = 1_000_000_000
"""The largest unit cost or price limit, in minor units."""

CaseSize = Annotated[int, Field(ge=1, le=MAX_CASE_SIZE, strict=True)]
UnitAmount = Annotated[int, Field(ge=0, le=MAX_UNIT_AMOUNT, strict=True)]


def are_price_limits_valid(
    min_price: int | None, max_price: int | None, *, is_repricing_on: bool
) -> bool:
    """Return whether `0 < min_price <= max_price`. A limit may be unset unless repricing is on."""
    if min_price is None or max_price is None:
        return not is_repricing_on and min_price != 0 and max_price != 0
    return 0 < min_price <= max_price
