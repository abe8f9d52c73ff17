"""Snoozed "Needs attention" items."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base, OrganizationId


class AttentionSnooze(Base):
    __tablename__ = "attention_snoozes"

    organization_id: Mapped[OrganizationId] = mapped_column(primary_key=True)
    item_key: Mapped[str] = mapped_column(primary_key=True)
    snoozed_until: Mapped[datetime]
