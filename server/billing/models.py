from django.conf import settings
from django.db import models


class Subscription(models.Model):
    """A store subscription's latest known state.

    The row outlives its account, so that a receipt saved before a refund stays worthless.
    """

    pk = models.CompositePrimaryKey("platform", "purchase_id")
    platform = models.CharField(max_length=7)
    purchase_id = models.TextField(help_text="Apple's original transaction id, or a token hash.")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    product_id = models.TextField()
    purchased_at = models.DateTimeField()
    reported_at = models.DateTimeField()
    expires_at = models.DateTimeField()
    grace_expires_at = models.DateTimeField(null=True)
    is_revoked = models.BooleanField(default=False)
    is_replaced = models.BooleanField(default=False, help_text="A newer purchase took over.")
    updated_at = models.DateTimeField(auto_now=True)
