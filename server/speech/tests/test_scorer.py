"""The production scorer on synthesized speech."""

import numpy as np
import pytest

from speech.scoring.audio import SAMPLE_RATE, decode_audio
from speech.scoring.results import Target
from speech.scoring.scorer import NeuralScorer
from speech.tests.factories import create_tone, encode_audio, synthesize_speech

REFERENCE_SENTENCES = [
    "Can we move the meeting?",
    "Please send the file before lunch.",
    "I work in the sales department.",
    "Nice to meet you.",
    "Could you repeat that, please?",
    "The deadline is next Thursday.",
    "I will follow up with the client.",
    "She is in charge of the budget.",
    "Thank you for your patience.",
    "Let me check my calendar.",
    "Our revenue grew last quarter.",
    "I am calling to confirm the appointment.",
    "Would you mind sharing your screen?",
    "The printer is out of paper again.",
    "We should hire another engineer.",
]


@pytest.fixture(scope="module")
def scorer():
    return NeuralScorer()


@pytest.fixture
def score_speech(scorer):
    def score(spoken_text, *answers, voice="rms", **options):
        return scorer.score_samples(
            synthesize_speech(spoken_text, voice), Target(answers, **options)
        )

    return score


def list_red_words(result):
    return [word.word for word in result.words if word.confidence < 0.6]


def list_green_words(result):
    return [word.word for word in result.words if word.confidence >= 0.85]


def find_word(result, text):
    return next(word for word in result.words if word.word == text)


def compute_turn_score(result):
    non_red_count = len(result.words) - len(list_red_words(result))
    return 50 * (non_red_count + len(list_green_words(result))) / len(result.words)


def add_white_noise(samples, snr_decibels):
    noise = np.random.default_rng(0).standard_normal(len(samples), np.float32)
    return samples + noise * samples.std() * 10 ** (-snr_decibels / 20)


@pytest.mark.parametrize("voice", ["rms", "slt"])
@pytest.mark.parametrize("text", REFERENCE_SENTENCES)
def test_reference_clip_passes_without_red_word(score_speech, text, voice):
    result = score_speech(text, text, voice=voice)

    assert list_red_words(result) == []
    assert compute_turn_score(result) >= 60


def test_different_sentence_fails(score_speech):
    result = score_speech("I had noodles for lunch", "Can we move the meeting?")

    assert compute_turn_score(result) < 60


def test_extra_word_is_one_red_insertion(score_speech):
    result = score_speech("Please send the old file", "Please send the file")

    assert [word.word for word in result.words] == ["Please", "send", "the", "", "file"]
    assert (result.words[3].status, result.words[3].confidence) == ("inserted", 0)


def test_hesitation_is_not_an_extra_word(score_speech):
    result = score_speech("Please send, um, the file", "Please send the file")

    assert [word.word for word in result.words] == ["Please", "send", "the", "file"]


def test_missing_word_is_omitted_with_zero_confidence(score_speech):
    result = score_speech("Please send the file", "Please send the updated file")

    word = find_word(result, "updated")
    assert (word.status, word.confidence, word.start_ms) == ("omitted", 0, None)


def test_missing_negation_is_red_and_changes_meaning(score_speech):
    result = score_speech("I am ready to start", "I am not ready to start")

    assert [word.word for word in result.words if word.changes_meaning] == ["not"]
    assert list_red_words(result) == ["not"]


@pytest.mark.parametrize("voice", ["rms", "slt"])
@pytest.mark.parametrize(
    ("spoken_text", "text", "word"),
    [
        ("I sent two report", "I sent two reports", "reports"),
        ("fifty", "fifteen", "fifteen"),
        ("We need fifty chairs", "We need 15 chairs", "15"),
        ("We need one hundred fifty chairs", "We need 115 chairs", "115"),
        ("Call five five five, oh one four three", "Call 555-0142", "555-0142"),
        ("Please collect it", "Please correct it", "correct"),
    ],
)
def test_similar_word_is_not_green(score_speech, spoken_text, text, word, voice):
    assert find_word(score_speech(spoken_text, text, voice=voice), word).confidence < 0.85


@pytest.mark.parametrize(
    ("spoken_text", "text", "expected_tips"),
    [
        ("I tink so", "I think so", [None, "TH", None]),
        ("That is light", "That is right", [None, None, "R"]),
        ("I sink we can start", "I think we can start", [None, "TH", None, None, None]),
    ],
)
def test_tip_names_mispronounced_phoneme(score_speech, spoken_text, text, expected_tips):
    assert [word.tip_phoneme for word in score_speech(spoken_text, text).words] == expected_tips


