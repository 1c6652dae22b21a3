from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_token_digest, get_user
from config.serializers import parse_body, serialize_data
from progress.event_serializers import SyncBatchSerializer
from progress.limits import check_lesson_start
from progress.snapshot import get_profile
from progress.state import get_state
from progress.state_serializers import (
    LearnerStateSerializer,
    ProfileSerializer,
    SyncResultSerializer,
)
from progress.sync import sync_events


class SyncView(APIView):
    @extend_schema(request=SyncBatchSerializer, responses=SyncResultSerializer)
    def post(self, request: Request) -> Response:
        result = sync_events(
            user=get_user(request),
            raw_events=parse_body(SyncBatchSerializer, request)["events"],
            origin_digest=get_token_digest(request),
        )
        return Response(serialize_data(SyncResultSerializer, result))


class StateView(APIView):
    @extend_schema(responses=LearnerStateSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_data(LearnerStateSerializer, get_state(get_user(request))))


class ProfileView(APIView):
    @extend_schema(responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        profile = get_profile(get_user(request))
        if not profile.is_onboarded:
            raise NotFound("The learner has not finished onboarding.")
        return Response(serialize_data(ProfileSerializer, profile))


class LessonStartView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, lesson_id: str) -> Response:
        check_lesson_start(user=get_user(request), lesson_id=lesson_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
