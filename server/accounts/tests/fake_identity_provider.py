"""Apple's and Google's identity endpoints, answered in process with locally generated keys."""

import io
import json
import time
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from urllib.parse import parse_qsl

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from requests import PreparedRequest, Response, Session
from requests.adapters import BaseAdapter

from config.identity_providers import build_identity_providers

KEY_ID = "local-key"
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
AUDIENCES = {"apple": "com.example.deskspeak", "google": "deskspeak-web-client"}
REFUSED_AUTHORIZATION_CODE = "refused-code"


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(key: rsa.RSAPrivateKey | ec.EllipticCurvePrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def build_provider_settings() -> dict[str, Any]:
    return build_identity_providers(
        apple_bundle_id=AUDIENCES["apple"],
        apple_team_id="LOCALTEAM",
        apple_key_id="LOCALKEY",
        apple_private_key=encode_private_key(ec.generate_private_key(ec.SECP256R1())),
        google_client_id=AUDIENCES["google"],
    )


def sign_identity_token(provider: str, *, key: Any = None, **claims: Any) -> str:
    """`claims` replace the defaults."""
    now = int(time.time())
    defaults = {
        "iss": ISSUERS[provider],
        "aud": AUDIENCES[provider],
        "sub": "subject-1",
        "iat": now,
        "exp": now + 600,
        "email": "learner@gmail.com",
        "email_verified": True,
    }
    return jwt.encode(defaults | claims, key or get_signing_key(), "RS256", {"kid": KEY_ID})


def build_google_certificates() -> dict[str, str]:
    key = get_signing_key()
    name = x509.Name.from_rfc4514_string("CN=Local identity provider")
    now = datetime.now(UTC)
    certificate = x509.CertificateBuilder(
        name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1)
    ).sign(key, hashes.SHA256())
    return {KEY_ID: certificate.public_bytes(serialization.Encoding.PEM).decode()}


class FakeIdentityProvider(BaseAdapter):
    def __init__(self) -> None:
        super().__init__()
        self.is_available = True
        self.revoked_tokens: list[str] = []

    def create_session(self) -> Session:
        session = Session()
        session.mount("https://", self)
        return session

    def send(self, request: PreparedRequest, *args: Any, **kwargs: Any) -> Response:
        status_code, body = self._answer(request) if self.is_available else (503, {})
        response = Response()
        response.status_code = status_code
        response.raw = io.BytesIO(json.dumps(body).encode())
        return response

    def close(self) -> None:
        pass

    def _answer(self, request: PreparedRequest) -> tuple[int, dict[str, Any]]:
        fields = dict(parse_qsl(str(request.body)))
        match request.url:
            case "https://www.googleapis.com/oauth2/v1/certs":
                return 200, build_google_certificates()
            case "https://appleid.apple.com/auth/keys":
                public_key = get_signing_key().public_key()
                key = jwt.algorithms.RSAAlgorithm.to_jwk(public_key, as_dict=True)
                return 200, {"keys": [{**key, "kid": KEY_ID}]}
            case "https://appleid.apple.com/auth/token":
                if fields["code"] == REFUSED_AUTHORIZATION_CODE:
                    return 400, {"error": "invalid_grant"}
                return 200, {"refresh_token": f"refresh-{fields['code']}"}
            case "https://appleid.apple.com/auth/revoke":
                self.revoked_tokens.append(fields["token"])
                return 200, {}
        return 404, {}
