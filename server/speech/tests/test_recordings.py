import uuid
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from accounts.tests.factories import create_client, create_user, get_error_code
from speech.models import Recording
from speech.services import (
    delete_expired_recordings,
    delete_user_recordings,
    get_recording_storage,
)
from speech.tests.factories import create_audio_key, create_tone, encode_audio, upload_recording


def list_stored_files(user):
    return get_recording_storage().listdir(str(user.id))[1]


@pytest.mark.parametrize(
    ("container_format", "codec", "rate"),
    [("mp4", "aac", 44_100), ("webm", "libopus", 48_000), ("wav", "pcm_s16le", 8_000)],
)
def test_upload_accepts_phone_and_browser_formats(api_client, container_format, codec, rate):
    data = encode_audio(create_tone(), container_format, codec, rate)

    assert upload_recording(api_client, data).status_code == 200


def test_owner_downloads_uploaded_bytes(api_client):
    data = encode_audio(create_tone())

    response = api_client.get(f"/recordings/{create_audio_key(api_client, data)}")

    assert (response.content, response["Content-Type"]) == (data, "audio/wav")


def test_download_never_has_a_non_audio_content_type(api_client):
    audio_key = upload_recording(api_client, content_type="text/html").json()["audioKey"]

    assert api_client.get(f"/recordings/{audio_key}")["Content-Type"] == "application/octet-stream"


def test_other_learner_cannot_download_recording(api_client):
    audio_key = create_audio_key(api_client)

    assert create_client(create_user()).get(f"/recordings/{audio_key}").status_code == 404


def test_upload_requires_token(anonymous_client):
    assert upload_recording(anonymous_client).status_code == 401


def test_repeated_upload_stores_one_recording(api_client, user):
    upload_id = uuid.uuid4()

    replies = [upload_recording(api_client, upload_id=upload_id).json() for _ in range(2)]

    assert replies[0] == replies[1]
    assert list_stored_files(user) == [replies[0]["audioKey"]]


def test_upload_id_is_scoped_to_learner(api_client):
    upload_id = uuid.uuid4()

    first = upload_recording(api_client, upload_id=upload_id)
    second = upload_recording(create_client(create_user()), upload_id=upload_id)

    assert first.json()["audioKey"] != second.json()["audioKey"]


@pytest.mark.parametrize(
    "data",
    [b"", b"not audio", encode_audio(create_tone())[:44], b"ffconcat version 1.0\nfile a.wav\n"],
    ids=["empty", "text", "header-only", "playlist"],
)
def test_upload_rejects_non_audio(api_client, data):
    response = upload_recording(api_client, data)

    assert (response.status_code, get_error_code(response)) == (400, "invalid_audio")


def test_upload_accepts_31_seconds(api_client):
    assert upload_recording(api_client, encode_audio(create_tone(31))).status_code == 200


def test_upload_rejects_more_than_31_seconds(api_client):
    response = upload_recording(api_client, encode_audio(create_tone(31.2)))

    assert (response.status_code, get_error_code(response)) == (400, "audio_too_long")


def test_storage_failure_leaves_no_row(api_client, monkeypatch):
    def fail_to_save(name, content):
        raise OSError("No space left on device")

    monkeypatch.setattr(get_recording_storage(), "save", fail_to_save)
    api_client.raise_request_exception = False

    upload_recording(api_client)

    assert not Recording.objects.exists()


def test_expiry_deletes_only_recordings_older_than_30_days(api_client, user):
    with time_machine.travel(timezone.now() - timedelta(days=30, minutes=1)):
        create_audio_key(api_client)
    with time_machine.travel(timezone.now() - timedelta(days=29)):
        recent_key = create_audio_key(api_client)

    delete_expired_recordings()

    assert list_stored_files(user) == [recent_key]
    assert str(Recording.objects.get().audio_key) == recent_key


def test_deleting_user_recordings_keeps_other_learners(api_client, user):
    other_user = create_user()
    other_key = create_audio_key(create_client(other_user))
    create_audio_key(api_client)

    delete_user_recordings(user_id=user.id)

    assert (list_stored_files(user), list_stored_files(other_user)) == ([], [other_key])
