from accounts.models import User
from progress.events import Event, filter_events
from progress.merging.rows import load_rows, save_rows
from progress.models import LessonProgress, RoleplayProgress


def merge_lessons(user: User, events: list[Event]) -> None:
    events = filter_events(events, "lessonProgressed", "lessonCompleted", "lessonScored")
    lesson_ids = [event.data["lesson_id"] for event in events]
    lessons = load_rows(LessonProgress, user, "lesson_id", lesson_ids)
    for event in events:
        lesson = lessons[event.data["lesson_id"]]
        lesson.step_index = max(lesson.step_index, event.data.get("step_index", 0))
        lesson.score = _get_higher_score(lesson.score, event.data.get("score"))
        if event.type == "lessonCompleted":
            completion = (event.occurred_at, event.timezone)
            if not lesson.completed_at or completion < (
                lesson.completed_at,
                lesson.completed_timezone,
            ):
                lesson.completed_at, lesson.completed_timezone = completion
    save_rows(LessonProgress, lessons.values())


def merge_roleplays(user: User, events: list[Event]) -> None:
    events = filter_events(events, "roleplayCompleted", "roleplayScored")
    roleplay_ids = [event.data["roleplay_id"] for event in events]
    roleplays = load_rows(RoleplayProgress, user, "roleplay_id", roleplay_ids)
    for event in events:
        roleplay = roleplays[event.data["roleplay_id"]]
        roleplay.score = _get_higher_score(roleplay.score, event.data["score"])
        if event.type == "roleplayCompleted":
            roleplay.completed_at = min(
                event.occurred_at, roleplay.completed_at or event.occurred_at
            )
    save_rows(RoleplayProgress, roleplays.values())


def _get_higher_score(*scores: int | None) -> int | None:
    return max((score for score in scores if score is not None), default=None)
