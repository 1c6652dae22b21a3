import json
from pathlib import Path

import pytest

from accounts.tests.factories import get_error_code, run_in_parallel
from billing.tests.factories import create_subscription
from config.errors import ForbiddenError
from content.models import Lesson, Mission, Roleplay
from content.tests.factories import create_course
from progress.limits import count_read
from progress.rules import RULES
from progress.tests.course import (
    LESSON_IDS,
    READ_IDS,
    complete_lesson,
    complete_roleplay,
    update_profile,
)
from progress.tests.events import build_event

ACCESS_TABLE = json.loads(Path(__file__).with_name("access-cases.json").read_text())
# A roleplay is never refused, so only the app evaluates the roleplay cases.
LESSON_CASES = [case for case in ACCESS_TABLE["cases"] if case["itemId"].startswith("lesson")]
ACCESS_BY_ERROR_CODE = {"lesson_locked": "locked", "free_limit_reached": "limitReached"}


def create_access_course():
    for index, ids in enumerate(ACCESS_TABLE["missions"]):
        mission = Mission.objects.create(id=index, course=create_course("access"), position=index)
        Roleplay.objects.create(id=ids["roleplayId"], mission=mission)
        for lesson_id in ids["lessonIds"]:
            Lesson.objects.create(id=lesson_id, mission=mission, position=Lesson.objects.count())


def complete_last_week(item_id):
    occurred_at = "2026-03-11T10:00:00Z"
    if item_id.startswith("lesson"):
        return complete_lesson(occurred_at, lesson_id=item_id)
    return build_event("roleplayCompleted", occurred_at, roleplayId=item_id, score=80)


def finish_first_mission(occurred_at=None, timezone="UTC"):
    lessons = [complete_lesson(occurred_at, timezone, lesson_id=id_) for id_ in LESSON_IDS[:3]]
    return [complete_roleplay("2026-03-01T10:00:00Z"), *lessons]


def start_fourth_lesson(api_client):
    return api_client.post(f"/lessons/{LESSON_IDS[3]}/start")


def count_reads(user, read_ids):
    for read_id in read_ids:
        count_read(user=user, read_id=read_id)


def test_access_table_uses_the_real_limit():
    assert ACCESS_TABLE["freeLessonsPerDay"] == RULES.free_lessons_per_day


@pytest.mark.parametrize("case", LESSON_CASES, ids=lambda case: case["name"])
def test_lesson_access(sync, user, api_client, case):
    create_access_course()
    if case["pro"]:
        create_subscription(user)
    sync(
        *map(complete_last_week, case["doneIds"]),
        *[build_event("lessonProgressed", lessonId=id_, stepIndex=1) for id_ in case["startedIds"]],
        *[complete_lesson(lesson_id=id_) for id_ in LESSON_IDS[: case["dailyLessonsUsed"]]],
    )

    response = api_client.post(f"/lessons/{case['itemId']}/start")

    is_open = response.status_code == 204
    access = "open" if is_open else ACCESS_BY_ERROR_CODE[get_error_code(response)]
    assert access == case["expected"]


def test_fourth_lesson_of_a_day_answers_403(sync, api_client):
    sync(*finish_first_mission())

    response = start_fourth_lesson(api_client)

    assert (response.status_code, get_error_code(response)) == (403, "free_limit_reached")


def test_daily_limit_refills_at_local_midnight(sync, api_client, time_machine):
    usage = sync(*finish_first_mission(timezone="Asia/Tokyo"))["state"]["usage"]

    time_machine.move_to("2026-03-18T15:00:00Z")

    assert (usage["dailyLessonsUsed"], usage["dailyResetsAt"]) == (3, "2026-03-18T15:00:00Z")
    assert start_fourth_lesson(api_client).status_code == 204


def test_timezone_change_does_not_refill_the_day(sync, api_client):
    sync(*finish_first_mission("2026-03-18T09:00:00Z"))

    sync(update_profile(timezone="Pacific/Kiritimati", dailyGoal=1))

    assert start_fourth_lesson(api_client).status_code == 403


def test_replays_do_not_use_the_limit(sync):
    sync(*finish_first_mission("2026-03-17T10:00:00Z"))

    assert sync(*finish_first_mission())["state"]["usage"]["dailyLessonsUsed"] == 0


def test_lessons_finished_past_the_limit_are_kept(sync):
    result = sync(*[complete_lesson(lesson_id=lesson_id) for lesson_id in LESSON_IDS])

    assert result["rewards"]["coins"] == 60


def test_unknown_lesson_answers_404(api_client):
    assert api_client.post("/lessons/missing/start").status_code == 404


def test_sixth_read_of_a_month_is_refused(user):
    count_reads(user, READ_IDS[:5])

    with pytest.raises(ForbiddenError) as error:
        count_read(user=user, read_id=READ_IDS[5])

    assert error.value.get_codes() == "free_limit_reached"


def test_reopening_a_read_is_free(sync, user):
    count_reads(user, READ_IDS[:5] * 2)

    assert sorted(sync()["state"]["usage"]["monthlyReadIds"]) == READ_IDS[:5]


def test_pro_has_no_read_limit(sync, user):
    create_subscription(user)

    count_reads(user, READ_IDS)

    assert len(sync()["state"]["usage"]["monthlyReadIds"]) == 7


def test_read_limit_refills_in_the_next_local_month(sync, user, time_machine):
    sync(update_profile(timezone="Asia/Tokyo", dailyGoal=1))
    count_reads(user, READ_IDS[:5])

    time_machine.move_to("2026-03-31T15:00:00Z")
    count_read(user=user, read_id=READ_IDS[5])

    usage = sync()["state"]["usage"]
    assert (usage["monthlyReadIds"], usage["monthlyResetsAt"]) == (
        ["read-6"],
        "2026-04-30T15:00:00Z",
    )


@pytest.mark.django_db(transaction=True)
def test_parallel_reads_cannot_exceed_the_limit(user):
    def try_read(read_id):
        try:
            count_read(user=user, read_id=read_id)
        except ForbiddenError:
            return False
        return True

    assert sum(run_in_parallel(try_read, READ_IDS)) == 5
