"""Finds values that must be unique across files."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from typing import NamedTuple

from content.source.files import SourceError
from content.source.schema import CourseSource, MissionSource
from content.source.text import normalize_answer, split_words

MIN_SENTENCE_WORD_COUNT = 4


class Occurrence(NamedTuple):
    kind: str
    value: str
    path: str
    field: str


def find_duplicates(occurrences: Iterable[Occurrence]) -> Iterator[SourceError]:
    """Report every occurrence of a repeated value, so each file's author sees it."""
    groups: dict[tuple[str, str], list[Occurrence]] = defaultdict(list)
    for occurrence in occurrences:
        groups[occurrence.kind, occurrence.value].append(occurrence)
    for group in groups.values():
        if len(group) > 1:
            for index, (kind, value, path, field) in enumerate(group):
                other = group[index - 1]
                message = f"{kind} {value!r} is also in {other.path}: {other.field}"
                yield SourceError(path, field, message)


def iterate_course_occurrences(courses: list[CourseSource]) -> Iterator[Occurrence]:
    for course_index, course in enumerate(courses):
        yield Occurrence("course id", course.id, "courses.yaml", f"[{course_index}].id")
        for unit_index, unit in enumerate(course.units):
            field = f"[{course_index}].units[{unit_index}]"
            yield Occurrence("unit id", unit.id, "courses.yaml", f"{field}.id")
            for mission_id in unit.missions:
                yield Occurrence("mission id", mission_id, "courses.yaml", f"{field}.missions")


def iterate_mission_occurrences(missions: Mapping[str, MissionSource]) -> Iterator[Occurrence]:
    for mission_id, mission in missions.items():
        path = f"missions/{mission_id}.yaml"
        yield Occurrence("icon", mission.icon, path, "icon")
        for index, lesson in enumerate(mission.lessons):
            yield Occurrence("lesson id", lesson.id, path, f"lessons[{index}].id")
        for field, concept in mission.iterate_concepts():
            yield Occurrence("concept id", concept.id, path, f"{field}.id")
            yield Occurrence("concept", concept.text.casefold(), path, f"{field}.text")
        for field, text in (*mission.iterate_dialogue(), *mission.iterate_challenge_sentences()):
            if len(split_words(text)) >= MIN_SENTENCE_WORD_COUNT:
                yield Occurrence("sentence", normalize_answer(text), path, field)
