from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from tallyport.analytics.export import create_ranking_csv, create_refund_csv
from tallyport.analytics.profit_change import load_profit_change
from tallyport.analytics.ranking_detail import load_ranking_detail
from tallyport.analytics.rankings import load_ranking_page
from tallyport.analytics.reader import SalesReader
from tallyport.analytics.refund_list import load_refund_page
from tallyport.analytics.schemas import (
    PeriodQuery,
    ProfitChangePage,
    ProfitChangeQuery,
    RankingDetail,
    RankingDetailQuery,
    RankingPage,
    RankingPageQuery,
    RankingQuery,
    RefundPage,
    RefundPageQuery,
    TopProducts,
)
from tallyport.analytics.scope import create_scope
from tallyport.analytics.top_products import load_top_products
from tallyport.auth.access import Caller, StarterViewer
from tallyport.inventory.positions import get_inventory
from tallyport.tabular.csv_writer import CsvResponse

router = APIRouter(tags=["analytics"])


def _create_reader(caller: Caller, session: Session, query: PeriodQuery) -> SalesReader:
    scope = create_scope(
        caller.organization_id, query.currency, query.marketplace_id, query.channel
    )
    return SalesReader(session, caller.services.cache, scope, caller.now)


@router.get("/analytics/rankings")
def list_ranking(caller: StarterViewer, query: Annotated[RankingPageQuery, Query()]) -> RankingPage:
    with caller.read() as session:
        return load_ranking_page(_create_reader(caller, session, query), query)


@router.get("/analytics/ranking-detail")
def get_ranking_detail(
    caller: StarterViewer, query: Annotated[RankingDetailQuery, Query()]
) -> RankingDetail:
    with caller.read() as session:
        return load_ranking_detail(_create_reader(caller, session, query), query)


@router.get("/analytics/top-products")
def list_top_products(caller: StarterViewer, query: Annotated[PeriodQuery, Query()]) -> TopProducts:
    inventory = get_inventory(caller.services, caller.organization_id, caller.now)
    with caller.read() as session:
        return load_top_products(_create_reader(caller, session, query), inventory, query)


@router.get("/analytics/refunds")
def list_refund_rates(
    caller: StarterViewer, query: Annotated[RefundPageQuery, Query()]
) -> RefundPage:
    with caller.read() as session:
        return load_refund_page(_create_reader(caller, session, query), query)


@router.get("/analytics/profit-change")
def get_profit_change(
    caller: StarterViewer, query: Annotated[ProfitChangeQuery, Query()]
) -> ProfitChangePage:
    with caller.read() as session:
        return load_profit_change(_create_reader(caller, session, query), query)


@router.get("/exports/rankings", response_class=CsvResponse)
def export_ranking(caller: StarterViewer, query: Annotated[RankingQuery, Query()]) -> CsvResponse:
    with caller.read() as session:
        return create_ranking_csv(_create_reader(caller, session, query), query)


@router.get("/exports/refunds", response_class=CsvResponse)
def export_refund_rates(
    caller: StarterViewer, query: Annotated[PeriodQuery, Query()]
) -> CsvResponse:
    with caller.read() as session:
        return create_refund_csv(_create_reader(caller, session, query), query)
