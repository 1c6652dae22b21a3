"""Rules for reads."""

from collections.abc import Iterator, Mapping

from content.source.files import FieldError
from content.source.text import normalize_answer, split_sentences, split_words
from content.validation.duplicates import Occurrence
from library.reads.schema import ReadSource

WORD_COUNT_RANGES = {"A2": (120, 160), "B1": (180, 240), "B2": (260, 340)}
MAX_MEAN_SENTENCE_LENGTHS = {"A2": 12, "B1": 17, "B2": 23}
# Shorter sentences, such as "The idea worked.", recur by chance.
MIN_UNIQUE_SENTENCE_WORD_COUNT = 8


def check_read(read: ReadSource) -> Iterator[FieldError]:
    for level, paragraphs in read.levels.items():
        word_count = len(split_words(" ".join(paragraphs)))
        minimum, maximum = WORD_COUNT_RANGES[level]
        if not minimum <= word_count <= maximum:
            yield f"levels.{level}", f"has {word_count} words; expected {minimum} to {maximum}"
        mean_length = word_count / sum(len(split_sentences(text)) for text in paragraphs)
        if mean_length > (limit := MAX_MEAN_SENTENCE_LENGTHS[level]):
            message = f"has a mean sentence length of {mean_length:.1f}; expected at most {limit}"
            yield f"levels.{level}", message


def iterate_read_occurrences(reads: Mapping[str, ReadSource]) -> Iterator[Occurrence]:
    """The levels of one read may share a sentence; different reads may not."""
    for read_id, read in reads.items():
        path = f"reads/{read_id}.yaml"
        yield Occurrence("read title", read.title, path, "title")
        levels_by_sentence = {
            normalize_answer(sentence): level
            for level, paragraphs in read.levels.items()
            for paragraph in paragraphs
            for sentence in split_sentences(paragraph)
            if len(split_words(sentence)) >= MIN_UNIQUE_SENTENCE_WORD_COUNT
        }
        for sentence, level in levels_by_sentence.items():
            yield Occurrence("read sentence", sentence, path, f"levels.{level}")
