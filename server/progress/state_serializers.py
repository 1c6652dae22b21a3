"""The learner's state, as GET /state and POST /sync return it."""

from operator import attrgetter
from typing import Any

from rest_framework import serializers

from billing.serializers import EntitlementSerializer
from config.languages import EXPLANATION_LANGUAGES, INTERFACE_LANGUAGES
from config.serializers import CamelCaseSerializer
from library.constants import READ_LEVELS
from progress.event_serializers import ClockTimeField

LESSON_STATES = ("inProgress", "done")


# Copies attributes that the JSON renderer can encode as they are. A long-time learner's state
# holds over 10,000 values, and converting each through its field would dominate the request.
class RowListSerializer(serializers.ListSerializer[Any]):
    def to_representation(self, data: Any) -> list[dict[str, Any]]:
        assert isinstance(self.child, RowSerializer)
        fields = self.child.fields
        names = list(fields)
        get_values = attrgetter(*[str(field.source) for field in fields.values()])
        return [dict(zip(names, get_values(row), strict=True)) for row in data]


class RowSerializer(CamelCaseSerializer):
    class Meta:
        list_serializer_class = RowListSerializer


class ProfileSerializer(CamelCaseSerializer):
    explanation_lang = serializers.ChoiceField(EXPLANATION_LANGUAGES)
    ui_lang = serializers.ChoiceField(INTERFACE_LANGUAGES)
    course_id = serializers.CharField()
    reminder_time = ClockTimeField(allow_null=True)
    timezone = serializers.CharField()
    daily_goal = serializers.IntegerField()
    read_level = serializers.ChoiceField(READ_LEVELS)
    created_at = serializers.DateTimeField()


class LessonProgressSerializer(RowSerializer):
    lesson_id = serializers.CharField()
    state = serializers.ChoiceField(LESSON_STATES)
    step_index = serializers.IntegerField()
    score = serializers.IntegerField(allow_null=True)
    completed_at = serializers.DateTimeField(allow_null=True)


class RoleplayProgressSerializer(RowSerializer):
    roleplay_id = serializers.CharField()
    score = serializers.IntegerField(allow_null=True)
    completed_at = serializers.DateTimeField(source="completed_at_text")


class KnowledgeItemSerializer(RowSerializer):
    concept_id = serializers.CharField()
    strength = serializers.IntegerField()
    due_at = serializers.DateTimeField(source="due_at_text")
    last_seen = serializers.DateTimeField(source="last_seen_text")
    review_count = serializers.IntegerField()
    last_challenge_id = serializers.CharField(allow_null=True)


class NotebookEntrySerializer(RowSerializer):
    glossary_id = serializers.CharField()
    word = serializers.CharField()
    meaning = serializers.CharField(source="local_meaning")
    audio_url = serializers.CharField(allow_null=True)
    sentence = serializers.CharField()
    source_read_id = serializers.CharField()
    created_at = serializers.DateTimeField(source="created_at_text")


class TemplateDraftSerializer(RowSerializer):
    template_id = serializers.CharField()
    sentences = serializers.ListField(child=serializers.CharField())
    fields = serializers.DictField(child=serializers.CharField(), source="field_values")  # type: ignore[assignment]
    done = serializers.BooleanField()
    updated_at = serializers.DateTimeField(source="updated_at_text")


class ReadProgressSerializer(RowSerializer):
    read_id = serializers.CharField()
    level = serializers.ChoiceField(READ_LEVELS)
    opened_at = serializers.DateTimeField(source="opened_at_text")
    finished = serializers.BooleanField()


class DailyActivitySerializer(CamelCaseSerializer):
    date = serializers.DateField()
    count = serializers.IntegerField()


class GamificationSerializer(CamelCaseSerializer):
    streak = serializers.IntegerField()
    best_streak = serializers.IntegerField()
    last_active_date = serializers.DateField(allow_null=True)
    streak_expires_at = serializers.DateTimeField(allow_null=True)
    coins = serializers.IntegerField()
    xp = serializers.IntegerField()
    level = serializers.IntegerField()
    activity = DailyActivitySerializer(many=True)


class UserBadgeSerializer(RowSerializer):
    badge_id = serializers.CharField()
    earned_at = serializers.DateTimeField(source="earned_at_text")


class UsageSerializer(CamelCaseSerializer):
    daily_lessons_used = serializers.IntegerField()
    daily_resets_at = serializers.DateTimeField()
    monthly_read_ids = serializers.ListField(child=serializers.CharField())
    monthly_resets_at = serializers.DateTimeField()


class RulesSerializer(CamelCaseSerializer):
    free_lessons_per_day = serializers.IntegerField()
    free_reads_per_month = serializers.IntegerField()
    lesson_coins = serializers.IntegerField()
    lesson_xp = serializers.IntegerField()
    roleplay_coins = serializers.IntegerField()
    roleplay_xp = serializers.IntegerField()
    review_xp = serializers.IntegerField()
    xp_per_level = serializers.IntegerField()


class LearnerStateSerializer(CamelCaseSerializer):
    server_time = serializers.DateTimeField()
    profile = ProfileSerializer(allow_null=True)
    lessons = LessonProgressSerializer(many=True)
    roleplays = RoleplayProgressSerializer(many=True)
    knowledge = KnowledgeItemSerializer(many=True)
    notebook = NotebookEntrySerializer(many=True)
    drafts = TemplateDraftSerializer(many=True)
    reads = ReadProgressSerializer(many=True)
    gamification = GamificationSerializer()
    badges = UserBadgeSerializer(many=True)
    metrics = serializers.DictField(child=serializers.IntegerField())
    usage = UsageSerializer()
    rules = RulesSerializer()
    entitlement = EntitlementSerializer()


class RejectedEventSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    code = serializers.CharField()


class RewardsSerializer(CamelCaseSerializer):
    coins = serializers.IntegerField()
    xp = serializers.IntegerField()
    badge_ids = serializers.ListField(child=serializers.CharField())


class SyncResultSerializer(CamelCaseSerializer):
    accepted_ids = serializers.ListField(child=serializers.CharField())
    rejected = RejectedEventSerializer(many=True)
    rewards = RewardsSerializer()
    state = LearnerStateSerializer()
