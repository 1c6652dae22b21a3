from typing import Any

from django.utils import timezone
from knox.models import AuthToken

from accounts.models import User
from accounts.updates import recheck_sockets


def create_session(user: User, *, provider_email: str = "") -> dict[str, Any]:
    """Issue a device's token. `provider_email` is shown if the account has no address."""
    _, token = AuthToken.objects.create(user)
    return {"token": token, "user": {"id": user.id, "email": user.email or provider_email}}


def end_session(*, user: User, token_digest: str) -> None:
    AuthToken.objects.filter(digest=token_digest).delete()
    recheck_sockets(user_id=user.id)


def end_all_sessions(user: User) -> None:
    AuthToken.objects.filter(user=user).delete()
    recheck_sockets(user_id=user.id)


def delete_expired_sessions() -> None:
    AuthToken.objects.filter(expiry__lt=timezone.now()).delete()
