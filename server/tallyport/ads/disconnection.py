"""Deletes an ads connection in batches, because one cascading delete would block all writers."""

from sqlalchemy import delete, select, update

from tallyport.auth.access import Caller
from tallyport.enums import AdLevel
from tallyport.models.ads import (
    AdAccount,
    AdConnection,
    AdConnectionStatus,
    AdDailyMetric,
    AdProfile,
    AdReportCursor,
)
from tallyport.models.stores import Store

BATCH_ROW_COUNT = 10_000


def delete_connection(caller: Caller, store_id: int) -> None:
    """Delete the token and every imported figure.

    An interruption leaves a revoked connection that covers no day, and so shows no partial sum.
    """
    account_ids = select(AdAccount.id).filter_by(store_id=store_id)
    with caller.write() as session:
        caller.get_record(session, Store, store_id)
        session.execute(
            update(AdConnection)
            .filter_by(store_id=store_id)
            .values(status=AdConnectionStatus.REVOKED, encrypted_refresh_token=None)
        )
        session.execute(
            update(AdReportCursor)
            .where(AdReportCursor.account_id.in_(account_ids))
            .values(start_date=None, end_date=None, refreshed_at=None, report_id=None)
        )
        profile_ids = session.scalars(
            select(AdProfile.id).where(AdProfile.account_id.in_(account_ids))
        ).all()
    for profile_id in profile_ids:
        for level in AdLevel:
            while _delete_oldest_days(caller, profile_id, level):
                pass
    with caller.write() as session:
        session.execute(delete(AdConnection).filter_by(store_id=store_id))


def _delete_oldest_days(caller: Caller, profile_id: int, level: AdLevel) -> bool:
    """Delete the whole days that fill a batch. Return False if fewer rows are left."""
    is_in_level = (AdDailyMetric.profile_id == profile_id) & (AdDailyMetric.level == level)
    dates = select(AdDailyMetric.date).where(is_in_level).order_by(AdDailyMetric.date)
    with caller.read() as session:
        last_date = session.scalar(dates.offset(BATCH_ROW_COUNT - 1).limit(1))
    if last_date is None:
        return False
    with caller.write_unversioned() as session:
        statement = delete(AdDailyMetric).where(is_in_level, AdDailyMetric.date <= last_date)
        session.connection().execute(statement)
    return True
