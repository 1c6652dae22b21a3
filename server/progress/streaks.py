from datetime import datetime, timedelta

from progress.local_time import get_day_start, get_local_date
from progress.models import ActiveDay


def get_streak_length(day: ActiveDay, previous_day: ActiveDay | None) -> int:
    """A streak continues if the dates are consecutive in the timezone of either activity."""
    if previous_day is None:
        return 1
    timezones = [previous_day.last_timezone, day.first_timezone]
    is_consecutive = day.first_at < get_streak_expiry(previous_day.last_at, timezones)
    return previous_day.streak_length + 1 if is_consecutive else 1


def get_streak_expiry(last_active_at: datetime, timezones: list[str]) -> datetime:
    """Return the end of the day after `last_active_at`, in the most lenient of `timezones`."""
    return max(
        get_day_start(get_local_date(last_active_at, timezone) + timedelta(days=2), timezone)
        for timezone in timezones
    )
