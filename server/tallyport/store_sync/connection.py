"""A store's client for Amazon, and the effect of Amazon's errors on the store's status."""

import logging

from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.amazon.client import SellerClient
from tallyport.amazon.errors import AmazonError, InvalidClientError, InvalidGrantError
from tallyport.marketplaces import Marketplace, list_marketplaces
from tallyport.models.stores import Store, StoreErrorCode, StoreMarketplace, StoreStatus
from tallyport.services import Services

logger = logging.getLogger(__name__)


def create_store_client(services: Services, store: Store) -> SellerClient | None:
    """Return None if `store` has no usable authorization."""
    if store.status == StoreStatus.REVOKED or not (
        store.seller_id and store.encrypted_refresh_token
    ):
        return None
    try:
        refresh_token = services.cipher.decrypt_text(store.encrypted_refresh_token)
    except InvalidToken:
        logger.error("ENCRYPTION_KEY cannot decrypt the refresh token of store %s", store.id)
        return None
    return SellerClient(services.amazon, store.region, store.seller_id, refresh_token)


def list_participating_marketplaces(session: Session, store_id: int) -> list[Marketplace]:
    """Return the marketplaces that Amazon lists for the seller, the region's main one first."""
    marketplace_ids = session.scalars(
        select(StoreMarketplace.marketplace_id).where(
            StoreMarketplace.store_id == store_id, StoreMarketplace.is_participating
        )
    ).all()
    return list_marketplaces(marketplace_ids)


def record_amazon_error(services: Services, store: Store, error: AmazonError) -> None:
    """Change the status if `error` concerns the authorization. Call it outside a transaction."""
    if isinstance(error, InvalidGrantError):
        set_store_status(services, store, StoreStatus.REVOKED)
    elif isinstance(error, InvalidClientError):
        set_store_status(services, store, StoreStatus.ERROR, StoreErrorCode.APPLICATION_CREDENTIALS)


def set_store_status(
    services: Services, store: Store, status: StoreStatus, error_code: StoreErrorCode | None = None
) -> None:
    """Do nothing if the store was revoked, reconnected or disconnected since `store` was read."""
    if (store.status, store.error_code) == (status, error_code):
        return
    with services.database.write_organization(store.organization_id) as session:
        stored = session.get(Store, store.id)
        if stored is None or stored.status == StoreStatus.REVOKED:
            return
        if stored.encrypted_refresh_token == store.encrypted_refresh_token:
            stored.status, stored.error_code = status, error_code
