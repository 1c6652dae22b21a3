import gc
from dataclasses import asdict
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from celery.signals import worker_process_init
from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from accounts.updates import notify_user
from config.celery import app
from config.redis import build_redis_key, get_redis_client
from speech.models import Attempt, build_file_name
from speech.scoring.audio import AudioTooLongError, InvalidAudioError, decode_audio
from speech.scoring.results import Scorer, Target
from speech.services import get_recording_storage

SCORING_QUEUE = "scoring"
COMPLETION_TTL_SECONDS = 60
# After 3 s the phone lets the learner continue, so it needs to be told about the score.
LATE_SCORE_DELAY = timedelta(seconds=3)


def build_completion_key(attempt_id: UUID | str) -> str:
    return build_redis_key("attempt-completion", attempt_id)


@cache
def load_scorer(class_path: str) -> Scorer:
    scorer: Scorer = import_string(class_path)()
    return scorer


@worker_process_init.connect
def preload_scorer(**kwargs: object) -> None:
    """Load the scorer before the first task, so that no learner waits for it."""
    if SCORING_QUEUE in app.amqp.queues.consume_from:
        load_scorer(settings.SPEECH_SCORER)
        # Scanning the scorer's objects would make each full collection a pause.
        gc.freeze()


@app.task
def score_attempt(attempt_id: str) -> None:
    """Score a pending attempt, then wake the requests that wait for it."""
    pending = Attempt.objects.filter(id=attempt_id, outcome="")
    if attempt := pending.select_related("target").first():
        pending.update(**_compute_result(attempt))
        if timezone.now() - attempt.created_at >= LATE_SCORE_DELAY:
            notify_user(user_id=attempt.user_id, update_type="attemptScored")

    key = build_completion_key(attempt_id)
    pipeline = get_redis_client().pipeline()
    pipeline.rpush(key, 1)
    pipeline.expire(key, COMPLETION_TTL_SECONDS)
    pipeline.execute()


def _compute_result(attempt: Attempt) -> dict[str, Any]:
    """Return the values of the attempt's result fields."""
    with get_recording_storage().open(build_file_name(attempt.user_id, attempt.audio_key)) as file:
        data = file.read()
    try:
        samples = decode_audio(data)
    except (InvalidAudioError, AudioTooLongError):
        return {"outcome": Attempt.INVALID_AUDIO}
    row = attempt.target
    target = Target(row.answers, row.pronunciations, row.strict_form)
    return asdict(load_scorer(settings.SPEECH_SCORER).score_samples(samples, target))
