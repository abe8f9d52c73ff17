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
    for entry in account_amounts:
        is_reported = (entry.marketplace_id, entry.posted_date) in reported_spend
        if entry.category == AccountTransactionCategory.ADVERTISING and not is_reported:
            spend[entry.posted_date] -= entry.amount
    return spend
