"""Limits on body size and request rate."""

import time

from flask import Flask, Response, request
from flask_limiter import Limiter, RateLimitExceeded
from flask_login import current_user

from reshipa.auth.credentials import get_current_account_id
from reshipa.auth.routes import blueprint as auth_blueprint
from reshipa.config import Config
from reshipa.error_handlers import create_error_response
from reshipa.errors import ApiError, ErrorCode
from reshipa.integration.routes import blueprint as integration_blueprint
from reshipa.reader.routes import blueprint as reader_blueprint
from reshipa.receipts.routes import blueprint as receipts_blueprint
from reshipa.support.routes import blueprint as support_blueprint

MAX_JSON_BODY_BYTES = 1024 * 1024
MAX_MULTIPART_BODY_BYTES = 10 * 1024 * 1024
REDIS_TIMEOUT_SECONDS = 0.25


def init_request_limits(app: Flask, config: Config) -> None:
    app.before_request(limit_body_size)

    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    limiter = Limiter(
        get_rate_limit_key,
        app=app,
        storage_uri=config.redis_url or "memory://",
        in_memory_fallback_enabled=True,
        swallow_errors=True,
    )
    limiter.limit(config.auth_rate_limit)(auth_blueprint)
    limiter.limit(config.integration_rate_limit)(integration_blueprint)
    limiter.limit(config.read_rate_limit)(reader_blueprint)
    limiter.limit(config.receipts_rate_limit)(receipts_blueprint)
    limiter.limit(config.support_rate_limit)(support_blueprint)

    @app.errorhandler(RateLimitExceeded)
    def handle_rate_limit(exception: RateLimitExceeded) -> Response:
        reset_time = limiter.current_limit.reset_at if limiter.current_limit else 0
        headers = {"Retry-After": str(max(1, reset_time - int(time.time())))}
        message = f"request rate must be at most {exception.description}"
        return create_error_response(ApiError(ErrorCode.RATE_LIMITED, message, headers=headers))


def limit_body_size() -> None:
    is_multipart = request.mimetype == "multipart/form-data"
    request.max_content_length = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES


def get_rate_limit_key() -> str:
    """Count per account where there is one, because a whole assembly can share an address."""
    if current_user.is_authenticated:
        return f"account:{get_current_account_id()}"
    return f"address:{request.remote_addr}"
