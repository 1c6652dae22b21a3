from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from config.redis import build_redis_key, get_redis_client

WINDOW_SECONDS = 3600


class HourlyThrottle(BaseThrottle):
    """Limits a view's `throttle_scope` for each learner, or each IP address before sign-in.

    DRF's own throttles read and then write their counter, so parallel requests slip through.
    """

    def allow_request(self, request: Request, view: APIView) -> bool:
        scope = view.throttle_scope  # type: ignore[attr-defined]
        key = build_redis_key("throttle", scope, request.user.pk or self.get_ident(request))
        transaction = get_redis_client().pipeline()
        transaction.set(key, 0, ex=WINDOW_SECONDS, nx=True)
        transaction.incr(key)
        transaction.ttl(key)
        _, request_count, self.remaining_seconds = transaction.execute()
        return bool(request_count <= settings.HOURLY_REQUEST_LIMITS[scope])

    def wait(self) -> float:
        return float(self.remaining_seconds)
