from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_token_digest, get_user
from accounts.deletion import delete_account
from accounts.email_codes import request_code, verify_code
from accounts.identities import get_or_create_user, sign_in_with_apple, verify_identity
from accounts.serializers import (
    AppleSignInSerializer,
    EmailCodeSerializer,
    EmailSignInSerializer,
    GoogleSignInSerializer,
    SessionSerializer,
)
from accounts.sessions import create_session, end_session
from config.serializers import parse_body, serialize_data
from config.throttling import HourlyThrottle
from config.views import PublicView


class SignInView(PublicView):
    throttle_classes = [HourlyThrottle]
    throttle_scope = "sign_in"


class EmailRequestView(SignInView):
    throttle_scope = "email_request"

    @extend_schema(request=EmailCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = parse_body(EmailCodeSerializer, request)
        request_code(email=body["email"], language=body.get("language", "en"))
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailVerifyView(SignInView):
    @extend_schema(request=EmailSignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        user = verify_code(**parse_body(EmailSignInSerializer, request))
        return Response(serialize_data(SessionSerializer, create_session(user)))


class AppleSignInView(SignInView):
    @extend_schema(request=AppleSignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        body = parse_body(AppleSignInSerializer, request)
        identity = verify_identity(
            request, provider="apple", token=body["identity_token"], nonce=body["nonce"]
        )
        user = sign_in_with_apple(identity, body["authorization_code"])
        return Response(
            serialize_data(SessionSerializer, create_session(user, provider_email=identity.email))
        )


class GoogleSignInView(SignInView):
    @extend_schema(request=GoogleSignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        body = parse_body(GoogleSignInSerializer, request)
        identity = verify_identity(
            request, provider="google", token=body["id_token"], nonce=body["nonce"]
        )
        user = get_or_create_user(identity)
        return Response(
            serialize_data(SessionSerializer, create_session(user, provider_email=identity.email))
        )


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(user=get_user(request), token_digest=get_token_digest(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(request=None, responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
