import pytest

from content.tests.sources import MEANINGS, READ_PATH

LEXICON_PATH = "glossary/lexicon/test.yaml"


@pytest.mark.parametrize(
    ("path", "text", "expected"),
    [
        (LEXICON_PATH, f"idea.thing: {MEANINGS}", "idea.thing: id must be LEMMA.POS"),
        (LEXICON_PATH, "idea.noun: ý | 考え", "idea.noun: must have six meanings"),
        (LEXICON_PATH, "idea.noun: ý | idea | 考え | a | ก | b", "idea.noun: ja text has no"),
        ("glossary/rules/test.yaml", "idea.noun: good _", "idea.noun: entry 'idea.noun' is not"),
        ("glossary/rules/test.yaml", "ten.number: first", "ten.number: pattern 'first' must"),
    ],
)
def test_glossary_error_names_file_and_entry(content, path, text, expected):
    content.write(path, text)

    [error] = content.list_errors()

    assert error.startswith(f"{path}: {expected}")


def test_entry_in_two_files_is_rejected(content):
    content.write("glossary/lexicon/a.yaml", f"idea.noun: {MEANINGS}")
    content.write("glossary/lexicon/b.yaml", f"idea.noun: {MEANINGS}")

    assert content.list_errors() == [
        "glossary/lexicon/b.yaml: idea.noun: is also in glossary/lexicon/a.yaml"
    ]


def test_require_complete_lists_uncovered_words(content):
    content.cover_reads()
    content.write(READ_PATH, content.read(READ_PATH).replace("were cold", "were icy"))

    assert content.list_errors("--require-complete", READ_PATH) == [
        f"{READ_PATH}: levels.A2: has words without a glossary entry: icy"
    ]


def test_require_complete_reports_stale_override(content):
    content.write("glossary/overrides/test.yaml", "speak-early-in-a-meeting: {ten.number: top _}")

    assert content.list_errors("--require-complete", "glossary") == [
        "glossary/overrides/test.yaml: speak-early-in-a-meeting.ten.number: "
        "pattern 'top _' matches nothing in the read"
    ]


def test_gaps_show_count_and_context(content):
    output = content.run_command("list_glossary_gaps", "--match", "notebook", "--contexts", "1")

    assert output == "notebook.noun 3  question in his <notebook>.\n"


def test_suggest_lists_missing_part_of_speech(content):
    content.write(LEXICON_PATH, f"a.determiner: {MEANINGS}\nquestion.verb: {MEANINGS}")

    output = content.run_command("list_glossary_gaps", "--suggest", "--match", "question")

    assert output.startswith("question.noun ")


def test_concordance_shows_chosen_entry(content):
    content.cover_reads()

    output = content.run_command("list_glossary_taps", "cold", "--lang", "es", "--width", "2")

    assert output.split("\t")[1:] == ["hands were <cold>, but he", "speak-early-in-a-meeting A2\n"]


def test_sample_depends_only_on_seed(content):
    samples = [
        content.run_command("list_glossary_taps", "--sample", "5", "--seed", seed)
        for seed in ("1", "1", "2")
    ]

    assert samples[0] == samples[1] != samples[2]
