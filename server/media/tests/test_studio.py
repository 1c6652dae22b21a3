import numpy as np
import parselmouth
import pytest

from media.checks import check_voice_settings
from media.errors import RenderError
from media.rendering import render_speech
from media.services import describe_audio, get_media_url

TEXT = "Hi, meet me."
REQUEST = describe_audio(TEXT, "maya", "normal")


@pytest.fixture
def recording_path(settings, tmp_path):
    """Install a 4 s recording at 44.1 kHz: a tone from 1 s to 3 s."""
    tone = 0.1 * np.sin(2 * np.pi * 200 * np.arange(88_200) / 44_100)
    path = tmp_path / "greeting.wav"
    parselmouth.Sound(np.pad(tone, 44_100), sampling_frequency=44_100).save(str(path), "WAV")
    (tmp_path / "recordings.csv").write_text(f'speaker,text,file\nmaya,"{TEXT}",greeting.wav\n')
    settings.STUDIO_RECORDINGS_DIRECTORY = str(tmp_path)
    return path


def test_recording_replaces_synthesized_speech(recording_path):
    assert render_speech(REQUEST).duration_seconds == pytest.approx(4, abs=0.01)


def test_recording_is_stretched_for_slow_audio(recording_path):
    speech = render_speech(describe_audio(TEXT, "maya", "slow"))

    assert speech.duration_seconds == pytest.approx(5.71, abs=0.05)


def test_recording_applies_only_to_its_speaker(recording_path):
    assert render_speech(describe_audio(TEXT, "daniel", "normal")).duration_seconds < 2


def test_timings_are_scaled_to_the_recorded_speech(recording_path):
    timings = render_speech(REQUEST).timings

    assert (timings[0].end_seconds, timings[-2].end_seconds) == pytest.approx((1, 3), abs=0.15)


def test_recording_changes_the_url(recording_path, settings):
    studio_url = get_media_url(REQUEST)
    settings.STUDIO_RECORDINGS_DIRECTORY = ""

    assert get_media_url(REQUEST) != studio_url


def test_undecodable_recording_is_named(recording_path):
    recording_path.write_text("not audio")

    with pytest.raises(RenderError, match=r"greeting\.wav could not be decoded"):
        render_speech(REQUEST)


def test_system_check_names_missing_recording(recording_path):
    recording_path.unlink()

    assert "greeting.wav, which is not a file" in check_voice_settings()[0].msg
