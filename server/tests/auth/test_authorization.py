"""The browser exchange, against the stand-in OpenID Connect provider on loopback."""

from dataclasses import replace
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests

from dev.expense_service.app import create_expense_service
from dev.logins import LOGINS_BY_ID
from dev.network import LOOPBACK_ADDRESS, find_free_port, serve_http
from dev.settings import OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, DevSettings
from tests.helpers.clients import get_error, post_code
from tests.helpers.factories import CODE_CHALLENGE

API_URL = "http://localhost:8000"
APP_STATE = "state & more"


@pytest.fixture(scope="module")
def issuer_url():
    settings = DevSettings(api_port=urlsplit(API_URL).port, expense_service_port=find_free_port())
    provider = create_expense_service(settings, api_client=None, ledger=None)
    with serve_http(provider, LOOPBACK_ADDRESS, settings.expense_service_port):
        yield settings.expense_service_url


@pytest.fixture
def config(config, issuer_url):
    return replace(
        config,
        oidc_issuer_url=issuer_url,
        oidc_client_id=OIDC_CLIENT_ID,
        oidc_client_secret=OIDC_CLIENT_SECRET,
    )


def start_authorization(browser, headers=None, **overrides):
    query = {"redirectUri": "reshipa://auth", "state": APP_STATE, "codeChallenge": CODE_CHALLENGE}
    return browser.get(f"{API_URL}/auth/authorize", query_string=query | overrides, headers=headers)


def sign_in_at_provider(browser, external_user_id="member-1"):
    """Return the callback URL to which the provider redirects."""
    form = {"external_user_id": external_user_id}
    response = requests.post(start_authorization(browser).location, form, allow_redirects=False)
    return response.headers["Location"]


def link_account(app, external_user_id="member-1"):
    """Return the API's redirect to the app."""
    browser = app.test_client()
    return browser.get(sign_in_at_provider(browser, external_user_id))


def fetch_profile(app, external_user_id):
    code = get_redirect_query(link_account(app, external_user_id))["code"]
    return post_code(app, code).json["profile"]


def get_redirect_query(response):
    return dict(parse_qsl(urlsplit(response.location).query))


def test_callback_redirects_to_the_app_with_its_state(app):
    response = link_account(app)

    assert response.location.startswith("reshipa://auth?code=")
    assert get_redirect_query(response)["state"] == APP_STATE


def test_profile_comes_from_the_claims(app):
    profile = fetch_profile(app, "staff-1")

    assert profile == {
        "id": profile["id"],
        "externalUserId": "staff-1",
        "displayName": "佐藤 一郎",
        "role": "staff",
        "assemblyName": "若葉市議会",
    }


def test_second_sign_in_updates_the_same_account(app, monkeypatch):
    first_profile = fetch_profile(app, "member-1")
    renamed_login = replace(LOGINS_BY_ID["member-1"], display_name="鈴木 花子")
    monkeypatch.setitem(LOGINS_BY_ID, "member-1", renamed_login)

    assert fetch_profile(app, "member-1") == first_profile | {"displayName": "鈴木 花子"}


@pytest.mark.parametrize("redirect_uri", ["other://auth", "reshipa://auth.example", ""])
def test_unlisted_redirect_uri_returns_400(app, redirect_uri):
    response = start_authorization(app.test_client(), redirectUri=redirect_uri)

    assert get_error(response) == (400, "redirect_uri_not_allowed")


def test_malformed_code_challenge_returns_422(app):
    response = start_authorization(app.test_client(), codeChallenge="plain")

    assert list(response.json["errors"]) == ["codeChallenge"]


def test_cancellation_redirects_with_access_denied(app):
    browser = app.test_client()
    cancel_url = start_authorization(browser).location.replace("/authorize?", "/cancel?")

    response = browser.get(requests.get(cancel_url, allow_redirects=False).headers["Location"])

    assert get_redirect_query(response) == {"error": "access_denied", "state": APP_STATE}


def test_callback_in_another_browser_issues_no_code(app):
    callback_url = sign_in_at_provider(app.test_client())

    response = app.test_client().get(callback_url)

    assert get_redirect_query(response) == {"error": "server_error", "state": APP_STATE}


def test_callback_with_an_unsigned_state_returns_400(app):
    response = app.test_client().get("/auth/callback?code=a&state=b")

    assert get_error(response) == (400, "bad_request")


def test_unknown_role_claim_redirects_with_server_error(app, monkeypatch):
    monkeypatch.setitem(LOGINS_BY_ID, "member-1", replace(LOGINS_BY_ID["member-1"], role="guest"))

    assert get_redirect_query(link_account(app))["error"] == "server_error"


def test_wrong_client_secret_redirects_with_server_error(create_test_app):
    app = create_test_app(oidc_client_secret="wrong-secret")

    assert get_redirect_query(link_account(app))["error"] == "server_error"


def test_unreachable_provider_redirects_with_temporarily_unavailable(create_test_app):
    app = create_test_app(oidc_issuer_url=f"http://{LOOPBACK_ADDRESS}:{find_free_port()}")

    response = start_authorization(app.test_client())

    assert get_redirect_query(response) == {"error": "temporarily_unavailable", "state": APP_STATE}


def test_callback_url_is_https_behind_a_tls_proxy(create_test_app):
    browser = create_test_app(trusted_proxy_count=1).test_client()

    response = start_authorization(browser, headers={"X-Forwarded-Proto": "https"})

    assert get_redirect_query(response)["redirect_uri"] == "https://localhost:8000/auth/callback"


def test_cookie_is_secure_behind_a_tls_proxy(create_test_app):
    browser = create_test_app(trusted_proxy_count=1).test_client()

    response = start_authorization(browser, headers={"X-Forwarded-Proto": "https"})

    assert "; Secure" in response.headers["Set-Cookie"]
