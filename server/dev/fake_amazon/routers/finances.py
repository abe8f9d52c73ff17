"""Finances API 2024-06-19."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from fastapi import APIRouter

from dev.fake_amazon.encoding import InvalidInputError, JsonObject, parse_time
from dev.fake_amazon.gateway import MIN_BOUND_AGE, Call, register_operation
from dev.fake_amazon.seller import MAX_TRANSACTION_DELAY
from dev.fake_amazon.state import RateLimit
from dev.fake_amazon.transactions import encode_account_transaction, iterate_order_transactions

router = APIRouter()

_PAGE_SIZE = 500
_MAX_WINDOW = timedelta(days=180)


@register_operation(
    router, "GET", "/finances/2024-06-19/transactions", "listTransactions", RateLimit(0.5, 10)
)
def list_transactions(call: Call) -> JsonObject:
    start = call.get_past_time("postedAfter")
    end = call.get_past_time("postedBefore") or call.now - MIN_BOUND_AGE
    if call.get_parameter("relatedIdentifierName") == "ORDER_ID":
        transactions = _iterate_for_order(call, call.require_parameter("relatedIdentifierValue"))
    elif start is None or start > end:
        raise InvalidInputError("postedAfter is required and must precede postedBefore.")
    else:
        transactions = _iterate_for_window(call, start, end)
    page = call.get_page(transactions, "nextToken", _PAGE_SIZE)
    payload: JsonObject = {"transactions": page.items}
    if page.next_token:
        payload["nextToken"] = page.next_token
    return {"payload": payload}


def _iterate_for_order(call: Call, order_id: str) -> Iterator[JsonObject]:
    if order := call.seller.find_order(order_id, call.now):
        yield from iterate_order_transactions(
            call.seller, order, call.now, lambda posted_at: posted_at <= call.now
        )


def _iterate_for_window(call: Call, start: datetime, end: datetime) -> Iterator[JsonObject]:
    """Amazon answers a window over `_MAX_WINDOW` with no transactions, not with an error."""
    if end - start > _MAX_WINDOW:
        return
    seller = call.seller
    for order in seller.iterate_candidate_orders(start, end, call.now, MAX_TRANSACTION_DELAY):
        yield from iterate_order_transactions(
            seller, order, call.now, lambda posted_at: start <= posted_at < end
        )
    for transaction in seller.iterate_account_transactions(start, end):
        yield encode_account_transaction(seller, transaction)
    for raw_transaction in seller.raw_transactions:
        if start <= parse_time(raw_transaction["postedDate"]) < end:
            yield raw_transaction
