"""The text that the voices read, and the pronunciations that the content displays."""

import re
from collections.abc import Mapping

from speech.text.lexicon import Lexicon, guess_pronunciation
from speech.text.phonemes import Pronunciation, convert_to_ipa, remove_stress
from speech.text.tokens import Token, tokenize

# flite and Festival misread the keys.
VOICE_RESPELLINGS = {
    "a.": "ay",
    "a.'s": "ays",
    "email": "e-mail",
    "emailed": "e-mailed",
    "emailing": "e-mailing",
    "emails": "e-mails",
    "february": "febyuary",
    "hasn't": "hazzent",
    "haven't": "havvant",
    "i'm": "ime",
    "isn't": "izzent",
    "ms": "miz",
    "nina": "neena",
    "nina's": "neenas",
    "takeaway": "take-away",
    "takeaways": "take uh ways",
    "they're": "there",
    "we're": "weer",
}


def normalize_for_speech(text: str) -> str:
    """Spell out the numerals, symbols and abbreviations of `text`, and keep its pauses."""
    return " ".join(_format_token(token) for token in tokenize(text, Lexicon()))


def find_unknown_words(text: str, pronunciations: Mapping[str, str] | None = None) -> list[str]:
    """Return the lowercase spoken words of `text` that have no pronunciation."""
    lexicon = Lexicon(pronunciations)
    words = dict.fromkeys(_list_spoken_words(text, lexicon))
    return [word for word in words if not lexicon.find_pronunciations(word)]


def format_ipa(text: str, pronunciations: Mapping[str, str] | None = None) -> str:
    """Return the IPA of `text` without slashes. Each word has its preferred pronunciation."""
    return " ".join(map(convert_to_ipa, _pronounce_words(text, pronunciations)))


def get_phonemes(text: str, pronunciations: Mapping[str, str] | None = None) -> list[str]:
    """Return the ARPAbet phonemes of `text` without stress digits."""
    words = _pronounce_words(text, pronunciations)
    return [phoneme for word in words for phoneme in remove_stress(word)]


def _pronounce_words(text: str, pronunciations: Mapping[str, str] | None) -> list[Pronunciation]:
    lexicon = Lexicon(pronunciations)
    return [
        (lexicon.find_pronunciations(word) or [guess_pronunciation(word)])[0]
        for word in _list_spoken_words(text, lexicon)
    ]


def _list_spoken_words(text: str, lexicon: Lexicon) -> list[str]:
    return [word for token in tokenize(text, lexicon) for word in _get_preferred_words(token)]


def _get_preferred_words(token: Token) -> list[str]:
    return [word.partition("|")[0] for word in token.readings[0].split()]


def _format_token(token: Token) -> str:
    words = [
        VOICE_RESPELLINGS.get(word) or re.sub(r"^(\w)\.", lambda match: match[1].upper(), word)
        for word in _get_preferred_words(token)
    ]
    spoken = " ".join(words)
    # The last mark wins, since an abbreviation's period precedes it: "at 3 p.m.?"
    pauses = re.findall("[,.?!;:]", token.punctuation.replace("—", ","))
    return (token.core if spoken == token.core.lower() else spoken) + "".join(pauses[-1:])
