from typing import Any, cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from knox.auth import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import User


class BearerTokenAuthentication(TokenAuthentication):  # type: ignore[misc]
    def authenticate_credentials(self, token: bytes) -> tuple[User, Any]:
        # knox raises UnicodeDecodeError for a token that is not UTF-8.
        if not token.isalnum():
            raise AuthenticationFailed("Invalid token.")
        return cast("tuple[User, Any]", super().authenticate_credentials(token))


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
