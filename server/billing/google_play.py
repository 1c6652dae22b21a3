"""Reads subscriptions from the Google Play Developer API, and authenticates its notifications."""

import hashlib
import logging
from datetime import datetime
from functools import cache, partial
from urllib.parse import quote

from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import AuthorizedSession, Request
from google.oauth2.id_token import verify_oauth2_token
from google.oauth2.service_account import Credentials
from requests import RequestException, Response

from billing.purchases import InvalidReceiptError, Purchase, StoreUnavailableError
from config.errors import ForbiddenError

logger = logging.getLogger(__name__)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 5
UNKNOWN_TOKEN_STATUSES = (400, 404, 410)
# A canceled subscription only stops renewing: it is paid until its expiry time.
PAID_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


class GooglePlayVerifier:
    def verify_receipt(self, receipt: str) -> Purchase:
        reported_at = timezone.now()
        token = quote(receipt, safe="")
        subscription = _call_api("GET", f"subscriptionsv2/tokens/{token}").json()
        line_items = [item for item in subscription.get("lineItems", []) if "expiryTime" in item]
        if not line_items:
            raise InvalidReceiptError("The subscription is not paid yet.")
        line_item = max(line_items, key=lambda item: datetime.fromisoformat(item["expiryTime"]))

        is_paid = subscription["subscriptionState"] in PAID_STATES
        # Google refunds a purchase that is not acknowledged within 3 days.
        if is_paid and subscription["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING":
            _call_api("POST", f"subscriptions/{line_item['productId']}/tokens/{token}:acknowledge")

        account_ids = subscription.get("externalAccountIdentifiers", {})
        linked_token = subscription.get("linkedPurchaseToken")
        return Purchase(
            platform="android",
            purchase_id=_hash_token(receipt),
            product_id=line_item["productId"],
            # Every reply is the current state, so only the time of the request orders them.
            purchased_at=reported_at,
            reported_at=reported_at,
            expires_at=datetime.fromisoformat(line_item["expiryTime"]),
            is_revoked=not is_paid,
            account_token=account_ids.get("obfuscatedExternalAccountId", ""),
            replaced_purchase_id=_hash_token(linked_token) if linked_token and is_paid else "",
        )


def authenticate_push(authorization_header: str) -> None:
    """Check that Pub/Sub signed the request as the configured service account, or raise a 403."""
    if not authorization_header.startswith("Bearer "):
        raise ForbiddenError("The request has no Pub/Sub token.")
    options = settings.GOOGLE_PLAY
    try:
        claims = verify_oauth2_token(  # type: ignore[no-untyped-call]
            authorization_header.removeprefix("Bearer "),
            partial(Request(), timeout=TIMEOUT_SECONDS),
            audience=options["PUSH_AUDIENCE"],
        )
    except TransportError as error:
        raise StoreUnavailableError from error
    except (GoogleAuthError, ValueError) as error:
        raise ForbiddenError("The Pub/Sub token is invalid.") from error
    if claims.get("email") != options["PUSH_SERVICE_ACCOUNT"] or not claims.get("email_verified"):
        raise ForbiddenError("The Pub/Sub token belongs to another service account.")


def _call_api(method: str, path: str) -> Response:
    options = settings.GOOGLE_PLAY
    url = f"{API_URL}/{options['PACKAGE_NAME']}/purchases/{path}"
    credentials = _load_credentials(options["SERVICE_ACCOUNT_FILE"])
    try:
        with AuthorizedSession(credentials) as session:  # type: ignore[no-untyped-call]
            response: Response = session.request(method, url, timeout=TIMEOUT_SECONDS)  # type: ignore[no-untyped-call]
    except (GoogleAuthError, RequestException) as error:
        # The error's text holds the URL, and so the purchase token.
        logger.warning("The Google Play API is unreachable: %s", type(error).__name__)
        raise StoreUnavailableError from None
    if method == "GET" and response.status_code in UNKNOWN_TOKEN_STATUSES:
        raise InvalidReceiptError
    if not response.ok:
        logger.warning("The Google Play API answered %s with %d", method, response.status_code)
        raise StoreUnavailableError
    return response


@cache
def _load_credentials(path: str) -> Credentials:
    """Credentials are explicit, because google-auth's discovery queries a metadata server."""
    credentials: Credentials = Credentials.from_service_account_file(path, scopes=[API_SCOPE])  # type: ignore[no-untyped-call]
    return credentials


def _hash_token(purchase_token: str) -> str:
    return hashlib.sha256(purchase_token.encode()).hexdigest()
