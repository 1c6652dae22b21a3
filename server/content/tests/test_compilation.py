from collections import Counter

import pytest
from hypothesis import given
from hypothesis import strategies as st

from content.compilation.shuffling import shuffle_items, shuffle_tiles
from content.compilation.tiles import TileFormatter
from content.tests.sources import MISSION_PATH
from media.services import describe_audio, get_media_url

WORDS = st.lists(
    st.sampled_from(["I", "can", "join", "the", "call", "now"]), min_size=1, max_size=8
)


def export_concept(content, index=0):
    return content.export()["lessons"][0]["concepts"][index]


def test_concept_has_five_steps_in_order(content):
    steps = export_concept(content)["steps"]

    assert [step["type"] for step in steps] == ["meet", "hear", "use", "react", "own"]


def test_hear_step_highlights_concept(content):
    hear_step = export_concept(content, 1)["steps"][1]

    assert hear_step["prompt"] == "You can call me Dan."
    assert hear_step["highlights"] == [{"start": 8, "end": 15}]


def test_gap_challenge_splits_sentence(content):
    challenge = export_concept(content, 1)["steps"][2]["challenge"]

    assert (challenge["textBefore"], challenge["answers"], challenge["textAfter"]) == (
        "My name is Benjamin, but please ",
        ["call me"],
        " Ben.",
    )


def test_order_challenge_has_tiles_and_distractors(content):
    challenge = export_concept(content, 1)["reviews"][0]

    assert sorted(challenge["options"]) == ["Robert", "call", "can", "me", "say", "you"]


def test_react_replies_use_other_voice(content):
    reply = export_concept(content)["steps"][3]["answers"][0]

    assert reply["audioUrl"] == get_media_url(
        describe_audio("Nice to meet you, Daniel.", "maya", "normal")
    )


def test_own_step_lists_example_first(content):
    answers = export_concept(content, 1)["steps"][4]["answers"]

    assert [answer["text"] for answer in answers] == [
        "You can call me Dan.",
        "Please call me Dan.",
        "Just call me Dan.",
    ]


def test_spoken_override_reaches_audio(content):
    with content.edit(MISSION_PATH) as mission:
        mission["spoken"] = {"You can call me Dan.": "You can call me Dann."}

    assert export_concept(content, 1)["steps"][1]["slowAudioUrl"] == get_media_url(
        describe_audio("You can call me Dan.", "daniel", "slow", "You can call me Dann.")
    )


def test_word_concept_has_ipa(content):
    assert export_concept(content, 1)["ipa"] == "kɔl mi"


def test_grammar_concept_has_no_ipa(content):
    assert export_concept(content, 3)["ipa"] is None


def test_only_step_with_changed_target_gets_new_id(content):
    previous_ids = {step["id"] for step in export_concept(content)["steps"]}
    with content.edit_concept() as concept:
        concept["react"]["replies"][0] = "<Nice to meet you> as well, Daniel."

    steps = export_concept(content)["steps"]

    assert [step["type"] for step in steps if step["id"] not in previous_ids] == ["react"]


def test_mission_omits_template_without_file(content):
    with content.edit(MISSION_PATH) as mission:
        mission["template"] = "welcome-email"

    assert content.export()["courses"][0]["units"][0]["missions"][0]["templateId"] is None


def test_shuffle_depends_only_on_seed():
    assert shuffle_items(["a", "b", "c", "d"], "seed") == ["a", "d", "b", "c"]


def test_right_option_takes_every_position_evenly():
    positions = Counter(
        shuffle_items(["right", "b", "c"], str(seed)).index("right") for seed in range(900)
    )

    assert min(positions[index] for index in range(3)) > 250


@given(tiles=WORDS, seed=st.text())
def test_shuffle_keeps_every_tile(tiles, seed):
    shuffled = shuffle_tiles(tiles, ["joins"], [" ".join(tiles)], seed)

    assert sorted(shuffled) == sorted([*tiles, "joins"])


@given(tiles=WORDS, seed=st.text())
def test_tiles_never_start_in_right_order(tiles, seed):
    shuffled = shuffle_tiles(tiles, ["joins"], [" ".join(tiles)], seed)

    assert shuffled[: len(tiles)] != tiles


@given(seed=st.text())
def test_tiles_never_spell_accepted_order(seed):
    answers = ["We meet today.", "Today we meet."]

    assert shuffle_tiles(["we", "meet", "today"], [], answers, seed) != ["today", "we", "meet"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Could you help?", "could you help"),
        ("Maya is here.", "Maya is here"),
        ("I'm late, sorry!", "I'm late sorry"),
        ("Thanks. See you at 9 a.m.", "thanks see you at 9 a.m."),
        ("Mr. King needs HR.", "Mr. King needs HR"),
        ("Dear {manager},", "dear {manager}"),
    ],
)
def test_tiles_lose_positional_capitals_and_punctuation(text, expected):
    formatter = TileFormatter(["Please ask Maya.", 'She said, "Could we meet?"'])

    assert formatter.format_tiles(text.split()) == expected.split()
