import json

import pytest

from content.source.fields import load_icon_names
from content.tests.sources import MISSION_PATH

CONCEPT = f"{MISSION_PATH}: lessons[0].concepts[0]"


def set_field(data, field_path, value):
    """Set a dotted path, or delete it if `value` is None."""
    *parents, name = [int(key) if key.isdigit() else key for key in field_path.split(".")]
    for key in parents:
        data = data[key]
    if value is None:
        del data[name]
    else:
        data[name] = value


def test_fixture_content_is_valid(content):
    assert content.list_errors() == []


@pytest.mark.parametrize(
    ("field_path", "value", "expected"),
    [
        ("meaning.th", None, "meaning.th: Field required"),
        ("meanings", "x", "meanings: Extra inputs are not permitted"),
        ("meaning.ja", "imi", "meaning.ja: ja text has no character of its script"),
        ("meaning.es", "意味", "meaning.es: es text has '意', from another script"),
        ("meaning.pt", "Use this when you are at the office", "meaning.pt: pt text is English"),
        ("meaning.vi", "rat vui duoc gap ban hom nay", "meaning.vi: vi text has no Vietnamese"),
        (
            "example.translation.id",
            "Good morning, Maya. Nice to meet you.",
            "example.translation.id: equals the English text",
        ),
        ("text", "nice to + verb", "say: is required"),
        ("example.text", "It is nice to meet you.", "example.text: must have a <marked> span"),
        ("example.text", "It is <nice to meet you.", "example.text: has an empty, nested or"),
        ("react.question", "Hi there!", "react.question: has 2 words; expected 4 to 12"),
        ("react.replies.0", "Nice to meet you, Zxqv.", "react.replies[0]: has no pronunciation"),
        ("react.replies.1", None, "react.replies: List should have at least 2 items"),
        ("use.hint", None, "use.hint: is required"),
        ("use.hint.es", "Diga: Hello Laura, nice to meet you", "use.hint.es: contains the whole"),
        ("use.prompt", None, "use.prompt: is required in a choice challenge"),
        ("use.gap", "Nice <to> see you.", "use: must have exactly one of choice, gap and order"),
        ("use.distractors.1", None, "use.distractors: has 1 items; expected 2 or 3"),
        ("reviews.0.distractors.0", "To meet", "reviews[0].distractors[0]: 'To meet' equals"),
        ("reviews.0.gap", "<Nice> to <meet> you.", "reviews[0].gap: must have exactly one"),
        ("reviews.1.order", "Nice to / meet you, too.", "reviews[1].order: has 2 tiles"),
        ("reviews.1.accepted", ["Too nice to meet you."], "reviews[1].accepted[0]: 'Too nice"),
        ("reviews.1.accepted", ["Nice to meet."], "reviews[1].accepted[0]: 'Nice to meet.'"),
    ],
)
def test_concept_error_names_file_and_field(content, field_path, value, expected):
    with content.edit_concept() as concept:
        set_field(concept, field_path, value)

    [error] = content.list_errors()

    assert error.startswith(f"{CONCEPT}.{expected}")


@pytest.mark.parametrize(
    ("field_path", "value", "expected"),
    [
        ("lessons.2", None, "lessons: List should have at least 3 items"),
        ("roleplay.0.concepts", ["handshake"], "roleplay[0].concepts: unknown concept id"),
        ("spoken", {"Goodbye.": "Bye."}, "spoken: key 'Goodbye.' is not a sentence"),
        ("pronunciations", {"Linh": "L XX1 N"}, "pronunciations.Linh: 'XX1' is not an ARPAbet"),
    ],
)
def test_mission_error_names_file_and_field(content, field_path, value, expected):
    with content.edit(MISSION_PATH) as mission:
        set_field(mission, field_path, value)

    [error] = content.list_errors()

    assert error.startswith(f"{MISSION_PATH}: {expected}")


def test_listed_pronunciation_covers_unknown_word(content):
    with content.edit(MISSION_PATH) as mission:
        mission["roleplay"][0]["text"] = "Good morning! Are you Zxqv Chen?"
        mission["pronunciations"] = {"Zxqv": "Z IH1 K"}

    assert content.list_errors() == []


