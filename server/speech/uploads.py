"""Checks an upload's header and first frame. Only the scoring worker decodes the whole file."""

import io

import av

from config.errors import BadRequestError
from speech.scoring.audio import CONTAINER_OPTIONS, MAX_DURATION_SECONDS


def validate_upload(data: bytes) -> None:
    """Raise the 400 `invalid_audio` or `audio_too_long`."""
    try:
        with av.open(io.BytesIO(data), mode="r", options=CONTAINER_OPTIONS) as container:
            first_frame = next(container.decode(audio=0), None) if container.streams.audio else None
            # A browser's WebM recording declares no duration.
            duration_seconds = (container.duration or 0) / av.time_base
    except (av.FFmpegError, ValueError) as error:
        raise BadRequestError(f"The file cannot be decoded: {error}", "invalid_audio") from error
    if first_frame is None:
        raise BadRequestError("The file has no audio samples.", "invalid_audio")
    if duration_seconds > MAX_DURATION_SECONDS:
        raise BadRequestError(f"The audio exceeds {MAX_DURATION_SECONDS} s.", "audio_too_long")
