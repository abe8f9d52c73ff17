"""Finds the released transactions that only repeat the amount of a deferred one."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.amazon.finances import TransactionRecord
from tallyport.models.sql import build_upsert
from tallyport.models.store_sync import TransactionPairing
from tallyport.models.stores import Store


class PairMember(NamedTuple):
    transaction_id: str
    pair_key: str
    posted_at: datetime
    is_deferred: bool
    counterpart_id: str | None


def find_repeated_ids(members: Sequence[PairMember]) -> set[str]:
    """Return the ids of the repetitions among `members`, which share one `pair_key`.

    Links decide where Amazon gives them. Otherwise each deferred transaction claims the next
    released one.
    """
    linked_ids = {
        transaction_id
        for member in members
        if member.counterpart_id is not None
        for transaction_id in (member.transaction_id, member.counterpart_id)
    }
    repeated_ids = set()
    unpaired_count = 0
    for member in sorted(members, key=_get_posting_order):
        if member.transaction_id in linked_ids:
            if not member.is_deferred:
                repeated_ids.add(member.transaction_id)
        elif member.is_deferred:
            unpaired_count += 1
        elif unpaired_count > 0:
            unpaired_count -= 1
            repeated_ids.add(member.transaction_id)
    return repeated_ids


def record_pairings(
    session: Session, store: Store, transactions: Sequence[TransactionRecord]
) -> set[str]:
    """Store `transactions` for later pairing, and return the ids of all repetitions they reveal."""
    upsert = build_upsert(session, TransactionPairing)
    counterpart_id = func.coalesce(
        upsert.excluded.counterpart_id, TransactionPairing.counterpart_id
    )
    session.execute(
        upsert.on_conflict_do_update(
            index_elements=["store_id", "transaction_id"], set_={"counterpart_id": counterpart_id}
        ),
        [
            {"store_id": store.id, "organization_id": store.organization_id}
            | {name: getattr(transaction, name) for name in PairMember._fields}
            for transaction in transactions
        ],
    )
    query = select(*(getattr(TransactionPairing, name) for name in PairMember._fields)).where(
        TransactionPairing.store_id == store.id,
        TransactionPairing.pair_key.in_({transaction.pair_key for transaction in transactions}),
    )
    members_by_key: dict[str, list[PairMember]] = defaultdict(list)
    for member in map(PairMember._make, session.execute(query)):
        members_by_key[member.pair_key].append(member)
    return {id_ for members in members_by_key.values() for id_ in find_repeated_ids(members)}


def _get_posting_order(member: PairMember) -> tuple[datetime, bool, str]:
    return member.posted_at, not member.is_deferred, member.transaction_id
