"""Verifies the App Store's signed transactions and server notifications."""

from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from functools import cache
from pathlib import Path
from typing import Any, TypeVar

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from django.conf import settings

from billing.purchases import InvalidReceiptError, Purchase, StoreUnavailableError

Payload = TypeVar("Payload")


class AppStoreVerifier:
    def __init__(self) -> None:
        options: dict[str, Any] = settings.APP_STORE
        root_certificate = Path(options["ROOT_CERTIFICATE_FILE"]).read_bytes()
        # Never the Xcode or LocalTesting environment: the library skips their signatures.
        environments = [Environment.PRODUCTION]
        if options["ACCEPT_SANDBOX"]:
            environments.append(Environment.SANDBOX)
        self.verifiers = [
            _create_verifier(
                root_certificate,
                options["CHECK_REVOCATION"],
                environment,
                options["BUNDLE_ID"],
                options["APP_ID"],
            )
            for environment in environments
        ]

    def verify_receipt(self, receipt: str) -> Purchase:
        transaction = self._decode(SignedDataVerifier.verify_and_decode_signed_transaction, receipt)
        if not (transaction.purchaseDate and transaction.signedDate and transaction.expiresDate):
            raise InvalidReceiptError("The transaction is not a subscription.")
        return Purchase(
            platform="ios",
            purchase_id=str(transaction.originalTransactionId),
            product_id=str(transaction.productId),
            purchased_at=_parse_timestamp(transaction.purchaseDate),
            reported_at=_parse_timestamp(transaction.signedDate),
            expires_at=_parse_timestamp(transaction.expiresDate),
            is_revoked=transaction.revocationDate is not None,
            account_token=transaction.appAccountToken or "",
        )

    def verify_notification(self, signed_payload: str) -> Purchase | None:
        """Return the notification's purchase, or None if it has none, as in a test message."""
        data = self._decode(SignedDataVerifier.verify_and_decode_notification, signed_payload).data
        if data is None or data.signedTransactionInfo is None:
            return None
        purchase = self.verify_receipt(data.signedTransactionInfo)
        if data.signedRenewalInfo:
            decode_renewal = SignedDataVerifier.verify_and_decode_renewal_info
            grace_end = self._decode(decode_renewal, data.signedRenewalInfo).gracePeriodExpiresDate
            if grace_end:
                return replace(purchase, grace_expires_at=_parse_timestamp(grace_end))
        return purchase

    def _decode(self, decode: Callable[[SignedDataVerifier, str], Payload], jws: str) -> Payload:
        for verifier in self.verifiers:
            try:
                return decode(verifier, jws)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError from error
        raise InvalidReceiptError


@cache
def _create_verifier(root_certificate: bytes, *arguments: Any) -> SignedDataVerifier:
    """Cached, because a verifier remembers its recent online revocation checks."""
    return SignedDataVerifier([root_certificate], *arguments)


def _parse_timestamp(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
