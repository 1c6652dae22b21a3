from dataclasses import dataclass

from accounts.models import User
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


@dataclass(frozen=True)
class Snapshot:
    """A learner's rows, read once for both the rewards and the reply."""

    profile: Profile
    gamification: Gamification
    lessons: list[LessonProgress]
    roleplays: list[RoleplayProgress]
    knowledge: list[KnowledgeItem]
    notebook: list[NotebookEntry]
    drafts: list[TemplateDraft]
    reads: list[ReadProgress]


def get_profile(user: User) -> Profile:
    return Profile.objects.filter(user=user).first() or Profile(user=user)


def get_gamification(user: User) -> Gamification:
    return Gamification.objects.filter(user=user).first() or Gamification(user=user)


def load_snapshot(user: User, profile: Profile, gamification: Gamification) -> Snapshot:
    roleplays = RoleplayProgress.objects.filter(user=user, completed_at__isnull=False)
    return Snapshot(
        profile=profile,
        gamification=gamification,
        lessons=list(LessonProgress.objects.filter(user=user).order_by("lesson_id")),
        roleplays=list(roleplays.order_by("roleplay_id")),
        knowledge=list(KnowledgeItem.objects.filter(user=user).order_by("concept_id")),
        notebook=list(NotebookEntry.objects.filter(user=user).order_by("-saved_version")),
        drafts=list(TemplateDraft.objects.filter(user=user).order_by("template_id")),
        reads=list(ReadProgress.objects.filter(user=user).order_by("read_id")),
    )
