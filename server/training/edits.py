"""Simulates speaking errors by editing the target text of a correct recording."""

import random
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from enum import StrEnum

from speech.text.lexicon import Lexicon
from speech.text.phonemes import Pronunciation, remove_stress

WILDCARD = "*"


class ErrorType(StrEnum):
    OMISSION = "omission"
    SUBSTITUTION = "substitution"
    MINIMAL_PAIR = "minimal_pair"
    INSERTION = "insertion"
    DIFFERENT_SENTENCE = "different_sentence"


@dataclass(frozen=True)
class Edit:
    """`source_indices` maps each edited word to its original, or to None if it was not spoken."""

    words: list[str]
    source_indices: list[int | None]


class TextEditor:
    """Draws words from `sentences` by frequency, and minimal pairs from `vocabulary`."""

    def __init__(self, sentences: list[list[str]], vocabulary: Iterable[str]) -> None:
        self._lexicon = Lexicon()
        self._sentences = sentences
        self._running_words = [word for sentence in sentences for word in sentence]
        self._words_by_pattern = defaultdict(list)
        for word in sorted(vocabulary):
            for pronunciation in self._pronounce(word)[:1]:
                for pattern in _generate_patterns(pronunciation):
                    self._words_by_pattern[pattern].append(word)

    def simulate_error(
        self,
        error_type: ErrorType,
        words: list[str],
        correct_indices: list[int],
        generator: random.Random,
    ) -> Edit | None:
        """Only words at `correct_indices` are replaced or removed. Return None if none can be."""
        match error_type:
            case ErrorType.DIFFERENT_SENTENCE:
                while (sentence := generator.choice(self._sentences)) == words:
                    pass
                return Edit(sentence, [None] * len(sentence))
            case ErrorType.OMISSION:
                index = generator.randint(0, len(words))
                neighbors = words[max(0, index - 1) : index + 1]
                return _splice(words, index, index, [self._draw_word(neighbors, generator)])
            case ErrorType.SUBSTITUTION if correct_indices:
                index = generator.choice(correct_indices)
                return _splice(
                    words, index, index + 1, [self._draw_word([words[index]], generator)]
                )
            case ErrorType.INSERTION if correct_indices and len(words) > 1:
                index = generator.choice(correct_indices)
                return _splice(words, index, index + 1, [])
            case ErrorType.MINIMAL_PAIR:
                for index in generator.sample(correct_indices, len(correct_indices)):
                    if partners := self._find_minimal_pairs(words[index]):
                        return _splice(words, index, index + 1, [generator.choice(partners)])
        return None

    def _draw_word(self, excluded_words: list[str], generator: random.Random) -> str:
        while True:
            word = generator.choice(self._running_words)
            if not any(self._are_homophones(word, excluded) for excluded in excluded_words):
                return word

    def _find_minimal_pairs(self, word: str) -> list[str]:
        """Return words with one phoneme replaced, added or removed."""
        candidates = {
            candidate
            for pronunciation in self._pronounce(word)[:1]
            for pattern in _generate_patterns(pronunciation)
            for candidate in self._words_by_pattern[pattern]
        }
        return sorted(item for item in candidates if not self._are_homophones(word, item))

    def _are_homophones(self, first: str, second: str) -> bool:
        return first == second or not set(self._pronounce(first)).isdisjoint(
            self._pronounce(second)
        )

    def _pronounce(self, word: str) -> list[Pronunciation]:
        return [remove_stress(item) for item in self._lexicon.find_pronunciations(word)]


def _generate_patterns(phonemes: Pronunciation) -> Iterator[Pronunciation]:
    """Two pronunciations share a pattern exactly if their edit distance is at most 1."""
    for index in range(len(phonemes) + 1):
        yield (*phonemes[:index], WILDCARD, *phonemes[index:])
        yield (*phonemes[:index], WILDCARD, *phonemes[index + 1 :])


def _splice(words: list[str], start: int, end: int, replacement: list[str]) -> Edit:
    return Edit(
        [*words[:start], *replacement, *words[end:]],
        [*range(start), *[None] * len(replacement), *range(end, len(words))],
    )
