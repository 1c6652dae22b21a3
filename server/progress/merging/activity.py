from datetime import date

from django.db.models import Count, Max

from accounts.models import User
from progress.events import Event, filter_events
from progress.local_time import get_local_date
from progress.merging.rows import load_rows, save_rows
from progress.models import ActiveDay, Gamification
from progress.streaks import get_streak_length


def merge_active_days(user: User, gamification: Gamification, events: list[Event]) -> None:
    events = filter_events(events, "lessonCompleted", "roleplayCompleted", "reviewCompleted")
    if not events:
        return
    dates = [get_local_date(event.occurred_at, event.timezone) for event in events]
    days = load_rows(ActiveDay, user, "date", dates)
    for event, local_date in zip(events, dates, strict=True):
        day = days[local_date]
        activity = (event.occurred_at, event.timezone)
        if day.count == 0 or activity < (day.first_at, day.first_timezone):
            day.first_at, day.first_timezone = activity
        if day.count == 0 or activity > (day.last_at, day.last_timezone):
            day.last_at, day.last_timezone = activity
        day.count += 1
    save_rows(ActiveDay, days.values())
    _update_streaks(user, gamification, min(dates))


def count_recordings(gamification: Gamification, events: list[Event]) -> None:
    for event in filter_events(events, "speechScored"):
        gamification.recording_count += 1
        gamification.green_word_count += event.data["green_word_count"]
        if event.data["green_word_count"] == event.data["word_count"] > 0:
            gamification.all_green_recording_count += 1


def _update_streaks(user: User, gamification: Gamification, start_date: date) -> None:
    """Measure every day from `start_date` on, because a late event can join two streaks."""
    all_days = ActiveDay.objects.filter(user=user).order_by("date")
    previous_day = all_days.filter(date__lt=start_date).last()
    days = list(all_days.filter(date__gte=start_date))
    for day in days:
        day.streak_length = get_streak_length(day, previous_day)
        previous_day = day
    save_rows(ActiveDay, days)

    totals = all_days.aggregate(best_streak=Max("streak_length"), day_count=Count("date"))
    gamification.best_streak = totals["best_streak"]
    gamification.active_day_count = totals["day_count"]
    gamification.latest_streak = days[-1].streak_length
    gamification.last_active_at = days[-1].last_at
    gamification.last_active_timezone = days[-1].last_timezone
