"""The surface forms of an entry, from LemmInflect's English dictionary."""

from collections.abc import Iterable, Iterator
from functools import cache

import lemminflect

from library.glossary.entries import Entry
from library.glossary.tags import MODAL_VERBS, get_function_word_tag

UNIVERSAL_TAGS = {"noun": "NOUN", "verb": "VERB", "adjective": "ADJ", "adverb": "ADV"}
TAGS_BY_PENN_TAG = {"NNS": "NS", "VBZ": "VS", "VBD": "VED", "VBN": "VED", "VBG": "VING"}


def get_inflections(word: str, part_of_speech: str) -> dict[str, tuple[str, ...]]:
    """Map Penn Treebank tags to the forms of `word`."""
    universal_tag = UNIVERSAL_TAGS.get(part_of_speech)
    if universal_tag is None or (part_of_speech == "verb" and word in MODAL_VERBS):
        return {}
    if part_of_speech == "noun" and word.isupper():
        return {"NNS": (f"{word}s",)}
    inflections: dict[str, tuple[str, ...]] = lemminflect.getAllInflections(word, universal_tag)
    if not inflections and part_of_speech in {"noun", "verb"}:
        inflections = lemminflect.getAllInflectionsOOV(word, universal_tag)
    return inflections


def iterate_forms(entry: Entry, extra_forms: Iterable[str] = ()) -> Iterator[tuple[str, str]]:
    """Yield each form with its tag. A verb phrase inflects its first word, others their last."""
    is_verb = entry.part_of_speech == "verb"
    shared_tag = get_function_word_tag(entry)
    base_tag = "V" if is_verb else "N"
    yield entry.lemma, shared_tag or base_tag
    words = entry.lemma.split()
    head_index = 0 if is_verb else len(words) - 1
    for penn_tag, forms in get_inflections(words[head_index], entry.part_of_speech).items():
        for form in forms:
            phrase = " ".join([*words[:head_index], form, *words[head_index + 1 :]])
            # The dictionary lists most nouns as their own plural, for uncountable uses.
            if is_verb or phrase != entry.lemma or forms == (form,):
                yield phrase, shared_tag or TAGS_BY_PENN_TAG.get(penn_tag, base_tag)
    for form in extra_forms:
        yield form, shared_tag or (guess_verb_tag(form.split()[0]) if is_verb else "NS")
    if entry.lemma == "people":
        yield "people", "NS"


def guess_verb_tag(form: str) -> str:
    return "VING" if form.endswith("ing") else "VS" if form.endswith("s") else "VED"


@cache
def list_dictionary_entries(form: str) -> list[Entry]:
    """Return an entry without meanings for each lemma that `form` can belong to."""
    lemmas_by_tag = lemminflect.getAllLemmas(form)
    return [
        Entry(lemma, part_of_speech)
        for part_of_speech, universal_tag in UNIVERSAL_TAGS.items()
        for lemma in lemmas_by_tag.get(universal_tag, ())
    ]
