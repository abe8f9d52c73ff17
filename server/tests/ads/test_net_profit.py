from datetime import UTC, date, datetime, timedelta

import pytest

from dev.fake_amazon.ads.simulation import simulate_activities
from dev.fake_amazon.ads.state import AdActivity
from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.generator.store import generate_seller
from dev.fake_amazon.records import US, AccountTransaction
from tests.ads.queries import fetch_json


def create_charge(day, amount):
    posted_at = datetime(2026, 7, day, 16, tzinfo=UTC)
    return AccountTransaction(posted_at, -amount, "ProductAdsPayment", "ProductAdsPayment")


def fetch_advertising_amount(account):
    lines = fetch_json(account, "/profit-and-loss")["total"]["account_lines"]
    return next(line["amount"] for line in lines if line["name"] == "advertising")


@pytest.fixture
def billed_spend(seller, advertiser, sync_seller):
    """Spend of 10.00 that was charged on 10 July, and of 4.00 that is not charged yet."""
    seller.account_transactions.append(create_charge(10, 1000))
    advertiser.activities += [
        AdActivity(date(2026, 7, 5), spend_amount=1000),
        AdActivity(date(2026, 7, 12), spend_amount=400),
    ]
    sync_seller()


def test_reported_spend_replaces_the_charges_until_disconnection(owner, billed_spend, connect_ads):
    assert fetch_advertising_amount(owner) == -1000

    store_id = connect_ads()
    assert fetch_advertising_amount(owner) == -1400

    owner.client.delete(f"/ads/connections/{store_id}")
    assert fetch_advertising_amount(owner) == -1000


def test_the_first_charge_after_a_revocation_omits_the_reported_spend(
    owner, seller, advertiser, billed_spend, connect_ads, clock, worker
):
    connect_ads()
    advertiser.revoke_authorization()
    seller.account_transactions += [create_charge(17, 400 + 250), create_charge(18, 70)]

    clock.sleep(timedelta(days=4).total_seconds())
    worker.run_jobs_for(timedelta(minutes=2))

    assert fetch_advertising_amount(owner) == -(1000 + 400 + 250 + 70)


def test_a_generated_charge_equals_the_generated_spend(clock):
    now = clock.get_time()
    seller = generate_seller(StoreOptions(now, sku_count=12, order_count=650, day_count=75))
    charge_day = datetime(2026, 7, 3, 8, tzinfo=UTC)

    [charge] = seller.iterate_account_transactions(charge_day, charge_day + timedelta(1))
    activities = simulate_activities(seller, date(2026, 6, 18), date(2026, 7, 2), now)

    spend = sum(entry.spend_amount for entry in activities if entry.marketplace_id == US)
    assert spend == -charge.amount
