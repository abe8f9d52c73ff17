"""Statements of June and July, and account transactions that posted on 7 July."""

from datetime import date
from uuid import uuid4

from tallyport.models.finances import AccountTransaction
from tests.factories import US

RANGE = {"currency": "USD", "start_date": "2026-06-01", "end_date": "2026-08-01"}


def fetch_statement(owner, **parameters):
    return owner.client.get("/profit-and-loss", params=RANGE | parameters).json()


def get_lines(statement):
    lines = statement["order_lines"] + statement["account_lines"]
    return {line["name"]: line["amount"] for line in lines if line["amount"]}


def add_account_transaction(owner, category, amount, marketplace=US, **fields):
    store = owner.add_store(marketplace)
    with owner.write() as session:
        session.add(
            AccountTransaction(
                organization_id=owner.organization_id,
                store_id=store.id,
                transaction_id=uuid4().hex,
                posted_date=date(2026, 7, 7),
                category=category,
                amount=amount,
                **{"marketplace_id": marketplace.id, "currency": marketplace.currency, **fields},
            )
        )
