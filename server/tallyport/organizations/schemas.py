from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from tallyport.api.fields import Email, Name, RecordId, RequestModel
from tallyport.models.accounts import Role, Tier


class StaffRole(StrEnum):
    VIEWER = Role.VIEWER.value
    OPERATOR = Role.OPERATOR.value


class OrganizationSummary(BaseModel):
    id: int
    name: str
    role: Role
    tier: Tier
    owner_email: str
    member_count: int
    has_renewing_subscription: bool


class ReceivedInvitation(BaseModel):
    id: UUID
    organization_name: str
    owner_email: str
    role: StaffRole


class Profile(BaseModel):
    email: str
    name: str | None
    web_url: str
    organizations: list[OrganizationSummary]
    invitations: list[ReceivedInvitation]


class ProfileUpdate(RequestModel):
    """Only the fields that are present change. A null `name` clears it."""

    name: Name | None = None
    default_organization_id: RecordId | None = None


class OrganizationUpdate(RequestModel):
    name: Name


class AcceptedInvitation(BaseModel):
    organization_id: int


class TeamMember(BaseModel):
    user_id: UUID
    email: str
    name: str | None
    role: Role


class TeamInvitation(BaseModel):
    id: UUID
    email: str
    role: StaffRole
    sent_at: datetime
    expires_at: datetime
    is_expired: bool


class Team(BaseModel):
    members: list[TeamMember]
    invitations: list[TeamInvitation]


class InvitationRequest(RequestModel):
    email: Email
    role: StaffRole


class MemberUpdate(RequestModel):
    role: StaffRole


class AccountDeletionRequest(RequestModel):
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]
