"""The `tallyport` command."""

import argparse
import logging
import signal
import sys
import threading

import uvicorn
from pydantic import ValidationError
from sqlalchemy import select

from tallyport.jobs.runner import JobRunner
from tallyport.jobs.worker import Worker
from tallyport.main import create_app
from tallyport.migrations.upgrade import upgrade_database
from tallyport.models.accounts import Membership, Organization, Role, Tier, User
from tallyport.registry import JOB_DEFINITIONS
from tallyport.services import Services, create_production_adapters
from tallyport.settings.server import Settings


def main() -> None:
    arguments = _build_parser().parse_args()
    logging.basicConfig(level=logging.INFO)
    arguments.run_command(_load_settings(), arguments)


def _build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="tallyport")
    commands = parser.add_subparsers(required=True)
    serve = commands.add_parser("serve", help="serve the API")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.set_defaults(run_command=_serve_api)
    commands.add_parser("run-worker", help="run jobs").set_defaults(run_command=_run_worker)
    commands.add_parser("migrate", help="upgrade the schema").set_defaults(run_command=_migrate)
    grant = commands.add_parser("grant-tier", help="set a tier without a subscription")
    grant.add_argument("email", help="the owner's email address")
    grant.add_argument("tier", type=Tier, choices=list(Tier))
    grant.set_defaults(run_command=_grant_tier)
    return parser


def _load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        sys.exit("\n".join([f"invalid {error.title}", *problems]))


def _create_services(settings: Settings) -> Services:
    return Services(settings, create_production_adapters(settings))


def _serve_api(settings: Settings, arguments: argparse.Namespace) -> None:
    app = create_app(settings, create_production_adapters(settings))
    uvicorn.run(app, host=arguments.host, port=arguments.port)


def _run_worker(settings: Settings, _arguments: argparse.Namespace) -> None:
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    worker = Worker(JobRunner(_create_services(settings), JOB_DEFINITIONS))
    worker.start()
    stop_requested.wait()
    worker.stop()


def _migrate(settings: Settings, _arguments: argparse.Namespace) -> None:
    upgrade_database(_create_services(settings).database)


def _grant_tier(settings: Settings, arguments: argparse.Namespace) -> None:
    database = _create_services(settings).database
    with database.read() as session:
        organization_id = session.scalar(
            select(Membership.organization_id)
            .join(User, User.id == Membership.user_id)
            .where(User.email == arguments.email.lower(), Membership.role == Role.OWNER)
        )
    if organization_id is None:
        sys.exit(f"no organization has the owner {arguments.email}")
    with database.write_organization(organization_id) as session:
        session.get_one(Organization, organization_id).granted_tier = arguments.tier
