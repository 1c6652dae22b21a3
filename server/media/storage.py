"""Stores each rendered file once, however many processes request it."""

from pathlib import Path
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage, default_storage

from config.redis import build_redis_key, get_redis_client
from media.descriptors import MediaRequest
from media.errors import RenderError
from media.paths import build_media_path
from media.rendering import render_media

LOCK_TIMEOUT_SECONDS = 120
LOCK_BLOCKING_TIMEOUT_SECONDS = 30


def render_if_missing(request: MediaRequest) -> bool:
    """Make sure that the file of `request` is stored. Return whether this call rendered it."""
    path = build_media_path(request)
    if default_storage.exists(path):
        return False

    lock = get_redis_client().lock(
        build_redis_key("media", "lock", path), timeout=LOCK_TIMEOUT_SECONDS, sleep=0.02
    )
    if not lock.acquire(blocking_timeout=LOCK_BLOCKING_TIMEOUT_SECONDS):
        raise RenderError(f"The lock for path={path} was held for too long.")
    try:
        if default_storage.exists(path):
            return False
        _save_atomically(path, render_media(request))
        return True
    finally:
        if lock.owned():
            lock.release()


def _save_atomically(path: str, content: bytes) -> None:
    if isinstance(default_storage, FileSystemStorage):
        temporary_path = default_storage.save(f"{path}.{uuid4().hex}.tmp", ContentFile(content))
        Path(default_storage.path(temporary_path)).replace(default_storage.path(path))
    else:
        # An object store exposes an object only after the upload is complete.
        default_storage.save(path, ContentFile(content))
