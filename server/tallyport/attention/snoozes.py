"""Hides an attention item from the whole organization for a while."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tallyport.models.attention import AttentionSnooze


def load_snoozes(session: Session, organization_id: int, now: datetime) -> dict[str, datetime]:
    """Return the end time of each unexpired snooze by item key."""
    statement = select(AttentionSnooze.item_key, AttentionSnooze.snoozed_until).where(
        AttentionSnooze.organization_id == organization_id, AttentionSnooze.snoozed_until > now
    )
    return dict(session.execute(statement).all())


def set_snooze(
    session: Session, organization_id: int, item_key: str, now: datetime, day_count: int
) -> None:
    session.execute(
        delete(AttentionSnooze).where(
            AttentionSnooze.organization_id == organization_id, AttentionSnooze.snoozed_until <= now
        )
    )
    snoozed_until = now + timedelta(days=day_count)
    session.merge(
        AttentionSnooze(
            organization_id=organization_id, item_key=item_key, snoozed_until=snoozed_until
        )
    )


def delete_snooze(session: Session, organization_id: int, item_key: str) -> None:
    session.execute(
        delete(AttentionSnooze).filter_by(organization_id=organization_id, item_key=item_key)
    )
