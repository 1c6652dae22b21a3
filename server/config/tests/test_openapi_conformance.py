"""Schemathesis sends generated requests, valid and invalid, to every operation in process."""

import uuid

import schemathesis
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.tests.factories import create_client, create_token, create_user
from content.models import Concept, Course, Lesson, Mission, Roleplay, SpeechTarget
from content.tests.sources import ContentDirectory
from library.models import GlossaryEntry, Read, Template
from speech.tasks import score_attempt
from speech.tests.factories import create_audio_key

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
MODELS_BY_PATH = {
    "/missions/{id}": Mission,
    "/lessons/{id}": Lesson,
    "/lessons/{lesson_id}/start": Lesson,
    "/roleplays/{id}": Roleplay,
    "/reads/{id}": Read,
    "/templates/{id}": Template,
}
MODELS_BY_EVENT_FIELD = {
    "courseId": Course,
    "lessonId": Lesson,
    "roleplayId": Roleplay,
    "conceptId": Concept,
    "readId": Read,
    "glossaryId": GlossaryEntry,
    "templateId": Template,
}


def use_existing_ids(case, user):
    """Random ids only reach 404s and rejections, so some cases get real ones."""
    if model := MODELS_BY_PATH.get(case.path):
        case.path_parameters = dict.fromkeys(case.path_parameters, model.objects.first().id)
    elif case.path == "/sounds/{phoneme}/drill":
        case.path_parameters = {"phoneme": "AH"}
    elif case.path == "/attempts":
        target = SpeechTarget.objects.first()
        audio_key = create_audio_key(create_client(user))
        case.body = {"audioKey": audio_key, "refType": target.ref_type, "refId": target.id}
    elif case.path == "/sync":
        for event in case.body["events"]:
            event.update(id=str(uuid.uuid4()), timezone="Asia/Tokyo")
            fields = event["changes"] if event["type"] == "profileUpdated" else event
            for name in fields.keys() & MODELS_BY_EVENT_FIELD.keys():
                fields[name] = MODELS_BY_EVENT_FIELD[name].objects.first().id


def check_operation(operation, mode, *, has_existing_ids):
    @hypothesis_settings(
        max_examples=hypothesis_settings.default.max_examples // 10,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def check(case):
        user = create_user()
        if has_existing_ids:
            use_existing_ids(case, user)
        case.headers = {
            "Authorization": f"Bearer {create_token(user)}",
            "Accept-Encoding": "identity",
        }
        case.call_and_validate(checks=CHECKS)

    check()


def test_every_reply_matches_the_openapi_file(
    transactional_db, tmp_path, settings, monkeypatch, identity_provider, app_store, google_play
):
    settings.ALLOWED_HOSTS = ["localhost"]
    settings.HOURLY_REQUEST_LIMITS = dict.fromkeys(settings.HOURLY_REQUEST_LIMITS, 100_000)
    settings.SPEECH_SCORER = "speech.tests.fakes.FixedConfidenceScorer"
    monkeypatch.setattr(score_attempt, "delay", score_attempt)
    google_play.refuse_other_tokens()
    content = ContentDirectory(tmp_path / "content")
    content.cover_reads()
    content.publish()
    schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
    schema.app = get_wsgi_application()

    for result in schema.get_all_operations():
        operation = result.ok()
        check_operation(operation, GenerationMode.POSITIVE, has_existing_ids=True)
        if operation.body or operation.query:
            check_operation(operation, GenerationMode.POSITIVE, has_existing_ids=False)
            check_operation(operation, GenerationMode.NEGATIVE, has_existing_ids=False)
