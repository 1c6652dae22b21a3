from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_token_digest, get_user
from billing.entitlements import verify_receipt
from billing.google_play import authenticate_push
from billing.notifications import handle_app_store_notification, handle_google_play_notification
from billing.serializers import (
    AppStoreNotificationSerializer,
    EntitlementSerializer,
    GooglePlayNotificationSerializer,
    ReceiptSerializer,
)
from config.serializers import parse_body, serialize_data
from config.throttling import HourlyThrottle
from config.views import PublicView


class VerifyReceiptView(APIView):
    throttle_classes = [HourlyThrottle]
    throttle_scope = "receipt"

    @extend_schema(request=ReceiptSerializer, responses=EntitlementSerializer)
    def post(self, request: Request) -> Response:
        entitlement = verify_receipt(
            user=get_user(request),
            origin_digest=get_token_digest(request),
            **parse_body(ReceiptSerializer, request),
        )
        return Response(serialize_data(EntitlementSerializer, entitlement))


class AppStoreNotificationView(PublicView):
    @extend_schema(request=AppStoreNotificationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = parse_body(AppStoreNotificationSerializer, request)
        handle_app_store_notification(body["signed_payload"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class GooglePlayNotificationView(PublicView):
    @extend_schema(request=GooglePlayNotificationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        authenticate_push(request.headers.get("Authorization", ""))
        body = parse_body(GooglePlayNotificationSerializer, request)
        handle_google_play_notification(body["message"]["data"])
        return Response(status=status.HTTP_204_NO_CONTENT)
