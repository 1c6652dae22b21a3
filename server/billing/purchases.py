"""The interface between entitlements and the stores."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from config.errors import BadRequestError, ServiceUnavailableError

PLATFORMS = ("ios", "android")
PRODUCT_IDS = ("deskspeak.pro.yearly", "deskspeak.pro.monthly")


class InvalidReceiptError(BadRequestError):
    default_code = "invalid_receipt"
    default_detail = "The store did not issue this receipt for this app."


class StoreUnavailableError(ServiceUnavailableError):
    default_code = "store_unavailable"
    default_detail = "The store is unavailable."


@dataclass(frozen=True)
class Purchase:
    """What a store reported about a subscription at `reported_at`."""

    platform: str
    purchase_id: str
    product_id: str
    purchased_at: datetime
    reported_at: datetime
    expires_at: datetime
    is_revoked: bool = False
    grace_expires_at: datetime | None = None
    # The user id that the app attached to the purchase.
    account_token: str = ""
    replaced_purchase_id: str = ""


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> Purchase:
        """Raises InvalidReceiptError or StoreUnavailableError."""


def get_receipt_verifier(platform: str) -> ReceiptVerifier:
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIERS[platform])()
    return verifier
