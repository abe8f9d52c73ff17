"""Applies generated operations through the real writers, and recomputes totals without SQL."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import uuid4

from hypothesis import strategies as st
from sqlalchemy import select

from tallyport.amazon.finances import TransactionItem, TransactionRecord
from tallyport.amazon.records import LineAmounts, OrderLineRecord, OrderRecord, ShipmentRecord
from tallyport.enums import AccountTransactionCategory, Channel, OrderStatus, OrderTransactionType
from tallyport.models.finances import OrderTransaction
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.products import ProductCost
from tallyport.products.costs import CostEdit, apply_cost_edits
from tallyport.store_sync.order_writer import write_orders
from tallyport.store_sync.shipment_writer import write_shipments
from tallyport.store_sync.transaction_writer import write_transactions
from tests.analytics.queries import NOW
from tests.factories import CANADA, US, Account

BRANDS_BY_SKU = {"A": "Oak", "B": "Oak", "C": None}
MEASURE_NAMES = ("revenue_amount", "unit_count", "order_count", "refund_amount", "profit_amount")

_skus = st.sampled_from(list(BRANDS_BY_SKU))
_order_ids = st.integers(1, 4).map(lambda number: f"111-0000000-{number:07d}")
_times = st.integers(0, 15 * 24).map(lambda hours: NOW - timedelta(hours=hours))
_amounts = st.integers(0, 9999)
_lines = st.builds(
    OrderLineRecord,
    sku=_skus,
    quantity=st.integers(1, 4),
    amounts=st.one_of(
        *[_amounts.map(lambda amount: LineAmounts(amount, amount, 0))] * 3, st.none()
    ),
    is_canceled=st.sampled_from([False] * 7 + [True]),
)
_orders = st.builds(
    OrderRecord,
    marketplace_id=st.sampled_from([US.id] * 4 + [CANADA.id]),
    amazon_order_id=_order_ids,
    purchased_at=_times,
    updated_at=_times,
    channel=st.sampled_from(Channel),
    status=st.sampled_from([OrderStatus.SHIPPED] * 4 + [OrderStatus.PENDING, OrderStatus.CANCELED]),
    lines=st.lists(_lines, min_size=1, max_size=3),
    is_multi_channel=st.sampled_from([False] * 9 + [True]),
)
_imports = st.tuples(st.just("import_orders"), st.lists(_orders, min_size=1, max_size=4))
_transactions = st.tuples(
    st.just("post_transaction"),
    st.sampled_from(OrderTransactionType),
    _order_ids,
    st.lists(_skus, min_size=1, unique=True),
    _times,
    _amounts,
)
_cost_edits = st.tuples(
    st.just("edit_cost"), _skus, st.none() | _amounts, st.none() | _times.map(US.get_local_date)
)
_buyers = st.tuples(st.just("add_buyer"), _order_ids, st.sampled_from(["a", "b"]))
operation_lists = st.lists(
    st.one_of(_imports, _transactions, _cost_edits, _buyers), min_size=6, max_size=12
)


@dataclass
class GeneratedStore:
    account: Account
    product_ids: dict[str, int] = field(init=False)

    def __post_init__(self) -> None:
        self.account.add_store(CANADA)
        self.store = self.account.add_store(US)
        self.product_ids = {
            sku: self.account.add_product(sku, brand=brand, unit_cost=300 if brand else None).id
            for sku, brand in BRANDS_BY_SKU.items()
        }

    def apply_operation(self, operation: tuple) -> None:
        name, *arguments = operation
        with self.account.write() as session:
            getattr(self, name)(session, *arguments)

    def import_orders(self, session, orders):
        write_orders(session, self.store, orders)

    def add_buyer(self, session, order_id, name):
        shipment = ShipmentRecord(order_id, None, None, f"{name}@example.com")
        write_shipments(session, self.store, [shipment])

    def edit_cost(self, session, sku, unit_cost, effective_date):
        edit = CostEdit(self.product_ids[sku], "USD", unit_cost, effective_date=effective_date)
        apply_cost_edits(session, self.account.organization_id, [edit])

    def post_transaction(self, session, transaction_type, order_id, skus, posted_at, amount):
        signed_amount = -amount if transaction_type == OrderTransactionType.REFUND else amount
        fees = {"Commission": signed_amount // 7}
        transaction_id = uuid4().hex
        transaction = TransactionRecord(
            transaction_id=transaction_id,
            posted_at=posted_at,
            marketplace_id=US.id,
            currency="USD",
            total_amount=signed_amount,
            amazon_order_id=order_id,
            order_transaction_type=transaction_type,
            category=AccountTransactionCategory.OTHER,
            items=[TransactionItem(sku, 1, fees, signed_amount) for sku in skus],
            is_deferred=False,
            counterpart_id=None,
            pair_key=transaction_id,
        )
        write_transactions(session, self.store, [US, CANADA], [transaction])

    def recompute_totals(self) -> dict[tuple, Counter[str]]:
        """Return the measures by date, marketplace, channel and product, from the stored rows."""
        with self.account.services.database.read() as session:
            orders, lines, transactions, costs = (
                session.scalars(
                    select(model).filter_by(organization_id=self.account.organization_id)
                ).all()
                for model in (Order, OrderLine, OrderTransaction, ProductCost)
            )
        amazon_order_ids = {order.id: order.amazon_order_id for order in orders}
        totals: dict[tuple, Counter[str]] = defaultdict(Counter)
        for line in lines:
            if line.kind == LineKind.SALE:
                line_transactions = [
                    entry
                    for entry in transactions
                    if entry.amazon_order_id == amazon_order_ids[line.order_id]
                    and entry.product_id == line.product_id
                ]
                _add_line(totals, line, line_transactions, costs)
        return totals


def _add_line(totals, line, transactions, costs) -> None:
    refunds = [entry for entry in transactions if entry.type == OrderTransactionType.REFUND]
    fee = _compute_fee(line, [entry for entry in transactions if entry not in refunds])
    unit_cost = _find_unit_cost(costs, line, line.purchase_date)
    is_covered = None not in (fee, unit_cost, line.revenue_amount)
    dimensions = (line.marketplace_id, line.channel, line.product_id)
    totals[line.purchase_date, *dimensions].update(
        revenue_amount=line.revenue_amount or 0,
        unit_count=line.quantity,
        order_count=int(line.line_index == 0),
        profit_amount=line.revenue_amount - fee - unit_cost * line.quantity if is_covered else 0,
    )
    for refund in refunds:
        totals[refund.posted_date, *dimensions].update(
            refund_amount=refund.refund_amount,
            profit_amount=-refund.refund_amount - refund.fee_amount if is_covered else 0,
        )


def _compute_fee(line, shipments) -> int | None:
    if not shipments:
        return line.estimated_fee_amount
    posted_fee = sum(entry.fee_amount for entry in shipments)
    posted_quantity = sum(entry.quantity for entry in shipments)
    return posted_fee + posted_fee * max(line.quantity - posted_quantity, 0) // posted_quantity


def _find_unit_cost(costs, line, on_date: date) -> int | None:
    dated_costs = [
        (cost.effective_date, cost.unit_cost)
        for cost in costs
        if (cost.product_id, cost.currency) == (line.product_id, line.currency)
        and cost.effective_date <= on_date
    ]
    return max(dated_costs)[1] if dated_costs else None
