import pytest

from content.source.files import SourceReader
from content.tests.sources import MEANINGS
from library.glossary.annotation import Annotator
from library.glossary.source import load_glossary

ENTRY_IDS = """
    the.determiner | a.determiner | we.pronoun | it.pronoun | in.preposition | is it.phrase.tag
    can.verb | be.verb | long.adjective | down.adverb | won't.contraction | room.noun | mail.noun
    book.noun | book.verb | line.noun | line.noun.queue | line.verb | write.verb | write down.verb
    check.noun | check.verb | check in.verb | follow-up.noun | supply chain.noun | minute.noun
    target.noun | Ana.name | find.verb | found.verb | child.noun
"""


@pytest.fixture
def annotate(content):
    entry_ids = [item.strip() for item in ENTRY_IDS.strip().replace("\n", "|").split("|")]
    lines = [f"{entry_id}: {MEANINGS}\n" for entry_id in entry_ids]
    content.write("glossary/lexicon/test.yaml", "".join(lines))

    def annotate_sentence(text, read_id="read-1"):
        """Map the text of each token to its entry."""
        reader = SourceReader(content.path)
        glossary = load_glossary(reader)
        assert reader.errors == []
        sentence = Annotator(glossary, []).annotate_sentence(text, read_id)
        return {text[start:end]: entry for start, end, entry in sentence.tokens}

    return annotate_sentence


@pytest.mark.parametrize(
    ("text", "tapped_text", "expected"),
    [
        ("We can book a room.", "book", "book.verb"),
        ("Book a room.", "Book", "book.verb"),
        ("The book is long.", "book", "book.noun"),
        ("We wrote it.", "wrote", "write.verb"),
        ("The children won't write.", "children", "child.noun"),
        ("The children won't write.", "won't", "won't.contraction"),
        ("A follow-up, a check.", "follow-up", "follow-up.noun"),
        ("It is Ana's book.", "Ana's", "Ana.name"),
        ("The supply chains are long.", "supply chains", "supply chain.noun"),
        ("We checked in.", "checked in", "check in.verb"),
        ("A check in the mail.", "check", "check.noun"),
        ("Write the line down.", "Write", "write down.verb"),
        ("Write the line down.", "down", "write down.verb"),
        ("A ten-minute check.", "minute", "minute.noun"),
        ("The line is long.", "line", "line.noun"),
        ("Ana, is it long?", "is", "be.verb"),
    ],
)
def test_tap_shows_entry_for_context(annotate, text, tapped_text, expected):
    assert annotate(text)[tapped_text].id == expected


def test_numeral_meaning_holds_its_reading(annotate):
    assert annotate("It is $40.")["$40"].meanings["es"] == 'número; se lee "forty dollars"'


def test_number_word_meaning_is_its_numeral(annotate):
    assert annotate("We booked twenty-five rooms.")["twenty-five"].meanings["th"] == "25"


def test_capitalized_word_needs_capitalized_entry(annotate):
    assert annotate("We are in Target.")["Target"].meanings == {}


def test_default_decides_ambiguous_form(content, annotate):
    content.write("glossary/defaults.yaml", "found: find.verb")

    assert annotate("We found it.")["found"].id == "find.verb"


def test_extra_form_maps_to_entry(content, annotate):
    content.write("glossary/forms.yaml", "a.determiner: an")

    assert annotate("An hour.")["An"].id == "a.determiner"


@pytest.mark.parametrize(
    ("pattern", "expected"),
    [
        ("long _", "line.noun.queue"),
        ("short/ADJECTIVE _", "line.noun.queue"),
        ("be ... _", "line.noun.queue"),
        ("_ STOP", "line.noun.queue"),
        ("_ Ana", "line.noun.queue"),
        ("the _", "line.noun"),
        ("STOP _", "line.noun"),
    ],
)
def test_rule_applies_where_pattern_matches(content, annotate, pattern, expected):
    content.write("glossary/rules/test.yaml", f"line.noun.queue: {pattern}")

    assert annotate("We are in a long line, Ana.")["line"].id == expected


def test_rule_does_not_split_phrase(content, annotate):
    content.write("glossary/rules/test.yaml", "check.noun: _ in")

    assert annotate("We check in.")["check in"].id == "check in.verb"


def test_override_splits_phrase(content, annotate):
    content.write("glossary/overrides/test.yaml", "read-1: {check.verb: _ in}")

    assert annotate("We check in the book.")["check"].id == "check.verb"


def test_override_applies_only_to_its_read(content, annotate):
    content.write("glossary/overrides/test.yaml", "read-1: {line.noun.queue: _}")

    senses = [annotate("The line.", read_id)["line"].sense for read_id in ("read-1", "read-2")]

    assert senses == ["queue", ""]


def test_sense_override_keeps_other_part_of_speech(content, annotate):
    content.write("glossary/overrides/test.yaml", "read-1: {line.noun.queue: _}")

    assert annotate("We can line the room.")["line"].id == "line.verb"


def test_override_beats_rule(content, annotate):
    content.write("glossary/rules/test.yaml", "line.noun.queue: long _")
    content.write("glossary/overrides/test.yaml", "read-1: {line.noun: long _}")

    assert annotate("A long line.")["line"].id == "line.noun"
