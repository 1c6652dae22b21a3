"""Synthetic native speech from flite and Festival, on random word sequences."""

import random
import subprocess
import tempfile
from pathlib import Path

from speech.scoring.audio import FloatArray, decode_audio

VOICES = ("slt", "rms", "festival", "slt", "rms", "awb", "festival", "kal16")
SPEEDS = (0.7, 0.9, 1.0, 1.0, 1.0, 1.1)
BATCH_SIZE = 25


def sample_sentence(transcripts: list[list[str]], vocabulary: list[str], seed: int) -> list[str]:
    """Replace words of a transcript excerpt at random, so that context does not predict them."""
    generator = random.Random(seed)
    transcript = generator.choice(transcripts)
    word_count = generator.choice((1, 2, 3, 4, 5, 6, 7, 8, 9))
    start = generator.randrange(max(1, len(transcript) - word_count + 1))
    replacement_rate = generator.choice((0.0, 0.3, 0.6))
    return [
        generator.choice(vocabulary) if generator.random() < replacement_rate else word
        for word in transcript[start : start + word_count]
    ]


def synthesize_sentences(sentences: list[str], voice: str, speed: float) -> list[FloatArray]:
    with tempfile.TemporaryDirectory() as directory:
        paths = [Path(directory, f"{index}.wav") for index in range(len(sentences))]
        if voice == "festival":
            _run_festival(sentences, paths, speed)
        else:
            for sentence, path in zip(sentences, paths, strict=True):
                options = ["-voice", voice, "--setf", f"duration_stretch={1 / speed}"]
                subprocess.run(["flite", *options, "-t", sentence, "-o", path], check=True)
        return [decode_audio(path.read_bytes()) for path in paths]


def _run_festival(sentences: list[str], paths: list[Path], speed: float) -> None:
    commands = [
        "(voice_cmu_us_slt_arctic_hts)",
        f"""(set! hts_engine_params (append hts_engine_params '(("-r" {speed}))))""",
        *(
            f'(utt.save.wave (SynthText "{sentence}") "{path}" \'riff)'
            for sentence, path in zip(sentences, paths, strict=True)
        ),
    ]
    subprocess.run(["festival", "--pipe"], input="\n".join(commands), text=True, check=True)
