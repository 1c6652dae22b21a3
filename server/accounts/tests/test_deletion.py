from datetime import timedelta

import pytest
from django.apps import apps
from django.conf import settings
from django.core.files.storage import storages
from django.db import models
from django.utils import timezone

from accounts.models import User
from accounts.tasks import delete_expired_data, purge_deleted_accounts
from accounts.tests.factories import create_client
from accounts.tests.identities import sign_in
from billing.models import Subscription
from billing.tests.factories import create_subscription
from config.celery import app
from content.tests.factories import create_badge, create_speech_target
from progress.limits import count_read
from progress.tests.course import build_event_of_each_type, create_content
from speech.models import Attempt, Recording
from speech.tests.factories import create_audio_key

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("identity_provider")]

USER_FIELDS = [
    field
    for model in apps.get_models()
    for field in model._meta.concrete_fields
    if field.related_model is User
]
# allauth installs this table, but the app never writes to it.
UNUSED_TABLES = {"account.EmailAddress"}


def list_tables_with_rows(user_id):
    return {
        field.model._meta.label
        for field in USER_FIELDS
        if field.model._default_manager.filter(**{field.name: user_id}).exists()
    }


def create_active_learner(email):
    """Return a learner with a row in every table, and a signed-in client."""
    session = sign_in("apple", sub=email, email=email).json()
    user, client = User.objects.get(email=email), create_client(token=session["token"])
    client.post("/sync", {"events": build_event_of_each_type()})
    count_read(user=user, read_id="read-1")
    create_subscription(user)
    Attempt.objects.create(user=user, audio_key=create_audio_key(client), target_id="target-1")
    return user, client


def has_recording_files(user):
    return bool(storages["recordings"].listdir(str(user.id))[1])


@pytest.fixture
def learner():
    create_content()
    create_speech_target("target-1")
    create_badge("first-lesson", metric="lessons_completed", threshold=1)
    return create_active_learner("learner@example.com")


def purge_after(time_machine, days):
    time_machine.move_to(timezone.now() + timedelta(days=days))
    purge_deleted_accounts()


def test_purge_empties_every_table_that_refers_to_the_user(learner, time_machine):
    user, client = learner
    all_tables = {field.model._meta.label for field in USER_FIELDS}
    assert list_tables_with_rows(user.id) == all_tables - UNUSED_TABLES

    client.delete("/account")
    purge_after(time_machine, days=7)

    assert list_tables_with_rows(user.id) == set()
    assert not User.objects.filter(id=user.id).exists()


def test_only_subscriptions_outlive_their_user():
    kept_models = [
        field.model for field in USER_FIELDS if field.remote_field.on_delete is not models.CASCADE
    ]

    assert kept_models == [Subscription]


def test_purge_deletes_recording_files(learner, time_machine):
    user, client = learner
    client.delete("/account")

    purge_after(time_machine, days=7)

    assert not has_recording_files(user)


def test_purge_leaves_other_learners_alone(learner, time_machine):
    other_user, _ = create_active_learner("other@example.com")
    other_tables = list_tables_with_rows(other_user.id)
    learner[1].delete("/account")

    purge_after(time_machine, days=7)

    assert list_tables_with_rows(other_user.id) == other_tables
    assert has_recording_files(other_user)


def test_deletion_revokes_every_token_at_once(user, api_client):
    other_device = create_client(user)

    assert api_client.delete("/account").status_code == 204
    assert other_device.get("/state").status_code == 401


def test_sign_in_after_deletion_starts_a_new_account():
    session = sign_in("google").json()
    create_client(token=session["token"]).delete("/account")

    assert sign_in("google").json()["user"]["id"] != session["user"]["id"]


def test_deletion_revokes_the_apple_token(identity_provider):
    create_client(token=sign_in("apple").json()["token"]).delete("/account")

    assert identity_provider.revoked_tokens == ["refresh-code"]


def test_purge_retries_a_failed_apple_revocation(identity_provider):
    client = create_client(token=sign_in("apple").json()["token"])
    identity_provider.is_available = False
    assert client.delete("/account").status_code == 204
    identity_provider.is_available = True

    purge_deleted_accounts()

    assert identity_provider.revoked_tokens == ["refresh-code"]


def test_recordings_expire_after_30_days(user, api_client, time_machine):
    create_audio_key(api_client)
    time_machine.move_to(timezone.now() + timedelta(days=30))

    delete_expired_data()

    assert not Recording.objects.exists()
    assert not has_recording_files(user)


def test_beat_schedules_both_cleanup_tasks():
    tasks = {app.tasks[entry["task"]].name for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert tasks == {purge_deleted_accounts.name, delete_expired_data.name}
