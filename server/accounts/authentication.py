from typing import Any, cast

from django.db.models import F
from django.utils import timezone
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from knox.auth import TokenAuthentication
from knox.crypto import hash_token
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import User
from config.compiled_query import CompiledQuery, build_parameter

USER_BY_TOKEN = CompiledQuery(
    User.objects.filter(auth_token_set__digest=build_parameter("digest")).annotate(
        token_expiry=F("auth_token_set__expiry")
    )
)


class BearerTokenAuthentication(TokenAuthentication):  # type: ignore[misc]
    def authenticate_credentials(self, token: bytes) -> tuple[User, Any]:
        """Use one query. Unlike knox's version, leave expired tokens to the hourly task."""
        # hash_token accepts only text, and a token that is not UTF-8 then matches no digest.
        digest = hash_token(token.decode(errors="replace"))
        user = USER_BY_TOKEN.fetch_instance(digest=digest)
        if user is None or user.token_expiry < timezone.now():
            raise AuthenticationFailed("Invalid token.")
        auth_token = AuthToken(digest=digest, user=user, expiry=user.token_expiry)
        self.renew_token(auth_token)
        return cast("tuple[User, Any]", self.validate_user(auth_token))


class BearerTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerTokenAuthentication
    name = "bearerToken"
    priority = 1

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


def get_user(request: Request) -> User:
    """Return the learner of a request that passed IsAuthenticated."""
    return cast("User", request.user)


def get_token_digest(request: Request) -> str:
    """Return the digest of the request's token, which identifies the device."""
    return str(cast("Any", request.auth).digest)
