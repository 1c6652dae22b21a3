"""Runs Django's WSGI handler inside the ASGI server.

Every view is synchronous. Django's ASGI handler starts a thread for each request and switches to it
for each middleware method, which costs more CPU time than a short view does.
"""

from typing import Any

from a2wsgi import WSGIMiddleware

from config.request_limits import Message, Receive, Send


class ThreadPoolAdapter:
    """An ASGI application that calls `wsgi_application` on one of `thread_count` threads."""

    def __init__(self, wsgi_application: Any, *, thread_count: int) -> None:
        self.application: Any = WSGIMiddleware(wsgi_application, workers=thread_count)

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        # WSGI gives X_Forwarded_For the key of X-Forwarded-For, which only the proxy may set.
        headers = [(name, value) for name, value in scope["headers"] if b"_" not in name]
        await self.application({**scope, "headers": headers}, receive, send)
