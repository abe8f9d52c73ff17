"""Sums a date range from cached blocks, so that a request rereads only the days that changed.

A block is at most a month. Its version is the highest `DailyTotal.version` of its days, which
every import, fee, refund and cost edit increments.
"""

from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from functools import partial

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.analytics.keyed_totals import KeyedTotals, convert_rows, merge_totals
from tallyport.analytics.scope import DateRange, SalesScope, build_scope_condition
from tallyport.analytics.statements import (
    CUT_TOTALS_BY_PRODUCT,
    CUT_TOTALS_OF_BUYERS,
    TOTALS_BY_BUYER,
    TOTALS_BY_PRODUCT,
    TotalsStatement,
)
from tallyport.cache import VersionedCache
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.accounts import Organization
from tallyport.models.sql import get_table
from tallyport.models.totals import DailyTotal

_RECENT_BLOCK_DAY_COUNTS = (1, 7)
"""The last days of a range change most often, so they get small blocks of their own."""
_LAST_MINUTE_OF_DAY = 24 * 60 - 1

_DAY_VERSIONS = (
    select(DailyTotal.date, func.max(DailyTotal.version))
    .where(build_scope_condition(get_table(DailyTotal)))
    .group_by(DailyTotal.date)
)


@dataclass(frozen=True)
class SalesReader:
    """Reads the totals of `scope`. With `is_partial`, a range ends at the time of day of `now`."""

    session: Session
    cache: VersionedCache
    scope: SalesScope
    now: datetime

    def get_data_version(self) -> int:
        return self.session.get_one(Organization, self.scope.organization_id).data_version

    def get_today(self) -> date:
        return MARKETPLACES_BY_ID[self.scope.marketplace_ids[0]].get_local_date(self.now)

    def sum_by_product(self, date_range: DateRange, *, is_partial: bool = False) -> KeyedTotals:
        if not is_partial:
            return self._sum_blocks(TOTALS_BY_PRODUCT, date_range)
        whole_days = DateRange(date_range.start_date, date_range.last_date)
        last_day = DateRange(date_range.last_date, date_range.end_date)
        parts = [self._sum_blocks(TOTALS_BY_PRODUCT, whole_days)]
        day_version = self._load_day_versions(last_day).get(last_day.start_date)
        if day_version is not None:
            parts += [
                self.cache.get_or_compute(
                    (CUT_TOTALS_BY_PRODUCT, scope, last_day),
                    (day_version, cut["last_minute"]),
                    partial(self._load_totals, CUT_TOTALS_BY_PRODUCT, scope, last_day, **cut),
                )
                for scope, cut in self._list_cuts(last_day, is_partial=True)
            ]
        return merge_totals(parts)

    def sum_by_buyer(self, date_range: DateRange) -> KeyedTotals:
        return self._sum_blocks(TOTALS_BY_BUYER, date_range)

    def sum_buyers(
        self, buyer_keys: list[str], date_range: DateRange, *, is_partial: bool
    ) -> KeyedTotals:
        """Sum the few buyers of one page from their own orders."""
        return merge_totals(
            [
                self._load_totals(
                    CUT_TOTALS_OF_BUYERS, scope, date_range, buyer_keys=buyer_keys, **cut
                )
                for scope, cut in self._list_cuts(date_range, is_partial=is_partial)
            ]
        )

    def _list_cuts(
        self, date_range: DateRange, *, is_partial: bool
    ) -> list[tuple[SalesScope, dict[str, object]]]:
        """Group the marketplaces by the local minute at which their last day ends."""
        ids_by_minute: dict[int, list[str]] = {}
        for marketplace_id in self.scope.marketplace_ids:
            local_minute = MARKETPLACES_BY_ID[marketplace_id].get_local_minute(self.now)
            last_minute = local_minute if is_partial else _LAST_MINUTE_OF_DAY
            ids_by_minute.setdefault(last_minute, []).append(marketplace_id)
        return [
            (
                replace(self.scope, marketplace_ids=tuple(marketplace_ids)),
                {"cut_date": date_range.last_date, "last_minute": last_minute},
            )
            for last_minute, marketplace_ids in ids_by_minute.items()
        ]

    def _sum_blocks(self, source: TotalsStatement, date_range: DateRange) -> KeyedTotals:
        day_versions = self._load_day_versions(date_range)
        recent_starts = [date_range.end_date - timedelta(days) for days in _RECENT_BLOCK_DAY_COUNTS]
        block_versions = [
            (block, version)
            for block in date_range.split_by_month(recent_starts)
            if (version := max(day_versions.get(day, 0) for day in block.list_dates()))
        ]
        if not block_versions:
            return convert_rows(source.measure_names, [], source.key_type)

        def merge_blocks() -> KeyedTotals:
            return merge_totals(
                [
                    self.cache.get_or_compute(
                        (source, self.scope, block),
                        version,
                        partial(self._load_totals, source, self.scope, block),
                    )
                    for block, version in block_versions
                ]
            )

        # Totals by buyer can take tens of megabytes, so a scope keeps only its latest range.
        range_key = None if source is TOTALS_BY_BUYER else date_range
        return self.cache.get_or_compute(
            ("merged", source, self.scope, range_key), tuple(block_versions), merge_blocks
        )

    def _load_day_versions(self, date_range: DateRange) -> dict[date, int]:
        parameters = self.scope.get_parameters(date_range)
        return dict(self.session.connection().execute(_DAY_VERSIONS, parameters).all())

    def _load_totals(
        self, source: TotalsStatement, scope: SalesScope, date_range: DateRange, **extra: object
    ) -> KeyedTotals:
        parameters = scope.get_parameters(date_range) | extra
        rows = self.session.connection().execute(source.statement, parameters).all()
        return convert_rows(source.measure_names, rows, source.key_type)
