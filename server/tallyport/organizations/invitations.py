"""Sending and answering invitations."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.errors import InvalidFieldError, NotFoundError, ServiceUnavailableError
from tallyport.mail import Mail, MailError, MailRefusedError
from tallyport.models.accounts import Membership, Organization, Role, User
from tallyport.models.invitations import Invitation
from tallyport.organizations.rate_limits import RateLimit, consume_rate_limit

INVITATION_LIFETIME = timedelta(days=14)
MAIL_LIMIT = RateLimit("too_many_invitations", 50, timedelta(days=1))
ROLE_DESCRIPTIONS = {
    Role.VIEWER: "a viewer, who can see sales, profit and stock",
    Role.OPERATOR: "an operator, who can see everything and edit costs, stock and prices",
}


def send_invitation(caller: Caller, email: str, role: Role) -> None:
    """Mail an invitation, then save it, so that a failed mail leaves the team unchanged.

    Inviting an address again replaces its role and restarts its lifetime.
    """
    with caller.write_unversioned() as session:
        _reject_member(session, caller, email)
        consume_rate_limit(session, caller.organization_id, MAIL_LIMIT, caller.now)
        organization_name = session.get_one(Organization, caller.organization_id).name
    try:
        caller.services.mailer.send_mail(_build_mail(caller, organization_name, email, role))
    except MailRefusedError as error:
        raise InvalidFieldError("email", "email_refused", str(error)) from error
    except MailError as error:
        raise ServiceUnavailableError("mail_unavailable", str(error)) from error
    with caller.write() as session:
        _reject_member(session, caller, email)
        key = {"organization_id": caller.organization_id, "email": email}
        invitation = session.scalar(select(Invitation).filter_by(**key)) or Invitation(**key)
        invitation.role = role
        invitation.sent_at = caller.now
        invitation.expires_at = caller.now + INVITATION_LIFETIME
        session.add(invitation)


def answer_invitation(caller: Caller, invitation_id: UUID, *, is_accepted: bool) -> int:
    """Consume the caller's invitation and return its organization's id."""
    database = caller.services.database
    with database.read() as session:
        organization_id = _get_received_invitation(session, caller, invitation_id).organization_id
    with database.write_organization(organization_id) as session:
        invitation = _get_received_invitation(session, caller, invitation_id)
        session.delete(invitation)
        if is_accepted:
            session.add(
                Membership(
                    organization_id=organization_id,
                    user_id=caller.user_id,
                    role=invitation.role,
                    created_at=caller.now,
                )
            )
            session.get_one(User, caller.user_id).default_organization_id = organization_id
    return organization_id


def _get_received_invitation(session: Session, caller: Caller, invitation_id: UUID) -> Invitation:
    invitation = session.get(Invitation, invitation_id)
    if (
        invitation is None
        or invitation.email != caller.email
        or invitation.expires_at <= caller.now
    ):
        raise NotFoundError("invitation", invitation_id)
    return invitation


def _reject_member(session: Session, caller: Caller, email: str) -> None:
    is_member = exists().where(
        Membership.organization_id == caller.organization_id,
        Membership.user_id == User.id,
        User.email == email,
    )
    if session.scalar(select(is_member)):
        raise InvalidFieldError("email", "already_member", "email belongs to a member")


def _build_mail(caller: Caller, organization_name: str, email: str, role: Role) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{caller.email} invited you to Tallyport",
        body=(
            f'{caller.email} invited you to join "{organization_name}" on Tallyport as '
            f"{ROLE_DESCRIPTIONS[role]}.\n\n"
            f"To join, sign in with {email} in the Tallyport app or at "
            f"{caller.services.settings.resolve_web_url()}\n\n"
            f"The invitation expires in {INVITATION_LIFETIME.days} days. "
            "If you did not expect it, you can ignore this email.\n"
        ),
    )
