"""Operations on English source text."""

import re

MARKED_SPAN = re.compile(r"<([^<>]+)>")
ABBREVIATION = re.compile(
    r"\b(?:Mr|Mrs|Ms|Dr|St|Jr|Inc|Co|Ltd|vs|[A-Z]|(?:[A-Za-z]\.)+[A-Za-z])\.$"
)
SENTENCE_BOUNDARY = re.compile(r"""[.!?]["')]*\s+(?=["'(]*[A-Z0-9{])""")
TIME_SUFFIXES = ("a.m.", "p.m.")


def strip_markers(text: str) -> str:
    return MARKED_SPAN.sub(r"\1", text)


def find_marked_ranges(text: str) -> list[tuple[int, int]]:
    """Return the start and end of each marked span, as offsets into `strip_markers(text)`."""
    return [
        (match.start() - 2 * index, match.end() - 2 * (index + 1))
        for index, match in enumerate(MARKED_SPAN.finditer(text))
    ]


def split_words(text: str) -> list[str]:
    return [word for word in text.split() if re.search(r"\w", word)]


def split_sentences(text: str) -> list[str]:
    """Split `text` so that the parts, each with its trailing space, concatenate to `text`."""
    sentences = []
    start = 0
    for boundary in SENTENCE_BOUNDARY.finditer(text):
        sentence = text[start : boundary.start() + 1]
        if not ABBREVIATION.search(sentence) or sentence.endswith(TIME_SUFFIXES):
            sentences.append(text[start : boundary.end()])
            start = boundary.end()
    return [*sentences, text[start:]]


def normalize_answer(text: str) -> str:
    """Reduce `text` to what the app compares: no case, and no punctuation but apostrophes."""
    return " ".join(re.findall(r"[\w'{}]+", strip_markers(text).casefold()))
