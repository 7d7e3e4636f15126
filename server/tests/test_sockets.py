import pytest

from tests.helpers.clients import INTEGRATION_TOKEN, sign_in
from tests.helpers.factories import create_edit


def connect_socket(app, auth):
    return app.extensions["socketio"].test_client(app, auth=auth)


def list_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]


def test_import_reaches_each_device_of_the_account(app, member, expense_service):
    sockets = [connect_socket(app, {"token": device.token}) for device in (member, sign_in(app))]
    record = member.send_receipt()

    expense_service.import_receipts(record)

    expected_event = ("receipt_statuses", {"statuses": {record["id"]: "imported"}})
    assert [list_events(socket) for socket in sockets] == [[expected_event], [expected_event]]


def test_import_does_not_reach_another_account(app, member, other_member, expense_service):
    socket = connect_socket(app, {"token": other_member.token})

    expense_service.import_receipts(member.send_receipt())

    assert list_events(socket) == []


def test_import_does_not_reach_a_signed_out_device(app, member, expense_service):
    socket = connect_socket(app, {"token": member.token})
    record = member.send_receipt()
    member.delete("/auth/session")

    expense_service.import_receipts(record)

    assert list_events(socket) == []


def test_rejected_import_emits_nothing(app, member, expense_service):
    socket = connect_socket(app, {"token": member.token})
    record = member.send_receipt()
    member.put_receipt(record["id"], create_edit(record))

    expense_service.import_receipts(record)

    assert list_events(socket) == []


@pytest.mark.parametrize(
    "auth", [None, ["token"], {"token": 1}, {"token": "a.\ud800"}, {"token": INTEGRATION_TOKEN}]
)
def test_connection_without_a_session_token_is_refused(app, auth):
    assert not connect_socket(app, auth).is_connected()


def test_socket_over_the_limit_gets_503(create_test_app):
    client = create_test_app(max_socket_count=0).test_client()

    assert client.get("/socket.io/?EIO=4&transport=websocket").status_code == 503


def test_socket_limit_does_not_apply_to_http_routes(create_test_app):
    assert create_test_app(max_socket_count=0).test_client().get("/health").status_code == 200


def test_failed_handshake_releases_its_slot(create_test_app):
    client = create_test_app(max_socket_count=1).test_client()

    statuses = [client.get("/socket.io/?EIO=4&transport=polling").status_code for _ in range(2)]

    assert statuses == [400, 400]
