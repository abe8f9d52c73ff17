from datetime import UTC, date, datetime

import pytest

from tallyport.amazon.records import LedgerRecord, StockRecord
from tallyport.amazon.reports.documents import open_report
from tallyport.amazon.reports.ledger import parse_ledger_report
from tallyport.amazon.reports.listings import parse_fba_inventory_report, parse_listings_report
from tallyport.amazon.reports.returns import parse_fba_returns_report, parse_fbm_returns_report
from tallyport.amazon.reports.shipments import parse_shipments_report
from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.tabular.errors import TableError

US = MARKETPLACES_BY_ID["ATVPDKIKX0DER"]


@pytest.mark.parametrize(
    ("charset", "title", "expected"),
    [
        ("Cp1252", b"Caf\xe9", "Café"),
        ("Shift_JIS", b"\x87\x40", "①"),
        ("Windows-31J", b"\x87\x40", "①"),
        (None, b"Caf\xc3\xa9", "Café"),
    ],
)
def test_decodes_the_declared_charset(charset: str | None, title: bytes, expected: str) -> None:
    table = open_report(b"item-name\tseller-sku\tprice\n" + title + b"\tA\t1\n", charset)

    assert parse_listings_report(table, US).listings[0].title == expected


def test_a_byte_order_mark_does_not_hide_the_first_column() -> None:
    table = open_report(b"\xef\xbb\xbfitem-name\tseller-sku\tprice\nMug\tMUG-1\t1\n", "UTF-8")

    assert [listing.title for listing in parse_listings_report(table, US).listings] == ["Mug"]


@pytest.mark.parametrize(
    "text", ["price\tseller-sku\tBusiness Price\n9.50\tA\t9.00", "卖家 SKU\t价格\nA\t9.50"]
)
def test_finds_listing_columns_by_name(text: str) -> None:
    (listing,) = parse_listings_report(open_report(text.encode()), US).listings

    assert (listing.sku, listing.price_amount) == ("A", 950)


def test_unknown_headers_name_the_missing_column() -> None:
    with pytest.raises(TableError, match="missing_column: column='seller-sku'"):
        parse_listings_report(open_report(b"x\ty\nA\t9.50"), US)


def test_only_merchant_listings_have_a_stock_level() -> None:
    table = open_report(
        b"seller-sku\tprice\tquantity\tfulfillment-channel\nA\t1\t5\tDEFAULT\nB\t1\t\tAMAZON_NA\n"
    )

    assert parse_listings_report(table, US).stock_levels == [StockRecord("A", Channel.FBM, 5)]


def test_inbound_stock_sums_its_three_stages() -> None:
    table = open_report(
        b"sku\tafn-fulfillable-quantity\tafn-inbound-working-quantity\t"
        b"afn-inbound-shipped-quantity\tafn-inbound-receiving-quantity\nA\t7\t1\t2\t3\n"
    )

    assert parse_fba_inventory_report(table, US).stock_levels == [
        StockRecord("A", Channel.FBA, 7, 6)
    ]


def test_a_sku_without_an_fba_listing_has_no_fba_stock() -> None:
    table = open_report(b"sku\tafn-listing-exists\tafn-fulfillable-quantity\nA\tNo\t0\n")

    assert parse_fba_inventory_report(table, US).stock_levels == []


def test_two_stock_figures_for_one_sku_are_refused() -> None:
    table = open_report(b"sku\tafn-fulfillable-quantity\nA\t1\nA\t2\n")

    with pytest.raises(TableError, match=r"conflicting_rows.*line_number=3"):
        parse_fba_inventory_report(table, US)


def test_ledger_cells_lose_only_their_outer_quotes() -> None:
    table = open_report(
        b'"Date"\t"MSKU"\t"Disposition"\t"Ending Warehouse Balance"\t"Location"\n'
        b'"01/02/2026"\t"Pan 12" steel"\t"SELLABLE"\t"3"\t"PHX7"\n'
        b'"01/02/2026"\t"B"\t"DEFECTIVE"\t"1"\t"PHX7"\n'
    )

    assert list(parse_ledger_report(table, US)) == [
        LedgerRecord(date(2026, 1, 2), 'Pan 12" steel', "PHX7", 3)
    ]


def test_fba_returns_unescape_the_sku() -> None:
    table = open_report(
        b"return-date\torder-id\tsku\tquantity\treason\tdetailed-disposition\n"
        b"2026-07-02T10:00:00+00:00\t111-1\tA&amp;B\t1\tDEFECTIVE\tSELLABLE\n"
    )

    (record,) = parse_fba_returns_report(table, US)

    assert (record.sku, record.reason, record.is_sellable) == ("A&B", "DEFECTIVE", True)


def test_fbm_returns_keep_their_local_date() -> None:
    table = open_report(
        b"Order ID\tReturn request date\tMerchant SKU\tReturn quantity\tReturn Reason\n"
        b"111-1\t02-Jul-2026\tA\t2\tCR-DEFECTIVE\n"
    )

    (record,) = parse_fbm_returns_report(table, US)

    assert (US.get_local_date(record.returned_at), record.quantity) == (date(2026, 7, 2), 2)


def test_shipments_carry_the_delivery_estimate() -> None:
    table = open_report(b"amazon-order-id\testimated-arrival-date\n111-1\t2026-07-05T03:00:00Z\n")

    (record,) = parse_shipments_report(table, US)

    assert record.estimated_delivery_at == datetime(2026, 7, 5, 3, tzinfo=UTC)


def test_an_added_totals_row_is_no_sku() -> None:
    table = open_report(b"sku\tasin\tafn-fulfillable-quantity\nA\tB000000001\t1\nTotal\t\t1\n")

    assert [listing.sku for listing in parse_fba_inventory_report(table, US).listings] == ["A"]
