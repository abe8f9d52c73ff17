"""Edits of a listing's limits, strategy and switch. A refused edit changes no listing."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.errors import ConflictError, InvalidFieldError, NotFoundError
from tallyport.models.products import Listing, Product
from tallyport.models.repricer import Strategy
from tallyport.models.sql import sum_integers
from tallyport.models.stores import Store
from tallyport.models.totals import ProductDailyTotal
from tallyport.products.limits import are_price_limits_valid
from tallyport.repricer.jobs import schedule_cycles
from tallyport.repricer.rules import is_new_condition
from tallyport.repricer.schemas import ListingKey, ListingPricingUpdate
from tallyport.repricer.shared_seller import claim_listings
from tallyport.repricer.state import STARTER_PRODUCT_LIMIT, get_product_limit, is_over_limit

_BEST_SELLER_PERIOD = timedelta(days=30)


def load_selection(session: Session, caller: Caller, keys: Sequence[ListingKey]) -> list[Listing]:
    """Return each listing once, in the order of `keys`."""
    selected_keys = dict.fromkeys((key.product_id, key.marketplace_id) for key in keys)
    statement = select(Listing).where(
        Listing.organization_id == caller.organization_id,
        Listing.product_id.in_({key.product_id for key in keys}),
    )
    listings = {(row.product_id, row.marketplace_id): row for row in session.scalars(statement)}
    if missing_keys := selected_keys.keys() - listings.keys():
        raise NotFoundError("record", min(missing_keys))
    return [listings[key] for key in selected_keys]


def edit_pricing(
    session: Session, caller: Caller, listing: Listing, changes: ListingPricingUpdate
) -> None:
    for name, value in changes.model_dump(exclude_unset=True, exclude={"strategy_id"}).items():
        setattr(listing, name, value)
    if listing.is_repricing_on and None in (listing.min_price, listing.max_price):
        field = "min_price" if listing.min_price is None else "max_price"
        raise InvalidFieldError(field, "repricing_is_on", f"{field} is required while repricing")
    if not are_price_limits_valid(listing.min_price, listing.max_price, is_repricing_on=False):
        detail = f"expected 0 < min_price ({listing.min_price}) <= max_price ({listing.max_price})"
        raise InvalidFieldError("min_price", "invalid_price_limits", detail)
    if "strategy_id" in changes.model_fields_set:
        set_strategy(session, caller, [listing], changes.strategy_id)


def set_strategy(
    session: Session, caller: Caller, listings: Sequence[Listing], strategy_id: UUID | None
) -> None:
    strategy = caller.get_record(session, Strategy, strategy_id) if strategy_id else None
    for listing in listings:
        if strategy is None and listing.is_repricing_on:
            detail = f"product {listing.product_id} needs a strategy while repricing"
            raise InvalidFieldError("strategy_id", "repricing_is_on", detail)
        if strategy is not None and strategy.currency not in (None, listing.currency):
            detail = f"the strategy's currency is {strategy.currency}, not {listing.currency}"
            raise InvalidFieldError("strategy_id", "strategy_currency_mismatch", detail)
        listing.strategy_id = strategy_id


def _switch_off(listings: Sequence[Listing]) -> None:
    for listing in listings:
        listing.is_repricing_on, listing.repricing_failure = False, None


def _switch_on(session: Session, caller: Caller, listings: Sequence[Listing]) -> None:
    for listing in listings:
        _check_is_ready(listing)
        listing.is_repricing_on = True
    unauthorized_product_id = session.scalar(
        select(Product.id)
        .join(Store, Store.id == Product.store_id)
        .where(Product.id.in_({listing.product_id for listing in listings}))
        .where(Store.encrypted_refresh_token.is_(None))
        .limit(1)
    )
    if unauthorized_product_id is not None:
        detail = f"the store of product {unauthorized_product_id} has no authorization"
        raise ConflictError("store_not_connected", detail)
    claim_listings(session, caller, listings)
    if is_over_limit(session, caller.organization_id, caller.tier):
        detail = f"tier {caller.tier} reprices at most {STARTER_PRODUCT_LIMIT} SKUs"
        raise ConflictError("repricer_limit_reached", detail)


def apply_toggle(
    session: Session, caller: Caller, listings: Sequence[Listing], *, is_on: bool
) -> None:
    if is_on:
        _switch_on(session, caller, listings)
    else:
        _switch_off(listings)
    schedule_cycles(session, caller.now, caller.organization_id)


def switch_off_excess_products(session: Session, caller: Caller) -> None:
    """Keep the tier's limit of SKUs: those that sold the most units in the last 30 days."""
    limit = get_product_limit(caller.tier)
    if limit is None:
        return
    unit_count = sum_integers(ProductDailyTotal.unit_count).label("unit_count")
    # Grouped once: for a correlated subquery, SQLite scans the whole period for each product.
    sales = (
        select(ProductDailyTotal.product_id, unit_count)
        .where(
            ProductDailyTotal.organization_id == caller.organization_id,
            ProductDailyTotal.date >= (caller.now - _BEST_SELLER_PERIOD).date(),
        )
        .group_by(ProductDailyTotal.product_id)
        .subquery()
    )
    is_repriced = (Listing.organization_id == caller.organization_id) & Listing.is_repricing_on
    kept_product_ids = session.scalars(
        select(Listing.product_id)
        .outerjoin(sales, sales.c.product_id == Listing.product_id)
        .where(is_repriced)
        .group_by(Listing.product_id, sales.c.unit_count)
        .order_by(sales.c.unit_count.desc().nulls_last(), Listing.product_id)
        .limit(limit)
    ).all()
    session.execute(
        update(Listing)
        .where(is_repriced, Listing.product_id.not_in(kept_product_ids))
        .values(is_repricing_on=False, repricing_failure=None)
    )
    schedule_cycles(session, caller.now, caller.organization_id)


def _check_is_ready(listing: Listing) -> None:
    subject = f"product {listing.product_id} in marketplace {listing.marketplace_id}"
    if not are_price_limits_valid(listing.min_price, listing.max_price, is_repricing_on=True):
        raise InvalidFieldError("is_on", "price_limits_required", f"{subject} lacks a price limit")
    if listing.strategy_id is None:
        raise InvalidFieldError("is_on", "strategy_required", f"{subject} has no strategy")
    if not is_new_condition(listing.condition):
        raise InvalidFieldError("is_on", "condition_unsupported", f"{subject} is not new")
