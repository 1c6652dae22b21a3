"""Question intonation, which neither engine produces by itself."""

import re

import numpy as np

from media.voices.interface import PhonemeTiming, Speech, SpeechSynthesizer
from media.voices.signal import raise_final_pitch

# Vowels, nasals, liquids and glides. Other consonants carry no audible pitch.
SONORANT_PATTERN = re.compile(r"[aeiou]\w+|[lmnrwy]|ng")
CLAUSE_PREFIX = r"\s*(?:(?:and|but|so|then|at|by|for|from|in|on|to|with)\s+)*"
WH_CLAUSE_PATTERN = re.compile(
    CLAUSE_PREFIX + r"(?:what|when|where|which|who|whom|whose|why|how)\b"
)
YES_NO_CLAUSE_PATTERN = re.compile(
    CLAUSE_PREFIX + r"(?:am|is|are|was|were|do|does|did|have|has|had"
    r"|can|could|will|won|would|shall|should|may|might|must)(?:n't)?\b"
)


def is_yes_no_question(text: str) -> bool:
    """Return whether the last sentence of `text` is a question that ends with a rising pitch."""
    sentence = re.split(r"[.!?]\s+", text.lower())[-1]
    # A choice between alternatives ends with a falling pitch.
    if not sentence.endswith("?") or " or " in sentence:
        return False
    for clause in reversed(re.split("[,;:]", sentence)):
        if WH_CLAUSE_PATTERN.match(clause):
            return False
        if YES_NO_CLAUSE_PATTERN.match(clause):
            return True
    # Elliptical questions rise too: "And you?", "Ready?"
    return True


def synthesize_with_intonation(synthesizer: SpeechSynthesizer, text: str, *, rate: float) -> Speech:
    """Speak normalized `text` with a pitch rise at the end of each yes/no question."""
    sample_chunks = []
    timings: list[PhonemeTiming] = []
    offset_seconds = 0.0
    for passage in re.split(r"(?<=\?)\s+", text):
        speech = synthesizer.synthesize(passage, rate=rate)
        samples = speech.samples
        if is_yes_no_question(passage):
            samples = raise_final_pitch(samples, _find_last_sonorant_end(speech.timings))
        sample_chunks.append(samples)
        timings += [PhonemeTiming(phoneme, offset_seconds + end) for phoneme, end in speech.timings]
        offset_seconds += speech.duration_seconds
    return Speech(np.concatenate(sample_chunks), timings)


def _find_last_sonorant_end(timings: list[PhonemeTiming]) -> float:
    return max((end for phoneme, end in timings if SONORANT_PATTERN.fullmatch(phoneme)), default=0)
