"""Handling of the app stores' server notifications."""

from tallyport.app_stores.interface import VerificationError
from tallyport.billing.verification import refresh_subscription
from tallyport.enums import AppStore
from tallyport.errors import UnauthenticatedError
from tallyport.models.billing import ProcessedNotification
from tallyport.models.sql import build_upsert
from tallyport.services import Services


def process_notification(
    services: Services, app_store: AppStore, body: bytes, bearer_token: str | None
) -> None:
    """Re-read the subscription that an authentic notification names.

    The state in the notification is never applied, so a replayed one cannot restore an old state.
    """
    client = services.app_stores.get(app_store)
    try:
        if client is None:
            raise VerificationError(f"{app_store} has no settings")
        notification = client.verify_notification(body, bearer_token)
    except VerificationError as error:
        raise UnauthenticatedError("notification_not_authentic", str(error)) from error
    with services.database.read() as session:
        is_repeated = session.get(ProcessedNotification, (app_store, notification.notification_id))
    if is_repeated or notification.external_id is None:
        return
    refresh_subscription(services, app_store, notification.external_id)
    with services.database.write() as session:
        session.execute(
            build_upsert(session, ProcessedNotification)
            .values(
                app_store=app_store,
                notification_id=notification.notification_id,
                processed_at=services.clock.get_time(),
            )
            .on_conflict_do_nothing()
        )
