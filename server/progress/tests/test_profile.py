from progress.tests.course import complete_lesson, update_profile


def onboard():
    return update_profile(
        "2026-03-01T10:00:00Z",
        "Asia/Bangkok",
        explanationLang="th",
        uiLang="th",
        courseId="course-1",
        reminderTime="19:30",
    )


def test_profile_is_null_before_onboarding(sync):
    assert sync(complete_lesson())["state"]["profile"] is None


def test_profile_endpoint_answers_404_before_onboarding(api_client):
    assert api_client.get("/profile").status_code == 404


def test_onboarding_creates_the_profile(sync, api_client):
    sync(onboard())

    assert api_client.get("/profile").json() == {
        "explanationLang": "th",
        "uiLang": "th",
        "courseId": "course-1",
        "reminderTime": "19:30",
        "timezone": "Asia/Bangkok",
        "dailyGoal": 1,
        "readLevel": "A2",
        "createdAt": "2026-03-18T12:00:00Z",
    }


def test_settings_merge_by_field_and_the_latest_wins(sync):
    sync(onboard(), update_profile("2026-03-03T10:00:00Z", dailyGoal=3))

    result = sync(update_profile("2026-03-02T10:00:00Z", dailyGoal=2, reminderTime=None))

    profile = result["state"]["profile"]
    assert (profile["dailyGoal"], profile["reminderTime"]) == (3, None)


def test_future_changes_keep_their_order(sync):
    changes = [update_profile(f"2026-03-19T10:00:0{goal}Z", dailyGoal=goal) for goal in (1, 3, 2)]

    assert sync(onboard(), *changes)["state"]["profile"]["dailyGoal"] == 3


def test_local_interface_language_follows_the_explanation_language(sync):
    state = sync(onboard(), update_profile(explanationLang="es"))["state"]

    assert state["profile"]["uiLang"] == "es"


def test_timezone_follows_the_latest_event(sync):
    state = sync(complete_lesson(timezone="Asia/Tokyo"), onboard())["state"]

    assert state["profile"]["timezone"] == "Asia/Tokyo"


def test_unknown_course_is_rejected(sync):
    assert sync(update_profile(courseId="missing"))["rejected"][0]["code"] == "unknown_content"
