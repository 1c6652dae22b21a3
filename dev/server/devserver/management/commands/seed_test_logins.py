from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand
from django.utils import timezone

from accounts.models import User
from billing.entitlements import verify_receipt
from content.models import Mission
from progress.sync import sync_events
from progress.tests.events import build_event

FREE_EMAIL = "learner@example.com"
PRO_EMAIL = "pro@example.com"


class Command(BaseCommand):
    help = "Create a free and a Pro learner who finished the first mission's lessons."

    def handle(self, *args: Any, **options: Any) -> None:
        create_learner(FREE_EMAIL)
        verify_receipt(
            user=create_learner(PRO_EMAIL),
            platform="ios",
            receipt="dev:deskspeak.pro.yearly:test-login",
            origin_digest="",
        )


def create_learner(email: str) -> User:
    user, is_new = User.objects.get_or_create(email=email)
    mission = Mission.objects.filter(is_published=True).first()
    if is_new and mission:
        changes = {"explanationLang": "vi", "uiLang": "en", "courseId": mission.course_id}
        events = [build_event("profileUpdated", changes=changes)]
        lessons = mission.lessons.filter(is_published=True).reverse()
        for day_count, lesson in enumerate(lessons, start=1):
            completed_at = timezone.now() - timedelta(days=day_count)
            events.append(
                build_event("lessonCompleted", completed_at, lessonId=lesson.id, score=85)
            )
        sync_events(user=user, raw_events=events)
    return user
