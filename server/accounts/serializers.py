import unicodedata
from typing import Any

from rest_framework import serializers

from config.languages import INTERFACE_LANGUAGES
from config.serializers import CamelCaseSerializer


class LowercaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class EmailCodeSerializer(CamelCaseSerializer):
    email = LowercaseEmailField(max_length=254)
    language = serializers.ChoiceField(INTERFACE_LANGUAGES, required=False)


class EmailSignInSerializer(CamelCaseSerializer):
    email = LowercaseEmailField(max_length=254)
    code = serializers.CharField(max_length=32)

    def validate_code(self, code: str) -> str:
        """A pasted code may hold spaces or full-width digits."""
        return "".join(unicodedata.normalize("NFKC", code).split())


class AppleSignInSerializer(CamelCaseSerializer):
    identity_token = serializers.CharField(max_length=8192)
    authorization_code = serializers.CharField(max_length=1024)
    nonce = serializers.CharField(max_length=256)


class GoogleSignInSerializer(CamelCaseSerializer):
    id_token = serializers.CharField(max_length=8192)
    nonce = serializers.CharField(max_length=256)


class UserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    user = UserSerializer()
