"""Runs the migrations without an alembic.ini, so that an installed wheel can migrate."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from tallyport.database import Database


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(Path(__file__).parent).replace("%", "%%"))
    return config


def upgrade_database(database: Database) -> None:
    with database.write() as session:
        command.upgrade(create_alembic_config(session.connection()), "head")


def is_schema_current(database: Database) -> bool:
    with database.read() as session:
        connection = session.connection()
        scripts = ScriptDirectory.from_config(create_alembic_config(connection))
        revision = MigrationContext.configure(connection).get_current_revision()
        return revision == scripts.get_current_head()
