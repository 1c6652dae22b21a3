import pytest

from progress.tests.course import complete_lesson, complete_roleplay, update_profile
from progress.tests.events import build_event


def complete_on_days(*days):
    return [complete_lesson(f"2026-03-{day:02d}T10:00:00Z") for day in days]


def get_streaks(result):
    gamification = result["state"]["gamification"]
    return gamification["streak"], gamification["bestStreak"]


def test_consecutive_days_extend_the_streak(sync):
    assert get_streaks(sync(*complete_on_days(16, 17, 18, 18))) == (3, 3)


def test_lesson_after_a_missed_day_sets_the_streak_to_one(sync):
    sync(*complete_on_days(14, 15, 16))

    assert get_streaks(sync(*complete_on_days(18))) == (1, 3)


def test_streak_is_zero_after_a_missed_day(sync):
    assert get_streaks(sync(*complete_on_days(14, 15, 16))) == (0, 3)


def test_streak_holds_until_the_end_of_the_next_local_day(sync):
    state = sync(complete_lesson("2026-03-17T23:00:00+07:00", "Asia/Bangkok"))["state"]

    assert state["gamification"]["streakExpiresAt"] == "2026-03-18T17:00:00Z"


def test_late_event_repairs_the_streak(sync):
    sync(*complete_on_days(15, 16, 18))

    assert get_streaks(sync(*complete_on_days(17))) == (4, 4)


def test_days_are_local(sync):
    instants = ["2026-03-17T23:59:00+09:00", "2026-03-18T00:01:00+09:00"]

    result = sync(*[complete_lesson(instant, "Asia/Tokyo") for instant in instants])

    assert get_streaks(result) == (2, 2)


def test_daylight_saving_change_does_not_break_the_streak(sync):
    instants = ["2025-11-01T00:01:00-07:00", "2025-11-02T23:59:00-08:00"]

    result = sync(*[complete_lesson(instant, "America/Los_Angeles") for instant in instants])

    assert get_streaks(result) == (0, 2)


def test_flight_from_los_angeles_to_tokyo_keeps_the_streak(sync):
    sync(
        *[
            complete_lesson(f"2026-03-{day}T22:00:00-07:00", "America/Los_Angeles")
            for day in range(12, 17)
        ]
    )

    assert get_streaks(sync(complete_lesson("2026-03-18T07:00:00+09:00", "Asia/Tokyo"))) == (6, 6)


def test_day_missed_in_both_timezones_breaks_the_streak(sync):
    sync(complete_lesson("2026-03-15T22:00:00-07:00", "America/Los_Angeles"))

    assert get_streaks(sync(complete_lesson("2026-03-18T07:00:00+09:00", "Asia/Tokyo"))) == (1, 1)


@pytest.mark.parametrize(
    ("build", "expected_streak"),
    [
        (complete_roleplay, 1),
        (lambda: build_event("reviewCompleted", itemCount=2), 1),
        (lambda: build_event("readFinished", readId="read-1", level="A2"), 0),
        (lambda: update_profile(dailyGoal=2), 0),
    ],
    ids=["roleplay", "review", "read", "settings"],
)
def test_only_lessons_roleplays_and_reviews_count(sync, build, expected_streak):
    assert get_streaks(sync(build()))[0] == expected_streak


def test_activity_covers_the_last_14_days(sync):
    state = sync(*complete_on_days(4, 5, 18, 18))["state"]

    assert state["gamification"]["activity"] == [
        {"date": "2026-03-05", "count": 1},
        {"date": "2026-03-18", "count": 2},
    ]
