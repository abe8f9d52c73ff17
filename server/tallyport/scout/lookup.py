"""The lookup of a code at Amazon."""

from datetime import timedelta
from math import ceil
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.amazon.catalog import search_catalog_items
from tallyport.amazon.client import SellerClient
from tallyport.amazon.errors import (
    AmazonError,
    InvalidGrantError,
    RateLimitError,
    RequestRejectedError,
)
from tallyport.amazon.pricing import fetch_item_offers
from tallyport.auth.access import Caller
from tallyport.errors import (
    ApiError,
    ConflictError,
    NotFoundError,
    ServiceUnavailableError,
    TooManyRequestsError,
)
from tallyport.marketplaces import MARKETPLACES
from tallyport.models.scout import ScoutProduct
from tallyport.models.stores import Store, StoreMarketplace
from tallyport.scout.allowance import prepare_scan
from tallyport.scout.codes import Identifier
from tallyport.scout.details import load_product_detail
from tallyport.scout.items import get_or_create_item
from tallyport.scout.quotes import Quote, fetch_quotes, record_quote
from tallyport.scout.schemas import ScoutLookup, ScoutMatch, ScoutProductDetail
from tallyport.store_sync.connection import create_store_client, record_amazon_error

_QUOTE_LIFETIME = timedelta(minutes=5)
"""Amazon allows one offer request every two seconds, so a repeated lookup reuses its quote."""


def look_up_identifiers(
    caller: Caller, identifiers: list[Identifier], marketplace_id: str | None
) -> ScoutLookup:
    """Search `marketplace_id`, by default the main one. Only a successful lookup uses a scan."""
    store, marketplace_id = _find_connected_store(caller, marketplace_id)
    client = create_store_client(caller.services, store)
    if client is None:
        raise ConflictError("scout_needs_amazon", f"store {store.id} has no valid authorization")
    try:
        matches = _search_matches(client, marketplace_id, identifiers)
        if len(matches) == 1:
            result = _price_match(caller, client, store, marketplace_id, matches[0])
            return ScoutLookup(matches=matches, result=result)
    except AmazonError as error:
        record_amazon_error(caller.services, store, error)
        raise _convert_error(caller, error) from error
    with caller.write_unversioned() as session:
        asins = [match.asin for match in matches]
        session.add_all(prepare_scan(session, caller, marketplace_id, asins))
    return ScoutLookup(matches=matches, result=None)


def _find_connected_store(caller: Caller, marketplace_id: str | None) -> tuple[Store, str]:
    with caller.read() as session:
        rows = session.execute(
            select(StoreMarketplace.marketplace_id, Store)
            .join(Store, Store.id == StoreMarketplace.store_id)
            .where(
                StoreMarketplace.organization_id == caller.organization_id,
                StoreMarketplace.is_participating,
                Store.encrypted_refresh_token.is_not(None),
            )
        )
        stores = {row.marketplace_id: row.Store for row in rows}
    for marketplace in MARKETPLACES:
        if marketplace.id in stores and marketplace_id in (None, marketplace.id):
            return stores[marketplace.id], marketplace.id
    raise ConflictError("scout_needs_amazon", f"marketplace_id {marketplace_id} is not connected")


def _search_matches(
    client: SellerClient, marketplace_id: str, identifiers: list[Identifier]
) -> list[ScoutMatch]:
    matches = {
        item.asin: ScoutMatch(
            asin=item.asin,
            title=item.title or item.asin,
            brand=item.brand,
            category=item.category,
            image_url=item.image_url,
        )
        for identifier in identifiers
        for item in search_catalog_items(
            client, marketplace_id, [identifier.value], identifier.type
        )
    }
    if not matches:
        raise NotFoundError("marketplace_product", identifiers[0].value)
    return list(matches.values())


def _price_match(
    caller: Caller, client: SellerClient, store: Store, marketplace_id: str, match: ScoutMatch
) -> ScoutProductDetail:
    asin = match.asin
    with caller.read() as session:
        # Refuses before Amazon's quota is spent. The check that counts is in the write transaction.
        prepare_scan(session, caller, marketplace_id, [asin])
        stored_product = _find_product(session, caller, marketplace_id, asin)
    quote: Quote | None = None
    if stored_product is None or not _has_fresh_quote(caller, stored_product):
        offers = fetch_item_offers(client, marketplace_id, asin)
        quote = fetch_quotes(client, marketplace_id, {asin: offers})[asin]

    with caller.write_unversioned() as session:
        session.add_all(prepare_scan(session, caller, marketplace_id, [asin]))
        product = _find_product(session, caller, marketplace_id, asin) or ScoutProduct(
            organization_id=caller.organization_id,
            store_id=caller.get_record(session, Store, store.id).id,
            marketplace_id=marketplace_id,
            asin=asin,
        )
        product.title, product.brand = match.title, match.brand
        product.category, product.image_url = match.category, match.image_url
        if quote is not None:
            record_quote(session, product, quote, caller.now)
        get_or_create_item(session, caller, product, uuid4()).scanned_at = caller.now
        return load_product_detail(session, caller, product)


def _find_product(
    session: Session, caller: Caller, marketplace_id: str, asin: str
) -> ScoutProduct | None:
    return session.scalar(
        select(ScoutProduct).filter_by(
            organization_id=caller.organization_id, marketplace_id=marketplace_id, asin=asin
        )
    )


def _has_fresh_quote(caller: Caller, product: ScoutProduct) -> bool:
    has_fees = product.fba_fee is not None and product.fbm_fee is not None
    return has_fees and caller.now - product.checked_at < _QUOTE_LIFETIME


def _convert_error(caller: Caller, error: AmazonError) -> ApiError:
    if isinstance(error, RateLimitError):
        delay = error.retry_at - caller.services.clock.get_time()
        return TooManyRequestsError(
            "scout_throttled", str(error), max(1, ceil(delay.total_seconds()))
        )
    if isinstance(error, InvalidGrantError):
        return ConflictError("scout_needs_amazon", "Amazon revoked the store's authorization")
    if isinstance(error, RequestRejectedError) and error.is_access_denied:
        return ConflictError("scout_access_denied", str(error))
    return ServiceUnavailableError("scout_amazon_unavailable", str(error))
