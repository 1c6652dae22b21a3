"""The ARPAbet phoneme inventory and its IPA notation."""

from collections.abc import Sequence

Pronunciation = tuple[str, ...]

IPA_SYMBOLS = {
    "AA": "ɑ", "AE": "æ", "AH": "ʌ", "AO": "ɔ", "AW": "aʊ", "AY": "aɪ", "B": "b", "CH": "tʃ",
    "D": "d", "DH": "ð", "EH": "ɛ", "ER": "ɝ", "EY": "eɪ", "F": "f", "G": "ɡ", "HH": "h",
    "IH": "ɪ", "IY": "i", "JH": "dʒ", "K": "k", "L": "l", "M": "m", "N": "n", "NG": "ŋ",
    "OW": "oʊ", "OY": "ɔɪ", "P": "p", "R": "r", "S": "s", "SH": "ʃ", "T": "t", "TH": "θ",
    "UH": "ʊ", "UW": "u", "V": "v", "W": "w", "Y": "j", "Z": "z", "ZH": "ʒ",
}  # fmt: skip
PHONEMES = tuple(IPA_SYMBOLS)
PHONEME_INDICES = {phoneme: index for index, phoneme in enumerate(PHONEMES)}

UNSTRESSED_IPA_SYMBOLS = {"AH0": "ə", "ER0": "ɚ"}
STRESS_MARKS = {"1": "ˈ", "2": "ˌ"}
ONSET_CLUSTERS = frozenset(
    tuple(cluster.split("-"))
    for cluster in (
        "P-R", "P-L", "P-Y", "B-R", "B-L", "B-Y", "T-R", "T-W", "D-R", "D-W", "K-R", "K-L", "K-W",
        "K-Y", "G-R", "G-L", "G-W", "G-Y", "F-R", "F-L", "F-Y", "V-Y", "TH-R", "SH-R", "HH-Y",
        "M-Y", "S-P", "S-T", "S-K", "S-L", "S-M", "S-N", "S-W", "S-P-R", "S-P-L", "S-P-Y",
        "S-T-R", "S-K-R", "S-K-W", "S-K-Y",
    )
)  # fmt: skip


def remove_stress(pronunciation: Sequence[str]) -> Pronunciation:
    return tuple(phoneme.rstrip("012") for phoneme in pronunciation)


def is_vowel(phoneme: str) -> bool:
    return phoneme[0] in "AEIOU"


def convert_to_ipa(pronunciation: Pronunciation) -> str:
    """Return one word's IPA, with stress marks if it has several syllables."""
    symbols = [
        UNSTRESSED_IPA_SYMBOLS.get(phoneme) or IPA_SYMBOLS[phoneme.rstrip("012")]
        for phoneme in pronunciation
    ]
    vowel_indices = [index for index, phoneme in enumerate(pronunciation) if is_vowel(phoneme)]
    if len(vowel_indices) > 1:
        for index in vowel_indices:
            start = _find_syllable_start(pronunciation, index)
            symbols[start] = STRESS_MARKS.get(pronunciation[index][-1], "") + symbols[start]
    return "".join(symbols)


def _find_syllable_start(pronunciation: Pronunciation, vowel_index: int) -> int:
    """Apply the maximal onset principle to the consonants before `vowel_index`."""
    if not any(is_vowel(phoneme) for phoneme in pronunciation[:vowel_index]):
        return 0
    for length in (3, 2):
        start = vowel_index - length
        if start >= 0 and pronunciation[start:vowel_index] in ONSET_CLUSTERS:
            return start
    previous = pronunciation[vowel_index - 1]
    return vowel_index if is_vowel(previous) or previous == "NG" else vowel_index - 1
