"""Refuses oversized request bodies before they are read into memory."""

from collections.abc import Collection

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTE_COUNT = 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's own limiter answers in plain text and has one limit for all paths."""

    def __init__(self, app: ASGIApp, upload_paths: Collection[str]) -> None:
        self._app = app
        self._upload_paths = upload_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"] in self._upload_paths:
            await self._app(scope, receive, send)
            return
        content_length = Headers(scope=scope).get("content-length", "")
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _enforce_limit(int(content_length) if content_length.isdecimal() else 0)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _enforce_limit(received_byte_count)
            return message

        await self._app(scope, receive_within_limit, send)


def _enforce_limit(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTE_COUNT:
        raise HTTPException(413, f"body exceeds {MAX_BODY_BYTE_COUNT} bytes")
