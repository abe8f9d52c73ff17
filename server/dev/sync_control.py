"""Runs the production sync without the waits that real Amazon needs."""

import time
from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, and_, exists, or_, select, update

from dev.context import DevContext
from dev.fake_amazon.seller import Seller
from tallyport.errors import NotFoundError
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.jobs import Job
from tallyport.models.store_sync import ReportRequest
from tallyport.models.stores import Store
from tallyport.services import Services
from tallyport.store_sync import report_queue
from tallyport.store_sync.store_jobs import SyncJobName, schedule_store_job
from tallyport.stores.lifecycle import activate_store

_TIMEOUT_SECONDS = 300
_POLL_INTERVAL_SECONDS = 0.02

_IS_WAITING_REPORT = and_(~ReportRequest.is_complete, ReportRequest.failure_count == 0)


def connect_seller(context: DevContext, organization_id: int, seller: Seller) -> int:
    """Do what a confirmed authorization does, and return the store's id."""
    services = context.services
    region = MARKETPLACES_BY_ID[seller.marketplace_ids[0]].region
    encrypted_token = services.cipher.encrypt_text(seller.refresh_token)
    now = services.clock.get_time()
    with services.database.write_organization(organization_id) as session:
        return activate_store(session, organization_id, region, seller.id, encrypted_token, now).id


def get_seller(context: DevContext, organization_id: int) -> Seller:
    is_connected = and_(Store.organization_id == organization_id, Store.seller_id.is_not(None))
    with context.services.database.read() as session:
        seller_id = session.scalar(select(Store.seller_id).where(is_connected))
    if seller_id not in context.fakes.amazon.sellers:
        raise NotFoundError("fake_seller", seller_id)
    return context.fakes.amazon.sellers[seller_id]


def backdate_authorization(context: DevContext, organization_id: int, latest: datetime) -> None:
    """Let an order that is dated after `latest` count as new, so that it sends a push."""
    is_later = and_(Store.organization_id == organization_id, Store.authorized_at > latest)
    with context.services.database.write() as session:
        session.execute(update(Store).where(is_later).values(authorized_at=latest))


def expedite_reports(services: Services, organization_id: int | None = None) -> bool:
    """Make waiting report requests due, except failed ones. Return whether there were any."""
    now = services.clock.get_time()
    condition = and_(_IS_WAITING_REPORT, ReportRequest.next_attempt_at > now)
    if organization_id is not None:
        condition &= ReportRequest.organization_id == organization_id
    with services.database.read() as session:
        store_ids = session.scalars(select(ReportRequest.store_id).where(condition)).all()
    if not store_ids:
        return False
    with services.database.write() as session:
        session.execute(update(ReportRequest).where(condition).values(next_attempt_at=now))
        for store in session.scalars(select(Store).where(Store.id.in_(store_ids))).all():
            schedule_store_job(session, store, SyncJobName.REPORTS, now)
    return True


def run_jobs_now(context: DevContext, organization_id: int, names: Collection[str]) -> None:
    """Run the named jobs of the organization, and those that serve all organizations."""
    now = context.services.clock.get_time()
    with context.services.database.write() as session:
        session.execute(update(Job).where(_match_jobs(organization_id, names)).values(run_at=now))
    _finish_jobs(context, organization_id, names)


def poll_store(context: DevContext, organization_id: int) -> None:
    run_jobs_now(context, organization_id, [SyncJobName.ORDERS, SyncJobName.FINANCES])


def finish_first_sync(context: DevContext, organization_id: int, history_start: datetime) -> None:
    """Run the backfill, without the reports that end before the seller's `history_start`."""
    _finish_jobs(context, organization_id, [SyncJobName.MARKETPLACES])
    empty_requests = select(ReportRequest).where(
        ReportRequest.organization_id == organization_id, ReportRequest.end_time < history_start
    )
    with context.services.database.write() as session:
        for request in session.scalars(empty_requests).all():
            report_queue.record_success(request)
            report_queue.save_request(session, request)
    _finish_jobs(context, organization_id, list(SyncJobName))


def _finish_jobs(context: DevContext, organization_id: int, names: Collection[str]) -> None:
    """Return when none of the jobs is due or running. The worker may take some of their steps."""
    services = context.services
    deadline = time.monotonic() + _TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        if context.runner.run_next_job(names, organization_id=organization_id, should_raise=True):
            continue
        if _has_active_job(services, organization_id, names):
            time.sleep(_POLL_INTERVAL_SECONDS)
            continue
        has_waiting_reports = SyncJobName.REPORTS in names and expedite_reports(
            services, organization_id
        )
        # The server's own call of `expedite_reports` may have come first.
        if not has_waiting_reports and not _has_active_job(services, organization_id, names):
            return
    raise TimeoutError(f"jobs {names} of organization {organization_id} did not finish")


def _has_active_job(services: Services, organization_id: int, names: Collection[str]) -> bool:
    is_active = or_(Job.lease_token.is_not(None), Job.run_at <= services.clock.get_time())
    with services.database.read() as session:
        query = select(exists().where(_match_jobs(organization_id, names), is_active))
        return bool(session.scalar(query))


def _match_jobs(organization_id: int, names: Collection[str]) -> ColumnElement[bool]:
    is_in_scope = or_(Job.organization_id == organization_id, Job.organization_id.is_(None))
    return and_(Job.name.in_(names), is_in_scope)
