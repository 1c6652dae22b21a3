from datetime import timedelta

from django.utils import timezone

from billing.entitlements import record_purchase
from billing.purchases import Purchase


def create_subscription(user):
    now = timezone.now()
    expires_at = now + timedelta(days=365)
    purchase = Purchase("ios", f"purchase-{user.id}", "deskspeak.pro.yearly", now, now, expires_at)
    return record_purchase(purchase, claimant=user)


def is_pro(client):
    return client.get("/state").json()["entitlement"]["pro"]
