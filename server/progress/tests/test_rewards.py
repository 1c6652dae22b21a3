import pytest

from content.constants import BADGE_METRICS
from content.tests.factories import create_badge
from progress.tests.course import (
    LESSON_IDS,
    answer_review,
    build_event_of_each_type,
    complete_lesson,
    complete_roleplay,
    delete_word,
    save_word,
)
from progress.tests.events import build_event


@pytest.mark.parametrize(
    ("build", "expected_coins", "expected_xp"),
    [
        (complete_lesson, 10, 50),
        (complete_roleplay, 25, 100),
        (lambda: answer_review("2026-03-17T10:00:00Z"), 0, 5),
        (lambda: answer_review("2026-03-17T10:00:00Z", correct=False), 0, 0),
    ],
    ids=["lesson", "roleplay", "correct review", "wrong review"],
)
def test_only_the_first_completion_is_rewarded(sync, build, expected_coins, expected_xp):
    assert sync(build())["rewards"] == {"coins": expected_coins, "xp": expected_xp, "badgeIds": []}
    assert sync(build())["rewards"] == {"coins": 0, "xp": 0, "badgeIds": []}


def test_level_rises_at_500_xp(sync):
    sync(complete_roleplay(), *[complete_lesson(lesson_id=lesson_id) for lesson_id in LESSON_IDS])
    answers = [answer_review(f"2026-02-{day:02d}T10:00:00Z") for day in range(1, 21)]

    levels = [sync(*batch)["state"]["gamification"]["level"] for batch in (answers[1:], answers)]

    assert levels == [1, 2]


def test_every_badge_metric_is_counted(sync):
    answers = [answer_review(f"2026-02-{day:02d}T10:00:00Z") for day in range(1, 4)]

    metrics = sync(*answers, *build_event_of_each_type())["state"]["metrics"]

    assert metrics == dict.fromkeys(BADGE_METRICS, 1) | {
        "coins": 35,
        "green_words": 4,
        "correct_reviews": 4,
        "concepts_learned": 4,
    }


def test_recording_without_words_is_not_all_green(sync):
    result = sync(build_event("speechScored", score=0, wordCount=0, greenWordCount=0))

    assert result["state"]["metrics"]["all_green_recordings"] == 0


def test_badge_is_earned_once_at_its_threshold(sync):
    create_badge("two-lessons", metric="lessons_completed", threshold=2)

    results = [sync(complete_lesson(lesson_id=lesson_id)) for lesson_id in LESSON_IDS[:3]]

    assert [result["rewards"]["badgeIds"] for result in results] == [[], ["two-lessons"], []]
    assert results[-1]["state"]["badges"] == [
        {"badgeId": "two-lessons", "earnedAt": "2026-03-18T12:00:00Z"}
    ]


def test_mission_badge_needs_its_roleplay(sync):
    create_badge("first-mission", mission_id="mission-1")
    create_badge("second-mission", mission_id="mission-2")

    assert sync(complete_roleplay())["rewards"]["badgeIds"] == ["first-mission"]


def test_deleting_a_word_keeps_its_badge(sync):
    create_badge("first-word", metric="words_saved", threshold=1)
    sync(save_word("2026-03-17T10:00:00Z"))

    assert sync(delete_word())["state"]["badges"][0]["badgeId"] == "first-word"


def test_forgetting_a_concept_keeps_its_badge(sync):
    create_badge("mastered", metric="concepts_mastered", threshold=1)
    sync(*[answer_review(f"2026-02-{day:02d}T10:00:00Z") for day in range(1, 5)])

    result = sync(answer_review("2026-03-01T10:00:00Z", correct=False))

    assert result["state"]["badges"][0]["badgeId"] == "mastered"
