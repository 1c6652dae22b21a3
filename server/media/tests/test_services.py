from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from config.celery import app
from media.errors import RenderError
from media.models import RegisteredMedia
from media.services import (
    describe_audio,
    describe_video,
    get_media_url,
    get_word_audio_url,
    queue_media,
    register_media,
)
from media.tasks import render_media_files


@pytest.fixture
def fake_delay(monkeypatch):
    delay = Mock()
    monkeypatch.setattr(render_media_files, "delay", delay)
    return delay


def test_each_input_changes_the_url():
    requests = [
        describe_audio("Hello.", "maya", "normal"),
        describe_audio("Hello?", "maya", "normal"),
        describe_audio("Hello.", "daniel", "normal"),
        describe_audio("Hello.", "maya", "slow"),
        describe_audio("Hello.", "maya", "normal", spoken_text="Hullo."),
        describe_video("Hello.", "maya", "phone"),
        describe_video("Hello.", "maya", "office"),
    ]

    assert len({get_media_url(request) for request in requests}) == 7


def test_url_uses_the_cdn_address(settings):
    settings.MEDIA_URL = "https://cdn.example.com/media/"

    assert get_word_audio_url("team").startswith("https://cdn.example.com/media/")


def test_word_audio_ignores_punctuation_and_capitalization():
    assert get_word_audio_url("“Hello,") == get_word_audio_url("hello")


def test_word_audio_distinguishes_acronyms():
    assert get_word_audio_url("IT") != get_word_audio_url("it")


def test_registering_again_adds_no_row(registered_audio):
    register_media([registered_audio, registered_audio])

    assert RegisteredMedia.objects.count() == 1


def test_repeated_keys_are_queued_once(fake_delay):
    queue_media(["b", "a", "b"])
    queue_media(["b", "a"])

    fake_delay.assert_called_once_with(["b", "a"])


def test_broker_outage_is_logged_and_not_raised(fake_delay, caplog):
    fake_delay.side_effect = OperationalError()

    queue_media(["a"])

    assert "1 media keys were not queued" in caplog.text


def test_task_is_routed_to_the_media_queue():
    assert app.amqp.router.route({}, render_media_files.name)["queue"].name == "media"


def test_task_renders_only_registered_keys(registered_audio, fake_renderer):
    render_media_files(["0" * 32, registered_audio.key])

    fake_renderer.assert_called_once_with(registered_audio)


def test_task_continues_after_a_failure(registered_audio, fake_renderer):
    second_request = describe_audio("Goodbye.", "maya", "normal")
    register_media([second_request])
    fake_renderer.side_effect = [RenderError("flite exited with status 1"), b"audio"]

    render_media_files([registered_audio.key, second_request.key])

    fake_renderer.assert_called_with(second_request)
