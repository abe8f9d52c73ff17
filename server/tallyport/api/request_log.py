import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

request_logger = logging.getLogger("tallyport.requests")


class RequestLogMiddleware:
    """Logs each request's path without its query string, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                fields = {
                    "method": scope["method"],
                    "path": scope["path"],
                    "status": message["status"],
                    "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
                }
                request_logger.info("request", extra={"fields": fields})
            await send(message)

        await self._app(scope, receive, send_and_log)
