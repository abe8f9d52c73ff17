"""The one dependency that resolves and enforces user, organization, role and tier."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tallyport.api.dependencies import ServicesDependency
from tallyport.api.fields import RecordId
from tallyport.auth.sessions import resolve_session_token
from tallyport.errors import ForbiddenError, NotFoundError, TierRequiredError, UnauthenticatedError
from tallyport.models.accounts import Membership, Organization, Role, Tier, User
from tallyport.models.base import Base
from tallyport.services import Services

ModelT = TypeVar("ModelT", bound=Base)

_bearer_scheme = HTTPBearer(auto_error=False)

_MEMBERSHIPS = (
    select(User.email, Membership.role, Organization)
    .join(Membership, Membership.user_id == User.id)
    .join(Organization, Organization.id == Membership.organization_id)
    .where(User.id == bindparam("user_id"))
    .order_by(Organization.id.is_distinct_from(User.default_organization_id))
    .order_by(Membership.created_at)
)
_MEMBERSHIP_IN_ORGANIZATION = _MEMBERSHIPS.where(Organization.id == bindparam("organization_id"))


@dataclass(frozen=True)
class Caller:
    """The authenticated member behind a request."""

    services: Services
    session_id: UUID
    user_id: UUID
    email: str
    organization_id: int
    role: Role
    tier: Tier
    now: datetime

    def read(self) -> AbstractContextManager[Session]:
        return self.services.database.read()

    def write(self) -> AbstractContextManager[Session]:
        """Open the request's write transaction on the organization's data."""
        return self.services.database.write_organization(self.organization_id)

    @contextmanager
    def write_unversioned(self) -> Iterator[Session]:
        """Serialize the organization's writers like `write`, but keep its `data_version`.

        For writes that change no figure, such as a rate limit, and so invalidate no cache.
        """
        with self.services.database.write() as session:
            session.execute(
                select(Organization.id)
                .where(Organization.id == self.organization_id)
                .with_for_update(key_share=True)
            )
            yield session

    def get_record(self, session: Session, model: type[ModelT], record_id: object) -> ModelT:
        """Return the organization's record with that primary key, or raise 404."""
        record = session.get(model, record_id)
        if record is None or getattr(record, "organization_id") != self.organization_id:  # noqa: B009
            raise NotFoundError("record", record_id)
        return record


def resolve_caller(services: Services, token: str, organization_id: int | None) -> Caller:
    """Authenticate `token` in `organization_id`, or in the user's default organization."""
    now = services.clock.get_time()
    with services.database.read() as session:
        auth_session = resolve_session_token(services, session, token)
        statement = _MEMBERSHIPS if organization_id is None else _MEMBERSHIP_IN_ORGANIZATION
        parameters = {"user_id": auth_session.user_id, "organization_id": organization_id}
        row = session.execute(statement, parameters).first()
    if row is None:
        raise NotFoundError("organization", organization_id)
    email, role, organization = row
    return Caller(
        services=services,
        session_id=auth_session.id,
        user_id=auth_session.user_id,
        email=email,
        organization_id=organization.id,
        role=role,
        tier=organization.get_effective_tier(now),
        now=now,
    )


@dataclass(frozen=True)
class AccessRule:
    """A route's minimum role and tier."""

    role: Role
    tier: Tier

    def __call__(
        self,
        services: ServicesDependency,
        credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
        x_organization_id: Annotated[RecordId | None, Header(include_in_schema=False)] = None,
    ) -> Caller:
        if credentials is None:
            raise UnauthenticatedError("unauthenticated", "Authorization header has no token")
        caller = resolve_caller(services, credentials.credentials, x_organization_id)
        if not caller.role.includes(self.role):
            raise ForbiddenError("role_required", f"role is {caller.role}, expected {self.role}")
        if not caller.tier.includes(self.tier):
            raise TierRequiredError("tier_required", f"tier is {caller.tier}, expected {self.tier}")
        return caller


Viewer = Annotated[Caller, Depends(AccessRule(Role.VIEWER, Tier.NONE))]
Owner = Annotated[Caller, Depends(AccessRule(Role.OWNER, Tier.NONE))]
StarterViewer = Annotated[Caller, Depends(AccessRule(Role.VIEWER, Tier.STARTER))]
StarterOperator = Annotated[Caller, Depends(AccessRule(Role.OPERATOR, Tier.STARTER))]
AllInclusiveViewer = Annotated[Caller, Depends(AccessRule(Role.VIEWER, Tier.ALL_INCLUSIVE))]
AllInclusiveOperator = Annotated[Caller, Depends(AccessRule(Role.OPERATOR, Tier.ALL_INCLUSIVE))]
AllInclusiveOwner = Annotated[Caller, Depends(AccessRule(Role.OWNER, Tier.ALL_INCLUSIVE))]
