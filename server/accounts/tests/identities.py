import hashlib
import uuid

from rest_framework.test import APIClient

from accounts.tests.fake_identity_provider import sign_identity_token


def build_sign_in_body(provider, **claims):
    nonce = uuid.uuid4().hex
    token = sign_identity_token(
        provider, nonce=hashlib.sha256(nonce.encode()).hexdigest(), **claims
    )
    return {"identityToken": token, "idToken": token, "nonce": nonce, "authorizationCode": "code"}


def sign_in(provider, body=None, **claims):
    body = body or build_sign_in_body(provider, **claims)
    return APIClient().post(f"/auth/{provider}", body, format="json")
