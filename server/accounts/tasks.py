from celery import shared_task

from accounts.deletion import purge_accounts
from accounts.email_codes import delete_stale_codes
from accounts.sessions import delete_expired_sessions
from speech.services import delete_expired_recordings


@shared_task
def purge_deleted_accounts() -> None:
    purge_accounts()


@shared_task
def delete_expired_data() -> None:
    delete_stale_codes()
    delete_expired_sessions()
    delete_expired_recordings()
