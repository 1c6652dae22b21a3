"""Rules for one mission file."""

from collections import Counter
from collections.abc import Collection, Iterator

from content.constants import CHALLENGE_TYPES
from content.source.files import FieldError
from content.source.schema import MissionSource
from content.source.text import MARKED_SPAN, normalize_answer, split_words
from content.validation.challenges import check_challenge
from speech.text import find_unknown_words

WORD_COUNT_RANGES = {"A2": (4, 12), "B1-B2": (5, 16)}
MIN_CHALLENGE_TYPE_SHARE = 1 / 4
MIN_ROLEPLAY_CONCEPT_SHARE = 2 / 3


def check_mission(
    mission: MissionSource, *, level: str, known_concept_ids: Collection[str]
) -> Iterator[FieldError]:
    yield from check_concepts(mission)
    yield from check_sentence_lengths(mission, level)
    yield from check_dictionary_coverage(mission)
    yield from check_challenge_mix(mission)
    yield from check_roleplay(mission, known_concept_ids)


def check_concepts(mission: MissionSource) -> Iterator[FieldError]:
    for path, concept in mission.iterate_concepts():
        if "+" in concept.text and not concept.say:
            yield f"{path}.say", f"is required because text {concept.text!r} is a pattern"
        if not MARKED_SPAN.search(concept.example.text):
            yield f"{path}.example.text", "must have a <marked> span"
        wordings = [concept.example.text, *concept.example.accepted]
        if len({normalize_answer(text) for text in wordings}) < len(wordings):
            yield f"{path}.example.accepted", "repeats a wording"
        for language, translation in concept.example.translation:
            if normalize_answer(translation) == normalize_answer(concept.example.text):
                yield f"{path}.example.translation.{language}", "equals the English text"
        for name, challenge in concept.iterate_challenges():
            for field, message in check_challenge(challenge, is_review=name != "use"):
                yield f"{path}.{name}.{field}", message


def check_sentence_lengths(mission: MissionSource, level: str) -> Iterator[FieldError]:
    minimum, maximum = WORD_COUNT_RANGES[level]
    for path, text in mission.iterate_dialogue():
        word_count = len(split_words(text))
        if not minimum <= word_count <= maximum:
            yield path, f"has {word_count} words; expected {minimum} to {maximum}: {text!r}"


def check_dictionary_coverage(mission: MissionSource) -> Iterator[FieldError]:
    scored_texts = [*mission.iterate_dialogue(), *mission.iterate_rewordings()]
    concept_texts = [
        (f"{path}.text", concept.say or concept.text)
        for path, concept in mission.iterate_concepts()
    ]
    for path, text in (*scored_texts, *concept_texts):
        if unknown_words := find_unknown_words(text, mission.pronunciations):
            yield path, f"has no pronunciation for {unknown_words}; add it to pronunciations"
    voiced_texts = {
        text for _, text in (*scored_texts, *concept_texts, *mission.iterate_challenge_sentences())
    }
    for text in mission.spoken:
        if text not in voiced_texts:
            yield "spoken", f"key {text!r} is not a sentence of this mission"


def check_challenge_mix(mission: MissionSource) -> Iterator[FieldError]:
    counts = Counter(
        challenge.type
        for _, concept in mission.iterate_concepts()
        for _, challenge in concept.iterate_challenges()
    )
    for challenge_type in CHALLENGE_TYPES:
        if counts[challenge_type] < MIN_CHALLENGE_TYPE_SHARE * counts.total():
            share = f"{counts[challenge_type]} of {counts.total()}"
            yield "lessons", f"{share} challenges are {challenge_type}; expected at least a quarter"


def check_roleplay(
    mission: MissionSource, known_concept_ids: Collection[str]
) -> Iterator[FieldError]:
    for index, turn in enumerate(mission.roleplay):
        for concept_id in turn.concepts:
            if concept_id not in known_concept_ids:
                yield f"roleplay[{index}].concepts", f"unknown concept id {concept_id!r}"
        for language, translation in turn.translation:
            if normalize_answer(translation) == normalize_answer(turn.text):
                yield f"roleplay[{index}].translation.{language}", "equals the English text"
    if len({turn.speaker for turn in mission.roleplay}) == 1:
        yield "roleplay", "has only one speaker"
    concept_ids = {concept.id for _, concept in mission.iterate_concepts()}
    used_ids = concept_ids & {used_id for turn in mission.roleplay for used_id in turn.concepts}
    if len(used_ids) < MIN_ROLEPLAY_CONCEPT_SHARE * len(concept_ids):
        share = f"{len(used_ids)} of {len(concept_ids)}"
        yield "roleplay", f"uses {share} concepts; expected at least two thirds"
