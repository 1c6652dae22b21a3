"""Checks that a translation is written in its language."""

import re

from content.source.text import split_words

JAPANESE = re.compile("[\u3040-\u30ff\u4e00-\u9fff]")
THAI = re.compile("[\u0e00-\u0e7f]")
CYRILLIC_ARABIC_OR_HANGUL = re.compile("[\u0400-\u06ff\uac00-\ud7af]")
VIETNAMESE_LETTER = re.compile("[\u00c0-\u01b0\u1ea0-\u1ef9]")
NON_LATIN_SCRIPTS = {"ja": JAPANESE, "th": THAI}
QUOTED_TEXT = re.compile('"[^"]*"|\u00ab[^\u00bb]*\u00bb')

# None of these is also a word of Spanish, Portuguese or Indonesian.
ENGLISH_FUNCTION_WORDS = frozenset({
    "the", "is", "are", "was", "were", "you", "your", "to", "of", "and", "with", "this", "that",
    "when", "it", "we", "i", "my", "our", "they", "in", "on", "at", "be", "have", "can", "could",
    "will", "would", "what", "how", "about", "from", "not",
})  # fmt: skip
MIN_WORDS_FOR_DETECTION = 6
MAX_ENGLISH_SHARE = 0.4


def is_mostly_english(text: str) -> bool:
    # An explanation quotes the English that it teaches.
    words = re.findall(r"\w+", QUOTED_TEXT.sub("", text).casefold())
    english_count = sum(word in ENGLISH_FUNCTION_WORDS for word in words)
    return len(words) >= MIN_WORDS_FOR_DETECTION and english_count > MAX_ENGLISH_SHARE * len(words)


def check_foreign_script(text: str, language: str) -> None:
    foreign_scripts = [script for code, script in NON_LATIN_SCRIPTS.items() if code != language]
    for script in (*foreign_scripts, CYRILLIC_ARABIC_OR_HANGUL):
        if match := script.search(text):
            raise ValueError(f"{language} text has {match[0]!r}, from another script: {text!r}")


def check_language(text: str, language: str) -> str:
    check_foreign_script(text, language)
    if language in NON_LATIN_SCRIPTS:
        if not NON_LATIN_SCRIPTS[language].search(text):
            raise ValueError(f"{language} text has no character of its script: {text!r}")
    elif language == "vi":
        if len(split_words(text)) >= MIN_WORDS_FOR_DETECTION and not VIETNAMESE_LETTER.search(text):
            raise ValueError(f"vi text has no Vietnamese diacritic: {text!r}")
    elif text.isascii() and is_mostly_english(text):
        raise ValueError(f"{language} text is English: {text!r}")
    return text
