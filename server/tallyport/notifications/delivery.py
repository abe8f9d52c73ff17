"""The job that empties an organization's outbox."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, select

from tallyport.enums import DevicePlatform
from tallyport.jobs.definitions import JobContext, JobDefinition
from tallyport.models.notifications import NotificationEvent, PushDevice, PushMessage
from tallyport.notifications.outbox import SEND_PUSH_JOB_NAME, list_recipient_session_ids
from tallyport.push.messages import (
    DeviceUnregisteredError,
    PushNotification,
    PushRejectedError,
    PushUnavailableError,
)

logger = logging.getLogger(__name__)

MESSAGE_LIFETIME = timedelta(hours=24)
RETRY_DELAY = timedelta(minutes=1)
_MAX_BATCH_SIZE = 100


def send_push_messages(job: JobContext) -> datetime | None:
    """Send one batch per platform, so that an outage of one service spares the other."""
    run_times = [_send_batch(job, platform) for platform in DevicePlatform]
    return min(filter(None, run_times), default=None)


def _send_batch(job: JobContext, platform: DevicePlatform) -> datetime | None:
    now = job.services.clock.get_time()
    with job.services.database.read() as session:
        rows = session.execute(
            select(PushMessage, PushDevice)
            .join(PushDevice, PushDevice.session_id == PushMessage.session_id)
            .where(
                PushMessage.organization_id == job.organization_id, PushDevice.platform == platform
            )
            .order_by(PushMessage.created_at)
            .limit(_MAX_BATCH_SIZE)
        ).all()
        # A member can be removed, or switch an event off, while a message waits.
        recipients = {
            event: list_recipient_session_ids(session, job.organization_id, event, now)
            for event in NotificationEvent
        }
    for message, device in rows:
        is_expired = message.created_at + MESSAGE_LIFETIME <= now
        try:
            if not is_expired and device.session_id in recipients[message.event]:
                _send_message(job, message, device)
        except PushUnavailableError as error:
            logger.warning("push is delayed: %s", error)
            return now + RETRY_DELAY
        with job.write(is_data_change=False) as session:
            session.execute(delete(PushMessage).where(PushMessage.id == message.id))
    return now if len(rows) == _MAX_BATCH_SIZE else None


def _send_message(job: JobContext, message: PushMessage, device: PushDevice) -> None:
    sender = job.services.push_senders.get(device.platform)
    if sender is None:
        return
    notification = PushNotification(
        id=message.id.hex,
        title=message.title,
        body=message.body,
        data={
            "event": message.event,
            "organization_id": message.organization_id,
            "record_id": message.record_id,
        },
        expires_at=message.created_at + MESSAGE_LIFETIME,
    )
    try:
        sender.send_notification(device.token, notification)
    except DeviceUnregisteredError:
        with job.write(is_data_change=False) as session:
            session.execute(delete(PushDevice).where(PushDevice.token == device.token))
    except PushRejectedError as error:
        logger.error("push is dropped: %s", error)


SEND_PUSH_JOB = JobDefinition(SEND_PUSH_JOB_NAME, send_push_messages)
