"""Conversion of every exception to the API's error shape.

Exception messages can quote tokens and receipt values, so logs hold only codes, field paths,
exception types and stack frames.
"""

import logging
import traceback

from flask import Flask, Response, jsonify, request
from sqlalchemy import exc as sqlalchemy_errors
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from reshipa.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    500: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, create_error_response)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(sqlalchemy_errors.OperationalError, handle_database_outage)
    app.register_error_handler(sqlalchemy_errors.TimeoutError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_exception)


def create_error_response(error: ApiError, **extra_fields: object) -> Response:
    logger.info("endpoint=%s code=%s fields=%s", request.endpoint, error.code, list(error.errors))
    body = {"code": error.code, "message": error.message, **extra_fields}
    if error.errors:
        body["errors"] = error.errors
    response = jsonify(body)
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def handle_oversized_body(_: RequestEntityTooLarge) -> Response:
    message = f"request body must be at most {request.max_content_length} bytes"
    return create_error_response(ApiError(ErrorCode.BODY_TOO_LARGE, message))


def handle_http_exception(exception: HTTPException) -> Response:
    code = CODE_BY_HTTP_STATUS.get(exception.code, ErrorCode.BAD_REQUEST)
    headers = {name: value for name, value in exception.get_headers() if name != "Content-Type"}
    message = exception.description or exception.name
    return create_error_response(ApiError(code, message, headers=headers))


def handle_database_outage(exception: Exception) -> Response:
    logger.error("endpoint=%s database unavailable: %s", request.endpoint, type(exception).__name__)
    error = ApiError(ErrorCode.DATABASE_UNAVAILABLE, "the database is unavailable")
    return create_error_response(error)


def handle_unexpected_exception(exception: Exception) -> Response:
    stack_frames = "".join(traceback.format_tb(exception.__traceback__))
    logger.error("endpoint=%s raised %r\n%s", request.endpoint, type(exception), stack_frames)
    return create_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "internal server error"))
