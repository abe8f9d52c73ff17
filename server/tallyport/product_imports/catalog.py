"""An organization's products, listings, costs and suppliers, indexed for an import."""

import unicodedata
from collections import defaultdict
from collections.abc import Mapping
from functools import cached_property
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.models.products import Listing, Product
from tallyport.models.suppliers import Supplier
from tallyport.product_imports.changes import FieldKey, FieldValue
from tallyport.product_imports.columns import ImportField
from tallyport.product_imports.problems import ProblemCode, RowError
from tallyport.products.costs import get_latest_cost, load_cost_histories
from tallyport.products.limits import are_price_limits_valid
from tallyport.tabular.csv_writer import unescape_text
from tallyport.tabular.errors import TableErrorCode
from tallyport.tabular.table import is_rounded_identifier

PRICE_LIMIT_FIELDS = (ImportField.MIN_PRICE, ImportField.MAX_PRICE)

_ATTRIBUTE_NAMES = {ImportField.SUPPLIER: "supplier_id"}


def _normalize_sku(sku: str) -> str:
    """Remove what typing or a spreadsheet changes: case, spacing, Unicode form, leading zeros."""
    text = " ".join(unicodedata.normalize("NFKC", sku).split())
    return text.lstrip("0") if text.isdecimal() else text.casefold()


class Catalog:
    def __init__(self, session: Session, organization_id: int) -> None:
        products = session.scalars(select(Product).filter_by(organization_id=organization_id))
        self.products = {product.id: product for product in products}
        self.listings: dict[int, dict[str, Listing]] = defaultdict(dict)
        for listing in session.scalars(select(Listing).filter_by(organization_id=organization_id)):
            self.listings[listing.product_id][listing.marketplace_id] = listing
        self.cost_histories = load_cost_histories(session, organization_id)
        suppliers = session.scalars(select(Supplier).filter_by(organization_id=organization_id))
        self.suppliers: dict[UUID, Supplier] = {supplier.id: supplier for supplier in suppliers}

    @cached_property
    def _products_by_normalized_sku(self) -> dict[str, list[Product]]:
        products = defaultdict(list)
        for product in self.products.values():
            products[_normalize_sku(product.sku)].append(product)
        return products

    def find_products(self, cell: str) -> list[Product]:
        """Return the products, one for each store, whose SKU `cell` names.

        An exact spelling wins. Another spelling is accepted when it fits only one SKU.
        """
        if not cell:
            raise RowError(TableErrorCode.MISSING_VALUE)
        for sku in (unescape_text(cell), cell, cell.removeprefix("'")):
            candidates = self._products_by_normalized_sku.get(_normalize_sku(sku), [])
            if exact_matches := [product for product in candidates if product.sku == sku]:
                return exact_matches
            if len({product.sku for product in candidates}) > 1:
                raise RowError(ProblemCode.AMBIGUOUS_SKU)
            if candidates:
                return candidates
        if is_rounded_identifier(cell):
            raise RowError(TableErrorCode.DAMAGED_IDENTIFIER)
        raise RowError(ProblemCode.UNKNOWN_SKU)

    def has_sku(self, sku: str) -> bool:
        return any(product.sku == sku for product in self.products.values())

    def has_record(self, key: FieldKey) -> bool:
        if key.field in PRICE_LIMIT_FIELDS:
            return key.scope in self.listings[key.product_id]
        return key.product_id in self.products

    def get_value(self, key: FieldKey) -> FieldValue:
        if key.field is ImportField.UNIT_COST:
            return get_latest_cost(self.cost_histories.get((key.product_id, key.scope), {}))
        value: FieldValue = getattr(
            self._get_record(key), _ATTRIBUTE_NAMES.get(key.field, key.field)
        )
        return value

    def set_value(self, key: FieldKey, value: FieldValue) -> None:
        """Set any value but a cost, which is a dated history."""
        setattr(self._get_record(key), _ATTRIBUTE_NAMES.get(key.field, key.field), value)

    def violates_price_limits(self, key: FieldKey, values: Mapping[FieldKey, FieldValue]) -> bool:
        """Return whether `key` is a price limit whose listing would be invalid with `values`."""
        if key.field not in PRICE_LIMIT_FIELDS:
            return False
        listing = self.listings[key.product_id][key.scope]
        min_price = values.get(key._replace(field=ImportField.MIN_PRICE), listing.min_price)
        max_price = values.get(key._replace(field=ImportField.MAX_PRICE), listing.max_price)
        assert not isinstance(min_price, UUID)
        assert not isinstance(max_price, UUID)
        return not are_price_limits_valid(
            min_price, max_price, is_repricing_on=listing.is_repricing_on
        )

    def _get_record(self, key: FieldKey) -> Product | Listing:
        if key.field in PRICE_LIMIT_FIELDS:
            return self.listings[key.product_id][key.scope]
        return self.products[key.product_id]
