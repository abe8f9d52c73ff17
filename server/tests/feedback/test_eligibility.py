from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.fake_amazon.faults import ScriptedResponse
from tallyport.enums import OrderStatus
from tallyport.models.accounts import Organization, Tier
from tallyport.models.stores import Store
from tests.feedback.scenario import CREATE_OPERATION

SENT = ("sent", None)


def test_two_campaigns_give_one_send(scenario):
    order = scenario.add_order(delivered_days_ago=6.5, status=OrderStatus.DELIVERED)
    scenario.add_campaign()
    scenario.add_campaign()
    scenario.run_jobs()
    assert scenario.read_sends() == []

    scenario.run_jobs(hours=24)

    assert scenario.read_results() == [SENT]
    assert scenario.seller.solicited_order_ids == [order.amazon_order_id]


def test_earliest_campaign_that_accepts_the_order_wins(scenario, owner):
    scenario.add_order(12)
    owner.add_refund(scenario.add_order(12), scenario.product, 2000)
    late_path = scenario.add_campaign(delay_days=10, skips_refunded=False)
    early_path = scenario.add_campaign(delay_days=5)

    scenario.run_jobs()

    paths = [f"/feedback-campaigns/{send.campaign_id}" for send in scenario.read_sends()]
    assert paths == [early_path, late_path]
    assert scenario.read_results() == [SENT, SENT]


@pytest.mark.parametrize(
    ("order_fields", "expected_results"),
    [
        ({"status": OrderStatus.CANCELED}, [("skipped", "canceled")]),
        ({"is_replacement": True}, [("skipped", "replacement")]),
        ({"status": OrderStatus.UNSHIPPED}, []),
        ({"is_multi_channel": True}, []),
        ({"delivered_days_ago": 30.1}, []),
    ],
)
def test_excluded_order_gets_no_message(scenario, order_fields, expected_results):
    scenario.add_order(**order_fields)
    scenario.add_campaign()

    scenario.run_jobs()

    assert (scenario.read_results(), scenario.count_messages()) == (expected_results, 0)


def test_refund_is_rechecked_at_send_time(scenario, owner):
    order = scenario.add_order()
    scenario.add_campaign()
    scenario.queue_orders()
    owner.add_refund(order, scenario.product, 2000)

    scenario.run_jobs()

    assert (scenario.read_results(), scenario.count_messages()) == ([("skipped", "refunded")], 0)


def test_send_outside_the_window_is_skipped(scenario):
    scenario.add_order(29)
    scenario.add_campaign()
    scenario.queue_orders()

    scenario.run_jobs(days=2)

    assert scenario.read_results() == [("skipped", "window_closed")]


def test_refusal_is_skipped_and_keeps_the_store_active(scenario, fake_amazon):
    error = {"code": "Unauthorized", "message": "The solicitation type is not available."}
    refusal = ScriptedResponse({"errors": [error]}, 403)
    fake_amazon.faults.add_script(CREATE_OPERATION, refusal, refusal)
    scenario.add_order()
    scenario.add_campaign()

    scenario.run_jobs(hours=2)

    assert scenario.read_results() == [("skipped", "amazon_refused")]
    assert scenario.client.get("/stores").json()["stores"][0]["status"] == "active"


def test_empty_action_list_is_retried_the_next_day(scenario, seller, fake_amazon):
    order = scenario.add_order(5)
    seller.unsolicitable_order_ids = {order.amazon_order_id}
    scenario.add_campaign(delay_days=5)
    scenario.run_jobs(hours=3)
    assert scenario.read_results() == [("queued", "not_eligible")]

    seller.unsolicitable_order_ids.clear()
    scenario.run_jobs(days=1, hours=2)

    assert (scenario.read_results(), scenario.count_messages()) == ([SENT], 1)
    assert len(fake_amazon.get_requests("getSolicitationActionsForOrder")) == 2


@pytest.mark.parametrize("has_shipment_time", [True, False])
def test_order_without_delivery_time_gets_amazons_request(
    scenario, clock, fake_amazon, has_shipment_time
):
    shipped_at = clock.get_time() - timedelta(days=12) if has_shipment_time else None
    scenario.add_order(9, is_fba=True, estimated_delivery_at=None, shipped_at=shipped_at)
    path = scenario.add_campaign(body="My own text")

    scenario.run_jobs()

    [send] = scenario.client.get(f"{path}/sends?status=sent").json()["items"]
    assert send["method"] == "amazon_request"
    assert not fake_amazon.get_requests(CREATE_OPERATION)[0].body
    assert scenario.mailer.sent_mails == []


def test_expired_tier_pauses_until_renewal(scenario, owner, clock):
    scenario.add_order()
    scenario.add_campaign()
    scenario.queue_orders()
    scenario.add_order()
    expiry = {"tier": Tier.ALL_INCLUSIVE, "tier_expires_at": clock.get_time()}
    with owner.write() as session:
        session.execute(update(Organization).values(granted_tier=Tier.NONE, **expiry))
    scenario.run_jobs(hours=2)
    assert (scenario.read_results(), scenario.count_messages()) == ([("queued", None)], 0)

    with owner.write() as session:
        session.execute(update(Organization).values(tier_expires_at=None))
    scenario.run_jobs(hours=1)

    assert scenario.read_results() == [SENT, SENT]


def test_nothing_is_queued_during_a_backfill(scenario, owner):
    scenario.add_order()
    scenario.add_campaign()
    with owner.write() as session:
        session.execute(update(Store).values(backfill_percent=10))

    scenario.run_jobs()

    assert scenario.read_sends() == []


def test_long_queue_keeps_to_the_rate_limits(scenario, fake_amazon):
    for _ in range(22):
        scenario.add_order()
    scenario.add_campaign()

    scenario.run_jobs()

    assert scenario.count_messages() == 22
    assert len(fake_amazon.get_requests("getSolicitationActionsForOrder")) == 22
    assert len(fake_amazon.get_requests(CREATE_OPERATION)) == 22
