import re
import uuid

import pytest
from drf_spectacular.generators import EndpointEnumerator

from accounts.tests.factories import create_client, create_user
from billing.tests.factories import create_subscription
from content.tests.factories import create_speech_target
from progress.tests.course import build_event_of_each_type, create_content
from speech.models import Attempt
from speech.tests.factories import create_audio_key

ENDPOINTS = {(method, path) for path, _, method, _ in EndpointEnumerator().get_api_endpoints()}
PUBLIC_ENDPOINTS = {
    ("GET", "/health"),
    ("POST", "/auth/email/request"),
    ("POST", "/auth/email/verify"),
    ("POST", "/auth/apple"),
    ("POST", "/auth/google"),
    ("POST", "/notifications/app-store"),
    ("POST", "/notifications/google-play"),
}
PRIVATE_ENDPOINTS = sorted(ENDPOINTS - PUBLIC_ENDPOINTS)
# These end the caller's own session, and test_deletion.py and test_sessions.py cover them.
SESSION_ENDPOINTS = {("DELETE", "/account"), ("POST", "/auth/signout")}


def call_endpoint(client, method, path, path_id, body=None):
    url = re.sub(r"\{\w+\}", str(path_id), path)
    return getattr(client, method.lower())(f"{url}?lang=vi" if method == "GET" else url, body)


@pytest.fixture
def other_learner(db):
    """Returns the client and the private ids of a learner with progress, Pro and a score."""
    create_content()
    create_speech_target("target-1")
    user = create_user()
    client = create_client(user)
    client.post("/sync", {"events": build_event_of_each_type()})
    create_subscription(user)
    audio_key = create_audio_key(client)
    attempt = Attempt.objects.create(
        user=user, audio_key=audio_key, target_id="target-1", outcome="silent"
    )
    return client, {"user": str(user.id), "audio": audio_key, "attempt": str(attempt.id)}


def test_public_endpoint_list_is_current():
    assert PUBLIC_ENDPOINTS < ENDPOINTS


@pytest.mark.parametrize(("method", "path"), PRIVATE_ENDPOINTS)
def test_endpoint_needs_a_token(anonymous_client, method, path):
    assert call_endpoint(anonymous_client, method, path, uuid.uuid4()).status_code == 401


@pytest.mark.parametrize(("method", "path"), PRIVATE_ENDPOINTS)
def test_endpoint_refuses_a_revoked_token(api_client, method, path):
    api_client.post("/auth/signout")

    assert call_endpoint(api_client, method, path, uuid.uuid4()).status_code == 401


def test_another_learners_ids_work_like_unknown_ids(api_client, other_learner):
    _, private_ids = other_learner

    def get_reply(method, path, value):
        ids = dict.fromkeys(["id", "userId", "audioKey"], str(value))
        body = {**ids, "refType": "step", "refId": "target-1", "events": []}
        response = call_endpoint(
            api_client, method, path, value, body if method == "POST" else None
        )
        return response.status_code, re.sub(rb'"serverTime":"[^"]+"', b"", response.content)

    # Content lists hold no learner's data, and the fixture's rows have no documents to list.
    endpoints = [
        (method, path)
        for method, path in sorted(set(PRIVATE_ENDPOINTS) - SESSION_ENDPOINTS)
        if method == "POST" or "{" in path
    ]
    for method, path in endpoints:
        expected_reply = get_reply(method, path, uuid.uuid4())
        for value in private_ids.values():
            assert get_reply(method, path, value) == expected_reply, (method, path)


def test_state_holds_nothing_of_another_learner(api_client, other_learner):
    state = api_client.get("/state").json()

    assert [name for name, value in state.items() if isinstance(value, list) and value] == []
    assert (state["profile"], state["entitlement"]["pro"]) == (None, False)


def test_owner_can_use_the_ids_that_others_cannot(other_learner):
    client, private_ids = other_learner
    body = {"audioKey": private_ids["audio"], "refType": "step", "refId": "target-1"}

    assert client.get(f"/recordings/{private_ids['audio']}").status_code == 200
    assert client.post("/attempts", body).json()["id"] == private_ids["attempt"]
