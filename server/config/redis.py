from functools import cache

from django.conf import settings
from redis import Redis


@cache
def get_redis_client() -> Redis:
    """Return the process's client. Its socket timeout allows blocking reads of up to 14 s."""
    return Redis.from_url(settings.REDIS_URL, socket_connect_timeout=2, socket_timeout=15)


def build_redis_key(*parts: object) -> str:
    return ":".join([settings.REDIS_KEY_PREFIX, *map(str, parts)])
