"""A learner's state, merged from events. Content ids are plain strings, so publishing never
touches these rows. A `*_version` value is the `Event.version` of the event that last wrote it."""

from django.conf import settings
from django.db import models


class Profile(models.Model):
    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    explanation_lang = models.CharField(max_length=2, blank=True)
    uses_english_ui = models.BooleanField(default=True)
    course_id = models.TextField(blank=True)
    reminder_time = models.TimeField(null=True)
    timezone = models.TextField(default="UTC")
    daily_goal = models.PositiveSmallIntegerField(default=1)
    read_level = models.CharField(max_length=2, default="A2")
    field_versions = models.JSONField(default=dict)
    created_at = models.DateTimeField(auto_now_add=True)

    @property
    def ui_lang(self) -> str:
        """Derived, so that no merge can pair two different non-English languages."""
        return "en" if self.uses_english_ui else self.explanation_lang

    @property
    def is_onboarded(self) -> bool:
        return bool(self.explanation_lang and self.course_id)


class Gamification(models.Model):
    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    latest_streak = models.PositiveIntegerField(default=0, help_text="Ends at last_active_at.")
    best_streak = models.PositiveIntegerField(default=0)
    active_day_count = models.PositiveIntegerField(default=0)
    last_active_at = models.DateTimeField(null=True)
    last_active_timezone = models.TextField(default="UTC")
    coins = models.PositiveIntegerField(default=0)
    xp = models.PositiveIntegerField(default=0)
    recording_count = models.PositiveBigIntegerField(default=0)
    all_green_recording_count = models.PositiveBigIntegerField(default=0)
    green_word_count = models.PositiveBigIntegerField(default=0)


class LearnerRow(models.Model):
    """A row whose composite primary key starts with the user, which makes it the user index."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )

    class Meta:
        abstract = True


class AppliedEvent(LearnerRow):
    pk = models.CompositePrimaryKey("user_id", "event_id")
    event_id = models.UUIDField()


class LessonProgress(LearnerRow):
    pk = models.CompositePrimaryKey("user_id", "lesson_id")
    lesson_id = models.TextField()
    step_index = models.PositiveSmallIntegerField(default=0)
    score = models.PositiveSmallIntegerField(null=True)
    completed_at = models.DateTimeField(null=True, help_text="The first completion.")
    completed_timezone = models.TextField(default="UTC")


class RoleplayProgress(LearnerRow):
    pk = models.CompositePrimaryKey("user_id", "roleplay_id")
    roleplay_id = models.TextField()
    score = models.PositiveSmallIntegerField(null=True)
    completed_at = models.DateTimeField(null=True, help_text="Null if only a late score arrived.")


class ReviewAnswer(LearnerRow):
    """The earliest answer to one due date of one concept."""

    pk = models.CompositePrimaryKey("user_id", "concept_id", "due_at")
    concept_id = models.TextField()
    due_at = models.DateTimeField()
    answered_at = models.DateTimeField()
    is_correct = models.BooleanField()
    challenge_id = models.TextField()


class KnowledgeItem(LearnerRow):
    pk = models.CompositePrimaryKey("user_id", "concept_id")
    concept_id = models.TextField()
    learned_at = models.DateTimeField(null=True, help_text="The first lesson completion.")
    flagged_at = models.DateTimeField(null=True, help_text="The latest weak or skipped step.")
    # spaced_repetition.schedule_item derives the fields below.
    strength = models.PositiveSmallIntegerField(default=0)
    peak_strength = models.PositiveSmallIntegerField(default=0)
    due_at = models.DateTimeField()
    last_seen = models.DateTimeField()
    review_count = models.PositiveIntegerField(default=0)
    correct_review_count = models.PositiveIntegerField(default=0)
    last_challenge_id = models.TextField(null=True)  # noqa: DJ001


class ActiveDay(LearnerRow):
    """A local date with a finished lesson, roleplay or review, and its first and last one."""

    pk = models.CompositePrimaryKey("user_id", "date")
    date = models.DateField()
    count = models.PositiveIntegerField(default=0)
    first_at = models.DateTimeField()
    first_timezone = models.TextField()
    last_at = models.DateTimeField()
    last_timezone = models.TextField()
    streak_length = models.PositiveIntegerField(default=1, help_text="The streak on this date.")


class NotebookEntry(LearnerRow):
    """A saved word, or its tombstone when `deleted_version` is the later version."""

    pk = models.CompositePrimaryKey("user_id", "glossary_id")
    glossary_id = models.TextField()
    word = models.TextField()
    meaning = models.TextField()
    sentence = models.TextField()
    source_read_id = models.TextField()
    created_at = models.DateTimeField(null=True)
    # The C collation compares versions as Python does.
    saved_version = models.TextField(db_collation="C")
    deleted_version = models.TextField(db_collation="C")


class TemplateDraft(LearnerRow):
    pk = models.CompositePrimaryKey("user_id", "template_id")
    template_id = models.TextField()
    versioned_sentences = models.JSONField(default=dict, help_text="Index to [version, text].")
    versioned_fields = models.JSONField(default=dict, help_text="Field id to [version, value].")
    completed_version = models.TextField()
    reset_version = models.TextField()
    updated_at = models.DateTimeField()


class ReadProgress(LearnerRow):
    pk = models.CompositePrimaryKey("user_id", "read_id")
    read_id = models.TextField()
    level = models.CharField(max_length=2)
    opened_at = models.DateTimeField()
    opened_version = models.TextField()
    finished = models.BooleanField(default=False)


class CountedRead(LearnerRow):
    """The last time that a read counted toward the monthly limit."""

    pk = models.CompositePrimaryKey("user_id", "read_id")
    read_id = models.TextField()
    counted_at = models.DateTimeField()
    timezone = models.TextField()


class UserBadge(LearnerRow):
    pk = models.CompositePrimaryKey("user_id", "badge_id")
    badge_id = models.TextField()
    earned_at = models.DateTimeField()
