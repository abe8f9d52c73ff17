"""The version of an organization's corrected orders.

Some caches outlive new orders by comparing sums of the daily totals. A re-import that changes a
stored line's product, quantity, date or channel can leave those sums equal, so they also compare
this version.
"""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tallyport.models.accounts import Organization


def read_correction_version(session: Session, organization_id: int) -> int:
    statement = select(Organization.correction_version).where(Organization.id == organization_id)
    return session.connection().execute(statement).scalar_one()


def increment_correction_version(session: Session, organization_id: int) -> None:
    session.execute(
        update(Organization)
        .where(Organization.id == organization_id)
        .values(correction_version=Organization.correction_version + 1)
    )
