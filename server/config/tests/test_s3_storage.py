"""The storage paths against moto's S3 server on loopback."""

import socket
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.core.files.storage import storages
from moto.server import ThreadedMotoServer

from accounts.tests.factories import get_error_code
from config.storages import build_s3_storages
from media.services import describe_audio, get_media_url, register_media
from speech.models import Recording
from speech.services import delete_user_recordings
from speech.tests.factories import create_audio_key, create_tone, encode_audio, upload_recording


def build_storages(port):
    return build_s3_storages(
        media_bucket="media",
        recordings_bucket="recordings",
        endpoint_url=f"http://127.0.0.1:{port}",
        region_name="us-east-1",
        access_key="local",
        secret_key="local",
    )


def list_keys(storage_name):
    return [item.key for item in storages[storage_name].bucket.objects.all()]


@pytest.fixture(scope="module")
def s3_port():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield server.get_host_and_port()[1]
    server.stop()


@pytest.fixture
def s3(settings, s3_port):
    settings.STORAGES = build_storages(s3_port)
    for name in settings.STORAGES:
        storages[name].bucket.create()
        storages[name].bucket.objects.delete()


def test_recording_round_trips_through_the_recordings_bucket(s3, user, api_client):
    audio = encode_audio(create_tone())

    audio_key = create_audio_key(api_client, audio)

    assert api_client.get(f"/recordings/{audio_key}").content == audio
    assert (list_keys("recordings"), list_keys("default")) == ([f"{user.id}/{audio_key}"], [])


def test_purge_deletes_the_objects(s3, user, api_client):
    create_audio_key(api_client)

    delete_user_recordings(user_id=user.id)

    assert list_keys("recordings") == []


def test_media_is_stored_once_and_served_with_ranges(s3, anonymous_client):
    request = describe_audio("Good morning.", "daniel", "normal")
    register_media([request])
    url = get_media_url(request)

    full, partial = anonymous_client.get(url), anonymous_client.get(url, HTTP_RANGE="bytes=4-7")

    assert (full.status_code, partial.status_code, partial.content) == (200, 206, b"ftyp")
    assert list_keys("default") == [url.removeprefix("/media/")]


def test_threads_share_one_client(s3):
    with ThreadPoolExecutor(1) as executor:
        thread_connection = executor.submit(lambda: storages["default"].connection).result()

    assert thread_connection is storages["default"].connection


def test_storage_outage_answers_503_and_stores_no_row(settings, api_client):
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.STORAGES = build_storages(closed_socket.getsockname()[1])
        response = upload_recording(api_client)

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")
    assert not Recording.objects.exists()
