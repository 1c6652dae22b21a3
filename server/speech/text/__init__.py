"""The text normalizer that the scorer, the voices and the content validator share."""

from speech.text.normalizer import (
    find_unknown_words,
    format_ipa,
    get_phonemes,
    normalize_for_speech,
)

__all__ = ["find_unknown_words", "format_ipa", "get_phonemes", "normalize_for_speech"]
