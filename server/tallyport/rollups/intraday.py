"""One day's totals by channel and time of day."""

from collections.abc import Sequence
from datetime import date
from typing import Any, NamedTuple

from sqlalchemy import Integer, Row, Select, and_, bindparam, delete, func, insert, select
from sqlalchemy.orm import Session

from tallyport.models.accounts import Organization
from tallyport.models.finances import OrderTransaction
from tallyport.models.orders import OrderLine
from tallyport.models.sql import get_table
from tallyport.models.totals import DailyTotal, HourlyTotal
from tallyport.rollups.measures import MEASURE_NAMES, select_costed_entries, sum_measures

MINUTES_PER_HOUR = 60

BucketRows = Sequence[Row[*tuple[Any, ...]]]
"""Each row has a channel, the index of a bucket of minutes, and `MEASURE_NAMES`."""

_HOURLY_TOTALS = get_table(HourlyTotal)
_HOURLY_COLUMN_NAMES = ("channel", "hour", *MEASURE_NAMES)


class MarketplaceDay(NamedTuple):
    organization_id: int
    marketplace_id: str
    date: date


def _select_bucket_totals() -> Select[*tuple[Any, ...]]:
    in_marketplace = OrderLine.marketplace_id == bindparam("marketplace_id")
    entries = select_costed_entries(
        and_(
            OrderLine.organization_id == bindparam("organization_id"),
            OrderLine.purchase_date == bindparam("date"),
            in_marketplace,
        ),
        and_(
            OrderTransaction.organization_id == bindparam("organization_id"),
            OrderTransaction.posted_date == bindparam("date"),
            in_marketplace,
        ),
    )
    bucket = entries.c.minute // bindparam("bucket_minutes", type_=Integer)
    group_columns = (entries.c.channel, bucket.label("bucket"))
    return select(*group_columns, *sum_measures(entries)).group_by(*group_columns)


_BUCKET_TOTALS = _select_bucket_totals()
_STORED_TOTALS = select(*(_HOURLY_TOTALS.c[name] for name in _HOURLY_COLUMN_NAMES)).where(
    *(_HOURLY_TOTALS.c[name] == bindparam(name) for name in (*MarketplaceDay._fields, "version"))
)


def compute_bucket_totals(session: Session, day: MarketplaceDay, bucket_minutes: int) -> BucketRows:
    """Sum the day's order lines and refunds."""
    parameters = {**day._asdict(), "bucket_minutes": bucket_minutes}
    return session.connection().execute(_BUCKET_TOTALS, parameters).all()


def load_hourly_totals(session: Session, day: MarketplaceDay, version: int) -> BucketRows:
    """Return the stored hours if they have `version`, the day's highest `DailyTotal.version`."""
    stored_rows = _read_stored_totals(session, day, version)
    return stored_rows or compute_bucket_totals(session, day, MINUTES_PER_HOUR)


def store_hourly_totals(session: Session, store_id: int, day: MarketplaceDay) -> None:
    """Replace the marketplace's stored hours with those of `day`, so no request has to sum them."""
    version = session.scalar(select(func.max(DailyTotal.version)).filter_by(**day._asdict()))
    data_version = session.scalar(
        select(Organization.data_version).filter_by(id=day.organization_id)
    )
    # If this transaction has changed the day, it could do so again under the same version.
    if version is None or version == data_version or _read_stored_totals(session, day, version):
        return
    session.execute(
        delete(_HOURLY_TOTALS).filter_by(
            organization_id=day.organization_id, marketplace_id=day.marketplace_id
        )
    )
    shared_values = {**day._asdict(), "store_id": store_id, "version": version}
    rows = [
        shared_values | dict(zip(_HOURLY_COLUMN_NAMES, row, strict=True))
        for row in compute_bucket_totals(session, day, MINUTES_PER_HOUR)
    ]
    if rows:
        session.execute(insert(_HOURLY_TOTALS), rows)


def _read_stored_totals(session: Session, day: MarketplaceDay, version: int) -> BucketRows:
    return session.connection().execute(_STORED_TOTALS, {**day._asdict(), "version": version}).all()
