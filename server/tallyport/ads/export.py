"""Campaigns, keywords and search terms as CSV."""

from collections.abc import Iterable
from decimal import Decimal

from tallyport.ads.schemas import AdRow, AdRowQuery
from tallyport.enums import AdLevel
from tallyport.tabular.csv_writer import (
    CsvCell,
    CsvResponse,
    convert_amount_to_cell,
    create_csv_response,
)

_NAME_HEADERS = {
    AdLevel.CAMPAIGN: (),
    AdLevel.KEYWORD: ("Keyword", "Match type"),
    AdLevel.SEARCH_TERM: ("Search term",),
}
_SHARED_HEADERS = ("Campaign", "Currency", "Spend", "Ad sales", "ACoS %", "Clicks", "Impressions")


def create_ads_csv(rows: Iterable[AdRow], query: AdRowQuery) -> CsvResponse:
    name_headers = _NAME_HEADERS[query.level]

    def build_cells(row: AdRow) -> list[CsvCell]:
        return [
            *(row.name, row.match_type)[: len(name_headers)],
            row.campaign_name,
            query.currency,
            convert_amount_to_cell(row.spend_amount, query.currency),
            convert_amount_to_cell(row.sales_amount, query.currency),
            _calculate_acos_percent(row),
            row.click_count,
            row.impression_count,
        ]

    file_name = "spent-with-no-sales.csv" if query.is_wasted else f"ads-{query.level}.csv"
    return create_csv_response(file_name, name_headers + _SHARED_HEADERS, map(build_cells, rows))


def _calculate_acos_percent(row: AdRow) -> Decimal | None:
    if row.spend_amount is None or not row.sales_amount:
        return None
    return round(Decimal(100 * row.spend_amount) / row.sales_amount, 2)
