"""Reply shapes. Each serializer reads a published document and picks one language from it."""

from typing import Any

from rest_framework import serializers

from config.serializers import CamelCaseSerializer
from content.serializers import AudioSerializer, LocalizedField, TitleSerializer, build_string_list
from library import constants


class ReadLevelSummarySerializer(CamelCaseSerializer):
    level = serializers.ChoiceField(constants.READ_LEVELS)
    minutes = serializers.IntegerField()


class BaseReadSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    kind = serializers.ChoiceField(constants.READ_KINDS)
    topic = serializers.ChoiceField(constants.READ_TOPICS)
    icon = serializers.CharField()
    title = serializers.CharField()


class ReadSummarySerializer(BaseReadSerializer):
    levels = ReadLevelSummarySerializer(many=True)


class TokenSerializer(CamelCaseSerializer):
    text = serializers.CharField()
    before = serializers.CharField()
    after = serializers.CharField()
    entry_index = serializers.IntegerField()

    def to_representation(self, instance: Any) -> dict[str, Any]:
        # A read has about 700 tokens, and the per-field loop would take most of its reply time.
        return {
            "text": instance["text"],
            "before": instance["before"],
            "after": instance["after"],
            "entryIndex": instance["entry_index"],
        }


class ReadParagraphSerializer(AudioSerializer):
    sentences = serializers.ListField(child=TokenSerializer(many=True))


class ReadVariantSerializer(ReadLevelSummarySerializer):
    paragraphs = ReadParagraphSerializer(many=True)


class GlossaryEntrySerializer(CamelCaseSerializer):
    id = serializers.CharField()
    lemma = serializers.CharField()
    part_of_speech = serializers.ChoiceField(constants.PARTS_OF_SPEECH)
    meaning = LocalizedField(source="meanings")
    audio_url = serializers.CharField()


class ReadSerializer(BaseReadSerializer):
    title_tokens = TokenSerializer(many=True)
    sources = build_string_list()
    variants = ReadVariantSerializer(many=True)
    glossary = GlossaryEntrySerializer(many=True)


class BaseTemplateSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    category = serializers.ChoiceField(constants.TEMPLATE_CATEGORIES)
    title = TitleSerializer()


class TemplateSummarySerializer(BaseTemplateSerializer):
    sentence_count = serializers.IntegerField()


class TemplateFieldSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    label = TitleSerializer()  # type: ignore[assignment]
    example = serializers.CharField()


class TemplateSentenceSerializer(CamelCaseSerializer):
    target = serializers.CharField()
    accepted = build_string_list()
    tiles = build_string_list()
    cue = LocalizedField()
    starts_paragraph = serializers.BooleanField()


class TemplateSerializer(BaseTemplateSerializer):
    subject = serializers.CharField()
    # The metaclass removes declared fields from the class, so `Serializer.fields` stays intact.
    fields = TemplateFieldSerializer(many=True)  # type: ignore[assignment]
    sentences = TemplateSentenceSerializer(many=True)
