"""A learner's weakest phonemes, and sentences to drill them with."""

from collections import defaultdict
from statistics import fmean
from typing import Any, TypedDict
from uuid import UUID

from django.db.models import Q

from content.models import SpeechTarget
from progress.models import KnowledgeItem
from speech.models import Attempt
from speech.scoring.results import GREEN_CONFIDENCE, YELLOW_CONFIDENCE, Outcome, WordStatus
from speech.text.targets import parse_target

RECENT_ATTEMPT_COUNT = 200
RECENT_SAMPLE_COUNT = 20
MIN_SAMPLE_COUNT = 3
MIN_ERROR_COUNT = 2
MAX_WEAK_SCORE = 85
MAX_ITEM_COUNT = 5


class WeakPhoneme(TypedDict):
    phoneme: str
    score: int
    sample_count: int


def find_weak_phonemes(*, user_id: UUID) -> list[WeakPhoneme]:
    """Score each phoneme like a turn, on its latest samples, so that practice removes it."""
    weak_phonemes = []
    for phoneme, all_points in _collect_points(user_id).items():
        points = all_points[:RECENT_SAMPLE_COUNT]
        score = round(fmean(points))
        error_count = sum(value < 100 for value in points)
        has_evidence = len(points) >= MIN_SAMPLE_COUNT and error_count >= MIN_ERROR_COUNT
        if has_evidence and score <= MAX_WEAK_SCORE:
            weak_phonemes.append(
                WeakPhoneme(phoneme=phoneme, score=score, sample_count=len(points))
            )
    weak_phonemes.sort(key=lambda item: (item["score"], -item["sample_count"], item["phoneme"]))
    return weak_phonemes[:MAX_ITEM_COUNT]


def _collect_points(user_id: UUID) -> dict[str, list[int]]:
    """Map each phoneme to the points of its samples, newest first."""
    attempts = Attempt.objects.filter(user_id=user_id, outcome=Outcome.SCORED)
    recent_attempts = attempts.order_by("-created_at")[:RECENT_ATTEMPT_COUNT]
    points = defaultdict(list)
    for words in recent_attempts.values_list("words", flat=True):
        matched_words = [word for word in words if word["status"] == WordStatus.MATCHED]
        # An attempt that is mostly red is probably another sentence, not mispronounced phonemes.
        if 2 * sum(word["confidence"] >= YELLOW_CONFIDENCE for word in words) < len(words):
            continue
        for word in matched_words:
            for sample in word["phonemes"]:
                points[sample["phoneme"]].append(_convert_to_points(sample["confidence"]))
    return points


def _convert_to_points(confidence: float) -> int:
    if confidence >= GREEN_CONFIDENCE:
        return 100
    return 50 if confidence >= YELLOW_CONFIDENCE else 0


def build_drill(*, user_id: UUID, phoneme: str) -> list[dict[str, Any]]:
    """Return the learner's known Own sentences that have the most words with `phoneme`."""
    learned = KnowledgeItem.objects.filter(user_id=user_id).values("concept_id")
    attempted = Attempt.objects.filter(user_id=user_id).values("target__concept_id")
    targets = SpeechTarget.objects.filter(
        Q(concept_id__in=learned) | Q(concept_id__in=attempted),
        is_published=True,
        step_type=SpeechTarget.StepType.OWN,
    ).order_by("id")
    candidates = [(target, _find_highlights(target, phoneme)) for target in targets]
    candidates.sort(key=lambda candidate: -len(candidate[1]))
    return [
        {
            "ref_id": target.id,
            "sentence": {
                "text": target.answers[0],
                "highlights": highlights,
                "audio_url": target.audio_url,
                "slow_audio_url": target.slow_audio_url,
            },
        }
        for target, highlights in candidates[:MAX_ITEM_COUNT]
        if highlights
    ]


def _find_highlights(target: SpeechTarget, phoneme: str) -> list[dict[str, int]]:
    return [
        {"start": word.start, "end": word.start + len(word.text.rstrip(".,?!;:"))}
        for word in parse_target(target.answers[0], target.pronunciations, strict_form=True)
        if phoneme in word.preferred_phonemes
    ]
