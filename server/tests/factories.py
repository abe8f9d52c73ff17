"""Test records, written directly to the database with their rollups."""

from contextlib import AbstractContextManager
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import count
from typing import Any
from uuid import UUID, uuid4

from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tallyport.auth.sessions import create_session_token
from tallyport.auth.users import get_or_create_user
from tallyport.enums import Channel, OrderStatus, OrderTransactionType
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace
from tallyport.models.accounts import Membership, Organization, Role, Tier
from tallyport.models.finances import OrderTransaction
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.products import EARLIEST_COST_DATE, Listing, Product, ProductCost
from tallyport.models.stores import Store, StoreMarketplace, StoreStatus
from tallyport.rollups.rebuild import find_order_dates, rebuild_daily_totals
from tallyport.services import Services

US = MARKETPLACES_BY_ID["ATVPDKIKX0DER"]
CANADA = MARKETPLACES_BY_ID["A2EUQ1WTGCTBG2"]
UK = MARKETPLACES_BY_ID["A1F83G8C2ARO7P"]
GERMANY = MARKETPLACES_BY_ID["A1PA6795UKMFR9"]
FRANCE = MARKETPLACES_BY_ID["A13V1IB3VIYZZH"]

_sequence = count(1)


@dataclass
class Line:
    """An order line. `amount` is its sales and its revenue; fees are line totals."""

    product: Product
    quantity: int = 1
    amount: int | None = 2000
    posted_fee: int | None = None
    estimated_fee: int | None = None
    channel: Channel = Channel.FBA


@dataclass
class Account:
    app: FastAPI
    user_id: UUID
    email: str
    organization_id: int
    token: str

    @property
    def services(self) -> Services:
        return self.app.state.services

    @property
    def client(self) -> TestClient:
        return TestClient(self.app, headers={"Authorization": f"Bearer {self.token}"})

    def write(self) -> AbstractContextManager[Session]:
        return self.services.database.write_organization(self.organization_id)

    def add_member(self, role: Role) -> "Account":
        member = create_account(self.app, Tier.NONE)
        with self.write() as session:
            session.execute(delete(Organization).where(Organization.id == member.organization_id))
            session.add(
                Membership(
                    organization_id=self.organization_id,
                    user_id=member.user_id,
                    role=role,
                    created_at=self.services.clock.get_time(),
                )
            )
        member.organization_id = self.organization_id
        return member

    def add_store(self, marketplace: Marketplace = US) -> Store:
        """Return the region's active store, selling in `marketplace` with two years of history."""
        now = self.services.clock.get_time()
        with self.write() as session:
            store = session.scalar(
                select(Store).filter_by(
                    organization_id=self.organization_id, region=marketplace.region
                )
            ) or Store(
                organization_id=self.organization_id,
                region=marketplace.region,
                status=StoreStatus.ACTIVE,
                created_at=now,
                last_sync_at=now,
            )
            session.add(store)
            session.flush()
            if session.get(StoreMarketplace, (self.organization_id, marketplace.id)) is None:
                session.add(
                    StoreMarketplace(
                        organization_id=self.organization_id,
                        marketplace_id=marketplace.id,
                        store_id=store.id,
                        history_start_date=marketplace.get_local_date(now) - timedelta(days=730),
                        orders_covered_until=now,
                    )
                )
        return store

    def add_product(
        self,
        sku: str | None = None,
        *,
        unit_cost: int | None = None,
        price: int = 2000,
        marketplace: Marketplace = US,
        **product_fields: Any,
    ) -> Product:
        sku = sku or f"SKU-{next(_sequence)}"
        tenant = {"organization_id": self.organization_id}
        store = self.add_store(marketplace)
        product = Product(store_id=store.id, sku=sku, **{"title": sku, **product_fields}, **tenant)
        with self.write() as session:
            session.add(product)
            session.flush()
            priced = {"product_id": product.id, "currency": marketplace.currency, **tenant}
            session.add(
                Listing(marketplace_id=marketplace.id, channel=Channel.FBA, price=price, **priced)
            )
            if unit_cost is not None:
                session.add(
                    ProductCost(effective_date=EARLIEST_COST_DATE, unit_cost=unit_cost, **priced)
                )
        return product

    def add_order(
        self,
        *lines: Line,
        purchased_at: datetime | None = None,
        marketplace: Marketplace = US,
        status: OrderStatus = OrderStatus.SHIPPED,
        **order_fields: Any,
    ) -> Order:
        purchased_at = purchased_at or self.services.clock.get_time() - timedelta(minutes=5)
        order = Order(
            organization_id=self.organization_id,
            store_id=self.add_store(marketplace).id,
            marketplace_id=marketplace.id,
            purchased_at=purchased_at,
            updated_at=purchased_at,
            channel=lines[0].channel,
            status=status,
            **{"amazon_order_id": f"111-0000000-{next(_sequence):07d}", **order_fields},
        )
        with self.write() as session:
            session.add(order)
            session.flush()
            for line_index, line in enumerate(lines):
                session.add(_build_line(order, line, line_index))
                if line.posted_fee is not None:
                    session.add(
                        _build_transaction(
                            order, line.product, purchased_at, line.quantity, line.posted_fee
                        )
                    )
            self._rebuild_totals(session, order)
        return order

    def add_refund(
        self,
        order: Order,
        product: Product,
        amount: int,
        *,
        fee_credit: int = 0,
        quantity: int = 1,
        posted_at: datetime | None = None,
    ) -> None:
        posted_at = posted_at or self.services.clock.get_time() - timedelta(minutes=1)
        refund = _build_transaction(order, product, posted_at, quantity, -fee_credit)
        refund.type = OrderTransactionType.REFUND
        refund.refund_amount = amount
        with self.write() as session:
            session.add(refund)
            self._rebuild_totals(session, order)

    def _rebuild_totals(self, session: Session, order: Order) -> None:
        dates: set[date] = find_order_dates(session, order.store_id, [order.amazon_order_id])
        rebuild_daily_totals(session, self.organization_id, dates=dates)


