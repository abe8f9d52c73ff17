"""Queues notifications in the transaction that causes them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tallyport.jobs.scheduling import schedule_organization_job
from tallyport.models.accounts import Membership, Organization
from tallyport.models.auth import AuthSession
from tallyport.models.notifications import MutedEvent, NotificationEvent, PushDevice, PushMessage
from tallyport.models.stores import Store

SEND_PUSH_JOB_NAME = "send_push_messages"

_MAX_TEXT_LENGTH = 200
"""Keeps a payload under the 4,096 bytes that both push services accept."""


@dataclass(frozen=True)
class Notification:
    title: str
    body: str
    record_id: object = None
    """The order, product or campaign that a tap opens. None opens the event's list."""


def enqueue_notifications(
    session: Session,
    organization_id: int,
    event: NotificationEvent,
    notifications: Sequence[Notification],
    now: datetime,
) -> None:
    """Queue each notification for every device of the members who have `event` switched on."""
    session_ids = list_recipient_session_ids(session, organization_id, event, now)
    if not notifications or not session_ids:
        return
    organization_name = session.get_one(Organization, organization_id).name
    prefixes = dict.fromkeys(
        _list_sessions_with_other_stores(session, organization_id, session_ids),
        f"{organization_name}: ",
    )
    session.add_all(
        PushMessage(
            organization_id=organization_id,
            session_id=session_id,
            event=event,
            title=_shorten_text(notification.title),
            body=_shorten_text(prefixes.get(session_id, "") + notification.body),
            record_id=None if notification.record_id is None else str(notification.record_id),
            created_at=now,
        )
        for notification in notifications
        for session_id in session_ids
    )
    schedule_organization_job(session, SEND_PUSH_JOB_NAME, organization_id, now)


def list_recipient_session_ids(
    session: Session, organization_id: int, event: NotificationEvent, now: datetime
) -> Sequence[UUID]:
    is_muted = exists().where(MutedEvent.user_id == AuthSession.user_id, MutedEvent.event == event)
    return session.scalars(
        select(PushDevice.session_id)
        .join(AuthSession, AuthSession.id == PushDevice.session_id)
        .join(Membership, Membership.user_id == AuthSession.user_id)
        .where(
            Membership.organization_id == organization_id, AuthSession.expires_at > now, ~is_muted
        )
    ).all()


def _list_sessions_with_other_stores(
    session: Session, organization_id: int, session_ids: Sequence[UUID]
) -> Sequence[UUID]:
    """These users get notifications from several organizations, so each must name its own."""
    return session.scalars(
        select(AuthSession.id)
        .join(Membership, Membership.user_id == AuthSession.user_id)
        .join(Store, Store.organization_id == Membership.organization_id)
        .where(AuthSession.id.in_(session_ids), Membership.organization_id != organization_id)
    ).all()


def _shorten_text(text: str) -> str:
    return text if len(text) <= _MAX_TEXT_LENGTH else f"{text[: _MAX_TEXT_LENGTH - 1]}…"
