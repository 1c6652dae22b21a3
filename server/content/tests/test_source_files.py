import unicodedata

import pytest

from content.source.text import find_marked_ranges, split_sentences
from content.tests.sources import MISSION_PATH, TEMPLATE_PATH


@pytest.mark.parametrize(
    "convert",
    [
        pytest.param(lambda text: f"\ufeff{text}", id="byte-order-mark"),
        pytest.param(lambda text: text.replace("\n", "\r\n"), id="crlf"),
        pytest.param(lambda text: text.replace("It's", "It\u2019s"), id="curly-apostrophe"),
        pytest.param(
            lambda text: text.replace('"Mr. King"', "\u201cMr. King\u201d"), id="curly-quotes"
        ),
        pytest.param(lambda text: unicodedata.normalize("NFD", text), id="decomposed"),
    ],
)
def test_saved_variant_exports_like_clean_file(content, convert):
    expected = content.export()
    content.write(MISSION_PATH, convert(content.read(MISSION_PATH)))

    assert content.export() == expected


def test_curly_quotes_around_whole_value_are_not_text(content):
    text = "{colleague} will answer my urgent emails."
    content.write(
        TEMPLATE_PATH, content.read(TEMPLATE_PATH).replace(f"'{text}'", f"\u201c{text}\u201d")
    )

    assert content.export()["templates"][0]["sentences"][3]["target"] == text


def test_yaml_boolean_word_stays_text(content):
    content.write(MISSION_PATH, content.read(MISSION_PATH).replace("- say me\n", "- no\n"))

    challenge = content.export()["lessons"][0]["concepts"][1]["steps"][2]["challenge"]

    assert "no" in challenge["options"]


def test_syntax_error_names_line(content):
    content.write("tips.yaml", "TH:\n  example_word: think: thank\n")

    assert content.list_errors() == [
        "tips.yaml: line 2: invalid YAML: mapping values are not allowed in this context"
    ]


def test_duplicate_key_is_rejected(content):
    content.write("tips.yaml", "TH: a\nTH: b\n")

    assert content.list_errors() == ["tips.yaml: line 2: invalid YAML: duplicate key 'TH'"]


def test_utf16_file_is_rejected(content):
    (content.path / "tips.yaml").write_text(content.read("tips.yaml"), encoding="utf-16")

    assert content.list_errors()[0].startswith("tips.yaml: cannot be read as UTF-8 text")


def test_file_name_must_be_slug(content):
    content.write("missions/My Mission.yaml", content.read(MISSION_PATH))

    assert content.list_errors() == [
        "missions/My Mission.yaml: file name must be a slug of at most 64 characters"
    ]


def test_marked_ranges_are_offsets_without_markers():
    assert find_marked_ranges("Please <write> it <down>.") == [(7, 12), (16, 20)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ask Mr. King. He knows.", ["Ask Mr. King. ", "He knows."]),
        ('"Is it ready?" she asked.', ['"Is it ready?" she asked.']),
        ('He said, "No." We left.', ['He said, "No." ', "We left."]),
        ("It opens at 9 a.m. We start then.", ["It opens at 9 a.m. ", "We start then."]),
        ("It costs $2.50 in the U.S. Army.", ["It costs $2.50 in the U.S. Army."]),
    ],
)
def test_split_sentences(text, expected):
    assert split_sentences(text) == expected
