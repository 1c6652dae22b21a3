import uuid
from datetime import timedelta
from unittest.mock import ANY, Mock

import numpy as np
import pytest
import time_machine
from celery.contrib.testing.worker import start_worker

from accounts.tests.factories import create_client, create_user, get_error_code
from config.celery import app
from content.models import SpeechTarget
from content.tests.factories import create_speech_target
from speech import attempts, tasks
from speech.models import Attempt
from speech.services import delete_user_recordings
from speech.tests.factories import (
    create_audio_key,
    create_tone,
    encode_audio,
    synthesize_speech,
    upload_recording,
)

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def target():
    return create_speech_target("target-1", answers=["Please send it."])


@pytest.fixture
def inline_worker(monkeypatch):
    monkeypatch.setattr(tasks.score_attempt, "delay", tasks.score_attempt)


@pytest.fixture
def stopped_worker(monkeypatch):
    monkeypatch.setattr(tasks.score_attempt, "delay", Mock())
    monkeypatch.setattr(attempts, "SCORING_TIMEOUT_SECONDS", 0.05)


@pytest.fixture
def fixed_scorer(settings):
    settings.SPEECH_SCORER = "speech.tests.fakes.FixedConfidenceScorer"


def post_attempt(client, audio_key, ref_id="target-1", ref_type="step"):
    return client.post("/attempts", {"audioKey": audio_key, "refType": ref_type, "refId": ref_id})


@pytest.mark.django_db(transaction=True)
def test_celery_worker_scores_speech_with_production_scorer(api_client):
    audio_key = create_audio_key(api_client, encode_audio(synthesize_speech("Please send it.")))
    tasks.load_scorer("speech.scoring.scorer.NeuralScorer")

    with start_worker(app, pool="threads", queues=["scoring"], perform_ping_check=False):
        reply = post_attempt(api_client, audio_key).json()

    assert [word["word"] for word in reply["words"]] == ["Please", "send", "it."]
    assert min(word["confidence"] for word in reply["words"]) >= 0.85


def test_silent_recording_has_no_words(api_client, inline_worker):
    audio_key = create_audio_key(api_client, encode_audio(np.zeros(48_000, np.float32)))

    reply = post_attempt(api_client, audio_key).json()

    assert reply == {"id": ANY, "outcome": "silent", "matchedText": None, "words": []}


def test_reply_holds_scorer_confidences(api_client, inline_worker, fixed_scorer):
    reply = post_attempt(api_client, create_audio_key(api_client)).json()

    assert [word["confidence"] for word in reply["words"]] == [0.9, 0.7, 0.3]


def test_reply_word_has_phonemes_and_reference_audio(api_client, inline_worker, fixed_scorer):
    word = post_attempt(api_client, create_audio_key(api_client)).json()["words"][0]

    assert word["phonemes"] == [{"phoneme": "TH", "ipa": "θ", "confidence": 0.9}]
    assert word["audioUrl"].startswith("/media/")


def test_retry_after_lost_reply_returns_same_attempt(api_client, inline_worker, fixed_scorer):
    audio_key = create_audio_key(api_client)

    replies = [post_attempt(api_client, audio_key).json() for _ in range(2)]

    assert replies[0] == replies[1]
    assert Attempt.objects.count() == 1


def test_unscored_attempt_answers_503(api_client, stopped_worker):
    response = post_attempt(api_client, create_audio_key(api_client))

    assert (response.status_code, get_error_code(response)) == (503, "scoring_pending")


def test_retry_does_not_queue_waiting_attempt_again(api_client, stopped_worker):
    audio_key = create_audio_key(api_client)

    post_attempt(api_client, audio_key)
    post_attempt(api_client, audio_key)

    assert tasks.score_attempt.delay.call_count == 1


def test_full_queue_refuses_attempt_without_queueing_it(api_client, stopped_worker, settings):
    audio_key = create_audio_key(api_client)
    settings.MAX_SCORING_QUEUE_LENGTH = 0

    response = post_attempt(api_client, audio_key)

    assert (response.status_code, get_error_code(response)) == (503, "overloaded")
    tasks.score_attempt.delay.assert_not_called()


