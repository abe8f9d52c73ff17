"""Campaigns, keywords and search terms with their sums, ranked."""

from collections.abc import Sequence
from operator import attrgetter
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, Subquery, case, func, literal, select, tuple_
from sqlalchemy.orm import Session

from tallyport.ads.labels import load_campaign_labels, load_keyword_labels
from tallyport.ads.schemas import (
    AdRow,
    AdRowPage,
    AdRowPageQuery,
    AdRowQuery,
    AdSortKey,
    WastedSpend,
)
from tallyport.ads.scope import METRIC_NAMES, AdScope, sum_metrics
from tallyport.analytics.schemas import GroupKey
from tallyport.analytics.scope import DateRange
from tallyport.api.pagination import CursorInteger, decode_cursor, split_page
from tallyport.cache import VersionedCache
from tallyport.enums import AdLevel
from tallyport.models.ads import AdDailyMetric
from tallyport.models.sql import sum_integers

_ACOS_SCALE = 100_000
_NO_SALES_SORT_VALUE = 2**62
_CURSOR = TypeAdapter(tuple[CursorInteger, GroupKey, GroupKey])
_SORT_COLUMN_NAMES = {
    AdSortKey.SPEND: "spend_amount",
    AdSortKey.SALES: "sales_amount",
    AdSortKey.CLICKS: "click_count",
}


def load_row_page(session: Session, scope: AdScope, query: AdRowPageQuery) -> AdRowPage:
    rows: Sequence[Row[Any]] = []
    if date_range := scope.clip_range(query.date_range):
        statement = _select_ranking(scope, date_range, query)
        if query.cursor is not None:
            columns = statement.selected_columns
            sort_key = tuple_(columns.sort_value, columns.campaign_id, columns.item_key)
            statement = statement.where(sort_key > decode_cursor(query.cursor, _CURSOR))
        rows = session.execute(statement.limit(query.limit + 1)).all()
    get_sort_key = attrgetter("sort_value", "campaign_id", "item_key")
    page_rows, next_cursor = split_page(rows, query.limit, get_sort_key)
    return AdRowPage(
        items=_build_rows(session, scope, page_rows),
        next_cursor=next_cursor,
        covered_start_date=scope.covered_range.start_date if scope.covered_range else None,
    )


def load_all_rows(session: Session, scope: AdScope, query: AdRowQuery) -> list[AdRow]:
    date_range = scope.clip_range(query.date_range)
    if date_range is None:
        return []
    rows = session.execute(_select_ranking(scope, date_range, query)).all()
    return _build_rows(session, scope, rows)


def get_wasted_spend(
    session: Session, cache: VersionedCache, scope: AdScope, date_range: DateRange
) -> WastedSpend | None:
    """Sum the search terms that sold nothing in their campaign. None if no day is imported."""
    covered_range = scope.clip_range(date_range)
    if covered_range is None:
        return None

    def load_totals() -> WastedSpend:
        groups = _select_groups(scope, covered_range)
        statement = select(
            func.count().label("term_count"),
            sum_integers(groups.c.spend_amount).label("spend_amount"),
            sum_integers(groups.c.click_count).label("click_count"),
        ).where(_build_wasted_condition(groups))
        return WastedSpend(**session.execute(statement).one()._asdict())

    key = ("wasted_ad_spend", scope.profile_ids, scope.campaign_id, scope.keyword_id, date_range)
    return cache.get_or_compute(key, scope, load_totals)


def _select_groups(scope: AdScope, date_range: DateRange) -> Subquery:
    item_key = (
        AdDailyMetric.search_term
        if scope.level == AdLevel.SEARCH_TERM
        else AdDailyMetric.keyword_id
    )
    return (
        select(AdDailyMetric.campaign_id, item_key.label("item_key"), *sum_metrics())
        .where(scope.build_condition(date_range))
        .group_by(AdDailyMetric.campaign_id, item_key)
        .subquery()
    )


def _select_ranking(scope: AdScope, date_range: DateRange, query: AdRowQuery) -> Select[Any]:
    groups = _select_groups(scope, date_range)
    value = _build_sort_value(groups, query.sort)
    sort_value = (-value if query.direction == "desc" else value).label("sort_value")
    statement = select(groups, sort_value).order_by(
        sort_value, groups.c.campaign_id, groups.c.item_key
    )
    return statement.where(_build_wasted_condition(groups)) if query.is_wasted else statement


def _build_sort_value(groups: Subquery, sort_key: AdSortKey) -> ColumnElement[int]:
    """Spend without sales has the worst ACoS, and more of it is worse. Unknown sorts lowest."""
    row = groups.c
    if sort_key != AdSortKey.ACOS:
        return func.coalesce(row[_SORT_COLUMN_NAMES[sort_key]], -1)
    acos = case(
        (_build_wasted_condition(groups), literal(_NO_SALES_SORT_VALUE) + row.spend_amount),
        (row.sales_amount > 0, row.spend_amount * _ACOS_SCALE // row.sales_amount),
    )
    return func.coalesce(acos, -1)


def _build_wasted_condition(groups: Subquery) -> ColumnElement[bool]:
    return (groups.c.spend_amount > 0) & (groups.c.sales_amount == 0)


def _build_rows(session: Session, scope: AdScope, rows: Sequence[Row[Any]]) -> list[AdRow]:
    campaign_ids = {row.campaign_id for row in rows}
    campaigns = load_campaign_labels(session, scope, campaign_ids)
    is_keyword_level = scope.level == AdLevel.KEYWORD
    keywords = load_keyword_labels(session, scope, campaign_ids) if is_keyword_level else {}
    items = []
    for row in rows:
        campaign = campaigns[row.campaign_id]
        keyword = keywords.get((row.campaign_id, row.item_key))
        name = campaign.name if scope.level == AdLevel.CAMPAIGN else row.item_key
        items.append(
            AdRow(
                campaign_id=row.campaign_id,
                keyword_id=(row.item_key or None) if keyword else None,
                name=keyword.text if keyword else name,
                campaign_name=campaign.name,
                is_automatic=campaign.is_automatic,
                match_type=keyword.match_type if keyword else None,
                **{metric_name: getattr(row, metric_name) for metric_name in METRIC_NAMES},
            )
        )
    return items
