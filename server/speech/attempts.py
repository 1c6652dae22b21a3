"""The API's side of scoring: queue the task and wait for its result."""

from uuid import UUID

from django.db import connection
from rest_framework.exceptions import NotFound

from config.errors import ConflictError, ServiceUnavailableError
from config.redis import get_redis_client
from content.models import SpeechTarget
from speech.models import Attempt, Recording
from speech.tasks import build_completion_key, score_attempt

SCORING_TIMEOUT_SECONDS = 10


def submit_attempt(*, user_id: UUID, audio_key: UUID, ref_type: str, ref_id: str) -> Attempt:
    """Return the scored attempt. Repeating the call for one `audio_key` creates no second one."""
    if not Recording.objects.filter(user_id=user_id, audio_key=audio_key).exists():
        raise NotFound("audioKey names no recording of this learner.", "recording_not_found")
    if not SpeechTarget.objects.filter(id=ref_id, ref_type=ref_type).exists():
        raise NotFound("refType and refId name no spoken step or turn.", "target_not_found")
    attempt, _ = Attempt.objects.get_or_create(
        audio_key=audio_key, defaults={"user_id": user_id, "target_id": ref_id}
    )
    if attempt.target_id != ref_id:
        raise ConflictError("audioKey belongs to another refId.", code="recording_already_used")
    if not attempt.outcome:
        _wait_for_score(attempt)
    return attempt


def _wait_for_score(attempt: Attempt) -> None:
    # Waiting requests would otherwise exhaust the connection pool.
    connection.close()
    # A retry queues the task again, which also recovers from a worker that died.
    score_attempt.delay(str(attempt.id))
    get_redis_client().blpop([build_completion_key(attempt.id)], SCORING_TIMEOUT_SECONDS)
    attempt.refresh_from_db()
    if not attempt.outcome:
        raise ServiceUnavailableError("Scoring has not finished yet.", code="scoring_pending")
