"""FBA Inventory API v1."""

from tallyport.amazon.client import SellerClient
from tallyport.amazon.paging import Page, collect_pages
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.records import StockRecord
from tallyport.amazon.responses import CamelCaseModel, Pagination
from tallyport.enums import Channel

_GET_INVENTORY_SUMMARIES = Operation("getInventorySummaries", 2, 2)


class _Details(CamelCaseModel):
    fulfillable_quantity: int | None = None
    inbound_working_quantity: int = 0
    inbound_shipped_quantity: int = 0
    inbound_receiving_quantity: int = 0


class _Summary(CamelCaseModel):
    seller_sku: str = ""
    inventory_details: _Details = _Details()


class _Payload(CamelCaseModel):
    inventory_summaries: list[_Summary]


class _InventorySummariesResponse(CamelCaseModel):
    payload: _Payload
    pagination: Pagination = Pagination()


def fetch_fba_inventory(client: SellerClient, marketplace_id: str) -> list[StockRecord]:
    """Read the whole FBA stock of one marketplace. A SKU without a quantity is left out."""

    def fetch_page(next_token: str | None) -> Page[_Summary]:
        response = client.call_operation(
            _GET_INVENTORY_SUMMARIES,
            "GET",
            "/fba/inventory/v1/summaries",
            _InventorySummariesResponse,
            query={
                "details": "true",
                "granularityType": "Marketplace",
                "granularityId": marketplace_id,
                "marketplaceIds": marketplace_id,
                "nextToken": next_token,
            },
        )
        return Page(response.payload.inventory_summaries, response.pagination.next_token)

    levels = []
    for summary in collect_pages(fetch_page, lambda summary: summary.seller_sku):
        details = summary.inventory_details
        if not summary.seller_sku or details.fulfillable_quantity is None:
            continue
        inbound_quantity = (
            details.inbound_working_quantity
            + details.inbound_shipped_quantity
            + details.inbound_receiving_quantity
        )
        levels.append(
            StockRecord(
                summary.seller_sku, Channel.FBA, details.fulfillable_quantity, inbound_quantity
            )
        )
    return levels
