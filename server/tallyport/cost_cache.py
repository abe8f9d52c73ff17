"""The costs that requests apply to entry blocks, cached until the catalog changes."""

from functools import partial

from sqlalchemy.orm import Session

from tallyport.cache import VersionedCache
from tallyport.catalog_version import read_catalog_version
from tallyport.rollups.costed_blocks import CostIndex, load_cost_index


def get_cost_index(
    session: Session, cache: VersionedCache, organization_id: int, currency: str
) -> CostIndex:
    return cache.get_or_compute(
        ("cost_index", organization_id, currency),
        read_catalog_version(session, organization_id),
        partial(load_cost_index, session, organization_id, currency),
    )
