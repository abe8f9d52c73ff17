"""What the uploads cover: a day that no file covers is unknown, not a day without sales."""

from datetime import date, timedelta
from typing import Any

from dev.manual_clock import ManualClock
from tests.factories import Account
from tests.imports.uploads import import_report
from tests.reports.files import build_order_row, build_report


def upload_orders(owner: Account, *days: date) -> None:
    rows = [
        build_order_row(
            amazon_order_id=f"111-{day}", purchase_date=f"{day}T18:30:00Z", quantity="3"
        )
        for day in days
    ]
    assert import_report(owner, build_report(*rows))["status"] == "succeeded"


def list_july_days(first_day: int, last_day: int) -> list[date]:
    return [date(2026, 7, day) for day in range(first_day, last_day + 1)]


def get_marketplace(owner: Account) -> Any:
    return owner.client.get("/sync").json()["marketplaces"][0]


def list_gaps(owner: Account) -> list[tuple[str, str]]:
    return [(gap["start_date"], gap["end_date"]) for gap in get_marketplace(owner)["history_gaps"]]


def test_the_days_between_two_uploads_are_a_gap(owner: Account) -> None:
    upload_orders(owner, *list_july_days(1, 3))
    upload_orders(owner, *list_july_days(12, 14))

    assert list_gaps(owner) == [("2026-07-04", "2026-07-12")]


def test_an_earlier_upload_leaves_the_same_gap(owner: Account) -> None:
    upload_orders(owner, *list_july_days(12, 14))
    upload_orders(owner, *list_july_days(1, 3))

    assert list_gaps(owner) == [("2026-07-04", "2026-07-12")]


def test_an_upload_inside_a_gap_splits_it(owner: Account) -> None:
    for first_day, last_day in [(1, 3), (12, 14), (6, 8)]:
        upload_orders(owner, *list_july_days(first_day, last_day))

    assert list_gaps(owner) == [("2026-07-04", "2026-07-06"), ("2026-07-09", "2026-07-12")]


def test_the_missing_upload_closes_the_gap(owner: Account) -> None:
    for first_day, last_day in [(1, 3), (12, 14), (4, 11)]:
        upload_orders(owner, *list_july_days(first_day, last_day))

    assert list_gaps(owner) == []


def test_a_usual_run_of_days_without_orders_is_no_gap(owner: Account) -> None:
    upload_orders(owner, date(2026, 7, 1), date(2026, 7, 5))
    upload_orders(owner, date(2026, 7, 8))

    assert list_gaps(owner) == []


def test_average_daily_units_leave_out_a_gap(owner: Account) -> None:
    upload_orders(owner, *list_july_days(1, 3))
    upload_orders(owner, *list_july_days(12, 14))
    import_report(owner, b"sku\tafn-fulfillable-quantity\nMUG-1\t30\n")

    (row,) = owner.client.get("/inventory").json()["items"]

    assert row["days_left"] == 10


def test_the_comparison_ends_at_the_time_of_todays_upload(
    owner: Account, clock: ManualClock
) -> None:
    upload_orders(owner, *list_july_days(14, 15))

    clock.advance_by(timedelta(hours=6))

    assert get_marketplace(owner)["comparison_end_minute"] == 12 * 60 - 1


def test_the_history_of_a_stalled_sync_does_not_reach_today(
    owner: Account, clock: ManualClock
) -> None:
    owner.add_store()

    clock.advance_by(timedelta(days=1))

    assert get_marketplace(owner)["history_end_date"] == "2026-07-15"
