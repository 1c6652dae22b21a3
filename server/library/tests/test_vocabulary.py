import pytest
from django.core.management import CommandError

from library.reads.vocabulary import load_word_levels, measure_vocabulary

WORD_LEVELS = {"we": "A1", "do": "A1", "sell": "A1", "long": "A1", "term": "A2", "defect": "B2"}


def measure_text(text, business_words=()):
    return measure_vocabulary(
        [text], level="A2", business_words=business_words, word_levels=WORD_LEVELS
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("We sold defects.", ["defects"]),
        ("We don't sell long-term.", []),
        ("Defects sell.", ["defects"]),
        ("We sell gizmos.", ["gizmos"]),
    ],
)
def test_words_above_level_are_listed(text, expected):
    assert measure_text(text).words_above_level == expected


def test_names_numerals_and_business_words_are_not_counted():
    assert measure_text("Kenji sold Toyota 40 defects.", ["defect"]).word_count == 1


@pytest.mark.parametrize(("easy_word_count", "expected"), [(19, True), (18, False)])
def test_read_passes_at_95_percent(easy_word_count, expected):
    assert measure_text("we " * easy_word_count + "defect").passes is expected


def test_headword_takes_its_lowest_level(tmp_path):
    path = tmp_path / "words.csv"
    path.write_text("headword,pos,CEFR\ncolor/colour,verb,B1\ncolor/colour,noun,A1\n")

    assert load_word_levels(path) == {"color": "A1", "colour": "A1"}


def test_command_reports_share_of_passing_reads(content, tmp_path):
    path = tmp_path / "words.csv"
    path.write_text("headword,pos,CEFR\nthe,determiner,A1\n")

    output = content.run_command("check_vocabulary", str(path))

    assert output.endswith("B2: 0 of 1 reads pass (0.0%)\n")


def test_command_rejects_other_csv(content, tmp_path):
    path = tmp_path / "words.csv"
    path.write_text("word,level\nthe,A1\n")

    with pytest.raises(CommandError, match="the columns headword and CEFR are required"):
        content.run_command("check_vocabulary", str(path))
