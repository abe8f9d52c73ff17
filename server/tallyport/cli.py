"""The `tallyport` command."""

import argparse
import subprocess
import sys
from pathlib import Path

from dotenv import load_dotenv
from sqlalchemy import select

from tallyport.database import Database
from tallyport.migrations.upgrade import is_schema_current, upgrade_database
from tallyport.models.accounts import Membership, Organization, Role, Tier, User
from tallyport.operations.backup import create_backup
from tallyport.operations.serving import run_worker, serve_api
from tallyport.services import create_production_adapters
from tallyport.settings.loading import InvalidSettingsError, load_settings
from tallyport.settings.server import DatabaseSettings, Settings


def main(argv: list[str] | None = None) -> None:
    arguments = _build_parser().parse_args(argv)
    if arguments.env_file is not None:
        if not arguments.env_file.is_file():
            sys.exit(f"--env-file {arguments.env_file} is not a file")
        load_dotenv(arguments.env_file)
    try:
        arguments.run_command(arguments)
    except InvalidSettingsError as error:
        sys.exit(f"invalid settings:\n{error}")


def _build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="tallyport")
    parser.add_argument("--env-file", type=Path, help="read settings from this file too")
    commands = parser.add_subparsers(required=True, metavar="command")

    serve = commands.add_parser("serve", help="serve the API and the web app, and run jobs")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.set_defaults(run_command=_serve_api)

    run_worker = commands.add_parser("run-worker", help="run jobs without serving requests")
    run_worker.set_defaults(run_command=_run_worker)

    migrate = commands.add_parser("migrate", help="create or upgrade the database schema")
    migrate.set_defaults(run_command=_migrate_database)

    backup = commands.add_parser("backup", help="copy the database, also while the server runs")
    backup.add_argument("output_path", type=Path)
    backup.set_defaults(run_command=_back_up_database)

    grant_tier = commands.add_parser("grant-tier", help="set a tier without a subscription")
    grant_tier.add_argument("email", help="the email address of the organization's owner")
    grant_tier.add_argument("tier", choices=[tier.value for tier in Tier])
    grant_tier.set_defaults(run_command=_grant_tier)
    return parser


def _open_database() -> Database:
    settings = DatabaseSettings()
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    return Database(settings.resolve_database_url())


def _require_current_schema(database: Database) -> None:
    if not is_schema_current(database):
        sys.exit("the database schema does not match this version; run `tallyport migrate`")


def _load_checked_settings() -> Settings:
    """Return the settings, after checking that the database has the current schema."""
    settings = load_settings()
    database = _open_database()
    _require_current_schema(database)
    database.close()
    return settings


def _serve_api(arguments: argparse.Namespace) -> None:
    settings = _load_checked_settings()
    print(f"Serving on http://{arguments.host}:{arguments.port}", flush=True)
    serve_api(settings, create_production_adapters, arguments.host, arguments.port)


def _run_worker(_arguments: argparse.Namespace) -> None:
    run_worker(_load_checked_settings(), create_production_adapters)


def _migrate_database(_arguments: argparse.Namespace) -> None:
    upgrade_database(_open_database())
    print("The database schema is current.")


def _back_up_database(arguments: argparse.Namespace) -> None:
    try:
        create_backup(_open_database(), arguments.output_path)
    except (OSError, subprocess.CalledProcessError) as error:
        sys.exit(f"backup failed: {error}")
    print(f"Wrote {arguments.output_path}.")


def _grant_tier(arguments: argparse.Namespace) -> None:
    database = _open_database()
    _require_current_schema(database)
    with database.read() as session:
        organization_id = session.scalar(
            select(Membership.organization_id)
            .join(User, User.id == Membership.user_id)
            .where(User.email == arguments.email.lower(), Membership.role == Role.OWNER)
        )
    if organization_id is None:
        sys.exit(f"no organization has the owner {arguments.email}")
    with database.write_organization(organization_id) as session:
        session.get_one(Organization, organization_id).granted_tier = Tier(arguments.tier)
    print(f"Granted {arguments.tier} to the organization of {arguments.email}.")
