import asyncio
import json

from asgiref.testing import ApplicationCommunicator
from channels.testing import HttpCommunicator

from config.asgi import application
from config.request_limits import BodySizeLimit, ConcurrencyLimit


async def echo_body(scope, receive, send):
    message = await receive()
    await send({"type": "http.response.start", "status": 200, "headers": []})
    await send({"type": "http.response.body", "body": message["body"]})


async def send_chunks(chunks, max_bytes):
    limit = BodySizeLimit(echo_body, max_bytes=max_bytes)
    communicator = ApplicationCommunicator(limit, {"type": "http", "headers": []})
    for chunk in chunks:
        await communicator.send_input(
            {"type": "http.request", "body": chunk, "more_body": bool(chunk)}
        )
    start, body = await communicator.receive_output(), await communicator.receive_output()
    return start["status"], body["body"]


async def get_status(asgi_application):
    return (await HttpCommunicator(asgi_application, "GET", "/").get_response(5))["status"]


async def test_declared_size_over_2_mb_is_refused_before_the_body_is_read():
    headers = [(b"content-length", b"2097153")]

    response = await HttpCommunicator(
        application, "POST", "/recordings", b"", headers
    ).get_response()

    assert response["status"] == 413
    assert json.loads(response["body"])["errors"][0]["code"] == "payload_too_large"


async def test_chunked_body_at_the_limit_is_passed_on():
    assert await send_chunks([b"ab", b"cd", b""], max_bytes=4) == (200, b"abcd")


async def test_chunked_body_is_refused_once_it_passes_the_limit():
    status, _ = await send_chunks([b"ab", b"cde"], max_bytes=4)

    assert status == 413


async def test_request_past_the_concurrency_limit_answers_503_without_waiting():
    started, released = asyncio.Event(), asyncio.Event()

    async def wait_then_echo(scope, receive, send):
        started.set()
        await released.wait()
        await echo_body(scope, receive, send)

    limit = ConcurrencyLimit(wait_then_echo, max_count=1)
    first_request = asyncio.create_task(get_status(limit))
    await started.wait()

    refused_status = await get_status(limit)
    released.set()

    assert (refused_status, await first_request, await get_status(limit)) == (503, 200, 200)
