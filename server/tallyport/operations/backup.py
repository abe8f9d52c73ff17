"""Consistent copies of the database, taken while the server runs."""

import os
import subprocess
from pathlib import Path

from sqlalchemy import URL

from tallyport.database import Database


def create_backup(database: Database, output_path: Path) -> None:
    """Write an SQLite file or a `pg_dump` archive. An existing `output_path` is an error."""
    output_path.touch(mode=0o600, exist_ok=False)
    try:
        if database.is_sqlite:
            _copy_sqlite_database(database, output_path)
        else:
            _dump_postgresql_database(database.engine.url, output_path)
    except BaseException:
        output_path.unlink()
        raise


def _copy_sqlite_database(database: Database, output_path: Path) -> None:
    # VACUUM reads one snapshot and cannot run inside the transaction that SQLAlchemy would open.
    connection = database.engine.raw_connection()
    try:
        connection.cursor().execute("VACUUM INTO ?", (str(output_path),))
    finally:
        connection.close()


def _dump_postgresql_database(url: URL, output_path: Path) -> None:
    # The password travels in the environment, because other users can read a command line.
    environment = {**os.environ, "PGPASSWORD": url.password} if url.password else None
    address = URL.create(
        "postgresql", url.username, None, url.host, url.port, url.database, url.query
    )
    subprocess.run(
        ["pg_dump", "--format=custom", f"--file={output_path}", f"--dbname={address}"],
        check=True,
        env=environment,
    )
