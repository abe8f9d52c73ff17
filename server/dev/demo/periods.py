"""The query parameters that the app sends for its preset periods."""

from dataclasses import dataclass
from datetime import date, timedelta

from dev.demo.sample_file import Parameters

_PRESET_DAY_COUNTS = (1, 7, 30)


@dataclass(frozen=True)
class Period:
    end_date: date
    day_count: int

    @property
    def dates(self) -> Parameters:
        return {"start_date": self._get_date(1), "end_date": self._get_date(0)}

    @property
    def comparison_dates(self) -> Parameters:
        return {
            "comparison_start_date": self._get_date(2),
            "comparison_end_date": self._get_date(1),
        }

    def _get_date(self, periods_ago: int) -> str:
        return (self.end_date - timedelta(days=periods_ago * self.day_count)).isoformat()


def list_preset_periods(today: date) -> list[Period]:
    """The longest period is last."""
    return [Period(today + timedelta(days=1), day_count) for day_count in _PRESET_DAY_COUNTS]


def list_sales_filters(periods: list[Period], currency: str) -> list[Parameters]:
    """Return each period and channel, without and with a comparison."""
    return [
        {"currency": currency, "channel": channel, **period.dates, **comparison}
        for period in periods
        for channel in (None, "FBA", "FBM")
        for comparison in ({}, period.comparison_dates | {"is_comparison_partial": True})
    ]
