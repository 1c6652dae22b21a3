"""Equivalence of contracted and full forms."""

from speech.text.phonemes import Pronunciation

SUBJECTS = frozenset(
    {"i", "you", "he", "she", "it", "we", "they", "that", "there", "here"}
    | {"what", "who", "where", "when", "how"}
)
SUFFIX_EXPANSIONS = {
    "m": "am", "re": "are", "ve": "have", "ll": "will", "d": "would|had", "s": "is|has",
}  # fmt: skip
IRREGULAR_FORMS = {
    "won't": ["will not"],
    "can't": ["cannot"],
    "cannot": ["can't"],
    "let's": ["let us"],
}
CLITICS: dict[str, list[Pronunciation]] = {
    "am": [("M",)],
    "are": [("R",)],
    "have": [("V",)],
    "will": [("L",), ("AH", "L")],
    "would": [("D",)],
    "had": [("D",)],
    "is": [("Z",), ("S",)],
    "has": [("Z",), ("S",)],
}
NEGATED_AUXILIARIES = frozenset(
    {"do", "does", "did", "is", "are", "was", "were", "have", "has", "had"}
    | {"will", "would", "can", "could", "should", "must"}
)
NEGATED_STEMS: dict[str, Pronunciation] = {"do": ("D", "OW"), "will": ("W", "OW")}


def expand_contraction(word: str) -> list[str]:
    """Return the readings that are equivalent to the lowercase `word`."""
    if word in IRREGULAR_FORMS:
        return IRREGULAR_FORMS[word]
    if word.endswith("n't") and word[:-3] in NEGATED_AUXILIARIES:
        return [f"{word[:-3]} not"]
    host, _, suffix = word.partition("'")
    if suffix in SUFFIX_EXPANSIONS and (host in SUBJECTS or suffix != "s"):
        return [f"{host} {SUFFIX_EXPANSIONS[suffix]}"]
    return []


def find_contracted_parts(previous: str, word: str, following: str) -> list[Pronunciation]:
    """Return the part of a contraction that stands for `word`: L for "will" in "I will"."""
    parts: list[Pronunciation] = []
    if previous in SUBJECTS and following:
        parts += CLITICS.get(word, [])
    if word == "not" and previous in NEGATED_AUXILIARIES:
        parts += [("T",)] if previous == "can" else [("N", "T"), ("AH", "N", "T")]
    if following == "not" and word in NEGATED_STEMS:
        parts.append(NEGATED_STEMS[word])
    if (previous, word) == ("let", "us"):
        parts.append(("S",))
    return parts
