"""The API's side of scoring: queue the task and wait for its result."""

from uuid import UUID

from django.conf import settings
from rest_framework.exceptions import NotFound

from config.compiled_query import CompiledQuery, build_parameter
from config.database import release_database_connection
from config.errors import BadRequestError, ConflictError, ServiceUnavailableError
from config.redis import build_redis_key, get_redis_client
from content.models import SpeechTarget
from speech.models import Attempt, Recording
from speech.tasks import SCORING_QUEUE, build_completion_key, score_attempt

SCORING_TIMEOUT_SECONDS = 10
REQUEUE_SECONDS = 30

OWN_RECORDING = CompiledQuery(
    Recording.objects.filter(
        user=build_parameter("user_id"), audio_key=build_parameter("audio_key")
    ).values_list("audio_key")
)
TARGET = CompiledQuery(
    SpeechTarget.objects.filter(
        id=build_parameter("ref_id"), ref_type=build_parameter("ref_type")
    ).values_list("id")
)
ATTEMPT = CompiledQuery(Attempt.objects.filter(audio_key=build_parameter("audio_key")))


def check_scoring_capacity(*, is_uploaded: bool) -> None:
    """Raise the 503 `overloaded` while the queue is full. The phone keeps the recording.

    A bounded queue lets the workers spend their time on requests that still wait for a reply. The
    limit is doubled for an uploaded recording, so that refusals come before the upload's cost.
    """
    max_length = settings.MAX_SCORING_QUEUE_LENGTH * (2 if is_uploaded else 1)
    if get_redis_client().llen(build_redis_key(SCORING_QUEUE)) >= max_length:
        raise ServiceUnavailableError("The scoring queue is full. Retry later.", code="overloaded")


def submit_attempt(*, user_id: UUID, audio_key: UUID, ref_type: str, ref_id: str) -> Attempt:
    """Return the scored attempt. Repeating the call for one `audio_key` creates no second one."""
    if not OWN_RECORDING.fetch_rows(user_id=user_id, audio_key=audio_key):
        raise NotFound("audioKey names no recording of this learner.", "recording_not_found")
    if not TARGET.fetch_rows(ref_id=ref_id, ref_type=ref_type):
        raise NotFound("refType and refId name no spoken step or turn.", "target_not_found")
    new_attempt = Attempt(user_id=user_id, audio_key=audio_key, target_id=ref_id)
    Attempt.objects.bulk_create([new_attempt], ignore_conflicts=True)
    attempt = _get_attempt(audio_key)
    if attempt.target_id != ref_id:
        raise ConflictError("audioKey belongs to another refId.", code="recording_already_used")
    if not attempt.outcome:
        _wait_for_score(attempt)
        attempt = _get_attempt(audio_key)
    if not attempt.outcome:
        raise ServiceUnavailableError("Scoring has not finished yet.", code="scoring_pending")
    if attempt.outcome == Attempt.INVALID_AUDIO:
        raise BadRequestError("The recording is corrupt or too long.", code="invalid_audio")
    return attempt


def _get_attempt(audio_key: UUID) -> Attempt:
    attempt = ATTEMPT.fetch_instance(audio_key=audio_key)
    assert attempt is not None
    return attempt


def _wait_for_score(attempt: Attempt) -> None:
    release_database_connection()
    _queue_once(attempt)
    # Moving the element onto its own list leaves it there for every other waiting request.
    key = build_completion_key(attempt.id)
    get_redis_client().blmove(key, key, SCORING_TIMEOUT_SECONDS)


def _queue_once(attempt: Attempt) -> None:
    """A retry queues the task again only after REQUEUE_SECONDS, in case its worker died."""
    key = build_redis_key("attempt-queued", attempt.id)
    if not get_redis_client().exists(key):
        check_scoring_capacity(is_uploaded=True)
        score_attempt.delay(str(attempt.id))
        get_redis_client().set(key, 1, ex=REQUEUE_SECONDS)
