"""Speech synthesis behind one interface."""

from media.voices.engines import create_synthesizer
from media.voices.interface import PhonemeTiming, Speech, SpeechSynthesizer

__all__ = ["PhonemeTiming", "Speech", "SpeechSynthesizer", "create_synthesizer"]
