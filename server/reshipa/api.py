"""The route table and its OpenAPI description."""

from flask import Flask
from flask_smorest import Api

from reshipa.auth.routes import blueprint as auth_blueprint
from reshipa.health import blueprint as health_blueprint
from reshipa.integration.routes import blueprint as integration_blueprint
from reshipa.reader.routes import blueprint as reader_blueprint
from reshipa.receipts.routes import blueprint as receipts_blueprint
from reshipa.schemas import ErrorBodySchema
from reshipa.support.routes import blueprint as support_blueprint


class ReshipaApi(Api):
    ERROR_SCHEMA = ErrorBodySchema


def register_routes(app: Flask) -> Api:
    api = ReshipaApi(
        app,
        spec_kwargs={
            "title": "Reshipa API",
            "version": "1",
            "openapi_version": "3.1.0",
            "security": [{"sessionToken": []}],
        },
    )
    for scheme_name in ("sessionToken", "integrationToken"):
        api.spec.components.security_scheme(scheme_name, {"type": "http", "scheme": "bearer"})
    api.register_blueprint(auth_blueprint)
    api.register_blueprint(receipts_blueprint)
    api.register_blueprint(reader_blueprint)
    api.register_blueprint(support_blueprint)
    api.register_blueprint(integration_blueprint)
    api.register_blueprint(health_blueprint)
    return api
