"""The provider's refusals. tests/auth covers the successful exchange with the API."""

from urllib.parse import parse_qs, urlsplit

import pytest

from dev.settings import OIDC_CLIENT_ID, OIDC_CLIENT_SECRET
from tests.helpers.factories import CODE_CHALLENGE, CODE_VERIFIER, create_id


@pytest.fixture
def query(settings):
    return {
        "response_type": "code",
        "client_id": OIDC_CLIENT_ID,
        "redirect_uri": f"{settings.api_url}/auth/callback",
        "scope": "openid profile",
        "nonce": create_id(),
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
    }


@pytest.fixture
def token_form(browser, query):
    response = submit_sign_in(browser, query, "member-1")
    return {
        "grant_type": "authorization_code",
        "code": parse_qs(urlsplit(response.location).query)["code"][0],
        "redirect_uri": query["redirect_uri"],
        "code_verifier": CODE_VERIFIER,
    }


def submit_sign_in(browser, query, external_user_id):
    form = {"external_user_id": external_user_id}
    return browser.post("/oauth/authorize", query_string=query, data=form)


def request_token(browser, form):
    return browser.post("/oauth/token", data=form, auth=(OIDC_CLIENT_ID, OIDC_CLIENT_SECRET)).json


@pytest.mark.parametrize("label", ["山田 花子", "佐藤 一郎", "キャンセル"])
def test_signed_in_browser_is_still_offered_every_choice(browser, query, label):
    assert label in browser.get("/oauth/authorize", query_string=query).text


def test_unknown_login_returns_400(browser, query):
    assert submit_sign_in(browser, query, "member-2").status_code == 400


def test_unregistered_redirect_uri_returns_400(browser, query):
    query["redirect_uri"] += "/other"

    assert submit_sign_in(browser, query, "member-1").status_code == 400


def test_code_is_redeemed_only_once(browser, token_form):
    assert "id_token" in request_token(browser, token_form)
    assert request_token(browser, token_form)["error"] == "invalid_grant"


def test_wrong_code_verifier_is_refused(browser, token_form):
    token_form["code_verifier"] = "w" * 43

    assert request_token(browser, token_form)["error"] == "invalid_grant"
