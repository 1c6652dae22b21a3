from typing import Any

from drf_spectacular import openapi
from rest_framework import serializers

from config.serializers import CamelCaseSerializer


class ErrorDetailSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True)


class ErrorResponseSerializer(CamelCaseSerializer):
    type = serializers.CharField()
    errors = ErrorDetailSerializer(many=True)  # type: ignore[assignment]


class AutoSchema(openapi.AutoSchema):
    """Adds the shared error shape to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error = self.resolve_serializer(ErrorResponseSerializer, "response")
            content = {"application/json": {"schema": error.ref}}
            operation["responses"]["4XX"] = {"description": "Refused", "content": content}
            operation["responses"]["503"] = {"description": "Retry later", "content": content}
        return operation