def test_refused_attempt_is_scored_on_retry(api_client, inline_worker, fixed_scorer, settings):
    audio_key = create_audio_key(api_client)
    settings.MAX_SCORING_QUEUE_LENGTH = 0
    post_attempt(api_client, audio_key)
    settings.MAX_SCORING_QUEUE_LENGTH = 1

    assert post_attempt(api_client, audio_key).json()["outcome"] == "scored"


def test_full_queue_refuses_upload(api_client, settings):
    settings.MAX_SCORING_QUEUE_LENGTH = 1
    tasks.score_attempt.delay(str(uuid.uuid4()))

    response = upload_recording(api_client)

    assert (response.status_code, get_error_code(response)) == (503, "overloaded")


def test_refused_upload_does_not_count_toward_the_hourly_limit(api_client, settings):
    settings.HOURLY_REQUEST_LIMITS = {"recording": 1}
    settings.MAX_SCORING_QUEUE_LENGTH = 0
    upload_recording(api_client)
    settings.MAX_SCORING_QUEUE_LENGTH = 1

    assert upload_recording(api_client).status_code == 200


def test_uploaded_recording_is_queued_past_the_upload_limit(api_client, settings, monkeypatch):
    monkeypatch.setattr(attempts, "SCORING_TIMEOUT_SECONDS", 0.05)
    settings.MAX_SCORING_QUEUE_LENGTH = 1
    audio_key = create_audio_key(api_client)
    tasks.score_attempt.delay(str(uuid.uuid4()))

    assert get_error_code(post_attempt(api_client, audio_key)) == "scoring_pending"


def test_long_recording_without_a_declared_duration_answers_400(api_client, inline_worker):
    data = encode_audio(create_tone(32), "webm", "libopus", container_options={"live": "1"})

    response = post_attempt(api_client, create_audio_key(api_client, data))

    assert (response.status_code, get_error_code(response)) == (400, "invalid_audio")


def test_retry_returns_score_that_finished_late(api_client, stopped_worker, fixed_scorer):
    audio_key = create_audio_key(api_client)
    post_attempt(api_client, audio_key)
    tasks.score_attempt(str(Attempt.objects.get().id))

    assert post_attempt(api_client, audio_key).json()["outcome"] == "scored"


@pytest.mark.parametrize(("delay_seconds", "update_count"), [(1, 0), (4, 1)])
def test_only_late_score_notifies_sockets(
    api_client, stopped_worker, fixed_scorer, monkeypatch, delay_seconds, update_count
):
    post_attempt(api_client, create_audio_key(api_client))
    attempt = Attempt.objects.get()
    monkeypatch.setattr(tasks, "notify_user", notify_user := Mock())

    with time_machine.travel(attempt.created_at + timedelta(seconds=delay_seconds), tick=False):
        tasks.score_attempt(str(attempt.id))

    assert notify_user.call_count == update_count


def test_learner_cannot_score_recording_of_another(api_client):
    response = post_attempt(create_client(create_user()), create_audio_key(api_client))

    assert (response.status_code, get_error_code(response)) == (404, "recording_not_found")


@pytest.mark.parametrize(("ref_id", "ref_type"), [("unknown", "step"), ("target-1", "turn")])
def test_unknown_target_answers_404(api_client, ref_id, ref_type):
    response = post_attempt(api_client, create_audio_key(api_client), ref_id, ref_type)

    assert (response.status_code, get_error_code(response)) == (404, "target_not_found")


def test_unpublished_target_stays_scoreable(api_client, inline_worker, fixed_scorer):
    SpeechTarget.objects.update(is_published=False)

    reply = post_attempt(api_client, create_audio_key(api_client)).json()

    assert reply["matchedText"] == "Please send it."


def test_recording_cannot_be_reused_for_another_target(api_client, inline_worker, fixed_scorer):
    create_speech_target("target-2")
    audio_key = create_audio_key(api_client)
    post_attempt(api_client, audio_key)

    response = post_attempt(api_client, audio_key, "target-2")

    assert (response.status_code, get_error_code(response)) == (409, "recording_already_used")


def test_attempt_outlives_its_recording(api_client, user, inline_worker, fixed_scorer):
    post_attempt(api_client, create_audio_key(api_client))

    delete_user_recordings(user_id=user.id)

    assert Attempt.objects.get().outcome == "scored"
