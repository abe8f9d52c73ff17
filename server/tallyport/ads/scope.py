"""The stored metrics that a request covers, and the SQL that sums them."""

from dataclasses import dataclass, replace
from typing import Any

from sqlalchemy import ColumnElement, Label, and_, case, func, select
from sqlalchemy.orm import Session

from tallyport.analytics.scope import DateRange, SalesScope
from tallyport.enums import AdLevel
from tallyport.models.ads import AdDailyMetric, AdProfile, AdReportCursor
from tallyport.models.sql import sum_integers

METRIC_NAMES = ("spend_amount", "sales_amount", "click_count", "impression_count")


@dataclass(frozen=True)
class AdScope:
    """It changes with every import, so it serves as a cache version."""

    level: AdLevel
    profile_ids: tuple[int, ...]
    covered_range: DateRange | None
    """The dates imported for every profile. The last one is incomplete."""
    import_versions: tuple[object, ...]
    campaign_id: str | None = None
    keyword_id: str | None = None

    def limit_to_parent(self, campaign_id: str | None, keyword_id: str | None) -> "AdScope":
        return replace(self, campaign_id=campaign_id, keyword_id=keyword_id)

    def clip_range(self, date_range: DateRange) -> DateRange | None:
        return self.covered_range and intersect_ranges(date_range, self.covered_range)

    def build_condition(self, date_range: DateRange) -> ColumnElement[bool]:
        conditions = [
            AdDailyMetric.profile_id.in_(self.profile_ids),
            AdDailyMetric.level == self.level,
            AdDailyMetric.date.between(date_range.start_date, date_range.last_date),
        ]
        if self.campaign_id is not None:
            conditions.append(AdDailyMetric.campaign_id == self.campaign_id)
        if self.keyword_id is not None:
            conditions.append(AdDailyMetric.keyword_id == self.keyword_id)
        return and_(*conditions)


def load_ad_scope(session: Session, sales_scope: SalesScope, level: AdLevel) -> AdScope:
    cursor = AdReportCursor
    rows = session.execute(
        select(AdProfile.id, cursor.start_date, cursor.end_date, cursor.refreshed_at)
        .join(cursor, and_(cursor.account_id == AdProfile.account_id, cursor.level == level))
        .where(
            AdProfile.organization_id == sales_scope.organization_id,
            AdProfile.marketplace_id.in_(sales_scope.marketplace_ids),
        )
        .order_by(AdProfile.id)
    ).all()
    ranges = [DateRange(start, end) for _, start, end, _ in rows if start and end]
    covered_range = intersect_ranges(*ranges) if rows and len(ranges) == len(rows) else None
    return AdScope(level, tuple(row.id for row in rows), covered_range, tuple(map(tuple, rows)))


def intersect_ranges(*ranges: DateRange) -> DateRange | None:
    start_date = max(date_range.start_date for date_range in ranges)
    end_date = min(date_range.end_date for date_range in ranges)
    return DateRange(start_date, end_date) if start_date < end_date else None


def sum_metrics() -> list[Label[Any]]:
    """Sum the known values. A sum of 0 that includes an unknown value is unknown."""
    sums = []
    for name in METRIC_NAMES:
        column = getattr(AdDailyMetric, name)
        total = sum_integers(column)
        is_complete = func.count(column) == func.count()
        sums.append(case((is_complete, total), else_=func.nullif(total, 0)).label(name))
    return sums
