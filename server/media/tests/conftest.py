from unittest.mock import Mock

import pytest

from media import storage
from media.services import describe_audio, register_media


@pytest.fixture(autouse=True)
def use_development_voices(settings):
    settings.CHARACTER_VOICES = {"maya": "flite:slt", "daniel": "flite:rms"}


@pytest.fixture(params=["flite:slt", "flite:rms", "festival:cmu_us_slt_arctic_hts"])
def voice(request, settings):
    """Give Maya each supported voice in turn."""
    settings.CHARACTER_VOICES = {**settings.CHARACTER_VOICES, "maya": request.param}
    return request.param


@pytest.fixture
def fake_renderer(monkeypatch):
    renderer = Mock(return_value=b"0123456789")
    monkeypatch.setattr(storage, "render_media", renderer)
    return renderer


@pytest.fixture
def registered_audio(db):
    request = describe_audio("Nice to meet you.", "maya", "normal")
    register_media([request])
    return request
