from uuid import UUID

from fastapi import APIRouter, BackgroundTasks
from fastapi.responses import StreamingResponse

from tallyport.auth.access import Owner, Viewer
from tallyport.models.accounts import Organization, Role
from tallyport.models.invitations import Invitation
from tallyport.organizations.data_export import EXPORT_LIMIT, stream_archive
from tallyport.organizations.deletion import delete_user, purge_organization
from tallyport.organizations.invitations import answer_invitation, send_invitation
from tallyport.organizations.profile import apply_profile_update, load_profile
from tallyport.organizations.rate_limits import consume_rate_limit
from tallyport.organizations.schemas import (
    AcceptedInvitation,
    AccountDeletionRequest,
    InvitationRequest,
    MemberUpdate,
    OrganizationUpdate,
    Profile,
    ProfileUpdate,
    Team,
)
from tallyport.organizations.team import change_role, load_team, remove_membership

router = APIRouter(tags=["account"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.get("/account")
def get_profile(caller: Viewer) -> Profile:
    with caller.read() as session:
        return load_profile(session, caller)


@router.put("/account", status_code=204)
def update_profile(body: ProfileUpdate, caller: Viewer) -> None:
    with caller.services.database.write() as session:
        apply_profile_update(session, caller, body)


@router.post("/account/deletion", status_code=204)
def delete_account(body: AccountDeletionRequest, caller: Viewer, tasks: BackgroundTasks) -> None:
    """Delete the caller and the organizations that they own. `code` is a fresh sign-in code."""
    for organization_id in delete_user(caller, body.code):
        # The response must reach the app before its live connection reports a revoked session.
        tasks.add_task(purge_organization, caller.services, organization_id)


@router.post("/account/invitations/{invitation_id}/accept")
def accept_invitation(invitation_id: UUID, caller: Viewer) -> AcceptedInvitation:
    organization_id = answer_invitation(caller, invitation_id, is_accepted=True)
    return AcceptedInvitation(organization_id=organization_id)


@router.post("/account/invitations/{invitation_id}/decline", status_code=204)
def decline_invitation(invitation_id: UUID, caller: Viewer) -> None:
    answer_invitation(caller, invitation_id, is_accepted=False)


@router.put("/organization", status_code=204)
def update_organization(body: OrganizationUpdate, caller: Owner) -> None:
    with caller.write() as session:
        session.get_one(Organization, caller.organization_id).name = body.name


@router.post("/organization/leave", status_code=204)
def leave_organization(caller: Viewer) -> None:
    """End the caller's own staff membership. The owner cannot leave."""
    with caller.write() as session:
        remove_membership(session, caller, caller.user_id)


@router.get("/organization/export", response_class=ZipResponse)
def export_organization(caller: Owner) -> ZipResponse:
    with caller.write_unversioned() as session:
        consume_rate_limit(session, caller.organization_id, EXPORT_LIMIT, caller.now)
    file_name = f"tallyport-data-{caller.now.date()}.zip"
    return ZipResponse(
        stream_archive(caller.services.database, caller.organization_id),
        headers={
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Cache-Control": "no-store",
        },
    )


@router.get("/team")
def get_team(caller: Owner) -> Team:
    with caller.read() as session:
        return load_team(session, caller)


@router.post("/team/invitations", status_code=204)
def invite_member(body: InvitationRequest, caller: Owner) -> None:
    send_invitation(caller, body.email, Role(body.role))


@router.post("/team/invitations/{invitation_id}/resend", status_code=204)
def resend_invitation(invitation_id: UUID, caller: Owner) -> None:
    with caller.read() as session:
        invitation = caller.get_record(session, Invitation, invitation_id)
    send_invitation(caller, invitation.email, invitation.role)


@router.delete("/team/invitations/{invitation_id}", status_code=204)
def revoke_invitation(invitation_id: UUID, caller: Owner) -> None:
    with caller.write() as session:
        session.delete(caller.get_record(session, Invitation, invitation_id))


@router.put("/team/members/{user_id}", status_code=204)
def update_member(user_id: UUID, body: MemberUpdate, caller: Owner) -> None:
    with caller.write() as session:
        change_role(session, caller, user_id, body.role)


@router.delete("/team/members/{user_id}", status_code=204)
def remove_member(user_id: UUID, caller: Owner) -> None:
    with caller.write() as session:
        remove_membership(session, caller, user_id)
