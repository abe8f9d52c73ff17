"""Invitations to join an organization."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.accounts import Role
from tallyport.models.base import Base, OrganizationId


class Invitation(Base):
    """An open invitation. It holds no secret: signing in with `email` is the proof."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("organization_id", "email"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[OrganizationId]
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
