"""The fake's ASGI application."""

from fastapi import FastAPI, Request, Response

from dev.fake_amazon.ads import accounts as ad_accounts
from dev.fake_amazon.ads import authorization as ad_authorization
from dev.fake_amazon.ads import reports as ad_reports
from dev.fake_amazon.encoding import AmazonError, UnauthorizedError
from dev.fake_amazon.gateway import encode_error
from dev.fake_amazon.routers import (
    authorization,
    catalog,
    fees,
    finances,
    inventory,
    listings,
    orders,
    pricing,
    reports,
    sellers,
    solicitations,
)
from dev.fake_amazon.state import FakeAmazon

_ROUTERS = (
    ad_accounts.router,
    ad_authorization.router,
    ad_reports.router,
    authorization.router,
    catalog.router,
    fees.router,
    finances.router,
    inventory.router,
    listings.router,
    orders.router,
    pricing.router,
    reports.router,
    sellers.router,
    solicitations.router,
)


def create_fake_amazon_app(amazon: FakeAmazon) -> FastAPI:
    """Serve the consent page, the token endpoint and every region's API under one base URL."""
    app = FastAPI(openapi_url=None)
    app.state.amazon = amazon
    for router in _ROUTERS:
        app.include_router(router)
    app.add_exception_handler(AmazonError, _handle_error)
    app.add_exception_handler(404, _handle_error)
    return app


async def _handle_error(request: Request, error: Exception) -> Response:
    """Amazon responds to an unknown path with 403."""
    return encode_error(error if isinstance(error, AmazonError) else UnauthorizedError())
