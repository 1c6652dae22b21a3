import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models import Q


class User(AbstractBaseUser):
    """A learner. There are no passwords: sign-in uses an email code, Apple or Google."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Null after deletion, which frees the address for a new account before the purge.
    email = models.EmailField(unique=True, null=True, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    deleted_at = models.DateTimeField(null=True)

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [
            models.Index(
                fields=["deleted_at"], condition=Q(deleted_at__isnull=False), name="deleted_users"
            )
        ]

    @property
    def is_active(self) -> bool:  # type: ignore[override]
        return self.deleted_at is None


class EmailCode(models.Model):
    """The current sign-in code of an address, and that address's send counter."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    send_count = models.PositiveSmallIntegerField(default=0)
    send_window_started_at = models.DateTimeField()


class AppleRefreshToken(models.Model):
    """Kept only so that account deletion can revoke it, as Apple requires."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    token = models.TextField()
