"""Builds the input of LearnerStateSerializer."""

from datetime import datetime, timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from accounts.locking import lock_user
from accounts.models import User
from billing.entitlements import get_entitlement
from progress import queries
from progress.limits import get_daily_usage, get_monthly_usage
from progress.local_time import get_local_date
from progress.rewards import compute_metrics, get_level
from progress.rules import RULES
from progress.snapshot import Snapshot, get_gamification, get_profile, load_badges, load_snapshot
from progress.streaks import get_streak_expiry

ACTIVITY_DAY_COUNT = 14


@transaction.atomic
def get_state(user: User) -> dict[str, Any]:
    # The lock keeps a concurrent sync from committing between two of the reads.
    lock_user(user)
    snapshot = load_snapshot(user, get_profile(user), get_gamification(user))
    return build_state(user, snapshot, timezone.now())


def build_state(user: User, snapshot: Snapshot, now: datetime) -> dict[str, Any]:
    profile = snapshot.profile
    daily_usage = get_daily_usage(snapshot.lessons, profile.timezone, now)
    monthly_usage = get_monthly_usage(user, profile.timezone, now)
    return {
        "server_time": now,
        "profile": profile if profile.is_onboarded else None,
        "lessons": snapshot.lessons,
        "roleplays": snapshot.roleplays,
        "knowledge": snapshot.knowledge,
        "notebook": snapshot.notebook,
        "drafts": snapshot.drafts,
        "reads": snapshot.reads,
        "gamification": _build_gamification(user, snapshot, now),
        "badges": load_badges(user),
        "metrics": compute_metrics(snapshot),
        "usage": {
            "daily_lessons_used": len(daily_usage.item_ids),
            "daily_resets_at": daily_usage.resets_at,
            "monthly_read_ids": monthly_usage.item_ids,
            "monthly_resets_at": monthly_usage.resets_at,
        },
        "rules": RULES,
        "entitlement": get_entitlement(user),
    }


def _build_gamification(user: User, snapshot: Snapshot, now: datetime) -> dict[str, Any]:
    gamification = snapshot.gamification
    current_timezone = snapshot.profile.timezone
    last_active_date = expires_at = None
    if gamification.last_active_at:
        last_timezone = gamification.last_active_timezone
        last_active_date = get_local_date(gamification.last_active_at, last_timezone)
        expires_at = get_streak_expiry(
            gamification.last_active_at, [last_timezone, current_timezone]
        )

    start_date = get_local_date(now, current_timezone) - timedelta(days=ACTIVITY_DAY_COUNT - 1)
    recent_days = queries.ACTIVITY_SINCE.fetch_rows(user_id=user.id, start_date=start_date)
    return {
        "streak": gamification.latest_streak if expires_at and now < expires_at else 0,
        "best_streak": gamification.best_streak,
        "last_active_date": last_active_date,
        "streak_expires_at": expires_at,
        "coins": gamification.coins,
        "xp": gamification.xp,
        "level": get_level(gamification.xp),
        "activity": [{"date": day, "count": count} for day, count in recent_days],
    }
