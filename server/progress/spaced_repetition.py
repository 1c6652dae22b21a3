from datetime import datetime, timedelta
from typing import NamedTuple

from progress.models import KnowledgeItem

INTERVAL_DAYS_BY_STRENGTH = (1, 2, 4, 8, 16, 32)
MAX_STRENGTH = 5
MASTERED_STRENGTH = 4


class Answer(NamedTuple):
    """Sorts by time. At the same instant, a wrong answer comes first."""

    answered_at: datetime
    is_correct: bool
    challenge_id: str
    due_at: datetime


def schedule_item(item: KnowledgeItem, answers: list[Answer]) -> None:
    """Derive the strength and due date of `item` from all of its counted `answers`."""
    answers = sorted(answers)
    item.strength = item.peak_strength = 0
    for answer in answers:
        change = 1 if answer.is_correct else -1
        item.strength = min(max(item.strength + change, 0), MAX_STRENGTH)
        item.peak_strength = max(item.peak_strength, item.strength)

    last_answer = answers[-1] if answers else None
    due_dates = []
    if last_answer:
        days = INTERVAL_DAYS_BY_STRENGTH[item.strength] if last_answer.is_correct else 1
        due_dates.append(last_answer.answered_at + timedelta(days=days))
    elif item.learned_at:
        due_dates.append(item.learned_at + timedelta(days=1))
    if item.flagged_at and not _is_flag_answered(item.flagged_at, answers):
        due_dates.append(item.flagged_at)

    seen_dates = [
        item.learned_at,
        item.flagged_at,
        last_answer.answered_at if last_answer else None,
    ]
    item.due_at = min(due_dates)
    item.last_seen = max(seen_at for seen_at in seen_dates if seen_at)
    item.review_count = len(answers)
    item.correct_review_count = sum(answer.is_correct for answer in answers)
    item.last_challenge_id = last_answer.challenge_id if last_answer else None


def _is_flag_answered(flagged_at: datetime, answers: list[Answer]) -> bool:
    # The due_at comparison covers a device whose clock is behind the one that set the flag.
    return any(answer.answered_at > flagged_at or answer.due_at == flagged_at for answer in answers)
