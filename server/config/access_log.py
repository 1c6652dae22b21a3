import logging
import time
from typing import Any

from config.request_limits import Message, Receive, Send

logger = logging.getLogger("access")


class AccessLog:
    """ASGI middleware that logs each reply. Query strings, headers and bodies are left out."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                fields = {
                    "method": scope["method"],
                    "path": scope["path"],
                    "status": message["status"],
                    "duration_ms": round((time.perf_counter() - started_at) * 1000),
                }
                logger.info(
                    "%(method)s %(path)r %(status)d %(duration_ms)d ms", fields, extra=fields
                )
            await send(message)

        await self.application(scope, receive, log_and_send)
