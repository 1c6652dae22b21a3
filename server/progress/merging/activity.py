from accounts.models import User
from progress import queries
from progress.events import Event, filter_events
from progress.local_time import get_local_date
from progress.merging.rows import save_rows
from progress.models import ActiveDay, Gamification
from progress.streaks import get_streak_length


def merge_active_days(user: User, gamification: Gamification, events: list[Event]) -> None:
    events = filter_events(events, "lessonCompleted", "roleplayCompleted", "reviewCompleted")
    if not events:
        return
    dates = [get_local_date(event.occurred_at, event.timezone) for event in events]
    # Every later day is measured again, because a late event can join two streaks.
    later_days = ActiveDay.objects.filter(user=user, date__gte=min(dates))
    days = {day.date: day for day in later_days}
    for event, local_date in zip(events, dates, strict=True):
        if local_date not in days:
            days[local_date] = ActiveDay(user=user, date=local_date)
        day = days[local_date]
        activity = (event.occurred_at, event.timezone)
        if day.count == 0 or activity < (day.first_at, day.first_timezone):
            day.first_at, day.first_timezone = activity
        if day.count == 0 or activity > (day.last_at, day.last_timezone):
            day.last_at, day.last_timezone = activity
        day.count += 1
    _save_streaks(user, gamification, [days[local_date] for local_date in sorted(days)])


def count_recordings(gamification: Gamification, events: list[Event]) -> None:
    for event in filter_events(events, "speechScored"):
        gamification.recording_count += 1
        gamification.green_word_count += event.data["green_word_count"]
        if event.data["green_word_count"] == event.data["word_count"] > 0:
            gamification.all_green_recording_count += 1


def _save_streaks(user: User, gamification: Gamification, days: list[ActiveDay]) -> None:
    """`days` holds every active day from its first item on, in date order."""
    previous_day = (
        ActiveDay.objects.filter(user=user, date__lt=days[0].date).order_by("date").last()
    )
    for day in days:
        day.streak_length = get_streak_length(day, previous_day)
        previous_day = day
    save_rows(ActiveDay, days)

    (totals,) = queries.ACTIVITY_TOTALS.fetch_rows(user_id=user.id)
    gamification.best_streak, gamification.active_day_count = totals
    gamification.latest_streak = days[-1].streak_length
    gamification.last_active_at = days[-1].last_at
    gamification.last_active_timezone = days[-1].last_timezone
