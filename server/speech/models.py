import uuid

from django.conf import settings
from django.db import models

from content.models import SpeechTarget


class Recording(models.Model):
    """An uploaded file in the private `recordings` storage."""

    audio_key = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    upload_id = models.UUIDField(help_text="Chosen by the phone, so that a retry is idempotent.")
    content_type = models.TextField()
    created_at = models.DateTimeField(auto_now_add=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "upload_id"], name="unique_recording_upload")
        ]

    @property
    def file_name(self) -> str:
        return build_file_name(self.user_id, self.audio_key)


class Attempt(models.Model):
    """The score of one recording. It outlives the recording, so `audio_key` is no foreign key."""

    # The `outcome` of a recording that passed the upload's checks but failed to decode.
    INVALID_AUDIO = "invalidAudio"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    audio_key = models.UUIDField(unique=True)
    target = models.ForeignKey(SpeechTarget, on_delete=models.PROTECT, related_name="+")
    outcome = models.TextField(blank=True, help_text="Empty until the worker has scored it.")
    matched_text = models.TextField(null=True)  # noqa: DJ001
    words = models.JSONField(default=list, help_text="ScoredWord values.")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"], name="attempts_by_recency")]


def build_file_name(user_id: uuid.UUID, audio_key: uuid.UUID) -> str:
    return f"{user_id}/{audio_key}"
