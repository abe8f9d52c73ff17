"""Sellers API v1."""

from dataclasses import dataclass

from tallyport.amazon.client import SellerClient
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import CamelCaseModel
from tallyport.marketplaces import MARKETPLACES_BY_ID

_GET_PARTICIPATIONS = Operation("getMarketplaceParticipations", 0.016, 15)


@dataclass(frozen=True)
class Participation:
    marketplace_id: str
    store_name: str | None


class _Marketplace(CamelCaseModel):
    id: str


class _ParticipationState(CamelCaseModel):
    is_participating: bool


class _Entry(CamelCaseModel):
    marketplace: _Marketplace
    participation: _ParticipationState
    store_name: str | None = None


class _ParticipationsResponse(CamelCaseModel):
    payload: list[_Entry]


def fetch_participations(client: SellerClient) -> list[Participation]:
    """Return the storefronts in which the seller participates, without undocumented ids."""
    response = client.call_operation(
        _GET_PARTICIPATIONS, "GET", "/sellers/v1/marketplaceParticipations", _ParticipationsResponse
    )
    return [
        Participation(entry.marketplace.id, entry.store_name)
        for entry in response.payload
        if entry.participation.is_participating and entry.marketplace.id in MARKETPLACES_BY_ID
    ]
