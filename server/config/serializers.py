from functools import cache
from typing import Any

from rest_framework import serializers
from rest_framework.fields import Field
from rest_framework.request import Request


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


# Fields are snake_case in Python and camelCase in JSON. Map keys are left unchanged.
# A docstring here would become the description of every OpenAPI component.
class CamelCaseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Field[Any, Any, Any, Any]]:
        renamed_fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name and field.source is None:
                field.source = name
            renamed_fields[json_name] = field
        return renamed_fields


@cache
def get_serializer(
    serializer_class: type[CamelCaseSerializer], **context: str
) -> CamelCaseSerializer:
    """Return an instance that all requests share, because building its fields is slow.

    Call only `run_validation` and `to_representation`, which keep no state.
    """
    return serializer_class(context=context)


def serialize_data(serializer_class: type[CamelCaseSerializer], data: Any, **context: str) -> Any:
    """Return the representation of `data`, or of each of its items if it is a list."""
    serializer = get_serializer(serializer_class, **context)
    if isinstance(data, list):
        return [serializer.to_representation(item) for item in data]
    return serializer.to_representation(data)


def parse_body(serializer_class: type[CamelCaseSerializer], request: Request) -> dict[str, Any]:
    """Return the validated request body, or raise a 400."""
    return dict(get_serializer(serializer_class).run_validation(request.data))
