"""The flite and Festival engines, each run as a subprocess without a shell."""

import re
import subprocess
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from django.core.exceptions import ImproperlyConfigured

from media.errors import RenderError
from media.voices.interface import PhonemeTiming, Speech, SpeechSynthesizer
from media.voices.signal import decode_audio

ENGINE_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class FliteSynthesizer:
    voice_name: str

    def synthesize(self, text: str, *, rate: float = 1) -> Speech:
        # flite would silently substitute its default voice.
        if self.voice_name not in _list_flite_voices():
            raise RenderError(f"flite has no voice named {self.voice_name!r}.")
        with TemporaryDirectory() as directory:
            wave_path = Path(directory) / "speech.wav"
            options = ["-voice", self.voice_name, "--setf", f"duration_stretch={1 / rate:.3f}"]
            output = _run_engine(["flite", *options, "-psdur", "-t", text, "-o", str(wave_path)])
            samples = decode_audio(wave_path)
        segments = re.findall(r"(\w+):([\d.]+)", output)
        return Speech(samples, [PhonemeTiming(phoneme, float(end)) for phoneme, end in segments])


@dataclass(frozen=True)
class FestivalSynthesizer:
    """Drives an HTS voice. Festival's other voice types ignore the rate parameter."""

    voice_name: str

    def synthesize(self, text: str, *, rate: float = 1) -> Speech:
        with TemporaryDirectory() as directory:
            script_path = Path(directory) / "speech.scm"
            wave_path = Path(directory) / "speech.wav"
            segments_path = Path(directory) / "speech.segs"
            script_path.write_text(
                f"(voice_{self.voice_name})\n"
                f'(set! hts_engine_params (cons (list "-r" {rate}) hts_engine_params))\n'
                f"(set! utterance (utt.synth (Utterance Text {_quote_scheme_string(text)})))\n"
                f"(utt.save.wave utterance {_quote_scheme_string(str(wave_path))} 'riff)\n"
                f"(utt.save.segs utterance {_quote_scheme_string(str(segments_path))})\n",
                encoding="utf-8",
            )
            _run_engine(["festival", "--batch", str(script_path)])
            samples = decode_audio(wave_path)
            segments = re.findall(r"([\d.]+) \d+ (\w+)", segments_path.read_text())
        return Speech(samples, [PhonemeTiming(phoneme, float(end)) for end, phoneme in segments])


ENGINES: dict[str, Callable[[str], SpeechSynthesizer]] = {
    "flite": FliteSynthesizer,
    "festival": FestivalSynthesizer,
}


def create_synthesizer(voice: str) -> SpeechSynthesizer:
    """Return the synthesizer for a CHARACTER_VOICES value, such as "flite:rms"."""
    engine, _, voice_name = voice.partition(":")
    if engine not in ENGINES or not re.fullmatch(r"\w+", voice_name):
        raise ImproperlyConfigured(f"voice={voice!r} must be flite:NAME or festival:NAME.")
    return ENGINES[engine](voice_name)


@cache
def _list_flite_voices() -> list[str]:
    return _run_engine(["flite", "-lv"]).partition(":")[2].split()


def _quote_scheme_string(text: str) -> str:
    return '"' + text.replace("\\", "\\\\").replace('"', '\\"') + '"'


def _run_engine(command: list[str]) -> str:
    try:
        process = subprocess.run(
            command,
            stdin=subprocess.DEVNULL,
            capture_output=True,
            errors="replace",
            timeout=ENGINE_TIMEOUT_SECONDS,
        )
    except FileNotFoundError as error:
        raise RenderError(f"{command[0]} is not installed or not on PATH.") from error
    except subprocess.TimeoutExpired as error:
        raise RenderError(f"{command[0]} timed out after {ENGINE_TIMEOUT_SECONDS} s.") from error
    if process.returncode != 0:
        raise RenderError(
            f"{command[0]} exited with status {process.returncode}: {process.stderr.strip()}"
        )
    return process.stdout
