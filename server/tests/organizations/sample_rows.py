"""Fills every table of an organization from the metadata, so that new tables are tested too."""

from datetime import UTC, date, datetime
from decimal import Decimal
from itertools import count
from uuid import UUID, uuid4

from sqlalchemy import JSON, Column, Enum, Table, func, insert, select
from sqlalchemy.orm import Session

from tallyport.models.base import Base, UtcDateTime
from tests.factories import Account

_sequence = count(1_000_000)
_CONSTANT_BY_TYPE = {bool: False, float: 1.5, Decimal: 1, date: date(2026, 7, 1), bytes: b"x"}


def fill_all_tables(account: Account) -> None:
    """Give the account a row in each table that refers to organizations or users."""
    parent_rows = {
        "organizations": {"id": account.organization_id},
        "users": {"id": account.user_id},
    }
    with account.write() as session:
        for table in Base.metadata.sorted_tables:
            if table.foreign_keys and table.name not in (*parent_rows, "memberships"):
                columns = [column for column in table.columns if column.computed is None]
                row = {column.name: _create_value(column, parent_rows) for column in columns}
                session.execute(insert(table).values(row))
                parent_rows[table.name] = row


def count_rows_by_table(session: Session) -> dict[str, int]:
    return {table.name: _count_rows(session, table) for table in Base.metadata.sorted_tables}


def _count_rows(session: Session, table: Table) -> int:
    return session.scalar(select(func.count()).select_from(table))


def _create_value(column: Column, parent_rows: dict[str, dict]) -> object:
    for key in column.foreign_keys:
        return parent_rows.get(key.column.table.name, {}).get(key.column.name)
    if isinstance(column.type, Enum):
        return column.type.enums[0]
    if isinstance(column.type, JSON):
        return {"key": "value"}
    if isinstance(column.type, UtcDateTime):
        return datetime(2100, 1, 1, tzinfo=UTC)
    value_type = column.type.python_type
    if value_type is str:
        return f"{column.table.name}.{column.name}.{next(_sequence)}"
    if value_type is UUID:
        return uuid4()
    return next(_sequence) if value_type is int else _CONSTANT_BY_TYPE[value_type]
