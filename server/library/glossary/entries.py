"""A glossary entry: one sense of a lemma, with its meaning in each language."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field

from config.languages import EXPLANATION_LANGUAGES
from content.models import ID_MAX_LENGTH
from content.source.translations import check_foreign_script, check_language
from library.constants import PARTS_OF_SPEECH
from speech.text import normalize_for_speech

ENTRY_ID = re.compile(rf"(.+?)\.({'|'.join(PARTS_OF_SPEECH)})(?:\.([a-z0-9-]+))?")


@dataclass(frozen=True)
class Entry:
    """An entry without `meanings` stands for a word that the lexicon lacks."""

    lemma: str
    part_of_speech: str
    sense: str = ""
    meanings: dict[str, str] = field(default_factory=dict, compare=False)

    @property
    def id(self) -> str:
        return ".".join(filter(None, (self.lemma, self.part_of_speech, self.sense)))


def parse_meanings(line: str, *, allows_latin_script: bool = False) -> dict[str, str]:
    meanings = [" ".join(meaning.split()) for meaning in line.split("|")]
    if len(meanings) != len(EXPLANATION_LANGUAGES) or not all(meanings):
        expected = " | ".join(EXPLANATION_LANGUAGES)
        raise ValueError(f"must have six meanings, as {expected}: {line!r}")
    check = check_foreign_script if allows_latin_script else check_language
    meanings_by_language = dict(zip(EXPLANATION_LANGUAGES, meanings, strict=True))
    for language, meaning in meanings_by_language.items():
        check(meaning, language)
    return meanings_by_language


def parse_entry(entry_id: str, line: str) -> Entry:
    match = ENTRY_ID.fullmatch(entry_id)
    if match is None or len(entry_id) > ID_MAX_LENGTH:
        raise ValueError(f"id must be LEMMA.POS or LEMMA.POS.SENSE, with POS in {PARTS_OF_SPEECH}")
    lemma, part_of_speech, sense = match.groups(default="")
    allows_latin_script = part_of_speech in {"name", "number"} or lemma != lemma.lower()
    meanings = parse_meanings(line, allows_latin_script=allows_latin_script)
    return Entry(lemma, part_of_speech, sense, meanings)


def iterate_number_word_entries() -> Iterator[Entry]:
    for number in range(100):
        lemma = normalize_for_speech(str(number)).replace(" ", "-")
        yield Entry(lemma, "number", meanings=dict.fromkeys(EXPLANATION_LANGUAGES, str(number)))
