"""Noise for whole recordings, in the accuracy benchmark and the scoring model's examples."""

from collections.abc import Sequence

import numpy as np

from speech.scoring.audio import SAMPLE_RATE, FloatArray

SPECTRAL_EXPONENTS = {"white": 0.0, "pink": 0.5, "brown": 1.0}
NOISE_TYPES = (*SPECTRAL_EXPONENTS, "babble")
BABBLE_VOICE_COUNT = 6
MIN_FREQUENCY_HERTZ = 100


def add_noise(
    samples: FloatArray,
    noise_type: str,
    snr_decibels: float,
    voices: Sequence[FloatArray],
    generator: np.random.Generator,
) -> FloatArray:
    """`snr_decibels` compares the mean power of the whole recording. Babble mixes `voices`."""
    if noise_type == "babble":
        noise = np.zeros(len(samples))
        for index in generator.choice(len(voices), BABBLE_VOICE_COUNT):
            voice = np.roll(voices[index], generator.integers(len(voices[index])))
            noise += np.resize(voice / voice.std(), len(samples))
    else:
        frequencies = np.fft.rfftfreq(len(samples), 1 / SAMPLE_RATE).clip(MIN_FREQUENCY_HERTZ)
        spectrum = np.fft.rfft(generator.standard_normal(len(samples)))
        noise = np.fft.irfft(spectrum / frequencies ** SPECTRAL_EXPONENTS[noise_type], len(samples))
    gain = samples.std() / noise.std() * 10 ** (-snr_decibels / 20)
    return np.asarray(samples + gain * noise, dtype=np.float32)
