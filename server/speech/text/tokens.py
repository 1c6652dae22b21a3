"""Splits displayed text into tokens and lists the readings of each."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import islice, product

from speech.text import numbers
from speech.text.lexicon import Lexicon, fold_word

ABBREVIATIONS = {
    "mr": ["mister"], "mrs": ["missus"], "ms": ["ms"], "dr": ["doctor", "drive"],
    "st": ["street", "saint"], "ave": ["avenue"], "inc": ["incorporated", "ink"],
    "ltd": ["limited"], "dept": ["department"], "ext": ["extension"], "etc": ["et cetera"],
    "vs": ["versus"], "e.g": ["for example", "e. g."], "i.e": ["that is", "i. e."],
    "ok": ["okay"], "asap": ["a. s. a. p.", "a. sap"], "wi-fi": ["why fie"], "wifi": ["why fie"],
    "kg": ["kilograms", "kilos"], "km": ["kilometers"], "cm": ["centimeters"], "pm": ["p. m."],
    "cc": ["c. c."],
}  # fmt: skip
DOTTED_ABBREVIATIONS = frozenset({"mr", "mrs", "ms", "dr", "st", "ext", "vs", "e.g", "i.e"})
SYMBOLS = {
    "&": "and", "@": "at", "%": "percent", "+": "plus", "#": "number", "=": "equals", ".": "dot",
    "_": "underscore", "°": "degrees",
}  # fmt: skip
WORD_ACRONYMS = frozenset({"PIN", "SIM", "ZIP", "RAM", "NASA", "SWOT", "SMART", "IKEA", "LEGO"})
MONTHS = frozenset(
    {"January", "February", "March", "April", "May", "June", "July", "August", "September"}
    | {"October", "November", "December"}
)
IDENTIFIER_NOUNS = frozenset(
    {"room", "extension", "ext", "flight", "number", "code", "suite", "gate", "invoice", "ticket"}
)
SCALE_WORDS = frozenset({"thousand", "million", "billion", "trillion"})
SCALE_SUFFIXES = {"k": "thousand", "m": "million", "b": "billion"}
MERIDIEMS = frozenset({"a.m", "p.m", "am", "pm"})
MAX_READING_COUNT = 12

NUMERAL = r"\d+(?:,\d{3})*(?:\.\d+)?"
TOKEN_PATTERN = re.compile(r"([^\w$€£#&+@=]*)(.*?)([^\w%&+=°]*)")
PART_PATTERN = re.compile(r"[^\W\d_]+(?:'[^\W\d_]+)*|\d+|[&@%+#=._°]")


@dataclass(frozen=True)
class Token:
    """A displayed word. In `readings`, a letter's name is written "b.", as in CMUdict."""

    text: str
    start: int
    core: str
    punctuation: str
    readings: list[str]


def tokenize(text: str, lexicon: Lexicon) -> list[Token]:
    matches = [
        match
        for match in re.finditer(r"[^\s—…]+[—…]?", text)
        if PART_PATTERN.search(_split_punctuation(match[0])[0])
    ]
    parts = [_split_punctuation(match[0]) for match in matches]
    # Corpus transcripts are all uppercase, where capitals do not mark acronyms.
    ignores_case = text.isupper() and len(parts) > 1
    cores = ["", *(core.lower() if ignores_case else core for core, _ in parts), ""]
    tokens = []
    for index, (match, (_, punctuation)) in enumerate(zip(matches, parts, strict=True)):
        previous, core, following = cores[index : index + 3]
        readings = _read_numeric(previous, core, following) or _read_word(previous, core, lexicon)
        if following and _has_abbreviation_period(core, following):
            punctuation = punctuation.removeprefix(".")
        unique_readings = list(dict.fromkeys(readings))
        tokens.append(Token(match[0], match.start(), core, punctuation, unique_readings))
    return tokens


def _split_punctuation(word: str) -> tuple[str, str]:
    """Return the word without surrounding punctuation, and the punctuation after it."""
    match = TOKEN_PATTERN.fullmatch(unicodedata.normalize("NFKC", word).replace("’", "'"))
    return (match[2], match[3]) if match else ("", "")


def _has_abbreviation_period(core: str, following: str) -> bool:
    return core.lower() in DOTTED_ABBREVIATIONS or ("." in core and following[0].islower())


