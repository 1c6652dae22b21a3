"""Turns a batch's raw objects into valid events and rejections."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from config.serializers import get_serializer
from content.models import Concept, Course, Lesson, PublishedModel, Roleplay
from library.models import GlossaryEntry, Read, Template
from progress.event_serializers import EVENT_SERIALIZERS

REFERENCED_MODELS: dict[str, type[PublishedModel]] = {
    "course_id": Course,
    "lesson_id": Lesson,
    "roleplay_id": Roleplay,
    "concept_id": Concept,
    "read_id": Read,
    "glossary_id": GlossaryEntry,
    "template_id": Template,
}


@dataclass(frozen=True)
class Event:
    id: UUID
    type: str
    occurred_at: datetime
    timezone: str
    # Sorts events by time, with a deterministic tiebreak, for last-writer-wins fields.
    version: str
    data: dict[str, Any]


@dataclass(frozen=True)
class Rejection:
    id: str
    code: str


def parse_events(
    raw_events: list[dict[str, Any]], now: datetime
) -> tuple[list[Event], list[Rejection]]:
    events, rejections = [], []
    for raw_event in raw_events:
        try:
            events.append(_parse_event(raw_event, now))
        except ValidationError:
            raw_id = raw_event.get("id")
            is_printable = isinstance(raw_id, str) and raw_id.isprintable()
            rejections.append(Rejection(str(raw_id) if is_printable else "", "invalid_event"))

    unknown_references = _find_unknown_references(events)
    known_events = []
    for event in events:
        if unknown_references.isdisjoint(_list_references(event)):
            known_events.append(event)
        else:
            rejections.append(Rejection(str(event.id), "unknown_content"))
    return known_events, rejections


def filter_events(events: list[Event], *event_types: str) -> list[Event]:
    return [event for event in events if event.type in event_types]


def _parse_event(raw_event: dict[str, Any], now: datetime) -> Event:
    serializer_class = EVENT_SERIALIZERS.get(str(raw_event.get("type")))
    if serializer_class is None:
        raise ValidationError("type is not a known event type.")
    data = get_serializer(serializer_class).run_validation(raw_event)
    occurred_at = min(data["occurred_at"], now)
    # The device's own instant keeps the order of future events that are all clamped to `now`.
    instants = [
        instant.isoformat("T", "milliseconds") for instant in (occurred_at, data["occurred_at"])
    ]
    return Event(
        id=data["id"],
        type=data["type"],
        occurred_at=occurred_at,
        timezone=data["timezone"],
        version=" ".join([*instants, str(data["id"])]),
        data=data,
    )


def _list_references(event: Event) -> Iterator[tuple[str, str]]:
    """Yield (field name, content id) for each content row that `event` names."""
    for name, value in event.data.get("changes", event.data).items():
        if name in REFERENCED_MODELS:
            yield name, value
    for concept_id in event.data.get("concept_ids", []):
        yield "concept_id", concept_id


def _find_unknown_references(events: list[Event]) -> set[tuple[str, str]]:
    """Unpublished content is known: work that was finished before a publication still counts."""
    ids_by_field = defaultdict(set)
    for event in events:
        for name, content_id in _list_references(event):
            ids_by_field[name].add(content_id)

    unknown_references: set[tuple[str, str]] = set()
    for name, content_ids in ids_by_field.items():
        rows = REFERENCED_MODELS[name]._default_manager.filter(id__in=content_ids).order_by()
        unknown_ids = content_ids - set(rows.values_list("id", flat=True))
        unknown_references.update((name, content_id) for content_id in unknown_ids)
    return unknown_references
