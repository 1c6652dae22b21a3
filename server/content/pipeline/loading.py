"""Loads a content directory."""

from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

from pydantic import TypeAdapter

from content.source.fields import Localized, Slug
from content.source.files import SourceError, SourceReader
from content.source.schema import BadgeSource, CourseSource, MissionSource, TipSource
from library.glossary.annotation import AnnotatedRead, Annotator
from library.glossary.source import GlossarySource, load_glossary
from library.reads.schema import ReadSource
from library.writing.schema import FieldId, FieldSource, TemplateSource


@dataclass
class ContentSource:
    """The files that match their schema, and `errors` for those that do not."""

    errors: list[SourceError]
    courses: list[CourseSource]
    missions: dict[str, MissionSource]
    badges: list[BadgeSource]
    tips: dict[str, TipSource]
    reads: dict[str, ReadSource]
    glossary: GlossarySource
    templates: dict[str, TemplateSource]
    template_fields: dict[str, FieldSource]
    template_cues: dict[str, Localized]

    @cached_property
    def levels_by_mission(self) -> dict[str, str]:
        """The course level of each mission that courses.yaml lists."""
        return {
            mission_id: course.level
            for course in self.courses
            for unit in course.units
            for mission_id in unit.missions
        }

    @cached_property
    def annotator(self) -> Annotator:
        return Annotator(self.glossary, self.reads.values())

    @cached_property
    def annotated_reads(self) -> dict[str, AnnotatedRead]:
        return {
            read_id: self.annotator.annotate_read(read_id, read)
            for read_id, read in self.reads.items()
        }


def load_reads(reader: SourceReader) -> dict[str, ReadSource]:
    return reader.load_directory("reads", TypeAdapter(ReadSource))


def load_content(directory: Path) -> ContentSource:
    reader = SourceReader(directory)
    load_optional = reader.load_optional_file
    return ContentSource(
        errors=reader.errors,
        courses=reader.load_file("courses.yaml", TypeAdapter(list[CourseSource])) or [],
        missions=reader.load_directory("missions", TypeAdapter(MissionSource)),
        badges=load_optional("badges.yaml", TypeAdapter(list[BadgeSource])) or [],
        tips=load_optional("tips.yaml", TypeAdapter(dict[str, TipSource])) or {},
        reads=load_reads(reader),
        glossary=load_glossary(reader),
        templates=reader.load_directory("templates", TypeAdapter(TemplateSource)),
        template_fields=(
            load_optional("template-fields.yaml", TypeAdapter(dict[FieldId, FieldSource])) or {}
        ),
        template_cues=load_optional("template-cues.yaml", TypeAdapter(dict[Slug, Localized])) or {},
    )
