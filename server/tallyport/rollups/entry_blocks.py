"""The format of `EntryBlock`, and the writing of blocks."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from datetime import date
from typing import Any, NamedTuple

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import Select, String, Subquery, bindparam, delete, func, insert, select
from sqlalchemy.orm import Session

from tallyport.models.sql import get_table
from tallyport.models.totals import EntryBlock

NUMBER_NAMES = (
    "product_id",
    "minute",
    "sales_amount",
    "revenue_amount",
    "unit_count",
    "order_count",
    "fee_amount",
    "estimated_fee_amount",
    "estimated_price_line_count",
    "known_fee_unit_count",
    "known_fee_revenue_amount",
    "known_fee_refund_amount",
)
"""The stored columns of `select_entries`. Changing them needs a migration."""
NO_BUYER_KEY = ""

_BLOCKS = get_table(EntryBlock)
_IS_ON_DATES = (_BLOCKS.c.organization_id == bindparam("organization_id")) & _BLOCKS.c.date.in_(
    bindparam("dates", expanding=True)
)
_STORED_BLOCKS = select(_BLOCKS).where(_IS_ON_DATES)
_DELETE_BLOCKS = delete(_BLOCKS).where(_IS_ON_DATES)

_BlockKey = tuple[date, str, str]


class _Entries(NamedTuple):
    numbers: NDArray[np.integer[Any]]
    buyer_keys: NDArray[np.bytes_]


def unpack_numbers(content: bytes, entry_count: int) -> NDArray[np.integer[Any]]:
    """Return one row for each of `NUMBER_NAMES`. The integers have 32 bits if all fit, else 64."""
    item_size = len(content) // (entry_count * len(NUMBER_NAMES))
    return np.frombuffer(content, f"<i{item_size}").reshape(len(NUMBER_NAMES), entry_count)


def unpack_buyer_keys(content: bytes, entry_count: int) -> NDArray[np.bytes_]:
    """Return the ASCII keys, which are padded to the length of the block's longest."""
    return np.frombuffer(content, f"S{len(content) // entry_count}")


def select_block_rows(entries: Subquery) -> Select[*tuple[Any, ...]]:
    """Return the rows that `replace_entries` takes, from a result of `select_entries`."""
    return select(
        entries.c.date,
        entries.c.marketplace_id,
        entries.c.channel.cast(String),
        func.coalesce(entries.c.buyer_key, NO_BUYER_KEY),
        *entries.c[NUMBER_NAMES],
    )


def replace_entries(
    session: Session,
    organization_id: int,
    dates: Sequence[date],
    product_ids: Collection[int] | None,
    rows: Iterable[Sequence[Any]],
) -> None:
    """Replace the entries of `product_ids` on `dates` with `rows`. None means all products."""
    connection = session.connection()
    parameters = {"organization_id": organization_id, "dates": dates}
    parts: dict[_BlockKey, list[_Entries]] = defaultdict(list)
    if product_ids is not None:
        replaced_ids = np.fromiter(product_ids, np.int64)
        for block in connection.execute(_STORED_BLOCKS, parameters):
            numbers = unpack_numbers(block.numbers, block.entry_count)
            buyer_keys = unpack_buyer_keys(block.buyer_keys, block.entry_count)
            is_kept = ~np.isin(numbers[NUMBER_NAMES.index("product_id")], replaced_ids)
            if is_kept.any():
                key = (block.date, block.marketplace_id, block.channel)
                parts[key].append(_Entries(numbers[:, is_kept], buyer_keys[is_kept]))
    for key, entries in _group_rows(rows).items():
        parts[key].append(entries)
    connection.execute(_DELETE_BLOCKS, parameters)
    if blocks := [_pack_block(organization_id, key, part) for key, part in parts.items()]:
        connection.execute(insert(_BLOCKS), blocks)


def _group_rows(rows: Iterable[Sequence[Any]]) -> dict[_BlockKey, _Entries]:
    rows_by_key: dict[Any, list[Sequence[Any]]] = defaultdict(list)
    for row in rows:
        rows_by_key[row[:3]].append(row[3:])
    entries_by_key = {}
    for key, block_rows in rows_by_key.items():
        buyer_keys, *columns = zip(*block_rows, strict=True)
        entries_by_key[key] = _Entries(np.array(columns, np.int64), np.array(buyer_keys, np.bytes_))
    return entries_by_key


def _pack_block(organization_id: int, key: _BlockKey, parts: list[_Entries]) -> dict[str, object]:
    day, marketplace_id, channel = key
    numbers = np.concatenate([part.numbers for part in parts], axis=1, dtype=np.int64)
    return {
        "organization_id": organization_id,
        "date": day,
        "marketplace_id": marketplace_id,
        "channel": channel,
        "entry_count": numbers.shape[1],
        "numbers": numbers.astype("<i4" if np.abs(numbers).max() < 2**31 else "<i8").tobytes(),
        "buyer_keys": np.concatenate([part.buyer_keys for part in parts]).tobytes(),
    }
