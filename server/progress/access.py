"""Whether a lesson can be started. The app has the same rule for offline use, and
tests/access-cases.json runs against both."""

from collections.abc import Collection, Sequence
from typing import Literal

Access = Literal["open", "locked", "limitReached"]


def get_access(
    lesson_id: str,
    *,
    course_item_ids: Sequence[str],
    done_ids: Collection[str],
    is_free: bool,
    remaining_lesson_count: int,
) -> Access:
    """`course_item_ids` lists each mission's lessons, then its roleplay, in teaching order.

    `is_free` means that the daily limit does not apply: a started lesson, or Pro.
    """
    if lesson_id in done_ids:
        return "open"
    index = course_item_ids.index(lesson_id)
    if index > 0 and course_item_ids[index - 1] not in done_ids:
        return "locked"
    return "open" if is_free or remaining_lesson_count > 0 else "limitReached"
