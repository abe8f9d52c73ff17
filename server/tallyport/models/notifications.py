"""Devices, notification settings and the push outbox."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.enums import DevicePlatform
from tallyport.models.base import Base, OrganizationId, ProductId


class NotificationEvent(StrEnum):
    NEW_ORDER = "new_order"
    REPRICER_ERROR = "repricer_error"
    STOCK_RISK = "stock_risk"
    FEEDBACK_FAILURE = "feedback_failure"


class MutedEvent(Base):
    """An event that a user switched off. All others are on."""

    __tablename__ = "muted_events"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    event: Mapped[NotificationEvent] = mapped_column(primary_key=True)


class PushDevice(Base):
    """The device of one session. Signing out deletes the session and so unregisters it."""

    __tablename__ = "push_devices"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    platform: Mapped[DevicePlatform]
    token: Mapped[str] = mapped_column(unique=True)


class PushMessage(Base):
    """A notification for one device, kept until the push service accepts it."""

    __tablename__ = "push_messages"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("push_devices.session_id", ondelete="CASCADE"), index=True
    )
    event: Mapped[NotificationEvent]
    title: Mapped[str]
    body: Mapped[str]
    record_id: Mapped[str | None]
    created_at: Mapped[datetime]


class AnnouncedStockRisk(Base):
    """A SKU that was at risk at the last check, and so causes no further push."""

    __tablename__ = "announced_stock_risks"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    pool: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
