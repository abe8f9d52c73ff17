"""Stock records and sales histories, dated relative to the test clock's day."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from typing import Any

from tallyport.enums import Channel
from tallyport.marketplaces import Marketplace, get_inventory_pool
from tallyport.models.inventory import StockLevel, StockoutPeriod
from tallyport.models.products import Product
from tallyport.models.suppliers import PurchasePlan, PurchasePlanLine, PurchasePlanStatus
from tests.factories import US, Account, Line

TODAY = date(2026, 7, 15)


def get_date(day_offset: int) -> date:
    return TODAY + timedelta(days=day_offset)


def set_stock(
    account: Account,
    product: Product,
    available: int,
    inbound: int = 0,
    channel: Channel = Channel.FBA,
    marketplace: Marketplace = US,
) -> None:
    with account.write() as session:
        session.merge(
            StockLevel(
                product_id=product.id,
                pool=get_inventory_pool(marketplace.id, channel),
                organization_id=account.organization_id,
                channel=channel,
                available=available,
                inbound=inbound,
                taken_at=account.services.clock.get_time(),
            )
        )


def add_sales(
    account: Account,
    product: Product,
    day_offsets: Iterable[int],
    quantity: int = 3,
    unit_price: int = 2000,
    channel: Channel = Channel.FBA,
    **order_fields: Any,
) -> None:
    for day_offset in day_offsets:
        account.add_order(
            Line(product, quantity, quantity * unit_price, channel=channel),
            purchased_at=datetime.combine(get_date(day_offset), time(15), UTC),
            **order_fields,
        )


def add_stockout(
    account: Account, product: Product, start_offset: int, end_offset: int | None = None
) -> None:
    with account.write() as session:
        session.add(
            StockoutPeriod(
                product_id=product.id,
                pool=US.id,
                organization_id=account.organization_id,
                start_date=get_date(start_offset),
                end_date=None if end_offset is None else get_date(end_offset),
            )
        )


def add_plan(
    account: Account,
    product: Product,
    status: PurchasePlanStatus,
    quantity: int,
    arrival_offset: int = 16,
    pool: str = US.id,
) -> None:
    tenant = {"organization_id": account.organization_id}
    plan = PurchasePlan(
        currency="USD",
        status=status,
        created_at=account.services.clock.get_time(),
        expected_arrival_date=get_date(arrival_offset),
        **tenant,
    )
    with account.write() as session:
        session.add(plan)
        session.flush()
        line = {"product_id": product.id, "pool": pool, "quantity": quantity}
        session.add(PurchasePlanLine(plan_id=plan.id, **line, **tenant))


def add_stocked_product(
    account: Account, available: int, sold_unit_count: int = 90, **product_fields: Any
) -> Product:
    """Add a SKU with 10 production and 6 lead days that sold `sold_unit_count` yesterday."""
    product = account.add_product(**{"production_days": 10, "lead_days": 6, **product_fields})
    set_stock(account, product, available)
    if sold_unit_count:
        add_sales(account, product, [-1], quantity=sold_unit_count)
    return product


def list_paged_items(account: Account, path: str, **params: Any) -> list[Any]:
    """Return every item of `path`, requested one item per page."""
    page = get_json(account, path, limit=1, **params)
    items = list(page["items"])
    while page["next_cursor"]:
        page = get_json(account, path, limit=1, cursor=page["next_cursor"], **params)
        items += page["items"]
    return items


def get_json(account: Account, path: str, **params: Any) -> Any:
    response = account.client.get(path, params=params)
    assert response.status_code == 200, response.text
    return response.json()
