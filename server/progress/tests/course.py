"""A small course, and events that refer to it."""

from content.tests.factories import create_mission
from library.models import GlossaryEntry, Read, Template
from progress.tests.events import build_event

LESSON_IDS = [f"mission-{mission}-lesson-{lesson}" for mission in (1, 2) for lesson in (1, 2, 3)]
LESSON_ID = LESSON_IDS[0]
CONCEPT_ID = f"{LESSON_ID}-concept-1"
ROLEPLAY_ID = "mission-1-roleplay"
READ_IDS = [f"read-{number}" for number in range(1, 8)]


def create_content():
    create_mission("mission-1")
    create_mission("mission-2")
    Read.objects.bulk_create(Read(id=read_id) for read_id in READ_IDS)
    Template.objects.create(id="template-1")
    GlossaryEntry.objects.create(id="book.verb", meanings={"th": "จอง", "es": "reservar"})


def complete_lesson(occurred_at=None, timezone="UTC", *, lesson_id=LESSON_ID, score=80):
    return build_event("lessonCompleted", occurred_at, timezone, lessonId=lesson_id, score=score)


def complete_roleplay(occurred_at=None, *, score=80):
    return build_event("roleplayCompleted", occurred_at, roleplayId=ROLEPLAY_ID, score=score)


def answer_review(occurred_at, *, due_at=None, correct=True, challenge_id="challenge-1"):
    return build_event(
        "reviewAnswered",
        occurred_at,
        conceptId=CONCEPT_ID,
        dueAt=due_at or occurred_at,
        challengeId=challenge_id,
        correct=correct,
    )


def flag_concept(occurred_at):
    return build_event("conceptsFlagged", occurred_at, conceptIds=[CONCEPT_ID])


def update_profile(occurred_at=None, timezone="UTC", **changes):
    return build_event("profileUpdated", occurred_at, timezone, changes=changes)


def save_word(occurred_at=None):
    return build_event(
        "wordSaved",
        occurred_at,
        glossaryId="book.verb",
        word="book",
        meaning="จอง",
        sentence="Book a room.",
        readId="read-1",
    )


def delete_word(occurred_at=None):
    return build_event("wordDeleted", occurred_at, glossaryId="book.verb")


def edit_draft(event_type, occurred_at=None, **fields):
    return build_event(event_type, occurred_at, templateId="template-1", **fields)


def build_event_of_each_type():
    return [
        update_profile(explanationLang="th", courseId="course-1"),
        build_event("lessonProgressed", lessonId=LESSON_ID, stepIndex=3),
        complete_lesson(),
        build_event("lessonScored", lessonId=LESSON_ID, score=95),
        complete_roleplay(),
        build_event("roleplayScored", roleplayId=ROLEPLAY_ID, score=95),
        flag_concept("2026-03-17T09:00:00Z"),
        answer_review("2026-03-17T10:00:00Z"),
        build_event("reviewCompleted", itemCount=1),
        build_event("speechScored", score=100, wordCount=4, greenWordCount=4),
        build_event("readOpened", readId="read-1", level="B1"),
        build_event("readFinished", readId="read-1", level="B1"),
        delete_word("2026-03-17T10:00:00Z"),
        save_word(),
        edit_draft("draftReset", "2026-03-17T10:00:00Z"),
        edit_draft("draftSentenceSaved", sentenceIndex=0, text="Hi {manager},"),
        edit_draft("draftFieldSaved", field="manager", value="Ana"),
        edit_draft("draftCompleted"),
    ]
