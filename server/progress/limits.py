"""The free tier's limits.

A lesson or read counts until its day or month has ended both in the timezone where it happened
and in the learner's current one, so a change of timezone never refills a limit.
"""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound

from accounts.locking import lock_user
from accounts.models import User
from billing.entitlements import get_entitlement
from config.errors import ForbiddenError
from content.models import Lesson
from progress import queries
from progress.access import get_access
from progress.local_time import get_next_day_start, get_next_month_start
from progress.merging.rows import save_rows
from progress.models import CountedRead
from progress.rules import RULES
from progress.snapshot import get_profile, load_done_roleplays, load_lessons
from progress.snapshot_rows import LessonRow


@dataclass(frozen=True)
class PeriodUsage:
    item_ids: list[str]
    resets_at: datetime


def get_daily_usage(
    lessons: Iterable[LessonRow], current_timezone: str, now: datetime
) -> PeriodUsage:
    start = now - timedelta(days=2)
    uses = [
        (lesson.lesson_id, lesson.completed_at, lesson.completed_timezone)
        for lesson in lessons
        if lesson.completed_at and lesson.completed_at > start
    ]
    return _get_period_usage(uses, get_next_day_start, current_timezone, now)


def get_monthly_usage(user: User, current_timezone: str, now: datetime) -> PeriodUsage:
    uses = queries.COUNTED_READS_SINCE.fetch_rows(user_id=user.id, start=now - timedelta(days=32))
    return _get_period_usage(uses, get_next_month_start, current_timezone, now)


def check_lesson_start(*, user: User, lesson_id: str) -> None:
    published_lessons = Lesson.objects.filter(is_published=True)
    course_id = (
        published_lessons.filter(id=lesson_id).values_list("mission__course", flat=True).first()
    )
    if course_id is None:
        raise NotFound("No published lesson has this id.")

    lessons = load_lessons(user)
    done_ids = {lesson.lesson_id for lesson in lessons if lesson.completed_at}
    done_ids.update(roleplay.roleplay_id for roleplay in load_done_roleplays(user))
    is_started = any(lesson.lesson_id == lesson_id and lesson.step_index > 0 for lesson in lessons)
    usage = get_daily_usage(lessons, get_profile(user).timezone, timezone.now())

    access = get_access(
        lesson_id,
        course_item_ids=_list_course_item_ids(course_id),
        done_ids=done_ids,
        is_free=is_started or get_entitlement(user).pro,
        remaining_lesson_count=RULES.free_lessons_per_day - len(usage.item_ids),
    )
    if access == "locked":
        raise ForbiddenError("The previous lesson or roleplay is not done.", code="lesson_locked")
    if access == "limitReached":
        raise ForbiddenError(
            f"The free tier allows {RULES.free_lessons_per_day} new lessons a day.",
            code="free_limit_reached",
        )


@transaction.atomic
def count_read(*, user: User, read_id: str) -> None:
    """Count `read_id` for this month, or raise the 403 `free_limit_reached`."""
    lock_user(user)
    now = timezone.now()
    current_timezone = get_profile(user).timezone
    read_ids = get_monthly_usage(user, current_timezone, now).item_ids
    if read_id in read_ids:
        return
    if len(read_ids) >= RULES.free_reads_per_month and not get_entitlement(user).pro:
        raise ForbiddenError(
            f"The free tier allows {RULES.free_reads_per_month} reads a month.",
            code="free_limit_reached",
        )
    read = CountedRead(user=user, read_id=read_id, counted_at=now, timezone=current_timezone)
    save_rows(CountedRead, [read])


def _get_period_usage(
    uses: Iterable[tuple[str, datetime, str]],
    get_period_end: Callable[[datetime, str], datetime],
    current_timezone: str,
    now: datetime,
) -> PeriodUsage:
    item_ids = []
    resets_at = get_period_end(now, current_timezone)
    for item_id, used_at, used_timezone in uses:
        ends_at = max(get_period_end(used_at, name) for name in (used_timezone, current_timezone))
        if ends_at > now:
            item_ids.append(item_id)
            resets_at = max(resets_at, ends_at)
    return PeriodUsage(item_ids, resets_at)


def _list_course_item_ids(course_id: str) -> list[str]:
    lessons = Lesson.objects.filter(is_published=True, mission__course=course_id)
    rows = lessons.order_by("mission__position", "position").values_list("id", "mission__roleplay")
    lesson_ids_by_roleplay: dict[str, list[str]] = {}
    for lesson_id, roleplay_id in rows:
        lesson_ids_by_roleplay.setdefault(roleplay_id, []).append(lesson_id)
    return [
        item_id
        for roleplay_id, lesson_ids in lesson_ids_by_roleplay.items()
        for item_id in (*lesson_ids, roleplay_id)
    ]
