"""Connects the ads of an all-inclusive store and imports them through the production sync."""

import time

from sqlalchemy import exists, select

from dev.context import DevContext
from dev.fake_amazon.generator.products import GeneratedProduct
from dev.seed.synced_store import SyncedStore
from dev.sync_control import run_jobs_now
from tallyport.ads.connection import PROFILES_JOB_NAME, REPORTS_JOB_NAME, activate_connection
from tallyport.models.accounts import Organization, Tier
from tallyport.models.ads import AdReportCursor
from tallyport.models.stores import Store

_TIMEOUT_SECONDS = 120
_POLL_INTERVAL_SECONDS = 0.02


def seed_ads(context: DevContext, store: SyncedStore, products: list[GeneratedProduct]) -> None:
    services = context.services
    now = services.clock.get_time()
    advertiser = context.fakes.amazon.ads.get_advertiser(store.seller)
    with services.database.write_organization(store.organization_id) as session:
        tier = session.get_one(Organization, store.organization_id).get_effective_tier(now)
        if not tier.includes(Tier.ALL_INCLUSIVE):
            return
        encrypted_token = services.cipher.encrypt_text(advertiser.refresh_token)
        activate_connection(session, session.get_one(Store, store.store_id), encrypted_token, now)
    run_jobs_now(context, store.organization_id, [PROFILES_JOB_NAME])
    deadline = time.monotonic() + _TIMEOUT_SECONDS
    while _has_due_report(context, store.organization_id):
        if time.monotonic() > deadline:
            raise TimeoutError(f"ads of organization {store.organization_id} did not finish")
        if not context.runner.run_next_job([REPORTS_JOB_NAME], should_raise=True):
            time.sleep(_POLL_INTERVAL_SECONDS)


def _has_due_report(context: DevContext, organization_id: int) -> bool:
    with context.services.database.read() as session:
        is_due = exists().where(
            AdReportCursor.organization_id == organization_id,
            AdReportCursor.next_attempt_at <= context.services.clock.get_time(),
        )
        return bool(session.scalar(select(is_due)))
