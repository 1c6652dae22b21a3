from unittest.mock import Mock

import pytest
from redis.exceptions import ConnectionError as RedisConnectionError

from media import storage
from media.errors import RenderError
from media.services import describe_audio, describe_video, get_media_url, register_media

pytestmark = pytest.mark.django_db


@pytest.fixture
def url(registered_audio):
    return get_media_url(registered_audio)


def test_first_request_renders_audio_without_a_token(client, url):
    response = client.get(url)

    assert (response.status_code, response["Content-Type"]) == (200, "audio/mp4")
    assert response.content[4:8] == b"ftyp"


def test_first_request_renders_video(client):
    request = describe_video("Ready?", "daniel", "phone")
    register_media([request])

    response = client.get(get_media_url(request))

    assert (response.status_code, response["Content-Type"]) == (200, "video/mp4")


def test_stored_file_needs_no_query(client, url, fake_renderer, django_assert_num_queries):
    client.get(url)

    with django_assert_num_queries(0):
        assert client.get(url).content == b"0123456789"


def test_file_is_cacheable_forever(client, url, fake_renderer):
    assert client.get(url)["Cache-Control"] == "public, max-age=31536000, immutable"


def test_matching_etag_gives_304(client, url, fake_renderer):
    etag = client.get(url)["ETag"]

    assert client.get(url, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    ("header", "expected_range", "expected_content"),
    [
        ("bytes=0-1", "bytes 0-1/10", b"01"),
        ("bytes=7-", "bytes 7-9/10", b"789"),
        ("bytes=-2", "bytes 8-9/10", b"89"),
        ("bytes=8-500", "bytes 8-9/10", b"89"),
        ("bytes=-500", "bytes 0-9/10", b"0123456789"),
    ],
)
def test_range_gives_206(client, url, fake_renderer, header, expected_range, expected_content):
    response = client.get(url, headers={"Range": header})

    assert (response.status_code, response["Content-Range"]) == (206, expected_range)
    assert response.content == expected_content


@pytest.mark.parametrize("header", ["bytes=10-", "bytes=20-30", "bytes=-0"])
def test_unsatisfiable_range_gives_416(client, url, fake_renderer, header):
    response = client.get(url, headers={"Range": header})

    assert (response.status_code, response["Content-Range"]) == (416, "bytes */10")


@pytest.mark.parametrize(
    "header", ["bytes=5-2", "bytes=-", "bytes=0-1,4-5", "items=0-1", f"bytes={'9' * 30}-"]
)
def test_unsupported_range_gives_the_whole_file(client, url, fake_renderer, header):
    response = client.get(url, headers={"Range": header})

    assert (response.status_code, response.content) == (200, b"0123456789")


def test_mismatched_if_range_gives_the_whole_file(client, url, fake_renderer):
    response = client.get(url, headers={"Range": "bytes=0-1", "If-Range": '"other"'})

    assert (response.status_code, response.content) == (200, b"0123456789")


def test_range_is_not_compressed(client, url, fake_renderer):
    fake_renderer.return_value = bytes(5000)

    response = client.get(url, headers={"Range": "bytes=0-999", "Accept-Encoding": "gzip"})

    assert response.content == bytes(1000)


def test_unregistered_key_is_not_rendered(client, fake_renderer):
    response = client.get(get_media_url(describe_audio("Unpublished.", "maya", "normal")))

    assert (response.status_code, fake_renderer.call_count) == (404, 0)


def test_wrong_extension_gives_404(client, url):
    assert client.get(url.replace(".m4a", ".mp4")).status_code == 404


def test_path_outside_media_gives_404(client):
    assert client.get("/media/../recordings/a.m4a").status_code == 404


def test_post_gives_405(client, url):
    assert client.post(url).status_code == 405


def test_url_of_previous_voice_redirects(client, url, registered_audio, settings):
    settings.CHARACTER_VOICES = {"maya": "festival:cmu_us_slt_arctic_hts"}

    response = client.get(url, follow=True)

    assert response.redirect_chain == [(get_media_url(registered_audio), 302)]
    assert response.status_code == 200


def test_stored_file_is_unchanged_by_a_new_voice(client, url, settings):
    original_content = client.get(url).content
    settings.CHARACTER_VOICES = {"maya": "flite:rms"}

    assert client.get(url).content == original_content


def test_render_failure_gives_uncached_503(client, url, fake_renderer):
    fake_renderer.side_effect = RenderError("flite exited with status 1")

    response = client.get(url)

    assert (response.status_code, response["Cache-Control"]) == (503, "no-store")


def test_redis_outage_gives_503(client, url, monkeypatch):
    monkeypatch.setattr(storage, "get_redis_client", Mock(side_effect=RedisConnectionError))

    assert client.get(url).status_code == 503
