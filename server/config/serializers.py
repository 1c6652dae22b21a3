from typing import Any

from rest_framework import serializers
from rest_framework.fields import Field


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Fields are snake_case in Python and camelCase in JSON. Map keys are left unchanged."""

    def get_fields(self) -> dict[str, Field[Any, Any, Any, Any]]:
        renamed_fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name and field.source is None:
                field.source = name
            renamed_fields[json_name] = field
        return renamed_fields
