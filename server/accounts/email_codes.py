import logging
import secrets
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework.exceptions import Throttled, ValidationError

from accounts.code_emails import send_code_email
from accounts.models import EmailCode, User
from config.database import release_database_connection
from config.errors import BadRequestError, ServiceUnavailableError

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
MAX_SEND_COUNT = 5
SEND_WINDOW = timedelta(hours=1)


def request_code(*, email: str, language: str) -> None:
    _count_send(email)
    release_database_connection()
    code = f"{secrets.randbelow(1_000_000):06d}"
    email_code = EmailCode.objects.filter(email=email)
    try:
        send_code_email(
            email=email, code=code, language=language, lifetime_minutes=CODE_LIFETIME_MINUTES
        )
    except (SMTPRecipientsRefused, ValueError) as error:
        raise ValidationError({"email": "The mail server refused this address."}) from error
    except OSError as error:
        logger.warning("The SMTP server is unavailable: %s", type(error).__name__)
        email_code.filter(send_count__gt=0).update(send_count=F("send_count") - 1)
        raise ServiceUnavailableError(
            "The code could not be sent.", code="email_unavailable"
        ) from error
    # Stored only after the send, so that a failed send never resets attempt_count.
    email_code.update(
        code_hash=_hash_code(email, code),
        expires_at=timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        attempt_count=0,
    )


def verify_code(*, email: str, code: str) -> User:
    """Consume the code, and return the address's account, which is created if it is new."""
    with transaction.atomic():
        email_code = EmailCode.objects.select_for_update().filter(email=email).first()
        if email_code and email_code.code_hash:
            if email_code.expires_at <= timezone.now():
                raise BadRequestError("The code has expired.", code="expired_code")
            if email_code.attempt_count >= MAX_ATTEMPT_COUNT:
                raise BadRequestError("Request a new code.", code="too_many_attempts")
            if constant_time_compare(email_code.code_hash, _hash_code(email, code)):
                email_code.code_hash = ""
                email_code.save()
                return User.objects.get_or_create(email=email)[0]
            email_code.attempt_count += 1
            email_code.save()
    # Raised outside the transaction, so that the attempt stays counted.
    raise BadRequestError("The code is wrong.", code="invalid_code")


def delete_stale_codes() -> None:
    EmailCode.objects.filter(send_window_started_at__lt=timezone.now() - 2 * SEND_WINDOW).delete()


@transaction.atomic
def _count_send(email: str) -> None:
    now = timezone.now()
    email_code, _ = EmailCode.objects.select_for_update().get_or_create(
        email=email, defaults={"expires_at": now, "send_window_started_at": now}
    )
    window_ends_at = email_code.send_window_started_at + SEND_WINDOW
    if window_ends_at <= now:
        email_code.send_window_started_at, email_code.send_count = now, 0
    elif email_code.send_count >= MAX_SEND_COUNT:
        raise Throttled(wait=(window_ends_at - now).total_seconds())
    email_code.send_count += 1
    email_code.save()


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("email-code", f"{email}:{code}", algorithm="sha256").hexdigest()
