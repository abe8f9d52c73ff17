"""Validation of Amazon's JSON responses, and the wire format of times."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel, to_pascal

from tallyport.amazon.errors import InvalidResponseError
from tallyport.money import convert_to_minor_units

Model = TypeVar("Model", bound=BaseModel)


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)


class PascalCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal, frozen=True)


class CamelCaseMoney(CamelCaseModel):
    amount: Decimal
    currency_code: str

    @property
    def minor_units(self) -> int:
        return convert_to_minor_units(self.amount, self.currency_code)


class Pagination(CamelCaseModel):
    next_token: str | None = None


class ErrorEntry(CamelCaseModel):
    code: str = ""
    message: str = ""
    details: str | None = None


class _ErrorBody(CamelCaseModel):
    errors: list[ErrorEntry]


def parse_response(response: httpx.Response, model: type[Model]) -> Model:
    """Validate the body against `model`. Errors name fields but no values, which may be private."""
    try:
        return model.model_validate(response.json(parse_float=Decimal))
    except ValidationError as error:
        locations = [".".join(map(str, entry["loc"])) for entry in error.errors()[:5]]
        raise InvalidResponseError(f"{model.__name__} has invalid fields: {locations}") from None
    except ValueError as error:
        raise InvalidResponseError(f"{model.__name__} is not valid JSON") from error


def parse_error(response: httpx.Response) -> ErrorEntry:
    """Return the first entry of an error body, or an empty entry if the body has another shape."""
    try:
        return parse_response(response, _ErrorBody).errors[0]
    except (InvalidResponseError, IndexError):
        return ErrorEntry()


def format_time(instant: datetime) -> str:
    return instant.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")
