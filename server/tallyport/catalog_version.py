"""The version of an organization's products and stock, which changes less often than its orders.

Writes are detected from the executed statements, so no writer has to declare them.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Delete, UpdateBase, bindparam, event, select, update
from sqlalchemy.orm import Session

from tallyport.models.accounts import Organization
from tallyport.models.inventory import LocationStock, RemovedStock, StockLevel, StockoutPeriod
from tallyport.models.products import Listing, Product, ProductCost
from tallyport.models.stores import Store
from tallyport.models.suppliers import PurchasePlan, PurchasePlanLine, Supplier

_CATALOG_TABLE_NAMES = frozenset(
    model.__tablename__
    for model in (
        Product,
        Listing,
        ProductCost,
        StockLevel,
        RemovedStock,
        LocationStock,
        StockoutPeriod,
        Supplier,
        PurchasePlan,
        PurchasePlanLine,
    )
)
_CATALOG_VERSION = select(Organization.catalog_version).filter_by(id=bindparam("id"))


def read_catalog_version(session: Session, organization_id: int) -> int:
    return session.connection().execute(_CATALOG_VERSION, {"id": organization_id}).scalar_one()


@contextmanager
def track_catalog_changes(session: Session, organization_id: int) -> Iterator[None]:
    """Increment `catalog_version` if `session` writes to a catalog table inside the block."""
    has_changed = False

    def inspect_statement(_connection: object, statement: object, *_: object) -> None:
        nonlocal has_changed
        has_changed = has_changed or _is_catalog_change(statement)

    event.listen(session.connection(), "after_execute", inspect_statement)
    yield
    session.flush()
    if has_changed:
        session.execute(
            update(Organization)
            .where(Organization.id == organization_id)
            .values(catalog_version=Organization.catalog_version + 1)
        )


def _is_catalog_change(statement: object) -> bool:
    if not isinstance(statement, UpdateBase):
        return False
    table_name = statement.table.description
    # Deleting a store cascades to its products.
    is_store_deletion = isinstance(statement, Delete) and table_name == Store.__tablename__
    return is_store_deletion or table_name in _CATALOG_TABLE_NAMES
