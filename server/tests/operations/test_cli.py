import pytest

from tallyport.auth.users import get_or_create_user
from tallyport.cli import main
from tallyport.database import Database
from tallyport.models.accounts import Organization, Tier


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
