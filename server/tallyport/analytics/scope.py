"""Which sales a figure covers: marketplaces of one currency, channels and dates."""

from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise
from typing import Any, NamedTuple

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, FromClause, and_, bindparam

from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES


class DateRange(NamedTuple):
    """Half-open: `end_date` is not included."""

    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days

    @property
    def last_date(self) -> date:
        return self.end_date - timedelta(days=1)

    def includes(self, day: date) -> bool:
        return self.start_date <= day < self.end_date

    def list_dates(self) -> list[date]:
        return [self.start_date + timedelta(days=index) for index in range(self.day_count)]

    def split_by_month(self) -> list["DateRange"]:
        boundaries = set(self)
        month_start = self.start_date.replace(day=1)
        while (month_start := month_start + relativedelta(months=1)) < self.end_date:
            boundaries.add(month_start)
        return [DateRange(*pair) for pair in pairwise(sorted(boundaries))]


@dataclass(frozen=True)
class SalesScope:
    organization_id: int
    currency: str
    marketplace_ids: tuple[str, ...]
    channels: tuple[Channel, ...]

    def get_parameters(self, date_range: DateRange) -> dict[str, Any]:
        """Return the values of the bind parameters in `build_scope_condition`."""
        return {
            "organization_id": self.organization_id,
            "marketplace_ids": self.marketplace_ids,
            "channels": self.channels,
            **date_range._asdict(),
        }


def create_scope(
    organization_id: int,
    currency: str,
    marketplace_id: str | None = None,
    channel: Channel | None = None,
) -> SalesScope:
    """Without `marketplace_id`, the scope has every marketplace that uses `currency`."""
    marketplace_ids = tuple(
        marketplace.id
        for marketplace in MARKETPLACES
        if marketplace.currency == currency and marketplace_id in (None, marketplace.id)
    )
    channels = (channel,) if channel else tuple(Channel)
    return SalesScope(organization_id, currency, marketplace_ids, channels)


def build_market_condition(source: FromClause) -> ColumnElement[bool]:
    return and_(
        source.c.marketplace_id.in_(bindparam("marketplace_ids", expanding=True)),
        source.c.channel.in_(bindparam("channels", expanding=True)),
    )


def build_date_condition(column: ColumnElement[date]) -> ColumnElement[bool]:
    return and_(column >= bindparam("start_date"), column < bindparam("end_date"))


def build_scope_condition(source: FromClause, date_name: str = "date") -> ColumnElement[bool]:
    """Return the condition on `source` whose parameters `SalesScope.get_parameters` supplies."""
    return and_(
        source.c.organization_id == bindparam("organization_id"),
        build_date_condition(source.c[date_name]),
        build_market_condition(source),
    )
