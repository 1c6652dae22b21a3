from django.apps import AppConfig
from django.core import checks

from media.checks import check_voice_settings


class MediaConfig(AppConfig):
    name = "media"

    def ready(self) -> None:
        checks.register(check_voice_settings)
