"""The production scorer: acoustic model, alignment, scoring model, calibration."""

import json
from collections import defaultdict
from pathlib import Path

import numpy as np

from speech.scoring.acoustics import AcousticModel, Acoustics
from speech.scoring.alignment import AlignedWord, Alignment, AlignmentGraph
from speech.scoring.audio import FloatArray
from speech.scoring.calibration import Calibration
from speech.scoring.features import FRAME_MILLISECONDS
from speech.scoring.inference import MODEL_DIRECTORY, load_session
from speech.scoring.results import (
    GREEN_CONFIDENCE,
    YELLOW_CONFIDENCE,
    Outcome,
    ScoredPhoneme,
    ScoredWord,
    ScoringResult,
    Target,
    WordStatus,
)
from speech.scoring.segments import GAP_ID, extract_segments
from speech.scoring.states import STATE_COUNT
from speech.text.targets import TargetWord, parse_target

CONFIDENCE_DIGITS = 3


class NeuralScorer:
    def __init__(self, model_directory: Path = MODEL_DIRECTORY) -> None:
        self.acoustic_model = AcousticModel(model_directory / "acoustic.onnx")
        self._session = load_session(model_directory / "scoring.onnx")
        thresholds = json.loads((model_directory / "calibration.json").read_text())
        self._calibration = Calibration(**thresholds)
        # The first alignment loads the dictionary and compiles the search, which takes seconds.
        AlignmentGraph(parse_target("ready")).align_frames(np.zeros((1, STATE_COUNT), np.float32))

    def score_samples(self, samples: FloatArray, target: Target) -> ScoringResult:
        return self.score_acoustics(self.acoustic_model.analyze_samples(samples), target)

    def score_acoustics(self, acoustics: Acoustics | None, target: Target) -> ScoringResult:
        """Score the answer of `target` that aligns best."""
        if acoustics is None:
            return ScoringResult(Outcome.SILENT)
        if acoustics.snr_decibels < self._calibration.min_snr_decibels:
            return ScoringResult(Outcome.TOO_NOISY)
        candidates = []
        for text in target.answers:
            words = parse_target(text, target.pronunciations, strict_form=target.strict_form)
            alignment = AlignmentGraph(words).align_frames(acoustics.state_scores)
            candidates.append((text, words, alignment))
        text, words, alignment = max(candidates, key=lambda candidate: candidate[2].score)
        return ScoringResult(Outcome.SCORED, text, self._score_words(acoustics, words, alignment))

    def _score_words(
        self, acoustics: Acoustics, words: list[TargetWord], alignment: Alignment
    ) -> list[ScoredWord]:
        if not alignment.words:
            return [_create_omitted_word(word) for word in words]
        segments = extract_segments(acoustics, alignment)
        membership = segments.word_indices == np.arange(len(alignment.words))[:, None]
        accuracies, mismatches, phoneme_accuracies, insertions = self._session.run(
            None,
            {
                "features": segments.features,
                "phoneme_ids": segments.phoneme_ids,
                "membership": membership.astype(np.float32),
            },
        )
        target_indices = [word.target_index for word in alignment.words]
        part_counts = np.bincount(target_indices)[target_indices]
        confidences = self._calibration.compute_word_confidences(
            accuracies, mismatches, part_counts
        )
        phoneme_confidences = self._calibration.compute_phoneme_confidences(phoneme_accuracies)
        inserted_words = self._find_insertions(
            alignment, insertions[segments.phoneme_ids == GAP_ID]
        )

        spoken_indices = defaultdict(list)
        for index, aligned_word in enumerate(alignment.words):
            spoken_indices[aligned_word.target_index].append(index)
        scored_words = inserted_words[0]
        for target_index, word in enumerate(words):
            indices = spoken_indices[target_index]
            if not indices:
                scored_words.append(_create_omitted_word(word))
                continue
            scored_words.append(
                _create_matched_word(
                    word,
                    [alignment.words[index] for index in indices],
                    float(confidences[indices].min()),
                    phoneme_confidences[membership[indices].any(axis=0)],
                )
            )
            scored_words += inserted_words[indices[-1] + 1]
        return scored_words

    def _find_insertions(
        self, alignment: Alignment, probabilities: FloatArray
    ) -> dict[int, list[ScoredWord]]:
        """Map gap indices to inserted words. Of adjacent gaps, only the likeliest has one."""
        starts = [0, *(word.boundaries[-1] for word in alignment.words)]
        ends = [*(word.boundaries[0] for word in alignment.words), len(alignment.states)]
        inserted_words = defaultdict(list)
        for index in np.flatnonzero(probabilities > self._calibration.insertion_probability):
            if probabilities[index] == probabilities[max(0, index - 1) : index + 2].max():
                start_ms, end_ms = (edges[index] * FRAME_MILLISECONDS for edges in (starts, ends))
                word = ScoredWord("", 0.0, WordStatus.INSERTED, start_ms, end_ms)
                inserted_words[int(index)].append(word)
        return inserted_words


def _create_omitted_word(word: TargetWord) -> ScoredWord:
    return ScoredWord(
        word.text,
        confidence=0.0,
        status=WordStatus.OMITTED,
        changes_meaning=word.changes_meaning,
        phonemes=[ScoredPhoneme(name, 0.0) for name in word.preferred_phonemes],
    )


def _create_matched_word(
    word: TargetWord, parts: list[AlignedWord], confidence: float, phoneme_confidences: FloatArray
) -> ScoredWord:
    names = [name for part in parts for name in part.phonemes]
    phonemes = [
        ScoredPhoneme(name, round(value, CONFIDENCE_DIGITS))
        for name, value in zip(names, phoneme_confidences.tolist(), strict=True)
    ]
    worst = min(phonemes, key=lambda phoneme: phoneme.confidence)
    has_tip = confidence < GREEN_CONFIDENCE and worst.confidence < YELLOW_CONFIDENCE
    return ScoredWord(
        word.text,
        confidence=round(confidence, CONFIDENCE_DIGITS),
        status=WordStatus.MATCHED,
        start_ms=parts[0].boundaries[0] * FRAME_MILLISECONDS,
        end_ms=parts[-1].boundaries[-1] * FRAME_MILLISECONDS,
        changes_meaning=word.changes_meaning,
        phonemes=phonemes,
        tip_phoneme=worst.phoneme if has_tip else None,
    )
