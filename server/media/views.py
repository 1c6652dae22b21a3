import logging
from http import HTTPStatus

from django.core.files.storage import default_storage
from django.http import HttpRequest, HttpResponse, HttpResponseNotFound, HttpResponseRedirect
from django.views.decorators.http import require_safe

from config.database import release_database_connection
from config.errors import CONNECTION_ERRORS
from media.descriptors import MediaRequest
from media.errors import RenderError
from media.models import RegisteredMedia
from media.paths import build_media_path
from media.ranges import parse_byte_range
from media.services import get_media_url
from media.storage import render_if_missing

logger = logging.getLogger(__name__)

CONTENT_TYPES = {"m4a": "audio/mp4", "mp4": "video/mp4"}
NO_STORE_HEADERS = {"Cache-Control": "no-store"}
FILE_HEADERS = {
    "Accept-Ranges": "bytes",
    "Cache-Control": "public, max-age=31536000, immutable",
    # GZipMiddleware skips a response that has this header. Compression would break byte offsets.
    "Content-Encoding": "identity",
}


@require_safe
def serve_media(request: HttpRequest, variant: str, key: str, extension: str) -> HttpResponse:
    path = f"{variant}/{key}.{extension}"
    try:
        if not default_storage.exists(path):
            media_request = _find_registered_request(key)
            if media_request is None or media_request.extension != extension:
                return HttpResponseNotFound(headers=NO_STORE_HEADERS)
            if build_media_path(media_request) != path:
                # The URL was issued under another voice, artwork or renderer version.
                return HttpResponseRedirect(get_media_url(media_request), headers=NO_STORE_HEADERS)
            render_if_missing(media_request)
    except (RenderError, *CONNECTION_ERRORS):
        logger.exception("Rendering failed for path=%s.", path)
        return HttpResponse(
            status=HTTPStatus.SERVICE_UNAVAILABLE, headers={**NO_STORE_HEADERS, "Retry-After": "5"}
        )

    with default_storage.open(path) as file:
        content = file.read()
    return _build_file_response(request, content, CONTENT_TYPES[extension], f'"{variant}{key}"')


def _find_registered_request(key: str) -> MediaRequest | None:
    row = RegisteredMedia.objects.filter(key=key).first()
    # Requests that wait for a rendering would otherwise exhaust the connection pool.
    release_database_connection()
    return row.build_request() if row else None


def _build_file_response(
    request: HttpRequest, content: bytes, content_type: str, etag: str
) -> HttpResponse:
    size = len(content)
    headers = {**FILE_HEADERS, "Content-Type": content_type, "ETag": etag}
    byte_range = parse_byte_range(request.headers.get("Range", ""), size)
    if byte_range is None or request.headers.get("If-Range", etag) != etag:
        return HttpResponse(content, headers={**headers, "Content-Length": size})
    if len(byte_range) == 0:
        return HttpResponse(
            status=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            headers={"Content-Range": f"bytes */{size}"},
        )
    return HttpResponse(
        content[byte_range.start : byte_range.stop],
        status=HTTPStatus.PARTIAL_CONTENT,
        headers={
            **headers,
            "Content-Length": len(byte_range),
            "Content-Range": f"bytes {byte_range.start}-{byte_range.stop - 1}/{size}",
        },
    )
