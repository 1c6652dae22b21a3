"""Lists the taps of all reads in context, for the glossary's authors."""

from collections.abc import Collection, Iterator
from dataclasses import dataclass
from pathlib import Path

from content.pipeline.loading import load_reads
from content.source.files import SourceError, SourceReader
from library.glossary.annotation import Annotator, Token
from library.glossary.source import load_glossary


@dataclass(frozen=True)
class Tap:
    read_id: str
    level: str
    sentence: str
    token: Token

    @property
    def text(self) -> str:
        return self.sentence[self.token.start : self.token.end]

    def format_context(self, word_count: int) -> str:
        """Return the tapped text in angle brackets, with `word_count` words on each side."""
        before = self.sentence[: self.token.start].split(" ")[-word_count - 1 :]
        after = self.sentence[self.token.end :].split(" ")[: word_count + 1]
        return f"{' '.join(before)}<{self.text}>{' '.join(after)}".strip()


class Concordance:
    def __init__(self, directory: Path, *, suggests_entries: bool = False) -> None:
        reader = SourceReader(directory)
        self.reads = load_reads(reader)
        self.annotator = Annotator(
            load_glossary(reader), self.reads.values(), suggests_entries=suggests_entries
        )
        self.errors: list[SourceError] = reader.errors

    def iterate_taps(self, read_ids: Collection[str] = ()) -> Iterator[Tap]:
        """Yield the taps of `read_ids`, or of every read if it is empty."""
        for read_id, read in self.reads.items():
            if not read_ids or read_id in read_ids:
                annotated_read = self.annotator.annotate_read(read_id, read)
                for level, sentence, token in annotated_read.iterate_tokens():
                    yield Tap(read_id, level, sentence.text, token)
