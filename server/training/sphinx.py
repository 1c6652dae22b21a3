"""State-level forced alignment with PocketSphinx: frame targets and the speed baseline."""

import numpy as np
from pocketsphinx import Alignment, Decoder

from speech.scoring.audio import FloatArray


def align_states(decoder: Decoder, samples: FloatArray, words: list[str]) -> Alignment | None:
    """Run the word pass and the state pass. Return None if either finds no path."""
    pcm = (samples * 32767).astype(np.int16).tobytes()
    try:
        decoder.set_align_text(" ".join(words))
        _decode_pcm(decoder, pcm)
        decoder.set_alignment()
        _decode_pcm(decoder, pcm)
    except RuntimeError:
        return None
    return decoder.get_alignment()


def _decode_pcm(decoder: Decoder, pcm: bytes) -> None:
    decoder.start_utt()
    decoder.process_raw(pcm, full_utt=True)
    decoder.end_utt()
