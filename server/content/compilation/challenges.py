"""Builds a challenge's document."""

import hashlib
import json
from typing import Any

from content.compilation.media import Document
from content.compilation.shuffling import shuffle_items, shuffle_tiles
from content.compilation.tiles import TileFormatter
from content.source.schema import ChallengeSource
from content.source.text import MARKED_SPAN, strip_markers


def build_versioned_id(prefix: str, *target: Any) -> str:
    """Return an id that changes when `target` does."""
    digest = hashlib.sha256(json.dumps(target).encode()).hexdigest()
    return f"{prefix}.{digest[:8]}"


def compile_challenge(
    challenge: ChallengeSource, *, id_prefix: str, sentence: Document, formatter: TileFormatter
) -> Document:
    text_before = text_after = ""
    if challenge.gap:
        text_before, answer, text_after = MARKED_SPAN.split(challenge.gap)
        answers = [answer]
    else:
        answers = [strip_markers(text) for text in (challenge.sentence, *challenge.accepted)]
    challenge_id = build_versioned_id(id_prefix, text_before, answers, text_after)
    if challenge.order:
        tiles = formatter.format_tiles(challenge.tiles)
        distractors = formatter.format_distractors(challenge.distractors)
        options = shuffle_tiles(tiles, distractors, answers, challenge_id)
    else:
        options = shuffle_items([*answers, *challenge.distractors], challenge_id)
    return {
        "id": challenge_id,
        "type": challenge.type,
        "prompt": challenge.prompt,
        "translation": dict(challenge.translation) if challenge.translation else None,
        "text_before": text_before,
        "text_after": text_after,
        "options": options,
        "answers": answers,
        "hint": dict(challenge.hint) if challenge.hint else None,
        "sentence": sentence,
    }
