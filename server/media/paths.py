"""Storage paths, of the form VARIANT/KEY.EXTENSION.

The key identifies the request. The variant identifies every other input of the rendering, so the
file at a path never changes, and a new voice gives new paths without publishing again.
"""

from django.conf import settings

from media.descriptors import MediaRequest, compute_digest
from media.layers import compute_artwork_digest
from media.voices.studio import compute_recording_digest, find_studio_recording

# Increment when a change to the normalizer, an engine or an encoder should replace stored files.
RENDERER_VERSION = "2"
VARIANT_LENGTH = 12


def build_media_path(request: MediaRequest) -> str:
    inputs = [RENDERER_VERSION, settings.CHARACTER_VOICES[request.speaker]]
    if recording_path := find_studio_recording(request.speaker, request.text):
        inputs.append(compute_recording_digest(recording_path))
    if request.is_video:
        inputs.append(compute_artwork_digest(request.speaker, request.backdrop))
    variant = compute_digest(*inputs)[:VARIANT_LENGTH]
    return f"{variant}/{request.key}.{request.extension}"