def create_account(app: FastAPI, tier: Tier) -> Account:
    services: Services = app.state.services
    with services.database.write() as session:
        email = f"user{next(_sequence)}@example.com"
        user = get_or_create_user(session, email, services.clock.get_time())
        organization = session.get_one(Organization, user.default_organization_id)
        organization.granted_tier = tier
        token = create_session_token(services, session, user.id)
    return Account(app, user.id, email, organization.id, token)


def _build_line(order: Order, line: Line, line_index: int) -> OrderLine:
    marketplace = MARKETPLACES_BY_ID[order.marketplace_id]
    kind = LineKind.MULTI_CHANNEL if order.is_multi_channel else LineKind.SALE
    return OrderLine(
        order_id=order.id,
        product_id=line.product.id,
        kind=LineKind.CANCELED if order.status == OrderStatus.CANCELED else kind,
        organization_id=order.organization_id,
        line_index=line_index,
        marketplace_id=marketplace.id,
        currency=marketplace.currency,
        channel=line.channel,
        purchased_at=order.purchased_at,
        purchase_date=marketplace.get_local_date(order.purchased_at),
        purchase_minute=marketplace.get_local_minute(order.purchased_at),
        quantity=line.quantity,
        sales_amount=line.amount,
        revenue_amount=line.amount,
        tax_amount=0,
        estimated_fee_amount=line.estimated_fee,
    )


def _build_transaction(
    order: Order, product: Product, posted_at: datetime, quantity: int, fee_amount: int
) -> OrderTransaction:
    marketplace = MARKETPLACES_BY_ID[order.marketplace_id]
    return OrderTransaction(
        store_id=order.store_id,
        transaction_id=uuid4().hex,
        product_id=product.id,
        organization_id=order.organization_id,
        amazon_order_id=order.amazon_order_id,
        type=OrderTransactionType.SHIPMENT,
        posted_at=posted_at,
        posted_date=marketplace.get_local_date(posted_at),
        posted_minute=marketplace.get_local_minute(posted_at),
        quantity=quantity,
        fee_amount=fee_amount,
        commission_amount=fee_amount,
    )
