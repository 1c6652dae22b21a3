from datetime import date, datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from progress.local_time import get_day_start, get_local_date


class Day(NamedTuple):
    """An active local date, with its first and last activity."""

    date: date
    first_at: datetime
    first_timezone: str
    last_at: datetime
    last_timezone: str


def measure_streaks(days: list[Day]) -> tuple[int, int]:
    """Return the lengths of the latest and the longest streak in `days` (sorted, not empty)."""
    latest_length = longest_length = 1
    for earlier, later in pairwise(days):
        latest_length = latest_length + 1 if _is_consecutive(earlier, later) else 1
        longest_length = max(longest_length, latest_length)
    return latest_length, longest_length


def get_streak_expiry(last_active_at: datetime, timezones: list[str]) -> datetime:
    """Return the end of the day after `last_active_at`, in the most lenient of `timezones`."""
    return max(
        get_day_start(get_local_date(last_active_at, timezone) + timedelta(days=2), timezone)
        for timezone in timezones
    )


def _is_consecutive(earlier: Day, later: Day) -> bool:
    if (later.date - earlier.date).days == 1:
        return True
    timezones = [earlier.last_timezone, later.first_timezone]
    return later.first_at < get_streak_expiry(earlier.last_at, timezones)
