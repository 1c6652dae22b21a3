import base64
import json

from rest_framework import serializers

from billing.purchases import PLATFORMS
from config.serializers import CamelCaseSerializer


class ReceiptSerializer(CamelCaseSerializer):
    platform = serializers.ChoiceField(PLATFORMS)
    receipt = serializers.CharField(max_length=20_000)


class EntitlementSerializer(CamelCaseSerializer):
    pro = serializers.BooleanField()
    product_id = serializers.CharField(allow_null=True)
    expires_at = serializers.DateTimeField(allow_null=True)


class AppStoreNotificationSerializer(CamelCaseSerializer):
    signed_payload = serializers.CharField(max_length=100_000)


class PubSubMessageSerializer(CamelCaseSerializer):
    data = serializers.CharField(max_length=20_000)  # type: ignore[assignment]

    def validate_data(self, data: str) -> dict[str, object]:
        try:
            return dict(json.loads(base64.b64decode(data)))
        except (ValueError, TypeError) as error:
            raise serializers.ValidationError("data must be a JSON object in base64.") from error


class GooglePlayNotificationSerializer(CamelCaseSerializer):
    message = PubSubMessageSerializer()
