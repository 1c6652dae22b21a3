"""Learns from the reads themselves which part of speech each word usually has."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable

from library.glossary.lexicon import Candidate

# Keeps a few occurrences from outweighing the grammar of the sentence.
SMOOTHING_COUNT = 2
SCORE_PER_LOG_RATIO = 2
MIN_SCORE = -7


class LemmaFrequencies:
    def __init__(self, chosen: Iterable[Candidate] = ()) -> None:
        self.counts = Counter((c.entry.lemma, c.entry.part_of_speech) for c in chosen)

    def get_count(self, candidate: Candidate) -> int:
        return self.counts[candidate.entry.lemma, candidate.entry.part_of_speech] + SMOOTHING_COUNT

    def score_candidates(self, candidates: Iterable[Candidate]) -> dict[Candidate, int]:
        """Penalize each candidate that is rarer than another one for the same words."""
        candidates_by_span: dict[tuple[int, int], list[Candidate]] = defaultdict(list)
        for candidate in candidates:
            candidates_by_span[candidate.start, candidate.end].append(candidate)
        scores = {}
        for alternatives in candidates_by_span.values():
            if len(alternatives) > 1:
                highest_count = max(map(self.get_count, alternatives))
                for candidate in alternatives:
                    log_ratio = math.log(self.get_count(candidate) / highest_count)
                    scores[candidate] = max(MIN_SCORE, round(SCORE_PER_LOG_RATIO * log_ratio))
        return scores
