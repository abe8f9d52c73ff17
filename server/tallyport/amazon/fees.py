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


@dataclass(frozen=True)
class FeeEstimate:
    """The fees of one unit, as positive minor units."""

    total_amount: int
    amounts_by_type: dict[str, int]


class Money(PascalCaseModel):
    """An amount as the v0 APIs send it."""

    currency_code: str
    amount: Decimal

    @property
    def minor_units(self) -> int:
        return convert_to_minor_units(self.amount, self.currency_code)


class _FeeDetail(PascalCaseModel):
    fee_type: str
    final_fee: Money


class _Estimate(PascalCaseModel):
    total_fees_estimate: Money | None = None
    fee_detail_list: tuple[_FeeDetail, ...] = ()


class _Identifier(PascalCaseModel):
    seller_input_identifier: str | None = None


class _Result(PascalCaseModel):
    status: str = ""
    fees_estimate_identifier: _Identifier = _Identifier()
    fees_estimate: _Estimate = _Estimate()


class _FeesEstimatesResponse(RootModel[list[_Result]]):
    pass


def fetch_fee_estimates(
    client: SellerClient, queries: Sequence[FeeQuery]
) -> list[FeeEstimate | None]:
    """Estimate at most `MAX_ESTIMATE_COUNT` queries, in order. None means no estimate."""
    response = client.call_operation(
        _GET_FEES_ESTIMATES,
        "POST",
        "/products/fees/v0/feesEstimate",
        _FeesEstimatesResponse,
        body=[_build_request(str(index), query) for index, query in enumerate(queries)],
    )
    estimates = {
        result.fees_estimate_identifier.seller_input_identifier: _convert_result(result)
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


def _convert_result(result: _Result) -> FeeEstimate | None:
    estimate = result.fees_estimate
    if result.status != "Success" or estimate.total_fees_estimate is None:
        return None
    return FeeEstimate(
        estimate.total_fees_estimate.minor_units,
        {detail.fee_type: detail.final_fee.minor_units for detail in estimate.fee_detail_list},
    )
