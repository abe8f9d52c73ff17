"""Costs that the seller pays outside Amazon."""

from datetime import date
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tallyport.models.base import Base, OrganizationId


class Expense(Base):
    __tablename__ = "expenses"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    marketplace_id: Mapped[str]
    currency: Mapped[str]
    name: Mapped[str]
    amount: Mapped[int]
    is_monthly: Mapped[bool]
    first_date: Mapped[date]
    """The date of a one-off expense, or a date in a monthly expense's first month."""
    last_date: Mapped[date | None]
    """A date in a monthly expense's last month. None while it continues."""
