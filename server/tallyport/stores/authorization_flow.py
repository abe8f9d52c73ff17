"""The steps that the store's and the ads authorization share.

A single-use `state` links Amazon's callback to its start. The grant then waits for a one-time
code, which the return link carries and only the user who started can confirm.
"""

import hashlib
import logging
import secrets
from collections.abc import Callable
from datetime import timedelta
from http import HTTPStatus
from typing import NamedTuple
from urllib.parse import urlencode

from fastapi import Response
from fastapi.responses import PlainTextResponse, RedirectResponse
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.amazon.errors import AmazonError, InvalidGrantError
from tallyport.auth.access import Caller
from tallyport.enums import Region
from tallyport.errors import ApiError, InvalidFieldError
from tallyport.models.store_sync import AuthorizationKind, StoreAuthorization
from tallyport.services import Services
from tallyport.settings.server import Settings
from tallyport.stores.schemas import CallbackError

logger = logging.getLogger(__name__)

STATE_LIFETIME = timedelta(minutes=30)
CONFIRMATION_LIFETIME = timedelta(minutes=10)

_USED_LINK_MESSAGE = "This link has expired or was already used. Go back to Tallyport to try again."


class Grant(NamedTuple):
    seller_id: str
    refresh_token: str


class ConfirmedGrant(NamedTuple):
    region: Region
    seller_id: str
    encrypted_refresh_token: str


GrantExchange = Callable[[StoreAuthorization], Grant | CallbackError]
"""Exchanges the callback's authorization code. It may raise any `AmazonError`."""


def create_state(
    session: Session, caller: Caller, kind: AuthorizationKind, region: Region, return_url: str
) -> str:
    _validate_return_url(caller.services.settings, return_url)
    state = secrets.token_urlsafe(32)
    session.add(
        StoreAuthorization(
            organization_id=caller.organization_id,
            user_id=caller.user_id,
            kind=kind,
            region=region,
            return_url=return_url,
            expires_at=caller.now + STATE_LIFETIME,
            state_hash=_hash_secret(state),
        )
    )
    return state


def handle_callback(
    services: Services, kind: AuthorizationKind, state: str, exchange_code: GrantExchange
) -> Response:
    """Consume `state` and redirect to the app with a confirmation `code` or an `error`."""
    query = select(StoreAuthorization).filter_by(kind=kind, state_hash=_hash_secret(state))
    with services.database.write() as session:
        authorization = session.scalar(query.with_for_update())
        if authorization is None:
            return PlainTextResponse(_USED_LINK_MESSAGE, HTTPStatus.BAD_REQUEST)
        authorization.state_hash = None
    grant = _obtain_grant(services, authorization, exchange_code)
    if isinstance(grant, CallbackError):
        return _redirect_to_app(authorization, error=grant)
    confirmation_code = secrets.token_urlsafe(32)
    with services.database.write() as session:
        stored = session.get(StoreAuthorization, authorization.id)
        if stored is None:
            return _redirect_to_app(authorization, error=CallbackError.EXPIRED)
        stored.seller_id = grant.seller_id
        stored.encrypted_refresh_token = services.cipher.encrypt_text(grant.refresh_token)
        stored.confirmation_code_hash = _hash_secret(confirmation_code)
        stored.expires_at = services.clock.get_time() + CONFIRMATION_LIFETIME
    return _redirect_to_app(authorization, code=confirmation_code)


def consume_confirmation_code(
    session: Session, caller: Caller, kind: AuthorizationKind, code: str
) -> ConfirmedGrant:
    """Return the grant, provided that `caller` started the authorization that `code` names."""
    authorization = session.scalar(
        select(StoreAuthorization).where(
            StoreAuthorization.confirmation_code_hash == _hash_secret(code),
            StoreAuthorization.kind == kind,
            StoreAuthorization.organization_id == caller.organization_id,
            StoreAuthorization.user_id == caller.user_id,
            StoreAuthorization.expires_at > caller.now,
        )
    )
    if not (authorization and authorization.seller_id and authorization.encrypted_refresh_token):
        raise ApiError("store_confirmation_invalid", "code is unknown, used or expired")
    session.delete(authorization)
    return ConfirmedGrant(
        authorization.region, authorization.seller_id, authorization.encrypted_refresh_token
    )


def create_redirect(url: str) -> RedirectResponse:
    headers = {"Referrer-Policy": "no-referrer", "Cache-Control": "no-store"}
    return RedirectResponse(url, HTTPStatus.SEE_OTHER, headers)


def _obtain_grant(
    services: Services, authorization: StoreAuthorization, exchange_code: GrantExchange
) -> Grant | CallbackError:
    if authorization.expires_at <= services.clock.get_time():
        return CallbackError.EXPIRED
    try:
        return exchange_code(authorization)
    except AmazonError as error:
        logger.warning("authorization %s failed: %s", authorization.id, error)
        is_expired = isinstance(error, InvalidGrantError)
        return CallbackError.EXPIRED if is_expired else CallbackError.AMAZON_UNAVAILABLE


def _validate_return_url(settings: Settings, return_url: str) -> None:
    web_prefixes = [f"{origin}/" for origin in (settings.public_url, *settings.web_origins)]
    prefixes = (*settings.amazon.app_return_urls, *web_prefixes)
    if not return_url.startswith(prefixes) or "#" in return_url:
        detail = "return_url is neither a deep link of the app nor on one of its web origins"
        raise InvalidFieldError("return_url", "return_url_not_allowed", detail)


def _redirect_to_app(authorization: StoreAuthorization, **parameters: str) -> RedirectResponse:
    separator = "&" if "?" in authorization.return_url else "?"
    return create_redirect(authorization.return_url + separator + urlencode(parameters))


def _hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
