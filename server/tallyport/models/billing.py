"""App store subscriptions and the organizations that they are bound to."""

from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.enums import AppStore, SubscriptionState
from tallyport.models.accounts import Tier
from tallyport.models.base import Base, OrganizationId


class Subscription(Base):
    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("app_store", "external_id"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    app_store: Mapped[AppStore]
    external_id: Mapped[str]
    """Apple's original transaction ID or Google's purchase token."""
    tier: Mapped[Tier]
    state: Mapped[SubscriptionState]
    expires_at: Mapped[datetime | None]
    auto_renews: Mapped[bool]
    is_sandbox: Mapped[bool]
    verified_at: Mapped[datetime]
    next_verification_at: Mapped[datetime | None] = mapped_column(index=True)


class ProcessedNotification(Base):
    """The ID of an app store notification, kept to recognize a repeated delivery."""

    __tablename__ = "processed_billing_notifications"

    app_store: Mapped[AppStore] = mapped_column(primary_key=True)
    notification_id: Mapped[str] = mapped_column(primary_key=True)
    processed_at: Mapped[datetime] = mapped_column(index=True)
