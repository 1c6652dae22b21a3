from unittest.mock import patch

import pytest
from channels.db import database_sync_to_async
from channels.layers import channel_layers
from channels.testing import WebsocketCommunicator
from redis.exceptions import ConnectionError as RedisConnectionError

from accounts.tests.factories import create_client, create_token, create_user
from config.asgi import application
from progress.tests.events import build_event

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
def tokens(user):
    return [create_token(user), create_token(user)]


@pytest.fixture
async def open_socket():
    sockets = []

    async def open_one(first_message=None):
        socket = WebsocketCommunicator(application, "/updates")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        if first_message is not None:
            await socket.send_to(first_message)
        return socket

    yield open_one
    for socket in sockets:
        await socket.disconnect()
    # The layer is bound to this test's event loop.
    channel_layers.backends.clear()


@pytest.fixture
def connect_device(open_socket):
    async def connect(token):
        socket = await open_socket(f'{{"token": "{token}"}}')
        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
        return socket

    return connect


@database_sync_to_async
def sync_review(token):
    events = [build_event("reviewCompleted", itemCount=1)]
    return create_client(token=token).post("/sync", {"events": events})


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_sync_tells_the_other_device(tokens, connect_device):
    socket = await connect_device(tokens[1])

    await sync_review(tokens[0])

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "stateChanged"}


async def test_sync_does_not_tell_its_own_device(tokens, connect_device):
    socket = await connect_device(tokens[0])

    await sync_review(tokens[0])

    assert await socket.receive_nothing(0.3)


async def test_sync_does_not_tell_another_learner(tokens, connect_device):
    other_token = await database_sync_to_async(lambda: create_token(create_user()))()
    socket = await connect_device(other_token)

    await sync_review(tokens[0])

    assert await socket.receive_nothing(0.3)


@pytest.mark.parametrize("message", ['{"token": "wrong"}', '{"token": "\\ud800"}', "[]", "text"])
async def test_bad_first_message_closes_with_4401(open_socket, message):
    assert await receive_close_code(await open_socket(message)) == 4401


async def test_socket_without_a_token_times_out(open_socket, monkeypatch):
    monkeypatch.setattr("accounts.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    assert await receive_close_code(await open_socket()) == 4408


async def test_sign_out_closes_only_that_device(tokens, connect_device):
    own_socket, other_socket = [await connect_device(token) for token in tokens]

    await database_sync_to_async(create_client(token=tokens[0]).post)("/auth/signout")

    assert await receive_close_code(own_socket) == 4401
    assert await other_socket.receive_nothing(0.3)


async def test_account_deletion_closes_the_other_device(tokens, connect_device):
    socket = await connect_device(tokens[1])

    await database_sync_to_async(create_client(token=tokens[0]).delete)("/account")

    assert await receive_close_code(socket) == 4401


async def test_sync_succeeds_while_redis_is_down(tokens):
    with patch(
        "channels_redis.core.RedisChannelLayer.group_send", side_effect=RedisConnectionError
    ):
        response = await sync_review(tokens[0])

    assert response.json()["state"]["gamification"]["streak"] == 1
