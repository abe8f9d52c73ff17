"""An httpx transport that calls the fake in this process, without a socket."""

import asyncio

import httpx
from fastapi import FastAPI

from dev.fake_amazon.gateway import TIMEOUT_STATUS_CODE


class InProcessTransport(httpx.BaseTransport):
    """Sends every request to `app`, whatever its host, and raises httpx's network errors."""

    def __init__(self, app: FastAPI) -> None:
        self._transport = httpx.ASGITransport(app)

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        request.read()
        response = asyncio.run(self._send_request(request))
        if response.status_code == TIMEOUT_STATUS_CODE:
            raise httpx.ReadTimeout("The read operation timed out", request=request)
        if len(response.content) < int(response.headers.get("content-length", 0)):
            raise httpx.RemoteProtocolError("The response body is incomplete", request=request)
        return httpx.Response(
            response.status_code,
            headers=response.headers,
            stream=httpx.ByteStream(response.content),
        )

    async def _send_request(self, request: httpx.Request) -> httpx.Response:
        response = await self._transport.handle_async_request(request)
        await response.aread()
        return response
