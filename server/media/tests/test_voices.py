import parselmouth
import pytest
from django.core.exceptions import ImproperlyConfigured

from media.checks import check_voice_settings
from media.errors import RenderError
from media.rendering import render_speech
from media.services import describe_audio
from media.voices import create_synthesizer
from media.voices.interface import SAMPLE_RATE
from media.voices.intonation import is_yes_no_question
from media.voices.signal import measure_final_pitch_change, measure_speech_level

SENTENCE = "I work in the sales team."


def speak(text, speed="normal", spoken_text=None):
    return render_speech(describe_audio(text, "maya", speed, spoken_text))


def join_phonemes(speech):
    return " ".join(phoneme for phoneme, _ in speech.timings if phoneme != "pau")


def measure_median_pitch(speech):
    pitch = parselmouth.Sound(speech.samples, sampling_frequency=SAMPLE_RATE).to_pitch()
    return parselmouth.praat.call(pitch, "Get quantile", 0, 0, 0.5, "Hertz")


def test_engine_reports_phonemes(voice):
    assert join_phonemes(speak("Meet me.")) == "m iy t m iy"


def test_timings_cover_several_sentences(voice):
    speech = speak("Are you new? I am Maya. Welcome.", "slow")

    assert speech.timings[-1].end_seconds == pytest.approx(speech.duration_seconds, abs=0.05)


def test_slow_speech_has_seven_tenths_of_the_tempo(voice):
    ratio = speak(SENTENCE).duration_seconds / speak(SENTENCE, "slow").duration_seconds

    assert ratio == pytest.approx(0.7, abs=0.04)


def test_slow_speech_keeps_the_pitch(voice):
    slow_pitch = measure_median_pitch(speak(SENTENCE, "slow"))

    assert slow_pitch == pytest.approx(measure_median_pitch(speak(SENTENCE)), rel=0.06)


def test_voices_have_the_same_level(voice):
    assert measure_speech_level(speak(SENTENCE).samples) == pytest.approx(-19, abs=0.5)


def test_yes_no_question_ends_with_rising_pitch(voice):
    assert measure_final_pitch_change(speak("Are you free on Monday?").samples) > 2


def test_statement_does_not_end_with_rising_pitch(voice):
    assert measure_final_pitch_change(speak("You are free on Monday.").samples) < 1


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Are you new here?", True),
        ("Excuse me, is this seat free?", True),
        ("When you finish, can you call me?", True),
        ("What a day! Do you know where it is?", True),
        ("And you?", True),
        ("How are you, Maya?", False),
        ("So what's your role?", False),
        ("Do you want tea or coffee?", False),
        ("Have a seat.", False),
    ],
)
def test_detects_yes_no_question(text, expected):
    assert is_yes_no_question(text) is expected


def test_text_is_normalized_before_synthesis():
    assert join_phonemes(speak("€5")) == join_phonemes(speak("five euros"))


def test_spoken_text_replaces_displayed_text():
    assert join_phonemes(speak("read", spoken_text="red")) == "r eh d"


@pytest.mark.parametrize(
    "template",
    [
        'hi"))) (fclose (fopen "{path}" "w")) (list (list (list "meet me',
        'hi\\"))) (fclose (fopen "{path}" "w")) ; meet me',
        "hi'; touch {path}; $(touch {path}) meet me",
        "-o {path} meet me",
    ],
)
def test_code_in_text_is_spoken_and_not_executed(voice, tmp_path, template):
    marker_path = tmp_path / "marker"

    speech = create_synthesizer(voice).synthesize(template.format(path=marker_path))

    assert not marker_path.exists()
    assert join_phonemes(speech).endswith("m iy t m iy")


def test_text_without_words_is_rejected():
    with pytest.raises(RenderError, match="contains no words"):
        speak("...")


@pytest.mark.parametrize("unknown_voice", ["flite:nobody", "festival:nobody"])
def test_unknown_voice_is_not_replaced_by_a_default(unknown_voice):
    with pytest.raises(RenderError, match="nobody"):
        create_synthesizer(unknown_voice).synthesize("Hello.")


def test_missing_engine_is_named(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(RenderError, match="festival is not installed"):
        create_synthesizer("festival:cmu_us_slt_arctic_hts").synthesize("Hello.")


@pytest.mark.parametrize("malformed_voice", ["espeak:en", "flite", "festival:a) (quit"])
def test_malformed_voice_is_rejected(malformed_voice):
    with pytest.raises(ImproperlyConfigured, match="must be flite:NAME or festival:NAME"):
        create_synthesizer(malformed_voice)


def test_system_check_reports_malformed_voice(settings):
    settings.CHARACTER_VOICES = {"maya": "slt"}

    assert [error.id for error in check_voice_settings()] == ["media.E001"]
