from unittest.mock import patch

import pytest
from django.db import OperationalError, connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import create_client, create_user, get_error_code, run_in_parallel
from content.models import Lesson
from progress.event_serializers import EVENT_SERIALIZERS
from progress.tests.course import (
    LESSON_ID,
    LESSON_IDS,
    answer_review,
    build_event_of_each_type,
    complete_lesson,
    complete_roleplay,
    update_profile,
)
from progress.tests.events import build_event


def test_every_event_type_is_accepted(sync):
    events = build_event_of_each_type()

    assert sync(*events)["acceptedIds"] == [event["id"] for event in events]
    assert {event["type"] for event in events} == set(EVENT_SERIALIZERS)


def test_state_endpoint_matches_the_sync_reply(sync, api_client):
    state = sync(*build_event_of_each_type())["state"]

    assert api_client.get("/state").json() == state


def test_lesson_progress_is_saved(sync):
    state = sync(build_event("lessonProgressed", lessonId=LESSON_ID, stepIndex=7))["state"]

    assert state["lessons"] == [
        {
            "lessonId": LESSON_ID,
            "state": "inProgress",
            "stepIndex": 7,
            "score": None,
            "completedAt": None,
        }
    ]


@pytest.mark.parametrize("scores", [(90, 70), (70, 90)])
def test_sync_keeps_higher_score_and_rewards_once(sync, scores):
    events = [complete_lesson(score=score) for score in scores]

    results = [sync(event) for event in events * 2]

    assert results[-1]["state"]["lessons"][0]["score"] == 90
    assert [result["rewards"]["coins"] for result in results] == [10, 0, 0, 0]


def test_late_score_completes_a_lesson_without_one(sync):
    sync(complete_lesson(score=None))

    state = sync(build_event("lessonScored", lessonId=LESSON_ID, score=64))["state"]

    assert (state["lessons"][0]["state"], state["lessons"][0]["score"]) == ("done", 64)
    assert state["gamification"]["activity"] == [{"date": "2026-03-18", "count": 1}]


def test_roleplay_keeps_higher_score(sync):
    state = sync(complete_roleplay(score=90), complete_roleplay(score=70))["state"]

    assert state["roleplays"][0]["score"] == 90


def test_repeated_event_is_accepted_but_applied_once(sync):
    event = build_event("speechScored", score=50, wordCount=4, greenWordCount=2)
    sync(event, event)

    result = sync(event)

    assert result["acceptedIds"] == [event["id"]]
    assert result["state"]["metrics"]["green_words"] == 2


def test_event_ids_are_scoped_to_the_learner(sync):
    event = complete_lesson()
    create_client(create_user()).post("/sync", {"events": [event]})

    assert sync(event)["rewards"]["coins"] == 10


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"type": "lessonSkipped"}, "invalid_event"),
        ({"type": ["lessonCompleted"]}, "invalid_event"),
        ({"id": "1"}, "invalid_event"),
        ({"score": 101}, "invalid_event"),
        ({"timezone": "Mars/Olympus"}, "invalid_event"),
        ({"occurredAt": "yesterday"}, "invalid_event"),
        ({"occurredAt": "9999-12-31T23:59:59-10:00"}, "invalid_event"),
        ({"lessonId": "a\x00b"}, "invalid_event"),
        ({"lessonId": "missing"}, "unknown_content"),
    ],
    ids=str,
)
def test_bad_event_is_rejected_without_blocking_the_rest(sync, changes, expected_code):
    bad_event, good_event = complete_lesson() | changes, complete_roleplay()

    result = sync(bad_event, good_event)

    assert result["rejected"] == [{"id": bad_event["id"], "code": expected_code}]
    assert result["acceptedIds"] == [good_event["id"]]


def test_unpublished_lesson_still_counts(sync):
    Lesson.objects.update(is_published=False)

    assert sync(complete_lesson())["rewards"]["coins"] == 10


def test_future_instant_counts_as_the_present(sync):
    state = sync(complete_lesson("2026-03-19T12:00:00Z"))["state"]

    assert state["lessons"][0]["completedAt"] == "2026-03-18T12:00:00Z"


def test_work_from_a_reset_clock_is_kept(sync):
    event = complete_lesson("0001-01-01T00:00:00Z", "America/Lima")

    assert sync(event)["rewards"]["coins"] == 10


def test_batch_over_200_events_is_refused(api_client):
    response = api_client.post("/sync", {"events": [{}] * 201})

    assert (response.status_code, get_error_code(response)) == (400, "max_length")


def test_failed_batch_is_rolled_back_and_can_be_resent(sync, api_client):
    event = complete_lesson()
    with patch("progress.sync.grant_rewards", side_effect=OperationalError):
        response = api_client.post("/sync", {"events": [event]})

    assert response.status_code == 503
    assert sync(event)["rewards"]["coins"] == 10


def test_query_count_is_independent_of_batch_size_and_history(sync):
    def count_queries(events):
        with CaptureQueriesContext(connection) as queries:
            sync(*events)
        return len(queries)

    sync(update_profile(dailyGoal=2))
    small_count = count_queries(build_event_of_each_type())
    history = [answer_review(f"2025-{month:02d}-01T10:00:00Z") for month in range(1, 13)]
    history += [complete_lesson(f"2026-02-{day:02d}T10:00:00Z") for day in range(1, 29)]
    history += [complete_lesson(lesson_id=lesson_id) for lesson_id in LESSON_IDS]

    assert count_queries(history + build_event_of_each_type()) == small_count


@pytest.mark.django_db(transaction=True)
def test_parallel_syncs_apply_every_event_once(user, api_client, content):
    shared_event = complete_lesson()
    batches = [[shared_event, complete_lesson(lesson_id=lesson_id)] for lesson_id in LESSON_IDS[1:]]

    results = run_in_parallel(
        lambda events: create_client(user).post("/sync", {"events": events}).json(), batches
    )

    assert sum(result["rewards"]["coins"] for result in results) == 60
    assert api_client.get("/state").json()["gamification"]["activity"][0]["count"] == 6
