"""Deterministic shuffles, so that unchanged source always publishes the same order."""

import hashlib
from collections.abc import Sequence

from content.source.text import normalize_answer

MAX_SHUFFLE_COUNT = 100


def shuffle_items(items: Sequence[str], seed: str) -> list[str]:
    # random.shuffle does not guarantee the same order across Python versions.
    def hash_index(index: int) -> bytes:
        return hashlib.sha256(f"{seed}:{index}".encode()).digest()

    return [items[index] for index in sorted(range(len(items)), key=hash_index)]


def shuffle_tiles(
    tiles: Sequence[str], distractors: Sequence[str], answers: Sequence[str], seed: str
) -> list[str]:
    """Shuffle so that `tiles[0]` is not first and no order of `answers` is already laid out."""
    normalized_answers = {normalize_answer(answer) for answer in answers}
    for attempt in range(MAX_SHUFFLE_COUNT):
        shuffled = shuffle_items([*tiles, *distractors], f"{seed}:{attempt}")
        layouts = {normalize_answer(" ".join(shuffled[:end])) for end in range(len(shuffled) + 1)}
        if len(tiles) > 1:
            answer_tiles = [tile for tile in shuffled if tile not in distractors]
            layouts.add(normalize_answer(" ".join(answer_tiles)))
        if shuffled[0] != tiles[0] and layouts.isdisjoint(normalized_answers):
            return shuffled
    # Every order of the tiles is an answer, so only a leading distractor can hide it.
    return [*distractors, *reversed(tiles)]
