from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tallyport.api.fields import MarketplaceId, RecordId
from tallyport.auth.access import StarterOperator, StarterViewer
from tallyport.models.products import Listing
from tallyport.models.repricer import RepricerSettings, Strategy
from tallyport.repricer import bulk_limits, editing, queries, strategies
from tallyport.repricer.jobs import schedule_cycles
from tallyport.repricer.preview import build_preview
from tallyport.repricer.schemas import (
    LimitAssignment,
    LimitPreview,
    LimitPreviewQuery,
    ListingPricing,
    ListingPricingUpdate,
    PriceChangeQuery,
    PriceLogPage,
    PricePreview,
    PricePreviewQuery,
    RepricerListingPage,
    RepricerListingQuery,
    RepricerOverview,
    RepricerPause,
    RepricingToggle,
    StrategyAssignment,
    StrategyCreation,
    StrategyDetail,
    StrategyList,
    StrategyUpdate,
)

router = APIRouter(tags=["repricer"])

_LISTING_PATH = "/repricer/listings/{product_id}/{marketplace_id}"


@router.get("/strategies")
def list_strategies(caller: StarterViewer) -> StrategyList:
    with caller.read() as session:
        return StrategyList(items=strategies.load_strategies(session, caller.organization_id))


@router.post("/strategies", status_code=201)
def create_strategy(caller: StarterOperator, body: StrategyCreation) -> StrategyDetail:
    with caller.write() as session:
        strategies.add_strategy(session, caller.organization_id, body)
        return strategies.load_strategies(session, caller.organization_id, body.id)[0]


@router.put("/strategies/{strategy_id}")
def update_strategy(
    caller: StarterOperator, strategy_id: UUID, body: StrategyUpdate
) -> StrategyDetail:
    with caller.write() as session:
        strategies.edit_strategy(session, caller.get_record(session, Strategy, strategy_id), body)
        return strategies.load_strategies(session, caller.organization_id, strategy_id)[0]


@router.delete("/strategies/{strategy_id}", status_code=204)
def delete_strategy(caller: StarterOperator, strategy_id: UUID) -> None:
    """Switches repricing off for its listings. A repeated request succeeds."""
    with caller.write() as session:
        if session.get(Strategy, strategy_id) is not None:
            strategies.remove_strategy(session, caller.get_record(session, Strategy, strategy_id))


@router.get("/repricer")
def get_repricer_overview(caller: StarterViewer) -> RepricerOverview:
    with caller.read() as session:
        return queries.load_overview(session, caller)


@router.put("/repricer/pause", status_code=204)
def set_repricer_pause(caller: StarterOperator, body: RepricerPause) -> None:
    with caller.write() as session:
        organization_id = caller.organization_id
        session.merge(RepricerSettings(organization_id=organization_id, is_paused=body.is_paused))
        schedule_cycles(session, caller.now, organization_id)


@router.put("/repricer/toggles", status_code=204)
def toggle_repricing(caller: StarterOperator, body: RepricingToggle) -> None:
    """Switches all of the listings, or none if one is refused."""
    with caller.write() as session:
        listings = editing.load_selection(session, caller, body.listings)
        editing.apply_toggle(session, caller, listings, is_on=body.is_on)


@router.post("/repricer/keep-best-sellers", status_code=204)
def keep_best_sellers(caller: StarterOperator) -> None:
    with caller.write() as session:
        editing.switch_off_excess_products(session, caller)


@router.put("/repricer/assignments", status_code=204)
def assign_strategy(caller: StarterOperator, body: StrategyAssignment) -> None:
    with caller.write() as session:
        listings = editing.load_selection(session, caller, body.listings)
        editing.set_strategy(session, caller, listings, body.strategy_id)


@router.post("/repricer/limits/preview")
def preview_price_limits(caller: StarterOperator, body: LimitPreviewQuery) -> LimitPreview:
    with caller.read() as session:
        return bulk_limits.build_limit_preview(session, caller, body)


@router.put("/repricer/limits", status_code=204)
def set_price_limits(caller: StarterOperator, body: LimitAssignment) -> None:
    """Saves all of the limits, or none if one is refused."""
    with caller.write() as session:
        bulk_limits.set_limits(session, caller, body.listings)


@router.get("/repricer/changes")
def list_price_changes(
    caller: StarterViewer, query: Annotated[PriceChangeQuery, Query()]
) -> PriceLogPage:
    with caller.read() as session:
        return queries.load_log_page(session, caller.organization_id, query)


@router.get("/repricer/listings")
def list_repricer_listings(
    caller: StarterViewer, query: Annotated[RepricerListingQuery, Query()]
) -> RepricerListingPage:
    with caller.read() as session:
        return queries.load_listing_page(session, caller.organization_id, query)


@router.get(_LISTING_PATH)
def get_listing_pricing(
    caller: StarterViewer, product_id: RecordId, marketplace_id: MarketplaceId
) -> ListingPricing:
    with caller.read() as session:
        listing = caller.get_record(session, Listing, (product_id, marketplace_id))
        return queries.load_listing_pricing(session, listing, caller.now)


@router.put(_LISTING_PATH)
def update_listing_pricing(
    caller: StarterOperator,
    product_id: RecordId,
    marketplace_id: MarketplaceId,
    body: ListingPricingUpdate,
) -> ListingPricing:
    with caller.write() as session:
        listing = caller.get_record(session, Listing, (product_id, marketplace_id))
        editing.edit_pricing(session, caller, listing, body)
        return queries.load_listing_pricing(session, listing, caller.now)


@router.get(f"{_LISTING_PATH}/preview")
def get_price_preview(
    caller: StarterViewer,
    product_id: RecordId,
    marketplace_id: MarketplaceId,
    query: Annotated[PricePreviewQuery, Query()],
) -> PricePreview:
    """Reads the offers from Amazon and changes nothing."""
    return build_preview(caller, product_id, marketplace_id, query)
