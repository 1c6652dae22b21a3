from collections.abc import Callable
from typing import Any, TypeVar

from django.utils.decorators import method_decorator
from django.views.decorators.cache import cache_control
from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from config.serializers import CamelCaseSerializer, get_serializer, serialize_data
from content import models, serializers
from content.listing import list_published
from media.services import queue_media

Row = TypeVar("Row", bound=models.DocumentModel)
Handler = TypeVar("Handler", bound=Callable[..., Response])


def describe_reply(operation_id: str, reply: BaseSerializer[Any]) -> Callable[[Handler], Handler]:
    return extend_schema(
        operation_id=operation_id,
        parameters=[serializers.LanguageQuerySerializer],
        responses=reply,
    )


def get_published(model: type[Row], row_id: str) -> Row:
    return get_object_or_404(model._default_manager.filter(is_published=True), pk=row_id)


@method_decorator(cache_control(private=True, no_cache=True), name="dispatch")
class ContentView(APIView):
    """Replies in the language of the `lang` parameter."""

    language: str

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        query_serializer = get_serializer(serializers.LanguageQuerySerializer)
        self.language = query_serializer.run_validation(request.query_params)["lang"]

    def build_response(self, serializer_class: type[CamelCaseSerializer], data: Any) -> Response:
        return Response(serialize_data(serializer_class, data, language=self.language))


class CourseListView(ContentView):
    @describe_reply("listCourses", serializers.CourseSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(list_published(models.Course, serializers.CourseSerializer, self.language))


class MissionView(ContentView):
    @describe_reply("getMission", serializers.MissionSerializer())
    def get(self, request: Request, id: str) -> Response:
        mission = get_published(models.Mission, id)
        return self.build_response(serializers.MissionSerializer, mission.document)


class LessonView(ContentView):
    @describe_reply("getLesson", serializers.LessonSerializer())
    def get(self, request: Request, id: str) -> Response:
        lesson = get_published(models.Lesson, id)
        queue_media(lesson.media_keys)
        return self.build_response(serializers.LessonSerializer, lesson.document)


class RoleplayView(ContentView):
    @describe_reply("getRoleplay", serializers.RoleplaySerializer())
    def get(self, request: Request, id: str) -> Response:
        roleplay = get_published(models.Roleplay, id)
        queue_media(roleplay.media_keys)
        return self.build_response(serializers.RoleplaySerializer, roleplay.document)


class ConceptListView(ContentView):
    @describe_reply("listConcepts", serializers.ConceptSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(
            list_published(models.Concept, serializers.ConceptSummarySerializer, self.language)
        )


class TipListView(ContentView):
    @describe_reply("listTips", serializers.PhonemeTipSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(
            list_published(models.PhonemeTip, serializers.PhonemeTipSerializer, self.language)
        )


class BadgeListView(ContentView):
    @describe_reply("listBadges", serializers.BadgeSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(list_published(models.Badge, serializers.BadgeSerializer, self.language))
