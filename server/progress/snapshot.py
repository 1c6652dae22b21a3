from dataclasses import dataclass
from typing import Any, NamedTuple

from django.db.models import F, Func, OuterRef, Q, Subquery, TextField, Value
from django.db.models.fields.json import KeyTextTransform
from django.db.models.functions import Coalesce, NullIf

from accounts.models import User
from library.models import GlossaryEntry
from progress.models import (
    Gamification,
    KnowledgeItem,
    LessonProgress,
    NotebookEntry,
    Profile,
    ReadProgress,
    RoleplayProgress,
    TemplateDraft,
)


class IsoInstant(Func):
    """Formats an instant as ISO 8601 text in PostgreSQL, to the millisecond."""

    template = (
        "replace(to_char(%(expressions)s AT TIME ZONE 'UTC', "
        """'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), '.000Z', 'Z')"""
    )
    output_field = TextField()


# The two longest lists are read as tuples with preformatted instants, which cost a fraction of
# model instances and datetime objects.
class KnownConcept(NamedTuple):
    concept_id: str
    strength: int
    peak_strength: int
    due_at_text: str
    last_seen_text: str
    review_count: int
    correct_review_count: int
    last_challenge_id: str | None
    is_learned: bool


class SavedWord(NamedTuple):
    glossary_id: str
    word: str
    local_meaning: str
    audio_url: str | None
    sentence: str
    source_read_id: str
    created_at_text: str


@dataclass(frozen=True)
class Snapshot:
    """A learner's rows, read once for both the rewards and the reply."""

    profile: Profile
    gamification: Gamification
    lessons: list[LessonProgress]
    roleplays: list[RoleplayProgress]
    knowledge: list[KnownConcept]
    notebook: list[SavedWord]
    ever_saved_word_count: int
    drafts: list[TemplateDraft]
    reads: list[ReadProgress]


def get_profile(user: User) -> Profile:
    return Profile.objects.filter(user=user).first() or Profile(user=user)


def get_gamification(user: User) -> Gamification:
    return Gamification.objects.filter(user=user).first() or Gamification(user=user)


def load_snapshot(user: User, profile: Profile, gamification: Gamification) -> Snapshot:
    roleplays = RoleplayProgress.objects.filter(user=user, completed_at__isnull=False)
    ever_saved_word_count = NotebookEntry.objects.filter(user=user, saved_version__gt="").count()
    return Snapshot(
        profile=profile,
        gamification=gamification,
        lessons=list(LessonProgress.objects.filter(user=user).order_by("lesson_id")),
        roleplays=list(roleplays.order_by("roleplay_id")),
        knowledge=_load_knowledge(user),
        notebook=_load_notebook(user, profile.explanation_lang) if ever_saved_word_count else [],
        ever_saved_word_count=ever_saved_word_count,
        drafts=list(TemplateDraft.objects.filter(user=user).order_by("template_id")),
        reads=list(ReadProgress.objects.filter(user=user).order_by("read_id")),
    )


def _load_knowledge(user: User) -> list[KnownConcept]:
    items = KnowledgeItem.objects.filter(user=user).annotate(
        is_learned=Q(learned_at__isnull=False),
        due_at_text=IsoInstant("due_at"),
        last_seen_text=IsoInstant("last_seen"),
    )
    return [
        KnownConcept(*row)
        for row in items.order_by("concept_id").values_list(*KnownConcept._fields)
    ]


def _load_notebook(user: User, language: str) -> list[SavedWord]:
    def select_from_glossary(value: Any) -> Subquery:
        entry = GlossaryEntry.objects.filter(id=OuterRef("glossary_id")).values(value=value)
        return Subquery(entry, output_field=TextField())

    entries = NotebookEntry.objects.filter(user=user, saved_version__gt=F("deleted_version"))
    rows = entries.order_by("-saved_version").annotate(
        local_meaning=Coalesce(
            select_from_glossary(KeyTextTransform(language, "meanings")), "meaning"
        ),
        created_at_text=IsoInstant("created_at"),
        audio_url=NullIf(select_from_glossary(F("audio_url")), Value(""), output_field=TextField()),
    )
    return [SavedWord(*row) for row in rows.values_list(*SavedWord._fields)]
