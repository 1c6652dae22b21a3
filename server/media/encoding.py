"""Writes MP4 files that iOS, Android and browsers can play while they download."""

from collections.abc import Iterable
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import av
from av.container import OutputContainer
from PIL import Image

from media.animation import FRAME_RATE
from media.layers import SCENE_SIZE
from media.voices.interface import SAMPLE_RATE, Samples

AUDIO_BIT_RATE = 40_000
H264_OPTIONS = {
    "preset": "veryfast",
    "crf": "26",
    "threads": "1",
    # The RGB conversion uses the BT.601 matrix. Without this tag a player has to guess.
    "colorspace": "smpte170m",
    "color_primaries": "bt709",
    "color_trc": "iec61966-2-1",
    "color_range": "tv",
}


def encode_mp4(samples: Samples, frames: Iterable[Image.Image] | None = None) -> bytes:
    """Encode `samples` as AAC and, if given, `frames` as H.264."""
    # faststart rereads the output to move the index to the front, so it needs a real file.
    with TemporaryDirectory() as directory:
        path = Path(directory) / "output.mp4"
        with av.open(str(path), "w", options={"movflags": "+faststart"}) as container:
            packets = _encode_audio(container, samples)
            if frames is not None:
                packets += _encode_video(container, frames)
            container.mux(packets)
        return path.read_bytes()


def _encode_audio(container: OutputContainer, samples: Samples) -> list[av.Packet[Any]]:
    stream = container.add_stream(
        "aac", SAMPLE_RATE, {"aac_coder": "twoloop"}, layout="mono", bit_rate=AUDIO_BIT_RATE
    )
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="fltp", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    return [*stream.encode(frame), *stream.encode(None)]


def _encode_video(
    container: OutputContainer, frames: Iterable[Image.Image]
) -> list[av.Packet[Any]]:
    stream = container.add_stream("h264", FRAME_RATE, H264_OPTIONS, pix_fmt="yuv420p")
    stream.cctx.width, stream.cctx.height = SCENE_SIZE
    packets = []
    for frame_index, image in enumerate(frames):
        frame = av.VideoFrame.from_image(image)
        frame.pts = frame_index
        packets += stream.encode(frame)
    return [*packets, *stream.encode(None)]
