"""Writes compiled content to the database."""

from collections.abc import Sequence

from django.db import connection, transaction

from content import models
from content.pipeline.compilation import CompiledContent
from library.models import GlossaryEntry, Read, Template
from media.services import register_media

PUBLISHED_MODELS: tuple[type[models.PublishedModel], ...] = (
    models.Course,
    models.Mission,
    models.Lesson,
    models.Concept,
    models.Roleplay,
    models.SpeechTarget,
    models.Badge,
    models.PhonemeTip,
    GlossaryEntry,
    Read,
    Template,
)
BATCH_SIZE = 500


@transaction.atomic
def save_content(content: CompiledContent, fingerprint: str) -> None:
    """Make `content` the published content. Other rows are unpublished, not deleted."""
    with connection.cursor() as cursor:
        # Concurrent publications would otherwise mix their rows.
        cursor.execute(f"LOCK TABLE {models.Publication._meta.db_table} IN EXCLUSIVE MODE")
    for model in PUBLISHED_MODELS:
        replace_rows(model, content.list_rows(model))
    register_media(content.media_requests)
    models.Publication.objects.create(fingerprint=fingerprint)


def replace_rows(model: type[models.PublishedModel], rows: Sequence[models.PublishedModel]) -> None:
    manager = model._default_manager
    manager.bulk_create(
        rows,
        # A batch is sent as an array literal, and escaping large JSON into one is slow.
        batch_size=1 if issubclass(model, models.DocumentModel) else BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )
    removed_rows = manager.filter(is_published=True).exclude(id__in=[row.id for row in rows])
    removed_rows.update(is_published=False)
