from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.urls import path

from accounts.consumers import UpdatesConsumer
from config.access_log import AccessLog
from config.request_limits import BodySizeLimit, ConcurrencyLimit
from config.thread_pool import ThreadPoolAdapter


def build_application(django_application: Any) -> ProtocolTypeRouter:
    http: Any = ThreadPoolAdapter(django_application, thread_count=settings.MAX_CONCURRENT_REQUESTS)
    http = ConcurrencyLimit(http, max_count=settings.MAX_CONCURRENT_REQUESTS)
    # The body is buffered outside the concurrency limit, so that slow uploads cannot fill it.
    http = AccessLog(BodySizeLimit(http, max_bytes=settings.MAX_REQUEST_BODY_BYTES))
    websocket = URLRouter([path("updates", UpdatesConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
    return ProtocolTypeRouter({"http": http, "websocket": websocket})
