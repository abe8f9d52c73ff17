"""Authorizing the Ads application for a connected store."""

from fastapi import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.ads.connection import activate_connection
from tallyport.amazon.ads.accounts import fetch_seller_profiles
from tallyport.amazon.ads.client import AdsClient
from tallyport.auth.access import Caller
from tallyport.enums import Region
from tallyport.errors import ConflictError, ServiceUnavailableError
from tallyport.models.store_sync import AuthorizationKind, StoreAuthorization
from tallyport.models.stores import Store
from tallyport.services import Services
from tallyport.stores import authorization_flow as flow
from tallyport.stores.schemas import CallbackError


def start_authorization(caller: Caller, store_id: int, return_url: str) -> str:
    """Return the Amazon address at which the advertiser consents."""
    services = caller.services
    with services.database.write() as session:
        store = caller.get_record(session, Store, store_id)
        if not services.settings.ads.is_configured:
            detail = "AMAZON_ADS_* credentials are not set"
            raise ServiceUnavailableError("ads_not_configured", detail)
        if store.encrypted_refresh_token is None:
            raise ConflictError("store_not_connected", f"store {store.id} is {store.status}")
        state = flow.create_state(session, caller, AuthorizationKind.ADS, store.region, return_url)
    return services.ads.build_consent_url(store.region, state, _get_redirect_uri(services))


def handle_callback(services: Services, state: str, oauth_code: str | None) -> Response:
    def exchange_code(authorization: StoreAuthorization) -> flow.Grant | CallbackError:
        if not oauth_code:
            return CallbackError.DENIED
        with services.database.read() as session:
            store = _find_store(session, authorization.organization_id, authorization.region)
        if store is None or store.seller_id is None:
            return CallbackError.EXPIRED
        refresh_token = services.ads.tokens.exchange_code(oauth_code, _get_redirect_uri(services))
        client = AdsClient(services.ads, store.region, refresh_token)
        if not fetch_seller_profiles(client, store.seller_id):
            return CallbackError.NO_AD_PROFILES
        return flow.Grant(store.seller_id, refresh_token)

    return flow.handle_callback(services, AuthorizationKind.ADS, state, exchange_code)


def confirm_authorization(session: Session, caller: Caller, code: str) -> None:
    grant = flow.consume_confirmation_code(session, caller, AuthorizationKind.ADS, code)
    store = _find_store(session, caller.organization_id, grant.region)
    if store is None or store.seller_id != grant.seller_id:
        detail = f"the authorized seller has no connected store in region {grant.region}"
        raise ConflictError("store_not_connected", detail)
    activate_connection(session, store, grant.encrypted_refresh_token, caller.now)


def _find_store(session: Session, organization_id: int, region: Region) -> Store | None:
    query = select(Store).filter_by(organization_id=organization_id, region=region)
    return session.scalar(query.where(Store.encrypted_refresh_token.is_not(None)))


def _get_redirect_uri(services: Services) -> str:
    return f"{services.settings.public_url}/ads/callback"
