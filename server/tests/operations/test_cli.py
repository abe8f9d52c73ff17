import signal
import subprocess
import sys
import time
from contextlib import closing

import pytest
from sqlalchemy import select

from tallyport.auth.users import get_or_create_user
from tallyport.cli import main
from tallyport.database import Database
from tallyport.models.accounts import Organization, Tier
from tallyport.models.jobs import Job

PROCESS_TIMEOUT_SECONDS = 120


@pytest.fixture
def environment(monkeypatch, tmp_path):
    monkeypatch.delenv("DATABASE_URL", raising=False)
    for name, value in {
        "SESSION_SECRET": "s" * 32,
        "ENCRYPTION_KEY": "e" * 32,
        "PUBLIC_URL": "http://127.0.0.1:8000",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "mail@tallyport.test",
        "DATA_DIRECTORY": str(tmp_path),
    }.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


def test_names_every_missing_setting(environment):
    environment.delenv("SESSION_SECRET")
    environment.delenv("SMTP_HOST")

    with pytest.raises(SystemExit, match=r"SMTP_HOST: Field required\nSESSION_SECRET: Field req"):
        main(["serve"])


def test_refuses_a_short_secret_without_printing_it(environment):
    environment.setenv("ENCRYPTION_KEY", "changeme")

    with pytest.raises(SystemExit, match="ENCRYPTION_KEY") as exit_info:
        main(["serve"])

    assert "changeme" not in str(exit_info.value)


@pytest.mark.usefixtures("environment")
def test_unmigrated_database_is_reported():
    with pytest.raises(SystemExit, match="tallyport migrate"):
        main(["grant-tier", "seller@example.com", "starter"])


@pytest.mark.usefixtures("environment")
def test_grant_tier_sets_the_tier_of_the_owner(tmp_path, clock):
    main(["migrate"])
    database = Database(f"sqlite:///{tmp_path}/tallyport.db")
    with database.write() as session:
        user = get_or_create_user(session, "seller@example.com", clock.get_time())

    main(["grant-tier", "Seller@example.com", "starter"])

    with database.read() as session:
        organization = session.get_one(Organization, user.default_organization_id)
    assert organization.get_effective_tier(clock.get_time()) == Tier.STARTER


def wait_until_jobs_are_scheduled(database):
    deadline = time.monotonic() + PROCESS_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with database.read() as session:
            if session.scalar(select(Job.id).limit(1)) is not None:
                return
        time.sleep(0.1)
    raise TimeoutError(f"no job within {PROCESS_TIMEOUT_SECONDS} seconds")


@pytest.mark.parametrize(
    ("signal_number", "expected_exit_code"),
    [(signal.SIGTERM, 0), (signal.SIGKILL, -signal.SIGKILL)],
)
def test_the_worker_process_ends_with_the_server(
    environment, tmp_path, signal_number, expected_exit_code
):
    main(["migrate"])
    command = [sys.executable, "-m", "tallyport", "serve", "--port", "0"]
    with (
        closing(Database(f"sqlite:///{tmp_path / 'tallyport.db'}")) as database,
        subprocess.Popen(command, stdout=subprocess.PIPE) as server,
    ):
        try:
            wait_until_jobs_are_scheduled(database)
        finally:
            server.send_signal(signal_number)
        # The worker inherits the pipe, which therefore closes only when it has exited too.
        server.communicate(timeout=PROCESS_TIMEOUT_SECONDS)

    assert server.returncode == expected_exit_code
