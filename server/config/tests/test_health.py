from unittest.mock import patch

import pytest
from django.db import OperationalError
from redis.exceptions import ConnectionError as RedisConnectionError

from accounts.tests.factories import get_error_code


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("target", "error"),
    [
        ("django.db.backends.utils.CursorWrapper.execute", OperationalError),
        ("redis.Redis.ping", RedisConnectionError),
    ],
    ids=["PostgreSQL", "Redis"],
)
def test_outage_answers_503(anonymous_client, target, error):
    with patch(target, side_effect=error):
        response = anonymous_client.get("/health")

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")


def test_unknown_path_has_the_error_shape(anonymous_client):
    assert get_error_code(anonymous_client.get("/missing")) == "not_found"
