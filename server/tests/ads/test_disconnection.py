from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.fake_amazon.ads.state import AdActivity
from tallyport.ads import disconnection
from tallyport.errors import ServiceUnavailableError
from tallyport.models.ads import AdDailyMetric
from tests.ads.queries import YESTERDAY, list_rows


@pytest.fixture
def connection_path(advertiser, connect_ads, monkeypatch):
    """A connection with more rows at each level than one batch."""
    monkeypatch.setattr(disconnection, "BATCH_ROW_COUNT", 2)
    advertiser.activities += [AdActivity(YESTERDAY - timedelta(index)) for index in range(5)]
    return f"/ads/connections/{connect_ads()}"


def test_every_batch_is_deleted(owner, connection_path, database):
    assert owner.client.delete(connection_path).status_code == 204

    with database.read() as session:
        assert session.scalars(select(AdDailyMetric)).all() == []


def test_interrupted_deletion_shows_no_partial_figures(owner, connection_path, monkeypatch):
    delete_batch = disconnection._delete_oldest_days

    def fail_after_batch(*arguments):
        delete_batch(*arguments)
        raise ServiceUnavailableError("database_unavailable", "no write lock")

    monkeypatch.setattr(disconnection, "_delete_oldest_days", fail_after_batch)

    assert owner.client.delete(connection_path).status_code == 503
    assert list_rows(owner, "campaign") == []
