"""Deletion of a user and of the organizations that they own."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Table, delete, select, update
from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.auth.codes import consume_code
from tallyport.auth.users import ensure_membership
from tallyport.imports.files import get_upload_path
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.jobs.scheduling import schedule_organization_job
from tallyport.models.accounts import Membership, Organization, Role, Tier, User
from tallyport.models.auth import SignInCode, SignInLockout
from tallyport.models.billing import Subscription
from tallyport.models.invitations import Invitation
from tallyport.models.jobs import Job
from tallyport.models.report_imports import ReportImport
from tallyport.models.sql import delete_batch
from tallyport.models.stores import Store, StoreStatus
from tallyport.organizations.tables import list_tenant_tables
from tallyport.services import Services

BATCH_ROW_COUNT = 5000
BATCHES_PER_STEP = 3


def delete_user(caller: Caller, code: str) -> Sequence[int]:
    """Delete the user. Return the ids of their organizations, closed and scheduled for a purge."""
    services = caller.services
    consume_code(services, caller.email, code)
    with services.database.write() as session:
        organization_ids = session.scalars(
            select(Membership.organization_id).filter_by(user_id=caller.user_id, role=Role.OWNER)
        ).all()
        session.execute(delete(User).where(User.id == caller.user_id))
        for model in (SignInCode, SignInLockout, Invitation):
            session.execute(delete(model).filter_by(email=caller.email))
        for organization_id in organization_ids:
            _close_organization(session, organization_id, caller.now)
    return organization_ids


def purge_organization(services: Services, organization_id: int) -> bool:
    """Delete a bounded number of the organization's rows. Return whether none is left.

    Rows go in batches, because one cascading delete would block all writers for its duration.
    """
    _delete_uploaded_files(services, organization_id)
    full_batch_count = 0
    for table in reversed(list_tenant_tables()):
        if table.name == Job.__tablename__:
            continue
        while _delete_batch(services, table, organization_id) == BATCH_ROW_COUNT:
            full_batch_count += 1
            if full_batch_count == BATCHES_PER_STEP:
                return False
    with services.database.write() as session:
        # The cascade also deletes the purge job.
        session.execute(delete(Organization).where(Organization.id == organization_id))
    return True


def run_purge_step(job: JobContext) -> datetime | None:
    is_complete = purge_organization(job.services, job.organization_id)
    return None if is_complete else job.services.clock.get_time()


PURGE_ORGANIZATION_JOB = JobDefinition("purge_organization", run_purge_step, JobQueue.BULK)


def _close_organization(session: Session, organization_id: int, now: datetime) -> None:
    """End all access and all automation, so that nothing adds rows during the purge."""
    session.execute(
        update(Organization)
        .where(Organization.id == organization_id)
        .values(tier=Tier.NONE, granted_tier=Tier.NONE)
    )
    staff = session.scalars(
        select(User).join(Membership).where(Membership.organization_id == organization_id)
    ).all()
    for model in (Membership, Invitation, Subscription, Job):
        session.execute(delete(model).filter_by(organization_id=organization_id))
    session.execute(
        update(Store)
        .filter_by(organization_id=organization_id)
        .values(status=StoreStatus.REVOKED, encrypted_refresh_token=None)
    )
    for user in staff:
        ensure_membership(session, user, now)
    schedule_organization_job(session, PURGE_ORGANIZATION_JOB.name, organization_id, now)


def _delete_uploaded_files(services: Services, organization_id: int) -> None:
    with services.database.read() as session:
        statement = select(ReportImport.id).filter_by(organization_id=organization_id)
        for import_id in session.scalars(statement):
            get_upload_path(services.settings, import_id).unlink(missing_ok=True)


def _delete_batch(services: Services, table: Table, organization_id: int) -> int:
    with services.database.write() as session:
        is_owned = table.c.organization_id == organization_id
        return delete_batch(session, table, is_owned, BATCH_ROW_COUNT)
