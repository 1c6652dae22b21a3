"""The rules that every publication must meet."""

from collections.abc import Iterable, Iterator
from itertools import chain

from content.pipeline.loading import ContentSource
from content.source.files import FieldError, SourceError
from content.validation.duplicates import (
    Occurrence,
    find_duplicates,
    iterate_course_occurrences,
    iterate_mission_occurrences,
)
from content.validation.missions import check_mission
from library.reads.validation import check_read, iterate_read_occurrences
from library.writing.validation import check_template, iterate_template_occurrences
from speech.text import get_phonemes
from speech.text.phonemes import PHONEMES


def add_path(path: str, field_errors: Iterable[FieldError]) -> Iterator[SourceError]:
    return (SourceError(path, *field_error) for field_error in field_errors)


def find_errors(source: ContentSource) -> Iterator[SourceError]:
    yield from source.errors
    yield from check_missions(source)
    yield from add_path("badges.yaml", check_badges(source))
    yield from add_path("tips.yaml", check_tips(source))
    for read_id, read in source.reads.items():
        yield from add_path(f"reads/{read_id}.yaml", check_read(read))
    for template_id, template in source.templates.items():
        errors = check_template(
            template, field_ids=source.template_fields, cue_keys=source.template_cues
        )
        yield from add_path(f"templates/{template_id}.yaml", errors)
    yield from find_duplicates(
        chain(
            iterate_course_occurrences(source.courses),
            iterate_mission_occurrences(source.missions),
            iterate_badge_occurrences(source),
            iterate_read_occurrences(source.reads),
            iterate_template_occurrences(source.templates),
        )
    )


def check_missions(source: ContentSource) -> Iterator[SourceError]:
    concept_ids = {
        concept.id
        for mission in source.missions.values()
        for _, concept in mission.iterate_concepts()
    }
    for mission_id, mission in source.missions.items():
        path = f"missions/{mission_id}.yaml"
        if level := source.levels_by_mission.get(mission_id):
            errors = check_mission(mission, level=level, known_concept_ids=concept_ids)
            yield from add_path(path, errors)
        elif source.courses:
            yield SourceError(path, "", "is not listed in courses.yaml")


def check_badges(source: ContentSource) -> Iterator[FieldError]:
    for index, badge in enumerate(source.badges):
        if badge.mission and source.courses and badge.mission not in source.levels_by_mission:
            yield f"[{index}].mission", f"{badge.mission!r} is not listed in courses.yaml"


def iterate_badge_occurrences(source: ContentSource) -> Iterator[Occurrence]:
    for index, badge in enumerate(source.badges):
        rule = badge.mission or f"{badge.metric} >= {badge.threshold}"
        yield Occurrence("badge id", badge.id, "badges.yaml", f"[{index}].id")
        yield Occurrence("badge rule", rule, "badges.yaml", f"[{index}]")


def check_tips(source: ContentSource) -> Iterator[FieldError]:
    for phoneme, tip in source.tips.items():
        if phoneme not in PHONEMES:
            yield phoneme, "is not an ARPAbet phoneme without stress"
        elif phoneme not in get_phonemes(tip.example_word):
            yield f"{phoneme}.example_word", f"{tip.example_word!r} lacks the phoneme {phoneme}"
