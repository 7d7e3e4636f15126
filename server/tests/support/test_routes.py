import pytest
from sqlalchemy import select

from reshipa.support.models import Feedback, SupportRequest
from tests.helpers.factories import create_feedback, create_support_request


def test_support_request_is_stored_trimmed(member, database):
    response = member.post(
        "/support", json=create_support_request(subject=" 件名　", body="本文\n")
    )

    assert response.status_code == 204
    rows = database.execute(select(SupportRequest.subject, SupportRequest.body)).all()
    assert rows == [("件名", "本文")]


@pytest.mark.parametrize("comment", ["", "あ" * 2000], ids=["empty", "longest"])
def test_feedback_is_stored(member, database, comment):
    member.post("/feedback", json=create_feedback(rating=4, comment=comment))

    assert database.execute(select(Feedback.rating, Feedback.comment)).all() == [(4, comment)]


def test_retry_stores_one_record(member, database):
    feedback = create_feedback()

    statuses = [member.post("/feedback", json=feedback).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert database.scalars(select(Feedback.id)).all() == [feedback["id"]]


def test_edited_retry_replaces_the_record(member, database):
    feedback = create_feedback(rating=4)
    member.post("/feedback", json=feedback)

    member.post("/feedback", json=feedback | {"rating": 5})

    assert database.scalars(select(Feedback.rating)).all() == [5]


@pytest.mark.parametrize(
    "overrides",
    [
        {"subject": "　"},
        {"subject": "あ" * 201},
        {"subject": "a\x00"},
        {"subject": 1},
        {"body": ""},
        {"body": "あ" * 5001},
        {"body": "a\udc00"},
        {"id": "short"},
    ],
)
def test_invalid_support_request_returns_422_naming_the_field(member, overrides):
    response = member.post("/support", json=create_support_request(**overrides))

    assert (response.status_code, list(response.json["errors"])) == (422, list(overrides))


@pytest.mark.parametrize(
    "overrides", [{"rating": 0}, {"rating": 6}, {"rating": 4.5}, {"comment": "あ" * 2001}]
)
def test_invalid_feedback_returns_422_naming_the_field(member, overrides):
    response = member.post("/feedback", json=create_feedback(**overrides))

    assert (response.status_code, list(response.json["errors"])) == (422, list(overrides))
