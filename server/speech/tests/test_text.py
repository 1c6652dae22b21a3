import pytest
from hypothesis import given, strategies

from speech.text import find_unknown_words, format_ipa, get_phonemes, normalize_for_speech
from speech.text.targets import parse_target


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("We sold 1,250 units.", "We sold one thousand two hundred fifty units."),
        ("Meet at 9:00.", "Meet at nine o'clock."),
        ("Is he in at 3:05 p.m.?", "Is he in at three oh five P M?"),
        ("Call by 10 a.m. today.", "Call by ten ay M today."),
        ("It costs $4.50.", "It costs four dollars and fifty cents."),
        ("There is a $50 fee.", "There is a fifty dollar fee."),
        ("We made $2.5 million.", "We made two point five million dollars."),
        ("Sales rose 12%.", "Sales rose twelve percent."),
        ("It opened in 1998.", "It opened in nineteen ninety eight."),
        ("Come on May 3.", "Come on May third."),
        ("Use the 21st floor.", "Use the twenty first floor."),
        ("Call 555-0142.", "Call five five five zero one four two."),
        ("Go to Room 305.", "Go to Room three zero five."),
        ("It takes 3-5 days.", "It takes three to five days."),
        ("That's T-R-A-N.", "That's T R ay N."),
        ("Ask IT about it.", "Ask I T about it."),
        ("Enter the PIN.", "Enter the PIN."),
        ("Q3 was good for R&D.", "Q three was good for R and D."),
        ("Dr. Lee met Mr. Kim.", "doctor Lee met mister Kim."),
        ("Write to ana@example.com.", "Write to ana at example dot com."),
        ("“I’ll call,” she said.", "I'll call, she said."),
        ("I haven't seen the email.", "I havvant seen the e-mail."),
    ],
)
def test_normalizer_spells_out_text(text, expected):
    assert normalize_for_speech(text) == expected


def test_unknown_words_are_reported_once():
    assert find_unknown_words("Ask Zorblat, then Zorblat again.") == ["zorblat"]


def test_custom_pronunciation_covers_possessive():
    assert find_unknown_words("Zorblat's desk", {"Zorblat": "Z AO1 R B L AE2 T"}) == []


def test_custom_pronunciation_is_preferred():
    assert get_phonemes("read", {"read": "R IY1 D"}) == ["R", "IY", "D"]


def test_ipa_marks_stress_at_syllable_onset():
    assert format_ipa("the appointment") == "ðə əˈpɔɪntmənt"


def test_target_keeps_displayed_words():
    words = parse_target("It won't be $15 - a follow-up, maybe.")

    assert [word.text for word in words] == [
        "It",
        "won't",
        "be",
        "$15",
        "a",
        "follow-up,",
        "maybe.",
    ]


def test_negations_and_numbers_change_meaning():
    words = parse_target("I can't send 15 or twenty-two, not today.")

    assert [word.text for word in words if word.changes_meaning] == [
        "can't",
        "15",
        "twenty-two,",
        "not",
    ]


def test_uppercase_transcript_has_no_acronyms():
    assert get_phonemes("CALL IT") == ["K", "AO", "L", "IH", "T"]


@given(strategies.text(alphabet="aAIé'’-–—.,:/$%&@#()019 \n²你", max_size=24))
def test_every_reading_of_any_text_has_phonemes(text):
    words = parse_target(text)

    assert all(word.readings and all(word.readings) for word in words)
    assert all(word.preferred_phonemes for word in words)
