"""Context patterns, such as `assembly/production _`, that select an entry for one occurrence."""

from collections.abc import Sequence, Set
from dataclasses import dataclass

from library.glossary.tags import CLAUSE_BOUNDARY
from library.glossary.words import WORD

TARGET = "_"
GAP = "..."
MAX_GAP_WORD_COUNT = 4
CLASS_NAMES_BY_TAG = {
    "N": "NOUN",
    "NS": "NOUN",
    "NAME": "NAME",
    "POSS": "DETERMINER",
    "NUM": "NUMBER",
    "V": "VERB",
    "VS": "VERB",
    "VED": "PAST",
    "VING": "ING",
    "ADJ": "ADJECTIVE",
    "ADV": "ADVERB",
    "DET": "DETERMINER",
    "PREP": "PREPOSITION",
    "CONJ": "CONJUNCTION",
    "TO": "PREPOSITION",
    "MODAL": "MODAL",
    "BE": "VERB",
    "HAVE": "VERB",
    "WE": "PRONOUN",
    "IT": "PRONOUN",
    "ME": "PRONOUN",
}
CLASS_NAMES = frozenset({*CLASS_NAMES_BY_TAG.values(), CLAUSE_BOUNDARY})

# The alternatives of one pattern position, or what one position of a sentence matches.
Features = Set[str]


@dataclass(frozen=True)
class Pattern:
    """`before` and `after` both start next to the target."""

    source: str
    before: tuple[Features, ...]
    after: tuple[Features, ...]

    @property
    def has_context(self) -> bool:
        return bool(self.before or self.after)

    def matches(self, before: Sequence[Features], after: Sequence[Features]) -> bool:
        return match_side(self.before, before) and match_side(self.after, after)


def match_side(elements: Sequence[Features], context: Sequence[Features]) -> bool:
    if not elements:
        return True
    if GAP in elements[0]:
        return any(
            match_side(elements[1:], context[skipped_count:])
            for skipped_count in range(MAX_GAP_WORD_COUNT + 1)
        )
    if not context:
        return False
    if not elements[0].isdisjoint(context[0]):
        return match_side(elements[1:], context[1:])
    # Punctuation matters only to a pattern that names it.
    return CLAUSE_BOUNDARY in context[0] and match_side(elements, context[1:])


def parse_element(element: str) -> Features:
    alternatives = element.split("/")
    for alternative in alternatives:
        if alternative != GAP and not WORD.fullmatch(alternative):
            raise ValueError(f"pattern element {alternative!r} must be one word, class or {GAP}")
    return frozenset(word if word in CLASS_NAMES else word.lower() for word in alternatives)


def parse_patterns(line: str) -> list[Pattern]:
    patterns = []
    for source in line.split("|"):
        elements = source.split()
        if elements.count(TARGET) != 1:
            raise ValueError(f"pattern {source.strip()!r} must have exactly one {TARGET}")
        index = elements.index(TARGET)
        before = tuple(map(parse_element, reversed(elements[:index])))
        after = tuple(map(parse_element, elements[index + 1 :]))
        patterns.append(Pattern(source.strip(), before, after))
    return patterns
