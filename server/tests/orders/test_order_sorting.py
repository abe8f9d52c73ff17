from datetime import timedelta

from dev.manual_clock import ManualClock
from tests.factories import Account, Line


def test_pages_can_run_from_the_oldest_order(owner: Account, clock: ManualClock) -> None:
    line = Line(owner.add_product(), 1, 2000)
    newer = owner.add_order(line, purchased_at=clock.get_time() - timedelta(days=1))
    older = owner.add_order(line, purchased_at=clock.get_time() - timedelta(days=2))
    parameters = {"is_oldest_first": True, "limit": 1}

    first = owner.client.get("/orders", params=parameters).json()
    second = owner.client.get(
        "/orders", params=parameters | {"cursor": first["next_cursor"]}
    ).json()

    assert [page["items"][0]["id"] for page in (first, second)] == [older.id, newer.id]
