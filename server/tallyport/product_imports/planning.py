"""Compares a file's rows with the catalog, giving the changes and the excluded rows."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID, uuid4

from tallyport.product_imports.catalog import PRICE_LIMIT_FIELDS, Catalog
from tallyport.product_imports.changes import ChangeSet, FieldChange, FieldKey, FieldValue
from tallyport.product_imports.columns import AMOUNT_FIELDS, ColumnMapping, ImportField
from tallyport.product_imports.problems import ImportProblem, ProblemCode, RowError
from tallyport.product_imports.rows import ParsedRow, parse_row
from tallyport.suppliers.names import normalize_supplier_name
from tallyport.tabular.table import Row

_MAX_QUOTED_LENGTH = 80


@dataclass(frozen=True)
class ImportPlan:
    change_set: ChangeSet
    problems: list[ImportProblem]
    unchanged_row_count: int
    is_rejected: bool = False


@dataclass(frozen=True, slots=True)
class _ResolvedRow:
    source: Row
    values: dict[FieldKey, FieldValue]


def plan_import(
    rows: list[Row], mapping: ColumnMapping, currency: str, catalog: Catalog
) -> ImportPlan:
    """Plan the import of `rows`. A row with any problem is excluded whole."""
    return _Planner(mapping, currency, catalog).plan_rows(rows)


def _merge_values(rows: Iterable[_ResolvedRow]) -> dict[FieldKey, FieldValue]:
    return {key: value for row in rows for key, value in row.values.items()}


class _Planner:
    def __init__(self, mapping: ColumnMapping, currency: str, catalog: Catalog) -> None:
        self._mapping = mapping
        self._currency = currency
        self._catalog = catalog
        self._problems: list[ImportProblem] = []
        self._new_supplier_names: dict[UUID, str] = {}
        self._supplier_ids = {
            normalize_supplier_name(supplier.name): supplier.id
            for supplier in catalog.suppliers.values()
        }

    def plan_rows(self, rows: list[Row]) -> ImportPlan:
        valid_rows = self._exclude_invalid_limits(self._exclude_conflicts(self._resolve_rows(rows)))
        changes = [
            FieldChange(key, previous_value, value)
            for key, value in _merge_values(valid_rows).items()
            if (previous_value := self._catalog.get_value(key)) != value
        ]
        changed_keys = {change.key for change in changes}
        assigned_values = {change.value for change in changes}
        new_supplier_names = {
            supplier_id: name
            for supplier_id, name in self._new_supplier_names.items()
            if supplier_id in assigned_values
        }
        return ImportPlan(
            ChangeSet(changes=changes, new_supplier_names=new_supplier_names),
            sorted(self._problems, key=lambda problem: problem.line_number or 0),
            sum(changed_keys.isdisjoint(row.values) for row in valid_rows),
        )

    def _resolve_rows(self, rows: list[Row]) -> list[_ResolvedRow]:
        resolved_rows = []
        for row in rows:
            try:
                parsed_row = parse_row(row, self._mapping, self._currency)
                sku = row.get_text(self._mapping[ImportField.SKU])
                if sku or not parsed_row.is_blank:
                    resolved_rows.append(_ResolvedRow(row, self._resolve_values(sku, parsed_row)))
            except RowError as error:
                self._add_problem(row, error)
        return resolved_rows

    def _resolve_values(self, sku: str, row: ParsedRow) -> dict[FieldKey, FieldValue]:
        products = self._catalog.find_products(sku)
        listings = [
            listing
            for product in products
            for listing in self._catalog.listings[product.id].values()
            if listing.currency == row.currency
            and row.marketplace_id in (None, listing.marketplace_id)
        ]
        if not listings and any(field in row.numbers for field in AMOUNT_FIELDS):
            raise RowError(ProblemCode.NOT_LISTED, value=row.currency)
        product_ids = {listing.product_id for listing in listings} or {
            product.id for product in products
        }
        values: dict[FieldKey, FieldValue] = {}
        for product_id in product_ids:
            for field, number in row.numbers.items():
                if field in PRICE_LIMIT_FIELDS:
                    scopes = [listing.marketplace_id for listing in listings]
                else:
                    scopes = [row.currency if field is ImportField.UNIT_COST else ""]
                values.update({FieldKey(product_id, field, scope): number for scope in scopes})
            if row.supplier_name is not None:
                supplier_id = self._resolve_supplier_id(row.supplier_name)
                values[FieldKey(product_id, ImportField.SUPPLIER)] = supplier_id
        return values

    def _resolve_supplier_id(self, name: str) -> UUID:
        normalized_name = normalize_supplier_name(name)
        if normalized_name not in self._supplier_ids:
            self._supplier_ids[normalized_name] = supplier_id = uuid4()
            self._new_supplier_names[supplier_id] = name
        return self._supplier_ids[normalized_name]

    def _exclude_conflicts(self, rows: list[_ResolvedRow]) -> list[_ResolvedRow]:
        line_numbers: dict[FieldKey, dict[FieldValue, int]] = defaultdict(dict)
        for row in rows:
            for key, value in row.values.items():
                line_numbers[key].setdefault(value, row.source.line_number)
        valid_rows = []
        for row in rows:
            conflicts = (
                RowError(ProblemCode.CONFLICTING_DUPLICATE, self._mapping[key.field], str(number))
                for key, value in row.values.items()
                for other_value, number in line_numbers[key].items()
                if other_value != value
            )
            if conflict := next(conflicts, None):
                self._add_problem(row.source, conflict)
            else:
                valid_rows.append(row)
        return valid_rows

    def _exclude_invalid_limits(self, rows: list[_ResolvedRow]) -> list[_ResolvedRow]:
        """Repeat until stable, because excluding a row can invalidate the other limit's row."""
        while True:
            values = _merge_values(rows)
            valid_rows = []
            for row in rows:
                if any(self._catalog.violates_price_limits(key, values) for key in row.values):
                    self._add_problem(row.source, RowError(ProblemCode.INVALID_PRICE_LIMITS))
                else:
                    valid_rows.append(row)
            if len(valid_rows) == len(rows):
                return rows
            rows = valid_rows

    def _add_problem(self, row: Row, error: RowError) -> None:
        self._problems.append(
            ImportProblem(
                code=error.code,
                line_number=row.line_number,
                sku=row.get_text(self._mapping[ImportField.SKU])[:_MAX_QUOTED_LENGTH] or None,
                column=error.column,
                value=error.value and error.value[:_MAX_QUOTED_LENGTH],
            )
        )
