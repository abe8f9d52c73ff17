"""Users, organizations and sessions."""

from uuid import UUID

from tallyport.auth.sessions import create_session_token
from tallyport.auth.users import get_or_create_user
from tallyport.models.accounts import Membership, Organization, Role, Tier, User
from tallyport.services import Services


def create_organization(services: Services, owner_email: str, name: str, tier: Tier) -> int:
    """Return the id of the organization of `owner_email`, creating both if needed."""
    with services.database.write() as session:
        owner = get_or_create_user(session, owner_email, services.clock.get_time())
        organization = session.get_one(Organization, owner.default_organization_id)
        organization.name, organization.granted_tier = name, tier
        return organization.id


def create_member(services: Services, organization_id: int, email: str, role: Role) -> None:
    now = services.clock.get_time()
    with services.database.write() as session:
        user = User(email=email, created_at=now, default_organization_id=organization_id)
        session.add(user)
        session.flush()
        session.add(
            Membership(organization_id=organization_id, user_id=user.id, role=role, created_at=now)
        )


def sign_in_user(services: Services, email: str) -> tuple[UUID, str]:
    """Return the user's id and a new session token."""
    with services.database.write() as session:
        user = get_or_create_user(session, email, services.clock.get_time())
        return user.id, create_session_token(services, session, user.id)
