from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_day_start(day: date, timezone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(timezone)).astimezone(UTC)


def get_next_day_start(instant: datetime, timezone: str) -> datetime:
    return get_day_start(get_local_date(instant, timezone) + timedelta(days=1), timezone)


def get_next_month_start(instant: datetime, timezone: str) -> datetime:
    day_in_next_month = get_local_date(instant, timezone).replace(day=1) + timedelta(days=31)
    return get_day_start(day_in_next_month.replace(day=1), timezone)


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """Match JavaScript's precision, so that an instant survives a round trip through the app."""
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)
