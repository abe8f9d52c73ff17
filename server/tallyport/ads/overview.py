"""The ads connections as the app shows them."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.ads.disconnection import is_purge_running
from tallyport.ads.schemas import AdConnectionList, AdConnectionState
from tallyport.auth.access import Caller
from tallyport.enums import AdLevel
from tallyport.models.ads import AdAccount, AdConnection, AdProfile, AdReportCursor
from tallyport.models.stores import Store, StoreStatus
from tallyport.stores.reauthorization import AUTHORIZATION_LIFETIME


def describe_connections(session: Session, caller: Caller) -> AdConnectionList:
    """List each store that has an ads connection or can have one."""
    stores = session.scalars(
        select(Store).filter_by(organization_id=caller.organization_id).order_by(Store.id)
    ).all()
    states = [
        _describe_connection(session, store, connection)
        for store in stores
        if (connection := _find_connection(session, store)) or store.status != StoreStatus.UPLOADED
    ]
    return AdConnectionList(
        connections=states, can_connect=caller.services.settings.ads.is_configured
    )


def _find_connection(session: Session, store: Store) -> AdConnection | None:
    """Leave out a deleted connection, whose row stays until its purge ends."""
    connection = session.get(AdConnection, store.id)
    has_token = connection is not None and connection.encrypted_refresh_token is not None
    return connection if has_token or not is_purge_running(session, store.id) else None


def _describe_connection(
    session: Session, store: Store, connection: AdConnection | None
) -> AdConnectionState:
    account_ids = select(AdAccount.id).filter_by(store_id=store.id)
    # The profiles of a deleted connection have no cursor.
    marketplace_ids = session.scalars(
        select(AdProfile.marketplace_id)
        .join(AdReportCursor, AdReportCursor.account_id == AdProfile.account_id)
        .where(AdProfile.account_id.in_(account_ids))
        .distinct()
    )
    return AdConnectionState(
        store_id=store.id,
        region=store.region,
        store_name=store.name,
        status=connection.status if connection else None,
        marketplace_ids=sorted(marketplace_ids),
        last_sync_at=session.scalar(
            select(func.min(AdReportCursor.refreshed_at)).where(
                AdReportCursor.account_id.in_(account_ids), AdReportCursor.level == AdLevel.CAMPAIGN
            )
        ),
        reauthorization_due_at=connection.authorized_at + AUTHORIZATION_LIFETIME
        if connection
        else None,
    )
