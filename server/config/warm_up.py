from django.urls import get_resolver

from config.celery import app as celery_app
from progress.event_serializers import get_timezone_names


def warm_up_process() -> None:
    """Do the lazy loading that would delay an API process's first requests. It opens no socket."""
    # Imports every view.
    get_resolver().check()
    get_timezone_names()
    celery_app.finalize()
    with celery_app.connection_for_write() as broker_connection:
        broker_connection.get_transport_cls()
