"""The prepared training corpus: Opus files and one JSON line for each utterance."""

import json
import zlib
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import av

from speech.scoring.audio import SAMPLE_RATE, FloatArray, decode_audio

Source = Literal["learner", "native", "synthetic"]

FOLD_COUNT = 4
ACOUSTIC_FOLD_COUNT = 2
INDEX_FILE_NAME = "utterances.jsonl"
OPUS_BIT_RATE = 20_000


@dataclass
class Word:
    """A word with its labels: `accuracy` from 0 to 10, `phoneme_accuracies` from 0 to 2."""

    text: str
    accuracy: float
    phonemes: list[str]
    phoneme_accuracies: list[float]
    start_frame: int = 0
    end_frame: int = 0


@dataclass
class Utterance:
    """`segments` holds (state, frame count) runs; it is empty if the alignment failed."""

    audio: str
    source: Source
    speaker: str
    accuracy: float
    words: list[Word]
    segments: list[tuple[int, int]]

    @property
    def fold(self) -> int:
        return zlib.crc32(self.speaker.encode()) % FOLD_COUNT

    @property
    def acoustic_fold(self) -> int | None:
        """The acoustic network that never hears this speaker. Both hear half of the natives."""
        if self.source != "learner" and self.fold >= ACOUSTIC_FOLD_COUNT:
            return None
        return self.fold % ACOUSTIC_FOLD_COUNT

    def read_samples(self, corpus_directory: Path) -> FloatArray:
        return decode_audio((corpus_directory / self.audio).read_bytes())


def read_corpus(corpus_directory: Path) -> list[Utterance]:
    lines = (corpus_directory / INDEX_FILE_NAME).read_text().splitlines()
    return [
        Utterance(**{**row, "words": [Word(**word) for word in row["words"]]})
        for row in map(json.loads, lines)
    ]


def write_opus(samples: FloatArray, path: Path) -> None:
    with av.open(path, "w") as container:
        stream = container.add_stream(
            "libopus", rate=SAMPLE_RATE, layout="mono", options={"compression_level": "3"}
        )
        stream.bit_rate = OPUS_BIT_RATE
        frame = av.AudioFrame.from_ndarray(samples[None], format="flt", layout="mono")
        frame.sample_rate, frame.pts = SAMPLE_RATE, 0
        container.mux([*stream.encode(frame), *stream.encode(None)])
