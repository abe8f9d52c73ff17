"""SKUs whose price the repricer cannot change."""

from collections.abc import Iterator

import numpy as np
from sqlalchemy import select

from tallyport.attention.context import WINDOW_DAY_COUNT, AttentionContext, Finding
from tallyport.attention.schemas import RepricingFailureFacts
from tallyport.models.products import Listing


def find_repricing_failures(context: AttentionContext) -> Iterator[Finding]:
    product_ids = context.session.scalars(
        select(Listing.product_id)
        .where(
            Listing.organization_id == context.scope.organization_id,
            Listing.marketplace_id.in_(context.scope.marketplace_ids),
            Listing.repricing_failure.is_not(None),
        )
        .distinct()
    ).all()
    if not product_ids:
        return
    totals = context.sum_by_product(context.window)
    revenue_amount = int(totals["revenue_amount"][np.isin(totals.keys, product_ids)].sum())
    yield Finding(
        key=f"repricing_failure:{context.scope.currency}",
        amount=round(revenue_amount / WINDOW_DAY_COUNT),
        product_id=product_ids[0] if len(product_ids) == 1 else None,
        facts=RepricingFailureFacts(
            kind="repricing_failure", product_count=len(product_ids), revenue_amount=revenue_amount
        ),
    )
