from dataclasses import dataclass
from typing import NamedTuple, Protocol

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 32_000
PAUSE_PHONEME = "pau"

Samples = NDArray[np.float32]


class PhonemeTiming(NamedTuple):
    phoneme: str
    end_seconds: float


@dataclass(frozen=True)
class Speech:
    """Mono samples at SAMPLE_RATE, with their consecutive lowercase ARPAbet phonemes."""

    samples: Samples
    timings: list[PhonemeTiming]

    @property
    def duration_seconds(self) -> float:
        return len(self.samples) / SAMPLE_RATE


class SpeechSynthesizer(Protocol):
    def synthesize(self, text: str, *, rate: float = 1) -> Speech:
        """Speak normalized `text` at `rate` times the normal tempo, or raise RenderError."""
        ...
