"""The Finances API transactions that a seller's records imply."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from datetime import datetime

from dev.fake_amazon.encoding import JsonObject, convert_to_number, format_time, get_storefront_name
from dev.fake_amazon.records import AccountTransaction, Order, OrderLine, Refund
from dev.fake_amazon.seller import Seller
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace

REFERRAL_FEE_RATE = 0.15


@dataclass(slots=True)
class _Breakdown:
    name: str
    amount: int
    children: list["_Breakdown"] = field(default_factory=list)


def iterate_order_transactions(
    seller: Seller, order: Order, now: datetime, is_selected: Callable[[datetime], bool]
) -> Iterator[JsonObject]:
    """Yield the transactions of `order` whose posting time satisfies `is_selected`."""
    if order.status == "CANCELLED" or order.is_multi_channel:
        return
    original_id, release_id = f"shipment-{order.id}", f"release-{order.id}"
    link: dict[str, str]
    if order.fees_posted_at and is_selected(order.fees_posted_at):
        if order.released_at is None:
            status, link = "RELEASED", {}
        elif order.released_at > now:
            status, link = "DEFERRED", {}
        else:
            status, link = "DEFERRED_RELEASED", {"RELEASE_TRANSACTION_ID": release_id}
        yield _encode_shipment(seller, order, original_id, order.fees_posted_at, status, link)
    if order.fees_posted_at and order.released_at and is_selected(order.released_at):
        link = {"DEFERRED_TRANSACTION_ID": original_id}
        yield _encode_shipment(seller, order, release_id, order.released_at, "RELEASED", link)
    for index, refund in enumerate(order.refunds):
        if is_selected(refund.posted_at):
            yield _encode_refund(seller, order, refund, f"refund-{order.id}-{index}")


def encode_account_transaction(seller: Seller, transaction: AccountTransaction) -> JsonObject:
    posted_at, description = transaction.posted_at, transaction.description
    detail = _Breakdown(description, transaction.amount)
    if transaction.transaction_type == "ServiceFee":
        detail = _create_group("AmazonFees", detail)
    return _encode_transaction(
        seller,
        MARKETPLACES_BY_ID[transaction.marketplace_id],
        {"ORDER_ID": transaction.order_id} if transaction.order_id else {},
        [_create_group("Expenses" if transaction.amount < 0 else "Sales", detail)],
        transactionId=(
            f"{description}-{transaction.marketplace_id}-{posted_at:%Y%m%d%H%M%S}"
            f"-{abs(transaction.amount)}"
        ),
        transactionType=transaction.transaction_type,
        transactionStatus="RELEASED",
        description=description,
        postedDate=format_time(posted_at),
        items=[],
    )


def _create_group(name: str, *children: _Breakdown) -> _Breakdown:
    nonzero_children = [child for child in children if child.amount]
    return _Breakdown(name, sum(child.amount for child in children), nonzero_children)


def _create_fee(name: str, amount: int) -> _Breakdown:
    return _create_group(name, _Breakdown("Base", amount))


def _encode_shipment(
    seller: Seller,
    order: Order,
    transaction_id: str,
    posted_at: datetime,
    status: str,
    link: dict[str, str],
) -> JsonObject:
    lines = [line for line in order.lines if line.quantity]
    identifiers = {"ORDER_ID": order.id, "SHIPMENT_ID": f"S{order.id.replace('-', '')}"}
    revenue = sum(line.revenue_amount for line in lines)
    fees = _Breakdown("AmazonFees", -sum(line.fee_amount for line in lines))
    return _encode_transaction(
        seller,
        order.marketplace,
        identifiers | link if order.has_release_link else identifiers,
        [
            _create_group("Sales", _Breakdown("ProductCharges", revenue)),
            _create_group("Expenses", fees),
        ],
        transactionId=transaction_id,
        transactionType="Shipment",
        transactionStatus=status,
        description="Order Payment",
        postedDate=format_time(posted_at),
        items=[
            _encode_item(seller, order, line, line.quantity, _break_down_line(order, line))
            for line in lines
        ],
    )


def _break_down_line(order: Order, line: OrderLine) -> list[_Breakdown]:
    commission = line.fee_amount
    if order.is_fba:
        commission = min(commission, round(line.revenue_amount * REFERRAL_FEE_RATE))
    return [
        _create_group("ProductCharges", _Breakdown("OurPricePrincipal", line.item_amount)),
        _create_group("Shipping", _Breakdown("ShippingPrincipal", line.shipping_amount)),
        _create_group("PromoRebates", _Breakdown("OurPriceDiscount", -line.discount_amount)),
        _create_group(
            "Tax",
            _Breakdown("OurPriceTax", line.tax_amount),
            _Breakdown("MarketplaceFacilitatorTax-Principal", -line.tax_amount),
        ),
        _create_group(
            "AmazonFees",
            _create_fee("Commission", -commission),
            _create_fee("FBAPerUnitFulfillmentFee", commission - line.fee_amount),
        ),
    ]


def _encode_refund(seller: Seller, order: Order, refund: Refund, refund_id: str) -> JsonObject:
    line = next(line for line in order.lines if line.sku == refund.sku)
    charges = _create_group("ProductCharges", _Breakdown("OurPricePrincipal", -refund.amount))
    fees = _create_group("AmazonFees", _create_fee("Commission", refund.fee_credit_amount))
    return _encode_transaction(
        seller,
        order.marketplace,
        {"ORDER_ID": order.id, "REFUND_ID": refund_id},
        [_create_group("Refunded Sales", charges), _create_group("Refunded Expenses", fees)],
        transactionId=refund_id,
        transactionType="Refund",
        transactionStatus="RELEASED",
        description="Refund",
        postedDate=format_time(refund.posted_at),
        items=[_encode_item(seller, order, line, refund.quantity, [charges, fees])],
    )


def _encode_item(
    seller: Seller, order: Order, line: OrderLine, quantity: int, breakdowns: list[_Breakdown]
) -> JsonObject:
    item = seller.get_item(order.marketplace_id, line.sku)
    return {
        "description": item.title,
        "relatedIdentifiers": [
            {
                "itemRelatedIdentifierName": "ORDER_ADJUSTMENT_ITEM_ID",
                "itemRelatedIdentifierValue": line.id,
            }
        ],
        "contexts": [
            {
                "contextType": "ProductContext",
                "asin": item.asin,
                "sku": line.sku,
                "quantityShipped": quantity,
                "fulfillmentNetwork": "AFN" if order.is_fba else "MFN",
            }
        ],
        **_encode_amounts(breakdowns, order.marketplace.currency),
    }


def _encode_transaction(
    seller: Seller,
    marketplace: Marketplace,
    identifiers: dict[str, str],
    breakdowns: list[_Breakdown],
    **fields: object,
) -> JsonObject:
    return {
        "sellingPartnerMetadata": {"sellingPartnerId": seller.id, "marketplaceId": marketplace.id},
        "marketplaceDetails": {
            "marketplaceId": marketplace.id,
            "marketplaceName": get_storefront_name(marketplace),
        },
        "relatedIdentifiers": [
            {"relatedIdentifierName": name, "relatedIdentifierValue": value}
            for name, value in identifiers.items()
        ],
        **_encode_amounts(breakdowns, marketplace.currency),
        **fields,
    }


def _encode_amounts(breakdowns: list[_Breakdown], currency: str) -> JsonObject:
    return {
        "totalAmount": _encode_currency(sum(node.amount for node in breakdowns), currency),
        "breakdowns": [_encode_breakdown(node, currency) for node in breakdowns if node.children],
    }


def _encode_breakdown(node: _Breakdown, currency: str) -> JsonObject:
    return {
        "breakdownType": node.name,
        "breakdownAmount": _encode_currency(node.amount, currency),
        "breakdowns": [_encode_breakdown(child, currency) for child in node.children],
    }


def _encode_currency(amount: int, currency: str) -> JsonObject:
    return {"currencyCode": currency, "currencyAmount": convert_to_number(amount, currency)}
