"""Requests for the 7 days that end on the test clock's date, and the 7 days before."""

from datetime import UTC, datetime, timedelta
from typing import Any

from tests.factories import Account

NOW = datetime(2026, 7, 15, 19, tzinfo=UTC)
PERIOD = {
    "currency": "USD",
    "start_date": "2026-07-09",
    "end_date": "2026-07-16",
    "comparison_start_date": "2026-07-02",
    "comparison_end_date": "2026-07-09",
}


def get_past_time(days: float) -> datetime:
    return NOW - timedelta(days=days)


def fetch_report(account: Account, path: str, **parameters: Any) -> Any:
    response = account.client.get(path, params=PERIOD | parameters)
    assert response.status_code == 200, response.text
    return response.json()


def fetch_ranking(account: Account, dimension: str, **parameters: Any) -> Any:
    return fetch_report(account, "/analytics/rankings", dimension=dimension, **parameters)


def fetch_all_items(account: Account, path: str, **parameters: Any) -> list[Any]:
    page = fetch_report(account, path, **parameters)
    items = page["items"]
    while page["next_cursor"]:
        page = fetch_report(account, path, **parameters, cursor=page["next_cursor"])
        items += page["items"]
    return items
