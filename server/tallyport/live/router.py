"""`/live`. The client sends one `LiveGreeting`; the server then sends `{"version": n}`.

The token travels in a message, because URLs end up in logs.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from tallyport.api.dependencies import ServicesDependency
from tallyport.api.fields import RecordId, RequestModel
from tallyport.auth.access import Caller, resolve_caller
from tallyport.errors import NotFoundError, UnauthenticatedError
from tallyport.live import versions
from tallyport.live.versions import VersionReader

GREETING_TIMEOUT_SECONDS = 10
ACCESS_DENIED_CLOSE_CODE = 4401

router = APIRouter()


class LiveGreeting(RequestModel):
    token: str
    organization_id: RecordId | None = None


@router.websocket("/live")
async def stream_versions(websocket: WebSocket, services: ServicesDependency) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        with suppress(TimeoutError, ValidationError, UnauthenticatedError, NotFoundError):
            text = await _receive_text(websocket, GREETING_TIMEOUT_SECONDS)
            greeting = LiveGreeting.model_validate_json(text)
            caller = await run_in_threadpool(
                resolve_caller, services, greeting.token, greeting.organization_id
            )
            await _send_versions(websocket, websocket.app.state.version_reader, caller)
        await websocket.close(ACCESS_DENIED_CLOSE_CODE)


async def _send_versions(websocket: WebSocket, reader: VersionReader, caller: Caller) -> None:
    """Send each new version. Return when the caller loses access."""
    sent_version = None
    with reader.track_caller(caller):
        while (version := await reader.read_version(caller)) is not None:
            if version != sent_version:
                await websocket.send_json({"version": version})
                sent_version = version
            # Receiving, unlike sleeping, notices a disconnect.
            with suppress(TimeoutError):
                await _receive_text(websocket, versions.POLL_INTERVAL_SECONDS)


async def _receive_text(websocket: WebSocket, timeout_seconds: float) -> str:
    message = await asyncio.wait_for(websocket.receive(), timeout_seconds)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
