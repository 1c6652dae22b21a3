import pytest

from progress.tests.course import CONCEPT_ID, answer_review, complete_lesson, flag_concept


def get_item(result):
    return next(item for item in result["state"]["knowledge"] if item["conceptId"] == CONCEPT_ID)


def answer_daily(*outcomes):
    """Return answers on consecutive days, the last one on March 10."""
    days = range(11 - len(outcomes), 11)
    return [
        answer_review(f"2026-03-{day:02d}T10:00:00Z", correct=correct)
        for day, correct in zip(days, outcomes, strict=True)
    ]


def test_finished_lesson_adds_its_concepts_as_new(sync):
    result = sync(complete_lesson("2026-03-01T10:00:00Z"))

    assert len(result["state"]["knowledge"]) == 4
    assert get_item(result) == {
        "conceptId": CONCEPT_ID,
        "strength": 0,
        "dueAt": "2026-03-02T10:00:00Z",
        "lastSeen": "2026-03-01T10:00:00Z",
        "reviewCount": 0,
        "lastChallengeId": None,
    }


@pytest.mark.parametrize(
    ("outcomes", "expected_strength", "expected_date"),
    [
        ([True], 1, "2026-03-12"),
        ([True] * 2, 2, "2026-03-14"),
        ([True] * 3, 3, "2026-03-18"),
        ([True] * 4, 4, "2026-03-26"),
        ([True] * 5, 5, "2026-04-11"),
        ([True] * 6, 5, "2026-04-11"),
        ([True, True, True, False], 2, "2026-03-11"),
        ([False], 0, "2026-03-11"),
    ],
)
def test_answers_set_strength_and_due_date(sync, outcomes, expected_strength, expected_date):
    item = get_item(sync(*answer_daily(*outcomes)))

    assert (item["strength"], item["dueAt"]) == (expected_strength, f"{expected_date}T10:00:00Z")


def test_earliest_answer_to_a_due_date_counts(sync):
    due_at = "2026-03-02T10:00:00Z"
    sync(answer_review("2026-03-03T10:00:00Z", due_at=due_at, correct=True))

    result = sync(answer_review("2026-03-02T11:00:00Z", due_at=due_at, correct=False))

    assert (get_item(result)["strength"], get_item(result)["reviewCount"]) == (0, 1)
    assert result["state"]["gamification"]["xp"] == 0


def test_item_remembers_its_last_challenge(sync):
    result = sync(
        answer_review("2026-03-05T10:00:00Z", challenge_id="second"),
        answer_review("2026-03-02T10:00:00Z", challenge_id="first"),
    )

    assert get_item(result)["lastChallengeId"] == "second"


def test_flag_makes_an_item_due_without_lowering_strength(sync):
    item = get_item(sync(*answer_daily(True, True), flag_concept("2026-03-11T10:00:00Z")))

    assert (item["strength"], item["dueAt"]) == (2, "2026-03-11T10:00:00Z")


def test_lesson_completion_does_not_postpone_a_flagged_item(sync):
    sync(flag_concept("2026-03-18T10:00:00Z"))

    result = sync(complete_lesson("2026-03-18T10:05:00Z"))

    assert get_item(result)["dueAt"] == "2026-03-18T10:00:00Z"


def test_replay_does_not_reschedule_an_item(sync):
    sync(complete_lesson("2026-03-01T10:00:00Z"))

    assert get_item(sync(complete_lesson()))["dueAt"] == "2026-03-02T10:00:00Z"


def test_answer_from_a_slow_clock_clears_the_flag_that_it_names(sync):
    sync(flag_concept("2026-03-18T10:00:00Z"))

    result = sync(answer_review("2026-03-17T11:00:00Z", due_at="2026-03-18T10:00:00Z"))

    assert get_item(result)["dueAt"] == "2026-03-19T11:00:00Z"


def test_due_date_has_the_precision_of_javascript(sync):
    item = get_item(sync(flag_concept("2026-03-18T10:00:00.123456Z")))

    assert item["dueAt"] == "2026-03-18T10:00:00.123Z"
