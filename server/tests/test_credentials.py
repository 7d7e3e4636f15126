"""Every route in the route table needs its own kind of credential, or is listed as public."""

import pytest

from tests.helpers.clients import INTEGRATION_TOKEN, BearerClient
from tests.helpers.factories import create_id

PUBLIC_ROUTES = {"GET /auth/authorize", "GET /auth/callback", "POST /auth/session", "GET /health"}


def list_routes(app):
    return {
        f"{method} {rule.rule}": (method, rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


def list_integration_routes(app):
    return {route for route in list_routes(app) if " /integration/" in route}


def list_accessible_routes(app, client):
    """Call every route, and return those that do not reply with 401."""
    accessible_routes = set()
    for route, (method, rule) in list_routes(app).items():
        arguments = dict.fromkeys(rule.arguments, create_id())
        path = app.url_map.bind("localhost").build(rule.endpoint, arguments, method)
        if client.open(path, method=method).status_code != 401:
            accessible_routes.add(route)
    return accessible_routes


def test_only_public_routes_accept_no_credential(app):
    assert list_accessible_routes(app, app.test_client()) == PUBLIC_ROUTES


@pytest.mark.parametrize("token", ["", "a.b", "é", INTEGRATION_TOKEN[:-1]])
def test_only_public_routes_accept_an_invalid_token(app, token):
    assert list_accessible_routes(app, BearerClient(app, token)) == PUBLIC_ROUTES


def test_integration_token_authorizes_only_integration_routes(app, expense_service):
    expected_routes = PUBLIC_ROUTES | list_integration_routes(app)

    assert list_accessible_routes(app, expense_service) == expected_routes


def test_session_token_authorizes_all_but_integration_routes(app, member, monkeypatch):
    monkeypatch.setattr("reshipa.auth.sessions.revoke_session", lambda session_id: None)
    expected_routes = set(list_routes(app)) - list_integration_routes(app)

    assert list_accessible_routes(app, member) == expected_routes


def test_route_table_has_no_dev_route(app):
    assert [route for route in list_routes(app) if " /dev" in route] == []
