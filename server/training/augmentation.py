"""Batched waveform and spectrum augmentation, on the training device."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from speech.scoring import features
from speech.scoring.audio import SAMPLE_RATE
from training.acoustic_network import normalize_features

TEMPO_RANGE = (0.75, 1.4)
FREQUENCY_WARPS = np.geomspace(0.87, 1.18, 33)
SNR_RANGE_DECIBELS = (4.0, 30.0)
IMPULSE_RESPONSE_LENGTH = 8000
REVERBERANT_SHARE = 0.15
BABBLE_SHARE = 0.15
MACHINE_NOISE_SHARE = 0.3
NOISE_ONLY_PROBABILITY = 0.05
BABBLE_VOICE_COUNT = 5


def sample_uniform(batch: Tensor, low: float, high: float) -> Tensor:
    """Return one value for each row of `batch`, in a column."""
    return low + (high - low) * torch.rand(len(batch), 1, device=batch.device)


def sample_flags(batch: Tensor, probability: float) -> Tensor:
    return sample_uniform(batch, 0, 1) < probability


def sample_curves(batch: Tensor, knot_count: int, length: int) -> Tensor:
    """Return piecewise linear curves through standard normal knots."""
    knots = torch.randn(len(batch), 1, knot_count, device=batch.device)
    return functional.interpolate(knots, length, mode="linear", align_corners=True)[:, 0]


def compute_rms(signals: Tensor) -> Tensor:
    return signals.square().mean(dim=1, keepdim=True).sqrt() + 1e-6


def add_reverberation(signals: Tensor) -> Tensor:
    time = torch.arange(IMPULSE_RESPONSE_LENGTH, device=signals.device) / SAMPLE_RATE
    decay = torch.exp(-6.9 * time / sample_uniform(signals, 0.1, 0.7))
    response = torch.randn_like(decay) * decay
    response *= 10 ** (sample_uniform(signals, -18, 0) / 20) / response.norm(dim=1, keepdim=True)
    response[:, 0] = 1
    length = 1 << (signals.shape[1] + IMPULSE_RESPONSE_LENGTH).bit_length()
    spectrum = torch.fft.rfft(signals, length) * torch.fft.rfft(response, length)
    reverberant: Tensor = torch.fft.irfft(spectrum, length)
    return reverberant[:, : signals.shape[1]]


def create_machine_noise(signals: Tensor) -> Tensor:
    """Return colored noise, some of it with a varying level or a harmonic hum."""
    length = signals.shape[1]
    spectrum = torch.fft.rfft(torch.randn_like(signals))
    frequencies = torch.linspace(50, SAMPLE_RATE / 2, spectrum.shape[1], device=signals.device)
    ripple = sample_curves(signals, 12, len(frequencies)) * sample_uniform(signals, 0, 0.8)
    envelope = frequencies ** sample_uniform(signals, -1.2, 0.2) * ripple.exp()
    hum_phases = torch.cos(2 * torch.pi * frequencies / sample_uniform(signals, 25, 130))
    envelope *= 1 + 20 * sample_flags(signals, 0.15) * (hum_phases > 0.995)
    noise: Tensor = torch.fft.irfft(spectrum * envelope, length)
    modulation = sample_curves(signals, 30, length) * sample_uniform(signals, -1, 1).clamp(min=0)
    noise *= modulation.exp()
    return noise / compute_rms(noise)


def create_babble(signals: Tensor, row_count: int) -> Tensor:
    rows = torch.randint(len(signals), (row_count, BABBLE_VOICE_COUNT), device=signals.device)
    babble = (signals / compute_rms(signals))[rows].roll(SAMPLE_RATE, dims=2).sum(dim=1)
    return babble / compute_rms(babble)


def select_rows(batch: Tensor, share: float) -> Tensor:
    return torch.randperm(len(batch), device=batch.device)[: round(share * len(batch))]


def augment_waveforms(signals: Tensor) -> tuple[Tensor, Tensor]:
    """Add rooms and noise to `signals` in place. Also flag the rows that lost their speech."""
    rows = select_rows(signals, REVERBERANT_SHARE)
    signals[rows] = add_reverberation(signals[rows])

    rows = select_rows(signals, BABBLE_SHARE + MACHINE_NOISE_SHARE)
    babble_rows, machine_rows = rows.tensor_split([round(BABBLE_SHARE * len(signals))])
    noise = torch.cat(
        [create_babble(signals, len(babble_rows)), create_machine_noise(signals[machine_rows])]
    )
    gain = compute_rms(signals[rows]) * 10 ** (-sample_uniform(rows, *SNR_RANGE_DECIBELS) / 20)
    is_noise_only = torch.zeros_like(signals[:, :1], dtype=torch.bool)
    is_noise_only[machine_rows] = sample_flags(machine_rows, NOISE_ONLY_PROBABILITY)
    signals[rows] = signals[rows] * ~is_noise_only[rows] + noise * gain
    return signals, is_noise_only


class FeatureAugmenter:
    """Computes the runtime's log-mel features with a random tempo, warp, response and masks."""

    def __init__(self, device: torch.device) -> None:
        filters = np.stack([features.create_mel_filters(warp) for warp in FREQUENCY_WARPS])
        self._filters = torch.from_numpy(filters).to(device)
        self._window = torch.from_numpy(features.WINDOW).to(device)

    def compute_features(self, signals: Tensor, frame_count: int) -> tuple[Tensor, Tensor]:
        """Return the features, and for each of their frames the source frame's index."""
        frames = torch.arange(frame_count, device=signals.device)
        positions = frames * sample_uniform(signals, *np.log(TEMPO_RANGE)).exp()
        emphasized = signals[:, 1:] - features.PRE_EMPHASIS * signals[:, :-1]
        windows = emphasized.unfold(1, features.WINDOW_LENGTH, 1)
        rows = torch.arange(len(signals), device=signals.device)[:, None]
        selected = windows[rows, (positions * features.HOP_LENGTH).long()] * self._window
        spectrum = torch.fft.rfft(selected, features.FFT_LENGTH)
        power = spectrum.real.square() + spectrum.imag.square()
        warps = torch.randint(len(self._filters), (len(signals),), device=signals.device)
        log_mel = torch.log(power @ self._filters[warps] + features.MIN_POWER)
        log_mel += 0.9 * sample_curves(signals, 6, features.MEL_BIN_COUNT)[:, None]

        # Statistics from a short span imitate a single word.
        span = sample_uniform(signals, 40, 3 * frame_count)
        frame_mask = (frames - frame_count / 2).abs() < span / 2
        normalized = normalize_features(log_mel, frame_mask)
        return mask_features(normalized), positions.round().long()


def mask_features(batch: Tensor) -> Tensor:
    bins = torch.arange(features.MEL_BIN_COUNT, device=batch.device)
    for _ in range(2):
        distances = (bins - sample_uniform(batch, 0, features.MEL_BIN_COUNT)).abs()
        batch = batch * (distances > sample_uniform(batch, -1, 3))[:, None, None]
    return batch
