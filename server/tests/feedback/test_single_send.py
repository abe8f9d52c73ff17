"""At most one message for each order, through races, crashes and deletions."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier
from unittest.mock import patch

import pytest
from sqlalchemy import delete

from dev.fake_amazon.faults import Fault
from tallyport.feedback import delivery
from tallyport.feedback.attempts import SendAttempt
from tallyport.feedback.jobs import SEND_JOB
from tallyport.jobs.runner import LEASE_DURATION, JobRunner
from tallyport.jobs.scheduling import schedule_job
from tallyport.mail import MailOutcomeUnknownError
from tallyport.models.stores import Store
from tallyport.registry import JOB_DEFINITIONS
from tests.feedback.scenario import CREATE_OPERATION, EMAIL_FIELDS, Scenario

BOTH_METHODS = pytest.mark.parametrize("fields", [{}, EMAIL_FIELDS], ids=["amazon", "email"])


class ProcessCrash(BaseException):
    """Bypasses every `except Exception`, as the end of the process does."""


def crash_worker_at(scenario, target, function_name):
    with patch.object(target, function_name, side_effect=ProcessCrash), pytest.raises(ProcessCrash):
        scenario.run_jobs()


def count_attempts(scenario, fake_amazon):
    """Include the requests that Amazon refused as duplicates."""
    return len(scenario.mailer.sent_mails) + len(fake_amazon.get_requests(CREATE_OPERATION))


@BOTH_METHODS
def test_two_workers_that_hold_the_same_send_deliver_once(
    scenario, services, fake_amazon, monkeypatch, fields
):
    order = scenario.add_order()
    scenario.add_campaign(**fields)
    scenario.queue_orders()
    # A second job row gives both workers a valid lease, so only the send's claim separates them.
    with services.database.write() as session:
        tenant = {"organization_id": order.organization_id, "store_id": order.store_id}
        schedule_job(session, SEND_JOB.name, "second", scenario.clock.get_time(), **tenant)
    barrier, claim_send = Barrier(2, timeout=20), SendAttempt.claim_send

    def claim_simultaneously(attempt, method):
        barrier.wait()
        return claim_send(attempt, method)

    def run_worker(_):
        return JobRunner(services, JOB_DEFINITIONS).run_next_job(should_raise=True)

    monkeypatch.setattr(SendAttempt, "claim_send", claim_simultaneously)
    with ThreadPoolExecutor(2) as executor:
        assert all(executor.map(run_worker, range(2)))

    assert count_attempts(scenario, fake_amazon) == 1
    assert scenario.read_results() == [("sent", None)]


@BOTH_METHODS
def test_worker_that_lost_its_lease_sends_nothing(scenario, fake_amazon, monkeypatch, fields):
    scenario.add_order()
    scenario.add_campaign(**fields)
    claim_send = SendAttempt.claim_send

    def claim_after_takeover(attempt, method):
        monkeypatch.undo()
        scenario.worker.run_jobs_for(LEASE_DURATION + timedelta(seconds=1))
        return claim_send(attempt, method)

    monkeypatch.setattr(SendAttempt, "claim_send", claim_after_takeover)
    scenario.worker.run_due_jobs()

    assert count_attempts(scenario, fake_amazon) == 1


@pytest.mark.parametrize(
    ("fields", "expected_result"),
    [({}, ("sent", "unconfirmed")), (EMAIL_FIELDS, ("failed", "outcome_unknown"))],
)
def test_crash_between_the_send_and_its_record_repeats_nothing(
    scenario, fake_amazon, fields, expected_result
):
    scenario.add_order()
    path = scenario.add_campaign(**fields)
    crash_worker_at(scenario, SendAttempt, "finish_send")

    scenario.set_activation(path, is_active=False)
    scenario.set_activation(path, is_active=True)
    scenario.run_jobs(hours=3)

    assert count_attempts(scenario, fake_amazon) == 1
    assert scenario.read_results() == [expected_result]


@BOTH_METHODS
def test_interrupted_send_of_an_inactive_campaign_fails(scenario, fake_amazon, fields):
    scenario.add_order()
    path = scenario.add_campaign(**fields)
    crash_worker_at(scenario, SendAttempt, "finish_send")

    scenario.set_activation(path, is_active=False)
    scenario.run_jobs(hours=2)

    assert count_attempts(scenario, fake_amazon) == 1
    assert scenario.read_results() == [("failed", "outcome_unknown")]


def test_interrupted_amazon_request_is_never_repeated_as_an_email(scenario):
    scenario.add_order()
    path = scenario.add_campaign()
    crash_worker_at(scenario, delivery, "create_review_request")

    scenario.client.put(path, json=EMAIL_FIELDS)
    scenario.run_jobs(hours=2)

    assert (len(scenario.seller.solicited_order_ids), scenario.mailer.sent_mails) == (1, [])


@pytest.mark.parametrize(
    ("fault", "expected_reason", "expected_request_count"),
    [(Fault.LOST_RESPONSE, "unconfirmed", 1), (Fault.TIMEOUT, None, 2)],
)
def test_timeout_is_repeated_only_if_amazon_still_offers_the_request(
    scenario, fake_amazon, fault, expected_reason, expected_request_count
):
    fake_amazon.faults.add_script(CREATE_OPERATION, fault)
    scenario.add_order()
    scenario.add_campaign()

    scenario.run_jobs(hours=2)

    assert (scenario.read_results(), scenario.count_messages()) == ([("sent", expected_reason)], 1)
    assert count_attempts(scenario, fake_amazon) == expected_request_count


def test_interrupted_email_is_not_repeated(scenario, mailer):
    scenario.add_order()
    scenario.add_campaign(**EMAIL_FIELDS)
    mailer.error = MailOutcomeUnknownError()
    scenario.run_jobs()

    mailer.error = None
    scenario.run_jobs(hours=3)

    assert scenario.read_results() == [("failed", "outcome_unknown")]
    assert scenario.count_messages() == 0


def test_send_outlives_its_campaign_its_store_and_a_reimport(scenario, owner):
    order = scenario.add_order()
    path = scenario.add_campaign(**EMAIL_FIELDS)
    scenario.run_jobs()

    scenario.client.delete(path).raise_for_status()
    with owner.write() as session:
        session.execute(delete(Store))
    scenario.connect_store()
    scenario.add_order(amazon_order_id=order.amazon_order_id)
    scenario.add_campaign(**EMAIL_FIELDS)
    scenario.run_jobs(hours=2)

    assert (scenario.read_results(), scenario.count_messages()) == ([("sent", None)], 1)


def test_deactivation_just_before_the_claim_stops_the_send(scenario, monkeypatch):
    scenario.add_order()
    path = scenario.add_campaign()
    claim_send = SendAttempt.claim_send

    def claim_after_deactivation(attempt, method):
        scenario.set_activation(path, is_active=False)
        return claim_send(attempt, method)

    monkeypatch.setattr(SendAttempt, "claim_send", claim_after_deactivation)
    scenario.run_jobs(hours=2)

    assert (scenario.read_sends(), scenario.count_messages()) == ([], 0)


def test_pruned_send_is_not_repeated(scenario):
    scenario.add_order()
    scenario.add_campaign(**EMAIL_FIELDS)
    scenario.run_jobs()
    scenario.clock.advance_to(scenario.clock.get_time() + timedelta(days=181))

    prune_job = [job for job in JOB_DEFINITIONS if job.name == "prune_feedback"]
    JobRunner(scenario.owner.services, prune_job).schedule_periodic_jobs()
    scenario.run_jobs(hours=2)

    assert (scenario.read_sends(), scenario.count_messages()) == ([], 1)


def test_two_organizations_with_one_seller_send_one_email(
    scenario, other_owner, seller, worker, clock, mailer
):
    other_scenario = Scenario(other_owner, seller, worker, clock, mailer)
    order = scenario.add_order()
    other_scenario.add_order(amazon_order_id=order.amazon_order_id)
    scenario.add_campaign(**EMAIL_FIELDS)
    other_scenario.add_campaign(**EMAIL_FIELDS)

    scenario.run_jobs()

    assert scenario.count_messages() == 1
    assert set(scenario.read_results()) == {("sent", None), ("skipped", "already_asked")}
