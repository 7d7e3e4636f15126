import pytest
from sqlalchemy import select

from reshipa.auth.codes import issue_code
from reshipa.auth.models import Account, SignInCode
from reshipa.auth.tasks import delete_expired_sessions
from tests.helpers.clients import AppClient, get_error, post_code, run_scheduled_task
from tests.helpers.concurrency import run_race
from tests.helpers.factories import CODE_CHALLENGE


@pytest.fixture
def code(app, member, database, clock):
    clock.move_to("2024-05-12T00:00:00Z", tick=False)
    with app.app_context():
        return issue_code(database.scalar(select(Account.id)), CODE_CHALLENGE)


def test_code_gives_a_session_of_its_account(app, member, code):
    record = member.send_receipt()

    token = post_code(app, code).json["token"]

    assert AppClient(app, token).list_records() == [record]


def test_code_is_valid_for_60_seconds(app, code, clock):
    clock.shift(60)

    assert post_code(app, code).status_code == 200


def test_code_expires_after_60_seconds(app, code, clock):
    clock.shift(61)

    assert get_error(post_code(app, code)) == (400, "code_expired")


def test_code_cannot_be_reused_after_sign_out(app, code):
    AppClient(app, post_code(app, code).json["token"]).delete("/auth/session")

    assert get_error(post_code(app, code)) == (400, "code_used")


def test_code_redeemed_twice_at_once_gives_one_session(app, code):
    first_response, second_response = run_race(
        app, lambda: post_code(app, code), lambda: post_code(app, code)
    )

    assert first_response.status_code == 200
    assert get_error(second_response) == (400, "code_used")


def test_wrong_verifier_returns_400(app, code):
    assert get_error(post_code(app, code, code_verifier="x" * 43)) == (400, "code_invalid")


def test_wrong_verifier_does_not_consume_the_code(app, code):
    post_code(app, code, code_verifier="x" * 43)

    assert post_code(app, code).status_code == 200


def test_altered_code_returns_400(app, code):
    assert get_error(post_code(app, f"あ{code}")) == (400, "code_invalid")


def test_code_is_not_a_session_token(app, code):
    assert AppClient(app, code).get("/receipts").status_code == 401


def test_clean_up_deletes_an_unredeemed_code(app, code, database, clock):
    clock.shift(61)

    run_scheduled_task(app, delete_expired_sessions)

    assert database.scalars(select(SignInCode.id)).all() == []
