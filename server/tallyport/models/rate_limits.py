"""Recent actions that count against an organization's rate limits."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base, OrganizationId


class RateLimitEvent(Base):
    __tablename__ = "rate_limit_events"

    id: Mapped[int] = mapped_column(primary_key=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    limit_name: Mapped[str]
    created_at: Mapped[datetime]
