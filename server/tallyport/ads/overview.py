"""The ads connections as the app shows them."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.ads.schemas import AdConnectionList, AdConnectionState
from tallyport.auth.access import Caller
from tallyport.enums import AdLevel
from tallyport.models.ads import AdAccount, AdConnection, AdProfile, AdReportCursor
from tallyport.models.stores import Store, StoreStatus
from tallyport.stores.reauthorization import AUTHORIZATION_LIFETIME


def describe_connections(session: Session, caller: Caller) -> AdConnectionList:
    """List each store that has an ads connection or can have one."""
    rows = session.execute(
        select(Store, AdConnection)
        .outerjoin(AdConnection, AdConnection.store_id == Store.id)
        .where(
            Store.organization_id == caller.organization_id,
            (Store.status != StoreStatus.UPLOADED) | AdConnection.store_id.is_not(None),
        )
        .order_by(Store.id)
    ).all()
    return AdConnectionList(
        connections=[_describe_connection(session, *row) for row in rows],
        can_connect=caller.services.settings.ads.is_configured,
    )


def _describe_connection(
    session: Session, store: Store, connection: AdConnection | None
) -> AdConnectionState:
    account_ids = select(AdAccount.id).filter_by(store_id=store.id)
    marketplace_ids = session.scalars(
        select(AdProfile.marketplace_id).where(AdProfile.account_id.in_(account_ids))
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
