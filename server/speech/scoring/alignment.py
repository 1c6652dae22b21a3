"""Forced alignment that tolerates omitted words, extra speech and hesitations."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from speech.scoring.audio import FloatArray
from speech.scoring.states import SILENCE_STATE, STATE_COUNT, STATES_PER_PHONEME, get_states
from speech.scoring.viterbi import IntArray, find_best_path
from speech.text.phonemes import Pronunciation
from speech.text.targets import Reading, TargetWord

# Costs are in nats.
SKIP_COST = 60.0
SILENCE_COST = 2
HESITATION_COST = 12
GARBAGE_COST = 10
GARBAGE_FRAME_COST = 2.5
GARBAGE_STATE = STATE_COUNT
MIN_GARBAGE_FRAME_COUNT = 10
# Each state repeats, which gives "uh" and "um" a longer minimum duration than the word "a".
HESITATIONS = (
    [state for state in get_states("AH") for _ in range(4)],
    [state for state in (*get_states("AH"), *get_states("M")) for _ in range(2)],
)


@dataclass(frozen=True)
class AlignedWord:
    """A spoken word of the target word at `target_index`.

    Phoneme i covers the frames from `boundaries[i]` up to `boundaries[i + 1]`.
    """

    target_index: int
    phonemes: Pronunciation
    boundaries: list[int]


@dataclass(frozen=True)
class Alignment:
    """`states` holds each frame's acoustic state. An omitted target word is not in `words`."""

    score: float
    words: list[AlignedWord]
    states: IntArray
    target_word_count: int


class AlignmentGraph:
    """Node i precedes target word i. Further nodes join the spoken words of one reading."""

    def __init__(self, words: list[TargetWord]) -> None:
        self._final_node = len(words)
        self._node_count = len(words) + 1
        self._columns: list[int] = []
        self._arcs: list[tuple[int, int, int, int, int]] = []
        self._words_by_first_state: dict[int, tuple[int, Pronunciation]] = {}
        for node in range(len(words) + 1):
            self._add_arc(node, node, [SILENCE_STATE], SILENCE_COST)
            self._add_arc(node, node, [GARBAGE_STATE] * MIN_GARBAGE_FRAME_COUNT, GARBAGE_COST)
            for states in HESITATIONS:
                self._add_arc(node, node, states, HESITATION_COST)
        for index, word in enumerate(words):
            for reading in word.readings:
                self._add_reading(index, reading)

    def align_frames(self, state_scores: FloatArray) -> Alignment:
        garbage_scores = np.full((len(state_scores), 1), -GARBAGE_FRAME_COST, np.float32)
        columns = np.array(self._columns)
        score, path = find_best_path(
            np.hstack([state_scores, garbage_scores]),
            columns,
            np.array(self._arcs),
            self._final_node,
            SKIP_COST,
        )
        return Alignment(score, self._find_words(path), columns[path], self._final_node)

    def _add_reading(self, index: int, reading: Reading) -> None:
        inner_nodes = range(self._node_count, self._node_count + len(reading) - 1)
        self._node_count += len(inner_nodes)
        for node in inner_nodes:
            self._add_arc(node, node, [SILENCE_STATE], SILENCE_COST)
        node_pairs = pairwise([index, *inner_nodes, index + 1])
        for (source, target), pronunciations in zip(node_pairs, reading, strict=True):
            for phonemes in pronunciations:
                self._words_by_first_state[len(self._columns)] = (index, phonemes)
                states = [state for phoneme in phonemes for state in get_states(phoneme)]
                self._add_arc(source, target, states, 0)

    def _add_arc(self, source: int, target: int, states: list[int], cost: int) -> None:
        first_state = len(self._columns)
        self._columns += states
        self._arcs.append((source, target, first_state, len(self._columns) - 1, cost))

    def _find_words(self, path: IntArray) -> list[AlignedWord]:
        run_starts = [*np.flatnonzero(np.diff(path, prepend=-1)).tolist(), len(path)]
        words = []
        for run_index, state in enumerate(path[run_starts[:-1]].tolist()):
            if state in self._words_by_first_state:
                target_index, phonemes = self._words_by_first_state[state]
                end_index = run_index + len(phonemes) * STATES_PER_PHONEME
                boundaries = run_starts[run_index : end_index + 1 : STATES_PER_PHONEME]
                words.append(AlignedWord(target_index, phonemes, boundaries))
        return words
