import shutil

import pytest
from django.conf import settings
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.tests.factories import create_client, create_user
from config.redis import get_redis_client

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def delete_redis_keys():
    yield
    redis_client = get_redis_client()
    for key in redis_client.scan_iter(f"{settings.RUN_NAME}[:.]*", count=1000):
        redis_client.delete(key)


@pytest.fixture(autouse=True)
def delete_stored_files():
    yield
    shutil.rmtree(settings.DATA_DIR, ignore_errors=True)


@pytest.fixture
def user(db):
    return create_user("learner@example.com")


@pytest.fixture
def api_client(user):
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    client = APIClient()
    client.default_format = "json"
    return client
