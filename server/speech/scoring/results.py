"""The interface between a scorer and the rest of the server."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol

from speech.scoring.audio import FloatArray

GREEN_CONFIDENCE = 0.85
YELLOW_CONFIDENCE = 0.60


class Outcome(StrEnum):
    SCORED = "scored"
    SILENT = "silent"
    TOO_NOISY = "tooNoisy"


class WordStatus(StrEnum):
    MATCHED = "matched"
    OMITTED = "omitted"
    INSERTED = "inserted"


@dataclass(frozen=True)
class Target:
    answers: Sequence[str]
    pronunciations: Mapping[str, str] = field(default_factory=dict)
    strict_form: bool = False


@dataclass(frozen=True)
class ScoredPhoneme:
    phoneme: str
    confidence: float


@dataclass(frozen=True)
class ScoredWord:
    word: str
    confidence: float
    status: WordStatus
    start_ms: int | None = None
    end_ms: int | None = None
    changes_meaning: bool = False
    phonemes: list[ScoredPhoneme] = field(default_factory=list)
    tip_phoneme: str | None = None


@dataclass(frozen=True)
class ScoringResult:
    outcome: Outcome
    matched_text: str | None = None
    words: list[ScoredWord] = field(default_factory=list)


class Scorer(Protocol):
    def score_samples(self, samples: FloatArray, target: Target) -> ScoringResult: ...
