"""Finances API 2024-06-19."""

import hashlib
from collections import Counter
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from pydantic import AwareDatetime

from tallyport.amazon.client import SellerClient
from tallyport.amazon.paging import Page
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import CamelCaseModel
from tallyport.enums import AccountTransactionCategory, OrderTransactionType
from tallyport.money import convert_to_minor_units

_LIST_TRANSACTIONS = Operation("listTransactions", 0.5, 10)
_ORDER_TRANSACTION_TYPES = {
    "Shipment": OrderTransactionType.SHIPMENT,
    "Refund": OrderTransactionType.REFUND,
    "ChargebackRefund": OrderTransactionType.REFUND,
    "GuaranteeClaimRefund": OrderTransactionType.REFUND,
}
_BALANCE_MOVEMENT_KEYWORDS = ("transfer", "disbursement", "reserve", "debtrecovery", "loan")
"""Such transactions move the seller's own money, and are neither income nor cost."""
_CATEGORY_KEYWORDS = {
    "reimbursement": AccountTransactionCategory.REIMBURSEMENT,
    "productads": AccountTransactionCategory.ADVERTISING,
    "advertising": AccountTransactionCategory.ADVERTISING,
    "storage": AccountTransactionCategory.STORAGE,
    "subscription": AccountTransactionCategory.SUBSCRIPTION,
}


@dataclass(frozen=True)
class TransactionItem:
    sku: str | None
    quantity: int
    fee_amounts: dict[str, int]
    """Fees by Amazon's fee type. A charge is positive and a credit is negative."""
    revenue_amount: int
    """The buyer's payment without tax. It is negative in a refund."""


@dataclass(frozen=True)
class TransactionRecord:
    transaction_id: str
    posted_at: datetime
    marketplace_id: str | None
    currency: str
    total_amount: int
    """Positive when the money goes to the seller."""
    amazon_order_id: str | None
    order_transaction_type: OrderTransactionType | None
    """None unless this is a sale or a refund."""
    category: AccountTransactionCategory
    items: list[TransactionItem]
    is_deferred: bool
    """True for the original of a deferred pair, whose amount a released transaction repeats."""
    counterpart_id: str | None
    """The other transaction of the deferred pair, where Amazon links them."""
    pair_key: str
    """Equal for both transactions of a deferred pair."""


class _Currency(CamelCaseModel):
    currency_code: str = ""
    currency_amount: Decimal = Decimal(0)

    @property
    def minor_units(self) -> int:
        return convert_to_minor_units(self.currency_amount, self.currency_code)


class _Breakdown(CamelCaseModel):
    breakdown_type: str = ""
    breakdown_amount: _Currency = _Currency()
    breakdowns: "list[_Breakdown] | None" = None


class _Context(CamelCaseModel):
    sku: str | None = None
    quantity_shipped: int | None = None


class _Item(CamelCaseModel):
    breakdowns: list[_Breakdown] | None = None
    contexts: list[_Context] | None = None


class _Identifier(CamelCaseModel):
    related_identifier_name: str = ""
    related_identifier_value: str | None = None


class _MarketplaceReference(CamelCaseModel):
    marketplace_id: str | None = None


class _Transaction(CamelCaseModel):
    transaction_id: str
    posted_date: AwareDatetime
    transaction_type: str = ""
    transaction_status: str = ""
    description: str | None = None
    total_amount: _Currency = _Currency()
    marketplace_details: _MarketplaceReference | None = None
    selling_partner_metadata: _MarketplaceReference | None = None
    related_identifiers: list[_Identifier] | None = None
    items: list[_Item] | None = None
    breakdowns: list[_Breakdown] | _Breakdown | None = None
    """The model declares a list, and its example wraps the list in an object."""


class _Payload(CamelCaseModel):
    transactions: tuple[_Transaction, ...] = ()
    next_token: str | None = None


class _ListTransactionsResponse(CamelCaseModel):
    payload: _Payload


