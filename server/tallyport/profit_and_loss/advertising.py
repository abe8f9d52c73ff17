"""Counts ad spend once, although both the Ads API and Amazon's finances report it."""

from collections import Counter
from collections.abc import Iterable, Mapping
from datetime import date

from tallyport.enums import AccountTransactionCategory
from tallyport.profit_and_loss.account_amounts import AccountAmount


def compute_ad_spend(
    account_amounts: Iterable[AccountAmount], reported_spend: Mapping[tuple[str, date], int]
) -> Counter[date]:
    """Return the spend by date.

    `reported_spend` has an entry, possibly 0, for each marketplace id and date that the Ads API
    covers. On all other dates, the ad charges in `account_amounts` count.
    """
    spend: Counter[date] = Counter()
    for (_, spend_date), amount in reported_spend.items():
        spend[spend_date] += amount
    for entry in exclude_reported_charges(account_amounts, reported_spend):
        if entry.category == AccountTransactionCategory.ADVERTISING:
            spend[entry.posted_date] -= entry.amount
    return spend


def exclude_reported_charges(
    account_amounts: Iterable[AccountAmount], reported_spend: Mapping[tuple[str, date], int]
) -> list[AccountAmount]:
    return [
        entry
        for entry in account_amounts
        if entry.category != AccountTransactionCategory.ADVERTISING
        or (entry.marketplace_id, entry.posted_date) not in reported_spend
    ]
