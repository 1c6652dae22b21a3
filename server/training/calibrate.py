"""Choose the scorer's thresholds from cross-validated predictions on the training split."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from itertools import product

import numpy as np

from speech.scoring.audio import FloatArray
from speech.scoring.calibration import Calibration
from speech.scoring.results import GREEN_CONFIDENCE, YELLOW_CONFIDENCE
from training.edits import ErrorType
from training.labels import Example

# Shares of correctly pronounced words, phonemes or sentences that each threshold may reject.
RED_ACCURACY_SHARE = 0.016
RED_MISMATCH_SHARE = 0.024
NOT_GREEN_ACCURACY_SHARE = 0.13
NOT_GREEN_MISMATCH_SHARE = 0.125
NOT_GREEN_PHONEME_SHARE = 0.06
FALSE_INSERTION_SHARE = 0.02
REFUSED_CLEAN_SHARE = 0.003
REFUSED_NOISY_SHARE = 0.05
RED_PHONEME_ACCURACY = 0.5
MAX_CONFIDENCES = (0.9, 0.92, 0.94, 0.96, 0.98, 1.0)
CONFIDENCE_SLOPES = (1.0, 1.2, 1.4, 1.6, 1.8)


@dataclass(frozen=True)
class Prediction:
    example: Example
    accuracies: FloatArray
    mismatches: FloatArray
    phoneme_accuracies: FloatArray
    insertions: FloatArray

    @property
    def max_insertion(self) -> float:
        return float(self.insertions[~np.isnan(self.example.labels.insertions)].max())


def select_references(
    predictions: list[Prediction], error_type: ErrorType | None = None, *, is_noisy: bool = False
) -> list[Prediction]:
    return [
        item
        for item in predictions
        if item.example.is_reference
        and item.example.error_type == error_type
        and (item.example.added_snr_decibels is not None) == is_noisy
    ]


def compute_quantile(arrays: Iterable[FloatArray | float], share: float) -> float:
    return round(float(np.quantile(np.hstack(list(arrays)), share)), 4)


def fit_calibration(predictions: list[Prediction]) -> Calibration:
    clean, noisy = select_references(predictions), select_references(predictions, is_noisy=True)
    accuracies = [item.accuracies[item.example.labels.accuracies == 1] for item in clean]
    mismatches = [item.mismatches[item.example.labels.accuracies == 1] for item in clean]
    phonemes = [
        item.phoneme_accuracies[item.example.labels.phoneme_accuracies == 1] for item in clean
    ]
    insertions = [item.max_insertion for item in clean]
    thresholds = Calibration(
        red_accuracy=compute_quantile(accuracies, RED_ACCURACY_SHARE),
        green_accuracy=compute_quantile(accuracies, NOT_GREEN_ACCURACY_SHARE),
        green_mismatch=compute_quantile(mismatches, 1 - NOT_GREEN_MISMATCH_SHARE),
        red_mismatch=compute_quantile(mismatches, 1 - RED_MISMATCH_SHARE),
        max_confidence=1,
        confidence_slope=1,
        red_phoneme_accuracy=RED_PHONEME_ACCURACY,
        green_phoneme_accuracy=compute_quantile(phonemes, NOT_GREEN_PHONEME_SHARE),
        insertion_probability=compute_quantile(insertions, 1 - FALSE_INSERTION_SHARE),
        min_snr_decibels=min(
            compute_quantile([item.example.snr_decibels for item in clean], REFUSED_CLEAN_SHARE),
            compute_quantile([item.example.snr_decibels for item in noisy], REFUSED_NOISY_SHARE),
        ),
    )
    candidates = (
        replace(thresholds, max_confidence=maximum, confidence_slope=slope)
        for maximum, slope in product(MAX_CONFIDENCES, CONFIDENCE_SLOPES)
    )
    return max(candidates, key=lambda item: np.corrcoef(*collect_words(clean, item))[0, 1])


def collect_words(
    predictions: list[Prediction], calibration: Calibration
) -> tuple[FloatArray, FloatArray]:
    """Return every word's confidence and label. The label of a word that was not spoken is NaN."""
    confidences, labels = [], []
    for item in predictions:
        skipped = np.array(item.example.labels.skipped_accuracies, np.float32)
        aligned = calibration.compute_word_confidences(item.accuracies, item.mismatches)
        confidences += [aligned, np.zeros_like(skipped)]
        labels += [item.example.labels.accuracies, skipped]
    return np.concatenate(confidences), np.concatenate(labels)


def summarize_predictions(
    predictions: list[Prediction], calibration: Calibration
) -> dict[str, float]:
    """Return the cross-validated counterparts of the accuracy benchmark's measures."""

    def measure_errors(error_type: ErrorType, threshold: float) -> np.floating:
        confidences, labels = collect_words(select_references(predictions, error_type), calibration)
        return np.mean(confidences[np.isnan(labels)] < threshold)

    confidences, labels = collect_words(select_references(predictions), calibration)
    noisy_references = select_references(predictions, is_noisy=True)
    noisy_confidences, noisy_labels = collect_words(noisy_references, calibration)
    insertions = [
        item.max_insertion for item in select_references(predictions, ErrorType.INSERTION)
    ]
    measures = {
        "correlation": np.corrcoef(confidences, labels)[0, 1],
        "correct_red": np.mean(confidences[labels == 1] < YELLOW_CONFIDENCE),
        "correct_green": np.mean(confidences[labels == 1] >= GREEN_CONFIDENCE),
        "incorrect_green": np.mean(confidences[labels < 0.45] >= GREEN_CONFIDENCE),
        "omitted_red": measure_errors(ErrorType.OMISSION, YELLOW_CONFIDENCE),
        "substituted_red": measure_errors(ErrorType.SUBSTITUTION, YELLOW_CONFIDENCE),
        "minimal_pair_not_green": measure_errors(ErrorType.MINIMAL_PAIR, GREEN_CONFIDENCE),
        "insertion_flagged": np.mean(np.array(insertions) > calibration.insertion_probability),
        "noisy_correct_red": np.mean(noisy_confidences[noisy_labels == 1] < YELLOW_CONFIDENCE),
    }
    return {name: round(float(value), 4) for name, value in measures.items()}
