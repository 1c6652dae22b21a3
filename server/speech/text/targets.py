"""A target text as the scorer needs it: every accepted way to say each displayed word."""

from collections.abc import Mapping
from dataclasses import dataclass

from speech.text.contractions import expand_contraction, find_contracted_parts
from speech.text.lexicon import Lexicon, guess_pronunciation
from speech.text.phonemes import Pronunciation, remove_stress
from speech.text.tokens import Token, tokenize

NEGATIONS = frozenset(
    {"no", "not", "never", "none", "nothing", "nobody", "nowhere", "neither", "nor", "cannot"}
    | {"without"}
)
NUMBER_WORDS = frozenset(
    {"zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"}
    | {"eleven", "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen"}
    | {"nineteen", "twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"}
    | {"hundred", "thousand", "million", "billion", "half"}
)

# A spoken word is its pronunciations, and a reading is a sequence of spoken words.
SpokenWord = list[Pronunciation]
Reading = list[SpokenWord]


@dataclass(frozen=True)
class TargetWord:
    text: str
    start: int
    readings: list[Reading]
    changes_meaning: bool

    @property
    def preferred_phonemes(self) -> list[str]:
        return [phoneme for spoken_word in self.readings[0] for phoneme in spoken_word[0]]


def parse_target(
    text: str, pronunciations: Mapping[str, str] | None = None, *, strict_form: bool = False
) -> list[TargetWord]:
    """With `strict_form`, a contraction and its full form do not replace each other."""
    lexicon = Lexicon(pronunciations)
    tokens = tokenize(text, lexicon)
    keys = ["", *(token.core.lower() for token in tokens), ""]
    words = []
    for index, token in enumerate(tokens):
        previous, key, following = keys[index : index + 3]
        variants = token.readings + ([] if strict_form else expand_contraction(key))
        readings = [[_pronounce(word, lexicon) for word in variant.split()] for variant in variants]
        if not strict_form:
            readings[0][0] += find_contracted_parts(previous, key, following)
        words.append(TargetWord(token.text, token.start, readings, _changes_meaning(token)))
    return words


def _pronounce(alternatives: str, lexicon: Lexicon) -> SpokenWord:
    pronunciations = [
        remove_stress(pronunciation)
        for word in alternatives.split("|")
        for pronunciation in lexicon.find_pronunciations(word) or [guess_pronunciation(word)]
    ]
    return list(dict.fromkeys(pronunciations))


def _changes_meaning(token: Token) -> bool:
    key = token.core.lower()
    return (
        key in NEGATIONS
        or key.endswith("n't")
        or any(character.isdigit() for character in key)
        or not NUMBER_WORDS.isdisjoint(key.split("-"))
    )
