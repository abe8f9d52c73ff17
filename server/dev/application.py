"""The production application with fakes as its adapters, plus the development routes."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import APIRouter, FastAPI
from fastapi.concurrency import run_in_threadpool
from fastapi.middleware.cors import CORSMiddleware

from dev import billing_routes, push_routes, routes
from dev.context import DevContext
from dev.fake_amazon.transport import InProcessTransport
from dev.fakes import Fakes
from dev.options import DevOptions
from dev.seller_repository import SellerRepository
from dev.settings import create_dev_settings
from dev.sign_in import ConsoleMailer, generate_sign_in_code
from dev.sync_control import expedite_reports
from tallyport.amazon.rate_limiter import Operation, RateLimiter
from tallyport.clock import Clock, SystemClock
from tallyport.jobs.runner import JobRunner
from tallyport.mail import SmtpMailer
from tallyport.main import create_app
from tallyport.migrations.upgrade import upgrade_database
from tallyport.registry import JOB_DEFINITIONS
from tallyport.services import Adapters, Services

_DEV_ROUTERS = [routes.router, billing_routes.router, push_routes.router]
_EXPEDITE_INTERVAL_SECONDS = 0.5


class UnlimitedRateLimiter(RateLimiter):
    """Never waits, since the development fake enforces no limits."""

    def acquire_token(self, account_key: str, operation: Operation) -> None:
        return


def create_dev_app(options: DevOptions, clock: Clock | None = None) -> FastAPI:
    options.data_directory.mkdir(parents=True, exist_ok=True)
    clock = clock or SystemClock()
    fakes = Fakes(clock)
    settings = create_dev_settings(options, fakes)
    adapters = Adapters(
        clock=clock,
        mailer=SmtpMailer(settings.smtp) if options.smtp_port else ConsoleMailer(),
        http_client=_create_http_client(fakes),
        generate_sign_in_code=generate_sign_in_code,
    )
    app = create_app(settings, adapters)
    services: Services = app.state.services
    services.amazon.rate_limiter = UnlimitedRateLimiter(clock)
    upgrade_database(services.database)

    sellers = SellerRepository(fakes.amazon, options.data_directory / "fake-sellers")
    app.state.dev_context = DevContext(
        services, fakes, sellers, JobRunner(services, JOB_DEFINITIONS)
    )
    fakes.mount_on(app)
    for router in _DEV_ROUTERS:
        app.include_router(router, include_in_schema=False)
    app.include_router(APIRouter(lifespan=_keep_reports_expedited))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def _create_http_client(fakes: Fakes) -> httpx.Client:
    """The client reaches only the fakes, and does so before the server listens too."""
    app = FastAPI(openapi_url=None)
    fakes.mount_on(app)
    return httpx.Client(transport=InProcessTransport(app), trust_env=False)


@asynccontextmanager
async def _keep_reports_expedited(app: FastAPI) -> AsyncIterator[None]:
    """Spare a store that is connected in the app the sync's waits between report polls."""

    async def expedite_forever() -> None:
        while True:
            await asyncio.sleep(_EXPEDITE_INTERVAL_SECONDS)
            await run_in_threadpool(expedite_reports, app.state.services)

    task = asyncio.create_task(expedite_forever())
    yield
    task.cancel()
