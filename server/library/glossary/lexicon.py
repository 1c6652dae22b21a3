"""Finds the entries that the words of a sentence can belong to."""

import re
from collections import defaultdict
from dataclasses import dataclass
from typing import NamedTuple

from library.glossary.entries import Entry
from library.glossary.inflection import iterate_forms, list_dictionary_entries
from library.glossary.source import GlossarySource
from library.glossary.tags import get_outgoing_tag
from library.glossary.words import NUMERAL, Word, find_words
from speech.text import normalize_for_speech

# These add to the transition scores in tags.py.
DEFAULT_ENTRY_SCORE = 4
PHRASE_SCORE_PER_WORD = 7
INFLECTED_FORM_SCORE = -1
LABELLED_SENSE_SCORE = -40
MISSING_ENTRY_SCORE = -20
SUGGESTED_ENTRY_SCORE = -6

UNKNOWN_PART_OF_SPEECH = "?"
POSSESSIVE_ENDINGS = ("one", "body", "other", "else", "today", "tomorrow", "yesterday")
CONTRACTIONS_OF_IS = frozenset(
    f"{word}'s" for word in ("he", "she", "it", "that", "there", "here", "who", "what", "where")
)
CONTRACTED_ENDING = re.compile(r"'(?:t|re|ve|ll|d|m)$")
NOUN_TAGS = frozenset({"N", "NS", "NAME", "NUM"})
CONTENT_WORD_TAGS = frozenset({"N", "NS", "V", "VS", "VED", "VING", "ADJ", "ADV"})


class Analysis(NamedTuple):
    entry: Entry
    tag: str
    score: int


@dataclass(frozen=True, eq=False)
class Candidate:
    """An analysis of the words from index `start` up to, but not including, `end`."""

    start: int
    end: int
    entry: Entry
    tag: str
    outgoing_tag: str
    score: int


class Lexicon:
    """With `suggests_entries`, parts of speech that lack an entry compete with the listed ones."""

    def __init__(self, glossary: GlossarySource, *, suggests_entries: bool = False) -> None:
        self.glossary = glossary
        self.suggests_entries = suggests_entries
        self.entries = glossary.entries
        self.analyses_by_form: dict[str, list[Analysis]] = defaultdict(list)
        self.phrase_prefixes: set[str] = set()
        for _, entry in sorted(self.entries.items()):
            for form, tag in dict.fromkeys(
                iterate_forms(entry, glossary.extra_forms.get(entry, ()))
            ):
                self.add_form(form, entry, tag)

    def add_form(self, form: str, entry: Entry, tag: str) -> None:
        leading_words = find_words(form)[:-1]
        self.phrase_prefixes.update(form[: word.end].lower() for word in leading_words)
        score = PHRASE_SCORE_PER_WORD * len(leading_words)
        if self.glossary.defaults.get(form) == entry:
            score += DEFAULT_ENTRY_SCORE
        elif entry.sense and (
            leading_words or f"{entry.lemma}.{entry.part_of_speech}" in self.entries
        ):
            score += LABELLED_SENSE_SCORE
        elif form != entry.lemma:
            score += INFLECTED_FORM_SCORE
        self.analyses_by_form[form].append(Analysis(entry, tag, score))

    def find_candidates(self, sentence: str, words: list[Word]) -> list[Candidate]:
        """Return the candidates in order of `start`. Each word has at least one of its own."""
        candidates = []
        for start, first_word in enumerate(words):
            for end in range(start + 1, len(words) + 1):
                text = sentence[first_word.start : words[end - 1].end]
                forms = [text]
                if first_word.may_be_capitalized and text[0].isupper():
                    forms.append(text[0].lower() + text[1:])
                analyses = [analysis for form in forms for analysis in self.analyze_form(form)]
                if end == start + 1:
                    analyses += self.list_missing_analyses(forms, analyses)
                candidates += [
                    Candidate(start, end, entry, tag, get_outgoing_tag(entry, tag), score)
                    for entry, tag, score in analyses
                ]
                if text.lower() not in self.phrase_prefixes:
                    break
        return candidates

    def analyze_form(self, form: str) -> list[Analysis]:
        if form in self.analyses_by_form:
            return self.analyses_by_form[form]
        if form.endswith("'s"):
            return [
                Analysis(entry, "POSS", score)
                for entry, tag, score in self.analyze_form(form.removesuffix("'s"))
                if tag in NOUN_TAGS or entry.lemma.endswith(POSSESSIVE_ENDINGS)
            ]
        if NUMERAL.fullmatch(form) and self.glossary.numeral_meanings:
            self.add_form(form, self.build_numeral_entry(form), "NUM")
            return self.analyses_by_form[form]
        return []

    def build_numeral_entry(self, numeral: str) -> Entry:
        reading = normalize_for_speech(numeral)
        meanings = {
            language: meaning.replace("{reading}", reading)
            for language, meaning in self.glossary.numeral_meanings.items()
        }
        return Entry(numeral, "number", meanings=meanings)

    def list_missing_analyses(self, forms: list[str], analyses: list[Analysis]) -> list[Analysis]:
        if not analyses:
            return guess_analyses(forms)
        if not self.suggests_entries or any(a.tag not in CONTENT_WORD_TAGS for a in analyses):
            return []
        listed = {analysis.entry.part_of_speech for analysis in analyses}
        return [
            analysis
            for analysis in list_dictionary_analyses(forms[-1], SUGGESTED_ENTRY_SCORE)
            if analysis.entry.part_of_speech not in listed
        ]


def list_dictionary_analyses(form: str, score: int) -> list[Analysis]:
    return [
        Analysis(entry, tag, score)
        for entry in (list_dictionary_entries(form) if form.islower() else [])
        for entry_form, tag in iterate_forms(entry)
        if entry_form == form
    ]


def guess_analyses(forms: list[str]) -> list[Analysis]:
    """Return analyses without meanings for a word that the lexicon lacks."""
    if forms[-1] in CONTRACTIONS_OF_IS or CONTRACTED_ENDING.search(forms[-1]):
        return [Analysis(Entry(forms[-1], "contraction"), "MODAL", MISSING_ENTRY_SCORE)]
    if forms[0].endswith("'s"):
        analyses = guess_analyses([form.removesuffix("'s") for form in forms])
        owners = [analysis for analysis in analyses if analysis.tag in NOUN_TAGS] or analyses
        return [analysis._replace(tag="POSS") for analysis in owners]
    if analyses := list_dictionary_analyses(forms[-1], MISSING_ENTRY_SCORE):
        return analyses
    if forms[0][0].isupper():
        return [Analysis(Entry(forms[0], "name"), "NAME", MISSING_ENTRY_SCORE)]
    return [Analysis(Entry(forms[0], UNKNOWN_PART_OF_SPEECH), "N", MISSING_ENTRY_SCORE)]
