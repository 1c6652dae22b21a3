"""The source formats of courses, missions, badges and tips. docs/content.md describes them."""

from collections.abc import Iterator
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, PositiveInt, model_validator

from content.constants import BadgeFamily, BadgeMetric, ChallengeType, Speaker, WordClass
from content.source.fields import (
    Icon,
    Localized,
    MarkedText,
    PlainText,
    Slug,
    SourceModel,
    Text,
    Title,
)
from content.source.text import strip_markers
from speech.text.phonemes import PHONEMES

TILE_SEPARATOR = " / "


def check_arpabet(pronunciation: str) -> str:
    for symbol in pronunciation.split():
        if symbol.rstrip("012") not in PHONEMES:
            raise ValueError(f"{symbol!r} is not an ARPAbet phoneme")
    return pronunciation


Arpabet = Annotated[Text, AfterValidator(check_arpabet)]


class UnitSource(SourceModel):
    id: Slug
    title: Title
    missions: list[Slug] = Field(min_length=1)


class CourseSource(SourceModel):
    id: Slug
    level: Literal["A2", "B1-B2"]
    title: Title
    description: Title
    units: list[UnitSource] = Field(min_length=1)


class ChallengeSource(SourceModel):
    choice: MarkedText | None = None
    gap: MarkedText | None = None
    order: MarkedText | None = None
    prompt: PlainText | None = None
    translation: Localized | None = None
    accepted: list[MarkedText] = []
    distractors: list[PlainText] = []
    hint: Localized | None = None

    @model_validator(mode="after")
    def check_type(self) -> Self:
        if [self.choice, self.gap, self.order].count(None) != 2:
            raise ValueError("must have exactly one of choice, gap and order")
        return self

    @property
    def type(self) -> ChallengeType:
        return "choice" if self.choice else "gap" if self.gap else "order"

    @property
    def sentence(self) -> str:
        """The full right sentence, with its markers."""
        return self.choice or self.gap or (self.order or "").replace(TILE_SEPARATOR, " ")

    @property
    def tiles(self) -> list[str]:
        return strip_markers(self.order).split(TILE_SEPARATOR) if self.order else []


class ExampleSource(SourceModel):
    speaker: Speaker
    text: MarkedText
    accepted: list[MarkedText] = []
    translation: Localized


class ReactSource(SourceModel):
    question: MarkedText
    replies: list[MarkedText] = Field(min_length=2)


class ConceptSource(SourceModel):
    id: Slug
    kind: Literal[WordClass, "grammar"]
    text: PlainText
    say: PlainText | None = None
    strict_form: bool = False
    meaning: Localized
    explanation: Localized
    example: ExampleSource
    use: ChallengeSource
    react: ReactSource
    reviews: list[ChallengeSource] = Field(min_length=2, max_length=2)

    def iterate_challenges(self) -> Iterator[tuple[str, ChallengeSource]]:
        yield "use", self.use
        for index, review in enumerate(self.reviews):
            yield f"reviews[{index}]", review


class LessonSource(SourceModel):
    id: Slug
    title: Title
    concepts: list[ConceptSource] = Field(min_length=4, max_length=4)


class TurnSource(SourceModel):
    speaker: Speaker
    text: MarkedText
    concepts: list[Slug] = []
    translation: Localized


class MissionSource(SourceModel):
    icon: Icon
    title: Title
    goal: Title
    template: Slug | None = None
    pronunciations: dict[Text, Arpabet] = {}
    spoken: dict[PlainText, PlainText] = {}
    lessons: list[LessonSource] = Field(min_length=3, max_length=4)
    roleplay: list[TurnSource] = Field(min_length=8, max_length=12)

    def iterate_concepts(self) -> Iterator[tuple[str, ConceptSource]]:
        """Yield each concept with its field path."""
        for lesson_index, lesson in enumerate(self.lessons):
            for index, concept in enumerate(lesson.concepts):
                yield f"lessons[{lesson_index}].concepts[{index}]", concept

    def iterate_dialogue(self) -> Iterator[tuple[str, str]]:
        """Yield the field path and text of each example, question, reply and turn."""
        for path, concept in self.iterate_concepts():
            yield f"{path}.example.text", strip_markers(concept.example.text)
            yield f"{path}.react.question", strip_markers(concept.react.question)
            for index, reply in enumerate(concept.react.replies):
                yield f"{path}.react.replies[{index}]", strip_markers(reply)
        for index, turn in enumerate(self.roleplay):
            yield f"roleplay[{index}].text", strip_markers(turn.text)

    def iterate_rewordings(self) -> Iterator[tuple[str, str]]:
        for path, concept in self.iterate_concepts():
            for index, text in enumerate(concept.example.accepted):
                yield f"{path}.example.accepted[{index}]", strip_markers(text)

    def iterate_challenge_sentences(self) -> Iterator[tuple[str, str]]:
        for path, concept in self.iterate_concepts():
            for name, challenge in concept.iterate_challenges():
                yield f"{path}.{name}.{challenge.type}", strip_markers(challenge.sentence)


class BadgeSource(SourceModel):
    id: Slug
    family: BadgeFamily
    icon: Icon
    title: Title
    description: Title
    metric: BadgeMetric | None = None
    threshold: PositiveInt | None = None
    mission: Slug | None = None

    @model_validator(mode="after")
    def check_rule(self) -> Self:
        rule_fields = (bool(self.metric), bool(self.threshold), bool(self.mission))
        if rule_fields not in {(True, True, False), (False, False, True)}:
            raise ValueError("must have either metric and threshold, or mission")
        return self


class TipSource(SourceModel):
    example_word: PlainText
    tip: Localized
