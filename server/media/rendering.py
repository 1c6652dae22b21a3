"""Turns a MediaRequest into the bytes of a file."""

import numpy as np
from django.conf import settings

from media.animation import build_poses
from media.descriptors import MediaRequest
from media.encoding import encode_mp4
from media.errors import RenderError
from media.frames import draw_frame
from media.voices import Speech, create_synthesizer
from media.voices.interface import SAMPLE_RATE
from media.voices.intonation import synthesize_with_intonation
from media.voices.signal import normalize_loudness
from media.voices.studio import find_studio_recording, load_studio_speech
from speech.text import normalize_for_speech

RATES_BY_SPEED = {"normal": 1.0, "slow": 0.7}
VIDEO_TAIL_SECONDS = 0.2


def render_media(request: MediaRequest) -> bytes:
    speech = render_speech(request)
    if not request.is_video:
        return encode_mp4(speech.samples)

    # The tail lets the mouth close before the player holds the last frame.
    samples = np.pad(speech.samples, (0, round(VIDEO_TAIL_SECONDS * SAMPLE_RATE)))
    poses = build_poses(speech.timings, len(samples) / SAMPLE_RATE)
    frames = (draw_frame(request.speaker, request.backdrop, pose) for pose in poses)
    return encode_mp4(samples, frames)


def render_speech(request: MediaRequest) -> Speech:
    text = normalize_for_speech(request.spoken_text)
    if not text:
        raise RenderError(f"spoken_text={request.spoken_text!r} contains no words.")
    rate = RATES_BY_SPEED[request.speed]
    synthesizer = create_synthesizer(settings.CHARACTER_VOICES[request.speaker])
    speech = synthesize_with_intonation(synthesizer, text, rate=rate)
    if recording_path := find_studio_recording(request.speaker, request.text):
        speech = load_studio_speech(recording_path, rate=rate, reference=speech)
    return Speech(normalize_loudness(speech.samples), speech.timings)
