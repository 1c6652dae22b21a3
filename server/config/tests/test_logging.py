import logging
import re

import pytest
import requests
from channels.testing import HttpCommunicator
from django.core import mail

from accounts.tests.factories import create_client
from accounts.tests.identities import build_sign_in_body, sign_in
from config.asgi import application


@pytest.fixture(autouse=True)
def capture_debug_logs(caplog):
    caplog.set_level(logging.DEBUG)


def test_logs_hold_no_code_address_or_token(anonymous_client, caplog):
    body = {"email": "learner@example.com"}
    anonymous_client.post("/auth/email/request", body)
    code = re.search(r"\d{6}", mail.outbox[0].body).group()
    token = anonymous_client.post("/auth/email/verify", body | {"code": code}).json()["token"]
    anonymous_client.post("/auth/email/verify", body | {"code": code})
    create_client(token=token).post("/auth/signout")
    create_client(token=token).get("/state")

    assert "Unauthorized: /state" in caplog.text
    assert not any(secret in caplog.text for secret in (code, token, body["email"]))


def test_logs_hold_no_identity_token(db, identity_provider, caplog):
    identity_provider.is_available = False
    body = build_sign_in_body("apple")

    sign_in("apple", body)

    assert "/auth/apple" in caplog.text
    assert body["identityToken"] not in caplog.text


def test_logs_hold_no_receipt(api_client, google_play, caplog):
    google_play.set_reply("secret-receipt", body=requests.Timeout("URL with secret-receipt"))

    api_client.post("/entitlement/verify", {"platform": "android", "receipt": "secret-receipt"})

    assert "Google Play" in caplog.text
    assert "secret-receipt" not in caplog.text


async def test_access_log_has_the_path_but_no_query_or_header(caplog):
    headers = [(b"host", b"testserver"), (b"authorization", b"Bearer secret")]

    await HttpCommunicator(application, "GET", "/missing?code=secret", b"", headers).get_response(5)

    record = next(record for record in caplog.records if record.name == "access")
    assert (record.method, record.path, record.status) == ("GET", "/missing", 404)
    assert "secret" not in caplog.text
