from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime

from accounts.models import User
from content.models import Concept
from progress.events import Event, filter_events
from progress.expressions import IsoInstant
from progress.merging.rows import load_rows, save_rows
from progress.models import KnowledgeItem, ReviewAnswer
from progress.spaced_repetition import Answer, schedule_item

# Concept id, then due date, to the earliest answer.
AnswerHistory = dict[str, dict[datetime, Answer]]


def merge_knowledge(user: User, events: list[Event]) -> None:
    events = filter_events(events, "lessonCompleted", "conceptsFlagged", "reviewAnswered")
    if not events:
        return
    learned_concepts = _list_learned_concepts(filter_events(events, "lessonCompleted"))
    flagged_concepts = [
        (concept_id, event.occurred_at)
        for event in filter_events(events, "conceptsFlagged")
        for concept_id in event.data["concept_ids"]
    ]
    answer_events = filter_events(events, "reviewAnswered")
    concept_ids = {concept_id for concept_id, _ in learned_concepts + flagged_concepts}
    concept_ids.update(event.data["concept_id"] for event in answer_events)

    items = load_rows(KnowledgeItem, user, "concept_id", concept_ids)
    for concept_id, learned_at in learned_concepts:
        items[concept_id].learned_at = min(learned_at, items[concept_id].learned_at or learned_at)
    for concept_id, flagged_at in flagged_concepts:
        items[concept_id].flagged_at = max(flagged_at, items[concept_id].flagged_at or flagged_at)

    history = _load_answer_history(user, concept_ids)
    _merge_answers(user, history, answer_events)
    for concept_id, item in items.items():
        schedule_item(item, list(history[concept_id].values()))
    save_rows(KnowledgeItem, items.values())


def _list_learned_concepts(completions: list[Event]) -> list[tuple[str, datetime]]:
    lesson_ids = {event.data["lesson_id"] for event in completions}
    concepts = Concept.objects.filter(lesson_id__in=lesson_ids, is_published=True).order_by()
    concept_ids_by_lesson = defaultdict(list)
    for concept_id, lesson_id in concepts.values_list("id", "lesson_id"):
        concept_ids_by_lesson[lesson_id].append(concept_id)
    return [
        (concept_id, event.occurred_at)
        for event in completions
        for concept_id in concept_ids_by_lesson[event.data["lesson_id"]]
    ]


def _load_answer_history(user: User, concept_ids: Iterable[str]) -> AnswerHistory:
    history: AnswerHistory = defaultdict(dict)
    rows = ReviewAnswer.objects.filter(user=user, concept_id__in=concept_ids)
    values = rows.values_list(
        "concept_id", IsoInstant("answered_at"), "is_correct", "challenge_id", IsoInstant("due_at")
    )
    for concept_id, answered_at_text, is_correct, challenge_id, due_at_text in values:
        answered_at = datetime.fromisoformat(answered_at_text)
        due_at = datetime.fromisoformat(due_at_text)
        history[concept_id][due_at] = Answer(answered_at, is_correct, challenge_id, due_at)
    return history


def _merge_answers(user: User, history: AnswerHistory, events: list[Event]) -> None:
    changed_rows = {}
    for event in events:
        concept_id, due_at = event.data["concept_id"], event.data["due_at"]
        answer = Answer(
            event.occurred_at, event.data["correct"], event.data["challenge_id"], due_at
        )
        if due_at not in history[concept_id] or answer < history[concept_id][due_at]:
            history[concept_id][due_at] = answer
            changed_rows[concept_id, due_at] = ReviewAnswer(
                user=user, concept_id=concept_id, **answer._asdict()
            )
    save_rows(ReviewAnswer, changed_rows.values())
