"""Builds a read's row."""

import math
from dataclasses import dataclass, field

from content.compilation.media import Document, MediaCollector
from content.constants import Speaker
from content.source.text import split_words
from library.glossary.annotation import AnnotatedRead, AnnotatedSentence
from library.glossary.entries import Entry
from library.models import Read
from library.reads.schema import ReadSource

NARRATOR: Speaker = "maya"
LEARNER_WORDS_PER_MINUTE = 90
OPENING_PUNCTUATION = "\"'(["


def split_separator(separator: str) -> tuple[str, str]:
    """Split the text between two tokens into the first's `after` and the second's `before`."""
    after, space, before = separator.rpartition(" ")
    if space and not before.strip(OPENING_PUNCTUATION):
        return after + space, before
    return separator, ""


@dataclass
class ReadCompiler:
    """Compiles one read. `entry_indices` collects its glossary in order of first use."""

    media: MediaCollector
    entry_indices: dict[Entry, int] = field(default_factory=dict)

    def compile_read(self, read_id: str, read: ReadSource, annotated: AnnotatedRead) -> Read:
        title_tokens = self.build_tokens(annotated.title)
        variants = [
            self.build_variant(level, paragraphs) for level, paragraphs in annotated.levels.items()
        ]
        shared_fields = {
            "id": read_id,
            **read.model_dump(include={"kind", "topic", "icon", "title"}),
        }
        levels = [{"level": item["level"], "minutes": item["minutes"]} for item in variants]
        return Read(
            id=read_id,
            summary={**shared_fields, "levels": levels},
            document={
                **shared_fields,
                "title_tokens": title_tokens,
                "sources": read.sources,
                "variants": variants,
                "glossary": [build_entry(entry, self.media) for entry in self.entry_indices],
            },
        )

    def build_variant(self, level: str, paragraphs: list[list[AnnotatedSentence]]) -> Document:
        texts = ["".join(sentence.text for sentence in paragraph) for paragraph in paragraphs]
        word_count = len(split_words(" ".join(texts)))
        return {
            "level": level,
            "minutes": math.ceil(word_count / LEARNER_WORDS_PER_MINUTE),
            "paragraphs": [
                {
                    "sentences": [self.build_tokens(sentence) for sentence in paragraph],
                    **self.media.add_audio(text, NARRATOR),
                }
                for text, paragraph in zip(texts, paragraphs, strict=True)
            ],
        }

    def build_tokens(self, sentence: AnnotatedSentence) -> list[Document]:
        """The `before`, `text` and `after` of the tokens concatenate to the sentence."""
        tokens: list[Document] = []
        previous_end = 0
        for start, end, entry in sentence.tokens:
            before = sentence.text[previous_end:start]
            if tokens:
                tokens[-1]["after"], before = split_separator(before)
            tokens.append(
                {
                    "text": sentence.text[start:end],
                    "before": before,
                    "after": sentence.text[end:],
                    "entry_index": self.entry_indices.setdefault(entry, len(self.entry_indices)),
                }
            )
            previous_end = end
        return tokens


def build_entry(entry: Entry, media: MediaCollector) -> Document:
    return {
        "id": entry.id,
        "lemma": entry.lemma,
        "part_of_speech": entry.part_of_speech,
        "meanings": entry.meanings,
        "audio_url": media.add_word_audio(entry.lemma),
    }
