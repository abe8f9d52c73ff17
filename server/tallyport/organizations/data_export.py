"""A ZIP archive of all of an organization's data, with one CSV file a table."""

import io
import re
import zipfile
from collections.abc import Iterator
from datetime import timedelta
from typing import Any

from sqlalchemy import JSON, ColumnElement, Date, Enum, Executable, String, Table, func, select

from tallyport.database import Database
from tallyport.models.accounts import Membership, Organization, User
from tallyport.models.base import UtcDateTime
from tallyport.organizations.rate_limits import RateLimit
from tallyport.organizations.tables import list_tenant_tables
from tallyport.tabular.csv_writer import encode_csv

# Each export holds a pooled connection and a snapshot until its download ends.
EXPORT_LIMIT = RateLimit("too_many_exports", 5, timedelta(hours=1))
FETCH_SIZE = 2000
TIMESTAMP_LENGTH = len("2026-07-15 19:00:00")
SECRET_COLUMN_PATTERN = re.compile("token|secret|hash|encrypted|password|^external_id$")
# These tables hold the server's own bookkeeping: credentials under any name, or binary data.
INTERNAL_TABLE_NAMES = {"jobs", "store_authorizations", "rate_limit_events", "entry_blocks"}
README_TEXT = """\
This archive holds your organization's data in Tallyport, one CSV file for each kind of record.

- Amounts are whole numbers in the currency's smallest unit: 1999 is 19.99 dollars, or 1999 yen.
- Times are in UTC. Dates are the marketplace's own dates.
- An empty cell means that the value is not known.
- A column such as product_id refers to the id column of products.csv.
- Text that a spreadsheet would run as a formula starts with an added apostrophe.
- Passwords and access keys, such as your Amazon authorization, are left out.
"""


class ChunkBuffer(io.RawIOBase):
    """An unseekable file, which makes `zipfile` write strictly in sequence."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: Any) -> int:
        self._chunks.append(bytes(data))
        return len(data)

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


def stream_archive(database: Database, organization_id: int) -> Iterator[bytes]:
    """Yield the archive in chunks, from one snapshot and in constant memory."""
    buffer = ChunkBuffer()
    with (
        database.read() as session,
        zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive,
    ):
        archive.writestr("README.txt", README_TEXT)
        for name, statement in _build_statements(organization_id).items():
            result = session.connection().execute(
                statement, execution_options={"yield_per": FETCH_SIZE}
            )
            with result, archive.open(f"{name}.csv", "w", force_zip64=True) as csv_file:
                for chunk in encode_csv(list(result.keys()), result):
                    csv_file.write(chunk)
                    yield buffer.take_bytes()
    yield buffer.take_bytes()


def _build_statements(organization_id: int) -> dict[str, Executable]:
    statements: dict[str, Executable] = {
        "organization": select(
            Organization.name, _format_column(Organization.created_at.expression)
        ).where(Organization.id == organization_id),
        "users": select(User.id, User.email, User.name)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.organization_id == organization_id),
    }
    for table in list_tenant_tables():
        if table.name not in INTERNAL_TABLE_NAMES:
            statements[table.name] = select(*_list_exported_columns(table)).where(
                table.c.organization_id == organization_id
            )
    return statements


def _list_exported_columns(table: Table) -> list[ColumnElement[Any]]:
    return [
        _format_column(column)
        for column in table.columns
        if column.computed is None
        and column.name != "organization_id"
        and not SECRET_COLUMN_PATTERN.search(column.name)
    ]


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Convert to text in SQL, which saves building a Python object for each cell."""
    if isinstance(column.type, UtcDateTime):
        return func.substr(column.cast(String), 1, TIMESTAMP_LENGTH).label(column.name)
    if isinstance(column.type, Date | Enum | JSON):
        return column.cast(String).label(column.name)
    return column
