"""Solicitations API v1: Amazon's own request for a review and seller feedback."""

from pydantic import Field

from tallyport.amazon.client import SellerClient, encode_path_segment
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import CamelCaseModel

_GET_ACTIONS = Operation("getSolicitationActionsForOrder", 1, 5)
_CREATE_SOLICITATION = Operation(
    "createProductReviewAndSellerFeedbackSolicitation", 1, 5, is_repeatable=False
)
_ACTION_NAME = "productReviewAndSellerFeedback"


class _Action(CamelCaseModel):
    name: str = ""


class _Links(CamelCaseModel):
    actions: tuple[_Action, ...] = ()


class _ActionsResponse(CamelCaseModel):
    links: _Links = Field(default=_Links(), alias="_links")


class _SolicitationResponse(CamelCaseModel):
    pass


def fetch_review_eligibility(
    client: SellerClient, marketplace_id: str, amazon_order_id: str
) -> bool:
    """Return whether Amazon offers a review request for the order now. False can be temporary."""
    response = client.call_operation(
        _GET_ACTIONS,
        "GET",
        _build_order_path(amazon_order_id),
        _ActionsResponse,
        query={"marketplaceIds": marketplace_id},
    )
    return any(action.name == _ACTION_NAME for action in response.links.actions)


def create_review_request(client: SellerClient, marketplace_id: str, amazon_order_id: str) -> None:
    client.call_operation(
        _CREATE_SOLICITATION,
        "POST",
        f"{_build_order_path(amazon_order_id)}/solicitations/{_ACTION_NAME}",
        _SolicitationResponse,
        query={"marketplaceIds": marketplace_id},
    )


def _build_order_path(amazon_order_id: str) -> str:
    return f"/solicitations/v1/orders/{encode_path_segment(amazon_order_id)}"
