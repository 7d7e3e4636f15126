"""Application factories."""

from flask import Flask, Response
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from reshipa.api import register_routes
from reshipa.auth.credentials import init_login_manager
from reshipa.auth.oidc import init_oidc_client
from reshipa.config import Config, parse_database_url
from reshipa.error_handlers import register_error_handlers
from reshipa.extensions import db
from reshipa.media_store import MediaStore
from reshipa.reader.types import Reader
from reshipa.request_limits import init_request_limits
from reshipa.sockets import SocketLimitMiddleware, init_sockets
from reshipa.task_queue import init_celery

ENGINE_OPTIONS = {
    "connect_args": {
        "connect_timeout": 5,
        # A host that crashes in a transaction must not hold an account's lock, nor make the
        # requests that wait for that lock exhaust the pool.
        "options": "-c lock_timeout=10s -c idle_in_transaction_session_timeout=60s",
    },
    "hide_parameters": True,
    "pool_pre_ping": True,
    "pool_size": 10,
    "max_overflow": 5,
    "pool_timeout": 10,
}


def create_app(config: Config, media_store: MediaStore, reader: Reader) -> Flask:
    """Create the API application."""
    app = create_base_app(config, media_store)
    app.extensions["reshipa.reader"] = reader
    init_login_manager(app)
    init_oidc_client(app, config)
    init_request_limits(app, config)
    register_routes(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    app.wsgi_app = SocketLimitMiddleware(app.wsgi_app, config.max_socket_count)
    proxy_count = config.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)
    return app


def create_base_app(config: Config, media_store: MediaStore) -> Flask:
    """Create what the API and the Celery worker share: no routes and no OCR model."""
    app = Flask("reshipa", static_folder=None)
    app.config.update(
        SECRET_KEY=config.secret_key,
        SQLALCHEMY_DATABASE_URI=parse_database_url(config.database_url),
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
        MAIL_SERVER=config.mail_server,
        MAIL_PORT=config.mail_port,
        MAIL_USE_TLS=config.mail_use_tls,
        MAIL_USERNAME=config.mail_username,
        MAIL_PASSWORD=config.mail_password,
        MAIL_DEFAULT_SENDER=config.mail_sender,
    )
    app.extensions["reshipa.config"] = config
    app.extensions["reshipa.media_store"] = media_store
    db.init_app(app)
    Mail(app)
    init_celery(app, config.redis_url)
    init_sockets(app, config.redis_url)
    return app


def add_security_headers(response: Response) -> Response:
    # Two accounts on one device request the same URLs, so no cache may keep a response.
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
