from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import build_error_body
from config.redis import get_redis_client
from config.serializers import CamelCaseSerializer


class PublicView(APIView):
    # Without an authenticator, a stale token is ignored.
    authentication_classes = []
    permission_classes = []


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answer 200 if PostgreSQL and Redis respond, and 503 otherwise."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        get_redis_client().ping()
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body(400, "invalid", "The request is malformed."), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body(404, "not_found", "No such path."), status=404)
