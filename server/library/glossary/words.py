"""Splits a sentence of a read into tappable words."""

import re
from dataclasses import dataclass

NUMERAL = re.compile(r"[$€£¥]?\d+(?:[.,:]\d+)*(?:%|s|st|nd|rd|th)?")
NUMBER_WORD_PREFIX = (
    r"(?i:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen"
    r"|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)(?=-)"
)
ABBREVIATION = r"(?:[A-Za-z]\.){2,}|(?:Mr|Mrs|Ms|Dr|St|Jr|Inc|Co|Ltd|vs)\."
# A compound that starts with a number, such as "ten-minute", splits so that it needs no entry.
WORD = re.compile(rf"{ABBREVIATION}|{NUMERAL.pattern}(?!\w)|{NUMBER_WORD_PREFIX}|\w+(?:['&.-]\w+)*")
CLAUSE_PUNCTUATION = re.compile(r"[^\s'&-]")
CAPITALIZING_PUNCTUATION = re.compile(r"""[":(.?!]|\s'""")


@dataclass(frozen=True)
class Word:
    text: str
    start: int
    end: int
    starts_clause: bool
    may_be_capitalized: bool


def find_words(sentence: str) -> list[Word]:
    words: list[Word] = []
    for match in WORD.finditer(sentence):
        separator = sentence[words[-1].end : match.start()] if words else "."
        words.append(
            Word(
                text=match[0],
                start=match.start(),
                end=match.end(),
                starts_clause=bool(CLAUSE_PUNCTUATION.search(separator)),
                may_be_capitalized=bool(CAPITALIZING_PUNCTUATION.search(separator)),
            )
        )
    return words
