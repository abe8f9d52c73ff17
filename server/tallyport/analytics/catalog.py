"""The names and groups of an organization's products."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import QueryableAttribute

from tallyport.analytics.keyed_totals import IntArray, KeyArray
from tallyport.analytics.reader import SalesReader
from tallyport.analytics.schemas import ProductLabel, RankingDimension
from tallyport.analytics.statements import UNKNOWN_KEY
from tallyport.catalog_version import read_catalog_version
from tallyport.models.products import Product
from tallyport.models.sql import build_search_conditions
from tallyport.models.suppliers import Supplier

_MAX_FILTERED_PRODUCT_COUNT = 1000

_SEARCH_COLUMNS: dict[str, tuple[QueryableAttribute[Any], list[QueryableAttribute[Any]]]] = {
    "product": (Product.id, [Product.sku, Product.title, Product.asin]),
    "brand": (Product.brand, [Product.brand]),
    "supplier": (Supplier.id, [Supplier.name]),
}
"""The key column and the searched columns of each dimension."""


@dataclass(frozen=True)
class ProductGroups:
    """The group key of each of the ascending `product_ids`."""

    product_ids: IntArray
    group_keys: KeyArray

    def get_keys(self, product_ids: IntArray) -> KeyArray:
        return self.group_keys[np.searchsorted(self.product_ids, product_ids)]


def get_product_groups(reader: SalesReader, dimension: str) -> ProductGroups:
    """Return each product's brand, supplier id or own id, as text."""
    organization_id = reader.scope.organization_id
    column = {
        "product": Product.id,
        "brand": Product.brand,
        "supplier": Product.supplier_id,
    }[dimension]

    def load_groups() -> ProductGroups:
        statement = select(Product.id, column).filter_by(organization_id=organization_id)
        rows = reader.session.connection().execute(statement.order_by(Product.id)).all()
        return ProductGroups(
            np.array([row[0] for row in rows], dtype=np.int64),
            np.array([str(row[1] or UNKNOWN_KEY) for row in rows], dtype=np.str_),
        )

    return reader.cache.get_or_compute(
        ("product_groups", organization_id, dimension),
        read_catalog_version(reader.session, organization_id),
        load_groups,
    )


def search_group_keys(reader: SalesReader, dimension: str, search: str) -> list[str]:
    """Return the keys of the products, brands or suppliers that have every word of `search`."""
    key_column, searched_columns = _SEARCH_COLUMNS[dimension]
    statement = (
        select(key_column)
        .filter_by(organization_id=reader.scope.organization_id)
        .where(*build_search_conditions(search, *searched_columns))
        .distinct()
    )
    return [str(key) for key in reader.session.scalars(statement)]


def load_product_labels(
    reader: SalesReader, product_ids: Collection[int]
) -> dict[int, ProductLabel]:
    statement = select(
        Product.id, Product.sku, Product.title, Product.category, Product.image_url
    ).filter_by(organization_id=reader.scope.organization_id)
    if len(product_ids) <= _MAX_FILTERED_PRODUCT_COUNT:
        statement = statement.where(Product.id.in_(product_ids))
    rows = reader.session.connection().execute(statement).mappings()
    return {row["id"]: ProductLabel.model_validate(row) for row in rows}


def load_group_names(
    reader: SalesReader, dimension: RankingDimension, keys: Collection[str]
) -> dict[str, str]:
    """Return the names of brands or suppliers by key. Other dimensions have none."""
    if dimension == RankingDimension.BRAND:
        return {key: key for key in keys if key != UNKNOWN_KEY}
    if dimension == RankingDimension.SUPPLIER:
        suppliers = select(Supplier.id, Supplier.name).filter_by(
            organization_id=reader.scope.organization_id
        )
        return {str(supplier_id): name for supplier_id, name in reader.session.execute(suppliers)}
    return {}
