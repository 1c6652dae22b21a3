"""The interface through which other apps describe, register and link to lesson media."""

import logging
from collections.abc import Iterable
from dataclasses import asdict

from django.conf import settings

from config.errors import CONNECTION_ERRORS
from config.redis import build_redis_key, get_redis_client
from media.descriptors import (
    MediaRequest,
    Speed,
    compute_digest,
    describe_audio,
    describe_video,
    describe_word_audio,
)
from media.models import RegisteredMedia
from media.paths import build_media_path
from media.tasks import render_media_files

__all__ = [
    "MediaRequest",
    "Speed",
    "describe_audio",
    "describe_video",
    "describe_word_audio",
    "get_media_url",
    "get_word_audio_url",
    "queue_media",
    "register_media",
]

logger = logging.getLogger(__name__)

QUEUE_DEDUPLICATION_SECONDS = 600


def get_media_url(request: MediaRequest) -> str:
    return f"{settings.MEDIA_URL}{build_media_path(request)}"


def get_word_audio_url(word: str) -> str:
    return get_media_url(describe_word_audio(word))


def register_media(requests: Iterable[MediaRequest]) -> None:
    """Allow `requests` to be rendered. Registering a request again has no effect."""
    rows = [RegisteredMedia(key=request.key, **asdict(request)) for request in set(requests)]
    RegisteredMedia.objects.bulk_create(rows, batch_size=2000, ignore_conflicts=True)


def queue_media(keys: Iterable[str]) -> None:
    """Have a worker render the missing files among `keys`, in order."""
    unique_keys = list(dict.fromkeys(keys))
    if not unique_keys:
        return
    redis_key = build_redis_key("media", "queued", compute_digest(*unique_keys))
    try:
        if get_redis_client().set(redis_key, 1, nx=True, ex=QUEUE_DEDUPLICATION_SECONDS):
            render_media_files.delay(unique_keys)
    except CONNECTION_ERRORS:
        # Queueing only saves waiting time: a missing file is also rendered on first request.
        logger.warning("Redis is unavailable; %d media keys were not queued.", len(unique_keys))
