from datetime import timedelta

from django.utils import timezone

from billing.purchases import InvalidReceiptError, Purchase


class FakeReceiptVerifier:
    """Accepts `dev:PRODUCT_ID:TRANSACTION_ID` as a subscription that has just renewed."""

    def verify_receipt(self, receipt: str) -> Purchase:
        match receipt.split(":"):
            case ["dev", product_id, transaction_id]:
                now = timezone.now()
                return Purchase(
                    platform="dev",
                    purchase_id=transaction_id,
                    product_id=product_id,
                    purchased_at=now,
                    reported_at=now,
                    expires_at=now + timedelta(days=365 if product_id.endswith("yearly") else 30),
                )
        raise InvalidReceiptError
