"""Operations on mono samples at SAMPLE_RATE."""

from pathlib import Path
from typing import Any

import av
import numpy as np

from media.errors import RenderError
from media.voices.interface import SAMPLE_RATE, Samples

FRAME_LENGTH = SAMPLE_RATE // 50
ACTIVE_RANGE_DB = 25
TARGET_LEVEL_DBFS = -19
LIMITER_THRESHOLD = 0.6
PEAK_AMPLITUDE = 0.9
PITCH_RANGE_HZ = (60, 400)
PITCH_RISE_SEMITONES = 5
PITCH_RISE_SECONDS = 0.3


def decode_audio(path: Path) -> Samples:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    try:
        with av.open(str(path)) as container:
            source_frames = [*container.decode(audio=0), None]
    except av.FFmpegError as error:
        raise RenderError(f"path={path} could not be decoded: {error.strerror}.") from error
    frames = [frame for source in source_frames for frame in resampler.resample(source)]
    if sum(frame.samples for frame in frames) < FRAME_LENGTH:
        raise RenderError(f"path={path} contains no audio.")
    return np.concatenate([frame.to_ndarray()[0] for frame in frames], dtype=np.float32)


def find_speech_span(samples: Samples) -> tuple[float, float]:
    """Return the start and the end, in seconds, of the part between the outer silences."""
    powers = _compute_frame_powers(samples)
    active_indices = np.flatnonzero(powers >= _compute_activity_threshold(powers))
    frame_seconds = FRAME_LENGTH / SAMPLE_RATE
    return float(active_indices[0] * frame_seconds), float((active_indices[-1] + 1) * frame_seconds)


def measure_speech_level(samples: Samples) -> float:
    """Return the RMS level in dBFS, excluding pauses."""
    powers = _compute_frame_powers(samples)
    active_powers = powers[powers >= _compute_activity_threshold(powers)]
    return float(10 * np.log10(active_powers.mean() + 1e-10))


def normalize_loudness(samples: Samples) -> Samples:
    """Scale `samples` to TARGET_LEVEL_DBFS, and compress peaks so that they do not clip."""
    scaled = samples * 10 ** ((TARGET_LEVEL_DBFS - measure_speech_level(samples)) / 20)
    linear_part = np.clip(scaled, -LIMITER_THRESHOLD, LIMITER_THRESHOLD)
    headroom = PEAK_AMPLITUDE - LIMITER_THRESHOLD
    limited = linear_part + headroom * np.tanh((scaled - linear_part) / headroom)
    return np.asarray(limited, dtype=np.float32)


def raise_final_pitch(samples: Samples, end_time: float) -> Samples:
    """Make the pitch rise until `end_time`, in seconds, and stay high. The duration is kept."""
    call = _import_parselmouth().praat.call
    manipulation = call(_create_sound(samples), "To Manipulation", 0.01, *PITCH_RANGE_HZ)
    pitch_tier = call(manipulation, "Extract pitch tier")
    if call(pitch_tier, "Get number of points") == 0:
        return samples

    start_time = max(end_time - PITCH_RISE_SECONDS, 0)
    start_hz = call(pitch_tier, "Get value at time", start_time)
    call(pitch_tier, "Remove points between", start_time, len(samples) / SAMPLE_RATE)
    call(pitch_tier, "Add point", start_time, start_hz)
    call(pitch_tier, "Add point", end_time, start_hz * 2 ** (PITCH_RISE_SEMITONES / 12))
    call([pitch_tier, manipulation], "Replace pitch tier")
    sound = call(manipulation, "Get resynthesis (overlap-add)")
    return np.asarray(sound.values[0], dtype=np.float32)


def measure_final_pitch_change(samples: Samples) -> float:
    """Return the change in semitones across the last 0.3 s of voiced speech."""
    pitch = _create_sound(samples).to_pitch(0.01, *PITCH_RANGE_HZ)
    frequencies = pitch.selected_array["frequency"]
    voiced = frequencies[frequencies > 0]
    return float(12 * np.log2(np.median(voiced[-10:]) / np.median(voiced[-30:-20])))


def change_tempo(samples: Samples, rate: float) -> Samples:
    """Play `samples` at `rate` times their tempo, at the same pitch."""
    call = _import_parselmouth().praat.call
    sound = call(_create_sound(samples), "Lengthen (overlap-add)", *PITCH_RANGE_HZ, 1 / rate)
    return np.asarray(sound.values[0], dtype=np.float32)


def _create_sound(samples: Samples) -> Any:
    return _import_parselmouth().Sound(samples.astype(np.float64), sampling_frequency=SAMPLE_RATE)


def _import_parselmouth() -> Any:
    """Import on first use: Praat takes 76 MB, and scoring workers never render."""
    import parselmouth

    return parselmouth


def _compute_frame_powers(samples: Samples) -> Samples:
    frames = samples[: len(samples) // FRAME_LENGTH * FRAME_LENGTH].reshape(-1, FRAME_LENGTH)
    return np.asarray(np.square(frames).mean(axis=1), dtype=np.float32)


def _compute_activity_threshold(powers: Samples) -> float:
    return float(powers.max() * 10 ** (-ACTIVE_RANGE_DB / 10))
