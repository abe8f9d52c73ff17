"""Product Fees API v0."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from pydantic import RootModel

from tallyport.amazon.client import SellerClient
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import PascalCaseModel
from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.money import convert_to_decimal, convert_to_minor_units

MAX_ESTIMATE_COUNT = 20

_GET_FEES_ESTIMATES = Operation("getMyFeesEstimates", 0.5, 1)


@dataclass(frozen=True)
class FeeQuery:
    marketplace_id: str
    identifier_type: Literal["ASIN", "SellerSKU"]
    identifier: str
    channel: Channel
    price_amount: int


class Money(PascalCaseModel):
    """An amount as the v0 APIs send it."""

    currency_code: str
    amount: Decimal

    @property
    def minor_units(self) -> int:
        return convert_to_minor_units(self.amount, self.currency_code)


class _Estimate(PascalCaseModel):
    total_fees_estimate: Money | None = None


class _Identifier(PascalCaseModel):
    seller_input_identifier: str | None = None


class _Result(PascalCaseModel):
    status: str = ""
    fees_estimate_identifier: _Identifier = _Identifier()
    fees_estimate: _Estimate = _Estimate()


class _FeesEstimatesResponse(RootModel[list[_Result]]):
    pass


def fetch_fee_estimates(client: SellerClient, queries: Sequence[FeeQuery]) -> list[int | None]:
    """Return the total unit fee of each of at most `MAX_ESTIMATE_COUNT` queries, or None."""
    response = client.call_operation(
        _GET_FEES_ESTIMATES,
        "POST",
        "/products/fees/v0/feesEstimate",
        _FeesEstimatesResponse,
        body=[_build_request(str(index), query) for index, query in enumerate(queries)],
    )
    estimates = {
        result.fees_estimate_identifier.seller_input_identifier: _get_total_fee(result)
        for result in response.root
    }
    return [estimates.get(str(index)) for index in range(len(queries))]


def _build_request(request_id: str, query: FeeQuery) -> dict[str, object]:
    currency = MARKETPLACES_BY_ID[query.marketplace_id].currency
    price = float(convert_to_decimal(query.price_amount, currency))
    return {
        "IdType": query.identifier_type,
        "IdValue": query.identifier,
        "FeesEstimateRequest": {
            "MarketplaceId": query.marketplace_id,
            "IsAmazonFulfilled": query.channel == Channel.FBA,
            "Identifier": request_id,
            "PriceToEstimateFees": {"ListingPrice": {"CurrencyCode": currency, "Amount": price}},
        },
    }


def _get_total_fee(result: _Result) -> int | None:
    total = result.fees_estimate.total_fees_estimate
    return total.minor_units if result.status == "Success" and total is not None else None
