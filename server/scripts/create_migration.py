"""Generates a migration from the difference between the models and the existing migrations."""

import argparse
import tempfile

from alembic import command

from tallyport.database import Database
from tallyport.migrations.upgrade import create_alembic_config, upgrade_database


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("revision_id", help="for example 0002")
    parser.add_argument("message", help='for example "Add supplier email"')
    arguments = parser.parse_args()
    with tempfile.TemporaryDirectory() as directory:
        database = Database(f"sqlite:///{directory}/tallyport.db")
        upgrade_database(database)
        with database.write() as session:
            config = create_alembic_config(session.connection())
            command.revision(
                config, arguments.message, autogenerate=True, rev_id=arguments.revision_id
            )
        database.close()


if __name__ == "__main__":
    main()
