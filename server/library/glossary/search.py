"""A Viterbi search for the best sequence of candidates in a sentence."""

from collections.abc import Mapping
from typing import NamedTuple

from library.glossary.lexicon import Candidate
from library.glossary.tags import CLAUSE_BOUNDARY, score_transition
from library.glossary.words import Word


class Path(NamedTuple):
    score: int
    tag: str
    candidates: tuple[Candidate, ...]


def find_best_path(
    words: list[Word], candidates: list[Candidate], extra_scores: Mapping[Candidate, int]
) -> list[Candidate]:
    """`candidates` must be in order of `start`. The earlier candidate wins a tie."""
    paths_by_end: list[list[Path]] = [[Path(0, CLAUSE_BOUNDARY, ())], *([] for _ in words)]

    def select_path(word_index: int, tag: str, *, starts_clause: bool) -> Path:
        extended_paths = (
            Path(
                score + score_transition(previous_tag, tag, starts_clause=starts_clause), tag, path
            )
            for score, previous_tag, path in paths_by_end[word_index]
        )
        return max(extended_paths, key=lambda path: path.score)

    for candidate in candidates:
        starts_clause = words[candidate.start].starts_clause
        path = select_path(candidate.start, candidate.tag, starts_clause=starts_clause)
        score = path.score + candidate.score + extra_scores.get(candidate, 0)
        paths_by_end[candidate.end].append(
            Path(score, candidate.outgoing_tag, (*path.candidates, candidate))
        )
    return list(select_path(len(words), CLAUSE_BOUNDARY, starts_clause=False).candidates)
