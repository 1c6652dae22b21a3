"""Small published rows for tests that need content ids but not content replies."""

from collections.abc import Sequence

from content.models import Badge, Concept, Course, Lesson, Mission, Roleplay, SpeechTarget


def create_course(course_id: str = "course-1") -> Course:
    defaults = {"position": Course.objects.count()}
    return Course.objects.get_or_create(id=course_id, defaults=defaults)[0]


def create_mission(
    mission_id: str = "mission-1",
    *,
    course_id: str = "course-1",
    lesson_count: int = 3,
    concept_count: int = 4,
) -> Mission:
    """Append a mission to a course.

    Its rows have the ids `mission-1-lesson-1`, `mission-1-lesson-1-concept-1` and
    `mission-1-roleplay`.
    """
    mission = Mission.objects.create(
        id=mission_id, course=create_course(course_id), position=Mission.objects.count()
    )
    Roleplay.objects.create(id=f"{mission_id}-roleplay", mission=mission)
    for lesson_number in range(1, lesson_count + 1):
        lesson = Lesson.objects.create(
            id=f"{mission_id}-lesson-{lesson_number}",
            mission=mission,
            position=Lesson.objects.count(),
        )
        Concept.objects.bulk_create(
            Concept(id=f"{lesson.id}-concept-{index + 1}", lesson=lesson, position=index)
            for index in range(concept_count)
        )
    return mission


def create_badge(
    badge_id: str,
    *,
    metric: str | None = None,
    threshold: int | None = None,
    mission_id: str | None = None,
) -> Badge:
    return Badge.objects.create(
        id=badge_id, metric=metric, threshold=threshold, mission_id=mission_id
    )


def create_speech_target(
    target_id: str = "target-1",
    *,
    answers: Sequence[str] = ("Please send the file.",),
    ref_type: str = SpeechTarget.RefType.STEP,
    step_type: str = SpeechTarget.StepType.OWN,
    concept_id: str | None = None,
    strict_form: bool = False,
) -> SpeechTarget:
    return SpeechTarget.objects.create(
        id=target_id,
        ref_type=ref_type,
        step_type=step_type if ref_type == SpeechTarget.RefType.STEP else "",
        concept_id=concept_id,
        answers=list(answers),
        strict_form=strict_form,
        audio_url=f"/media/{target_id}.m4a",
        slow_audio_url=f"/media/{target_id}-slow.m4a",
    )
