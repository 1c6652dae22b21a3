import re
from datetime import timedelta
from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.code_emails import EMAIL_TEXTS
from accounts.models import EmailCode
from accounts.tasks import delete_expired_data
from accounts.tests.factories import create_client, get_error_code, run_in_parallel
from config.languages import INTERFACE_LANGUAGES

pytestmark = pytest.mark.django_db

EMAIL = "learner@example.com"


def request_code(email=EMAIL, language="en", **headers):
    body = {"email": email, "language": language}
    return APIClient().post("/auth/email/request", body, format="json", **headers)


def receive_code(email=EMAIL):
    request_code(email)
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/email/verify", {"email": email, "code": code}, format="json")


def test_right_code_gives_working_token():
    session = verify_code(receive_code()).json()

    assert session["user"]["email"] == EMAIL
    assert create_client(token=session["token"]).get("/state").status_code == 200


def test_address_is_trimmed_and_compared_without_case(user):
    code = receive_code("  Learner@Example.COM ")

    assert verify_code(code, "LEARNER@example.com").json()["user"]["id"] == str(user.id)


def test_code_may_hold_spaces_and_full_width_digits():
    code = receive_code().translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert verify_code(f"{code[:3]}\u3000{code[3:]} ").status_code == 200


def test_wrong_code_is_refused():
    receive_code()

    assert get_error_code(verify_code("wrong")) == "invalid_code"


def test_code_works_only_for_its_address():
    receive_code("other@example.com")

    assert get_error_code(verify_code(receive_code(), "other@example.com")) == "invalid_code"


def test_code_works_once():
    code = receive_code()
    verify_code(code)

    assert get_error_code(verify_code(code)) == "invalid_code"


def test_code_expires_after_ten_minutes(time_machine):
    code = receive_code()

    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert get_error_code(verify_code(code)) == "expired_code"


def test_five_wrong_attempts_invalidate_the_code():
    code = receive_code()
    for _ in range(5):
        verify_code("wrong")

    assert get_error_code(verify_code(code)) == "too_many_attempts"


def test_new_code_resets_the_attempt_count():
    receive_code()
    for _ in range(5):
        verify_code("wrong")

    assert verify_code(receive_code()).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_parallel_guesses_get_only_five_attempts():
    receive_code()

    codes = run_in_parallel(lambda code: get_error_code(verify_code(code)), ["wrong"] * 8)

    assert sorted(codes) == ["invalid_code"] * 5 + ["too_many_attempts"] * 3


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_send_only_five_emails():
    statuses = run_in_parallel(lambda email: request_code(email).status_code, [EMAIL] * 8)

    assert sorted(statuses) == [204] * 5 + [429] * 3
    assert len(mail.outbox) == 5


def test_send_limit_ends_after_an_hour(time_machine):
    for _ in range(5):
        request_code()

    time_machine.move_to(timezone.now() + timedelta(hours=1))

    assert request_code().status_code == 204


def test_forged_forwarded_header_does_not_avoid_the_ip_limit(settings):
    settings.HOURLY_REQUEST_LIMITS = {"email_request": 2}

    statuses = [
        request_code(f"{index}@example.com", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}").status_code
        for index in range(3)
    ]

    assert statuses == [204, 204, 429]


def test_code_is_not_stored():
    code = receive_code()

    assert code not in EmailCode.objects.values_list().get()


def test_malformed_address_names_its_field():
    assert request_code("learner@").json()["errors"][0]["attr"] == "email"


def test_address_refused_by_the_mail_server_names_its_field():
    with patch("accounts.code_emails.send_mail", side_effect=SMTPRecipientsRefused({})):
        response = request_code()

    assert (response.status_code, response.json()["errors"][0]["attr"]) == (400, "email")


def test_smtp_outage_answers_503_without_using_the_send_limit():
    with patch("accounts.code_emails.send_mail", side_effect=SMTPServerDisconnected):
        codes = {get_error_code(request_code()) for _ in range(6)}

    assert codes == {"email_unavailable"}


def test_failed_send_keeps_the_previous_code():
    code = receive_code()
    with patch("accounts.code_emails.send_mail", side_effect=SMTPServerDisconnected):
        request_code()

    assert verify_code(code).status_code == 200


@pytest.mark.parametrize("language", INTERFACE_LANGUAGES)
def test_email_uses_the_requested_language(language):
    request_code(language=language)

    assert mail.outbox[0].subject == EMAIL_TEXTS[language].subject
    assert re.findall(r"\d+", mail.outbox[0].body)[1:] == ["10"]


def test_addresses_of_stale_codes_are_deleted(time_machine):
    request_code("old@example.com")
    time_machine.move_to(timezone.now() + timedelta(hours=3))
    request_code()

    delete_expired_data()

    assert list(EmailCode.objects.values_list("email", flat=True)) == [EMAIL]