@pytest.mark.parametrize(
    ("spoken_text", "text"),
    [
        ("at nine", "at 9:00"),
        ("at nine o'clock", "at 9:00"),
        ("Come at half past two", "Come at 2:30"),
        ("Come at two thirty P M", "Come at 2:30 p.m."),
        ("It costs four fifty", "It costs $4.50"),
        ("It costs four dollars and fifty cents", "It costs $4.50"),
        ("We need a hundred and twenty", "We need 120"),
        ("I joined in twenty nineteen", "I joined in 2019"),
        ("Call five five five, oh one four two", "Call 555-0142"),
        ("Call five five five, zero one four two", "Call 555-0142"),
        ("That is S, M, I, T, H", "That is S-M-I-T-H"),
        ("I will call you tomorrow", "I'll call you tomorrow"),
        ("I'll call you tomorrow", "I will call you tomorrow"),
        ("I don't know the answer", "I do not know the answer"),
        ("She will not join us", "She won't join us"),
    ],
)
def test_equivalent_reading_is_green(score_speech, spoken_text, text):
    assert list_green_words(score_speech(spoken_text, text)) == text.split()


def test_strict_form_rejects_contraction(score_speech):
    result = score_speech("I won't sign it", "I will not sign it", strict_form=True)

    assert "not" not in list_green_words(result)


def test_name_uses_content_pronunciation(score_speech):
    result = score_speech("My name is shin", "My name is Xynh", pronunciations={"Xynh": "SH IH1 N"})

    assert "Xynh" in list_green_words(result)


def test_best_aligned_answer_is_returned(score_speech):
    result = score_speech(
        "We can meet on Friday", "Let's meet on Monday.", "We can meet on Friday."
    )

    assert result.matched_text == "We can meet on Friday."


def test_word_times_follow_leading_silence(scorer):
    samples = np.pad(synthesize_speech("Good morning"), (2 * SAMPLE_RATE, SAMPLE_RATE))

    first, second = scorer.score_samples(samples, Target(["Good morning"])).words

    assert 2000 < first.start_ms < first.end_ms <= second.start_ms < second.end_ms < 3300


def test_short_sentence_in_30_second_recording_is_green(scorer):
    speech = synthesize_speech("Good morning")
    samples = add_white_noise(np.pad(speech, (0, 29 * SAMPLE_RATE)), snr_decibels=25)

    result = scorer.score_samples(samples, Target(["Good morning"]))

    assert list_green_words(result) == ["Good", "morning"]


@pytest.mark.parametrize("gain", [0.01, 8])
def test_quiet_or_clipped_speech_has_no_red_word(scorer, gain):
    text = "Let me check my calendar."
    samples = np.clip(synthesize_speech(text) * gain, -1, 1)

    assert compute_turn_score(scorer.score_samples(samples, Target([text]))) >= 90


@pytest.mark.parametrize(
    ("container_format", "codec", "rate"), [("mp4", "aac", 44_100), ("webm", "libopus", 48_000)]
)
def test_compressed_speech_is_green(scorer, container_format, codec, rate):
    text = "Thank you for your patience."
    samples = decode_audio(encode_audio(synthesize_speech(text), container_format, codec, rate))

    assert list_green_words(scorer.score_samples(samples, Target([text]))) == text.split()


@pytest.mark.parametrize("sample_count", [0, 100, 3 * SAMPLE_RATE])
def test_silence_has_no_words(scorer, sample_count):
    result = scorer.score_samples(np.zeros(sample_count, np.float32), Target(["Good morning"]))

    assert (result.outcome, result.words) == ("silent", [])


def test_hiss_behind_noise_gate_has_no_words(scorer):
    hiss = synthesize_speech("")
    samples = np.pad(0.1 * hiss / hiss.max(), SAMPLE_RATE // 2)

    result = scorer.score_samples(samples, Target(["Good morning"]))

    assert (result.outcome, result.words) == ("silent", [])


def test_engine_noise_has_no_words(scorer):
    hum = sum(create_tone(3, 45 * harmonic) / harmonic for harmonic in range(1, 20))
    samples = add_white_noise(hum * (1 + 2 * create_tone(3, 7)), snr_decibels=20)

    result = scorer.score_samples(samples, Target(["Good morning"]))

    assert (result.outcome, result.words) == ("silent", [])


def test_speech_under_loud_noise_is_refused(scorer):
    text = "Please send the file before lunch."

    result = scorer.score_samples(add_white_noise(synthesize_speech(text), 4), Target([text]))

    assert (result.outcome, result.words) == ("tooNoisy", [])


def test_speech_with_moderate_noise_passes(scorer):
    text = "Please send the file before lunch."

    result = scorer.score_samples(add_white_noise(synthesize_speech(text), 15), Target([text]))

    assert compute_turn_score(result) >= 90
