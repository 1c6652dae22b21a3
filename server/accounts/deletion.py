import logging
from datetime import timedelta

from allauth.socialaccount.models import SocialAccount
from django.db import transaction
from django.utils import timezone
from requests import RequestException

from accounts.apple_tokens import revoke_refresh_token
from accounts.models import AppleRefreshToken, EmailCode, User
from accounts.sessions import end_all_sessions
from speech.services import delete_user_recordings

logger = logging.getLogger(__name__)

# Leaves time to retry Apple's revocation, and time for a failed purge within the 30 days promised.
PURGE_DELAY = timedelta(days=7)


def delete_account(user: User) -> None:
    """End every session and free the learner's identities. `purge_accounts` removes the data."""
    with transaction.atomic():
        EmailCode.objects.filter(email=user.email).update(code_hash="")
        SocialAccount.objects.filter(user=user).delete()
        User.objects.filter(id=user.id).update(email=None, deleted_at=timezone.now())
        end_all_sessions(user)
    _revoke_apple_token(user)


def purge_accounts() -> None:
    deleted_users = User.objects.filter(deleted_at__isnull=False)
    for user in deleted_users.filter(applerefreshtoken__isnull=False):
        _revoke_apple_token(user)
    for user in deleted_users.filter(deleted_at__lte=timezone.now() - PURGE_DELAY):
        delete_user_recordings(user_id=user.id)
        user.delete()


def _revoke_apple_token(user: User) -> None:
    refresh_token = AppleRefreshToken.objects.filter(user=user).first()
    if refresh_token is None:
        return
    try:
        revoke_refresh_token(refresh_token.token)
    except RequestException:
        logger.warning("Apple did not revoke the token of user %s; the purge retries", user.id)
    else:
        refresh_token.delete()
