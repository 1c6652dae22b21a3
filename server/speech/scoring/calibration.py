"""Maps the scoring model's outputs onto the color scale."""

from dataclasses import dataclass

import numpy as np

from speech.scoring.audio import FloatArray
from speech.scoring.results import GREEN_CONFIDENCE, YELLOW_CONFIDENCE

CONFIDENCE_KNOTS = (0, YELLOW_CONFIDENCE, GREEN_CONFIDENCE, 1)
MISMATCH_CONFIDENCE_KNOTS = (1, GREEN_CONFIDENCE, YELLOW_CONFIDENCE, 0.3)


@dataclass(frozen=True)
class Calibration:
    """Thresholds on model outputs, which run from 0 to 1, chosen by training/calibrate.py."""

    red_accuracy: float
    green_accuracy: float
    green_mismatch: float
    red_mismatch: float
    red_phoneme_accuracy: float
    green_phoneme_accuracy: float
    insertion_probability: float
    min_snr_decibels: float

    def compute_word_confidences(
        self, accuracies: FloatArray, mismatches: FloatArray
    ) -> FloatArray:
        """A word is as good as the worse of how it was said and whether it was the right word."""
        accuracy_knots = (0, self.red_accuracy, self.green_accuracy, 1)
        mismatch_knots = (0, self.green_mismatch, self.red_mismatch, 1)
        confidences = np.minimum(
            np.interp(accuracies, accuracy_knots, CONFIDENCE_KNOTS),
            np.interp(mismatches, mismatch_knots, MISMATCH_CONFIDENCE_KNOTS),
        )
        return np.asarray(confidences, dtype=np.float32)

    def compute_phoneme_confidences(self, accuracies: FloatArray) -> FloatArray:
        knots = (0, self.red_phoneme_accuracy, self.green_phoneme_accuracy, 1)
        return np.asarray(np.interp(accuracies, knots, CONFIDENCE_KNOTS), dtype=np.float32)
