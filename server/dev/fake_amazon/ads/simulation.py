"""The clicks of a generated seller. Each ad charge equals the spend since the previous one."""

import csv
import zlib
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from itertools import pairwise
from pathlib import Path
from random import Random
from typing import NamedTuple

from dev.fake_amazon.ads.state import AdActivity
from dev.fake_amazon.generator.products import convert_amount
from dev.fake_amazon.seller import Seller
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace

_MAX_BILLING_PERIOD = timedelta(days=20)
_EXPORT_BUDGET_PERCENT = 15
"""Of the home marketplace's budget. It is paid by card, so the finances have no charge for it."""
_FIRST_ID = 2**57
_MINUTES_PER_DAY = 24 * 60


class _SearchTerm(NamedTuple):
    campaign: str
    sku: str
    keyword: str
    match_type: str
    text: str
    weight: int
    click_cost: int
    conversion_percent: int


def _load_search_terms() -> list[_SearchTerm]:
    _, *rows = csv.reader(Path(__file__).with_name("search_terms.csv").read_text().splitlines())
    return [
        _SearchTerm(campaign, sku, keyword, match_type, text, *map(int, numbers))
        for campaign, sku, keyword, match_type, text, *numbers in rows
    ]


_SEARCH_TERMS = _load_search_terms()


def simulate_activities(
    seller: Seller, first_date: date, last_date: date, now: datetime
) -> Iterator[AdActivity]:
    if seller.simulation is None:
        return
    home, *exports = (MARKETPLACES_BY_ID[entry] for entry in seller.marketplace_ids)
    today = home.get_local_date(now)
    for day, budget in _iterate_budgets(seller, home, first_date, last_date):
        if not first_date <= day <= min(last_date, today):
            continue
        elapsed_minutes = home.get_local_minute(now) if day == today else _MINUTES_PER_DAY
        spend = budget * elapsed_minutes // _MINUTES_PER_DAY
        yield from _simulate_day(seller, home, day, spend)
        for marketplace in exports:
            yield from _simulate_day(
                seller, marketplace, day, spend * _EXPORT_BUDGET_PERCENT // 100
            )


def _iterate_budgets(
    seller: Seller, home: Marketplace, first_date: date, last_date: date
) -> Iterator[tuple[date, int]]:
    transactions = seller.iterate_account_transactions(
        home.get_day_start(first_date - _MAX_BILLING_PERIOD),
        home.get_day_start(last_date + _MAX_BILLING_PERIOD),
    )
    charges = [entry for entry in transactions if entry.transaction_type == "ProductAdsPayment"]
    for previous_charge, charge in pairwise(charges):
        start_date = home.get_local_date(previous_charge.posted_at)
        day_count = (home.get_local_date(charge.posted_at) - start_date).days
        random = Random(f"{start_date}")
        weights = [random.randint(75, 125) for _ in range(day_count)]
        totals = [
            -charge.amount * sum(weights[:index]) // sum(weights) for index in range(day_count + 1)
        ]
        for index, (spent_before, spent_after) in enumerate(pairwise(totals)):
            yield start_date + timedelta(index), spent_after - spent_before


def _simulate_day(
    seller: Seller, marketplace: Marketplace, day: date, budget: int
) -> Iterator[AdActivity]:
    terms = [term for term in _SEARCH_TERMS if (marketplace.id, term.sku) in seller.listings]
    weights = [term.weight for term in terms]
    random = Random(f"{marketplace.id}{day}")
    activities: dict[_SearchTerm, AdActivity] = {}
    while terms and budget > 0:
        [term] = random.choices(terms, weights)
        if term not in activities:
            activities[term] = _create_activity(term, marketplace, day)
        activity = activities[term]
        click_cost = convert_amount(term.click_cost, marketplace.currency)
        cost = min(click_cost * random.randint(85, 115) // 100, budget)
        budget -= cost
        activity.spend_amount += cost
        activity.click_count += 1
        activity.impression_count += random.randint(90, 320)
        if random.randrange(100) < term.conversion_percent:
            price = seller.listings[marketplace.id, term.sku].price
            activity.sales_amount = (activity.sales_amount or 0) + price
    yield from activities.values()


def _create_activity(term: _SearchTerm, marketplace: Marketplace, day: date) -> AdActivity:
    def create_id(name: str) -> int:
        return _FIRST_ID + zlib.crc32(f"{marketplace.id}{name}".encode())

    return AdActivity(
        day,
        term.text,
        spend_amount=0,
        click_count=0,
        impression_count=0,
        campaign_id=create_id(term.campaign),
        campaign_name=term.campaign,
        keyword_id=create_id(term.keyword) if term.keyword else None,
        keyword_text=term.keyword or None,
        match_type=term.match_type or None,
        marketplace_id=marketplace.id,
    )
