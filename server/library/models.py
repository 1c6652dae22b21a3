"""Published reads, glossary and templates. `publish_content` is the only writer."""

from django.db import models

from content.models import DocumentModel, PublishedModel


class Read(DocumentModel):
    summary = models.JSONField(default=dict)


class GlossaryEntry(PublishedModel):
    """One sense of a lemma, such as `book.verb` or `line.noun.queue`."""

    lemma = models.TextField()
    part_of_speech = models.CharField(max_length=20, default="noun")
    meanings = models.JSONField(default=dict, help_text="Language code to meaning.")
    audio_url = models.TextField(blank=True)


class Template(DocumentModel):
    summary = models.JSONField(default=dict)
