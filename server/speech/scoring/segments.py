"""The scoring model's input: one row for each phoneme, and for each gap around a word."""

from dataclasses import dataclass

import numpy as np

from speech.scoring.acoustics import MIN_LOG_POSTERIOR, Acoustics
from speech.scoring.alignment import GARBAGE_STATE, Alignment
from speech.scoring.audio import FloatArray
from speech.scoring.states import SILENCE_STATE, STATES_PER_PHONEME
from speech.scoring.viterbi import IntArray
from speech.text.phonemes import PHONEME_INDICES

GAP_ID = len(PHONEME_INDICES)
NO_WORD = -1
MAX_SNR_DECIBELS = 35
POOR_STATE_SCORE = -2.5
FEATURE_COUNT = 58


@dataclass(frozen=True)
class Segments:
    """The rows run: gap, the phonemes of word 0, gap, the phonemes of word 1, ..., gap."""

    features: FloatArray
    phoneme_ids: IntArray
    word_indices: IntArray


def extract_segments(acoustics: Acoustics, alignment: Alignment) -> Segments:
    boundaries, ids, word_indices = [0], [GAP_ID], [NO_WORD]
    for index, word in enumerate(alignment.words):
        boundaries += word.boundaries
        ids += [*(PHONEME_INDICES[phoneme] for phoneme in word.phonemes), GAP_ID]
        word_indices += [index] * len(word.phonemes) + [NO_WORD]
    phoneme_ids = np.array(ids)
    edges = np.array([*boundaries, len(alignment.states)])

    target_indices = [-1, *(word.target_index for word in alignment.words)]
    skip_counts = np.zeros(len(ids))
    skip_counts[phoneme_ids == GAP_ID] = np.diff([*target_indices, alignment.target_word_count]) - 1
    features = np.column_stack(
        [
            *_pool_frames(acoustics, alignment.states, edges, phoneme_ids),
            np.clip(skip_counts, 0, 2),
            np.full(len(ids), min(acoustics.snr_decibels / MAX_SNR_DECIBELS, 1)),
        ]
    )
    return Segments(features.astype(np.float32), phoneme_ids, np.array(word_indices))


def _pool_frames(
    acoustics: Acoustics, states: IntArray, edges: IntArray, phoneme_ids: IntArray
) -> list[np.ndarray]:
    """Summarize each segment's frames. Divisors scale the features to about unit range."""
    durations = np.diff(edges)
    frames = np.arange(len(states))
    frame_ids = np.repeat(phoneme_ids, durations)
    in_word, is_garbage = frame_ids != GAP_ID, states == GARBAGE_STATE
    aligned_scores = acoustics.state_scores[frames, np.minimum(states, SILENCE_STATE)]
    # Pauses and hesitations that fit the audio are not evidence of an extra word.
    is_evidence = in_word | is_garbage | (aligned_scores < POOR_STATE_SCORE)

    def sum_frames(values: np.ndarray) -> FloatArray:
        sums: FloatArray = np.zeros((len(durations), *values.shape[1:]), np.float32)
        sums[durations > 0] = np.add.reduceat(values, edges[:-1][durations > 0], dtype=np.float32)
        return sums

    def average_frames(values: np.ndarray, mask: np.ndarray = is_evidence) -> FloatArray:
        columns = values.reshape(len(states), -1) * mask[:, None]
        return np.asarray(sum_frames(columns) / np.maximum(sum_frames(mask), 1)[:, None])

    posteriors = acoustics.posteriors
    log_posteriors = np.log(posteriors + np.exp(MIN_LOG_POSTERIOR))
    state_scores = aligned_scores * (is_evidence & ~is_garbage)
    mean_posteriors, mean_logs = average_frames(posteriors), average_frames(log_posteriors)
    is_target = phoneme_ids[:, None] == np.arange(posteriors.shape[1])
    max_logs = np.zeros(len(durations), np.float32)
    max_logs[durations > 0] = np.maximum.reduceat(
        log_posteriors[frames, frame_ids], edges[:-1][durations > 0]
    )
    return [
        np.sqrt(mean_posteriors),
        mean_posteriors[is_target],
        mean_logs[is_target] / 4,
        np.where(is_target, MIN_LOG_POSTERIOR, mean_logs).max(axis=1) / 4,
        max_logs * (phoneme_ids != GAP_ID) / 4,
        *(
            average_frames(state_scores, states % STATES_PER_PHONEME == position) / 4
            for position in range(STATES_PER_PHONEME)
        ),
        np.log1p(sum_frames(-state_scores)) / 2,
        np.log1p(sum_frames(state_scores < POOR_STATE_SCORE)),
        average_frames((posteriors * log_posteriors).sum(axis=1)),
        average_frames(acoustics.levels) / 3,
        average_frames(acoustics.quality) / 3,
        np.log1p(np.minimum(durations, 100)) - 2,
        np.log1p(sum_frames(is_garbage)) / 2,
        np.log1p(sum_frames(is_evidence * (1 - np.minimum(posteriors[:, -1], 1)))) / 2,
    ]
