"""Small published rows for tests that need library ids but not library replies."""

from config.languages import EXPLANATION_LANGUAGES
from library.models import GlossaryEntry, Read, Template


def create_read(read_id: str = "read-1") -> Read:
    return Read.objects.create(id=read_id)


def create_template(template_id: str = "template-1", *, sentence_count: int = 6) -> Template:
    return Template.objects.create(id=template_id, summary={"sentence_count": sentence_count})


def create_glossary_entry(lemma: str = "book", part_of_speech: str = "noun") -> GlossaryEntry:
    """Create an entry whose meanings are `book (vi)`, `book (ja)` and so on."""
    return GlossaryEntry.objects.create(
        id=f"{lemma}.{part_of_speech}",
        lemma=lemma,
        part_of_speech=part_of_speech,
        meanings={language: f"{lemma} ({language})" for language in EXPLANATION_LANGUAGES},
        audio_url=f"/media/{lemma}.m4a",
    )
