import csv
from datetime import date, timedelta

import pytest

from dev.fake_amazon.ads.state import AdActivity
from tests.ads.queries import JULY, TODAY, YESTERDAY, fetch_json, fetch_summary, list_rows
from tests.factories import Line

AUTOMATIC = {"campaign_id": 2, "campaign_name": "Auto", "keyword_id": None, "match_type": None}


@pytest.fixture
def campaigns(advertiser, connect_ads):
    advertiser.activities += [
        AdActivity(YESTERDAY, "blue mug", 500, 2000),
        AdActivity(TODAY, "blue mug", 100, 0),
        AdActivity(YESTERDAY, "=mug tree", 300, 0, click_count=5),
        AdActivity(YESTERDAY, "tea cup", 900, 1000, keyword_id=12, keyword_text="cup"),
        AdActivity(YESTERDAY, "kettle", 50, 0, **AUTOMATIC),
    ]
    connect_ads()


def list_names(account, level, **parameters):
    return [row["name"] for row in list_rows(account, level, **parameters)]


def test_a_campaign_drills_down_to_keywords_and_search_terms(owner, campaigns):
    assert list_rows(owner, "campaign")[0]["spend_amount"] == 1800
    assert list_names(owner, "keyword", campaign_id="1") == ["mug", "cup"]
    assert list_names(owner, "search_term", campaign_id="1", keyword_id="12") == ["tea cup"]
    summary = fetch_summary(owner, campaign_id="1", keyword_id="12")
    assert summary["subject"]["keyword_text"] == "cup"
    assert summary["period"]["totals"]["spend_amount"] == 900


def test_an_automatic_campaign_has_search_terms(owner, campaigns):
    assert [row["is_automatic"] for row in list_rows(owner, "campaign")] == [False, True]
    assert list_names(owner, "search_term", campaign_id="2") == ["kettle"]


def test_spend_without_sales_has_the_worst_acos_across_pages(owner, campaigns):
    names, parameters = [], {"level": "search_term", "sort": "acos", "limit": 1}
    for _ in range(4):
        page = fetch_json(owner, "/ads/rows", **parameters)
        names += [row["name"] for row in page["items"]]
        parameters["cursor"] = page["next_cursor"]

    assert names == ["=mug tree", "kettle", "tea cup", "blue mug"]
    assert parameters["cursor"] is None


def test_wasted_spend_is_ranked_and_needs_attention(owner, campaigns):
    assert list_names(owner, "search_term", is_wasted=True) == ["=mug tree", "kettle"]
    [item] = owner.client.get("/attention", params={"currency": "USD"}).json()["items"]
    assert item["amount"] == 350
    assert item["facts"] == {"kind": "wasted_ad_spend", "term_count": 2, "click_count": 6}


def test_the_export_keeps_search_terms_as_text(owner, campaigns):
    parameters = JULY | {"level": "search_term", "is_wasted": True}

    lines = owner.client.get("/exports/ads", params=parameters).text.splitlines()

    assert list(csv.reader(lines[1:])) == [
        ["'=mug tree", "Mugs", "USD", "3.00", "0.00", "", "5", "100"],
        ["kettle", "Auto", "USD", "0.50", "0.00", "", "1", "100"],
    ]


def test_unknown_sales_are_not_wasted_spend(owner, advertiser, connect_ads):
    advertiser.activities.append(AdActivity(YESTERDAY, sales_amount=None))
    connect_ads()

    summary = fetch_summary(owner)

    assert summary["period"]["totals"]["sales_amount"] is None
    assert summary["wasted_spend"]["term_count"] == 0


def test_the_comparison_leaves_out_the_incomplete_day(owner, advertiser, connect_ads):
    advertiser.activities += [AdActivity(TODAY - timedelta(days)) for days in range(14)]
    connect_ads()
    week = {"start_date": "2026-07-09", "end_date": "2026-07-16"}

    summary = fetch_summary(
        owner, **week, comparison_start_date="2026-07-02", comparison_end_date="2026-07-09"
    )

    assert summary["period"]["totals"]["spend_amount"] == 700
    assert [period["totals"]["spend_amount"] for period in summary["comparison"].values()] == [
        600,
        600,
    ]


def test_days_that_were_not_imported_are_unknown(owner, campaigns):
    summary = fetch_summary(
        owner, comparison_start_date=date(2025, 7, 1), comparison_end_date=date(2025, 8, 1)
    )

    assert summary["comparison"] is None
    assert fetch_summary(owner, start_date="2026-07-16")["period"] is None


def test_spend_is_set_against_all_sales_and_the_margin(owner, campaigns, clock):
    product = owner.add_product(unit_cost=5000)
    owner.add_order(Line(product, 1, 10_000, posted_fee=1500), purchased_at=clock.get_time())

    summary = fetch_summary(owner)

    assert summary["break_even_acos"] == 0.35
    assert summary["period"]["spend_share"] == 0.185
    operands = summary["period"]["spend_share_operands"]
    assert operands["spend_amount"] / operands["store_sales_amount"] == 0.185


def test_another_organization_sees_nothing(other_owner, campaigns):
    assert list_rows(other_owner, "campaign") == []
    response = other_owner.client.get("/ads/summary", params=JULY | {"campaign_id": "1"})
    assert (response.status_code, response.json()["code"]) == (404, "record_not_found")


def test_a_short_period_takes_its_break_even_from_30_days(owner, clock):
    line = Line(owner.add_product(unit_cost=5000), 1, 10_000, posted_fee=1500)
    owner.add_order(line, purchased_at=clock.get_time() - timedelta(days=20))

    summary = fetch_summary(owner, start_date="2026-07-15", end_date="2026-07-16")

    assert summary["break_even_acos"] == 0.35
