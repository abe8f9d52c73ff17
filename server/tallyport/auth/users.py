"""Creation of a user and their own organization at first sign-in."""

from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tallyport.models.accounts import Membership, Organization, Role, User

DEFAULT_ORGANIZATION_NAME = "My business"


def get_or_create_user(session: Session, email: str, now: datetime) -> User:
    """Return the user of `email`, who afterwards belongs to at least one organization."""
    user = session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, created_at=now)
        session.add(user)
        session.flush()
    ensure_membership(session, user, now)
    return user


def ensure_membership(session: Session, user: User, now: datetime) -> None:
    """Give `user` an organization of their own if they belong to none."""
    if session.scalar(select(exists().where(Membership.user_id == user.id))):
        return
    organization = Organization(name=DEFAULT_ORGANIZATION_NAME, created_at=now)
    session.add(organization)
    session.flush()
    session.add(
        Membership(
            organization_id=organization.id, user_id=user.id, role=Role.OWNER, created_at=now
        )
    )
    user.default_organization_id = organization.id
    session.flush()
