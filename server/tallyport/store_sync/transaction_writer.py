"""Stores posted fees, refunds and account-level amounts."""

import re
from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tallyport.amazon.finances import TransactionItem, TransactionRecord
from tallyport.amazon.records import ListingRecord
from tallyport.enums import AccountTransactionCategory, OrderTransactionType
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace
from tallyport.models.finances import AccountTransaction, OrderTransaction
from tallyport.models.sql import build_upsert, get_table
from tallyport.models.stores import Store
from tallyport.rollups.rebuild import find_order_dates, rebuild_daily_totals
from tallyport.store_sync.deferred_pairs import record_pairings
from tallyport.store_sync.fee_writer import PostedFee, write_posted_unit_fees
from tallyport.store_sync.product_writer import add_products

_AMAZON_ORDER_ID = re.compile(r"\d{3}-\d{7}-\d{7}")
_CHANGE_COLUMNS = (
    OrderTransaction.product_id,
    OrderTransaction.amazon_order_id,
    OrderTransaction.type,
    OrderTransaction.posted_date,
)


def write_transactions(
    session: Session,
    store: Store,
    marketplaces: Sequence[Marketplace],
    transactions: Sequence[TransactionRecord],
) -> None:
    """Write one page of `transactions`. A stored transaction's amounts never change."""
    if not transactions:
        return
    repeated_ids = record_pairings(session, store, transactions)
    changes = _delete_transactions(session, store, repeated_ids)
    order_rows: list[dict[str, Any]] = []
    account_rows: list[dict[str, Any]] = []
    posted_fees: list[PostedFee] = []
    skus = {sku for transaction in transactions for sku in _group_line_items(transaction)}
    product_ids = add_products(session, store, [ListingRecord(sku) for sku in skus])
    for transaction in transactions:
        if transaction.transaction_id in repeated_ids:
            continue
        marketplace = _select_marketplace(transaction, marketplaces)
        shared_values = {
            "store_id": store.id,
            "organization_id": store.organization_id,
            "transaction_id": transaction.transaction_id,
            "posted_date": marketplace.get_local_date(transaction.posted_at),
        }
        line_items = _group_line_items(transaction)
        order_rows += [
            shared_values
            | _build_order_values(transaction, items, marketplace)
            | {"product_id": product_ids[sku]}
            for sku, items in line_items.items()
        ]
        posted_fees += [
            PostedFee(marketplace, product_ids[sku], transaction.posted_at, item)
            for sku, items in line_items.items()
            for item in items
            if transaction.order_transaction_type == OrderTransactionType.SHIPMENT
        ]
        if amount := _get_account_amount(transaction, has_line_items=bool(line_items)):
            account_rows.append(
                shared_values
                | {
                    "marketplace_id": marketplace.id,
                    "currency": transaction.currency or marketplace.currency,
                    "category": transaction.category,
                    "amount": amount,
                }
            )
    if account_rows:
        upsert = build_upsert(session, AccountTransaction).on_conflict_do_nothing()
        session.execute(upsert, account_rows)
    if order_rows:
        upsert = build_upsert(session, OrderTransaction).on_conflict_do_nothing()
        changes += session.execute(upsert.returning(*_CHANGE_COLUMNS), order_rows).all()
    write_posted_unit_fees(session, store, posted_fees)
    _rebuild_changed_days(session, store, changes)


def _select_marketplace(
    transaction: TransactionRecord, marketplaces: Sequence[Marketplace]
) -> Marketplace:
    """Prefer a marketplace with the transaction's currency, since statements filter on both."""
    named = MARKETPLACES_BY_ID.get(transaction.marketplace_id or "")
    candidates = [named, *marketplaces] if named else marketplaces
    matches = (entry for entry in candidates if entry.currency == transaction.currency)
    return next(matches, candidates[0])


def _has_amazon_order(transaction: TransactionRecord) -> bool:
    """The order id can also be empty, or name an inbound shipment or a multi-channel order."""
    return _AMAZON_ORDER_ID.fullmatch(transaction.amazon_order_id or "") is not None


def _group_line_items(transaction: TransactionRecord) -> dict[str, list[TransactionItem]]:
    """Return the items that belong to an order line, by SKU."""
    is_line_fee = transaction.category == AccountTransactionCategory.OTHER and all(
        item.fee_amounts for item in transaction.items
    )
    items_by_sku: dict[str, list[TransactionItem]] = defaultdict(list)
    if _has_amazon_order(transaction) and (transaction.order_transaction_type or is_line_fee):
        for item in transaction.items:
            if item.sku:
                items_by_sku[item.sku].append(item)
    return items_by_sku


def _get_account_amount(transaction: TransactionRecord, *, has_line_items: bool) -> int:
    is_sale_or_refund = transaction.order_transaction_type and _has_amazon_order(transaction)
    if not is_sale_or_refund and not has_line_items:
        return transaction.total_amount
    # The orders already count the revenue, so only the fees of items without a SKU remain.
    return -sum(sum(item.fee_amounts.values()) for item in transaction.items if not item.sku)


def _build_order_values(
    transaction: TransactionRecord, items: list[TransactionItem], marketplace: Marketplace
) -> dict[str, Any]:
    fees = [fee for item in items for fee in item.fee_amounts.items()]
    transaction_type = transaction.order_transaction_type
    is_refund = transaction_type == OrderTransactionType.REFUND
    return {
        "amazon_order_id": transaction.amazon_order_id,
        "type": transaction_type or OrderTransactionType.SHIPMENT,
        "posted_at": transaction.posted_at,
        "posted_minute": marketplace.get_local_minute(transaction.posted_at),
        "quantity": sum(item.quantity for item in items) if transaction_type else 0,
        "fee_amount": sum(amount for _, amount in fees),
        "commission_amount": sum(amount for name, amount in fees if "Commission" in name),
        "fulfillment_fee_amount": sum(amount for name, amount in fees if name.startswith("FBA")),
        "refund_amount": -sum(item.revenue_amount for item in items) if is_refund else 0,
    }


def _delete_transactions(
    session: Session, store: Store, transaction_ids: Collection[str]
) -> list[Any]:
    """Remove the repetitions that were stored before their deferred original was read."""
    if not transaction_ids:
        return []
    session.execute(
        delete(get_table(AccountTransaction)).where(
            AccountTransaction.store_id == store.id,
            AccountTransaction.transaction_id.in_(transaction_ids),
        )
    )
    statement = delete(get_table(OrderTransaction)).where(
        OrderTransaction.store_id == store.id, OrderTransaction.transaction_id.in_(transaction_ids)
    )
    return list(session.execute(statement.returning(*_CHANGE_COLUMNS)))


def _rebuild_changed_days(session: Session, store: Store, changes: Sequence[Any]) -> None:
    if not changes:
        return
    dates = find_order_dates(session, store.id, {change.amazon_order_id for change in changes})
    # A deleted refund no longer shows among its order's dates.
    dates |= {
        change.posted_date for change in changes if change.type == OrderTransactionType.REFUND
    }
    product_ids = {change.product_id for change in changes}
    rebuild_daily_totals(session, store.organization_id, dates=dates, product_ids=product_ids)
