"""Requests and responses of the store routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import BaseModel, StringConstraints

from tallyport.api.fields import MarketplaceId, RequestModel
from tallyport.enums import Region
from tallyport.models.stores import StoreErrorCode, StoreStatus

UrlText = Annotated[str, StringConstraints(min_length=1, max_length=2000, pattern=r"^[!-~]+$")]


class CallbackError(StrEnum):
    """The `error` parameter of a return link."""

    DENIED = "denied"
    EXPIRED = "expired"
    AMAZON_UNAVAILABLE = "amazon_unavailable"
    WRONG_REGION = "wrong_region"
    NO_AD_PROFILES = "no_ad_profiles"


class StoreRenewal(RequestModel):
    """The parameters with which Amazon opens the login URI."""

    amazon_callback_uri: UrlText
    amazon_state: UrlText


class ConnectStoreRequest(RequestModel):
    region: Region
    marketplace_id: MarketplaceId | None = None
    """Selects the Seller Central site. The default is the store's or the region's main one."""
    return_url: UrlText
    renewal: StoreRenewal | None = None


class ConnectStoreResponse(BaseModel):
    authorization_url: str


class ConfirmStoreRequest(RequestModel):
    code: UrlText


class StoreBackfill(BaseModel):
    completed_count: int
    total_count: int
    has_recent_orders: bool
    is_complete: bool


class StoreResponse(BaseModel):
    id: int
    region: Region
    name: str | None
    seller_id: str | None
    source: Literal["amazon", "upload"]
    status: StoreStatus
    error_code: StoreErrorCode | None
    marketplace_ids: list[str]
    last_sync_at: datetime | None
    reauthorization_due_at: datetime | None
    backfill: StoreBackfill | None


class StoreListResponse(BaseModel):
    stores: list[StoreResponse]
    can_connect: bool
    """False if the server has no Amazon application, so that only uploads work."""
