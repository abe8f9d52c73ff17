from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from tallyport.models.accounts import Membership, Role
from tallyport.models.notifications import NotificationEvent, PushDevice
from tallyport.notifications.outbox import Notification, enqueue_notifications
from tests.fixtures.push import register_device

for_each_platform = pytest.mark.parametrize("platform", ["ios", "android"])


def enqueue_notification(account, body="2 × Mug"):
    with account.write() as session:
        enqueue_notifications(
            session,
            account.organization_id,
            NotificationEvent.NEW_ORDER,
            [Notification("New order", body, 7)],
            account.services.clock.get_time(),
        )


@for_each_platform
def test_service_accepts_the_authentication_and_payload(owner, fake_push, worker, platform):
    register_device(owner, platform=platform)
    enqueue_notification(owner)

    worker.run_due_jobs()

    [push] = fake_push.delivered_pushes
    assert (push.device_token, push.title, push.body) == ("device-1", "New order", "2 × Mug")
    assert push.data == {
        "event": "new_order",
        "organization_id": owner.organization_id,
        "record_id": "7",
    }


@for_each_platform
def test_outage_delays_a_push_without_losing_or_repeating_it(owner, fake_push, worker, platform):
    register_device(owner, platform=platform)
    enqueue_notification(owner)
    fake_push.is_available = False
    worker.run_jobs_for(timedelta(minutes=5))
    fake_push.is_available = True

    worker.run_jobs_for(timedelta(minutes=5))

    assert len(fake_push.delivered_pushes) == 1


@for_each_platform
def test_expired_credentials_are_renewed(owner, fake_push, worker, platform):
    register_device(owner, platform=platform)
    for _ in range(2):
        enqueue_notification(owner)
        worker.run_jobs_for(timedelta(hours=2))

    assert len(fake_push.delivered_pushes) == 2


@for_each_platform
def test_unregistered_token_is_removed(owner, database, fake_push, worker, platform):
    register_device(owner, platform=platform)
    fake_push.unregistered_tokens.add("device-1")
    enqueue_notification(owner)

    worker.run_due_jobs()

    with database.read() as session:
        assert session.scalars(select(PushDevice)).all() == []


@for_each_platform
def test_long_text_fits_the_payload_limit(owner, fake_push, worker, platform):
    register_device(owner, platform=platform)
    enqueue_notification(owner, "水筒" * 2000)

    worker.run_due_jobs()

    assert fake_push.delivered_pushes[0].body.endswith("…")


def test_only_members_with_the_event_on_receive_it(owner, other_owner, fake_push, worker):
    viewer = owner.add_member(Role.VIEWER)
    for account, token in [(owner, "owner"), (viewer, "viewer"), (other_owner, "other")]:
        register_device(account, token)
    owner.client.put("/notifications/settings", json={"new_order": False})
    enqueue_notification(owner)

    worker.run_due_jobs()

    assert [push.device_token for push in fake_push.delivered_pushes] == ["viewer"]


def test_removed_member_does_not_receive_a_waiting_push(owner, fake_push, worker):
    viewer = owner.add_member(Role.VIEWER)
    register_device(viewer)
    enqueue_notification(owner)
    with owner.write() as session:
        session.execute(delete(Membership).filter_by(user_id=viewer.user_id))

    worker.run_due_jobs()

    assert fake_push.delivered_pushes == []


def test_sign_out_unregisters_the_device(owner, delivered_pushes, worker):
    owner.client.post("/auth/sign-out", json={})
    enqueue_notification(owner)

    worker.run_due_jobs()

    assert delivered_pushes == []


def test_device_follows_the_account_that_registered_it_last(
    owner, other_owner, delivered_pushes, worker
):
    register_device(other_owner)
    enqueue_notification(owner)

    worker.run_due_jobs()

    assert delivered_pushes == []


def test_partial_update_keeps_the_other_settings(owner):
    owner.client.put("/notifications/settings", json={"new_order": False, "stock_risk": False})

    settings = owner.client.put("/notifications/settings", json={"new_order": True}).json()

    assert [event for event, is_enabled in settings.items() if not is_enabled] == ["stock_risk"]


def test_member_of_two_organizations_with_stores_reads_which_one_notifies(
    owner, other_owner, fake_push, worker
):
    other_owner.add_store()
    with other_owner.write() as session:
        session.add(
            Membership(
                organization_id=other_owner.organization_id,
                user_id=owner.user_id,
                role=Role.VIEWER,
                created_at=owner.services.clock.get_time(),
            )
        )
    register_device(owner)
    enqueue_notification(owner)

    worker.run_due_jobs()

    assert [push.body for push in fake_push.delivered_pushes] == ["My business: 2 × Mug"]
