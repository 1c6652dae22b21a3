"""ASGI middleware that refuses a request before Django spends memory or a thread on it."""

import json
from collections.abc import Awaitable, Callable
from typing import Any

from config.errors import build_error_body

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodySizeLimit:
    """Buffers the body, and answers 413 as soon as it is known to exceed `max_bytes`."""

    def __init__(self, application: Any, *, max_bytes: int) -> None:
        self.application = application
        self.max_bytes = max_bytes

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        declared_size = int(dict(scope["headers"]).get(b"content-length", 0))
        body = bytearray()
        has_more_body = True
        while max(declared_size, len(body)) <= self.max_bytes and has_more_body:
            message = await receive()
            if message["type"] == "http.disconnect":
                return
            body += message.get("body", b"")
            has_more_body = message.get("more_body", False)

        if max(declared_size, len(body)) > self.max_bytes:
            detail = f"The request body exceeds {self.max_bytes} bytes."
            await _send_error(send, 413, "payload_too_large", detail)
            return

        buffered_messages = [{"type": "http.request", "body": bytes(body)}]

        async def receive_buffered() -> Message:
            return buffered_messages.pop() if buffered_messages else await receive()

        # A chunked request declares no size, and WSGI reads only the declared number of bytes.
        headers = [(name, value) for name, value in scope["headers"] if name != b"content-length"]
        headers.append((b"content-length", b"%d" % len(body)))
        await self.application({**scope, "headers": headers}, receive_buffered, send)


class ConcurrencyLimit:
    """Answers 503 at once while `max_count` requests in this process await their reply."""

    def __init__(self, application: Any, *, max_count: int) -> None:
        self.application = application
        self.max_count = max_count
        self.pending_requests: set[object] = set()

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        if len(self.pending_requests) >= self.max_count:
            await _send_error(send, 503, "overloaded", "The server is overloaded. Retry later.")
            return

        request_key = object()

        async def release_and_send(message: Message) -> None:
            # Released before the body is sent, so that slow downloads cannot fill the limit.
            self.pending_requests.discard(request_key)
            await send(message)

        self.pending_requests.add(request_key)
        try:
            await self.application(scope, receive, release_and_send)
        finally:
            self.pending_requests.discard(request_key)


async def _send_error(send: Send, status_code: int, code: str, detail: str) -> None:
    body = json.dumps(build_error_body(status_code, code, detail)).encode()
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
