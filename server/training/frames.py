"""The corpus as one table of labelled 10 ms frames, from which training crops are drawn."""

import random
from dataclasses import dataclass
from functools import partial
from itertools import pairwise
from multiprocessing import Pool
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from speech.scoring.features import HOP_LENGTH
from speech.scoring.states import SILENCE_STATE, STATES_PER_PHONEME
from training.corpus import Source, Utterance

SOURCE_SHARES: dict[Source, float] = {"learner": 0.42, "native": 0.42, "synthetic": 0.16}
MARGIN_FRAME_COUNT = 30
SHUFFLED_COPY_COUNT = 3
ORDERED_COPY_COUNT = 4


@dataclass(frozen=True)
class FrameLabels:
    """`accuracies` holds the word's and the phoneme's expert accuracy, scaled from 0 to 1."""

    states: Tensor
    accuracies: Tensor


def load_frames(corpus_directory: Path, utterance: Utterance) -> tuple[np.ndarray, np.ndarray]:
    """Return the samples as (frames, hop), and (state, two accuracies) for each frame."""
    run_states, durations = np.array(utterance.segments).T
    run_accuracies = np.ones((len(run_states), 2))
    phoneme_accuracies = [
        (word.accuracy / 10, accuracy / 2)
        for word in utterance.words
        for accuracy in word.phoneme_accuracies
    ]
    run_accuracies[run_states != SILENCE_STATE] = np.repeat(
        phoneme_accuracies, STATES_PER_PHONEME, axis=0
    )
    runs = np.column_stack([run_states, run_accuracies])
    labels = np.repeat(runs, durations, axis=0).astype(np.float32)
    samples = utterance.read_samples(corpus_directory)
    samples = np.pad(samples, (0, 2 * HOP_LENGTH))[: len(labels) * HOP_LENGTH]
    return samples.reshape(-1, HOP_LENGTH).astype(np.float16), labels


def order_frames(utterance: Utterance, frame_count: int, *, shuffles_words: bool) -> np.ndarray:
    """Return frame indices without long margins. Shuffled words defeat sentence memorization."""
    start = max(0, utterance.words[0].start_frame - MARGIN_FRAME_COUNT)
    end = min(frame_count, utterance.words[-1].end_frame + MARGIN_FRAME_COUNT)
    edges = {edge for word in utterance.words for edge in (word.start_frame, word.end_frame)}
    spans = [np.arange(*pair) for pair in pairwise(sorted({start, *edges, end}))]
    if shuffles_words:
        random.shuffle(spans)
    return np.concatenate(spans)


class FrameTable:
    def __init__(self, corpus_directory: Path, utterances: list[Utterance], device: torch.device):
        with Pool() as pool:
            loaded = pool.map(partial(load_frames, corpus_directory), utterances, chunksize=16)
        samples, labels = zip(*loaded, strict=True)
        self._samples = torch.from_numpy(np.concatenate(samples)).to(device)
        self._labels = torch.from_numpy(np.concatenate(labels)).to(device)
        offsets = np.cumsum([0, *map(len, labels)])
        self._sequences = {}
        for source in SOURCE_SHARES:
            indices = [
                start + order_frames(utterance, end - start, shuffles_words=shuffles_words)
                for shuffles_words in [False] * ORDERED_COPY_COUNT + [True] * SHUFFLED_COPY_COUNT
                for utterance, (start, end) in zip(utterances, pairwise(offsets), strict=True)
                if utterance.source == source
            ]
            self._sequences[source] = torch.from_numpy(np.concatenate(indices)).to(device)

    def sample_crops(self, batch_size: int, frame_count: int) -> Tensor:
        """Return table indices of shape (crops, `frame_count`), mixed by SOURCE_SHARES."""
        crops = []
        for source, share in SOURCE_SHARES.items():
            sequence = self._sequences[source]
            shape = (round(batch_size * share), 1)
            starts = torch.randint(len(sequence) - frame_count, shape, device=sequence.device)
            crops.append(sequence[starts + torch.arange(frame_count, device=sequence.device)])
        return torch.cat(crops)

    def get_signals(self, indices: Tensor) -> Tensor:
        return self._samples[indices].flatten(1).float()

    def get_labels(self, indices: Tensor, is_noise_only: Tensor) -> FrameLabels:
        labels = self._labels[indices]
        return FrameLabels(
            states=labels[:, :, 0].long().masked_fill(is_noise_only, SILENCE_STATE),
            accuracies=labels[:, :, 1:].masked_fill(is_noise_only[:, :, None], 1),
        )
