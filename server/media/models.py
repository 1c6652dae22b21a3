from django.db import models

from media.descriptors import MediaRequest


class RegisteredMedia(models.Model):
    """A published MediaRequest. Rows are never deleted, so that cached URLs stay valid."""

    key = models.CharField(primary_key=True, max_length=32)
    text = models.TextField()
    spoken_text = models.TextField()
    speaker = models.CharField(max_length=16)
    speed = models.CharField(max_length=8)
    backdrop = models.CharField(max_length=64, blank=True)

    def build_request(self) -> MediaRequest:
        return MediaRequest(self.text, self.spoken_text, self.speaker, self.speed, self.backdrop)
