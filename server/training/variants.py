"""The versions of one utterance that the scoring model learns from."""

import random
from collections.abc import Iterator
from dataclasses import dataclass, replace

import numpy as np

from speech.scoring.audio import FloatArray
from speech.scoring.features import HOP_LENGTH
from training.corpus import Utterance
from training.edits import ErrorType

BENCHMARK_SNR_DECIBELS = 10.0
SNR_RANGE_DECIBELS = (4, 28)
SPEED_RANGES = ((0.88, 0.96), (1.04, 1.12))
EXCERPT_WORD_COUNTS = (1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14)
MARGIN_FRAME_COUNTS = (10, 20, 30, 100)
ERROR_TYPES = (*ErrorType, ErrorType.MINIMAL_PAIR, ErrorType.OMISSION)


@dataclass(frozen=True)
class Variant:
    """`snr_decibels` is the level of noise to add. A reference matches the accuracy benchmark."""

    utterance: Utterance
    samples: FloatArray
    snr_decibels: float | None = None
    is_reference: bool = False
    error_types: tuple[ErrorType, ...] = ERROR_TYPES


def create_variants(
    utterance: Utterance, samples: FloatArray, uses_benchmark_snr: bool, generator: random.Random
) -> Iterator[Variant]:
    random_snr = generator.uniform(*SNR_RANGE_DECIBELS)
    if utterance.source == "learner":
        yield Variant(utterance, samples, is_reference=True)
        snr = BENCHMARK_SNR_DECIBELS if uses_benchmark_snr else random_snr
        yield Variant(utterance, samples, snr, is_reference=uses_benchmark_snr)
        for speed_range in SPEED_RANGES:
            resampled = change_speed(samples, generator.uniform(*speed_range))
            yield Variant(utterance, resampled, error_types=(ErrorType.OMISSION,))
    if utterance.segments:
        yield Variant(*cut_excerpt(utterance, samples, generator))
        if utterance.source == "native":
            yield Variant(*cut_excerpt(utterance, samples, generator), random_snr)


def change_speed(samples: FloatArray, speed: float) -> FloatArray:
    """Resample, which scales the tempo and the formants alike, as another speaker would."""
    resampled = np.fft.irfft(np.fft.rfft(samples), round(len(samples) / speed))
    return np.asarray(resampled, dtype=np.float32)


def cut_excerpt(
    utterance: Utterance, samples: FloatArray, generator: random.Random
) -> tuple[Utterance, FloatArray]:
    """Cut out consecutive words. Where the cut is inside the speech, silence replaces the rest."""
    margin = generator.choice(MARGIN_FRAME_COUNTS) * HOP_LENGTH
    word_count = min(generator.choice(EXCERPT_WORD_COUNTS), len(utterance.words))
    if utterance.source == "synthetic":
        return utterance, np.pad(samples, margin)
    if utterance.source == "learner":
        word_count = min(word_count, generator.randint(1, 3))
    first = generator.randint(0, len(utterance.words) - word_count)
    words = utterance.words[first : first + word_count]
    excerpt = samples[words[0].start_frame * HOP_LENGTH : (words[-1].end_frame + 1) * HOP_LENGTH]
    return replace(utterance, words=words), np.pad(excerpt, margin)
