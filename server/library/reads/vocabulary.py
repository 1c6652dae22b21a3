"""Measures how much of a read's vocabulary is at or below its level in the CEFR-J Wordlist."""

import csv
import re
from collections.abc import Collection, Iterator, Mapping
from dataclasses import dataclass
from pathlib import Path

from content.source.text import split_sentences
from library.glossary.inflection import list_dictionary_entries
from library.glossary.words import Word, find_words

MIN_SHARE_AT_LEVEL = 0.95
CONTRACTED_ENDING = re.compile(r"n't$|'(?:s|re|ve|ll|d|m)$")
IRREGULAR_CONTRACTIONS = {"can't": "can", "cannot": "can", "won't": "will"}


@dataclass(frozen=True)
class VocabularyResult:
    """`word_count` excludes names, numerals and business words."""

    word_count: int
    words_above_level: list[str]

    @property
    def share_at_level(self) -> float:
        return 1 - len(self.words_above_level) / max(1, self.word_count)

    @property
    def passes(self) -> bool:
        return self.share_at_level >= MIN_SHARE_AT_LEVEL


def load_word_levels(path: Path) -> dict[str, str]:
    """Map each lowercase headword to its lowest level. Levels sort as strings: A1 < A2 < B1."""
    levels: dict[str, str] = {}
    with path.open(encoding="utf-8-sig", newline="") as file:
        rows = csv.DictReader(file, restval="")
        if not {"headword", "CEFR"} <= set(rows.fieldnames or ()):
            raise ValueError("the columns headword and CEFR are required")
        for row in rows:
            for headword in row["headword"].lower().split("/"):
                levels[headword] = min(row["CEFR"], levels.get(headword, row["CEFR"]))
    return levels


def list_lemmas(form: str) -> set[str]:
    stem = IRREGULAR_CONTRACTIONS.get(form) or CONTRACTED_ENDING.sub("", form)
    return {stem, *(entry.lemma for entry in list_dictionary_entries(stem))}


def iterate_words(paragraphs: list[str]) -> Iterator[Word]:
    for paragraph in paragraphs:
        for sentence in split_sentences(paragraph):
            yield from find_words(sentence)


def measure_vocabulary(
    paragraphs: list[str],
    *,
    level: str,
    business_words: Collection[str],
    word_levels: Mapping[str, str],
) -> VocabularyResult:
    exempt_lemmas = {word.lower() for word in business_words}

    def is_at_level(form: str) -> bool:
        levels = [word_levels[lemma] for lemma in list_lemmas(form) if lemma in word_levels]
        if levels or "-" not in form:
            return any(word_level <= level for word_level in levels)
        return all(map(is_at_level, form.split("-")))

    def is_exempt(word: Word) -> bool:
        lemmas = list_lemmas(word.text.lower())
        if re.search(r"\d", word.text) or lemmas & exempt_lemmas:
            return True
        is_common_word = any(
            lemma in word_levels or list_dictionary_entries(lemma) for lemma in lemmas
        )
        is_capitalized = word.text != word.text.lower() and lemmas != {"i"}
        return is_capitalized and not (word.may_be_capitalized and is_common_word)

    forms = [word.text.lower() for word in iterate_words(paragraphs) if not is_exempt(word)]
    return VocabularyResult(len(forms), [form for form in forms if not is_at_level(form)])
