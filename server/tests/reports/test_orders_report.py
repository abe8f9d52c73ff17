import pytest

from tallyport.amazon.records import LineAmounts, OrderRecord
from tallyport.amazon.reports.documents import open_report
from tallyport.amazon.reports.orders import parse_orders_report
from tallyport.enums import OrderStatus
from tallyport.tabular.errors import TableError, TableErrorCode
from tests.reports.files import UK_FIELDS, build_order_row, build_report


def parse_orders(*rows: dict[str, str]) -> list[OrderRecord]:
    with parse_orders_report(open_report(build_report(*rows))) as report:
        return list(report.iterate_orders())


def test_an_unescaped_quote_does_not_merge_rows() -> None:
    (order,) = parse_orders(build_order_row(product_name='"Big mug'), build_order_row(sku="CUP"))

    assert [line.title for line in order.lines] == ['"Big mug', "Mug"]


def test_identical_rows_are_separate_lines() -> None:
    (order,) = parse_orders(build_order_row(), build_order_row())

    assert [line.quantity for line in order.lines] == [1, 1]


def test_rows_of_one_order_need_not_be_adjacent() -> None:
    first, second = parse_orders(
        build_order_row(sku="A"),
        build_order_row(amazon_order_id="111-2", purchase_date="2026-07-03T00:00:00Z"),
        build_order_row(sku="B"),
    )

    assert [line.sku for line in first.lines] == ["A", "B"]
    assert second.amazon_order_id == "111-2"


def test_each_order_takes_the_marketplace_of_its_sales_channel() -> None:
    orders = parse_orders(
        build_order_row(),
        build_order_row(amazon_order_id="702-1", sales_channel="Amazon.ca", currency="CAD"),
    )

    assert [order.marketplace_id for order in orders] == ["ATVPDKIKX0DER", "A2EUQ1WTGCTBG2"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({**UK_FIELDS, "item_price": "24.00", "item_tax": "4.00"}, (2400, 2000, 400)),
        ({"item_price": "20.00", "item_tax": "1.60"}, (2000, 2000, 160)),
        ({"shipping_price": "3.00", "item_promotion_discount": "1.00"}, (1000, 1200, 0)),
        ({**UK_FIELDS, "shipping_price": "6.00", "shipping_tax": "1.00"}, (1000, 1500, 100)),
        (
            {"sales_channel": "Amazon.de", "currency": "EUR", "item_price": "2045,30"},
            (204_530, 204_530, 0),
        ),
        (
            {"sales_channel": "Amazon.co.jp", "currency": "JPY", "item_price": '"3,120"'},
            (3120, 3120, 0),
        ),
    ],
)
def test_derives_sales_revenue_and_tax(
    fields: dict[str, str], expected: tuple[int, int, int]
) -> None:
    (order,) = parse_orders(build_order_row(**fields))

    assert order.lines[0].amounts == LineAmounts(*expected)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Pending", OrderStatus.PENDING),
        ("Shipping", OrderStatus.UNSHIPPED),
        ("Shipped - Picked Up", OrderStatus.SHIPPED),
        ("Shipped - Delivered to Buyer", OrderStatus.DELIVERED),
        ("CANCELLED", OrderStatus.CANCELED),
    ],
)
def test_maps_order_statuses(text: str, expected: OrderStatus) -> None:
    assert parse_orders(build_order_row(order_status=text))[0].status is expected


def test_a_blank_price_is_unknown_and_not_zero() -> None:
    (order,) = parse_orders(build_order_row(order_status="Pending", item_price="", currency=""))

    assert order.lines[0].amounts is None


def test_a_multi_channel_order_takes_the_files_main_marketplace() -> None:
    _, order = parse_orders(
        build_order_row(**UK_FIELDS),
        build_order_row(amazon_order_id="S02-1", sales_channel="Non-Amazon", item_price=""),
    )

    assert (order.is_multi_channel, order.marketplace_id) == (True, "A1F83G8C2ARO7P")


@pytest.mark.parametrize(
    ("column", "value", "code"),
    [
        ("quantity", "1.5", TableErrorCode.INVALID_NUMBER),
        ("quantity", "-1", TableErrorCode.INVALID_NUMBER),
        ("quantity", "", TableErrorCode.MISSING_VALUE),
        ("item-price", "ten", TableErrorCode.INVALID_NUMBER),
        ("item-price", "9" * 20, TableErrorCode.INVALID_NUMBER),
        ("purchase-date", "soon", TableErrorCode.INVALID_DATE),
        ("order-status", "Lost", TableErrorCode.INVALID_VALUE),
        ("sales-channel", "eBay", TableErrorCode.INVALID_VALUE),
        ("currency", "EUR", TableErrorCode.CURRENCY_MISMATCH),
        ("sku", "", TableErrorCode.MISSING_VALUE),
    ],
)
def test_a_bad_cell_is_named_by_column_and_line(
    column: str, value: str, code: TableErrorCode
) -> None:
    with pytest.raises(TableError) as raised:
        parse_orders(build_order_row(), build_order_row() | {column: value})

    assert (raised.value.code, raised.value.column, raised.value.line_number) == (code, column, 3)


def test_a_file_cut_inside_its_last_row_is_refused() -> None:
    content = build_report(build_order_row(), build_order_row())

    with pytest.raises(TableError, match=r"malformed_row.*line_number=3"):
        parse_orders_report(open_report(content[: content.rindex(b"0.00")]))
