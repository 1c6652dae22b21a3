"""Chooses a character's pose for each video frame."""

import math
from bisect import bisect_right
from typing import NamedTuple

from media.voices.interface import PAUSE_PHONEME, PhonemeTiming

FRAME_RATE = 25
REST_VISEME = "rest"
PHONEMES_BY_VISEME = {
    "mbp": "m b p",
    "aa": "aa ae ah ay aw",
    "eh": "eh ey ih ax hh k g ng",
    "ee": "iy y s z t d n sh zh ch jh",
    "oh": "ao ow oy",
    "oo": "uw uh w r er axr",
    "fv": "f v",
    "lth": "l th dh",
}
VISEMES_BY_PHONEME = {
    phoneme: viseme
    for viseme, phonemes in PHONEMES_BY_VISEME.items()
    for phoneme in phonemes.split()
}
BLINK_EYELIDS = ["half", "closed", "closed", "half"]
FIRST_BLINK_FRAME = 18
BLINK_INTERVAL_FRAMES = 70
EYEBROW_LEAD_SECONDS = 0.5
SWAY_PERIOD_SECONDS = 3.2
SWAY_STEP_COUNT = 8
SWAY_STEP_DEGREES = 0.15


class Pose(NamedTuple):
    viseme: str
    eyelids: str
    eyebrows: str
    head_angle: float


def build_poses(timings: list[PhonemeTiming], duration_seconds: float) -> list[Pose]:
    """Return one pose a frame. The last pose is attentive, as it stays while the learner speaks."""
    frame_count = math.ceil(duration_seconds * FRAME_RATE)
    speech_end = max((end for phoneme, end in timings if phoneme != PAUSE_PHONEME), default=0)
    poses = []
    for frame_index in range(frame_count):
        seconds = (frame_index + 0.5) / FRAME_RATE
        eyebrows = "raised" if seconds > speech_end - EYEBROW_LEAD_SECONDS else "neutral"
        eyelids = _get_eyelids(frame_index, frame_count)
        poses.append(Pose(_get_viseme(timings, seconds), eyelids, eyebrows, _get_angle(seconds)))
    return poses


def _get_viseme(timings: list[PhonemeTiming], seconds: float) -> str:
    index = bisect_right(timings, seconds, key=lambda timing: timing.end_seconds)
    if index == len(timings):
        return REST_VISEME
    return VISEMES_BY_PHONEME.get(timings[index].phoneme, REST_VISEME)


def _get_eyelids(frame_index: int, frame_count: int) -> str:
    blink_offset = (frame_index - FIRST_BLINK_FRAME) % BLINK_INTERVAL_FRAMES
    blink_end_index = frame_index - blink_offset + len(BLINK_EYELIDS)
    if blink_offset < len(BLINK_EYELIDS) and blink_end_index < frame_count:
        return BLINK_EYELIDS[blink_offset]
    return "open"


def _get_angle(seconds: float) -> float:
    # Angles are quantized so that rotated layers can be cached.
    step = round(SWAY_STEP_COUNT * math.sin(math.tau * seconds / SWAY_PERIOD_SECONDS))
    return step * SWAY_STEP_DEGREES
