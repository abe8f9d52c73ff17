"""One day's entries by channel, each with its time of day."""

from collections.abc import Sequence
from datetime import date
from typing import Any, NamedTuple

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from tallyport.enums import Channel
from tallyport.models.finances import OrderTransaction
from tallyport.models.orders import OrderLine
from tallyport.models.sql import get_table
from tallyport.models.totals import EntryBlock
from tallyport.rollups.costed_blocks import CostIndex, unpack_costed_entries
from tallyport.rollups.lines import select_refunded_lines
from tallyport.rollups.measures import compute_measure


class MarketplaceDay(NamedTuple):
    organization_id: int
    marketplace_id: str
    date: date


class TimedEntries(NamedTuple):
    minutes: NDArray[np.int64]
    """Each entry's local minute of the day."""
    measures: NDArray[np.int64]
    """One row for each entry, and one column for each requested measure."""


_BLOCKS = get_table(EntryBlock)
_DAY_BLOCKS = select(*_BLOCKS.c["date", "channel", "entry_count", "numbers"]).where(
    *(_BLOCKS.c[name] == bindparam(name) for name in MarketplaceDay._fields)
)
_DAY_REFUNDS: Select[*tuple[Any, ...]] = select_refunded_lines(
    OrderLine.channel, OrderTransaction.posted_minute, OrderTransaction.refund_amount
).where(
    OrderTransaction.organization_id == bindparam("organization_id"),
    OrderTransaction.posted_date == bindparam("date"),
    OrderLine.marketplace_id == bindparam("marketplace_id"),
)


def load_day_entries(
    session: Session, day: MarketplaceDay, costs: CostIndex, measure_names: Sequence[str]
) -> dict[Channel, TimedEntries]:
    """Blocks do not store `refund_amount`, so each refund adds an entry with that measure alone."""
    connection, parameters = session.connection(), day._asdict()
    refunds = connection.execute(_DAY_REFUNDS, parameters).all()
    is_refund_amount = [name == "refund_amount" for name in measure_names]
    entries_by_channel = {}
    for block in connection.execute(_DAY_BLOCKS, parameters).all():
        columns, has_cost = unpack_costed_entries([block], costs)
        columns["refund_amount"] = np.zeros(block.entry_count, np.int64)
        measures = np.column_stack(
            [compute_measure(columns, has_cost, name) for name in measure_names]
        )
        channel_refunds = [row[1:] for row in refunds if row[0] == block.channel]
        refund_minutes, amounts = np.array(channel_refunds, np.int64).reshape(-1, 2).T
        entries_by_channel[block.channel] = TimedEntries(
            np.concatenate([columns["minute"], refund_minutes]),
            np.concatenate([measures, np.outer(amounts, is_refund_amount)]),
        )
    return entries_by_channel
