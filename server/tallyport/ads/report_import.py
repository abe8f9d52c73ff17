"""Sums a report's rows by key, and replaces the stored days with them."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, delete, insert
from sqlalchemy.orm import Session

from tallyport.amazon.ads.report_rows import ReportRow
from tallyport.amazon.errors import InvalidResponseError
from tallyport.enums import AdLevel
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.ads import AdCampaign, AdDailyMetric, AdKeyword, AdMatchType, AdProfile
from tallyport.models.sql import build_upsert, get_table
from tallyport.money import convert_to_minor_units

_KEY_NAMES = ("profile_id", "campaign_id", "keyword_id", "search_term")
_METRIC_NAMES = ("impression_count", "click_count", "spend_amount", "sales_amount")
_COUNTRY_CODE_ALIASES = {"UK": "GB"}
_MATCH_TYPES = {
    "EXACT": AdMatchType.EXACT,
    "PHRASE": AdMatchType.PHRASE,
    "BROAD": AdMatchType.BROAD,
    "TARGETING_EXPRESSION_PREDEFINED": AdMatchType.AUTOMATIC,
}

_MetricKey = tuple[int, str, str, str]
_Metrics = tuple[int | None, ...]


@dataclass
class AdReportImport:
    organization_id: int
    level: AdLevel
    profiles: Sequence[AdProfile]
    _metrics_by_date: defaultdict[date, dict[_MetricKey, _Metrics]] = field(
        default_factory=lambda: defaultdict(dict)
    )
    _campaigns: dict[tuple[int, str], str] = field(default_factory=dict)
    _keywords: dict[tuple[int, str, str], tuple[str, AdMatchType]] = field(default_factory=dict)

    def add_rows(self, rows: Iterable[ReportRow]) -> None:
        """Rows of a country without a profile belong to a store in another region."""
        targets_by_country = {
            marketplace.country_code: (profile.id, marketplace.currency)
            for profile in self.profiles
            if (marketplace := MARKETPLACES_BY_ID[profile.marketplace_id])
        }
        for row in rows:
            country_code = _COUNTRY_CODE_ALIASES.get(row.country_code, row.country_code)
            if country_code not in targets_by_country:
                continue
            profile_id, currency = targets_by_country[country_code]
            if row.currency != currency:
                raise InvalidResponseError(f"currency is {row.currency}, expected {currency}")
            self._add_row(profile_id, row)

    def replace_day(self, session: Session, day: date) -> None:
        self._delete_days(session, AdDailyMetric.date == day)
        shared_values = {"organization_id": self.organization_id, "level": self.level, "date": day}
        values = [
            dict(zip(_KEY_NAMES + _METRIC_NAMES, key + metrics, strict=True), **shared_values)
            for key, metrics in self._metrics_by_date[day].items()
        ]
        if values:
            session.execute(insert(get_table(AdDailyMetric)), values)

    def delete_days_before(self, session: Session, oldest_date: date) -> None:
        self._delete_days(session, AdDailyMetric.date < oldest_date)

    def save_names(self, session: Session, *, is_latest: bool) -> None:
        """Only the latest report renames, so that older history cannot restore an old name."""
        campaigns = [(*key, name) for key, name in self._campaigns.items()]
        self._upsert(session, AdCampaign, ("name",), campaigns, is_latest)
        keywords = [(*key, *label) for key, label in self._keywords.items()]
        self._upsert(session, AdKeyword, ("text", "match_type"), keywords, is_latest)

    def _add_row(self, profile_id: int, row: ReportRow) -> None:
        keyword_id = row.keyword_id or ""
        key = (profile_id, row.campaign_id, keyword_id, _clean_text(row.search_term))
        metrics: _Metrics = (
            row.impression_count,
            row.click_count,
            _convert_amount(row.spend, row.currency),
            _convert_amount(row.sales, row.currency),
        )
        day_metrics = self._metrics_by_date[row.date]
        if key in day_metrics:
            metrics = tuple(map(_add_metrics, day_metrics[key], metrics))
        day_metrics[key] = metrics
        self._campaigns[key[:2]] = _clean_text(row.campaign_name) or row.campaign_id
        if self.level != AdLevel.CAMPAIGN:
            match_type = _MATCH_TYPES.get((row.match_type or "").upper(), AdMatchType.OTHER)
            self._keywords[key[:3]] = (
                _clean_text(row.keyword_text),
                match_type if keyword_id else AdMatchType.AUTOMATIC,
            )

    def _delete_days(self, session: Session, date_condition: ColumnElement[bool]) -> None:
        profile_ids = [profile.id for profile in self.profiles]
        session.execute(
            delete(get_table(AdDailyMetric)).where(
                AdDailyMetric.profile_id.in_(profile_ids),
                AdDailyMetric.level == self.level,
                date_condition,
            )
        )

    def _upsert(
        self,
        session: Session,
        model: type[AdCampaign | AdKeyword],
        value_names: tuple[str, ...],
        rows: Sequence[tuple[Any, ...]],
        should_update: bool,
    ) -> None:
        if not rows:
            return
        key_names = get_table(model).primary_key.columns.keys()
        statement = build_upsert(session, model).values(organization_id=self.organization_id)
        updates = {name: statement.excluded[name] for name in value_names}
        session.execute(
            statement.on_conflict_do_update(index_elements=key_names, set_=updates)
            if should_update
            else statement.on_conflict_do_nothing(),
            [dict(zip((*key_names, *value_names), row, strict=True)) for row in rows],
        )


def _convert_amount(amount: Decimal | None, currency: str) -> int | None:
    return None if amount is None else convert_to_minor_units(amount, currency)


def _add_metrics(first: int | None, second: int | None) -> int | None:
    if first is None or second is None:
        return first or second or None
    return first + second


def _clean_text(text: str | None) -> str:
    """Shoppers type the search terms, and PostgreSQL cannot store NUL."""
    return (text or "").replace("\x00", "")
