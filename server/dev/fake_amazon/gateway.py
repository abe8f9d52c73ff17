"""What happens before every operation: logging, faults, authentication and rate limits."""

import json
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property
from typing import Any
from urllib.parse import parse_qsl

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import JSONResponse

from dev.fake_amazon.encoding import (
    AmazonError,
    InvalidInputError,
    JsonObject,
    UnauthorizedError,
    parse_time,
)
from dev.fake_amazon.faults import Fault, ScriptedResponse
from dev.fake_amazon.paging import Page
from dev.fake_amazon.seller import Seller
from dev.fake_amazon.state import FakeAmazon, LoggedRequest, RateLimit
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace

TIMEOUT_STATUS_CODE = 504
MIN_BOUND_AGE = timedelta(minutes=2)
MAX_BATCH_SIZE = 20


class ThrottledError(AmazonError):
    def __init__(self) -> None:
        super().__init__(
            429, "QuotaExceeded", "You exceeded your quota for the requested resource."
        )


_FAULT_ERRORS = {
    Fault.THROTTLED: ThrottledError(),
    Fault.SERVER_ERROR: AmazonError(500, "InternalFailure", "We encountered an internal error."),
    Fault.UNAVAILABLE: AmazonError(503, "ServiceUnavailable", "Service temporarily unavailable."),
    Fault.FORBIDDEN: UnauthorizedError(),
    Fault.TIMEOUT: AmazonError(TIMEOUT_STATUS_CODE, "Timeout", "Endpoint request timed out."),
}


@dataclass
class Call:
    """One request, as an operation sees it."""

    amazon: FakeAmazon
    request: Request
    body: Any
    now: datetime

    @cached_property
    def seller(self) -> Seller:
        grant = self.amazon.access_tokens.get(self.request.headers.get("x-amz-access-token", ""))
        if grant is None or grant.token_version != grant.seller.token_version:
            raise UnauthorizedError(
                "The access token you provided is revoked, malformed or invalid."
            )
        if self.now >= grant.expires_at:
            raise UnauthorizedError("The access token you provided has expired.")
        return grant.seller

    def get_parameter(self, name: str) -> str | None:
        values = self.request.query_params.getlist(name)
        if len(values) > 1:
            raise InvalidInputError(f"{name} is repeated; join its values with commas.")
        return values[0] if values else None

    def require_parameter(self, name: str) -> str:
        value = self.get_parameter(name)
        if not value:
            raise InvalidInputError(f"{name} is required.")
        return value

    def get_list(self, name: str) -> list[str]:
        value = self.get_parameter(name)
        return value.split(",") if value else []

    def get_time(self, name: str) -> datetime | None:
        value = self.get_parameter(name)
        return parse_time(value) if value else None

    def get_past_time(self, name: str) -> datetime | None:
        instant = self.get_time(name)
        if instant and instant > self.now - MIN_BOUND_AGE:
            raise InvalidInputError(f"{name} must be at least two minutes before the request.")
        return instant

    def get_marketplace(self, marketplace_id: str | None) -> Marketplace:
        if marketplace_id not in self.seller.marketplace_ids:
            raise InvalidInputError(f"Marketplace id {marketplace_id!r} is not valid.")
        return MARKETPLACES_BY_ID[marketplace_id]

    def get_page(
        self,
        items: Iterable[JsonObject],
        token_name: str,
        page_size: int,
        token_lifetime: timedelta = timedelta(hours=24),
    ) -> Page:
        filters = dict(self.request.query_params)
        return self.amazon.paginator.get_page(
            items,
            token=filters.pop(token_name, None),
            scope=(self.seller.id, filters),
            page_size=min(page_size, self.amazon.max_page_size),
            now=self.now,
            token_lifetime=token_lifetime,
        )


Handler = Callable[[Call], JsonObject | list[JsonObject] | Response]


def check_batch_size(entries: Any) -> None:
    if not isinstance(entries, list) or not 1 <= len(entries) <= MAX_BATCH_SIZE:
        raise InvalidInputError(f"A batch must have 1 to {MAX_BATCH_SIZE} entries.")


def register_operation(
    router: APIRouter, method: str, path: str, name: str, limit: RateLimit | None = None
) -> Callable[[Handler], Handler]:
    """Serve the decorated function as operation `name`. With `limit` it needs an access token."""

    def register(handler: Handler) -> Handler:
        async def serve(request: Request) -> Response:
            amazon: FakeAmazon = request.app.state.amazon
            call = Call(amazon, request, await _read_body(request), amazon.clock.get_time())
            return await run_in_threadpool(_serve_call, call, name, limit, handler)

        router.add_api_route(path, serve, methods=[method], name=name)
        return handler

    return register


def encode_error(error: AmazonError) -> Response:
    return JSONResponse(error.body, error.status_code)


async def _read_body(request: Request) -> Any:
    content = await request.body()
    if "x-www-form-urlencoded" in request.headers.get("content-type", ""):
        return dict(parse_qsl(content.decode()))
    try:
        return json.loads(content or "{}")
    except ValueError:
        raise InvalidInputError("The request body is not JSON.") from None


def _serve_call(call: Call, name: str, limit: RateLimit | None, handler: Handler) -> Response:
    request = call.request
    logged_request = LoggedRequest(
        name,
        call.now,
        request.scope["raw_path"].decode(),
        dict(request.query_params),
        dict(request.headers),
        call.body,
    )
    with call.amazon.lock:
        call.amazon.request_log.append(logged_request)
        step = call.amazon.faults.take_step(name)
        if isinstance(step, ScriptedResponse):
            response: Response = JSONResponse(step.body, step.status_code)
        elif step in _FAULT_ERRORS:
            response = encode_error(_FAULT_ERRORS[step])
        else:
            response = _run_handler(call, name, limit, handler)
    if step is Fault.LOST_RESPONSE:
        response = encode_error(_FAULT_ERRORS[Fault.TIMEOUT])
    elif step is Fault.TRUNCATED:
        # Content-Length keeps the full size, as it does when a connection drops.
        response.body = response.body[: len(response.body) // 2]
    logged_request.status_code = response.status_code
    return response


def _run_handler(call: Call, name: str, limit: RateLimit | None, handler: Handler) -> Response:
    try:
        if limit:
            if not call.amazon.take_token(call.seller, name, limit):
                raise ThrottledError
            if call.seller.simulation:
                call.seller.simulation.update_listings(call.now)
        result = handler(call)
    except AmazonError as error:
        return encode_error(error)
    response = result if isinstance(result, Response) else JSONResponse(result)
    if limit and call.amazon.enforces_rate_limits:
        response.headers["x-amzn-RateLimit-Limit"] = str(limit.requests_per_second)
    return response
