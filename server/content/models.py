"""Published course content. `publish_content` is the only writer of these tables."""

from django.db import models

ID_MAX_LENGTH = 120


class PublishedModel(models.Model):
    """A row that is unpublished, never deleted, because progress refers to its id."""

    id = models.CharField(primary_key=True, max_length=ID_MAX_LENGTH)
    is_published = models.BooleanField(default=True)

    class Meta:
        abstract = True


class DocumentModel(PublishedModel):
    """A row whose `document` is the input of its API serializer, with all languages."""

    position = models.PositiveIntegerField(default=0)
    document = models.JSONField(default=dict)

    class Meta:
        abstract = True
        ordering = ("position", "id")


class Course(DocumentModel):
    pass


class Mission(DocumentModel):
    course = models.ForeignKey(Course, on_delete=models.PROTECT, related_name="missions")


class Lesson(DocumentModel):
    mission = models.ForeignKey(Mission, on_delete=models.PROTECT, related_name="lessons")
    media_keys = models.JSONField(default=list)


class Concept(DocumentModel):
    lesson = models.ForeignKey(Lesson, on_delete=models.PROTECT, related_name="concepts")


class Roleplay(DocumentModel):
    mission = models.OneToOneField(Mission, on_delete=models.PROTECT, related_name="roleplay")
    media_keys = models.JSONField(default=list)


class Badge(DocumentModel):
    """Earned when `metric` reaches `threshold`, or when `mission` is done."""

    metric = models.CharField(max_length=40, null=True)  # noqa: DJ001
    threshold = models.PositiveIntegerField(null=True)
    mission = models.ForeignKey(Mission, on_delete=models.PROTECT, null=True, related_name="+")


class PhonemeTip(DocumentModel):
    """`id` is the ARPAbet symbol without stress."""


class SpeechTarget(PublishedModel):
    """The texts that a recording of one step or turn is scored against.

    `id` changes with `answers`, and an unpublished row stays scoreable, so a recording that was
    queued before a publication is scored against the text that the learner saw.
    """

    class RefType(models.TextChoices):
        STEP = "step"
        TURN = "turn"

    class StepType(models.TextChoices):
        REACT = "react"
        OWN = "own"

    ref_type = models.CharField(max_length=4, choices=RefType.choices)
    step_type = models.CharField(max_length=5, choices=StepType.choices, blank=True)
    concept = models.ForeignKey(
        Concept, on_delete=models.PROTECT, null=True, related_name="speech_targets"
    )
    answers = models.JSONField(default=list)
    pronunciations = models.JSONField(default=dict, help_text="Word to ARPAbet.")
    strict_form = models.BooleanField(default=False)
    audio_url = models.TextField(blank=True, help_text="Reference audio of answers[0].")
    slow_audio_url = models.TextField(blank=True)


class Publication(models.Model):
    """One successful run of `publish_content`."""

    fingerprint = models.CharField(max_length=64)
    created_at = models.DateTimeField(auto_now_add=True)
