"""The API's side of scoring: queue the task and wait for its result."""

from uuid import UUID

from rest_framework.exceptions import NotFound

from config.database import release_database_connection
from config.errors import ConflictError, ServiceUnavailableError
from config.redis import build_redis_key, get_redis_client
from content.models import SpeechTarget
from speech.models import Attempt, Recording
from speech.tasks import SCORING_QUEUE, build_completion_key, score_attempt

SCORING_TIMEOUT_SECONDS = 10
REQUEUE_SECONDS = 30
MAX_AWAITED_QUEUE_LENGTH = 30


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
    release_database_connection()
    redis_client = get_redis_client()
    _queue_once(attempt)
    # Behind a long queue the wait would time out anyway, while holding a request slot.
    if redis_client.llen(build_redis_key(SCORING_QUEUE)) <= MAX_AWAITED_QUEUE_LENGTH:
        # Moving the element onto its own list leaves it there for every other waiting request.
        key = build_completion_key(attempt.id)
        redis_client.blmove(key, key, SCORING_TIMEOUT_SECONDS)
        attempt.refresh_from_db()
    if not attempt.outcome:
        raise ServiceUnavailableError("Scoring has not finished yet.", code="scoring_pending")


def _queue_once(attempt: Attempt) -> None:
    """A retry queues the task again only after REQUEUE_SECONDS, in case its worker died."""
    key = build_redis_key("attempt-queued", attempt.id)
    if not get_redis_client().exists(key):
        score_attempt.delay(str(attempt.id))
        get_redis_client().set(key, 1, ex=REQUEUE_SECONDS)
