"""Enumerations that the clients of outside services, the tables and the API share."""

from enum import StrEnum


class Region(StrEnum):
    NORTH_AMERICA = "na"
    EUROPE = "eu"
    FAR_EAST = "fe"


class Channel(StrEnum):
    FBA = "FBA"
    FBM = "FBM"


class OrderStatus(StrEnum):
    PENDING = "pending"
    UNSHIPPED = "unshipped"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELED = "canceled"


class OrderTransactionType(StrEnum):
    SHIPMENT = "shipment"
    REFUND = "refund"


class AccountTransactionCategory(StrEnum):
    """The category of a posted amount that belongs to no order line."""

    STORAGE = "storage"
    SUBSCRIPTION = "subscription"
    ADVERTISING = "advertising"
    REIMBURSEMENT = "reimbursement"
    OTHER = "other"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class AdLevel(StrEnum):
    """The granularity of an ads report."""

    CAMPAIGN = "campaign"
    KEYWORD = "keyword"
    SEARCH_TERM = "search_term"


class AppStore(StrEnum):
    APPLE = "app_store"
    GOOGLE = "google_play"


class SubscriptionState(StrEnum):
    ACTIVE = "active"
    GRACE_PERIOD = "grace_period"
    """A renewal payment failed, and the store keeps access open while it retries."""
    ON_HOLD = "on_hold"
    PAUSED = "paused"
    PENDING = "pending"
    EXPIRED = "expired"
    REVOKED = "revoked"
    REPLACED = "replaced"
    """A later purchase took over. The state is final, whatever the store reports."""

    @property
    def grants_access(self) -> bool:
        return self in (SubscriptionState.ACTIVE, SubscriptionState.GRACE_PERIOD)

    @property
    def has_ended(self) -> bool:
        return self in (
            SubscriptionState.EXPIRED,
            SubscriptionState.REVOKED,
            SubscriptionState.REPLACED,
        )
