import json

import pytest
from django.core.management import CommandError, call_command

from speech.tests.factories import encode_audio, synthesize_speech


def score_labels(directory, labels):
    (directory / "labels.jsonl").write_text(labels)
    call_command("score_corpus", directory, output=directory / "scores.jsonl")
    return [json.loads(line) for line in (directory / "scores.jsonl").read_text().splitlines()]


def test_output_has_words_as_attempts_returns_them(tmp_path):
    (tmp_path / "a.wav").write_bytes(encode_audio(synthesize_speech("Good morning.")))

    [row] = score_labels(tmp_path, '{"audio": "a.wav", "text": "GOOD MORNING"}\n')

    assert row["audio"] == "a.wav"
    assert [word["word"] for word in row["words"]] == ["GOOD", "MORNING"]
    assert row["words"][0]["startMs"] < row["words"][1]["startMs"]


@pytest.mark.parametrize("line", ["{", '{"audio": "a.wav"}', '{"audio": "a.wav", "text": "Hi"}'])
def test_bad_line_is_named(tmp_path, line):
    with pytest.raises(CommandError, match=r"labels\.jsonl:1: "):
        score_labels(tmp_path, line)


def test_missing_labels_file_is_named(tmp_path):
    with pytest.raises(CommandError, match=r"labels\.jsonl"):
        call_command("score_corpus", tmp_path, output=tmp_path / "scores.jsonl")
