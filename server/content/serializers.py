"""Reply shapes. Each serializer reads a published document and picks one language from it."""

from functools import cached_property
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from config.languages import EXPLANATION_LANGUAGES
from config.serializers import CamelCaseSerializer
from content import constants


class LanguageQuerySerializer(CamelCaseSerializer):
    lang = serializers.ChoiceField(EXPLANATION_LANGUAGES)


class LocalizedField(serializers.CharField):
    """Selects `context["language"]` from a map of language code to text."""

    def to_representation(self, value: Any) -> str:
        return str(value[self.context["language"]])


def build_string_list() -> serializers.ListField:
    return serializers.ListField(child=serializers.CharField())


class TitleSerializer(CamelCaseSerializer):
    en = serializers.CharField()
    local = LocalizedField(source="*")


class TextRangeSerializer(CamelCaseSerializer):
    start = serializers.IntegerField()
    end = serializers.IntegerField()


class AudioSerializer(CamelCaseSerializer):
    audio_url = serializers.CharField()
    slow_audio_url = serializers.CharField()


class SentenceSerializer(AudioSerializer):
    text = serializers.CharField()
    highlights = TextRangeSerializer(many=True)


class LessonSummarySerializer(CamelCaseSerializer):
    id = serializers.CharField()
    title = TitleSerializer()
    est_minutes = serializers.IntegerField()
    concept_ids = build_string_list()


class MissionSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    course_id = serializers.CharField()
    unit_id = serializers.CharField()
    order = serializers.IntegerField()
    icon = serializers.CharField()
    title = TitleSerializer()
    goal = TitleSerializer()
    lessons = LessonSummarySerializer(many=True)
    roleplay_id = serializers.CharField()
    template_id = serializers.CharField(allow_null=True)


class UnitSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    title = TitleSerializer()
    missions = MissionSerializer(many=True)


class CourseSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    level = serializers.CharField()
    title = TitleSerializer()
    description = TitleSerializer()
    units = UnitSerializer(many=True)


class ChallengeSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(constants.CHALLENGE_TYPES)
    prompt = serializers.CharField(allow_null=True)
    translation = LocalizedField(allow_null=True)
    text_before = serializers.CharField()
    text_after = serializers.CharField()
    options = build_string_list()
    answers = build_string_list()
    hint = LocalizedField(allow_null=True)
    sentence = SentenceSerializer()


class MeetStepSerializer(AudioSerializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(["meet"])
    prompt = serializers.CharField()


class HearStepSerializer(AudioSerializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(["hear"])
    speaker = serializers.ChoiceField(constants.SPEAKERS)
    prompt = serializers.CharField()
    highlights = TextRangeSerializer(many=True)
    translation = LocalizedField()


class UseStepSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(["use"])
    challenge = ChallengeSerializer()


class ReactStepSerializer(AudioSerializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(["react"])
    speaker = serializers.ChoiceField(constants.SPEAKERS)
    prompt = serializers.CharField()
    video_url = serializers.CharField()
    answers = SentenceSerializer(many=True)


class OwnStepSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(["own"])
    prompt = LocalizedField()
    answers = SentenceSerializer(many=True)


STEP_SERIALIZERS: dict[str, Any] = {
    "meet": MeetStepSerializer,
    "hear": HearStepSerializer,
    "use": UseStepSerializer,
    "react": ReactStepSerializer,
    "own": OwnStepSerializer,
}


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="Step", serializers=STEP_SERIALIZERS, resource_type_field_name="type"
    )
)
class StepField(serializers.JSONField):
    @cached_property
    def serializers_by_type(self) -> dict[str, CamelCaseSerializer]:
        return {
            step_type: serializer_class(context=self.context)
            for step_type, serializer_class in STEP_SERIALIZERS.items()
        }

    def to_representation(self, value: Any) -> Any:
        return self.serializers_by_type[value["type"]].to_representation(value)


class ConceptSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    lesson_id = serializers.CharField()
    kind = serializers.ChoiceField(constants.CONCEPT_KINDS)
    part_of_speech = serializers.ChoiceField(constants.WORD_CLASSES, allow_null=True)
    text = serializers.CharField()
    ipa = serializers.CharField(allow_null=True)
    strict_form = serializers.BooleanField()
    meaning = LocalizedField()
    explanation = LocalizedField()
    steps = serializers.ListField(child=StepField())
    reviews = ChallengeSerializer(many=True)


class LessonSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    mission_id = serializers.CharField()
    order = serializers.IntegerField()
    title = TitleSerializer()
    est_minutes = serializers.IntegerField()
    concepts = ConceptSerializer(many=True)


class TurnSerializer(SentenceSerializer):
    id = serializers.CharField()
    speaker = serializers.ChoiceField(constants.SPEAKERS)
    translation = LocalizedField()
    concept_ids = build_string_list()


class RoleplaySerializer(CamelCaseSerializer):
    id = serializers.CharField()
    mission_id = serializers.CharField()
    turns = TurnSerializer(many=True)


class ConceptSummarySerializer(CamelCaseSerializer):
    id = serializers.CharField()
    lesson_id = serializers.CharField()
    kind = serializers.ChoiceField(constants.CONCEPT_KINDS)
    text = serializers.CharField()
    meaning = LocalizedField()
    audio_url = serializers.CharField()
    example = SentenceSerializer()
    translation = LocalizedField()


class PhonemeTipSerializer(CamelCaseSerializer):
    phoneme = serializers.CharField()
    ipa = serializers.CharField()
    example_word = serializers.CharField()
    example_audio_url = serializers.CharField()
    tip = LocalizedField()


class BadgeSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    family = serializers.ChoiceField(constants.BADGE_FAMILIES)
    icon = serializers.CharField()
    title = TitleSerializer()
    description = TitleSerializer()
    metric = serializers.ChoiceField(constants.BADGE_METRICS, allow_null=True)
    threshold = serializers.IntegerField(allow_null=True)
    mission_id = serializers.CharField(allow_null=True)
