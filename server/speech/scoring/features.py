"""Log-mel features."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from speech.scoring.audio import SAMPLE_RATE, FloatArray

FRAME_MILLISECONDS = 10
HOP_LENGTH = 160
WINDOW_LENGTH = 400
FFT_LENGTH = 512
MEL_BIN_COUNT = 40
FREQUENCY_RANGE_HERTZ = (80, 6800)
PRE_EMPHASIS = 0.97
MIN_POWER = 1e-10


def create_mel_filters(frequency_warp: float = 1.0) -> FloatArray:
    """Return triangular filters of shape (FFT bins, mel bins)."""
    low, high = np.log1p(np.array(FREQUENCY_RANGE_HERTZ) / 700)
    edges = 700 * np.expm1(np.linspace(low, high, MEL_BIN_COUNT + 2))
    frequencies = np.fft.rfftfreq(FFT_LENGTH, 1 / SAMPLE_RATE)[:, None] * frequency_warp
    rising = (frequencies - edges[:-2]) / (edges[1:-1] - edges[:-2])
    falling = (edges[2:] - frequencies) / (edges[2:] - edges[1:-1])
    return np.asarray(np.maximum(0, np.minimum(rising, falling)), dtype=np.float32)


MEL_FILTERS = create_mel_filters()
WINDOW = np.hamming(WINDOW_LENGTH).astype(np.float32)


def compute_log_mel(samples: FloatArray) -> FloatArray:
    """Return an array of shape (frames, MEL_BIN_COUNT). `samples` must fill one window."""
    emphasized = np.append(samples[:1], samples[1:] - PRE_EMPHASIS * samples[:-1])
    frames = sliding_window_view(emphasized, WINDOW_LENGTH)[::HOP_LENGTH]
    spectrum = np.fft.rfft(frames * WINDOW, FFT_LENGTH)
    power = spectrum.real**2 + spectrum.imag**2
    return np.asarray(np.log(power @ MEL_FILTERS + MIN_POWER), dtype=np.float32)
