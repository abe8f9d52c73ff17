from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from tallyport.migrations.upgrade import is_schema_current, upgrade_database
from tallyport.models.base import Base


def test_migrations_create_the_schema_of_the_models(database):
    Base.metadata.drop_all(database.engine)

    upgrade_database(database)

    assert is_schema_current(database)
    with database.write() as session:
        context = MigrationContext.configure(session.connection())
        differences = compare_metadata(context, Base.metadata)
        session.connection().exec_driver_sql("DROP TABLE alembic_version")
    assert differences == []
