import subprocess

import pytest
from sqlalchemy import func, select

from tallyport.database import Database
from tallyport.models.base import Base
from tallyport.models.orders import Order
from tallyport.operations.backup import create_backup
from tests.factories import Line


def count_rows(database):
    with database.read() as session:
        return {
            table.name: session.scalar(select(func.count()).select_from(table))
            for table in Base.metadata.sorted_tables
        }


def restore_backup(database, backup_path):
    """Follow the restore procedure of docs/deployment.md."""
    if database.is_sqlite:
        return Database(f"sqlite:///{backup_path}")
    url = database.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
    subprocess.run(["pg_restore", "--clean", f"--dbname={url}", backup_path], check=True)
    return Database(url)


def test_backup_during_a_write_restores_the_committed_rows(owner, database, tmp_path):
    order = owner.add_order(Line(owner.add_product(unit_cost=500), posted_fee=300))
    expected_row_counts = count_rows(database)

    with owner.write() as session:
        session.delete(session.get_one(Order, order.id))
        session.flush()
        create_backup(database, tmp_path / "backup")
    restored_database = restore_backup(database, tmp_path / "backup")

    assert count_rows(restored_database) == expected_row_counts
    restored_database.close()


def test_backup_never_overwrites_a_file(database, tmp_path):
    backup_path = tmp_path / "backup"
    backup_path.write_text("earlier backup")

    with pytest.raises(FileExistsError):
        create_backup(database, backup_path)

    assert backup_path.read_text() == "earlier backup"
