from dataclasses import dataclass
from typing import Any

from django.db import transaction
from django.utils import timezone

from accounts.locking import lock_user
from accounts.models import User
from accounts.updates import notify_user
from progress.events import Event, Rejection, parse_events
from progress.local_time import truncate_to_milliseconds
from progress.merging.activity import count_recordings, merge_active_days
from progress.merging.course import merge_lessons, merge_roleplays
from progress.merging.knowledge import merge_knowledge
from progress.merging.library import merge_drafts, merge_notebook, merge_reads
from progress.merging.profile import merge_profile
from progress.models import AppliedEvent
from progress.rewards import Rewards, grant_rewards
from progress.snapshot import get_gamification, get_profile, load_snapshot
from progress.state import build_state


@dataclass(frozen=True)
class SyncResult:
    accepted_ids: list[str]
    rejected: list[Rejection]
    rewards: Rewards
    state: dict[str, Any]


@transaction.atomic
def sync_events(
    *, user: User, raw_events: list[dict[str, Any]], origin_digest: str = ""
) -> SyncResult:
    """Apply the events that are valid and new. `origin_digest` identifies the sending device."""
    lock_user(user)
    now = truncate_to_milliseconds(timezone.now())
    valid_events, rejections = parse_events(raw_events, now)
    events = _claim_new_events(user, valid_events)
    profile, gamification = get_profile(user), get_gamification(user)

    if events:
        merge_profile(profile, events)
        merge_lessons(user, events)
        merge_roleplays(user, events)
        merge_knowledge(user, events)
        merge_reads(user, events)
        merge_notebook(user, events)
        merge_drafts(user, events)
        merge_active_days(user, gamification, events)
        count_recordings(gamification, events)
        notify_user(user_id=user.id, update_type="stateChanged", origin_digest=origin_digest)

    snapshot = load_snapshot(user, profile, gamification)
    rewards = grant_rewards(user, snapshot, now) if events else Rewards()
    return SyncResult(
        accepted_ids=[str(event.id) for event in valid_events],
        rejected=rejections,
        rewards=rewards,
        state=build_state(user, snapshot, now),
    )


def _claim_new_events(user: User, events: list[Event]) -> list[Event]:
    """Record the ids of the events that were never applied, and return those events."""
    events_by_id = {event.id: event for event in events}
    applied_events = AppliedEvent.objects.filter(user=user, event_id__in=list(events_by_id))
    for event_id in applied_events.values_list("event_id", flat=True):
        del events_by_id[event_id]
    AppliedEvent.objects.bulk_create(
        AppliedEvent(user=user, event_id=event_id) for event_id in events_by_id
    )
    return list(events_by_id.values())
