"""Sums a scope's sales by product or by buyer, a month at a time to bound memory.

Results are cached under the highest `DailyTotal.version` of their days, which every import, fee,
refund, buyer key and cost edit increments.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime
from functools import partial
from typing import Any, Literal

import numpy as np
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.account_sync.history import find_history_end
from tallyport.analytics.entries import sum_entries
from tallyport.analytics.keyed_totals import KeyedTotals, convert_rows, merge_totals
from tallyport.analytics.scope import DateRange, SalesScope, build_scope_condition
from tallyport.analytics.statements import BUYER_MEASURE_NAMES, TOTALS_OF_BUYERS
from tallyport.cache import VersionedCache
from tallyport.cost_cache import get_cost_index
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.accounts import Organization
from tallyport.models.sql import get_table
from tallyport.models.stores import Store, StoreMarketplace
from tallyport.models.totals import DailyTotal

_LAST_MINUTE_OF_DAY = 24 * 60 - 1
_RANGE_VERSION = select(func.max(DailyTotal.version), func.count()).where(
    build_scope_condition(get_table(DailyTotal))
)


@dataclass(frozen=True)
class SalesReader:
    """Reads the totals of `scope`. With `is_partial`, a range ends at today's time of day."""

    session: Session
    cache: VersionedCache
    scope: SalesScope
    now: datetime

    def get_data_version(self) -> int:
        return self.session.get_one(Organization, self.scope.organization_id).data_version

    def get_today(self) -> date:
        return MARKETPLACES_BY_ID[self.scope.marketplace_ids[0]].get_local_date(self.now)

    def sum_by_product(self, date_range: DateRange, *, is_partial: bool = False) -> KeyedTotals:
        parts = []
        if is_partial:
            last_day = DateRange(date_range.last_date, date_range.end_date)
            parts.append(self._sum_entries(last_day, "product", self._load_cutoff_minutes()))
            date_range = DateRange(date_range.start_date, date_range.last_date)
        parts += [
            self.cache.get_or_compute(
                ("product_totals", self.scope, month),
                self._read_version(month),
                partial(self._sum_entries, month, "product"),
            )
            for month in date_range.split_by_month()
        ]
        return merge_totals(parts)

    def sum_by_buyer(self, date_range: DateRange) -> KeyedTotals:
        """These totals can take tens of megabytes, so a scope caches only its latest range."""
        return self.cache.get_or_compute(
            ("buyer_totals", self.scope),
            (date_range, self._read_version(date_range)),
            lambda: merge_totals(
                [self._sum_entries(month, "buyer") for month in date_range.split_by_month()]
            ),
        )

    def sum_buyers(
        self, buyer_keys: list[str], date_range: DateRange, *, is_partial: bool
    ) -> KeyedTotals:
        """Sum the few buyers of one page from their own orders."""
        ids_by_minute: dict[int, list[str]] = {}
        for marketplace_id, cutoff_minute in self._load_cutoff_minutes().items():
            last_minute = cutoff_minute if is_partial else _LAST_MINUTE_OF_DAY
            ids_by_minute.setdefault(last_minute, []).append(marketplace_id)
        rows: list[Sequence[Any]] = []
        for last_minute, marketplace_ids in ids_by_minute.items():
            scope = replace(self.scope, marketplace_ids=tuple(marketplace_ids))
            parameters = scope.get_parameters(date_range) | {
                "buyer_keys": buyer_keys,
                "cutoff_date": date_range.last_date,
                "last_minute": last_minute,
            }
            rows += self.session.connection().execute(TOTALS_OF_BUYERS, parameters).all()
        return convert_rows(BUYER_MEASURE_NAMES, rows, np.bytes_)

    def _load_cutoff_minutes(self) -> dict[str, int]:
        """Return the local minute at which each marketplace's partial day ends, as in `/sync`."""
        rows = self.session.execute(
            select(StoreMarketplace, Store.status)
            .join(Store, Store.id == StoreMarketplace.store_id)
            .where(
                StoreMarketplace.organization_id == self.scope.organization_id,
                StoreMarketplace.marketplace_id.in_(self.scope.marketplace_ids),
            )
        )
        return {
            row.marketplace_id: find_history_end(row, status, self.now).comparison_end_minute
            for row, status in rows
        }

    def _read_version(self, date_range: DateRange) -> tuple[int, ...]:
        """The row count changes when a store is deleted, which increments no version."""
        parameters = self.scope.get_parameters(date_range)
        return tuple(self.session.connection().execute(_RANGE_VERSION, parameters).one())

    def _sum_entries(
        self,
        date_range: DateRange,
        key: Literal["product", "buyer"],
        last_minutes: dict[str, int] | None = None,
    ) -> KeyedTotals:
        scope = self.scope
        costs = get_cost_index(self.session, self.cache, scope.organization_id, scope.currency)
        return sum_entries(self.session, scope, costs, date_range, key, last_minutes)
