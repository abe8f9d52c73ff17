"""The authorization workflow: start, Amazon's callback, and confirmation by the same user."""

import hashlib
import logging
import secrets
from datetime import timedelta
from urllib.parse import urlencode

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.amazon import consent
from tallyport.amazon.client import SellerClient
from tallyport.amazon.errors import AmazonError, InvalidGrantError, RequestRejectedError
from tallyport.amazon.sellers import fetch_participations
from tallyport.auth.access import Caller
from tallyport.enums import Region
from tallyport.errors import ApiError, InvalidFieldError, ServiceUnavailableError
from tallyport.marketplaces import MARKETPLACES, MARKETPLACES_BY_ID, Marketplace
from tallyport.models.store_sync import StoreAuthorization
from tallyport.models.stores import Store, StoreMarketplace
from tallyport.services import Services
from tallyport.settings.server import Settings
from tallyport.stores.lifecycle import activate_store
from tallyport.stores.schemas import CallbackError, ConnectStoreRequest

logger = logging.getLogger(__name__)

STATE_LIFETIME = timedelta(minutes=30)
CONFIRMATION_LIFETIME = timedelta(minutes=10)


def start_authorization(caller: Caller, request: ConnectStoreRequest) -> str:
    """Return the Amazon address at which the seller consents."""
    settings = caller.services.settings
    if not settings.amazon.is_configured:
        raise ServiceUnavailableError("amazon_not_configured", "AMAZON_* credentials are not set")
    _validate_return_url(settings, request.return_url)
    if request.renewal is not None:
        validate_callback_uri(settings, request.renewal.amazon_callback_uri)
    state = secrets.token_urlsafe(32)
    with caller.services.database.write() as session:
        marketplace = _select_marketplace(session, caller.organization_id, request)
        session.add(
            StoreAuthorization(
                organization_id=caller.organization_id,
                user_id=caller.user_id,
                region=request.region,
                return_url=request.return_url,
                expires_at=caller.now + STATE_LIFETIME,
                state_hash=_hash_secret(state),
            )
        )
    redirect_uri = _get_redirect_uri(settings)
    if renewal := request.renewal:
        return consent.build_renewal_url(
            settings.amazon, renewal.amazon_callback_uri, renewal.amazon_state, state, redirect_uri
        )
    return consent.build_consent_url(settings.amazon, marketplace, state, redirect_uri)


def handle_callback(
    services: Services, state: str, oauth_code: str | None, seller_id: str | None
) -> str | None:
    """Consume `state` and return the link back to the app, or None for an unknown `state`."""
    with services.database.write() as session:
        authorization = session.scalar(
            select(StoreAuthorization).filter_by(state_hash=_hash_secret(state)).with_for_update()
        )
        if authorization is None:
            return None
        authorization.state_hash = None
    if authorization.expires_at <= services.clock.get_time():
        return _build_return_link(authorization, error=CallbackError.EXPIRED)
    if not oauth_code or not seller_id:
        return _build_return_link(authorization, error=CallbackError.DENIED)
    try:
        refresh_token = _obtain_refresh_token(services, authorization.region, seller_id, oauth_code)
    except AmazonError as error:
        logger.warning("authorization %s failed: %s", authorization.id, error)
        return _build_return_link(authorization, error=_classify_error(error))
    confirmation_code = secrets.token_urlsafe(32)
    with services.database.write() as session:
        stored = session.get(StoreAuthorization, authorization.id)
        if stored is None:
            return _build_return_link(authorization, error=CallbackError.EXPIRED)
        stored.seller_id = seller_id
        stored.encrypted_refresh_token = services.cipher.encrypt_text(refresh_token)
        stored.confirmation_code_hash = _hash_secret(confirmation_code)
        stored.expires_at = services.clock.get_time() + CONFIRMATION_LIFETIME
    return _build_return_link(authorization, code=confirmation_code)


def confirm_authorization(session: Session, caller: Caller, code: str) -> Store:
    """Activate the store, provided that `caller` started the authorization that `code` names."""
    authorization = session.scalar(
        select(StoreAuthorization).where(
            StoreAuthorization.confirmation_code_hash == _hash_secret(code),
            StoreAuthorization.organization_id == caller.organization_id,
            StoreAuthorization.user_id == caller.user_id,
            StoreAuthorization.expires_at > caller.now,
        )
    )
    if not (authorization and authorization.seller_id and authorization.encrypted_refresh_token):
        raise ApiError("store_confirmation_invalid", "code is unknown, used or expired")
    session.delete(authorization)
    return activate_store(
        session,
        caller.organization_id,
        authorization.region,
        authorization.seller_id,
        authorization.encrypted_refresh_token,
        caller.now,
    )


def validate_callback_uri(settings: Settings, callback_uri: str) -> None:
    if not consent.is_amazon_callback_uri(settings.amazon, callback_uri):
        detail = "amazon_callback_uri is not on an Amazon host"
        raise InvalidFieldError("amazon_callback_uri", "callback_uri_not_allowed", detail)


def _validate_return_url(settings: Settings, return_url: str) -> None:
    web_prefixes = [f"{origin}/" for origin in (settings.public_url, *settings.web_origins)]
    prefixes = (*settings.amazon.app_return_urls, *web_prefixes)
    if not return_url.startswith(prefixes) or "#" in return_url:
        detail = "return_url is neither a deep link of the app nor on one of its web origins"
        raise InvalidFieldError("return_url", "return_url_not_allowed", detail)


def _select_marketplace(
    session: Session, organization_id: int, request: ConnectStoreRequest
) -> Marketplace:
    if request.marketplace_id is not None:
        marketplace = MARKETPLACES_BY_ID[request.marketplace_id]
        if marketplace.region != request.region:
            detail = f"marketplace_id is not in region {request.region}"
            raise InvalidFieldError("marketplace_id", "marketplace_not_in_region", detail)
        return marketplace
    known_ids = session.scalars(
        select(StoreMarketplace.marketplace_id).filter_by(organization_id=organization_id)
    ).all()
    candidates = [entry for entry in MARKETPLACES if entry.region == request.region]
    return next((entry for entry in candidates if entry.id in known_ids), candidates[0])


def _obtain_refresh_token(services: Services, region: Region, seller_id: str, code: str) -> str:
    refresh_token = services.amazon.tokens.exchange_code(code, _get_redirect_uri(services.settings))
    # The endpoint of another region refuses the token.
    fetch_participations(SellerClient(services.amazon, region, seller_id, refresh_token))
    return refresh_token


def _classify_error(error: AmazonError) -> CallbackError:
    if isinstance(error, InvalidGrantError):
        return CallbackError.EXPIRED
    if isinstance(error, RequestRejectedError) and error.is_access_denied:
        return CallbackError.WRONG_REGION
    return CallbackError.AMAZON_UNAVAILABLE


def _build_return_link(authorization: StoreAuthorization, **parameters: str) -> str:
    separator = "&" if "?" in authorization.return_url else "?"
    return authorization.return_url + separator + urlencode(parameters)


def _get_redirect_uri(settings: Settings) -> str:
    return f"{settings.public_url}/stores/callback"


def _hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
