"""Keeps two organizations with the same Amazon seller from repricing the same listing."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, aliased

from tallyport.auth.access import Caller
from tallyport.errors import ConflictError
from tallyport.models.accounts import Organization, Tier
from tallyport.models.products import Listing, Product
from tallyport.models.stores import Store, StoreStatus


def claim_listings(session: Session, caller: Caller, listings: Sequence[Listing]) -> None:
    """Raise `ConflictError` if another organization reprices one of `listings`.

    The switch of an organization that lost its tier or its authorization is turned off instead,
    so that a later renewal does not start a second repricer on the listing.
    """
    for product_id, other_listing, other_store in _list_conflicts(session, caller, listings):
        if _can_reprice(session, other_store, caller.now):
            subject = f"product {product_id} in marketplace {other_listing.marketplace_id}"
            raise ConflictError("repriced_elsewhere", f"{subject} is already repriced")
        other_listing.is_repricing_on, other_listing.repricing_failure = False, None


def _can_reprice(session: Session, store: Store, now: datetime) -> bool:
    tier = session.get_one(Organization, store.organization_id).get_effective_tier(now)
    return tier.includes(Tier.STARTER) and store.status != StoreStatus.REVOKED


def _list_conflicts(
    session: Session, caller: Caller, listings: Sequence[Listing]
) -> list[tuple[int, Listing, Store]]:
    """Return the other organizations' switched-on listings of the same seller, SKU and marketplace.

    Each row starts with the id of the caller's product.
    """
    seller_ids = select(Store.seller_id).where(Store.organization_id == caller.organization_id)
    # A write locks only its organization, so the sellers' store rows serialize concurrent checks.
    store_ids = session.scalars(
        select(Store.id)
        .where(Store.seller_id.in_(seller_ids.correlate(None)))
        .order_by(Store.id)
        .with_for_update(key_share=True)
    ).all()
    other_store, other_product = aliased(Store), aliased(Product)
    rows = session.execute(
        select(Product.id, Listing, other_store)
        .select_from(Product)
        .join(Store, Store.id == Product.store_id)
        .join(other_store, other_store.seller_id == Store.seller_id)
        .join(other_product, other_product.store_id == other_store.id)
        .join(Listing, Listing.product_id == other_product.id)
        .where(
            Product.id.in_({listing.product_id for listing in listings}),
            other_store.id.in_(store_ids),
            other_store.organization_id != caller.organization_id,
            other_product.sku == Product.sku,
            Listing.is_repricing_on,
        )
        .order_by(Product.id, Listing.marketplace_id)
    )
    selected_keys = {(listing.product_id, listing.marketplace_id) for listing in listings}
    return [
        (product_id, listing, store)
        for product_id, listing, store in rows
        if (product_id, listing.marketplace_id) in selected_keys
    ]
