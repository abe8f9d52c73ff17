"""The fields and the rows of an ads report."""

import datetime
from collections.abc import Iterator
from decimal import Decimal
from typing import IO

from pydantic import BaseModel, ConfigDict, Field, TypeAdapter, ValidationError

from tallyport.amazon.errors import InvalidResponseError
from tallyport.enums import AdLevel

_CAMPAIGN_FIELDS = (
    *("date.value", "country.code", "budgetCurrency.value", "campaign.id", "campaign.name"),
    *("metric.impressions", "metric.clicks", "metric.totalCost", "metric.sales"),
)
_KEYWORD_FIELDS = (
    *_CAMPAIGN_FIELDS,
    *("adGroupTarget.id", "targeting.value", "targetingMatchType.value"),
)
FIELDS_BY_LEVEL = {
    AdLevel.CAMPAIGN: _CAMPAIGN_FIELDS,
    AdLevel.KEYWORD: _KEYWORD_FIELDS,
    AdLevel.SEARCH_TERM: (*_KEYWORD_FIELDS, "searchTerm.value"),
}


class ReportRow(BaseModel):
    """Ids arrive as numbers or strings and are kept as strings. A null metric is unknown."""

    model_config = ConfigDict(coerce_numbers_to_str=True)

    date: datetime.date = Field(alias="date.value")
    country_code: str = Field(alias="country.code")
    currency: str = Field(alias="budgetCurrency.value")
    campaign_id: str = Field(alias="campaign.id")
    campaign_name: str | None = Field(alias="campaign.name")
    keyword_id: str | None = Field(None, alias="adGroupTarget.id")
    keyword_text: str | None = Field(None, alias="targeting.value")
    match_type: str | None = Field(None, alias="targetingMatchType.value")
    search_term: str | None = Field(None, alias="searchTerm.value")
    impression_count: int | None = Field(alias="metric.impressions")
    click_count: int | None = Field(alias="metric.clicks")
    spend: Decimal | None = Field(alias="metric.totalCost")
    sales: Decimal | None = Field(alias="metric.sales")


_ROW_ARRAY = TypeAdapter(list[ReportRow])


def parse_rows(document: IO[bytes]) -> Iterator[ReportRow]:
    """Parse a JSON array or JSON lines. Amazon does not document which one it writes."""
    is_array = document.read(1024).lstrip().startswith(b"[")
    document.seek(0)
    try:
        if is_array:
            yield from _ROW_ARRAY.validate_json(document.read())
        else:
            yield from (ReportRow.model_validate_json(line) for line in document if line.strip())
    except ValidationError as error:
        location = error.errors()[0]["loc"]
        raise InvalidResponseError(f"The ads report is invalid at {location}") from None
