import json
import shutil
from pathlib import Path

import pytest
import responses
from django.conf import settings
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.tests.factories import create_client, create_user
from accounts.tests.fake_identity_provider import FakeIdentityProvider
from billing.tests.fake_app_store import FakeAppStore
from billing.tests.fake_google_play import FakeGooglePlay, build_service_account
from config.redis import get_redis_client
from content.listing import serialize_published

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.register_profile("thorough", deadline=None, database=None, max_examples=1000)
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


@pytest.fixture(autouse=True)
def clear_content_lists():
    """Factories create content without a publication, so the cache key would not change."""
    serialize_published.cache_clear()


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


@pytest.fixture
def identity_provider(monkeypatch):
    provider = FakeIdentityProvider()
    monkeypatch.setattr(
        "allauth.socialaccount.adapter.DefaultSocialAccountAdapter.get_requests_session",
        lambda adapter: provider.create_session(),
    )
    return provider


@pytest.fixture
def app_store():
    store = FakeAppStore()
    settings.DATA_DIR.mkdir(exist_ok=True)
    Path(settings.APP_STORE["ROOT_CERTIFICATE_FILE"]).write_bytes(store.root_certificate)
    return store


@pytest.fixture
def google_play():
    settings.DATA_DIR.mkdir(exist_ok=True)
    service_account = json.dumps(build_service_account())
    Path(settings.GOOGLE_PLAY["SERVICE_ACCOUNT_FILE"]).write_text(service_account)
    with responses.RequestsMock(assert_all_requests_are_fired=False) as http_mock:
        yield FakeGooglePlay(http_mock)
