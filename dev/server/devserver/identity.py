from allauth.socialaccount.adapter import DefaultSocialAccountAdapter
from drf_spectacular.utils import extend_schema
from requests import Session
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.tests.fake_identity_provider import ISSUERS, FakeIdentityProvider, sign_identity_token
from config.serializers import CamelCaseSerializer, parse_body
from config.views import PublicView


class FakeProviderAdapter(DefaultSocialAccountAdapter):  # type: ignore[misc]
    def get_requests_session(self) -> Session:
        return FakeIdentityProvider().create_session()


class IdentityTokenSerializer(CamelCaseSerializer):
    provider = serializers.ChoiceField(list(ISSUERS))
    nonce = serializers.CharField()
    email = serializers.EmailField(required=False)


class IdentityTokenView(PublicView):
    """Plays the native sign-in sheet.

    Like the real providers, it puts the nonce that it is given into the token, so the caller
    sends the SHA-256 hex here and the raw value to /auth/apple or /auth/google.
    """

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        body = parse_body(IdentityTokenSerializer, request)
        email = body.get("email", f"{body['provider']}@example.com")
        token = sign_identity_token(
            body["provider"], nonce=body["nonce"], sub=email, email=email, hd=email.split("@")[-1]
        )
        return Response({"token": token})
