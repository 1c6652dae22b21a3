from itertools import cycle

from speech.scoring.results import Outcome, ScoredPhoneme, ScoredWord, ScoringResult, WordStatus


class FixedConfidenceScorer:
    """Gives the words of the first answer the confidences 0.9, 0.7 and 0.3 in turn."""

    def score_samples(self, samples, target):
        text = target.answers[0]
        words = [
            ScoredWord(
                word, confidence, WordStatus.MATCHED, phonemes=[ScoredPhoneme("TH", confidence)]
            )
            for word, confidence in zip(text.split(), cycle([0.9, 0.7, 0.3]))
        ]
        return ScoringResult(Outcome.SCORED, text, words)
