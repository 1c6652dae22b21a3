"""Training examples of the substitutions that speakers of the app's six languages make most."""

import random

from speech.text.phonemes import Pronunciation
from training.corpus import Word

# For each phoneme that was spoken, the target phonemes that learners replace with it.
TARGETS_BY_SPOKEN_PHONEME = {
    "AA": ("AE", "AH"), "B": ("V",), "CH": ("SH", "JH"), "D": ("DH",), "EH": ("AE", "EY"),
    "F": ("TH", "V"), "HH": ("F", "R"), "IH": ("IY",), "IY": ("IH",), "JH": ("Z", "Y", "ZH"),
    "K": ("G",), "L": ("R",), "N": ("L", "NG", "M"), "P": ("F", "B"), "R": ("L",),
    "S": ("TH", "SH", "Z"), "SH": ("S", "CH"), "T": ("TH", "D"), "UW": ("UH",), "W": ("V", "R"),
    "Y": ("JH",), "Z": ("DH", "JH"),
}  # fmt: skip


def substitute_phoneme(
    words: list[Word], generator: random.Random
) -> tuple[int, Pronunciation] | None:
    """Return the index of a correct word, and a target that it misses by one typical error."""
    candidates = [
        (word_index, (*word.phonemes[:index], target, *word.phonemes[index + 1 :]))
        for word_index, word in enumerate(words)
        for index, phoneme in enumerate(word.phonemes)
        if word.accuracy == 10 and word.phoneme_accuracies[index] == 2
        for target in TARGETS_BY_SPOKEN_PHONEME.get(phoneme, ())
    ]
    return generator.choice(candidates) if candidates else None
