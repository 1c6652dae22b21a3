"""Descriptions of what to render. They do not depend on any setting."""

import hashlib
import json
from dataclasses import dataclass
from functools import cached_property
from typing import Literal

Speed = Literal["normal", "slow"]

REFERENCE_SPEAKER = "maya"


@dataclass(frozen=True)
class MediaRequest:
    """An audio file, or a video if `backdrop` is not empty."""

    text: str
    spoken_text: str
    speaker: str
    speed: str
    backdrop: str = ""

    @cached_property
    def key(self) -> str:
        return compute_digest(self.text, self.spoken_text, self.speaker, self.speed, self.backdrop)

    @property
    def is_video(self) -> bool:
        return bool(self.backdrop)

    @property
    def extension(self) -> str:
        return "mp4" if self.is_video else "m4a"


def compute_digest(*parts: str) -> str:
    return hashlib.sha256(json.dumps(parts).encode()).hexdigest()[:32]


def describe_audio(
    text: str, speaker: str, speed: Speed, spoken_text: str | None = None
) -> MediaRequest:
    """Describe a sentence's audio. The voice reads `spoken_text` in place of `text` if given."""
    return MediaRequest(text, spoken_text or text, speaker, speed)


def describe_video(
    text: str, speaker: str, backdrop: str, spoken_text: str | None = None
) -> MediaRequest:
    """Describe a video of `speaker` in front of `backdrop`, which is a unit id."""
    return MediaRequest(text, spoken_text or text, speaker, "normal", backdrop)


def describe_word_audio(word: str) -> MediaRequest:
    """Describe one displayed word in the reference voice, without surrounding punctuation."""
    bare_word = word.strip(".,!?;:\"'()“”‘’…—–- ")
    # Acronyms keep their case, because "IT" and "it" differ in pronunciation.
    if not any(character.isupper() for character in bare_word[1:]):
        bare_word = bare_word.lower()
    return describe_audio(bare_word or word, REFERENCE_SPEAKER, "normal")
