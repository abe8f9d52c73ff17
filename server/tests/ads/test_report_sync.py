from datetime import date, timedelta

import pytest

from dev.fake_amazon.ads.state import AdActivity
from dev.fake_amazon.faults import Fault
from dev.fake_amazon.records import CANADA, US
from tallyport.models.accounts import Tier
from tests.ads.queries import TODAY, YESTERDAY, fetch_connection, fetch_summary, list_rows

CREATE = "AdsApiv1CreateReport"
RETRIEVE = "AdsApiv1RetrieveReport"
BACKFILL_DURATION = timedelta(minutes=20)


def list_requested_start_dates(fake_amazon):
    return [
        date.fromisoformat(request.body["reports"][0]["periods"][0]["datePeriod"]["startDate"])
        for request in fake_amazon.get_requests(CREATE)
    ]


def test_a_report_pending_for_two_hours_is_resumed_after_a_restart(
    owner, advertiser, fake_amazon, connect_ads, run_ads_sync
):
    advertiser.activities.append(AdActivity(YESTERDAY))
    fake_amazon.report_delay = timedelta(hours=2)

    connect_ads(timedelta(minutes=60))
    run_ads_sync(timedelta(minutes=57))
    assert len(fake_amazon.get_requests(CREATE)) == 1
    run_ads_sync(timedelta(minutes=1))

    assert (
        len({request.body["reportIds"][0] for request in fake_amazon.get_requests(RETRIEVE)}) == 1
    )
    assert list_rows(owner, "campaign")[0]["spend_amount"] == 100


def test_the_backfill_is_clamped_to_the_retention(owner, advertiser, fake_amazon, connect_ads):
    advertiser.activities.append(AdActivity(TODAY - timedelta(365)))

    connect_ads(BACKFILL_DURATION)

    assert min(list_requested_start_dates(fake_amazon)) == TODAY - timedelta(728)
    assert len(fake_amazon.get_requests(CREATE)) == 15
    period = fetch_summary(owner, start_date="2020-01-01")["period"]
    assert (period["start_date"], period["totals"]["spend_amount"]) == ("2024-07-17", 100)


@pytest.mark.parametrize("writes_json_lines", [False, True])
def test_repeated_keys_are_summed_once_and_large_ids_stay_exact(
    owner, advertiser, fake_amazon, clock, connect_ads, run_ads_sync, writes_json_lines
):
    fake_amazon.ads.writes_json_lines = writes_json_lines
    advertiser.activities += [
        AdActivity(YESTERDAY, "blue mug", click_count=count, campaign_id=144115188075855873)
        for count in (4, 3)
    ]

    connect_ads(BACKFILL_DURATION)
    clock.sleep(timedelta(days=1).total_seconds())
    run_ads_sync()

    assert len(fake_amazon.get_requests("downloadAdsReport")) == 18
    [row] = list_rows(owner, "search_term")
    assert (row["click_count"], row["campaign_id"]) == (7, "144115188075855873")


def test_restated_days_are_replaced(owner, advertiser, clock, connect_ads, run_ads_sync):
    restated = AdActivity(TODAY - timedelta(41), "blue mug")
    advertiser.activities += [restated, AdActivity(YESTERDAY, "invalid click")]
    connect_ads(BACKFILL_DURATION)

    restated.sales_amount, restated.campaign_name = 2000, "Renamed"
    advertiser.activities = [restated]
    clock.sleep(timedelta(days=1).total_seconds())
    run_ads_sync()

    [row] = list_rows(owner, "search_term", start_date="2026-06-01")
    assert (row["name"], row["sales_amount"], row["campaign_name"]) == ("blue mug", 2000, "Renamed")


def test_a_global_account_is_split_by_marketplace(owner, seller, advertiser, connect_ads):
    seller.marketplace_ids = [US, CANADA]
    advertiser.activities += [
        AdActivity(YESTERDAY, spend_amount=100),
        AdActivity(YESTERDAY, spend_amount=30, campaign_id=2, marketplace_id=CANADA),
    ]

    connect_ads()

    assert [row["spend_amount"] for row in list_rows(owner, "campaign")] == [100]
    assert [row["spend_amount"] for row in list_rows(owner, "campaign", currency="CAD")] == [30]


@pytest.mark.parametrize("operation", [CREATE, RETRIEVE, "downloadAdsReport", "listProfiles"])
@pytest.mark.parametrize("fault", [Fault.THROTTLED, Fault.LOST_RESPONSE, Fault.TRUNCATED])
def test_the_sync_recovers_from_a_fault(
    owner, advertiser, fake_amazon, connect_ads, operation, fault
):
    advertiser.activities.append(AdActivity(YESTERDAY))
    fake_amazon.faults.add_script(operation, fault)

    connect_ads(timedelta(minutes=5))

    assert list_rows(owner, "campaign")[0]["spend_amount"] == 100


def test_a_failed_report_is_requested_again(owner, advertiser, fake_amazon, connect_ads):
    advertiser.activities.append(AdActivity(YESTERDAY))
    fake_amazon.ads.report_statuses.append("FAILED")

    connect_ads(timedelta(minutes=7))

    assert list_rows(owner, "campaign")[0]["spend_amount"] == 100


def test_persistent_failures_are_shown_and_stop_using_the_quota(owner, fake_amazon, connect_ads):
    fake_amazon.ads.report_statuses.extend(["FAILED"] * 100)

    connect_ads(timedelta(hours=1))

    assert fetch_connection(owner)["status"] == "error"
    assert len(fake_amazon.get_requests(CREATE)) == 18


def test_organizations_share_one_queue(owner, other_owner, advertiser, fake_amazon, connect_ads):
    advertiser.activities.append(AdActivity(YESTERDAY))
    fake_amazon.report_delay = timedelta(minutes=2)

    connect_ads(timedelta())
    connect_ads(timedelta(minutes=12), account=other_owner)

    assert {request.status_code for request in fake_amazon.get_requests(CREATE)} == {207}
    assert list_rows(other_owner, "campaign")[0]["spend_amount"] == 100
    assert list_rows(owner, "campaign")[0]["spend_amount"] == 100


def test_the_sync_pauses_below_the_all_inclusive_tier(account_factory, fake_amazon, connect_ads):
    connect_ads(account=account_factory(Tier.STARTER))

    assert not fake_amazon.request_log
