"""The organization's daily scans on the free tier."""

from collections.abc import Collection
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.errors import TierRequiredError
from tallyport.marketplaces import list_marketplaces
from tallyport.models.accounts import Tier
from tallyport.models.scout import ScoutScan
from tallyport.models.stores import StoreMarketplace

DAILY_SCAN_COUNT = 5


def count_remaining_scans(session: Session, caller: Caller) -> int | None:
    """Return None on a tier without a limit."""
    if caller.tier != Tier.NONE:
        return None
    return DAILY_SCAN_COUNT - _count_scans(session, caller, _get_scan_date(session, caller))


def prepare_scan(
    session: Session, caller: Caller, marketplace_id: str, asins: Collection[str]
) -> list[ScoutScan]:
    """Return the rows that count a scan of `asins`: none if it is free. Raise 402 at the limit."""
    if caller.tier != Tier.NONE:
        return []
    scan_date = _get_scan_date(session, caller)
    key = {
        "organization_id": caller.organization_id,
        "date": scan_date,
        "marketplace_id": marketplace_id,
    }
    new_asins = set(asins) - set(session.scalars(select(ScoutScan.asin).filter_by(**key)))
    scan_number = _count_scans(session, caller, scan_date) + 1
    if new_asins and scan_number > DAILY_SCAN_COUNT:
        detail = f"tier none allows {DAILY_SCAN_COUNT} scans on {scan_date}"
        raise TierRequiredError("scan_limit_reached", detail)
    return [ScoutScan(**key, asin=asin, scan_number=scan_number) for asin in new_asins]


def _count_scans(session: Session, caller: Caller, scan_date: date) -> int:
    statement = select(func.max(ScoutScan.scan_number)).where(
        ScoutScan.organization_id == caller.organization_id, ScoutScan.date == scan_date
    )
    return session.scalar(statement) or 0


def _get_scan_date(session: Session, caller: Caller) -> date:
    """Return the main marketplace's date, so that all marketplaces share one allowance."""
    marketplace_ids = session.scalars(
        select(StoreMarketplace.marketplace_id).filter_by(organization_id=caller.organization_id)
    ).all()
    marketplaces = list_marketplaces(marketplace_ids)
    return marketplaces[0].get_local_date(caller.now) if marketplaces else caller.now.date()
