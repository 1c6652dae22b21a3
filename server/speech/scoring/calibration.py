"""Maps the scoring model's outputs onto the color scale."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike

from speech.scoring.audio import FloatArray
from speech.scoring.results import GREEN_CONFIDENCE, YELLOW_CONFIDENCE

CONFIDENCE_KNOTS = (0, YELLOW_CONFIDENCE, GREEN_CONFIDENCE, 1)
# The lowest and highest confidence of a red, a yellow and a green word.
COLOR_RANGES = np.array(
    [
        (0, YELLOW_CONFIDENCE - 0.01),
        (YELLOW_CONFIDENCE, GREEN_CONFIDENCE - 0.01),
        (GREEN_CONFIDENCE, 1),
    ]
)


@dataclass(frozen=True)
class Calibration:
    """Parameters for model outputs, which run from 0 to 1, chosen by training/calibrate.py."""

    red_accuracy: float
    green_accuracy: float
    green_mismatch: float
    red_mismatch: float
    max_confidence: float
    confidence_slope: float
    red_phoneme_accuracy: float
    green_phoneme_accuracy: float
    insertion_probability: float
    min_snr_decibels: float

    def compute_word_confidences(
        self, accuracies: FloatArray, mismatches: FloatArray, part_counts: ArrayLike = 1
    ) -> FloatArray:
        """The worse of the two outputs picks the color. Within it, confidence follows accuracy.

        `part_counts` is the number of spoken words in each one's displayed word. The worst part
        colors the whole, so without a higher limit a phone number would seldom be green.
        """
        is_red = (accuracies < self.red_accuracy) | (mismatches > self.red_mismatch)
        green_mismatches = np.multiply(self.green_mismatch, part_counts)
        is_green = (accuracies >= self.green_accuracy) & (mismatches <= green_mismatches)
        lowest, highest = COLOR_RANGES[np.where(is_red, 0, 1 + is_green)].T
        confidences = self.max_confidence - self.confidence_slope * (1 - accuracies)
        return np.asarray(np.clip(confidences, lowest, highest), dtype=np.float32)

    def compute_phoneme_confidences(self, accuracies: FloatArray) -> FloatArray:
        knots = (0, self.red_phoneme_accuracy, self.green_phoneme_accuracy, 1)
        return np.asarray(np.interp(accuracies, knots, CONFIDENCE_KNOTS), dtype=np.float32)
