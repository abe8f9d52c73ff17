"""Counts the SKUs without a cost."""

from collections import Counter
from datetime import date
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.cache import VersionedCache
from tallyport.models.accounts import Organization
from tallyport.models.products import Listing
from tallyport.rollups.missing_costs import build_missing_cost_condition


class MissingCostCounts(NamedTuple):
    product_count: int
    counts_by_marketplace_id: Counter[str]


def get_missing_cost_counts(
    session: Session, cache: VersionedCache, organization: Organization, today: date
) -> MissingCostCounts:
    def load_counts() -> MissingCostCounts:
        listings = session.execute(
            select(Listing.product_id, Listing.marketplace_id).where(
                Listing.organization_id == organization.id, build_missing_cost_condition(today)
            )
        ).all()
        return MissingCostCounts(
            len({product_id for product_id, _ in listings}),
            Counter(marketplace_id for _, marketplace_id in listings),
        )

    key = ("missing_cost_counts", organization.id)
    return cache.get_or_compute(key, (organization.catalog_version, today), load_counts)
