"""A learner's rows as read-only tuples, which cost a fraction of model instances.

The field names are those of the model, or of an annotation. A `*_text` field is an `IsoInstant`.
"""

from datetime import datetime
from typing import NamedTuple

import orjson


class LessonRow(NamedTuple):
    lesson_id: str
    step_index: int
    score: int | None
    completed_at: datetime | None
    completed_timezone: str

    @property
    def state(self) -> str:
        return "done" if self.completed_at else "inProgress"


class RoleplayRow(NamedTuple):
    roleplay_id: str
    score: int | None
    completed_at_text: str


class KnowledgeRow(NamedTuple):
    concept_id: str
    strength: int
    peak_strength: int
    due_at_text: str
    last_seen_text: str
    review_count: int
    correct_review_count: int
    last_challenge_id: str | None
    is_learned: bool


class NotebookRow(NamedTuple):
    glossary_id: str
    word: str
    local_meaning: str
    audio_url: str | None
    sentence: str
    source_read_id: str
    created_at_text: str


class DraftRow(NamedTuple):
    template_id: str
    versioned_sentences: str  # JSON text
    versioned_fields: str  # JSON text
    completed_version: str
    reset_version: str
    updated_at_text: str

    @property
    def sentences(self) -> list[str]:
        texts = {
            int(index): text
            for index, (version, text) in orjson.loads(self.versioned_sentences).items()
            if version > self.reset_version
        }
        return [texts.get(index, "") for index in range(max(texts, default=-1) + 1)]

    @property
    def field_values(self) -> dict[str, str]:
        return {field: value for field, (_, value) in orjson.loads(self.versioned_fields).items()}

    @property
    def done(self) -> bool:
        return self.completed_version > self.reset_version


class ReadRow(NamedTuple):
    read_id: str
    level: str
    opened_at_text: str
    finished: bool


class BadgeRow(NamedTuple):
    badge_id: str
    earned_at_text: str
