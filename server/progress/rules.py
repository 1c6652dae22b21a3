"""Limits and reward amounts. The app receives them in the learner's state and holds no copy."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Rules:
    free_lessons_per_day: int = 3
    free_reads_per_month: int = 5
    lesson_coins: int = 10
    lesson_xp: int = 50
    roleplay_coins: int = 25
    roleplay_xp: int = 100
    review_xp: int = 5
    xp_per_level: int = 500


RULES = Rules()

HIGH_SCORE = 90
MAX_BATCH_SIZE = 200
