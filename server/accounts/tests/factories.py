import uuid

from knox.models import AuthToken
from rest_framework.test import APIClient

from accounts.models import User


def create_user(email=None):
    return User.objects.create(email=email or f"{uuid.uuid4().hex}@example.com")


def create_token(user):
    _, token = AuthToken.objects.create(user)
    return token


def create_client(user=None, token=None):
    """Return a client signed in as `user` on a new device, or with `token`."""
    client = APIClient()
    client.default_format = "json"
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token or create_token(user)}")
    return client


def get_error_code(response):
    return response.json()["errors"][0]["code"]
