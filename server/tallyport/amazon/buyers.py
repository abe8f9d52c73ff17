"""An order's buyer. This is personal data: never store or log it."""

import re
from dataclasses import dataclass

from tallyport.amazon.client import SellerClient, encode_path_segment
from tallyport.amazon.errors import RequestRejectedError
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import CamelCaseModel

_GET_ORDER = Operation("getOrder", 0.5, 30)
_SINGLE_ADDRESS_PATTERN = re.compile(r"[\w.+-]+@[\w.-]+", re.ASCII)


@dataclass(frozen=True, repr=False)
class BuyerContact:
    relay_address: str
    first_name: str | None


class _Buyer(CamelCaseModel):
    buyer_name: str | None = None
    buyer_email: str | None = None


class _OrderWithBuyer(CamelCaseModel):
    buyer: _Buyer = _Buyer()


class _GetOrderResponse(CamelCaseModel):
    order: _OrderWithBuyer


def fetch_buyer_contact(client: SellerClient, amazon_order_id: str) -> BuyerContact | None:
    """Return None if Amazon gives no address: for FBA orders, or without the restricted role."""
    path = f"/orders/2026-01-01/orders/{encode_path_segment(amazon_order_id)}"
    try:
        response = client.call_operation(
            _GET_ORDER, "GET", path, _GetOrderResponse, query={"includedData": "BUYER"}
        )
    except RequestRejectedError:
        return None
    buyer = response.order.buyer
    if not buyer.buyer_email or not _SINGLE_ADDRESS_PATTERN.fullmatch(buyer.buyer_email):
        return None
    return BuyerContact(buyer.buyer_email, next(iter((buyer.buyer_name or "").split()), None))
