import requests
from flask import Flask, render_template
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import HTTPException

from dev.expense_service import ledger_routes, oidc_routes, sign_in_routes, tool_routes
from dev.expense_service.api_client import ApiClient
from dev.expense_service.dependencies import EXTENSION_KEY, Dependencies
from dev.expense_service.ledger import Ledger
from dev.expense_service.oidc_server import OidcClient, OidcServer
from dev.settings import OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, SECRET_KEY, DevSettings


def create_expense_service(settings: DevSettings, api_client: ApiClient, ledger: Ledger) -> Flask:
    app = Flask(__name__)
    app.config.update(
        SECRET_KEY=SECRET_KEY,
        # Browsers share cookies between the ports of a host, and the API has a session cookie too.
        SESSION_COOKIE_NAME="expense_service_session",
        SESSION_COOKIE_SAMESITE="Lax",
    )
    api_origins = settings.list_origins(settings.api_port)
    redirect_uris = [f"{origin}/auth/callback" for origin in api_origins]
    oidc_client = OidcClient(OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, redirect_uris)
    oidc_server = OidcServer(app, settings.expense_service_url, oidc_client)
    app.extensions[EXTENSION_KEY] = Dependencies(api_client, ledger, oidc_server)

    app.register_blueprint(oidc_routes.blueprint)
    app.register_blueprint(sign_in_routes.blueprint)
    app.register_blueprint(ledger_routes.blueprint)
    app.register_blueprint(tool_routes.blueprint)
    app.register_error_handler(HTTPException, show_http_error)
    app.register_error_handler(requests.RequestException, show_api_error)
    return app


def show_http_error(error: HTTPException) -> ResponseReturnValue:
    page = render_template("error.html", title="ページを表示できません", detail=error.description)
    return page, error.code or 500


def show_api_error(error: requests.RequestException) -> ResponseReturnValue:
    return render_template("error.html", title="レシパと通信できませんでした", detail=error), 502
