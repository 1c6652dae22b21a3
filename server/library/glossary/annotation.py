"""Chooses the glossary entry of each word of a read."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from typing import NamedTuple

from content.source.text import split_sentences
from library.glossary.entries import Entry
from library.glossary.frequencies import LemmaFrequencies
from library.glossary.lexicon import Candidate, Lexicon
from library.glossary.patterns import CLASS_NAMES_BY_TAG, Features
from library.glossary.search import find_best_path
from library.glossary.source import GlossarySource, Rule
from library.glossary.tags import CLAUSE_BOUNDARY
from library.glossary.words import Word, find_words
from library.reads.schema import ReadSource

FREQUENCY_ITERATION_COUNT = 2
RULE_SCORE = 100
READ_OVERRIDE_SCORE = 200
OCCURRENCE_OVERRIDE_SCORE = 300

SEPARABLE_PARTICLES = frozenset({"up", "down", "out", "off", "back", "away"})
OBJECT_TAGS = frozenset({"DET", "POSS", "ADJ", "NUM", "N", "NS", "NAME", "WE", "IT", "ME"})
MAX_OBJECT_TOKEN_COUNT = 3


class Token(NamedTuple):
    """A tappable word or phrase. `start` and `end` are character offsets into its sentence."""

    start: int
    end: int
    entry: Entry


@dataclass(frozen=True)
class AnnotatedSentence:
    text: str
    tokens: list[Token]


@dataclass(frozen=True)
class AnnotatedRead:
    title: AnnotatedSentence
    levels: dict[str, list[list[AnnotatedSentence]]]

    def iterate_tokens(self) -> Iterator[tuple[str, AnnotatedSentence, Token]]:
        """Yield each token with its level, which is "title" for the title, and its sentence."""
        for level, paragraphs in {"title": [[self.title]], **self.levels}.items():
            for paragraph in paragraphs:
                for sentence in paragraph:
                    for token in sentence.tokens:
                        yield level, sentence, token

    @property
    def is_covered(self) -> bool:
        return all(token.entry.meanings for _, _, token in self.iterate_tokens())


class Annotator:
    """`reads` is the corpus from which the lemma frequencies are learned."""

    def __init__(
        self,
        glossary: GlossarySource,
        reads: Iterable[ReadSource],
        *,
        suggests_entries: bool = False,
    ) -> None:
        self.lexicon = Lexicon(glossary, suggests_entries=suggests_entries)
        self.rules: dict[tuple[str | None, Entry], list[Rule]] = defaultdict(list)
        for rule in glossary.rules:
            self.rules[rule.read_id, rule.entry].append(rule)
        self.matched_rules: set[Rule] = set()
        self.lattices = {
            text: self.build_lattice(text) for read in reads for text in read.iterate_sentences()
        }
        self.frequencies = LemmaFrequencies()
        for _ in range(FREQUENCY_ITERATION_COUNT):
            self.frequencies = LemmaFrequencies(self.iterate_best_candidates())

    def build_lattice(self, text: str) -> tuple[list[Word], list[Candidate]]:
        words = find_words(text)
        return words, self.lexicon.find_candidates(text, words)

    def iterate_best_candidates(self) -> Iterator[Candidate]:
        for words, candidates in self.lattices.values():
            scores = self.frequencies.score_candidates(candidates)
            yield from find_best_path(words, candidates, scores)

    def annotate_read(self, read_id: str, read: ReadSource) -> AnnotatedRead:
        levels: dict[str, list[list[AnnotatedSentence]]] = {
            level: [
                [self.annotate_sentence(text, read_id) for text in split_sentences(paragraph)]
                for paragraph in paragraphs
            ]
            for level, paragraphs in sorted(read.levels.items())
        }
        return AnnotatedRead(self.annotate_sentence(read.title, read_id), levels)

    def annotate_sentence(self, text: str, read_id: str) -> AnnotatedSentence:
        words, candidates = self.lattices.get(text) or self.build_lattice(text)
        scores = self.frequencies.score_candidates(candidates)
        # Patterns refer to word classes, so they need the result of a first search.
        path = find_best_path(words, candidates, scores)
        if bonuses := self.apply_rules(words, candidates, path, read_id):
            path = find_best_path(words, candidates, scores | bonuses)
        self.join_phrasal_verbs(words, path, bonuses)
        tokens = [Token(words[c.start].start, words[c.end - 1].end, c.entry) for c in path]
        return AnnotatedSentence(text, tokens)

    def apply_rules(
        self, words: list[Word], candidates: list[Candidate], path: list[Candidate], read_id: str
    ) -> dict[Candidate, int]:
        """Return a bonus for each candidate that a rule or an override selects."""
        chosen = [candidate for candidate in path for _ in range(candidate.start, candidate.end)]
        features, positions = build_features(words, chosen)
        bonuses: dict[Candidate, int] = {}
        for candidate in candidates:
            for scope in (None, read_id):
                for rule in self.rules.get((scope, candidate.entry), ()):
                    before = features[: positions[candidate.start]][::-1]
                    after = features[positions[candidate.end - 1] + 1 :]
                    can_replace = allows_replacement(rule, candidate, chosen[candidate.start])
                    if can_replace and rule.pattern.matches(before, after):
                        bonuses[candidate] = max(get_rule_score(rule), bonuses.get(candidate, 0))
                        self.matched_rules.add(rule)
        return bonuses

    def join_phrasal_verbs(
        self, words: list[Word], path: list[Candidate], bonuses: dict[Candidate, int]
    ) -> None:
        """In "write the idea down", give "write" and "down" the entry of "write down"."""
        for index, verb in enumerate(path):
            if verb.entry.part_of_speech != "verb" or bonuses.get(verb, 0) > READ_OVERRIDE_SCORE:
                continue
            particle_index = find_particle(words, path, index)
            if particle_index is not None:
                entry_id = f"{verb.entry.lemma} {path[particle_index].entry.lemma}.verb"
                if entry := self.lexicon.entries.get(entry_id):
                    path[index] = replace(verb, entry=entry)
                    path[particle_index] = replace(path[particle_index], entry=entry)


def find_particle(words: list[Word], path: list[Candidate], verb_index: int) -> int | None:
    for index in range(verb_index + 1, min(len(path), verb_index + MAX_OBJECT_TOKEN_COUNT + 2)):
        candidate = path[index]
        if words[candidate.start].starts_clause:
            return None
        if candidate.entry.lemma in SEPARABLE_PARTICLES:
            return index if index > verb_index + 1 else None
        if candidate.tag not in OBJECT_TAGS:
            return None
    return None


def build_features(words: list[Word], chosen: list[Candidate]) -> tuple[list[Features], list[int]]:
    """Return what each word or clause boundary matches, and each word's index in that list."""
    features: list[Features] = []
    positions = []
    for word, candidate in zip(words, chosen, strict=True):
        if word.starts_clause:
            features.append({CLAUSE_BOUNDARY})
        positions.append(len(features))
        lemma = candidate.entry.lemma.lower()
        features.append({word.text.lower(), lemma, CLASS_NAMES_BY_TAG[candidate.tag]})
    return [*features, {CLAUSE_BOUNDARY}], positions


def allows_replacement(rule: Rule, candidate: Candidate, chosen: Candidate) -> bool:
    if rule.read_id and rule.pattern.has_context:
        return True
    if chosen.start < candidate.start or chosen.end > candidate.end:
        return False
    changes_only_sense = rule.entry.part_of_speech == chosen.entry.part_of_speech
    is_longer = candidate.end > chosen.end
    return rule.pattern.has_context or not rule.entry.sense or changes_only_sense or is_longer


def get_rule_score(rule: Rule) -> int:
    if rule.read_id is None:
        return RULE_SCORE
    return OCCURRENCE_OVERRIDE_SCORE if rule.pattern.has_context else READ_OVERRIDE_SCORE
