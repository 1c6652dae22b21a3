"""The source format of reads. docs/content.md describes it."""

import re
from collections.abc import Iterator
from typing import Annotated, Self

from pydantic import BeforeValidator, Field, StringConstraints, model_validator

from content.source.fields import Icon, PlainText, SourceModel
from content.source.text import split_sentences
from library.constants import READ_LEVELS, ReadKind, ReadLevel, ReadTopic


def split_paragraphs(text: object) -> list[str]:
    if not isinstance(text, str):
        raise ValueError("must be text")
    return re.split(r"\n\s*\n", text.strip())


Paragraphs = Annotated[list[PlainText], BeforeValidator(split_paragraphs)]
SourceUrl = Annotated[str, StringConstraints(pattern=r"^https?://\S+$")]


class ReadSource(SourceModel):
    kind: ReadKind
    topic: ReadTopic
    icon: Icon
    title: PlainText
    sources: list[SourceUrl] = []
    business_words: list[PlainText] = Field(default=[], max_length=8)
    levels: dict[ReadLevel, Paragraphs]

    @model_validator(mode="after")
    def check_required_fields(self) -> Self:
        if missing_levels := [level for level in READ_LEVELS if level not in self.levels]:
            raise ValueError(f"levels lacks {', '.join(missing_levels)}")
        if self.kind == "case-study" and not self.sources:
            raise ValueError("sources is required in a case study")
        return self

    def iterate_sentences(self) -> Iterator[str]:
        yield self.title
        for paragraphs in self.levels.values():
            for paragraph in paragraphs:
                yield from split_sentences(paragraph)
