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

from content import models, serializers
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


def list_published(model: type[Row], column: str = "document") -> list[Any]:
    return list(model._default_manager.filter(is_published=True).values_list(column, flat=True))


@method_decorator(cache_control(private=True, no_cache=True), name="dispatch")
class ContentView(APIView):
    """Replies in the language of the `lang` parameter."""

    language: str

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        query = serializers.LanguageQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        self.language = query.validated_data["lang"]

    def build_response(self, serializer_class: type[BaseSerializer[Any]], data: Any) -> Response:
        context = {"language": self.language}
        return Response(serializer_class(data, many=isinstance(data, list), context=context).data)


class CourseListView(ContentView):
    @describe_reply("listCourses", serializers.CourseSerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.build_response(serializers.CourseSerializer, list_published(models.Course))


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
        concepts = list_published(models.Concept)
        return self.build_response(serializers.ConceptSummarySerializer, concepts)


class TipListView(ContentView):
    @describe_reply("listTips", serializers.PhonemeTipSerializer(many=True))
    def get(self, request: Request) -> Response:
        tips = list_published(models.PhonemeTip)
        return self.build_response(serializers.PhonemeTipSerializer, tips)


class BadgeListView(ContentView):
    @describe_reply("listBadges", serializers.BadgeSerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.build_response(serializers.BadgeSerializer, list_published(models.Badge))
