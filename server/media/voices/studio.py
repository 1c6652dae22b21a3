"""Recordings that the operator supplies in place of synthesized sentences."""

import csv
import hashlib
from functools import cache
from pathlib import Path

import numpy as np
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from media.voices.interface import PhonemeTiming, Speech
from media.voices.signal import change_tempo, decode_audio, find_speech_span

MANIFEST_FILENAME = "recordings.csv"
MANIFEST_COLUMNS = ["speaker", "text", "file"]


def find_studio_recording(speaker: str, text: str) -> Path | None:
    if not settings.STUDIO_RECORDINGS_DIRECTORY:
        return None
    return load_manifest(Path(settings.STUDIO_RECORDINGS_DIRECTORY)).get((speaker, text))


@cache
def load_manifest(directory: Path) -> dict[tuple[str, str], Path]:
    manifest_path = directory / MANIFEST_FILENAME
    if not manifest_path.is_file():
        raise ImproperlyConfigured(f"{manifest_path} does not exist.")
    # Spreadsheet programs write a byte order mark.
    with manifest_path.open(encoding="utf-8-sig", newline="") as manifest:
        reader = csv.DictReader(manifest, restval="")
        if reader.fieldnames != MANIFEST_COLUMNS:
            raise ImproperlyConfigured(f"{manifest_path} must have the columns {MANIFEST_COLUMNS}.")
        paths = {(row["speaker"], row["text"]): directory / row["file"] for row in reader}
    for path in paths.values():
        if not path.is_file():
            raise ImproperlyConfigured(f"{manifest_path} lists {path}, which is not a file.")
    return paths


@cache
def compute_recording_digest(path: Path) -> str:
    return hashlib.sha256(path.read_bytes()).hexdigest()


def load_studio_speech(path: Path, *, rate: float, reference: Speech) -> Speech:
    """Load a recording, with the phoneme timings of the synthesized `reference` scaled to fit."""
    samples = decode_audio(path)
    if rate != 1:
        samples = change_tempo(samples, rate)
    reference_span, recording_span = find_speech_span(reference.samples), find_speech_span(samples)
    timings = [
        PhonemeTiming(phoneme, float(np.interp(end_seconds, reference_span, recording_span)))
        for phoneme, end_seconds in reference.timings
    ]
    return Speech(samples, timings)
