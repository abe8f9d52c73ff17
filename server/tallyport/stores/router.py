"""Routes for stores."""

from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Query, Response
from sqlalchemy import select

from tallyport.api.dependencies import ServicesDependency
from tallyport.api.fields import RecordId
from tallyport.auth.access import Owner, Viewer
from tallyport.models.stores import Store
from tallyport.stores import authorization, lifecycle
from tallyport.stores.authorization_flow import create_redirect
from tallyport.stores.overview import describe_store
from tallyport.stores.schemas import (
    ConfirmStoreRequest,
    ConnectStoreRequest,
    ConnectStoreResponse,
    StoreListResponse,
    StoreResponse,
    UrlText,
)

router = APIRouter(prefix="/stores", tags=["stores"])


@router.post("/connect")
def connect_store(caller: Owner, body: ConnectStoreRequest) -> ConnectStoreResponse:
    """Start an authorization. The same route reconnects and renews."""
    return ConnectStoreResponse(authorization_url=authorization.start_authorization(caller, body))


@router.get("/callback", include_in_schema=False)
def receive_store_callback(
    services: ServicesDependency,
    state: str = "",
    spapi_oauth_code: UrlText | None = None,
    selling_partner_id: Annotated[str | None, Query(pattern=r"^[\w-]{1,64}$")] = None,
) -> Response:
    """The redirect URI, to which Amazon sends the seller's browser."""
    return authorization.handle_callback(services, state, spapi_oauth_code, selling_partner_id)


@router.get("/login", include_in_schema=False)
def receive_store_login(
    services: ServicesDependency, amazon_callback_uri: UrlText, amazon_state: UrlText
) -> Response:
    """The login URI, at which a renewal that starts in Seller Central enters the web app."""
    settings = services.settings
    authorization.validate_callback_uri(settings, amazon_callback_uri)
    query = urlencode({"amazon_callback_uri": amazon_callback_uri, "amazon_state": amazon_state})
    return create_redirect(f"{settings.resolve_web_url()}/app/connect-store?{query}")


@router.post("/confirm")
def confirm_store(caller: Owner, body: ConfirmStoreRequest) -> StoreResponse:
    with caller.write() as session:
        store = authorization.confirm_authorization(session, caller, body.code)
        return describe_store(session, store, caller)


@router.get("")
def list_stores(caller: Viewer) -> StoreListResponse:
    query = select(Store).filter_by(organization_id=caller.organization_id).order_by(Store.id)
    with caller.read() as session:
        return StoreListResponse(
            stores=[
                describe_store(session, store, caller) for store in session.scalars(query).all()
            ],
            can_connect=caller.services.settings.amazon.is_configured,
        )


@router.get("/{store_id}")
def get_store(caller: Viewer, store_id: RecordId) -> StoreResponse:
    with caller.read() as session:
        return describe_store(session, caller.get_record(session, Store, store_id), caller)


@router.post("/{store_id}/sync", status_code=HTTPStatus.ACCEPTED)
def sync_store(caller: Owner, store_id: RecordId) -> StoreResponse:
    with caller.write() as session:
        store = caller.get_record(session, Store, store_id)
        lifecycle.request_sync(session, store, caller.now)
        return describe_store(session, store, caller)


@router.delete("/{store_id}", status_code=HTTPStatus.NO_CONTENT)
def disconnect_store(caller: Owner, store_id: RecordId, delete_data: bool = False) -> None:
    with caller.write() as session:
        store = caller.get_record(session, Store, store_id)
        if delete_data:
            lifecycle.delete_store(session, store, caller.now)
        else:
            lifecycle.remove_authorization(session, store)
