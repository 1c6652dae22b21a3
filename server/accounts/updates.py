"""Tells a learner's connected devices that something changed."""

import asyncio
import logging
import threading
from functools import cache, partial
from typing import Literal
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

UpdateType = Literal["stateChanged", "entitlementChanged", "attemptScored"]


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def notify_user(*, user_id: UUID, update_type: UpdateType, origin_digest: str = "") -> None:
    """Send `update_type` on commit, except to the device whose token digest is `origin_digest`."""
    message = {"type": "send.update", "update_type": update_type, "origin_digest": origin_digest}
    transaction.on_commit(partial(_send_to_group, user_id, message))


def recheck_sockets(*, user_id: UUID) -> None:
    """On commit, make the learner's sockets close if their token was revoked."""
    transaction.on_commit(partial(_send_to_group, user_id, {"type": "check.token"}))


def _send_to_group(user_id: UUID, message: dict[str, str]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    coroutine = channel_layer.group_send(get_group_name(user_id), message)
    try:
        asyncio.run_coroutine_threadsafe(coroutine, _get_event_loop()).result()
    except (RedisError, OSError):
        # The change is committed, and devices refetch when their socket reconnects.
        logger.warning("Could not send %s to the sockets of user %s", message["type"], user_id)


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    """Return the process's loop. `async_to_sync` would open a loop and a connection each time."""
    event_loop = asyncio.new_event_loop()
    threading.Thread(target=event_loop.run_forever, name="updates", daemon=True).start()
    return event_loop
