"""Which dates a cursor requests next: the restated days first, then older history."""

from datetime import date, datetime, timedelta

from tallyport.amazon.ads.reports import MAX_REPORT_DAY_COUNT, RETENTION_DAY_COUNT
from tallyport.analytics.scope import DateRange
from tallyport.enums import AdLevel
from tallyport.models.ads import AdReportCursor

REFRESH_INTERVAL = timedelta(days=1)
RESTATED_DAY_COUNT = 45
"""Amazon credits sales to the click's date for up to 42 days."""
DETAIL_DAY_COUNT = 180
"""How long the rows of keywords and search terms are kept."""


def get_oldest_date(level: AdLevel, today: date) -> date:
    day_count = RETENTION_DAY_COUNT if level == AdLevel.CAMPAIGN else DETAIL_DAY_COUNT
    return today - timedelta(day_count - 1)


def plan_next_range(cursor: AdReportCursor, today: date, now: datetime) -> DateRange | None:
    """Return None when nothing is due before the next refresh."""
    tomorrow = today + timedelta(1)
    oldest_date = get_oldest_date(cursor.level, today)
    if cursor.refreshed_at is None or cursor.refreshed_at + REFRESH_INTERVAL <= now:
        start_date = max((cursor.end_date or tomorrow) - timedelta(RESTATED_DAY_COUNT), oldest_date)
        return DateRange(start_date, min(start_date + timedelta(MAX_REPORT_DAY_COUNT), tomorrow))
    if cursor.start_date is None or cursor.start_date <= oldest_date:
        return None
    # A report is summed in memory, so the detailed levels use shorter ranges.
    day_count = MAX_REPORT_DAY_COUNT if cursor.level == AdLevel.CAMPAIGN else RESTATED_DAY_COUNT
    return DateRange(max(cursor.start_date - timedelta(day_count), oldest_date), cursor.start_date)


def extend_coverage(cursor: AdReportCursor, imported_range: DateRange) -> None:
    """Keep the covered dates contiguous: after a gap, coverage restarts at `imported_range`."""
    start_date, end_date = imported_range
    if cursor.start_date and cursor.end_date and start_date <= cursor.end_date:
        start_date, end_date = min(start_date, cursor.start_date), max(end_date, cursor.end_date)
    cursor.start_date, cursor.end_date = start_date, end_date
