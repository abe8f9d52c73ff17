"""Enumerations that the Amazon client, the tables and the API share."""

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
