"""Apple requires an app to revoke the learner's refresh token when the account is deleted."""

from allauth.socialaccount.adapter import get_adapter
from allauth.socialaccount.providers.apple.client import AppleOAuth2Client
from allauth.socialaccount.providers.apple.views import AppleOAuth2Adapter
from requests import Response

TOKEN_URL = AppleOAuth2Adapter.access_token_url
REVOKE_URL = "https://appleid.apple.com/auth/revoke"


def exchange_authorization_code(code: str) -> str | None:
    """Return the refresh token, or None if Apple refuses `code`. Raises RequestException."""
    response = _post_to_apple(TOKEN_URL, {"grant_type": "authorization_code", "code": code})
    if response.status_code == 400 and response.json().get("error") == "invalid_grant":
        return None
    response.raise_for_status()
    return str(response.json()["refresh_token"])


def revoke_refresh_token(token: str) -> None:
    """Raises RequestException."""
    _post_to_apple(
        REVOKE_URL, {"token": token, "token_type_hint": "refresh_token"}
    ).raise_for_status()


def _post_to_apple(url: str, fields: dict[str, str]) -> Response:
    # allauth's own code exchange reports an outage and a refused code as the same error.
    adapter = get_adapter()
    app = adapter.get_app(None, "apple")
    client = AppleOAuth2Client(None, app.client_id, app.secret, "POST", TOKEN_URL, None)
    credentials = {"client_id": app.client_id, "client_secret": client.generate_client_secret()}
    with adapter.get_requests_session() as session:
        response: Response = session.post(url, data=credentials | fields)
    return response
