"""Routes for product lookups, recent scans and favourites. Every role and tier may use them."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tallyport.api.fields import MarketplaceId, RecordId
from tallyport.auth.access import Viewer
from tallyport.models.scout import ScoutPreference, ScoutProduct
from tallyport.scout.allowance import DAILY_SCAN_COUNT, count_remaining_scans
from tallyport.scout.codes import Symbology, parse_code
from tallyport.scout.details import load_product_detail
from tallyport.scout.items import list_items, save_item
from tallyport.scout.lookup import look_up_identifiers
from tallyport.scout.schemas import (
    ScoutAllowance,
    ScoutAssumptionsUpdate,
    ScoutItemList,
    ScoutItemState,
    ScoutItemUpdate,
    ScoutLookup,
    ScoutProductDetail,
)

router = APIRouter(prefix="/scout", tags=["scout"])


@router.get("/lookup")
def scan_code(
    caller: Viewer,
    code: Annotated[str, Query(max_length=64)],
    symbology: Symbology | None = None,
    marketplace_id: MarketplaceId | None = None,
) -> ScoutLookup:
    """Look up a UPC, EAN, ISBN or ASIN at Amazon, and record the scan and the price."""
    return look_up_identifiers(caller, parse_code(code, symbology), marketplace_id)


@router.get("/allowance")
def get_scout_allowance(caller: Viewer) -> ScoutAllowance:
    with caller.read() as session:
        return ScoutAllowance(
            daily_scan_count=DAILY_SCAN_COUNT,
            remaining_scan_count=count_remaining_scans(session, caller),
        )


@router.get("/products/{scout_product_id}")
def get_scout_product(caller: Viewer, scout_product_id: RecordId) -> ScoutProductDetail:
    """Return the stored result of earlier lookups, without calling Amazon or using a scan."""
    with caller.read() as session:
        product = caller.get_record(session, ScoutProduct, scout_product_id)
        return load_product_detail(session, caller, product)


@router.get("/items")
def list_scout_items(caller: Viewer, is_favourite: bool = False) -> ScoutItemList:
    """Return the caller's recent scans, or with `is_favourite` all of their favourites."""
    with caller.read() as session:
        return ScoutItemList(items=list_items(session, caller, is_favourite))


@router.put("/items/{item_id}")
def save_scout_item(caller: Viewer, item_id: UUID, update: ScoutItemUpdate) -> ScoutItemState:
    """Create or update the caller's item for a product. A replay changes nothing."""
    with caller.write_unversioned() as session:
        return ScoutItemState.model_validate(save_item(session, caller, item_id, update))


@router.put("/assumptions/{marketplace_id}", status_code=204)
def save_scout_assumptions(
    caller: Viewer, marketplace_id: MarketplaceId, update: ScoutAssumptionsUpdate
) -> None:
    with caller.write_unversioned() as session:
        session.merge(
            ScoutPreference(
                organization_id=caller.organization_id,
                user_id=caller.user_id,
                marketplace_id=marketplace_id,
                **update.model_dump(),
            )
        )
