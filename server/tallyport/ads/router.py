"""Routes for the ads connection and ads analytics."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Response
from sqlalchemy.orm import Session

from tallyport.ads import authorization
from tallyport.ads.disconnection import start_ads_purge
from tallyport.ads.export import create_ads_csv
from tallyport.ads.overview import describe_connections
from tallyport.ads.rows import load_all_rows, load_row_page
from tallyport.ads.schemas import (
    AdConnectionList,
    AdRowPage,
    AdRowPageQuery,
    AdRowQuery,
    AdSummary,
    AdSummaryQuery,
    ConnectAdsRequest,
)
from tallyport.ads.scope import AdScope, load_ad_scope
from tallyport.ads.summary import load_summary
from tallyport.analytics.scope import create_scope
from tallyport.api.dependencies import ServicesDependency
from tallyport.api.fields import RecordId
from tallyport.auth.access import AllInclusiveOwner, AllInclusiveViewer, Caller, Owner
from tallyport.models.stores import Store
from tallyport.stores.schemas import ConfirmStoreRequest, ConnectStoreResponse, UrlText
from tallyport.tabular.csv_writer import CsvResponse

router = APIRouter(tags=["ads"])


@router.post("/ads/connect")
def connect_ads(caller: AllInclusiveOwner, body: ConnectAdsRequest) -> ConnectStoreResponse:
    """Start an authorization. The same route reconnects and renews."""
    url = authorization.start_authorization(caller, body.store_id, body.return_url)
    return ConnectStoreResponse(authorization_url=url)


@router.get("/ads/callback", include_in_schema=False)
def receive_ads_callback(
    services: ServicesDependency, state: str = "", code: UrlText | None = None
) -> Response:
    """The redirect URI, to which Amazon sends the advertiser's browser."""
    return authorization.handle_callback(services, state, code)


@router.post("/ads/confirm")
def confirm_ads(caller: AllInclusiveOwner, body: ConfirmStoreRequest) -> AdConnectionList:
    with caller.write() as session:
        authorization.confirm_authorization(session, caller, body.code)
        return describe_connections(session, caller)


@router.get("/ads/connections")
def list_ad_connections(caller: AllInclusiveViewer) -> AdConnectionList:
    with caller.read() as session:
        return describe_connections(session, caller)


@router.delete("/ads/connections/{store_id}", status_code=HTTPStatus.NO_CONTENT)
def disconnect_ads(caller: Owner, store_id: RecordId) -> None:
    with caller.write() as session:
        start_ads_purge(session, caller.get_record(session, Store, store_id), caller.now)


@router.get("/ads/summary")
def get_ad_summary(
    caller: AllInclusiveViewer, query: Annotated[AdSummaryQuery, Query()]
) -> AdSummary:
    sales_scope = create_scope(caller.organization_id, query.currency, query.marketplace_id)
    with caller.read() as session:
        return load_summary(session, caller.services.cache, sales_scope, query)


@router.get("/ads/rows")
def list_ad_rows(
    caller: AllInclusiveViewer, query: Annotated[AdRowPageQuery, Query()]
) -> AdRowPage:
    with caller.read() as session:
        scope = _load_row_scope(session, caller, query)
        return caller.services.cache.get_or_compute(
            ("ad_rows", caller.organization_id, query.model_dump_json()),
            scope,
            lambda: load_row_page(session, scope, query),
        )


@router.get("/exports/ads")
def export_ad_rows(
    caller: AllInclusiveViewer, query: Annotated[AdRowQuery, Query()]
) -> CsvResponse:
    with caller.read() as session:
        scope = _load_row_scope(session, caller, query)
        return create_ads_csv(load_all_rows(session, scope, query), query)


def _load_row_scope(session: Session, caller: Caller, query: AdRowQuery) -> AdScope:
    sales_scope = create_scope(caller.organization_id, query.currency, query.marketplace_id)
    scope = load_ad_scope(session, sales_scope, query.level)
    return scope.limit_to_parent(query.campaign_id, query.keyword_id)
