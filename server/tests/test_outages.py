import pytest
from sqlalchemy import func, select

from dev.network import LOOPBACK_ADDRESS, find_free_port
from reshipa.auth.models import Account
from reshipa.support.models import SupportRequest
from tests.helpers.clients import AppClient, IntegrationClient, get_error, sign_in
from tests.helpers.factories import create_id, create_support_request
from tests.helpers.redis_server import RedisServer


@pytest.fixture(params=[RedisServer.stop, RedisServer.suspend])
def app_without_redis(request, create_test_app, redis_server):
    app = create_test_app(redis_url=redis_server.url, receipts_rate_limit="2/hour")
    request.param(redis_server)
    return app


@pytest.fixture
def app_without_database(create_test_app):
    return create_test_app(database_url=f"postgresql://{LOOPBACK_ADDRESS}:{find_free_port()}/none")


def test_receipt_is_sent_and_imported_without_redis(app_without_redis):
    member = sign_in(app_without_redis, "member-1")
    record = member.send_receipt()

    results = IntegrationClient(app_without_redis, "member-1").import_receipts(record)

    assert results == ["imported"]
    assert member.get_statuses(record["id"]) == {record["id"]: "imported"}


def test_support_request_is_stored_without_redis(app_without_redis, database):
    response = sign_in(app_without_redis).post("/support", json=create_support_request())

    assert response.status_code == 204
    assert database.scalar(select(func.count(SupportRequest.id))) == 1


def test_rate_limits_fall_back_to_memory_without_redis(app_without_redis):
    member = sign_in(app_without_redis)

    assert [member.get("/receipts").status_code for _ in range(3)] == [200, 200, 429]


def test_health_is_ok_without_redis(app_without_redis):
    assert app_without_redis.test_client().get("/health").json == {"status": "ok"}


def test_health_returns_503_without_the_database(app_without_database):
    response = app_without_database.test_client().get("/health")

    assert get_error(response) == (503, "database_unavailable")


def test_session_gets_503_and_not_401_without_the_database(member, app_without_database):
    response = AppClient(app_without_database, member.token).get("/receipts")

    assert get_error(response) == (503, "database_unavailable")


def test_write_times_out_behind_a_stalled_transaction(member, engine):
    with engine.connect().execution_options(isolation_level="READ COMMITTED") as connection:
        connection.execute(select(Account).with_for_update())

        response = member.delete_receipt(create_id())

    assert get_error(response) == (503, "database_unavailable")
