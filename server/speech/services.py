"""Stores and deletes learners' recordings."""

from datetime import timedelta
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import Storage, storages
from django.db import IntegrityError, transaction
from django.db.models import QuerySet
from django.utils import timezone

from speech.models import Recording
from speech.uploads import validate_upload

RETENTION = timedelta(days=30)
DELETION_BATCH_SIZE = 500
AUDIO_CONTENT_TYPES = frozenset(
    {"audio/mp4", "audio/m4a", "audio/x-m4a", "audio/webm", "audio/ogg", "audio/wav"}
)


def get_recording_storage() -> Storage:
    return storages["recordings"]


def save_recording(*, user_id: UUID, upload_id: UUID, data: bytes, content_type: str) -> Recording:
    """Return the earlier recording if the learner has already sent `upload_id`."""
    validate_upload(data)
    if content_type not in AUDIO_CONTENT_TYPES:
        content_type = "application/octet-stream"
    try:
        # A storage failure rolls the row back, so the phone's retry stores the file again.
        with transaction.atomic():
            recording = Recording.objects.create(
                user_id=user_id, upload_id=upload_id, content_type=content_type
            )
            get_recording_storage().save(recording.file_name, ContentFile(data))
    except IntegrityError:
        return Recording.objects.get(user_id=user_id, upload_id=upload_id)
    return recording


def delete_expired_recordings() -> None:
    _delete_recordings(Recording.objects.filter(created_at__lte=timezone.now() - RETENTION))


def delete_user_recordings(*, user_id: UUID) -> None:
    _delete_recordings(Recording.objects.filter(user_id=user_id))


def _delete_recordings(recordings: QuerySet[Recording]) -> None:
    """Delete each file before its row, so that an interrupted run leaves no orphaned file."""
    while batch := list(recordings[:DELETION_BATCH_SIZE]):
        for recording in batch:
            get_recording_storage().delete(recording.file_name)
        Recording.objects.filter(pk__in=[recording.pk for recording in batch]).delete()
