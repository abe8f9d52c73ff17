"""A member's recent scans and favourites."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.errors import ConflictError, NotFoundError
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.scout import ScoutItem, ScoutProduct
from tallyport.models.stores import Store
from tallyport.scout.jobs import REFRESH_FAVOURITES_JOB
from tallyport.scout.schemas import (
    ScoutItemState,
    ScoutItemUpdate,
    ScoutListEntry,
    ScoutProductSummary,
)
from tallyport.store_sync.store_jobs import schedule_store_job

MAX_FAVOURITE_COUNT = 500
RECENT_SCAN_COUNT = 20


def summarize_product(product: ScoutProduct) -> ScoutProductSummary:
    currency = MARKETPLACES_BY_ID[product.marketplace_id].currency
    names = ScoutProductSummary.model_fields.keys() - {"currency"}
    return ScoutProductSummary(
        currency=currency, **{name: getattr(product, name) for name in names}
    )


def list_items(session: Session, caller: Caller, is_favourite: bool) -> list[ScoutListEntry]:
    """Return all favourites or the recent scans, newest first."""
    statement = (
        select(ScoutItem, ScoutProduct)
        .join(ScoutProduct, ScoutProduct.id == ScoutItem.scout_product_id)
        .where(ScoutItem.organization_id == caller.organization_id)
        .where(ScoutItem.user_id == caller.user_id)
    )
    if is_favourite:
        statement = statement.where(ScoutItem.is_favourite).order_by(ScoutItem.starred_at.desc())
    else:
        statement = statement.order_by(ScoutItem.scanned_at.desc()).limit(RECENT_SCAN_COUNT)
    return [
        ScoutListEntry(product=summarize_product(product), item=ScoutItemState.model_validate(item))
        for item, product in session.execute(statement.order_by(ScoutProduct.id.desc()))
    ]


def find_item(session: Session, caller: Caller, product: ScoutProduct) -> ScoutItem | None:
    return session.scalar(
        select(ScoutItem).filter_by(scout_product_id=product.id, user_id=caller.user_id)
    )


def get_or_create_item(
    session: Session, caller: Caller, product: ScoutProduct, new_item_id: UUID
) -> ScoutItem:
    """A member has one item for each product, whichever id each of their devices generated."""
    if item := find_item(session, caller, product):
        return item
    if session.get(ScoutItem, new_item_id) is not None:
        raise NotFoundError("record", new_item_id)
    item = ScoutItem(
        id=new_item_id,
        organization_id=caller.organization_id,
        user_id=caller.user_id,
        scout_product_id=product.id,
        scanned_at=caller.now,
        is_favourite=False,
    )
    session.add(item)
    return item


def save_item(
    session: Session, caller: Caller, item_id: UUID, update: ScoutItemUpdate
) -> ScoutItem:
    product = caller.get_record(session, ScoutProduct, update.scout_product_id)
    item = get_or_create_item(session, caller, product, item_id)
    if "unit_cost" in update.model_fields_set:
        item.unit_cost = update.unit_cost
    if "shipping_cost" in update.model_fields_set:
        item.shipping_cost = update.shipping_cost
    if update.is_favourite and not item.is_favourite:
        _check_favourite_limit(session, caller)
        if not update.is_undo or item.starred_at is None:
            item.starred_at, item.starred_price = caller.now, product.price
        store = session.get_one(Store, product.store_id)
        schedule_store_job(session, store, REFRESH_FAVOURITES_JOB.name, caller.now)
    if update.is_favourite is not None:
        item.is_favourite = update.is_favourite
    return item


def _check_favourite_limit(session: Session, caller: Caller) -> None:
    favourite_count = session.execute(
        select(func.count())
        .select_from(ScoutItem)
        .filter_by(organization_id=caller.organization_id, user_id=caller.user_id)
        .where(ScoutItem.is_favourite)
    ).scalar_one()
    if favourite_count >= MAX_FAVOURITE_COUNT:
        detail = f"a member can have at most {MAX_FAVOURITE_COUNT} favourites"
        raise ConflictError("too_many_favourites", detail)
