"""Grammatical tags, and scores for how well one tag follows another."""

from library.glossary.entries import Entry

CLAUSE_BOUNDARY = "STOP"

# Rows are the previous tag and columns the next. A score is a rough log-odds from English grammar:
# 0 is neutral, 3 is typical and -8 is ungrammatical. N and NS are singular and plural nouns; V,
# VS, VED and VING are verb forms; WE, IT and ME are pronouns of those kinds; POSS ends in 's.
TRANSITION_TABLE = """
      N NS NAME POSS NUM  V VS VED VING ADJ ADV DET PREP CONJ TO MODAL BE HAVE WE IT ME STOP
STOP -2  0    2    1   0  1 -6  -3    0  -1   2   2    1    3 -1     0 -3   -3  3  2 -4   -4
N     0  1   -2   -2  -2 -5  1   1   -1  -3   0  -2    2    2  1     1  2    1  0  0 -4    3
NS   -4 -4   -3   -3  -2  1 -6   2    0  -2   0  -2    2    2  1     2  2    2  0  0 -4    3
NAME -1 -1    1   -1  -2 -4  2   3   -2  -3   0  -2    0    1  0     1  2    2 -2 -2 -4    2
POSS  3  3    1   -2   0 -8 -8  -4   -2   3  -3  -5   -5   -5 -5    -5 -5   -5 -5 -5 -5   -3
NUM   2  3   -1   -2   1 -5 -4  -2   -3   1  -2  -3    1    0  0    -1 -1   -1 -3 -3 -4    1
V    -1  1    0    1   1 -6 -7  -3    0   0   1   3    1    0  2    -5 -6   -5  1  3  4    0
VS   -1  1    0    1   1 -7 -8  -3    0   0   1   3    1    0  2    -6 -7   -6  1  3  4    0
VED  -1  0    1    1   1 -7 -8  -3    0   0   1   3    2    0  2    -5 -5   -5  0  2  4    0
VING  0  1    0    1   0 -6 -6  -3   -3   0   1   2    1    0  1    -3 -2   -3  0  2  3    0
ADJ   3  3   -1   -2  -1 -6 -6  -4   -2   0  -3  -3    0    0  1    -4 -4   -4 -2 -3 -4    0
ADV  -4 -3   -2   -2   0  1  1   2    1   2   1   0    1    0  0     0  0    0 -1 -1 -3    1
DET   3  3    0    1   1 -8 -8  -3   -2   3  -2  -4   -6   -6 -6    -7 -7   -7 -6 -5 -6   -6
PREP  1  1    2    2   2 -7 -8  -4    2   0  -2   3   -3   -3 -5    -7 -7   -7  0  1  3   -4
CONJ -1  1    1    1   0  0 -1   0    0   0   0   2   -1   -1  0    -1 -2   -2  4  3 -3   -5
TO   -2 -1    0    0   0  4 -8  -6   -1  -2  -3   1   -5   -4 -7    -6  2    2 -1  0  2   -3
MODAL -4 -3   0   -1  -2  5 -8  -5   -4  -4   2  -1   -3   -3 -4    -5  3    3  2  1 -2   -1
BE   -3 -2   -1    0   1 -6 -8   2    3   3   3   2    0   -1 -1    -6 -1   -4  0  0 -2   -2
HAVE -1  0   -2   -1   1 -5 -8   4   -3   0   1   2   -3   -3  2    -6  3    0  0  0 -1   -2
WE   -5 -5   -4   -4  -3  4 -5   3   -3  -3   1  -2   -1   -2 -1     4  3    3 -3 -3 -4   -1
IT   -5 -5   -3   -3  -3 -1  4   2   -2  -1   1  -1    0    0  0     2  4    2  0 -2 -4    1
ME   -3 -2   -3   -3   0  0 -4  -1   -1   0   2   1    2    1  3    -3 -3   -3 -2 -1 -4    3
"""

TAGS_BY_PART_OF_SPEECH = {
    "adjective": "ADJ",
    "adverb": "ADV",
    "conjunction": "CONJ",
    "determiner": "DET",
    "interjection": "ADV",
    "name": "NAME",
    "number": "NUM",
    "phrase": "ADV",
    "preposition": "PREP",
    "pronoun": "IT",
}
MODAL_VERBS = frozenset(
    {"can", "cannot", "could", "may", "might", "must", "shall", "should", "will", "would"}
)
PLURAL_SUBJECTS = frozenset({"I", "we", "you", "they", "these", "those", "others", "both", "many"})
OBJECT_PRONOUNS = frozenset({"me", "him", "her", "us", "them", "each other", "one another"})


def parse_transition_table(table: str) -> dict[str, dict[str, int]]:
    next_tags, *rows = (line.split() for line in table.strip().splitlines())
    return {row[0]: dict(zip(next_tags, map(int, row[1:]), strict=True)) for row in rows}


TRANSITION_SCORES = parse_transition_table(TRANSITION_TABLE)


def score_transition(previous_tag: str, tag: str, *, starts_clause: bool) -> int:
    if starts_clause:
        closing_score = TRANSITION_SCORES[previous_tag][CLAUSE_BOUNDARY]
        return closing_score + TRANSITION_SCORES[CLAUSE_BOUNDARY][tag]
    return TRANSITION_SCORES[previous_tag][tag]


def get_contraction_tag(lemma: str) -> str:
    if lemma in {"haven't", "hasn't", "hadn't"} or lemma.endswith("'ve"):
        return "HAVE"
    is_form_of_be = lemma.startswith(("is", "are", "was", "were")) or lemma.endswith(
        ("'s", "'re", "'m")
    )
    return "BE" if is_form_of_be and lemma != "let's" else "MODAL"


def get_function_word_tag(entry: Entry) -> str | None:
    """Return the tag that all forms of `entry` share, or None for a noun or a main verb."""
    lemma = entry.lemma
    match entry.part_of_speech:
        case "contraction":
            return get_contraction_tag(lemma)
        case "verb" if lemma in {"be", "have"}:
            return lemma.upper()
        case "verb" if lemma in MODAL_VERBS:
            return "MODAL"
        case "preposition" if lemma == "to":
            return "TO"
        case "pronoun" if lemma in PLURAL_SUBJECTS:
            return "WE"
        case "pronoun" if lemma in OBJECT_PRONOUNS or lemma.endswith(("self", "selves")):
            return "ME"
    return TAGS_BY_PART_OF_SPEECH.get(entry.part_of_speech)


def get_outgoing_tag(entry: Entry, tag: str) -> str:
    """Return the tag that the next word sees, which for a phrase is that of its last word."""
    if entry.lemma.endswith(" to") and entry.part_of_speech != "preposition":
        return "TO"
    if entry.lemma.endswith((" of", " for", " with", " at", " from", " into", " about")):
        return "PREP"
    return tag