def _read_numeric(previous: str, core: str, following: str) -> list[str]:
    """Return the readings of a numeric expression, or an empty list for any other `core`."""
    if core in SCALE_WORDS and previous[:1] in numbers.CURRENCIES:
        unit = numbers.CURRENCIES[previous[0]]
        return [f"{core} {unit}s|{unit}"]
    if match := re.fullmatch(rf"([$€£])({NUMERAL})([kKmMbB]?)", core):
        symbol, numeral, suffix = match.groups()
        if suffix:
            scale = _read_numeric(core, SCALE_SUFFIXES[suffix.lower()], "")[0]
            return [f"{amount} {scale}" for amount in numbers.read_cardinal(numeral)]
        if following in SCALE_WORDS:
            return numbers.read_cardinal(numeral)
        return numbers.read_price(symbol, numeral, is_attributive=previous.lower() in {"a", "an"})
    if match := re.fullmatch(r"(\d\d?):(\d\d)", core):
        has_meridiem = following.lower() in MERIDIEMS
        return numbers.read_time(int(match[1]), int(match[2]), has_meridiem=has_meridiem)
    if match := re.fullmatch(r"(\d\d?(?::\d\d)?)([ap])\.?m", core, re.IGNORECASE):
        return [f"{time} {match[2].lower()}. m." for time in _read_numeric("", match[1], "am")]
    if match := re.fullmatch(r"(\d{1,6})(?:st|nd|rd|th)", core):
        return (
            _read_day(int(match[1])) if previous in MONTHS else numbers.read_ordinal(int(match[1]))
        )
    if match := re.fullmatch(rf"({NUMERAL})%", core):
        return [f"{amount} percent" for amount in numbers.read_cardinal(match[1])]
    if match := re.fullmatch(r"(\d\d|\d{4})s", core):
        years = numbers.read_integer(match[1], is_identifier=False)
        return [re.sub("y$", "ie", years[0]) + "s"]
    if match := re.fullmatch(r"(\d\d?(?::\d\d)?)[-–](\d\d?(?::\d\d)?%?)", core):
        return _combine(
            [_read_numeric(previous, match[1], ""), ["to"], _read_numeric("", match[2], "")]
        )
    if re.fullmatch(r"\+?\d+(?:[-)]+\d+)+", core):
        prefix = "plus " if core.startswith("+") else ""
        return [prefix + item for item in numbers.read_phone_number(re.findall(r"\d+", core))]
    if core.isdecimal():
        if previous in MONTHS and len(core) <= 2:
            return _read_day(int(core)) + numbers.read_cardinal(core)
        is_identifier = previous.lower() in IDENTIFIER_NOUNS or bool(re.match(r"\d+-\d", following))
        return numbers.read_integer(core, is_identifier=is_identifier)
    if re.fullmatch(NUMERAL, core):
        return numbers.read_cardinal(core)
    return numbers.FRACTIONS.get(core, [])


def _read_day(day: int) -> list[str]:
    ordinal = numbers.read_ordinal(day)[0]
    return [ordinal, f"the {ordinal}"]


def _read_word(previous: str, core: str, lexicon: Lexicon) -> list[str]:
    key = fold_word(core)
    if key in lexicon.custom_entries:
        return [key]
    if key in ABBREVIATIONS:
        return ABBREVIATIONS[key]
    is_meridiem = key == "am" and previous[-1:].isdigit()
    if is_meridiem or re.fullmatch(r"[a-z](?:[-.][a-z])+", key):
        return [_spell_letters(key)]
    if core == "A" and previous:
        return ["a.|a"]
    if match := re.fullmatch(r"([A-Z]{2,})('?s)?", core):
        spelled = _spell_letters(match[1]) + ("'s" if match[2] else "")
        if match[1] in WORD_ACRONYMS:
            return [key, spelled]
        return [spelled, key] if len(key) > 3 and lexicon.find_pronunciations(key) else [spelled]
    parts = PART_PATTERN.findall(core)
    if parts == [core]:
        return [SYMBOLS.get(key, key)]
    if "-" in key and lexicon.find_pronunciations(key) and not _are_known(parts, lexicon):
        return [key]
    return _combine([_read_part(part, core, lexicon) for part in parts])


def _read_part(part: str, core: str, lexicon: Lexicon) -> list[str]:
    """Read one run of letters or digits of a compound such as "Q3" or "follow-up"."""
    if part.isdecimal():
        return numbers.read_integer(part, is_identifier=not core[0].isdigit())
    if len(part) == 1 and part.isalpha() and part != "a":
        return [_spell_letters(part)]
    return _read_word("", part, lexicon)


def _are_known(words: list[str], lexicon: Lexicon) -> bool:
    return all(lexicon.find_pronunciations(word) for word in words)


def _spell_letters(word: str) -> str:
    return " ".join(f"{letter}." for letter in word.lower() if letter.isalpha())


def _combine(readings_by_part: list[list[str]]) -> list[str]:
    combinations = product(*map(dict.fromkeys, readings_by_part))
    return [" ".join(parts) for parts in islice(combinations, MAX_READING_COUNT)]
