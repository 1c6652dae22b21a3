from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models.functions import Greatest
from django.utils import timezone

from accounts.models import User
from accounts.updates import notify_user
from billing.models import Subscription
from billing.purchases import PRODUCT_IDS, InvalidReceiptError, Purchase, get_receipt_verifier
from config.compiled_query import CompiledQuery, build_parameter
from config.database import release_database_connection
from config.errors import ConflictError

UNREVOKED_SUBSCRIPTIONS = Subscription.objects.filter(is_revoked=False, is_replaced=False).annotate(
    ends_at=Greatest("expires_at", "grace_expires_at")
)
ACTIVE_TERMS = CompiledQuery(
    UNREVOKED_SUBSCRIPTIONS.filter(
        user=build_parameter("user_id"), ends_at__gt=build_parameter("now")
    )
    .order_by("-ends_at")
    .values_list("product_id", "ends_at")
)


@dataclass(frozen=True)
class Entitlement:
    pro: bool = False
    product_id: str | None = None
    expires_at: datetime | None = None


def get_entitlement(user: User) -> Entitlement:
    rows = ACTIVE_TERMS.fetch_rows(user_id=user.id, now=timezone.now())
    return Entitlement(True, *rows[0]) if rows else Entitlement()


def verify_receipt(*, user: User, platform: str, receipt: str, origin_digest: str) -> Entitlement:
    release_database_connection()
    purchase = get_receipt_verifier(platform).verify_receipt(receipt)
    subscription = record_purchase(purchase, claimant=user, origin_digest=origin_digest)
    if not UNREVOKED_SUBSCRIPTIONS.filter(pk=subscription.pk, ends_at__gt=timezone.now()).exists():
        raise InvalidReceiptError("The subscription is expired, refunded or not paid yet.")
    if subscription.user_id != user.id:
        raise ConflictError("Another account holds this purchase.", code="receipt_in_use")
    return get_entitlement(user)


@transaction.atomic
def record_purchase(
    purchase: Purchase, *, claimant: User | None = None, origin_digest: str = ""
) -> Subscription:
    """Store `purchase` unless newer state is stored, and tell the accounts whose Pro changes."""
    if purchase.product_id not in PRODUCT_IDS:
        raise InvalidReceiptError("The receipt is for an unknown product.")
    subscription = _lock_subscription(purchase, purchase.purchase_id)
    previous_user_id = subscription.user_id
    previous_terms = _get_terms(subscription)

    # A refund of an earlier period is reported later, but must not replace the current period.
    version = (purchase.purchased_at, purchase.reported_at)
    is_latest = version >= (subscription.purchased_at, subscription.reported_at)
    if is_latest:
        subscription.purchased_at, subscription.reported_at = version
        subscription.product_id = purchase.product_id
        subscription.expires_at = purchase.expires_at
        subscription.is_revoked = purchase.is_revoked
    # Only notifications carry the grace period, and they can arrive after a newer receipt.
    if purchase.grace_expires_at and purchase.purchased_at == subscription.purchased_at:
        subscription.grace_expires_at = purchase.grace_expires_at
    subscription.user_id = _find_live_user_id(
        _parse_user_id(purchase.account_token) if is_latest else None,
        previous_user_id,
        claimant.id if claimant else None,
    )
    subscription.save()

    changed_user_ids = set()
    if _get_terms(subscription) != previous_terms:
        changed_user_ids = {previous_user_id, subscription.user_id}
    if purchase.replaced_purchase_id:
        replaced = _lock_subscription(purchase, purchase.replaced_purchase_id)
        if not replaced.is_replaced:
            replaced.is_replaced = True
            replaced.save()
            changed_user_ids.add(replaced.user_id)
    for user_id in filter(None, changed_user_ids):
        notify_user(user_id=user_id, update_type="entitlementChanged", origin_digest=origin_digest)
    return subscription


def _lock_subscription(purchase: Purchase, purchase_id: str) -> Subscription:
    subscription, _ = Subscription.objects.select_for_update().get_or_create(
        platform=purchase.platform,
        purchase_id=purchase_id,
        defaults={
            "purchased_at": purchase.purchased_at,
            "reported_at": purchase.reported_at,
            "expires_at": purchase.expires_at,
        },
    )
    return subscription


def _get_terms(subscription: Subscription) -> tuple[object, ...]:
    return (
        subscription.user_id,
        subscription.product_id,
        subscription.expires_at,
        subscription.grace_expires_at,
        subscription.is_revoked,
    )


def _find_live_user_id(*user_ids: UUID | None) -> UUID | None:
    """Return the first of `user_ids` whose account is not deleted."""
    live_users = User.objects.filter(id__in=filter(None, user_ids), deleted_at__isnull=True)
    live_ids = set(live_users.values_list("id", flat=True))
    return next((user_id for user_id in user_ids if user_id in live_ids), None)


def _parse_user_id(account_token: str) -> UUID | None:
    try:
        return UUID(account_token)
    except ValueError:
        return None
