"""The FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.concurrency import run_in_threadpool
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy import select

from tallyport.api.body_limit import BodyLimitMiddleware
from tallyport.api.dependencies import ServicesDependency
from tallyport.api.error_handlers import register_error_handlers
from tallyport.api.request_log import RequestLogMiddleware
from tallyport.api.security_headers import SecurityHeadersMiddleware
from tallyport.errors import ErrorResponse
from tallyport.jobs.runner import JobRunner
from tallyport.jobs.worker import Worker
from tallyport.live.versions import VersionReader
from tallyport.models.accounts import Organization
from tallyport.registry import JOB_DEFINITIONS, ROUTERS
from tallyport.services import Adapters, Services
from tallyport.settings.server import Settings

_UPLOAD_PATHS = frozenset({"/imports/reports", "/imports/products"})
"""Routes that enforce their own size limit through `read_upload`."""
_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "Error"}
}


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.services = Services(settings, adapters)
    app.state.version_reader = VersionReader(app.state.services)
    if settings.web_directory is not None:
        app.frontend("/", directory=settings.web_directory, fallback="index.html")
    app.add_middleware(BodyLimitMiddleware, upload_paths=_UPLOAD_PATHS)
    app.add_middleware(SecurityHeadersMiddleware, is_https=settings.public_url.startswith("https"))
    app.add_middleware(GZipMiddleware, minimum_size=2000, compresslevel=3)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.web_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
    app.add_middleware(RequestLogMiddleware)
    return app


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Tallyport",
        version="1.1.0",
        lifespan=_run_background_work,
        generate_unique_id_function=lambda route: route.name,
        responses=_ERROR_RESPONSES,
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    app.get("/health", tags=["health"])(check_health)
    for router in ROUTERS:
        app.include_router(router)
    return app


def check_health(services: ServicesDependency) -> dict[str, str]:
    with services.database.read() as session:
        session.execute(select(Organization.id).limit(1))
    return {"status": "ok"}


@asynccontextmanager
async def _run_background_work(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    worker = Worker(JobRunner(services, JOB_DEFINITIONS)) if services.settings.run_worker else None
    if worker is not None:
        worker.start()
    yield
    if worker is not None:
        await run_in_threadpool(worker.stop)
    services.database.close()
