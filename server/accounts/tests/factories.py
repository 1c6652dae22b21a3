import threading
import uuid
from concurrent.futures import ThreadPoolExecutor

from django.db import connection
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


def run_in_parallel(function, arguments):
    """Call `function` for each argument in its own thread and connection, all at once."""
    barrier = threading.Barrier(len(arguments))

    def call(argument):
        barrier.wait()
        try:
            return function(argument)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call, arguments))
