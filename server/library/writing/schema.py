"""The source format of writing templates. docs/content.md describes it."""

import re
from collections.abc import Iterator
from typing import Annotated

from pydantic import Discriminator, Field, StringConstraints, Tag

from content.source.fields import Localized, PlainText, SourceModel, Title
from library.constants import TemplateCategory

FIELD_REFERENCE = re.compile(r"\{([^{}]*)\}")
SENDER_FIELD_ID = "sender"

FieldId = Annotated[str, StringConstraints(pattern=r"^[a-z][a-z0-9_]*$", max_length=40)]
Cue = Annotated[
    Annotated[str, Tag("key")] | Annotated[Localized, Tag("localized")],
    Discriminator(lambda value: "key" if isinstance(value, str) else "localized"),
]


class FieldSource(SourceModel):
    label: Title
    example: PlainText


class TemplateSentenceSource(SourceModel):
    text: PlainText
    new_paragraph: bool = False
    cue: Cue
    accepted: list[PlainText] = []
    distractors: list[PlainText] = Field(min_length=1, max_length=3)


class TemplateSource(SourceModel):
    category: TemplateCategory
    title: Title
    subject: PlainText
    greeting: TemplateSentenceSource
    body: list[TemplateSentenceSource] = Field(min_length=4, max_length=8)
    sign_off: TemplateSentenceSource

    def iterate_sentences(self) -> Iterator[tuple[str, TemplateSentenceSource]]:
        """Yield each sentence with its field path."""
        yield "greeting", self.greeting
        for index, sentence in enumerate(self.body):
            yield f"body[{index}]", sentence
        yield "sign_off", self.sign_off

    def list_field_ids(self) -> list[str]:
        """Return the personal fields in order of first use, ending with the sender."""
        texts = [sentence.text for _, sentence in self.iterate_sentences()]
        field_ids = FIELD_REFERENCE.findall(" ".join([*texts, self.subject]))
        return list(dict.fromkeys([*field_ids, SENDER_FIELD_ID]))
