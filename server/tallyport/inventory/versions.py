"""Tells when cached stock positions are outdated."""

from collections.abc import Hashable
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tallyport.catalog_version import read_catalog_version
from tallyport.inventory.pools import find_history_bounds
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.stores import StoreMarketplace, load_history_gaps
from tallyport.models.totals import DailyTotal

_MARKETPLACES = (
    select(StoreMarketplace)
    .where(StoreMarketplace.organization_id == bindparam("organization_id"))
    .order_by(StoreMarketplace.marketplace_id)
)
_LATEST_TOTALS_VERSION = (
    select(DailyTotal.version)
    .where(
        DailyTotal.organization_id == bindparam("organization_id"),
        DailyTotal.date >= bindparam("start_date"),
        DailyTotal.date < bindparam("end_date"),
    )
    .order_by(DailyTotal.version.desc())
    .limit(1)
)


def read_inventory_version(session: Session, organization_id: int, now: datetime) -> Hashable:
    """Return a value that changes with the catalog, the date and the covered days' sales.

    Positions use only complete, covered days. Today's orders leave the value unchanged, and so
    does an import of other days until it extends the coverage.
    """
    parameters = {"organization_id": organization_id}
    rows = session.scalars(_MARKETPLACES, parameters).all()
    calendars = tuple(
        (
            row.marketplace_id,
            MARKETPLACES_BY_ID[row.marketplace_id].get_local_date(now),
            row.history_start_date,
            find_history_bounds([row], now),
        )
        for row in rows
    )
    start_date, end_date = find_history_bounds(rows, now)
    totals_version = session.connection().scalar(
        _LATEST_TOTALS_VERSION, {**parameters, "start_date": start_date, "end_date": end_date}
    )
    gaps = tuple(map(tuple, load_history_gaps(session, organization_id).values()))
    return read_catalog_version(session, organization_id), calendars, gaps, totals_version
