from datetime import timedelta

import pytest

from tallyport.ads.connection import PROFILES_JOB_NAME, REPORTS_JOB_NAME, activate_connection
from tallyport.jobs.runner import JobRunner
from tallyport.models.stores import Store
from tallyport.registry import JOB_DEFINITIONS
from tests.fixtures.store_sync import connect_seller


@pytest.fixture
def advertiser(fake_amazon, seller):
    fake_amazon.report_delay = timedelta()
    return fake_amazon.ads.get_advertiser(seller)


@pytest.fixture
def run_ads_sync(services, clock):
    """Run only the ads jobs, each minute of `duration`, in a new runner as after a restart."""

    def run_sync(duration=timedelta(minutes=3)):
        runner = JobRunner(services, JOB_DEFINITIONS)
        end_time = clock.get_time() + duration
        while clock.get_time() <= end_time:
            while runner.run_next_job([PROFILES_JOB_NAME, REPORTS_JOB_NAME], should_raise=True):
                pass
            clock.sleep(60)

    return run_sync


@pytest.fixture
def connect_ads(owner, advertiser, run_ads_sync):
    """Connect the ads. The default duration imports the last 45 days of every level."""

    def connect(duration=timedelta(minutes=3), account=owner):
        store_id = connect_seller(account, advertiser.seller).id
        token = account.services.cipher.encrypt_text(advertiser.refresh_token)
        with account.write() as session:
            store = session.get_one(Store, store_id)
            activate_connection(session, store, token, account.services.clock.get_time())
        run_ads_sync(duration)
        return store_id

    return connect
