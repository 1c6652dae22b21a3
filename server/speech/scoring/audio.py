"""Decoding of untrusted audio files."""

import io

import av
import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]

SAMPLE_RATE = 16_000
MAX_DURATION_SECONDS = 31
# Without these lists FFmpeg follows a playlist inside an upload to other local files.
CONTAINER_OPTIONS = {
    "format_whitelist": "mov,matroska,ogg,wav,flac,aac,mp3",
    "codec_whitelist": "aac,opus,libopus,vorbis,flac,mp3float,pcm_s16le,pcm_s24le,pcm_f32le",
    "protocol_whitelist": "none",
}


class InvalidAudioError(ValueError):
    pass


class AudioTooLongError(ValueError):
    pass


def decode_audio(data: bytes) -> FloatArray:
    """Return mono samples at SAMPLE_RATE. Decoding stops at MAX_DURATION_SECONDS."""
    fifo = av.AudioFifo()
    try:
        with av.open(io.BytesIO(data), mode="r", options=CONTAINER_OPTIONS) as container:
            if not container.streams.audio:
                raise InvalidAudioError("The file has no audio stream.")
            for frame in container.decode(audio=0):
                frame.pts = None
                fifo.write(frame)
                if fifo.samples > MAX_DURATION_SECONDS * frame.sample_rate:
                    raise AudioTooLongError(f"The audio exceeds {MAX_DURATION_SECONDS} s.")
        signal = fifo.read()
        if signal is None:
            raise InvalidAudioError("The audio stream has no samples.")
        resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE, threads=1)
        frames = [*resampler.resample(signal), *resampler.resample(None)]
    except (AudioTooLongError, InvalidAudioError):
        raise
    except (av.FFmpegError, ValueError) as error:
        raise InvalidAudioError(f"The file cannot be decoded: {error}") from error
    chunks = [frame.to_ndarray()[0] for frame in frames]
    samples = np.concatenate([np.empty(0), *chunks], dtype=np.float32)
    return np.clip(np.nan_to_num(samples), -1, 1)
