"""Stores customer returns with their reasons."""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.amazon.records import ReturnRecord
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace
from tallyport.models.finances import ProductReturn
from tallyport.models.orders import Order
from tallyport.models.sql import build_upsert
from tallyport.models.stores import Store
from tallyport.store_sync.product_writer import find_product_ids

_UNKNOWN_REASON = "NO_REASON_GIVEN"
_KEY_COLUMNS = ("product_id", "amazon_order_id", "return_date", "reason", "is_sellable")


def write_returns(
    session: Session,
    store: Store,
    default_marketplace: Marketplace,
    returns: Sequence[ReturnRecord],
) -> None:
    """Write `returns`, which must hold all of a report's rows for each of their orders.

    Amazon lists each returned unit in its own row, so equal rows are summed. A report whose
    window cuts a day lists fewer units, so the larger quantity wins.
    """
    product_ids = find_product_ids(session, store, {record.sku for record in returns})
    orders = session.execute(
        select(Order.amazon_order_id, Order.marketplace_id).where(
            Order.store_id == store.id,
            Order.amazon_order_id.in_({record.amazon_order_id for record in returns}),
        )
    )
    marketplaces = {order_id: MARKETPLACES_BY_ID[id_] for order_id, id_ in orders}
    quantities: Counter[tuple[object, ...]] = Counter()
    for record in returns:
        if record.sku not in product_ids:
            continue
        marketplace = marketplaces.get(record.amazon_order_id, default_marketplace)
        key = (
            product_ids[record.sku],
            record.amazon_order_id,
            marketplace.get_local_date(record.returned_at),
            record.reason or _UNKNOWN_REASON,
            record.is_sellable,
        )
        quantities[key] += record.quantity
    if not quantities:
        return
    upsert = build_upsert(session, ProductReturn)
    session.execute(
        upsert.on_conflict_do_update(
            index_elements=_KEY_COLUMNS,
            set_={"quantity": upsert.excluded.quantity},
            where=upsert.excluded.quantity > ProductReturn.quantity,
        ),
        [
            dict(zip(_KEY_COLUMNS, key, strict=True))
            | {"organization_id": store.organization_id, "store_id": store.id, "quantity": quantity}
            for key, quantity in quantities.items()
        ],
    )
