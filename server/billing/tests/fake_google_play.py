import re
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from accounts.tests.fake_identity_provider import (
    build_google_certificates,
    encode_private_key,
    get_signing_key,
)
from billing.google_play import API_URL

TOKEN_URL = "https://oauth2.googleapis.com/token"


def build_service_account():
    return {
        "client_email": "billing@example.com",
        "private_key": encode_private_key(get_signing_key()),
        "token_uri": TOKEN_URL,
    }


class FakeGooglePlay:
    """Registers Google's endpoints on a `responses` mock. Other URLs raise ConnectionError."""

    def __init__(self, http_mock):
        self.http_mock = http_mock
        self.url = f"{API_URL}/{settings.GOOGLE_PLAY['PACKAGE_NAME']}/purchases"
        http_mock.post(TOKEN_URL, json={"access_token": "access", "expires_in": 3600})
        http_mock.get(
            "https://www.googleapis.com/oauth2/v1/certs", json=build_google_certificates()
        )
        self.acknowledgement = http_mock.post(
            re.compile(f"{self.url}/subscriptions/.*:acknowledge")
        )

    def set_reply(self, token, **reply):
        self.http_mock.upsert("GET", f"{self.url}/subscriptionsv2/tokens/{token}", **reply)

    def set_subscription(self, token, state="ACTIVE", *, remaining_days=10, **fields):
        expiry_time = (timezone.now() + timedelta(days=remaining_days)).isoformat()
        subscription = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [{"productId": "deskspeak.pro.monthly", "expiryTime": expiry_time}],
        }
        self.set_reply(token, json=subscription | fields)

    def refuse_other_tokens(self):
        self.http_mock.get(re.compile(f"{self.url}/subscriptionsv2/.*"), status=400)
