from datetime import timedelta

import pytest
from sqlalchemy import select

from tallyport.mail import Mail, MailError
from tallyport.models.feedback import FeedbackSend, FeedbackStatus
from tests.feedback.scenario import build_campaign_body

TEST_MAIL_PATH = "/feedback-campaigns/test-mails"
TEMPLATE = {"subject": "Order {order_id}", "body": "{product_name}"}


def list_campaigns(account):
    return account.client.get("/feedback-campaigns").json()["items"]


def test_repeated_creation_gives_one_inactive_campaign(owner):
    body = build_campaign_body(subject="s" * 120, body="😀" * 2000)

    for _ in range(2):
        assert owner.client.post("/feedback-campaigns", json=body).status_code == 201

    assert [campaign["is_active"] for campaign in list_campaigns(owner)] == [False]


@pytest.mark.parametrize(
    "fields",
    [
        {"subject": " "},
        {"subject": "s" * 121},
        {"subject": "a\nBcc: b"},
        {"subject": "{price}"},
        {"body": ""},
        {"body": "b" * 2001},
        {"body": "{{order_id}}"},
        {"body": "{order_id.__class__}"},
        {"delay_days": 4},
        {"delay_days": 30},
        {"method": "custom_email"},
        {"is_active": True},
    ],
)
def test_invalid_field_saves_nothing(scenario, owner, fields):
    path = scenario.add_campaign(is_active=False)
    expected_campaigns = list_campaigns(owner)

    creation = owner.client.post("/feedback-campaigns", json=build_campaign_body(**fields))
    update = owner.client.put(path, json={"name": "Changed"} | fields)

    assert (creation.status_code, update.status_code) == (422, 422)
    assert list_campaigns(owner) == expected_campaigns


def test_unknown_placeholder_is_named(owner):
    response = owner.client.post("/feedback-campaigns", json=build_campaign_body(body="A {price}"))

    [error] = response.json()["field_errors"]
    assert (error["field"], error["code"]) == ("body", "unknown_placeholder")
    assert "{price}" in error["detail"]


def test_update_changes_only_its_fields(scenario, owner):
    path = scenario.add_campaign()
    [campaign] = list_campaigns(owner)

    assert owner.client.put(path, json={"delay_days": 9}).json() == campaign | {"delay_days": 9}


def test_activation_needs_a_connected_store(owner):
    body = build_campaign_body()
    owner.client.post("/feedback-campaigns", json=body)

    path = f"/feedback-campaigns/{body['id']}/activation"
    assert owner.client.put(path, json={"is_active": True}).json()["code"] == "store_not_connected"


def test_coverage_equals_what_activation_sends(scenario, owner):
    for delivered_days_ago in (2, 8, 29, 31):
        scenario.add_order(delivered_days_ago)
    owner.add_refund(scenario.add_order(), scenario.product, 2000)
    path = scenario.add_campaign(is_active=False)

    coverage = owner.client.get(f"{path}/coverage").json()
    scenario.set_activation(path, is_active=True)
    scenario.run_jobs()

    assert coverage == {"due_count": 2, "upcoming_count": 1, "preceding_campaign_name": None}
    assert list_campaigns(owner)[0]["counts"] == {"queued": 0, "sent": 2, "skipped": 1, "failed": 0}


def test_coverage_of_a_later_campaign_is_the_refunded_orders_that_it_accepts(scenario, owner):
    scenario.add_order(12)
    owner.add_refund(scenario.add_order(12), scenario.product, 2000)
    scenario.add_order(12, is_replacement=True)
    scenario.add_campaign(name="First")
    path = scenario.add_campaign(is_active=False, delay_days=10, skips_refunded=False)

    coverage = owner.client.get(f"{path}/coverage").json()

    assert coverage == {"due_count": 1, "upcoming_count": 0, "preceding_campaign_name": "First"}


@pytest.mark.parametrize("sort", ["date", "order", "result"])
def test_sends_are_paged_without_gaps(scenario, sort):
    order_ids = [scenario.add_order().id for _ in range(3)]
    path = scenario.add_campaign()
    scenario.run_jobs()

    query = {"status": "sent", "limit": 2, "sort": sort}
    first = scenario.client.get(f"{path}/sends", params=query).json()
    query["cursor"] = first["next_cursor"]
    second = scenario.client.get(f"{path}/sends", params=query).json()

    assert sorted(item["order_id"] for item in first["items"] + second["items"]) == order_ids
    assert second["next_cursor"] is None


@pytest.mark.parametrize("direction", ["asc", "desc"])
def test_queued_sends_are_sorted_and_paged_by_their_planned_date(scenario, owner, direction):
    for _ in range(3):
        scenario.add_order()
    path = scenario.add_campaign()
    scenario.run_jobs()
    with owner.write() as session:
        sends = session.scalars(select(FeedbackSend).order_by(FeedbackSend.amazon_order_id))
        for send, day_count in zip(sends.all(), (2, 3, 1), strict=True):
            send.status = FeedbackStatus.QUEUED
            send.next_attempt_at = send.updated_at + timedelta(days=day_count)

    query = {"status": "queued", "limit": 2, "direction": direction}
    first = scenario.client.get(f"{path}/sends", params=query).json()
    query["cursor"] = first["next_cursor"]
    second = scenario.client.get(f"{path}/sends", params=query).json()

    dates = [item["date"] for item in first["items"] + second["items"]]
    assert len(dates) == 3
    assert dates == sorted(set(dates), reverse=direction == "desc")


def test_order_shows_its_planned_and_then_its_sent_request(scenario):
    order_path = f"/orders/{scenario.add_order(5).id}"

    def fetch_request():
        request = scenario.client.get(order_path).json()["review_request"]
        return request and (request["status"], request["date"])

    assert fetch_request() is None
    scenario.add_campaign()
    assert fetch_request() == ("queued", "2026-07-17")
    scenario.run_jobs(days=2)
    assert fetch_request() == ("sent", "2026-07-17")


def test_test_mail_goes_to_the_caller_with_a_real_order(scenario, owner, mailer):
    order = scenario.add_order()

    owner.client.post(TEST_MAIL_PATH, json=TEMPLATE)

    assert mailer.sent_mails == [Mail(owner.email, f"[Test] Order {order.amazon_order_id}", "Mug")]


def test_test_mail_is_rate_limited(owner):
    status_codes = [owner.client.post(TEST_MAIL_PATH, json=TEMPLATE).status_code for _ in range(11)]

    assert status_codes == [204] * 10 + [429]


def test_test_mail_reports_an_smtp_outage(owner, mailer):
    mailer.error = MailError("cannot open SMTP session")

    assert owner.client.post(TEST_MAIL_PATH, json=TEMPLATE).json()["code"] == "test_mail_failed"
