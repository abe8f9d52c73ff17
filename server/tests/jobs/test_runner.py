from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tallyport.jobs.definitions import JobDefinition
from tallyport.jobs.runner import FIRST_RETRY_DELAY, LEASE_DURATION, JobRunner
from tallyport.jobs.scheduling import schedule_job


@pytest.fixture
def add_job(database, clock):
    def schedule_now(key="key"):
        with database.write() as session:
            schedule_job(session, "job", key, clock.get_time())

    return schedule_now


def create_runner(services, handler, **options):
    return JobRunner(services, [JobDefinition("job", handler, **options)])


def test_completed_job_does_not_run_again(services, add_job):
    runner = create_runner(services, lambda job: None)
    add_job()

    assert [runner.run_next_job(), runner.run_next_job()] == [True, False]


def test_retry_resumes_from_the_last_committed_state(services, clock, add_job):
    initial_states = []

    def fail_after_commit(job):
        initial_states.append(dict(job.state))
        with job.write():
            job.state["page"] = 1
        job.state["page"] = 2
        raise RuntimeError("step failed")

    runner = create_runner(services, fail_after_commit)
    add_job()
    runner.run_next_job()
    assert not runner.run_next_job()
    clock.advance_by(FIRST_RETRY_DELAY)
    runner.run_next_job()

    assert initial_states == [{}, {"page": 1}]


def test_request_during_a_run_causes_another_run(services, add_job):
    runner = create_runner(services, lambda job: add_job())
    add_job()
    runner.run_next_job()

    assert runner.run_next_job()


def test_worker_that_lost_its_lease_commits_nothing(services, clock, add_job):
    committed_workers = []

    def commit_second(job):
        with job.write():
            committed_workers.append("second")

    def outlast_lease(job):
        clock.advance_by(LEASE_DURATION)
        create_runner(services, commit_second).run_next_job()
        with job.write():
            committed_workers.append("first")

    add_job()
    create_runner(services, outlast_lease).run_next_job(should_raise=True)

    assert committed_workers == ["second"]


def test_renewed_lease_keeps_other_workers_out(services, clock, add_job):
    claims = []

    def run_long_step(job):
        clock.advance_by(LEASE_DURATION / 2)
        runner.renew_leases()
        clock.advance_by(LEASE_DURATION / 2)
        claims.append(create_runner(services, lambda job: None).run_next_job())

    runner = create_runner(services, run_long_step)
    add_job()
    runner.run_next_job(should_raise=True)

    assert claims == [False]


def test_concurrent_workers_run_each_job_once(services, add_job):
    keys = []

    def drain_jobs(_worker_index):
        runner = create_runner(services, lambda job: keys.append(int(job.key)))
        while runner.run_next_job(should_raise=True):
            pass

    for key in range(30):
        add_job(key)
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(drain_jobs, range(4)))

    assert sorted(keys) == list(range(30))


def test_periodic_job_repeats_at_its_interval(services, clock):
    runner = create_runner(services, lambda job: None, interval=timedelta(hours=1))
    runner.schedule_periodic_jobs()
    runner.run_next_job()

    assert runner.get_next_run_time() == clock.get_time() + timedelta(hours=1)
