from datetime import timedelta

from django.utils import timezone
from knox.models import AuthToken

from accounts.tasks import delete_expired_data
from accounts.tests.factories import create_client


def test_sign_out_revokes_only_this_device(user, api_client):
    other_device = create_client(user)

    api_client.post("/auth/signout")

    assert api_client.get("/state").status_code == 401
    assert other_device.get("/state").status_code == 200


def test_unused_token_expires_after_90_days(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=91))

    assert api_client.get("/state").status_code == 401


def test_use_extends_the_token(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=80))
    api_client.get("/state")

    time_machine.shift(timedelta(days=80))

    assert api_client.get("/state").status_code == 200


def test_each_device_has_its_own_expiry(user, api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=91))
    recent_device = create_client(user)

    assert api_client.get("/state").status_code == 401
    assert recent_device.get("/state").status_code == 200


def test_hourly_task_deletes_only_expired_tokens(user, api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=91))
    recent_device = create_client(user)

    delete_expired_data()

    assert AuthToken.objects.count() == 1
    assert recent_device.get("/state").status_code == 200


def test_token_that_is_not_utf8_answers_401(db):
    assert create_client(token="\xff\xfe").get("/state").status_code == 401
