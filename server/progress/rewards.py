"""Coins, XP and badges are functions of the merged rows, so none can be granted twice."""

from dataclasses import dataclass, field
from datetime import datetime

from accounts.models import User
from config.compiled_query import CompiledQuery
from content.models import Badge
from progress.models import UserBadge
from progress.rules import HIGH_SCORE, RULES
from progress.snapshot import Snapshot, load_badges
from progress.spaced_repetition import MASTERED_STRENGTH

BADGE_RULES = CompiledQuery(
    Badge.objects.filter(is_published=True).values_list(
        "id", "metric", "threshold", "mission__roleplay"
    )
)


@dataclass(frozen=True)
class Rewards:
    coins: int = 0
    xp: int = 0
    badge_ids: list[str] = field(default_factory=list)


def get_level(xp: int) -> int:
    return xp // RULES.xp_per_level + 1


def compute_metrics(snapshot: Snapshot) -> dict[str, int]:
    """Metrics are lifetime totals: deleting a word or forgetting a concept lowers none."""
    gamification = snapshot.gamification
    done_lessons = [lesson for lesson in snapshot.lessons if lesson.completed_at]
    knowledge = snapshot.knowledge
    return {
        "lessons_completed": len(done_lessons),
        "high_score_lessons": sum((lesson.score or 0) >= HIGH_SCORE for lesson in done_lessons),
        "roleplays_completed": len(snapshot.roleplays),
        "best_streak": gamification.best_streak,
        "active_days": gamification.active_day_count,
        "level": get_level(gamification.xp),
        "coins": gamification.coins,
        "recordings_scored": gamification.recording_count,
        "all_green_recordings": gamification.all_green_recording_count,
        "green_words": gamification.green_word_count,
        "correct_reviews": sum(item.correct_review_count for item in knowledge),
        "concepts_learned": sum(item.is_learned for item in knowledge),
        "concepts_mastered": sum(item.peak_strength >= MASTERED_STRENGTH for item in knowledge),
        "reads_finished": sum(read.finished for read in snapshot.reads),
        "words_saved": snapshot.ever_saved_word_count,
        "templates_completed": sum(bool(draft.completed_version) for draft in snapshot.drafts),
    }


def grant_rewards(user: User, snapshot: Snapshot, now: datetime) -> Rewards:
    """Save the learner's totals and badges, and return what is new."""
    gamification = snapshot.gamification
    previous_coins, previous_xp = gamification.coins, gamification.xp
    metrics = compute_metrics(snapshot)
    gamification.coins = (
        metrics["lessons_completed"] * RULES.lesson_coins
        + metrics["roleplays_completed"] * RULES.roleplay_coins
    )
    gamification.xp = (
        metrics["lessons_completed"] * RULES.lesson_xp
        + metrics["roleplays_completed"] * RULES.roleplay_xp
        + metrics["correct_reviews"] * RULES.review_xp
    )
    gamification.save()
    return Rewards(
        coins=gamification.coins - previous_coins,
        # XP falls when another device's earlier, wrong answer replaces a correct one.
        xp=max(gamification.xp - previous_xp, 0),
        badge_ids=_update_badges(user, snapshot, now),
    )


def _update_badges(user: User, snapshot: Snapshot, now: datetime) -> list[str]:
    metrics = compute_metrics(snapshot)
    done_roleplay_ids = {roleplay.roleplay_id for roleplay in snapshot.roleplays}
    held_ids = {badge.badge_id for badge in load_badges(user)}
    earned_ids, withdrawn_ids = [], []
    for badge_id, metric, threshold, roleplay_id in BADGE_RULES.fetch_rows():
        is_met = metrics[metric] >= (threshold or 0) if metric else roleplay_id in done_roleplay_ids
        if is_met and badge_id not in held_ids:
            earned_ids.append(badge_id)
        elif not is_met and badge_id in held_ids:
            # A late event replaced the answer that earned it; sync order must not decide badges.
            withdrawn_ids.append(badge_id)

    UserBadge.objects.bulk_create(
        UserBadge(user=user, badge_id=badge_id, earned_at=now) for badge_id in earned_ids
    )
    if withdrawn_ids:
        UserBadge.objects.filter(user=user, badge_id__in=withdrawn_ids).delete()
    return earned_ids
