from datetime import timedelta
from unittest.mock import DEFAULT, patch

import pytest
from sqlalchemy import select

from dev.network import find_free_port
from reshipa.support.models import SupportRequest
from reshipa.support.tasks import resend_unsent_mail
from tests.helpers.clients import run_scheduled_task, sign_in
from tests.helpers.concurrency import run_race
from tests.helpers.factories import create_feedback, create_support_request


@pytest.fixture
def member_without_smtp(create_test_app):
    return sign_in(create_test_app(mail_port=find_free_port()))


def test_support_request_is_mailed_with_the_senders_identity(member, mailbox):
    form = create_support_request(subject="送信について", body="送信できません。")

    member.post("/support", json=form)

    (message,) = mailbox.messages
    assert message.recipients == ["support@example.com"]
    assert message.subject == "[Reshipa] お問い合わせ: 送信について"
    assert message.body.splitlines() == [
        "氏名: 山田 花子",
        "議会: 若葉市議会",
        "ユーザーID: member-1",
        f"受付ID: {form['id']}",
        "件名: 送信について",
        "",
        "送信できません。",
    ]


def test_feedback_is_mailed(member, mailbox):
    member.post("/feedback", json=create_feedback(rating=4, comment="使いやすいです。"))

    (message,) = mailbox.messages
    assert message.subject == "[Reshipa] フィードバック: 評価 4/5"
    assert "使いやすいです。" in message.body


@pytest.mark.parametrize("character", ["a", "あ", "𠮷"])
def test_longest_single_line_texts_arrive_intact(member, mailbox, character):
    form = create_support_request(subject=character * 200, body=character * 5000)

    member.post("/support", json=form)

    (message,) = mailbox.messages
    assert message.subject.endswith(form["subject"])
    assert message.body.splitlines()[-1] == form["body"]


@pytest.mark.parametrize(
    ("subject", "expected_text"),
    [
        ("a\r\nTo: other@example.com", "a To: other@example.com"),
        ("a\u2028b\x0bc\x85d\x1be", "a b c d e"),
        ("=?utf-8?q?=0D=0ATo:_x?=", "= ?utf-8?q?=0D=0ATo:_x?="),
    ],
)
def test_subject_stays_one_header(member, mailbox, subject, expected_text):
    member.post("/support", json=create_support_request(subject=subject))

    (message,) = mailbox.messages
    assert message.subject == f"[Reshipa] お問い合わせ: {expected_text}"
    assert message.recipients == ["support@example.com"]


def test_identical_retry_is_not_mailed_again(member, mailbox):
    form = create_support_request()

    member.post("/support", json=form)
    member.post("/support", json=form)

    assert len(mailbox.messages) == 1


def test_edited_retry_is_mailed_again(member, mailbox):
    form = create_support_request(body="初回")

    member.post("/support", json=form)
    member.post("/support", json=form | {"body": "追記"})

    assert [message.body.splitlines()[-1] for message in mailbox.messages] == ["初回", "追記"]


def test_delivery_is_retried_after_an_smtp_error(member, mailbox):
    outcomes = [RuntimeError("mailbox is busy"), DEFAULT]

    with patch.object(
        mailbox, "handle_message", wraps=mailbox.handle_message, side_effect=outcomes
    ):
        member.post("/support", json=create_support_request())

    assert len(mailbox.messages) == 1


def test_request_is_stored_with_its_error_while_smtp_is_down(member_without_smtp, database):
    response = member_without_smtp.post("/support", json=create_support_request())

    assert response.status_code == 204
    row = database.execute(select(SupportRequest.mailed_at, SupportRequest.mail_error)).one()
    assert row == (None, "ConnectionRefusedError")


def test_resend_delivers_unsent_mail_once(member_without_smtp, app, mailbox, clock):
    member_without_smtp.post("/support", json=create_support_request())
    member_without_smtp.post("/feedback", json=create_feedback())
    clock.shift(timedelta(minutes=11))

    run_scheduled_task(app, resend_unsent_mail)
    run_scheduled_task(app, resend_unsent_mail)

    assert len(mailbox.messages) == 2


def test_concurrent_resends_deliver_one_message(member_without_smtp, app, mailbox, clock):
    member_without_smtp.post("/support", json=create_support_request())
    clock.shift(timedelta(minutes=11))

    run_race(
        app,
        lambda: run_scheduled_task(app, resend_unsent_mail),
        lambda: run_scheduled_task(app, resend_unsent_mail),
    )

    assert len(mailbox.messages) == 1
