"""The signed-in user's profile and organizations."""

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session, aliased

from tallyport.auth.access import Caller
from tallyport.enums import SubscriptionState
from tallyport.errors import NotFoundError
from tallyport.models.accounts import Membership, Organization, Role, User
from tallyport.models.billing import Subscription
from tallyport.models.invitations import Invitation
from tallyport.organizations.schemas import (
    OrganizationSummary,
    Profile,
    ProfileUpdate,
    ReceivedInvitation,
    StaffRole,
)

_member = aliased(Membership)
_OWNER_EMAIL = (
    select(User.email)
    .join(_member, _member.user_id == User.id)
    .where(_member.organization_id == Organization.id, _member.role == Role.OWNER)
    .limit(1)
    .scalar_subquery()
)


def load_profile(session: Session, caller: Caller) -> Profile:
    user = session.get_one(User, caller.user_id)
    return Profile(
        email=user.email,
        name=user.name,
        web_url=caller.services.settings.resolve_web_url(),
        organizations=_list_organizations(session, caller),
        invitations=_list_received_invitations(session, caller),
    )


def apply_profile_update(session: Session, caller: Caller, changes: ProfileUpdate) -> None:
    user = session.get_one(User, caller.user_id)
    if "name" in changes.model_fields_set:
        user.name = changes.name
    organization_id = changes.default_organization_id
    if organization_id is not None:
        if session.get(Membership, (organization_id, user.id)) is None:
            raise NotFoundError("record", organization_id)
        user.default_organization_id = organization_id


def _list_organizations(session: Session, caller: Caller) -> list[OrganizationSummary]:
    member_count = select(func.count()).where(_member.organization_id == Organization.id)
    is_renewing = exists().where(
        Subscription.organization_id == Organization.id,
        Subscription.auto_renews,
        Subscription.state.in_([state for state in SubscriptionState if not state.has_ended]),
    )
    rows = session.execute(
        select(
            Organization, Membership.role, _OWNER_EMAIL, member_count.scalar_subquery(), is_renewing
        )
        .join(Membership, Membership.organization_id == Organization.id)
        .where(Membership.user_id == caller.user_id)
        .order_by(Membership.created_at, Organization.id)
    )
    return [
        OrganizationSummary(
            id=organization.id,
            name=organization.name,
            role=role,
            tier=organization.get_effective_tier(caller.now),
            owner_email=owner_email,
            member_count=count,
            has_renewing_subscription=has_renewing_subscription and role is Role.OWNER,
        )
        for organization, role, owner_email, count, has_renewing_subscription in rows
    ]


def _list_received_invitations(session: Session, caller: Caller) -> list[ReceivedInvitation]:
    rows = session.execute(
        select(Invitation, Organization.name, _OWNER_EMAIL)
        .join(Organization, Organization.id == Invitation.organization_id)
        .where(Invitation.email == caller.email, Invitation.expires_at > caller.now)
        .order_by(Invitation.sent_at)
    )
    return [
        ReceivedInvitation(
            id=invitation.id,
            organization_name=organization_name,
            owner_email=owner_email,
            role=StaffRole(invitation.role),
        )
        for invitation, organization_name, owner_email in rows
    ]
