"""The stores' server notifications: renewals, expiries and refunds."""

from contextlib import suppress
from typing import Any

from billing.app_store import AppStoreVerifier
from billing.entitlements import record_purchase
from billing.google_play import GooglePlayVerifier
from billing.purchases import PRODUCT_IDS, InvalidReceiptError


def handle_app_store_notification(signed_payload: str) -> None:
    purchase = AppStoreVerifier().verify_notification(signed_payload)
    if purchase and purchase.product_id in PRODUCT_IDS:
        record_purchase(purchase)


def handle_google_play_notification(notification: dict[str, Any]) -> None:
    """A notification is only a reason to read the subscription again."""
    change = notification.get("subscriptionNotification") or notification.get(
        "voidedPurchaseNotification"
    )
    if change:
        # Pub/Sub redelivers after any error, which cannot help with a token that Google forgot.
        with suppress(InvalidReceiptError):
            record_purchase(GooglePlayVerifier().verify_receipt(change["purchaseToken"]))
