import json

from channels.testing import HttpCommunicator

from config.request_limits import BodySizeLimit
from config.thread_pool import ThreadPoolAdapter


def echo_request(environ, start_response):
    body = environ["wsgi.input"].read(int(environ.get("CONTENT_LENGTH", 0)))
    start_response("200 OK", [])
    reply = {"body": body.decode(), "forwarded_for": environ.get("HTTP_X_FORWARDED_FOR")}
    return [json.dumps(reply).encode()]


async def send_request(body=b"", headers=()):
    application = BodySizeLimit(ThreadPoolAdapter(echo_request, thread_count=1), max_bytes=100)
    response = await HttpCommunicator(application, "POST", "/", body, headers).get_response(5)
    return json.loads(response["body"])


async def test_body_without_a_declared_size_reaches_the_view():
    assert (await send_request(b"chunked"))["body"] == "chunked"


async def test_header_with_underscores_cannot_extend_a_proxy_header():
    headers = [(b"x-forwarded-for", b"192.0.2.1"), (b"x_forwarded_for", b"192.0.2.2")]

    assert (await send_request(headers=headers))["forwarded_for"] == "192.0.2.1"
