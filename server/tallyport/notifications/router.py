from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tallyport.auth.access import Viewer
from tallyport.models.notifications import MutedEvent, NotificationEvent, PushDevice
from tallyport.models.sql import build_upsert
from tallyport.notifications.schemas import (
    DeviceRegistration,
    NotificationSettings,
    NotificationSettingsUpdate,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("/settings")
def get_notification_settings(caller: Viewer) -> NotificationSettings:
    with caller.read() as session:
        return _load_settings(session, caller.user_id)


@router.put("/settings")
def update_notification_settings(
    caller: Viewer, body: NotificationSettingsUpdate
) -> NotificationSettings:
    with caller.services.database.write() as session:
        for event, is_enabled in body.model_dump(exclude_none=True).items():
            key = {"user_id": caller.user_id, "event": event}
            if is_enabled:
                session.execute(delete(MutedEvent).filter_by(**key))
            else:
                session.execute(
                    build_upsert(session, MutedEvent).values(key).on_conflict_do_nothing()
                )
        return _load_settings(session, caller.user_id)


@router.put("/device", status_code=204)
def register_device(caller: Viewer, body: DeviceRegistration) -> None:
    """Bind the token to this session, taking it from whoever used the device before."""
    with caller.services.database.write() as session:
        session.execute(
            delete(PushDevice).where(
                PushDevice.token == body.token, PushDevice.session_id != caller.session_id
            )
        )
        session.execute(
            build_upsert(session, PushDevice)
            .values(session_id=caller.session_id, **body.model_dump())
            .on_conflict_do_update(index_elements=["session_id"], set_=body.model_dump())
        )


def _load_settings(session: Session, user_id: UUID) -> NotificationSettings:
    muted_events = set(session.scalars(select(MutedEvent.event).filter_by(user_id=user_id)))
    return NotificationSettings.model_validate(
        {event.value: event not in muted_events for event in NotificationEvent}
    )