def list_transactions(
    client: SellerClient, posted_after: datetime, posted_before: datetime, next_token: str | None
) -> Page[TransactionRecord]:
    """Return one page for all marketplaces, since a marketplace filter omits US FBM orders.

    The window must not exceed 180 days: Amazon answers a longer one with an empty page.
    """
    payload = client.call_operation(
        _LIST_TRANSACTIONS,
        "GET",
        "/finances/2024-06-19/transactions",
        _ListTransactionsResponse,
        query={"postedAfter": posted_after, "postedBefore": posted_before, "nextToken": next_token},
    ).payload
    records = [
        _convert_transaction(transaction)
        for transaction in payload.transactions
        if not _is_balance_movement(transaction)
    ]
    return Page(records, payload.next_token)


def _is_balance_movement(transaction: _Transaction) -> bool:
    names = transaction.transaction_type
    if names == "Adjustment":
        names += transaction.description or ""
    return any(keyword in names.lower() for keyword in _BALANCE_MOVEMENT_KEYWORDS)


def _convert_transaction(transaction: _Transaction) -> TransactionRecord:
    identifiers = {
        entry.related_identifier_name: entry.related_identifier_value
        for entry in transaction.related_identifiers or []
    }
    is_deferred = transaction.transaction_status in ("DEFERRED", "DEFERRED_RELEASED")
    link_name = "RELEASE_TRANSACTION_ID" if is_deferred else "DEFERRED_TRANSACTION_ID"
    marketplace = transaction.marketplace_details or transaction.selling_partner_metadata
    total_amount = transaction.total_amount.minor_units
    pair_fields = [
        transaction.transaction_type,
        total_amount,
        *(identifiers.get(name) for name in ("ORDER_ID", "SHIPMENT_ID", "REFUND_ID")),
    ]
    return TransactionRecord(
        transaction_id=transaction.transaction_id,
        posted_at=transaction.posted_date,
        marketplace_id=marketplace.marketplace_id if marketplace else None,
        currency=transaction.total_amount.currency_code,
        total_amount=total_amount,
        amazon_order_id=identifiers.get("ORDER_ID") or None,
        order_transaction_type=_ORDER_TRANSACTION_TYPES.get(transaction.transaction_type),
        category=_classify_transaction(transaction),
        items=[_convert_item(item) for item in transaction.items or []],
        is_deferred=is_deferred,
        counterpart_id=identifiers.get(link_name),
        pair_key=hashlib.blake2b(repr(pair_fields).encode(), digest_size=12).hexdigest(),
    )


def _classify_transaction(transaction: _Transaction) -> AccountTransactionCategory:
    if transaction.transaction_type in _ORDER_TRANSACTION_TYPES:
        return AccountTransactionCategory.OTHER
    names = [transaction.transaction_type, transaction.description or ""]
    names += _list_breakdown_types(transaction.breakdowns)
    for item in transaction.items or []:
        names += _list_breakdown_types(item.breakdowns)
    text = " ".join(names).lower()
    categories = (category for keyword, category in _CATEGORY_KEYWORDS.items() if keyword in text)
    return next(categories, AccountTransactionCategory.OTHER)


def _list_breakdown_types(breakdowns: list[_Breakdown] | _Breakdown | None) -> list[str]:
    nodes = [breakdowns] if isinstance(breakdowns, _Breakdown) else breakdowns or []
    return [
        name
        for node in nodes
        for name in (node.breakdown_type, *_list_breakdown_types(node.breakdowns))
    ]


def _convert_item(item: _Item) -> TransactionItem:
    """Read only the top-level nodes and the fee types: a parent already totals its children."""
    fee_amounts: Counter[str] = Counter()
    revenue_amount = 0
    for node in item.breakdowns or []:
        if node.breakdown_type in ("AmazonFees", "FBAFees"):
            for fee in node.breakdowns or [node]:
                fee_amounts[fee.breakdown_type] -= fee.breakdown_amount.minor_units
        elif "Tax" not in node.breakdown_type:
            revenue_amount += node.breakdown_amount.minor_units
    product = next((context for context in item.contexts or [] if context.sku), _Context())
    return TransactionItem(
        sku=product.sku,
        quantity=abs(product.quantity_shipped or 0),
        fee_amounts=dict(fee_amounts),
        revenue_amount=revenue_amount,
    )
