"""The API's one error shape: `{code, message}`, plus `errors` by field for validation."""

from collections.abc import Mapping
from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    CODE_EXPIRED = auto()
    CODE_INVALID = auto()
    CODE_USED = auto()
    REDIRECT_URI_NOT_ALLOWED = auto()
    UNAUTHORIZED = auto()
    ACCOUNT_NOT_FOUND = auto()
    NOT_FOUND = auto()
    RECEIPT_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    RECEIPT_IMPORTED = auto()
    REVISION_CONFLICT = auto()
    RECEIPT_DELETED = auto()
    BODY_TOO_LARGE = auto()
    IMAGE_TOO_LARGE = auto()
    IMAGE_INVALID = auto()
    IMAGE_NOT_FOUND = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    MEDIA_UNAVAILABLE = auto()
    READER_BUSY = auto()


STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_EXPIRED: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_INVALID: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_USED: HTTPStatus.BAD_REQUEST,
    ErrorCode.REDIRECT_URI_NOT_ALLOWED: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ACCOUNT_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.RECEIPT_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.RECEIPT_IMPORTED: HTTPStatus.CONFLICT,
    ErrorCode.REVISION_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.RECEIPT_DELETED: HTTPStatus.GONE,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.IMAGE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.IMAGE_INVALID: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.IMAGE_NOT_FOUND: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MEDIA_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.READER_BUSY: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """An error response. `message` is for developers; the app translates `code`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        errors: Mapping[str, list[str]] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.status = STATUS_BY_CODE[code]
        self.message = message
        self.errors = dict(errors or {})
        self.headers = dict(headers or {})


def create_validation_error(errors: Mapping[str, list[str]]) -> ApiError:
    message = "; ".join(f"{path}: {' '.join(messages)}" for path, messages in errors.items())
    return ApiError(ErrorCode.VALIDATION_FAILED, message, errors=errors)


def flatten_messages(messages: object, path: str = "") -> dict[str, list[str]]:
    """Key marshmallow's nested messages by dotted path, such as `corners.0.x`."""
    if isinstance(messages, list):
        return {path: [str(message) for message in messages]}
    if not isinstance(messages, Mapping):
        return {path: [str(messages)]}
    messages_by_path: dict[str, list[str]] = {}
    for key, nested_messages in messages.items():
        messages_by_path |= flatten_messages(nested_messages, f"{path}.{key}" if path else key)
    return messages_by_path
