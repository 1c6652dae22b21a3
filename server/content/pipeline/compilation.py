"""Turns valid source into unsaved rows. Nothing here uses the database."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from typing import TypeVar

from content.compilation.catalog import CourseCompiler, compile_badge, compile_tip
from content.compilation.media import MediaCollector
from content.compilation.tiles import TileFormatter
from content.models import DocumentModel, PublishedModel
from content.pipeline.loading import ContentSource
from content.pipeline.validation import find_errors
from content.source.files import SourceError
from library.glossary.entries import Entry
from library.models import GlossaryEntry
from library.reads.compilation import ReadCompiler, build_entry
from library.writing.compilation import TemplateCompiler
from media.services import MediaRequest

Row = TypeVar("Row", bound=PublishedModel)


class InvalidContentError(Exception):
    def __init__(self, errors: list[SourceError]) -> None:
        super().__init__("\n".join(["The content is invalid:", *map(str, errors)]))


@dataclass(frozen=True)
class CompiledContent:
    rows: list[PublishedModel]
    media_requests: list[MediaRequest]

    def list_rows(self, model: type[Row]) -> list[Row]:
        return [row for row in self.rows if isinstance(row, model)]


def compile_content(source: ContentSource) -> CompiledContent:
    """Skip missions that have no file, their badges, and reads that the glossary does not cover."""
    if errors := list(find_errors(source)):
        raise InvalidContentError(errors)
    media = MediaCollector()
    formatter = TileFormatter(iterate_english_texts(source))
    course_compiler = CourseCompiler(source.missions, source.templates, media, formatter)
    template_compiler = TemplateCompiler(source.template_fields, source.template_cues, formatter)
    rows = [
        *(row for course in source.courses for row in course_compiler.compile_course(course)),
        *(
            compile_badge(badge)
            for badge in source.badges
            if badge.mission is None or badge.mission in source.missions
        ),
        *(compile_tip(phoneme, tip, media) for phoneme, tip in source.tips.items()),
        *compile_reads(source, media),
        *(template_compiler.compile_template(*item) for item in source.templates.items()),
    ]
    assign_positions(rows)
    return CompiledContent(rows, media.list_requests())


def compile_reads(source: ContentSource, media: MediaCollector) -> Iterator[PublishedModel]:
    used_entries: dict[Entry, int] = {}
    for read_id, annotated_read in source.annotated_reads.items():
        if annotated_read.is_covered:
            compiler = ReadCompiler(media)
            yield compiler.compile_read(read_id, source.reads[read_id], annotated_read)
            used_entries.update(compiler.entry_indices)
    for entry in used_entries:
        yield GlossaryEntry(**build_entry(entry, media))


def iterate_english_texts(source: ContentSource) -> Iterator[str]:
    for mission in source.missions.values():
        for _, text in (*mission.iterate_dialogue(), *mission.iterate_challenge_sentences()):
            yield text
    for template in source.templates.values():
        for _, sentence in template.iterate_sentences():
            yield from (sentence.text, *sentence.accepted)


def assign_positions(rows: list[PublishedModel]) -> None:
    row_counts: dict[type, int] = defaultdict(int)
    for row in rows:
        if isinstance(row, DocumentModel):
            row.position = row_counts[type(row)]
            row_counts[type(row)] += 1
