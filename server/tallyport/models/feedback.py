"""Feedback campaigns, and the one review request that an order can have."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base, OrganizationId


class FeedbackMethod(StrEnum):
    AMAZON_REQUEST = "amazon_request"
    CUSTOM_EMAIL = "custom_email"


class FeedbackStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    SKIPPED = "skipped"
    FAILED = "failed"


class FeedbackReason(StrEnum):
    """Why a send is deferred, skipped or failed, or how it differs from its campaign."""

    CANCELED = "canceled"
    REFUNDED = "refunded"
    REPLACEMENT = "replacement"
    WINDOW_CLOSED = "window_closed"
    ALREADY_ASKED = "already_asked"
    """Another organization that has connected the same seller has attempted a send."""
    NOT_ELIGIBLE = "not_eligible"
    AMAZON_REFUSED = "amazon_refused"
    AMAZON_UNAVAILABLE = "amazon_unavailable"
    ACCESS_DENIED = "access_denied"
    MAIL_UNAVAILABLE = "mail_unavailable"
    MAIL_REFUSED = "mail_refused"
    OUTCOME_UNKNOWN = "outcome_unknown"
    NO_ADDRESS = "no_address"
    """Amazon's request was sent in place of the campaign's email."""
    UNCONFIRMED = "unconfirmed"
    """Amazon's response was lost, and it has stopped offering the request since."""


class FeedbackCampaign(Base):
    __tablename__ = "feedback_campaigns"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    name: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    delay_days: Mapped[int]
    skips_refunded: Mapped[bool]
    method: Mapped[FeedbackMethod]
    is_sender_approved: Mapped[bool]
    is_active: Mapped[bool] = mapped_column(default=False)
    is_deleted: Mapped[bool] = mapped_column(default=False, server_default=false())
    """Set from the deletion until a job has detached the campaign's sends."""
    created_at: Mapped[datetime]
    failure_times: Mapped[dict[str, Any]] = mapped_column(default=dict)
    """The ISO time of the latest failure of each kind, which suppresses repeated pushes."""


class FeedbackSend(Base):
    """The primary key allows one row for each order.

    It names the order by Amazon's id and references neither the order nor its store, so the row
    outlives a re-import and a store that is deleted and connected again.
    """

    __tablename__ = "feedback_sends"
    __table_args__ = (
        Index("ix_feedback_sends_log", "campaign_id", "status", "updated_at", "amazon_order_id"),
        Index("ix_feedback_sends_due", "organization_id", "next_attempt_at"),
    )

    organization_id: Mapped[OrganizationId] = mapped_column(primary_key=True)
    amazon_order_id: Mapped[str] = mapped_column(primary_key=True)
    marketplace_id: Mapped[str]
    campaign_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("feedback_campaigns.id", ondelete="SET NULL")
    )
    status: Mapped[FeedbackStatus]
    reason: Mapped[FeedbackReason | None]
    method: Mapped[FeedbackMethod | None]
    """Committed before a message is sent. In a queued row it marks an unknown outcome."""
    next_attempt_at: Mapped[datetime | None]
    """Set only while the status is `queued`."""
    updated_at: Mapped[datetime]