def test_roleplay_must_use_two_thirds_of_concepts(content):
    with content.edit(MISSION_PATH) as mission:
        for turn in mission["roleplay"]:
            turn["concepts"] = ["call-me"]

    assert content.list_errors() == [
        f"{MISSION_PATH}: roleplay: uses 1 of 12 concepts; expected at least two thirds"
    ]


def test_challenge_types_must_be_mixed(content):
    with content.edit(MISSION_PATH) as mission:
        for concept in (concept for lesson in mission["lessons"] for concept in lesson["concepts"]):
            for challenge in (concept["use"], *concept["reviews"]):
                if "gap" in challenge:
                    challenge.update(choice=challenge.pop("gap"), prompt="Answer politely.")

    assert content.list_errors() == [
        f"{MISSION_PATH}: lessons: 0 of 36 challenges are gap; expected at least a quarter"
    ]


def test_repeated_sentence_is_reported_at_both_fields(content):
    with content.edit(MISSION_PATH) as mission:
        mission["roleplay"][1]["text"] = "You can call me Dan!"

    fields = [error.split(": ")[1] for error in content.list_errors()]

    assert fields == ["lessons[0].concepts[1].example.text", "roleplay[1].text"]


def test_concept_is_taught_once_across_missions(content):
    content.write("missions/meeting-your-team.yaml", content.read(MISSION_PATH))

    assert (
        f"{CONCEPT}.id: concept id 'nice-to-meet-you' is also in "
        "missions/meeting-your-team.yaml: lessons[0].concepts[0].id"
    ) in content.list_errors()


def test_unknown_icon_is_rejected(content, settings, tmp_path):
    settings.ICON_GLYPH_MAP = tmp_path / "glyphs.json"
    settings.ICON_GLYPH_MAP.write_text('{"school": 1}')

    assert f"{MISSION_PATH}: icon: 'waving-hand' is not a MaterialIcons name" in (
        content.list_errors()
    )


def test_icons_are_unchecked_without_glyph_map(tmp_path):
    assert load_icon_names(tmp_path / "absent.json") is None


def test_unlisted_mission_is_rejected(content):
    with content.edit("courses.yaml") as courses:
        courses[0]["units"][0]["missions"].remove("introducing-yourself")

    assert content.list_errors() == [f"{MISSION_PATH}: is not listed in courses.yaml"]


def test_badge_needs_one_rule(content):
    with content.edit("badges.yaml") as badges:
        del badges[0]["threshold"]

    assert content.list_errors() == [
        "badges.yaml: [0]: must have either metric and threshold, or mission"
    ]


def test_tip_example_must_contain_phoneme(content):
    with content.edit("tips.yaml") as tips:
        tips["TH"]["example_word"] = "this"

    assert content.list_errors() == ["tips.yaml: TH.example_word: 'this' lacks the phoneme TH"]


def test_paths_hide_errors_of_other_files(content):
    content.write("tips.yaml", "[")

    assert content.list_errors(f"content/{MISSION_PATH}") == []


def test_directory_path_selects_its_files(content):
    content.write("missions/meeting-your-team.yaml", "[")

    assert len(content.list_errors("missions")) == 1


def test_require_complete_reports_mission_without_file(content):
    errors = content.list_errors("--require-complete")

    assert "courses.yaml: meeting-your-team: has no valid file in missions/" in errors


def test_require_complete_reports_totals(content):
    errors = content.list_errors("--require-complete")

    assert "missions: has 3 lessons; expected at least 179" in errors


def test_json_prints_counts(content):
    content.cover_reads()

    assert json.loads(content.run_command("validate_content", "--json")) == {
        "mission_count": 1,
        "lesson_count": 3,
        "concept_count": 12,
        "challenge_count": 60,
        "roleplay_count": 1,
        "read_count": 1,
        "template_count": 1,
        "badge_count": 2,
        "glossary_coverage": 1.0,
    }
