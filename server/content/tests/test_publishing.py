from unittest.mock import patch

import pytest
from django.core.management import CommandError
from django.db import DatabaseError

from content.models import Badge, Concept, Lesson, Mission, SpeechTarget
from content.tests.sources import MISSION_PATH
from media.models import RegisteredMedia
from media.services import describe_word_audio
from progress.models import LessonProgress

pytestmark = pytest.mark.django_db


def get_own_target(**filters):
    return SpeechTarget.objects.get(concept="nice-to-meet-you", step_type="own", **filters)


def test_publish_orders_lessons(content):
    content.publish()

    assert list(Lesson.objects.values_list("id", flat=True)) == [
        "say-hello",
        "say-you-are-new",
        "share-your-background",
    ]


def test_publish_reports_skipped_content(content):
    assert content.publish().splitlines() == [
        "Published 1 missions, 3 lessons, 0 reads, 1 templates.",
        "Skipped 1 listed missions that have no file.",
        "Skipped 1 reads that the glossary does not cover.",
    ]


def test_badge_of_skipped_mission_is_skipped(content):
    content.publish()

    assert list(Badge.objects.values_list("id", flat=True)) == ["first-lesson"]


def test_unchanged_content_needs_one_query(content, django_assert_num_queries):
    content.publish()

    with django_assert_num_queries(1):
        assert content.publish() == "The content is unchanged.\n"


def test_forced_publication_writes_same_rows(content):
    content.publish()
    expected = list(Lesson.objects.values())

    content.run_command("publish_content", "--force")

    assert list(Lesson.objects.values()) == expected


def test_reverted_file_is_published_again(content):
    original_text = content.read(MISSION_PATH)
    content.publish()
    content.write(MISSION_PATH, original_text.replace("waving-hand", "badge"))
    content.publish()
    content.write(MISSION_PATH, original_text)

    content.publish()

    assert Mission.objects.get().document["icon"] == "waving-hand"


def test_broken_file_publishes_nothing(content):
    content.write("tips.yaml", "TH:\n  example_word: think\n")

    with pytest.raises(CommandError, match=r"tips\.yaml: TH\.tip: Field required"):
        content.publish()

    assert not Mission.objects.exists()


def test_database_error_rolls_back_publication(content):
    failure = patch("content.pipeline.publishing.register_media", side_effect=DatabaseError)

    with failure, pytest.raises(DatabaseError):
        content.publish()

    assert not Mission.objects.exists()


def test_removed_mission_is_unpublished(content):
    content.publish()
    (content.path / MISSION_PATH).unlink()

    content.publish()

    assert Concept.objects.filter(is_published=False).count() == 12


def test_removed_mission_keeps_progress(content, user):
    content.publish()
    LessonProgress.objects.create(user=user, lesson_id="say-hello")
    (content.path / MISSION_PATH).unlink()

    content.publish()

    assert LessonProgress.objects.get().lesson_id == "say-hello"


def test_replaced_target_keeps_its_answers(content):
    content.publish()
    previous_id = get_own_target().id
    with content.edit_concept() as concept:
        concept["example"]["text"] = "Good evening, Maya. <Nice to meet you>."

    content.publish()

    assert get_own_target(id=previous_id).answers[0] == "Good morning, Maya. Nice to meet you."
    assert get_own_target(is_published=True).answers[0] == "Good evening, Maya. Nice to meet you."


def test_publish_registers_lesson_media(content):
    content.publish()

    media_keys = Lesson.objects.get(id="say-hello").media_keys

    assert RegisteredMedia.objects.filter(key__in=media_keys).count() == len(media_keys) > 0


def test_publish_registers_words_of_accepted_answers(content):
    content.publish()

    assert RegisteredMedia.objects.filter(key=describe_word_audio("Pleased").key).exists()
