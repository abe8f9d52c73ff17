"""The fields that a product file can set, and the headers by which they are recognized."""

from enum import StrEnum

from tallyport.tabular.table import Column


class ImportField(StrEnum):
    SKU = "sku"
    UNIT_COST = "unit_cost"
    SUPPLIER = "supplier"
    PRODUCTION_DAYS = "production_days"
    LEAD_DAYS = "lead_days"
    CASE_SIZE = "case_size"
    MIN_PRICE = "min_price"
    MAX_PRICE = "max_price"
    CURRENCY = "currency"
    MARKETPLACE = "marketplace"


ColumnMapping = dict[ImportField, str]
"""The header text of the column that holds each field."""

AMOUNT_FIELDS = (ImportField.UNIT_COST, ImportField.MIN_PRICE, ImportField.MAX_PRICE)
COUNT_FIELDS = (ImportField.PRODUCTION_DAYS, ImportField.LEAD_DAYS, ImportField.CASE_SIZE)
NUMERIC_FIELDS = (*AMOUNT_FIELDS, *COUNT_FIELDS)
VALUE_FIELDS = (ImportField.SUPPLIER, *NUMERIC_FIELDS)

_ALIASES = {
    ImportField.SKU: ("seller sku", "msku", "merchant sku", "item sku", "product sku", "sku code"),
    ImportField.UNIT_COST: (
        "cost",
        "cogs",
        "cost per unit",
        "cost of goods",
        "cost of goods sold",
        "landed cost",
        "product cost",
        "item cost",
        "cost price",
        "buy cost",
        "purchase price",
    ),
    ImportField.SUPPLIER: ("supplier name", "vendor", "vendor name"),
    ImportField.PRODUCTION_DAYS: ("production time", "production time days", "manufacturing days"),
    ImportField.LEAD_DAYS: (
        "lead time",
        "lead time days",
        "shipping days",
        "shipping lead days",
        "shipping time",
    ),
    ImportField.CASE_SIZE: ("case pack", "units per case", "case quantity", "units per carton"),
    ImportField.MIN_PRICE: ("minimum price", "min", "minimum seller allowed price", "floor price"),
    ImportField.MAX_PRICE: (
        "maximum price",
        "max",
        "maximum seller allowed price",
        "ceiling price",
    ),
    ImportField.CURRENCY: ("currency code",),
    ImportField.MARKETPLACE: ("marketplace id",),
}


def list_recognized_columns(currency: str) -> list[Column]:
    """Return the usual headers. An amount's header may also name `currency`: `Cost (USD)`."""
    columns = []
    for field, aliases in _ALIASES.items():
        if field in AMOUNT_FIELDS:
            aliases = (*aliases, *(f"{name} {currency}" for name in (field, *aliases)))
        columns.append(Column(field, aliases, is_required=field is ImportField.SKU))
    return columns


def list_mapped_columns(mapping: ColumnMapping) -> list[Column]:
    return [
        Column(header, is_required=True, is_text=field not in NUMERIC_FIELDS)
        for field, header in mapping.items()
    ]


def is_mapping_complete(mapping: ColumnMapping) -> bool:
    return ImportField.SKU in mapping and any(field in mapping for field in VALUE_FIELDS)
