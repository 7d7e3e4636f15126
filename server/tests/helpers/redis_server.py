"""A private Redis server, which a test can stop, suspend and start again."""

import signal
import subprocess

from dev.network import LOOPBACK_ADDRESS, find_free_port, is_port_open
from tests.helpers.concurrency import wait_until


class RedisServer:
    def __init__(self, data_directory):
        self._data_directory = data_directory
        self._port = find_free_port()
        self.url = f"redis://{LOOPBACK_ADDRESS}:{self._port}"

    def start(self):
        self._process = subprocess.Popen(
            ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(self._port), "--save", ""],
            cwd=self._data_directory,
            stdout=subprocess.DEVNULL,
        )
        wait_until(lambda: is_port_open(self._port))

    def suspend(self):
        """Keep accepting connections but never reply, as a partitioned server does."""
        self._process.send_signal(signal.SIGSTOP)

    def stop(self):
        self._process.kill()
        self._process.wait()
