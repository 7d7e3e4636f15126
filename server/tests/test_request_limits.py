import pytest

from reshipa.request_limits import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES
from tests.helpers.clients import get_error, post_code, sign_in
from tests.helpers.concurrency import TIMEOUT_SECONDS
from tests.helpers.factories import create_id, create_image, create_support_request


def list_response_statuses(client, request_count):
    return [client.get("/receipts").status_code for _ in range(request_count)]


def test_json_body_over_the_limit_returns_413(member):
    form = create_support_request(body="a" * MAX_JSON_BODY_BYTES)

    assert get_error(member.post("/support", json=form)) == (413, "body_too_large")


def test_multipart_body_over_the_limit_returns_413(member):
    content = create_image().ljust(MAX_MULTIPART_BODY_BYTES)

    assert get_error(member.post_image(create_id(), content)) == (413, "body_too_large")


def test_multipart_body_just_under_the_limit_is_accepted(member):
    content = create_image().ljust(MAX_MULTIPART_BODY_BYTES - 1000)

    assert member.post_image(create_id(), content).status_code == 200


def test_300_queued_receipts_are_accepted_within_one_window(member, clock):
    clock.move_to("2024-05-12T00:00:00Z", tick=False)

    statuses = [member.send_receipt()["status"] for _ in range(300)]

    assert statuses == ["sent"] * 300


def test_300_sign_ins_from_one_address_pass_within_one_window(app, clock):
    clock.move_to("2024-05-12T00:00:00Z", tick=False)

    assert {post_code(app, "code").json["code"] for _ in range(300)} == {"code_invalid"}


def test_request_over_the_rate_returns_429_with_retry_after(create_test_app):
    member = sign_in(create_test_app(receipts_rate_limit="1/hour"))
    member.get("/receipts")

    response = member.get("/receipts")

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == pytest.approx(3600, abs=120)


@pytest.mark.parametrize(
    ("setting_name", "path"),
    [
        ("read_rate_limit", "/read/fields"),
        ("support_rate_limit", "/feedback"),
        ("integration_rate_limit", "/integration/users/member-1/imports"),
    ],
)
def test_setting_limits_its_routes(create_test_app, setting_name, path):
    member = sign_in(create_test_app(**{setting_name: "1/hour"}))
    member.post(path)

    assert member.post(path).status_code == 429


def test_accounts_at_one_address_have_separate_limits(create_test_app):
    app = create_test_app(receipts_rate_limit="1/hour")
    list_response_statuses(sign_in(app, "member-1"), 2)

    assert list_response_statuses(sign_in(app, "member-2"), 2) == [200, 429]


@pytest.mark.parametrize(("trusted_proxy_count", "expected_status"), [(0, 429), (1, 422)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    create_test_app, trusted_proxy_count, expected_status
):
    app = create_test_app(auth_rate_limit="1/hour", trusted_proxy_count=trusted_proxy_count)
    app.test_client().post("/auth/session", headers={"X-Forwarded-For": "192.0.2.1"})

    response = app.test_client().post("/auth/session", headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


def test_instances_share_limits_through_redis(create_test_app, redis_server, monkeypatch):
    monkeypatch.setattr("reshipa.request_limits.REDIS_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    overrides = {"redis_url": redis_server.url, "receipts_rate_limit": "1/hour"}
    sign_in(create_test_app(**overrides)).get("/receipts")

    assert list_response_statuses(sign_in(create_test_app(**overrides)), 1) == [429]
