from datetime import UTC, datetime, timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from accounts.tests.factories import create_user
from content.constants import BADGE_METRICS
from content.tests.factories import create_badge
from progress.state_serializers import LearnerStateSerializer
from progress.sync import sync_events
from progress.tests.course import CONCEPT_ID, LESSON_IDS, ROLEPLAY_ID

# Few distinct instants and ids, so that events collide. The last instants are in the future.
instants = st.integers(0, 16).map(
    lambda index: (datetime(2026, 3, 13, tzinfo=UTC) + timedelta(hours=9 * index)).isoformat()
)
timezones = st.sampled_from(["UTC", "America/Los_Angeles", "Asia/Tokyo", "Pacific/Kiritimati"])
scores = st.integers(0, 100)
lesson_ids = st.sampled_from(LESSON_IDS[:2])
texts = st.sampled_from(["one", "two"])
read_fields = {"readId": st.just("read-1"), "level": st.sampled_from(["A2", "B1"])}
template_id = st.just("template-1")
glossary_id = st.just("book.verb")


def build_events(event_type, **fields):
    common = {"id": st.uuids().map(str), "occurredAt": instants, "timezone": timezones}
    return st.fixed_dictionaries({"type": st.just(event_type), **common, **fields})


activity_events = st.one_of(
    build_events("lessonCompleted", lessonId=lesson_ids, score=st.none() | scores),
    build_events("lessonProgressed", lessonId=lesson_ids, stepIndex=st.integers(0, 20)),
    build_events("lessonScored", lessonId=lesson_ids, score=scores),
    build_events("roleplayCompleted", roleplayId=st.just(ROLEPLAY_ID), score=st.none() | scores),
    build_events("roleplayScored", roleplayId=st.just(ROLEPLAY_ID), score=scores),
    build_events("reviewCompleted", itemCount=st.just(1)),
    build_events(
        "speechScored", score=scores, wordCount=st.just(2), greenWordCount=st.integers(0, 2)
    ),
)
review_events = st.one_of(
    build_events("lessonCompleted", lessonId=lesson_ids, score=scores),
    build_events("conceptsFlagged", conceptIds=st.just([CONCEPT_ID])),
    build_events(
        "reviewAnswered",
        conceptId=st.just(CONCEPT_ID),
        dueAt=st.sampled_from([f"2026-03-{day}T00:00:00Z" for day in range(13, 18)]),
        challengeId=texts,
        correct=st.booleans(),
    ),
)
edit_events = st.one_of(
    build_events(
        "profileUpdated",
        changes=st.fixed_dictionaries(
            {"courseId": st.just("course-1"), "explanationLang": st.sampled_from(["th", "es"])},
            optional={"uiLang": st.sampled_from(["en", "th"]), "dailyGoal": st.integers(1, 3)},
        ),
    ),
    build_events("readOpened", **read_fields),
    build_events("readFinished", **read_fields),
    build_events(
        "wordSaved",
        glossaryId=glossary_id,
        word=texts,
        meaning=texts,
        sentence=texts,
        readId=st.just("read-1"),
    ),
    build_events("wordDeleted", glossaryId=glossary_id),
    build_events(
        "draftSentenceSaved", templateId=template_id, sentenceIndex=st.integers(0, 1), text=texts
    ),
    build_events("draftFieldSaved", templateId=template_id, field=texts, value=texts),
    build_events("draftCompleted", templateId=template_id),
    build_events("draftReset", templateId=template_id),
)


def sync_new_learner(batches):
    user = create_user()
    results = [sync_events(user=user, raw_events=batch) for batch in batches]
    assert not any(result.rejected for result in results)
    state = LearnerStateSerializer(results[-1].state).data
    assert sum(result.rewards.coins for result in results) == state["gamification"]["coins"]
    return state


def check_order_independence(event_strategy):
    create_badge("mission", mission_id="mission-1")
    for metric in BADGE_METRICS:
        create_badge(f"{metric}-1", metric=metric, threshold=1)
        create_badge(f"{metric}-2", metric=metric, threshold=2)

    @settings(max_examples=25, suppress_health_check=[HealthCheck.too_slow])
    @given(st.lists(event_strategy, min_size=6, max_size=14), st.data())
    def check(events, data):
        repeated_events = data.draw(st.lists(st.sampled_from(events), max_size=3))
        shuffled = data.draw(st.permutations(events + repeated_events))
        size = data.draw(st.integers(3, 6))
        batches = [shuffled[start : start + size] for start in range(0, len(shuffled), size)]

        assert sync_new_learner(batches) == sync_new_learner([events])

    check()


def test_any_order_gives_the_same_streak_coins_xp_and_badges(content):
    check_order_independence(activity_events)


def test_any_order_gives_the_same_review_schedule(content):
    check_order_independence(review_events)


def test_any_order_gives_the_same_settings_notebook_and_drafts(content):
    check_order_independence(edit_events)
