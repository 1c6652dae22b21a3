import os

from celery import Celery
from celery.signals import task_postrun

from config.database import release_database_connection

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("deskspeak")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@task_postrun.connect
def return_connection_to_pool(**kwargs: object) -> None:
    """The pool checks a connection when it next lends it, so a worker survives a restart."""
    release_database_connection()
