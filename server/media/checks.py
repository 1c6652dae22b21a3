from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.checks import CheckMessage, Error
from django.core.exceptions import ImproperlyConfigured

from media.voices import create_synthesizer
from media.voices.studio import load_manifest


def check_voice_settings(**kwargs: Any) -> list[CheckMessage]:
    """Report a malformed voice or studio manifest before any request depends on it."""
    try:
        for voice in settings.CHARACTER_VOICES.values():
            create_synthesizer(voice)
        if settings.STUDIO_RECORDINGS_DIRECTORY:
            load_manifest(Path(settings.STUDIO_RECORDINGS_DIRECTORY))
    except ImproperlyConfigured as error:
        return [Error(str(error), id="media.E001")]
    return []
