"""Rules for one choice, gap or order challenge."""

from collections import Counter
from collections.abc import Iterator, Sequence

from content.source.files import FieldError
from content.source.schema import ChallengeSource
from content.source.text import MARKED_SPAN, normalize_answer, split_words

MIN_TILE_COUNT = 4
MAX_TILE_COUNT = 8
MIN_REVEALING_WORD_COUNT = 4


def can_build(sentence: str, tiles: Sequence[str]) -> bool:
    """Return whether `tiles`, each used exactly once, spell `sentence`."""

    def consume(remainder: str, available: Counter[str]) -> bool:
        if not remainder:
            return not available
        return any(
            consume(remainder.removeprefix(tile), available - Counter([tile]))
            for tile in available
            if remainder.startswith(tile)
        )

    tile_counts = Counter(f"{normalize_answer(tile)} " for tile in tiles)
    return consume(f"{normalize_answer(sentence)} ", tile_counts)


def get_right_option(challenge: ChallengeSource) -> str:
    spans: list[str] = MARKED_SPAN.findall(challenge.sentence)
    return spans[0] if challenge.gap and spans else challenge.sentence


def check_challenge(challenge: ChallengeSource, *, is_review: bool) -> Iterator[FieldError]:
    if challenge.order:
        yield from check_order(challenge, is_review=is_review)
    else:
        yield from check_options(challenge)
    if challenge.choice and not challenge.prompt:
        yield "prompt", "is required in a choice challenge"
    if challenge.gap and len(MARKED_SPAN.findall(challenge.gap)) != 1:
        yield "gap", "must have exactly one <marked> span"
    yield from check_hint(challenge, is_review=is_review)


def check_options(challenge: ChallengeSource) -> Iterator[FieldError]:
    if not 2 <= len(challenge.distractors) <= 3:
        yield "distractors", f"has {len(challenge.distractors)} items; expected 2 or 3"
    if challenge.accepted:
        yield "accepted", "is allowed only in an order challenge"
    options = {normalize_answer(get_right_option(challenge))}
    for index, distractor in enumerate(challenge.distractors):
        if normalize_answer(distractor) in options:
            message = f"{distractor!r} equals another option, ignoring case and punctuation"
            yield f"distractors[{index}]", message
        options.add(normalize_answer(distractor))


def check_order(challenge: ChallengeSource, *, is_review: bool) -> Iterator[FieldError]:
    tiles = challenge.tiles
    if not MIN_TILE_COUNT <= len(tiles) <= MAX_TILE_COUNT:
        yield "order", f"has {len(tiles)} tiles; expected {MIN_TILE_COUNT} to {MAX_TILE_COUNT}"
        return
    if not all(normalize_answer(tile) for tile in tiles):
        yield "order", "has a tile without a word"
    if len(challenge.distractors) > 2:
        yield "distractors", f"has {len(challenge.distractors)} items; expected at most 2"
    if is_review and not challenge.prompt:
        yield "prompt", "is required in an order review"
    if not is_review and not challenge.translation:
        yield "translation", "is required in an order challenge"
    for index, sentence in enumerate(challenge.accepted):
        if not can_build(sentence, tiles):
            yield f"accepted[{index}]", f"{sentence!r} is not an order of all the tiles"


def check_hint(challenge: ChallengeSource, *, is_review: bool) -> Iterator[FieldError]:
    if challenge.hint is None:
        if not is_review:
            yield "hint", "is required in a use challenge"
        return
    if is_review:
        yield "hint", "is not allowed in a review"
    answer = normalize_answer(get_right_option(challenge))
    if len(split_words(answer)) >= MIN_REVEALING_WORD_COUNT:
        for language, hint in challenge.hint:
            if answer in normalize_answer(hint):
                yield f"hint.{language}", "contains the whole answer"
