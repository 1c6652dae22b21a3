"""The WebSocket at /updates. The token comes in the first message, so that no URL holds it."""

import asyncio
import json
import logging
from contextlib import suppress
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import BearerTokenAuthentication
from accounts.updates import get_group_name
from config.errors import CONNECTION_ERRORS

logger = logging.getLogger(__name__)

UNAUTHORIZED_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408
RESTART_CLOSE_CODE = 4000
AUTHENTICATION_TIMEOUT_SECONDS = 10.0
# Group membership expires after a day, so the client must reconnect before then.
MAX_LIFETIME_SECONDS = 12 * 3600


class UpdatesConsumer(AsyncJsonWebsocketConsumer):
    token = b""
    token_digest = ""
    group_name = ""
    close_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except CONNECTION_ERRORS as error:
            logger.warning("Closing a socket after %s", type(error).__name__)
            with suppress(RuntimeError):  # The client may have closed the socket first.
                await self.close(RESTART_CLOSE_CODE)
        finally:
            if self.close_task:
                self.close_task.cancel()

    async def connect(self) -> None:
        await self.accept()
        self._schedule_close(AUTHENTICATION_TIMEOUT_SECONDS, TIMEOUT_CLOSE_CODE)

    async def disconnect(self, code: int) -> None:
        if self.group_name:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.group_name:
            return
        self.token = _parse_token(text_data or "")
        auth_token = await self._authenticate_or_close()
        if auth_token is None:
            return
        self.token_digest = auth_token.digest
        self.group_name = get_group_name(auth_token.user_id)
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        self._schedule_close(MAX_LIFETIME_SECONDS, RESTART_CLOSE_CODE)
        await self.send_json({"type": "ready"})

    async def send_update(self, message: dict[str, str]) -> None:
        if message["origin_digest"] != self.token_digest:
            await self.send_json({"type": message["update_type"]})

    async def check_token(self, message: dict[str, str]) -> None:
        await self._authenticate_or_close()

    async def _authenticate_or_close(self) -> Any:
        authenticate = database_sync_to_async(BearerTokenAuthentication().authenticate_credentials)
        try:
            _, auth_token = await authenticate(self.token)
        except AuthenticationFailed:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return None
        return auth_token

    def _schedule_close(self, delay_seconds: float, code: int) -> None:
        """Replace the pending deadline."""

        async def close_later() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        if self.close_task:
            self.close_task.cancel()
        self.close_task = asyncio.create_task(close_later())


def _parse_token(text: str) -> bytes:
    try:
        return str(json.loads(text)["token"]).encode()
    except (ValueError, KeyError, TypeError):
        return b""
