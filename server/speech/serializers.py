from typing import Any

from rest_framework import serializers

from config.serializers import CamelCaseSerializer
from content.models import ID_MAX_LENGTH, SpeechTarget
from content.serializers import SentenceSerializer
from media.services import get_word_audio_url
from speech.scoring.results import Outcome, WordStatus
from speech.text.phonemes import IPA_SYMBOLS


class RecordingUploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    audio = serializers.FileField(allow_empty_file=True)


class RecordingSerializer(CamelCaseSerializer):
    audio_key = serializers.UUIDField()


class AttemptSubmissionSerializer(CamelCaseSerializer):
    audio_key = serializers.UUIDField()
    ref_type = serializers.ChoiceField(SpeechTarget.RefType.values)
    ref_id = serializers.CharField(max_length=ID_MAX_LENGTH)


class PhonemeSerializer(CamelCaseSerializer):
    phoneme = serializers.CharField()
    ipa = serializers.SerializerMethodField()

    def get_ipa(self, item: dict[str, Any]) -> str:
        return IPA_SYMBOLS[item["phoneme"]]


class AttemptPhonemeSerializer(PhonemeSerializer):
    confidence = serializers.FloatField()


class AttemptWordSerializer(CamelCaseSerializer):
    word = serializers.CharField(allow_blank=True)
    confidence = serializers.FloatField()
    status = serializers.ChoiceField([status.value for status in WordStatus])
    start_ms = serializers.IntegerField(allow_null=True)
    end_ms = serializers.IntegerField(allow_null=True)
    changes_meaning = serializers.BooleanField()
    audio_url = serializers.SerializerMethodField("get_audio_url")
    phonemes = AttemptPhonemeSerializer(many=True)
    tip_phoneme = serializers.CharField(allow_null=True)

    def get_audio_url(self, word: dict[str, Any]) -> str | None:
        return get_word_audio_url(word["word"]) if word["word"] else None


class AttemptSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    outcome = serializers.ChoiceField([outcome.value for outcome in Outcome])
    matched_text = serializers.CharField(allow_null=True)
    words = AttemptWordSerializer(many=True)


class WeakPhonemeSerializer(PhonemeSerializer):
    score = serializers.IntegerField()
    sample_count = serializers.IntegerField()


class DrillItemSerializer(CamelCaseSerializer):
    ref_id = serializers.CharField()
    sentence = SentenceSerializer()
