"""Renders compiled content as the API's replies, without a database."""

from typing import Any

from rest_framework.serializers import BaseSerializer

from content import models, serializers
from content.pipeline.compilation import CompiledContent
from library.models import Template
from library.serializers import TemplateSerializer

EXPORTED_MODELS: dict[str, tuple[type[models.DocumentModel], type[BaseSerializer[Any]]]] = {
    "courses": (models.Course, serializers.CourseSerializer),
    "lessons": (models.Lesson, serializers.LessonSerializer),
    "roleplays": (models.Roleplay, serializers.RoleplaySerializer),
    "concepts": (models.Concept, serializers.ConceptSummarySerializer),
    "badges": (models.Badge, serializers.BadgeSerializer),
    "tips": (models.PhonemeTip, serializers.PhonemeTipSerializer),
    "templates": (Template, TemplateSerializer),
}


def export_replies(content: CompiledContent, language: str) -> dict[str, Any]:
    return {
        name: serializer_class(
            [row.document for row in content.list_rows(model)],
            many=True,
            context={"language": language},
        ).data
        for name, (model, serializer_class) in EXPORTED_MODELS.items()
    }
