"""The input of POST /sync."""

from datetime import UTC, datetime
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from config.languages import EXPLANATION_LANGUAGES, INTERFACE_LANGUAGES
from config.serializers import CamelCaseSerializer
from library.constants import READ_LEVELS
from progress.local_time import truncate_to_milliseconds
from progress.rules import MAX_BATCH_SIZE

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

get_timezone_names = cache(available_timezones)


class InstantField(serializers.DateTimeField):
    def to_internal_value(self, value: Any) -> datetime:
        return truncate_to_milliseconds(max(super().to_internal_value(value), EPOCH))


class TimezoneField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_timezone_names():
            raise serializers.ValidationError("timezone must be an IANA name.")
        return name


@extend_schema_field({"type": "string", "pattern": r"^\d\d:\d\d$"})
class ClockTimeField(serializers.TimeField):
    format = "%H:%M"
    input_formats = ("%H:%M",)


def build_id_field() -> serializers.CharField:
    return serializers.CharField(max_length=200)


def build_score_field(*, allow_null: bool = False) -> serializers.IntegerField:
    return serializers.IntegerField(min_value=0, max_value=100, allow_null=allow_null)


def build_text_field(max_length: int) -> serializers.CharField:
    return serializers.CharField(max_length=max_length, allow_blank=True, trim_whitespace=False)


class EventSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    type = serializers.CharField()
    occurred_at = InstantField()
    timezone = TimezoneField()


class ProfileChangesSerializer(CamelCaseSerializer):
    explanation_lang = serializers.ChoiceField(EXPLANATION_LANGUAGES, required=False)
    ui_lang = serializers.ChoiceField(INTERFACE_LANGUAGES, required=False)
    course_id = serializers.CharField(max_length=200, required=False)
    reminder_time = ClockTimeField(allow_null=True, required=False)
    daily_goal = serializers.IntegerField(min_value=1, max_value=3, required=False)
    read_level = serializers.ChoiceField(READ_LEVELS, required=False)


class ProfileUpdatedEventSerializer(EventSerializer):
    changes = ProfileChangesSerializer()


class LessonProgressedEventSerializer(EventSerializer):
    lesson_id = build_id_field()
    step_index = serializers.IntegerField(min_value=0, max_value=100)


class LessonCompletedEventSerializer(EventSerializer):
    lesson_id = build_id_field()
    score = build_score_field(allow_null=True)


class LessonScoredEventSerializer(EventSerializer):
    lesson_id = build_id_field()
    score = build_score_field()


class RoleplayCompletedEventSerializer(EventSerializer):
    roleplay_id = build_id_field()
    score = build_score_field(allow_null=True)


class RoleplayScoredEventSerializer(EventSerializer):
    roleplay_id = build_id_field()
    score = build_score_field()


class ConceptsFlaggedEventSerializer(EventSerializer):
    concept_ids = serializers.ListField(child=build_id_field(), max_length=50)


class ReviewAnsweredEventSerializer(EventSerializer):
    concept_id = build_id_field()
    due_at = InstantField()
    challenge_id = build_id_field()
    correct = serializers.BooleanField()


class ReviewCompletedEventSerializer(EventSerializer):
    item_count = serializers.IntegerField(min_value=1, max_value=100)


class SpeechScoredEventSerializer(EventSerializer):
    score = build_score_field()
    word_count = serializers.IntegerField(min_value=0, max_value=200)
    green_word_count = serializers.IntegerField(min_value=0, max_value=200)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["green_word_count"] > attrs["word_count"]:
            raise serializers.ValidationError("greenWordCount must not exceed wordCount.")
        return attrs


class ReadOpenedEventSerializer(EventSerializer):
    read_id = build_id_field()
    level = serializers.ChoiceField(READ_LEVELS)


class ReadFinishedEventSerializer(ReadOpenedEventSerializer):
    pass


class WordSavedEventSerializer(EventSerializer):
    glossary_id = build_id_field()
    word = serializers.CharField(max_length=100)
    meaning = build_text_field(500)
    sentence = build_text_field(1000)
    read_id = build_id_field()


class WordDeletedEventSerializer(EventSerializer):
    glossary_id = build_id_field()


class DraftEventSerializer(EventSerializer):
    template_id = build_id_field()


class DraftSentenceSavedEventSerializer(DraftEventSerializer):
    sentence_index = serializers.IntegerField(min_value=0, max_value=19)
    text = build_text_field(300)


class DraftFieldSavedEventSerializer(DraftEventSerializer):
    field = serializers.SlugField(max_length=40)
    value = build_text_field(80)


class DraftCompletedEventSerializer(DraftEventSerializer):
    pass


class DraftResetEventSerializer(DraftEventSerializer):
    pass


EVENT_SERIALIZERS: dict[str, type[EventSerializer]] = {
    "profileUpdated": ProfileUpdatedEventSerializer,
    "lessonProgressed": LessonProgressedEventSerializer,
    "lessonCompleted": LessonCompletedEventSerializer,
    "lessonScored": LessonScoredEventSerializer,
    "roleplayCompleted": RoleplayCompletedEventSerializer,
    "roleplayScored": RoleplayScoredEventSerializer,
    "conceptsFlagged": ConceptsFlaggedEventSerializer,
    "reviewAnswered": ReviewAnsweredEventSerializer,
    "reviewCompleted": ReviewCompletedEventSerializer,
    "speechScored": SpeechScoredEventSerializer,
    "readOpened": ReadOpenedEventSerializer,
    "readFinished": ReadFinishedEventSerializer,
    "wordSaved": WordSavedEventSerializer,
    "wordDeleted": WordDeletedEventSerializer,
    "draftSentenceSaved": DraftSentenceSavedEventSerializer,
    "draftFieldSaved": DraftFieldSavedEventSerializer,
    "draftCompleted": DraftCompletedEventSerializer,
    "draftReset": DraftResetEventSerializer,
}


class SyncEventField(serializers.DictField):
    """Accepts any object. `parse_events` validates each one, so one cannot fail the batch."""


class SyncEventSchema(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]
    target_class = SyncEventField

    def map_serializer_field(self, auto_schema: Any, direction: Any) -> Any:
        union = PolymorphicProxySerializer("SyncEvent", dict(EVENT_SERIALIZERS), "type")
        # The "response" direction keeps the "Request" suffix off the component names.
        return auto_schema.resolve_serializer(union, "response").ref


class SyncBatchSerializer(CamelCaseSerializer):
    events = serializers.ListField(child=SyncEventField(), max_length=MAX_BATCH_SIZE)
