"""Sign-in codes, lockouts and sessions."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base


class SignInCode(Base):
    """One code request. The row outlives its code, because rate limits count requests."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    is_used: Mapped[bool] = mapped_column(default=False)


class SignInLockout(Base):
    __tablename__ = "sign_in_lockouts"

    email: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    locked_until: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
