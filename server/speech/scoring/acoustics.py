"""What the acoustic model hears in a recording, independently of any target text."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np

from speech.scoring.audio import SAMPLE_RATE, FloatArray
from speech.scoring.features import compute_log_mel
from speech.scoring.inference import load_session
from speech.scoring.states import STATE_COUNT, STATES_PER_PHONEME

MIN_SAMPLE_COUNT = SAMPLE_RATE // 2
MIN_LOG_POSTERIOR = -12.0
# A breath or hiss behind a noise gate lowers the silence posterior, but not this far.
CERTAIN_SPEECH_POSTERIOR = 0.05
MIN_SPEECH_FRAME_COUNT = 10
MIN_LEVEL_NATS = -8
MIN_DYNAMIC_RANGE_DECIBELS = 8
NOISE_PERCENTILE = 15
DECIBELS_PER_NAT = 10 / np.log(10)


@dataclass(frozen=True)
class Acoustics:
    """Arrays with one row for each frame.

    `state_scores` are log posteriors relative to the frame's best state. The last column of
    `posteriors` is silence. `quality` holds the word and phoneme accuracy that the sound alone
    suggests, and `levels` the log energy relative to the speech.
    """

    state_scores: FloatArray
    posteriors: FloatArray
    quality: FloatArray
    levels: FloatArray
    snr_decibels: float


class AcousticModel:
    def __init__(self, path: Path) -> None:
        self._session = load_session(path)

    def analyze_samples(self, samples: FloatArray) -> Acoustics | None:
        """Return None if `samples` hold no speech."""
        log_mel = compute_log_mel(np.pad(samples, (0, max(0, MIN_SAMPLE_COUNT - len(samples)))))
        log_mel = log_mel[: len(log_mel) // 2 * 2]
        power = np.exp(log_mel)
        levels = np.log(power.sum(axis=1))
        if np.ptp(levels) * DECIBELS_PER_NAT < MIN_DYNAMIC_RANGE_DECIBELS:
            return None

        log_posteriors, quality = self._session.run(None, {"log_mel": log_mel})
        first_states = np.arange(0, STATE_COUNT, STATES_PER_PHONEME)
        posteriors = np.add.reduceat(np.exp(log_posteriors), first_states, axis=1)
        if np.sum(posteriors[:, -1] < CERTAIN_SPEECH_POSTERIOR) < MIN_SPEECH_FRAME_COUNT:
            return None

        is_speech = posteriors[:, -1] < 0.5
        state_scores = log_posteriors - log_posteriors.max(axis=1, keepdims=True)
        noise = np.percentile(log_mel, NOISE_PERCENTILE, axis=0)
        snr = np.mean(np.log(power[is_speech].mean(axis=0)) - noise)
        return Acoustics(
            state_scores=np.maximum(state_scores, MIN_LOG_POSTERIOR),
            posteriors=posteriors,
            quality=quality,
            levels=np.maximum(levels - levels[is_speech].mean(), MIN_LEVEL_NATS),
            snr_decibels=float(snr * DECIBELS_PER_NAT),
        )
