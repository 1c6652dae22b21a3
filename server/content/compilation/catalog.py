"""Builds the rows of the courses, badges and tips."""

from collections.abc import Collection, Iterator, Mapping
from dataclasses import dataclass

from content.compilation.media import Document, MediaCollector
from content.compilation.missions import MissionCompiler
from content.compilation.tiles import TileFormatter
from content.models import Badge, Course, Mission, PhonemeTip, PublishedModel
from content.source.schema import BadgeSource, CourseSource, MissionSource, TipSource
from speech.text.phonemes import IPA_SYMBOLS


@dataclass
class CourseCompiler:
    missions: Mapping[str, MissionSource]
    template_ids: Collection[str]
    media: MediaCollector
    formatter: TileFormatter

    def compile_course(self, course: CourseSource) -> Iterator[PublishedModel]:
        """Skip each mission that has no file, and each unit that is left without missions."""
        units = []
        order = 0
        for unit in course.units:
            documents = []
            for mission_id in filter(self.missions.__contains__, unit.missions):
                order += 1
                compiler = MissionCompiler(
                    mission_id, self.missions[mission_id], unit.id, self.media, self.formatter
                )
                document = self.compile_mission(compiler)
                document.update(course_id=course.id, unit_id=unit.id, order=order)
                documents.append(document)
                yield Mission(id=mission_id, course_id=course.id, document=document)
                yield from compiler.rows
            if documents:
                units.append({"id": unit.id, "title": dict(unit.title), "missions": documents})
        yield Course(id=course.id, document={**course.model_dump(), "units": units})

    def compile_mission(self, compiler: MissionCompiler) -> Document:
        mission = compiler.mission
        return {
            "id": compiler.mission_id,
            "icon": mission.icon,
            "title": dict(mission.title),
            "goal": dict(mission.goal),
            "lessons": [
                compiler.compile_lesson(lesson, order)
                for order, lesson in enumerate(mission.lessons, start=1)
            ],
            "roleplay_id": compiler.compile_roleplay(),
            "template_id": mission.template if mission.template in self.template_ids else None,
        }


def compile_badge(badge: BadgeSource) -> Badge:
    return Badge(
        id=badge.id,
        metric=badge.metric,
        threshold=badge.threshold,
        mission_id=badge.mission,
        document={**badge.model_dump(exclude={"mission"}), "mission_id": badge.mission},
    )


def compile_tip(phoneme: str, tip: TipSource, media: MediaCollector) -> PhonemeTip:
    document = {
        "phoneme": phoneme,
        "ipa": IPA_SYMBOLS[phoneme],
        "example_audio_url": media.add_word_audio(tip.example_word),
        **tip.model_dump(),
    }
    return PhonemeTip(id=phoneme, document=document)
