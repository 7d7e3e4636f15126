import logging

import pytest

from reshipa.receipts import service
from tests.helpers.clients import INTEGRATION_TOKEN, get_error
from tests.helpers.factories import create_edit, create_support_request

PAYEE = "あおば文具店"


def test_unknown_path_returns_the_error_shape(member):
    assert get_error(member.get("/unknown")) == (404, "not_found")


def test_unsupported_method_returns_the_error_shape_with_allow(member):
    response = member.post("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.allow


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[" * 100_000, b"1" * 5000],
    ids=["incomplete", "not_utf_8", "deeply_nested", "long_integer"],
)
def test_undecodable_json_returns_400(member, body):
    response = member.post("/support", data=body, content_type="application/json")

    assert get_error(response) == (400, "bad_request")


@pytest.mark.parametrize("body", ["", "null", "[]", '"text"'])
def test_json_that_is_not_an_object_returns_422(member, body):
    response = member.post("/support", data=body, content_type="application/json")

    assert get_error(response) == (422, "validation_failed")


def test_logs_hold_no_tokens_or_user_values(member, expense_service, caplog):
    caplog.set_level(logging.INFO)

    record = member.send_receipt(payee=PAYEE)
    member.put_receipt(record["id"], create_edit(record, amountYen=987_654_321))
    member.put_receipt(record["id"], create_edit(record, baseRevision=9))
    expense_service.import_receipts(record)
    member.post("/support", json=create_support_request(subject=PAYEE, body=PAYEE))

    assert "code=validation_failed fields=['amountYen']" in caplog.text
    sensitive_values = [member.token, INTEGRATION_TOKEN, PAYEE, "987654321"]
    assert [value for value in sensitive_values if value in caplog.text] == []


def test_unexpected_exception_is_reported_without_the_failing_row(member, caplog, monkeypatch):
    record = member.send_receipt(payee=PAYEE)
    # PostgreSQL's message for this constraint violation quotes the whole row.
    monkeypatch.setattr(service, "apply_mutation", lambda row, _: setattr(row, "sent_at", None))

    response = member.put_receipt(record["id"], create_edit(record))

    assert get_error(response) == (500, "internal_error")
    assert "IntegrityError" in caplog.text
    assert PAYEE not in caplog.text + response.json["message"]
