"""The members of an organization, as its owner manages them."""

from uuid import UUID

from sqlalchemy import Table, delete, select
from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.auth.users import ensure_membership
from tallyport.errors import ConflictError
from tallyport.models.accounts import Membership, Role, User
from tallyport.models.invitations import Invitation
from tallyport.organizations.schemas import StaffRole, Team, TeamInvitation, TeamMember
from tallyport.organizations.tables import list_tenant_tables


def load_team(session: Session, caller: Caller) -> Team:
    members = session.execute(
        select(User, Membership.role)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.organization_id == caller.organization_id)
        .order_by(Membership.role != Role.OWNER, User.email)
    )
    invitations = session.scalars(
        select(Invitation)
        .filter_by(organization_id=caller.organization_id)
        .order_by(Invitation.email)
    )
    return Team(
        members=[
            TeamMember(user_id=user.id, email=user.email, name=user.name, role=role)
            for user, role in members
        ],
        invitations=[
            TeamInvitation(
                id=invitation.id,
                email=invitation.email,
                role=StaffRole(invitation.role),
                sent_at=invitation.sent_at,
                expires_at=invitation.expires_at,
                is_expired=invitation.expires_at <= caller.now,
            )
            for invitation in invitations
        ],
    )


def change_role(session: Session, caller: Caller, user_id: UUID, role: StaffRole) -> None:
    _get_staff_membership(session, caller, user_id).role = Role(role)


def remove_membership(session: Session, caller: Caller, user_id: UUID) -> None:
    """Remove the member, with their personal rows in the organization, such as favourites."""
    membership = _get_staff_membership(session, caller, user_id)
    session.expunge(membership)
    for table in filter(_has_personal_rows, reversed(list_tenant_tables())):
        session.execute(
            delete(table).where(
                table.c.organization_id == caller.organization_id, table.c.user_id == user_id
            )
        )
    user = session.get_one(User, user_id)
    if user.default_organization_id == caller.organization_id:
        user.default_organization_id = None
    ensure_membership(session, user, caller.now)


def _has_personal_rows(table: Table) -> bool:
    """Return whether the table's rows are deleted with their user, as memberships are."""
    return "user_id" in table.c and any(
        key.ondelete == "CASCADE" for key in table.c.user_id.foreign_keys
    )


def _get_staff_membership(session: Session, caller: Caller, user_id: UUID) -> Membership:
    membership = caller.get_record(session, Membership, (caller.organization_id, user_id))
    if membership.role is Role.OWNER:
        raise ConflictError("owner_not_editable", "the owner cannot be changed or removed")
    return membership
