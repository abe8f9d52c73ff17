"""Catalog Items API 2022-04-01."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from tallyport.amazon.client import SellerClient
from tallyport.amazon.paging import Page, collect_pages
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import CamelCaseModel, Pagination

MAX_IDENTIFIER_COUNT = 20

IdentifierType = Literal["ASIN", "UPC", "EAN", "GTIN", "ISBN"]

_SEARCH_CATALOG_ITEMS = Operation("searchCatalogItems", 2, 2)
_BARCODE_TYPES = ("UPC", "EAN", "GTIN")
_PREFERRED_IMAGE_WIDTH = 500


@dataclass(frozen=True)
class CatalogItem:
    asin: str
    title: str | None
    brand: str | None
    category: str | None
    image_url: str | None
    barcode: str | None


class _Classification(CamelCaseModel):
    display_name: str | None = None


class _Summary(CamelCaseModel):
    item_name: str | None = None
    brand: str | None = None
    website_display_group_name: str | None = None
    browse_classification: _Classification = _Classification()


class _Image(CamelCaseModel):
    variant: str
    link: str
    width: int = 0


class _ImageGroup(CamelCaseModel):
    images: tuple[_Image, ...] = ()


class _Identifier(CamelCaseModel):
    identifier_type: str
    identifier: str


class _IdentifierGroup(CamelCaseModel):
    identifiers: tuple[_Identifier, ...] = ()


class _Item(CamelCaseModel):
    asin: str
    summaries: tuple[_Summary, ...] = ()
    images: tuple[_ImageGroup, ...] = ()
    identifiers: tuple[_IdentifierGroup, ...] = ()


class _SearchCatalogItemsResponse(CamelCaseModel):
    items: tuple[_Item, ...] = ()
    pagination: Pagination = Pagination()


def search_catalog_items(
    client: SellerClient,
    marketplace_id: str,
    identifiers: Sequence[str],
    identifier_type: IdentifierType = "ASIN",
) -> list[CatalogItem]:
    """Look up at most `MAX_IDENTIFIER_COUNT` identifiers. Each matches zero or more items."""

    def fetch_page(page_token: str | None) -> Page[CatalogItem]:
        response = client.call_operation(
            _SEARCH_CATALOG_ITEMS,
            "GET",
            "/catalog/2022-04-01/items",
            _SearchCatalogItemsResponse,
            query={
                "marketplaceIds": marketplace_id,
                "identifiers": identifiers,
                "identifiersType": identifier_type,
                "includedData": ["summaries", "images", "identifiers"],
                "pageSize": MAX_IDENTIFIER_COUNT,
                "pageToken": page_token,
            },
        )
        return Page(list(map(_convert_item, response.items)), response.pagination.next_token)

    return collect_pages(fetch_page, lambda item: item.asin)


def _convert_item(item: _Item) -> CatalogItem:
    summary = item.summaries[0] if item.summaries else _Summary()
    barcodes = {
        entry.identifier_type: entry.identifier
        for group in item.identifiers
        for entry in group.identifiers
    }
    return CatalogItem(
        asin=item.asin,
        title=summary.item_name,
        brand=summary.brand,
        category=summary.website_display_group_name or summary.browse_classification.display_name,
        image_url=_select_image_url(item),
        barcode=next((barcodes[name] for name in _BARCODE_TYPES if name in barcodes), None),
    )


def _select_image_url(item: _Item) -> str | None:
    """Return the main image whose width is nearest to `_PREFERRED_IMAGE_WIDTH`."""
    images = [image for group in item.images for image in group.images if image.variant == "MAIN"]
    if not images:
        return None
    return min(images, key=lambda image: abs(image.width - _PREFERRED_IMAGE_WIDTH)).link
