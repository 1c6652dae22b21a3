import time
from concurrent.futures import ThreadPoolExecutor

import boto3
import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from moto import mock_aws

from config.redis import build_redis_key, get_redis_client
from media import storage
from media.errors import RenderError
from media.paths import build_media_path
from media.services import describe_audio, get_media_url
from media.storage import render_if_missing

REQUEST = describe_audio("Hello.", "maya", "normal")


def test_concurrent_requests_render_once(fake_renderer):
    def render_slowly(request):
        time.sleep(0.2)
        return b"audio"

    fake_renderer.side_effect = render_slowly

    with ThreadPoolExecutor(8) as executor:
        results = list(executor.map(render_if_missing, [REQUEST] * 8))

    assert (fake_renderer.call_count, results.count(True)) == (1, 1)


def test_interrupted_write_leaves_no_file(fake_renderer, monkeypatch):
    def yield_partial_chunks(self):
        yield b"012"
        raise OSError("No space left on device")

    monkeypatch.setattr(ContentFile, "chunks", yield_partial_chunks)

    with pytest.raises(OSError, match="No space left"):
        render_if_missing(REQUEST)

    assert not default_storage.exists(build_media_path(REQUEST))


def test_failed_rendering_can_be_retried(fake_renderer):
    fake_renderer.side_effect = [RenderError("flite exited with status 1"), b"audio"]
    with pytest.raises(RenderError):
        render_if_missing(REQUEST)

    assert render_if_missing(REQUEST) is True


def test_waiting_for_the_lock_times_out(monkeypatch):
    monkeypatch.setattr(storage, "LOCK_BLOCKING_TIMEOUT_SECONDS", 0.05)
    lock_name = build_redis_key("media", "lock", build_media_path(REQUEST))

    with get_redis_client().lock(lock_name), pytest.raises(RenderError, match="held for too long"):
        render_if_missing(REQUEST)


@mock_aws
def test_file_is_stored_in_s3(client, settings, registered_audio, fake_renderer):
    s3_client = boto3.client("s3", region_name="us-east-1")
    s3_client.create_bucket(Bucket="media")
    settings.STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {"bucket_name": "media"},
        }
    }

    response = client.get(get_media_url(registered_audio), headers={"Range": "bytes=2-4"})

    stored_keys = [item["Key"] for item in s3_client.list_objects_v2(Bucket="media")["Contents"]]
    assert (response.content, stored_keys) == (b"234", [build_media_path(registered_audio)])
