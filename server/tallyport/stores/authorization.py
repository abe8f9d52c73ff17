"""The authorization workflow: start, Amazon's callback, and confirmation by the same user."""

from fastapi import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.amazon import consent
from tallyport.amazon.client import SellerClient
from tallyport.amazon.errors import RequestRejectedError
from tallyport.amazon.sellers import fetch_participations
from tallyport.auth.access import Caller
from tallyport.errors import InvalidFieldError, ServiceUnavailableError
from tallyport.marketplaces import MARKETPLACES, MARKETPLACES_BY_ID, Marketplace
from tallyport.models.store_sync import AuthorizationKind, StoreAuthorization
from tallyport.models.stores import Store, StoreMarketplace
from tallyport.services import Services
from tallyport.settings.server import Settings
from tallyport.stores import authorization_flow as flow
from tallyport.stores.lifecycle import activate_store
from tallyport.stores.schemas import CallbackError, ConnectStoreRequest


def start_authorization(caller: Caller, request: ConnectStoreRequest) -> str:
    """Return the Amazon address at which the seller consents."""
    settings = caller.services.settings
    if not settings.amazon.is_configured:
        raise ServiceUnavailableError("amazon_not_configured", "AMAZON_* credentials are not set")
    if request.renewal is not None:
        validate_callback_uri(settings, request.renewal.amazon_callback_uri)
    with caller.services.database.write() as session:
        marketplace = _select_marketplace(session, caller.organization_id, request)
        state = flow.create_state(
            session, caller, AuthorizationKind.STORE, request.region, request.return_url
        )
    redirect_uri = _get_redirect_uri(settings)
    if renewal := request.renewal:
        return consent.build_renewal_url(
            settings.amazon, renewal.amazon_callback_uri, renewal.amazon_state, state, redirect_uri
        )
    return consent.build_consent_url(settings.amazon, marketplace, state, redirect_uri)


def handle_callback(
    services: Services, state: str, oauth_code: str | None, seller_id: str | None
) -> Response:
    def exchange_code(authorization: StoreAuthorization) -> flow.Grant | CallbackError:
        if not oauth_code or not seller_id:
            return CallbackError.DENIED
        amazon = services.amazon
        token = amazon.tokens.exchange_code(oauth_code, _get_redirect_uri(services.settings))
        try:
            fetch_participations(SellerClient(amazon, authorization.region, seller_id, token))
        except RequestRejectedError as error:
            # The endpoint of another region refuses the token.
            if error.is_access_denied:
                return CallbackError.WRONG_REGION
            raise
        return flow.Grant(seller_id, token)

    return flow.handle_callback(services, AuthorizationKind.STORE, state, exchange_code)


def confirm_authorization(session: Session, caller: Caller, code: str) -> Store:
    grant = flow.consume_confirmation_code(session, caller, AuthorizationKind.STORE, code)
    return activate_store(
        session,
        caller.organization_id,
        grant.region,
        grant.seller_id,
        grant.encrypted_refresh_token,
        caller.now,
    )


def validate_callback_uri(settings: Settings, callback_uri: str) -> None:
    if not consent.is_amazon_callback_uri(settings.amazon, callback_uri):
        detail = "amazon_callback_uri is not on an Amazon host"
        raise InvalidFieldError("amazon_callback_uri", "callback_uri_not_allowed", detail)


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


def _get_redirect_uri(settings: Settings) -> str:
    return f"{settings.public_url}/stores/callback"
