"""Training targets for an aligned example. NaN marks a value that has no label."""

from dataclasses import dataclass
from difflib import SequenceMatcher

import numpy as np

from speech.scoring.alignment import AlignedWord, Alignment
from speech.scoring.audio import FloatArray
from speech.scoring.segments import Segments
from training.corpus import Source, Utterance, Word
from training.edits import Edit, ErrorType

MIN_INTELLIGIBLE_ACCURACY = 7


@dataclass(frozen=True)
class Labels:
    """Values from 0 to 1 for each aligned word, each segment, and each word that was skipped."""

    accuracies: FloatArray
    mismatches: FloatArray
    phoneme_accuracies: FloatArray
    insertions: FloatArray
    sentence_accuracy: float
    skipped_accuracies: list[float]


@dataclass(frozen=True)
class Example:
    """A reference example matches the accuracy benchmark's conditions, and calibration uses it."""

    source: Source
    fold: int
    error_type: ErrorType | None
    snr_decibels: float
    segments: Segments
    labels: Labels
    added_snr_decibels: float | None = None
    is_reference: bool = False


def create_labels(utterance: Utterance, edit: Edit, alignment: Alignment) -> Labels:
    sources = [None if index is None else utterance.words[index] for index in edit.source_indices]
    is_different = all(source is None for source in sources) and len(sources) > 1
    spoken_texts = {word.text for word in utterance.words}
    accuracies, mismatches, phoneme_accuracies = [], [], [np.nan]
    for aligned in alignment.words:
        if source := sources[aligned.target_index]:
            accuracies.append(source.accuracy / 10)
            # A badly pronounced word may well sound like another word.
            mismatches.append(0 if source.accuracy >= MIN_INTELLIGIBLE_ACCURACY else np.nan)
            phoneme_accuracies += _transfer_accuracies(source, aligned, np.nan)
        else:
            accuracies.append(np.nan)
            is_shared = is_different and edit.words[aligned.target_index] in spoken_texts
            mismatches.append(np.nan if is_shared else 1)
            if len(sources) == len(utterance.words) and not is_different:
                replaced = utterance.words[aligned.target_index]
                phoneme_accuracies += _transfer_accuracies(replaced, aligned, 0)
            else:
                phoneme_accuracies += [np.nan] * len(aligned.phonemes)
        phoneme_accuracies.append(np.nan)

    aligned_indices = {word.target_index for word in alignment.words}
    return Labels(
        accuracies=np.array(accuracies, np.float32),
        mismatches=np.array(mismatches, np.float32),
        phoneme_accuracies=np.array(phoneme_accuracies, np.float32),
        insertions=_label_insertions(utterance, edit, alignment),
        sentence_accuracy=np.nan if is_different else utterance.accuracy / 10,
        skipped_accuracies=[
            source.accuracy / 10 if source else np.nan
            for index, source in enumerate(sources)
            if index not in aligned_indices
        ],
    )


def _transfer_accuracies(source: Word, aligned: AlignedWord, default: float) -> list[float]:
    """Copy the labels of the phonemes that `aligned` shares with `source`."""
    accuracies = [default] * len(aligned.phonemes)
    matcher = SequenceMatcher(a=source.phonemes, b=aligned.phonemes)
    for source_start, start, length in matcher.get_matching_blocks():
        labels = source.phoneme_accuracies[source_start : source_start + length]
        accuracies[start : start + length] = [label / 2 for label in labels]
    return accuracies


def _label_insertions(utterance: Utterance, edit: Edit, alignment: Alignment) -> FloatArray:
    """Label the gap where the edit removed a word from the text 1, and the other gaps 0."""
    gap_labels = np.zeros(len(alignment.words) + 1)
    removed_indices = set(range(len(utterance.words))) - set(edit.source_indices)
    if removed_indices and None not in edit.source_indices:
        gap_labels[sum(word.target_index < min(removed_indices) for word in alignment.words)] = 1
    gap_rows = np.cumsum([0, *(len(word.phonemes) + 1 for word in alignment.words)])
    labels = np.full(gap_rows[-1] + 1, np.nan, np.float32)
    labels[gap_rows] = gap_labels
    return labels
