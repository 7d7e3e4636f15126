import os
import shutil
import signal
import subprocess
import sys

import pytest

from dev.network import LOOPBACK_ADDRESS, find_free_port, is_port_open
from dev.processes import run_process
from dev.settings import DevSettings
from tests.helpers.concurrency import TIMEOUT_SECONDS, wait_until

COMMAND = [sys.executable, "-m", "dev"]


@pytest.fixture
def environment(database_url, pytestconfig):
    yield {
        **os.environ,
        "PYTHONPATH": str(pytestconfig.rootpath),
        "DATABASE_URL": database_url,
        "REDIS_URL": "",
        "DEV_BIND_ADDRESS": LOOPBACK_ADDRESS,
        "API_PORT": str(find_free_port()),
        "EXPENSE_SERVICE_PORT": str(find_free_port()),
    }
    shutil.rmtree(DevSettings(database_url=database_url).data_directory, ignore_errors=True)


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_stop_signal_gives_exit_status_0(environment, signal_number):
    with run_process(COMMAND, environment) as process:
        wait_until(lambda: is_port_open(int(environment["API_PORT"])))

        process.send_signal(signal_number)

        assert process.wait(TIMEOUT_SECONDS) == 0


def test_unreachable_database_gives_one_line_that_names_the_variable(environment, tmp_path):
    environment["DATABASE_URL"] = f"postgresql:///reshipa?host={tmp_path}"

    result = subprocess.run(COMMAND, env=environment, capture_output=True, text=True)

    (line,) = result.stderr.splitlines()
    assert line.startswith("DATABASE_URL: cannot open or create postgresql")
