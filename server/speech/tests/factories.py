import io
import subprocess
import tempfile
import uuid
from functools import cache
from pathlib import Path

import av
import numpy as np
from django.core.files.uploadedfile import SimpleUploadedFile

from speech.scoring.audio import SAMPLE_RATE, decode_audio


@cache
def synthesize_speech(text, voice="rms"):
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "speech.wav")
        subprocess.run(["flite", "-voice", voice, "-t", text, "-o", path], check=True)
        return decode_audio(path.read_bytes())


def create_tone(seconds=1.0, frequency=440):
    time = np.arange(round(seconds * SAMPLE_RATE)) / SAMPLE_RATE
    return (0.3 * np.sin(2 * np.pi * frequency * time)).astype(np.float32)


def encode_audio(
    samples, container_format="wav", codec="pcm_s16le", rate=SAMPLE_RATE, container_options=None
):
    output = io.BytesIO()
    with av.open(
        output, "w", format=container_format, container_options=container_options
    ) as container:
        stream = container.add_stream(codec, rate=rate, layout="mono")
        frame = av.AudioFrame.from_ndarray(samples[None], format="flt", layout="mono")
        frame.sample_rate, frame.pts = SAMPLE_RATE, 0
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()


def upload_recording(client, data=None, upload_id=None, content_type="audio/wav"):
    data = encode_audio(create_tone()) if data is None else data
    body = {
        "id": upload_id or uuid.uuid4(),
        "audio": SimpleUploadedFile("recording", data, content_type),
    }
    return client.post("/recordings", body, format="multipart")


def create_audio_key(client, data=None):
    return upload_recording(client, data).json()["audioKey"]
