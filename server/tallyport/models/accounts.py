"""Users, organizations and the memberships that link them."""

import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base, OrganizationId


class Role(StrEnum):
    """Members are declared in ascending order of permission."""

    VIEWER = "viewer"
    OPERATOR = "operator"
    OWNER = "owner"

    def includes(self, other: "Role") -> bool:
        return list(Role).index(self) >= list(Role).index(other)


class Tier(StrEnum):
    """Members are declared in ascending order of features."""

    NONE = "none"
    STARTER = "starter"
    ALL_INCLUSIVE = "all_inclusive"

    def includes(self, other: "Tier") -> bool:
        return list(Tier).index(self) >= list(Tier).index(other)


class Organization(Base):
    __tablename__ = "organizations"
    __table_args__ = ({"sqlite_autoincrement": True},)

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    created_at: Mapped[datetime]
    tier: Mapped[Tier] = mapped_column(default=Tier.NONE)
    """The tier of the app store subscription."""
    tier_expires_at: Mapped[datetime | None]
    granted_tier: Mapped[Tier] = mapped_column(default=Tier.NONE)
    """The tier that `tallyport grant-tier` set. It does not expire."""
    billing_token: Mapped[UUID] = mapped_column(default=uuid4, unique=True)
    buyer_key_secret: Mapped[str] = mapped_column(default=lambda: secrets.token_hex(32))
    data_version: Mapped[int] = mapped_column(default=0)
    """Incremented by every transaction that changes the organization's data."""
    catalog_version: Mapped[int] = mapped_column(default=0)
    """Incremented by the transactions that change products, costs, stock, suppliers or plans."""
    correction_version: Mapped[int] = mapped_column(default=0, server_default="0")
    """Incremented when a re-import changes a line's product, quantity, date or channel."""
    totals_reset_version: Mapped[int] = mapped_column(default=0)
    """The latest `data_version` at which rows of `daily_totals` were deleted."""

    def get_effective_tier(self, now: datetime) -> Tier:
        is_expired = self.tier_expires_at is not None and self.tier_expires_at <= now
        if is_expired or self.granted_tier.includes(self.tier):
            return self.granted_tier
        return self.tier


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None]
    created_at: Mapped[datetime]
    default_organization_id: Mapped[int | None] = mapped_column(
        ForeignKey("organizations.id", ondelete="SET NULL")
    )


class Membership(Base):
    __tablename__ = "memberships"

    organization_id: Mapped[OrganizationId] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    created_at: Mapped[datetime]
