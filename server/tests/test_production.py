"""The production entry points as real processes: gunicorn and a Celery worker, on Redis."""

import subprocess
from dataclasses import replace

import pytest
import requests
import socketio

from dev.network import LOOPBACK_ADDRESS, find_free_port, is_port_open
from dev.processes import (
    CELERY_WORKER_COMMAND,
    GUNICORN_COMMAND,
    create_environment,
    run_celery_worker,
    run_process,
)
from tests.helpers.clients import INTEGRATION_TOKEN
from tests.helpers.concurrency import TIMEOUT_SECONDS, wait_until
from tests.helpers.factories import create_support_request


@pytest.fixture
def production_config(config, redis_server):
    return replace(config, redis_url=redis_server.url)


@pytest.fixture
def access_log_path(tmp_path):
    return tmp_path / "access.log"


@pytest.fixture
def api_url(production_config, access_log_path):
    port = find_free_port()
    arguments = [f"--bind={LOOPBACK_ADDRESS}:{port}", f"--access-logfile={access_log_path}"]
    with run_process(GUNICORN_COMMAND + arguments, create_environment(production_config)):
        wait_until(lambda: is_port_open(port))
        api_url = f"http://{LOOPBACK_ADDRESS}:{port}"
        requests.get(f"{api_url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        yield api_url


@pytest.fixture
def worker(production_config):
    with run_celery_worker(production_config):
        yield


def post_json(url, token, body):
    requests.post(url, json=body, headers={"Authorization": f"Bearer {token}"}).raise_for_status()


@pytest.mark.usefixtures("worker")
def test_import_reaches_a_websocket_through_the_worker(api_url, member):
    record = member.send_receipt()
    imports_url = f"{api_url}/integration/users/member-1/imports"

    with socketio.SimpleClient() as socket:
        auth = {"token": member.token}
        socket.connect(api_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        post_json(imports_url, INTEGRATION_TOKEN, {"items": [record]})
        event = socket.receive(TIMEOUT_SECONDS)

    assert event == ["receipt_statuses", {"statuses": {record["id"]: "imported"}}]


@pytest.mark.usefixtures("worker")
def test_worker_sends_mail_before_and_after_a_redis_restart(api_url, member, mailbox, redis_server):
    post_json(f"{api_url}/support", member.token, create_support_request(body="再起動前"))
    wait_until(lambda: len(mailbox.messages) == 1)

    redis_server.stop()
    redis_server.start()
    post_json(f"{api_url}/support", member.token, create_support_request(body="再起動後"))
    wait_until(lambda: len(mailbox.messages) == 2)

    assert "再起動後" in mailbox.messages[1].body


def test_access_log_omits_the_query_string(api_url, access_log_path):
    requests.get(f"{api_url}/auth/callback?code=provider-code&state=a")

    wait_until(lambda: "/auth/callback" in access_log_path.read_text())

    assert "provider-code" not in access_log_path.read_text()


@pytest.mark.parametrize(
    "command", [GUNICORN_COMMAND, CELERY_WORKER_COMMAND], ids=["gunicorn", "celery"]
)
def test_entry_point_refuses_to_start_without_its_secrets(production_config, command):
    environment = create_environment(replace(production_config, secret_key=""))

    process = subprocess.run(
        command, env=environment, capture_output=True, text=True, timeout=TIMEOUT_SECONDS
    )

    assert process.returncode != 0
    assert "SECRET_KEY: Missing data" in process.stderr
