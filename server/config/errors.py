"""API errors. Raise one with a stable code: `raise BadRequestError("...", code="invalid_code")`."""

import logging

from botocore.exceptions import ConnectionError as StorageConnectionError
from botocore.exceptions import HTTPClientError as StorageTransferError
from django.db import InterfaceError, OperationalError
from drf_standardized_errors import handler
from kombu.exceptions import OperationalError as BrokerError
from redis.exceptions import ConnectionError as RedisConnectionError
from redis.exceptions import TimeoutError as RedisTimeoutError
from rest_framework import status
from rest_framework.exceptions import APIException
from rest_framework.response import Response

logger = logging.getLogger(__name__)

CONNECTION_ERRORS = (
    OperationalError,
    InterfaceError,
    BrokerError,
    RedisConnectionError,
    RedisTimeoutError,
    StorageConnectionError,
    StorageTransferError,
)


class BadRequestError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid"


class ForbiddenError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "permission_denied"


class ConflictError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class ServiceUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The service is temporarily unavailable. Retry the request."


class ExceptionHandler(handler.ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, CONNECTION_ERRORS):
            logger.warning("PostgreSQL, Redis or storage is unavailable: %s", type(exc).__name__)
            return ServiceUnavailableError()
        return super().convert_known_exceptions(exc)

    def report_exception(self, exc: APIException, response: Response) -> None:
        # A 503 asks the client to retry; it is not a defect that needs a traceback.
        if response.status_code != status.HTTP_503_SERVICE_UNAVAILABLE:
            super().report_exception(exc, response)


def build_error_body(status_code: int, code: str, detail: str) -> dict[str, object]:
    """Return the API's error shape, for replies that do not pass through a DRF view."""
    error_type = "server_error" if status.is_server_error(status_code) else "client_error"
    return {"type": error_type, "errors": [{"code": code, "detail": detail, "attr": None}]}
