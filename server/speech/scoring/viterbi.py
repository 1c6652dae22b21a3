"""The unpruned Viterbi search over a graph of left-to-right arcs."""

import numpy as np
from numba import njit
from numpy.typing import NDArray

from speech.scoring.audio import FloatArray

IntArray = NDArray[np.intp]

SKIPPED = -1
UNREACHABLE = -1e30


@njit(nogil=True, cache=True)
def find_best_path(
    emissions: FloatArray,
    columns: IntArray,
    arcs: IntArray,
    final_node: int,
    skip_cost: float,
) -> tuple[float, IntArray]:
    """Return the best score from node 0 to `final_node`, and the graph state of each frame.

    `columns` maps graph states to columns of `emissions`. A row of `arcs` is (source node, target
    node, first state, last state, cost). Each node below `final_node` also reaches the next node
    in zero frames, for `skip_cost`.
    """
    frame_count = len(emissions)
    node_count = max(final_node, arcs[:, 1].max()) + 1
    state_scores = np.full(len(columns), UNREACHABLE)
    node_scores = np.full(node_count, UNREACHABLE)
    for node in range(final_node + 1):
        node_scores[node] = -skip_cost * node
    was_entered = np.empty((frame_count, len(columns)), np.bool_)
    best_arcs = np.empty((frame_count, node_count), np.int32)

    for frame in range(frame_count):
        next_scores = np.full(node_count, -np.inf)
        for arc in range(len(arcs)):
            entry_score = node_scores[arcs[arc, 0]] - arcs[arc, 4]
            for state in range(arcs[arc, 2], arcs[arc, 3] + 1):
                loop_score = state_scores[state]
                was_entered[frame, state] = entry_score > loop_score
                state_scores[state] = (
                    max(entry_score, loop_score) + emissions[frame, columns[state]]
                )
                entry_score = loop_score
            if state_scores[arcs[arc, 3]] > next_scores[arcs[arc, 1]]:
                next_scores[arcs[arc, 1]] = state_scores[arcs[arc, 3]]
                best_arcs[frame, arcs[arc, 1]] = arc
        for node in range(final_node):
            if next_scores[node] - skip_cost > next_scores[node + 1]:
                next_scores[node + 1] = next_scores[node] - skip_cost
                best_arcs[frame, node + 1] = SKIPPED
        node_scores = next_scores

    path = np.empty(frame_count, np.intp)
    node, frame = final_node, frame_count - 1
    while frame >= 0:
        arc = best_arcs[frame, node]
        if arc == SKIPPED:
            node -= 1
            continue
        state = arcs[arc, 3]
        while state >= arcs[arc, 2]:
            path[frame] = state
            state -= was_entered[frame, state]
            frame -= 1
        node = arcs[arc, 0]
    return node_scores[final_node], path
