"""Reminds the owner to renew the authorization, which Amazon ends after a year."""

from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy import select

from tallyport.jobs.definitions import JobContext, JobDefinition
from tallyport.mail import Mail, MailOutcomeUnknownError, MailRefusedError
from tallyport.models.accounts import Membership, Role, User
from tallyport.models.stores import Store, StoreStatus

AUTHORIZATION_LIFETIME = timedelta(days=365)
_REMINDER_LEAD_TIMES = (timedelta(days=30), timedelta(days=7))


def get_reauthorization_due_time(store: Store) -> datetime | None:
    return None if store.authorized_at is None else store.authorized_at + AUTHORIZATION_LIFETIME


def send_reauthorization_reminder(job: JobContext) -> datetime | None:
    now = job.services.clock.get_time()
    with job.services.database.read() as session:
        store = session.get(Store, job.store_id)
        owner_email = session.scalar(
            select(User.email)
            .join(Membership, Membership.user_id == User.id)
            .where(Membership.organization_id == job.organization_id, Membership.role == Role.OWNER)
        )
    due_at = None if store is None else get_reauthorization_due_time(store)
    if store is None or due_at is None or due_at <= now or store.status == StoreStatus.REVOKED:
        return None
    reminder_times = [due_at - lead_time for lead_time in _REMINDER_LEAD_TIMES]
    if owner_email is not None and reminder_times[0] <= now:
        with suppress(MailRefusedError, MailOutcomeUnknownError):
            job.services.mailer.send_mail(_build_reminder(owner_email, store, due_at))
    return next((time for time in reminder_times if time > now), None)


def _build_reminder(recipient: str, store: Store, due_at: datetime) -> Mail:
    due_date = f"{due_at.day} {due_at:%B %Y}"
    return Mail(
        recipient=recipient,
        subject=f"Renew your Amazon connection by {due_date}",
        body=(
            "Amazon asks sellers to renew each app's access once a year. "
            f"Tallyport's access to {store.name or 'your store'} ends on {due_date}.\n\n"
            "To keep your sales and stock up to date, open Tallyport, go to Stores and "
            "reconnect. It takes about a minute, and all your data stays.\n"
        ),
    )


REMINDER_JOB = JobDefinition("send_reauthorization_reminder", send_reauthorization_reminder)
