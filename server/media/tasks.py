import logging

from config.celery import app
from media.errors import RenderError
from media.models import RegisteredMedia
from media.storage import render_if_missing

logger = logging.getLogger(__name__)


@app.task
def render_media_files(keys: list[str]) -> None:
    rows = RegisteredMedia.objects.in_bulk(keys)
    for request in (rows[key].build_request() for key in keys if key in rows):
        try:
            render_if_missing(request)
        except RenderError:
            logger.exception("Rendering failed for key=%s.", request.key)
