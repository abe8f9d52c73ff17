"""SQL constructs that give the same result on SQLite and PostgreSQL."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any, cast

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Insert,
    SQLColumnExpression,
    Table,
    bindparam,
    delete,
    func,
    or_,
    select,
)
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import Session

from tallyport.models.base import Base


def get_table(model: type[Base]) -> Table:
    return cast(Table, model.__table__)


def build_upsert(session: Session, model: type[Base]) -> sqlite.Insert | postgresql.Insert:
    """Return a Core INSERT that offers `on_conflict_do_update` and `on_conflict_do_nothing`."""
    dialect = sqlite if session.get_bind().dialect.name == "sqlite" else postgresql
    statement: sqlite.Insert | postgresql.Insert = dialect.insert(get_table(model))
    return statement


def insert_rows(session: Session, statement: Insert, rows: Sequence[Mapping[str, Any]]) -> None:
    """Execute `statement` for each of `rows`, which must name every column that has a default.

    On SQLite, SQLAlchemy's conversion of each value takes longer than the inserts, so this converts
    each distinct value of a column once and calls the driver.
    """
    connection = session.connection()
    dialect = connection.dialect
    if dialect.name != "sqlite":
        connection.execute(statement, rows)
        return
    compiled = statement.compile(dialect=dialect, column_keys=list(rows[0]))
    columns = []
    for name in compiled.positiontup or ():
        values = [row[name] for row in rows]
        convert = statement.table.c[name].type.dialect_impl(dialect).bind_processor(dialect)
        columns.append(map(cache(convert), values) if convert else values)
    connection.exec_driver_sql(compiled.string, list(zip(*columns, strict=True)))


def delete_batch(session: Session, table: Table, condition: ColumnElement[bool], limit: int) -> int:
    """Delete up to `limit` of the rows that meet `condition`, and return their count."""
    connection = session.connection()
    # The lock keeps another PostgreSQL transaction from changing a row between both statements.
    batch = select(*table.primary_key).where(condition).limit(limit).with_for_update()
    keys = [dict(key) for key in connection.execute(batch).mappings()]
    if keys:
        # For `(a, b) IN (subquery)`, SQLite can search by the first column alone.
        has_key = (column == bindparam(column.name) for column in table.primary_key)
        connection.execute(delete(table).where(*has_key), keys)
    return len(keys)


def build_search_conditions(
    search: str | None, *columns: SQLColumnExpression[Any]
) -> list[ColumnElement[bool]]:
    """Require each word of `search` in one of `columns`, ignoring case."""
    return [
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in (search or "").split()
    ]


def sum_integers(expression: SQLColumnExpression[Any]) -> ColumnElement[int]:
    """Sum to an `int`, 0 for no rows. PostgreSQL's own SUM of BIGINT returns a decimal."""
    return func.coalesce(func.sum(expression), 0).cast(BigInteger)
