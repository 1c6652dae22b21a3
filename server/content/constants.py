"""Closed value sets that the source schema and the API share."""

from typing import Literal, get_args

Speaker = Literal["maya", "daniel"]
WordClass = Literal["noun", "verb", "adjective", "adverb", "phrase"]
ChallengeType = Literal["choice", "gap", "order"]
BadgeFamily = Literal["speaking", "missions", "lessons", "streak", "review", "library", "levels"]
BadgeMetric = Literal[
    "lessons_completed",
    "high_score_lessons",
    "roleplays_completed",
    "best_streak",
    "active_days",
    "level",
    "coins",
    "recordings_scored",
    "all_green_recordings",
    "green_words",
    "correct_reviews",
    "concepts_learned",
    "concepts_mastered",
    "reads_finished",
    "words_saved",
    "templates_completed",
]

SPEAKERS: tuple[Speaker, ...] = get_args(Speaker)
WORD_CLASSES: tuple[WordClass, ...] = get_args(WordClass)
CHALLENGE_TYPES: tuple[ChallengeType, ...] = get_args(ChallengeType)
BADGE_FAMILIES: tuple[BadgeFamily, ...] = get_args(BadgeFamily)
BADGE_METRICS: tuple[BadgeMetric, ...] = get_args(BadgeMetric)
CONCEPT_KINDS = ("word", "grammar")
