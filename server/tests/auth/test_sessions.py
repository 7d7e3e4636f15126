from datetime import timedelta

from sqlalchemy import func, select

from reshipa.auth.models import AccountSession
from reshipa.auth.tasks import delete_expired_sessions
from tests.helpers.clients import AppClient, run_scheduled_task, sign_in


def is_signed_in(client):
    return client.get("/receipts").status_code != 401


def test_sign_out_revokes_only_the_calling_session(app):
    phone, tablet = sign_in(app), sign_in(app)

    phone.delete("/auth/session")

    assert (is_signed_in(phone), is_signed_in(tablet)) == (False, True)


def test_session_expires_after_30_idle_days(member, clock):
    clock.shift(timedelta(days=30, minutes=1))

    assert not is_signed_in(member)


def test_request_restarts_the_idle_timeout(member, clock):
    clock.shift(timedelta(days=29))
    member.list_changes()

    clock.shift(timedelta(days=29))

    assert is_signed_in(member)


def test_token_signed_with_another_secret_key_is_rejected(app, create_test_app):
    token = sign_in(create_test_app(secret_key="another-secret-key")).token

    assert not is_signed_in(AppClient(app, token))


def test_cookie_of_another_site_does_not_override_the_token(member):
    member.set_cookie("remember_token", "unrelated")

    assert is_signed_in(member)


def test_clean_up_deletes_only_expired_sessions(app, database, clock):
    sign_in(app)
    clock.shift(timedelta(days=31))
    active_client = sign_in(app)

    run_scheduled_task(app, delete_expired_sessions)

    assert database.scalar(select(func.count(AccountSession.id))) == 1
    assert is_signed_in(active_client)
