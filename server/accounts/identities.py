"""Sign-in with an Apple or Google identity token."""

import hashlib
import time
from contextlib import suppress
from dataclasses import dataclass
from typing import Any

import jwt
from allauth.socialaccount.adapter import get_adapter
from allauth.socialaccount.models import SocialAccount
from django.core.cache import cache
from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction
from django.http import HttpRequest
from django.utils.crypto import constant_time_compare
from requests import RequestException

from accounts.apple_tokens import exchange_authorization_code
from accounts.models import AppleRefreshToken, User
from config.database import release_database_connection
from config.errors import BadRequestError, ServiceUnavailableError


class InvalidIdentityTokenError(BadRequestError):
    default_code = "invalid_identity_token"
    default_detail = "The identity token is invalid, expired or already used."


class ProviderUnavailableError(ServiceUnavailableError):
    default_code = "provider_unavailable"
    default_detail = "The identity provider is unavailable."


@dataclass(frozen=True)
class Identity:
    provider: str
    subject: str
    email: str
    # True if the provider vouches that the subject controls `email` now.
    is_email_trusted: bool


def verify_identity(request: HttpRequest, *, provider: str, token: str, nonce: str) -> Identity:
    login = _verify_token(request, provider, token)
    claims = login.account.extra_data
    nonce_hash = hashlib.sha256(nonce.encode()).hexdigest()
    if not constant_time_compare(claims.get("nonce", ""), nonce_hash):
        raise InvalidIdentityTokenError
    # allauth blocks a replay only for tokens with a `jti` claim, which Apple's lack.
    if not cache.add(f"nonce:{nonce_hash}", True, timeout=claims["exp"] - time.time() + 60):
        raise InvalidIdentityTokenError

    email = (claims.get("email") or "").lower()
    is_verified = any(address.verified for address in login.email_addresses)
    # Google verifies a third-party address only once, so its owner may have changed since.
    is_authoritative = provider == "apple" or email.endswith("@gmail.com") or "hd" in claims
    return Identity(provider, login.account.uid, email, is_verified and is_authoritative)


def sign_in_with_apple(identity: Identity, authorization_code: str) -> User:
    release_database_connection()
    try:
        refresh_token = exchange_authorization_code(authorization_code)
    except RequestException as error:
        raise ProviderUnavailableError from error
    if refresh_token is None:
        raise InvalidIdentityTokenError
    user = get_or_create_user(identity)
    AppleRefreshToken.objects.update_or_create(user=user, defaults={"token": refresh_token})
    return user


def get_or_create_user(identity: Identity) -> User:
    accounts = SocialAccount.objects.filter(provider=identity.provider, uid=identity.subject)
    if not accounts.exists():
        # An IntegrityError means that a parallel request linked the identity first.
        with suppress(IntegrityError), transaction.atomic():
            if identity.is_email_trusted:
                user, _ = User.objects.get_or_create(email=identity.email)
            else:
                user = User.objects.create()
            SocialAccount.objects.create(
                user=user, provider=identity.provider, uid=identity.subject
            )
    return User.objects.get(id=accounts.get().user_id)


def _verify_token(request: HttpRequest, provider_id: str, token: str) -> Any:
    """Check the signature, issuer, audience and expiry, and return allauth's SocialLogin."""
    provider = get_adapter().get_provider(request, provider_id)
    release_database_connection()
    try:
        # allauth takes the algorithm from the token, and raises TypeError on a symmetric one.
        if jwt.get_unverified_header(token).get("alg") != "RS256":
            raise InvalidIdentityTokenError
        return provider.verify_token(request, {"id_token": token})
    except jwt.PyJWTError as error:
        raise InvalidIdentityTokenError from error
    except ValidationError as error:
        if isinstance(error.__cause__, RequestException):
            raise ProviderUnavailableError from error
        raise InvalidIdentityTokenError from error
