from dataclasses import dataclass
from typing import Any, NamedTuple, TypeVar

from accounts.models import User
from config.compiled_query import CompiledQuery
from progress import queries
from progress.models import Gamification, Profile
from progress.snapshot_rows import (
    BadgeRow,
    DraftRow,
    KnowledgeRow,
    LessonRow,
    NotebookRow,
    ReadRow,
    RoleplayRow,
)

Row = TypeVar("Row", bound=NamedTuple)


@dataclass(frozen=True)
class Snapshot:
    """A learner's rows, read once for both the rewards and the reply."""

    profile: Profile
    gamification: Gamification
    lessons: list[LessonRow]
    roleplays: list[RoleplayRow]
    knowledge: list[KnowledgeRow]
    notebook: list[NotebookRow]
    ever_saved_word_count: int
    drafts: list[DraftRow]
    reads: list[ReadRow]


def get_profile(user: User) -> Profile:
    return queries.PROFILE.fetch_instance(user_id=user.id) or Profile(user=user)


def get_gamification(user: User) -> Gamification:
    return queries.GAMIFICATION.fetch_instance(user_id=user.id) or Gamification(user=user)


def load_snapshot(user: User, profile: Profile, gamification: Gamification) -> Snapshot:
    ever_saved_word_count = len(queries.EVER_SAVED_WORDS.fetch_rows(user_id=user.id))
    return Snapshot(
        profile=profile,
        gamification=gamification,
        lessons=load_lessons(user),
        roleplays=load_done_roleplays(user),
        knowledge=_load_rows(KnowledgeRow, queries.KNOWLEDGE, user),
        notebook=_load_notebook(user, profile.explanation_lang) if ever_saved_word_count else [],
        ever_saved_word_count=ever_saved_word_count,
        drafts=_load_rows(DraftRow, queries.DRAFTS, user),
        reads=_load_rows(ReadRow, queries.READS, user),
    )


def load_lessons(user: User) -> list[LessonRow]:
    return _load_rows(LessonRow, queries.LESSONS, user)


def load_done_roleplays(user: User) -> list[RoleplayRow]:
    return _load_rows(RoleplayRow, queries.DONE_ROLEPLAYS, user)


def load_badges(user: User) -> list[BadgeRow]:
    return _load_rows(BadgeRow, queries.BADGES, user)


def _load_notebook(user: User, language: str) -> list[NotebookRow]:
    return _load_rows(NotebookRow, queries.NOTEBOOK, user, language=language)


def _load_rows(
    row_class: type[Row], query: CompiledQuery[Any], user: User, **arguments: Any
) -> list[Row]:
    return list(map(row_class._make, query.fetch_rows(user_id=user.id, **arguments)))
