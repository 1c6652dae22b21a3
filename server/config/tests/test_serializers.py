from rest_framework import serializers

from config.serializers import CamelCaseSerializer


class ExampleSerializer(CamelCaseSerializer):
    step_index = serializers.IntegerField()
    counts = serializers.DictField(child=serializers.IntegerField())


def test_output_renames_fields_but_not_map_keys():
    serializer = ExampleSerializer({"step_index": 2, "counts": {"best_streak": 3}})

    assert serializer.data == {"stepIndex": 2, "counts": {"best_streak": 3}}


def test_validated_data_uses_snake_case():
    serializer = ExampleSerializer(data={"stepIndex": 2, "counts": {"B2": 1}})

    serializer.is_valid(raise_exception=True)

    assert serializer.validated_data == {"step_index": 2, "counts": {"B2": 1}}
