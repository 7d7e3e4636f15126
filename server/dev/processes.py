"""Production entry points, run as child processes."""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager
from dataclasses import asdict
from typing import TextIO

from reshipa.config import Config

GUNICORN_COMMAND = [sys.executable, "-m", "gunicorn", "--config=python:reshipa.gunicorn_config"]
CELERY_WORKER_COMMAND = [
    sys.executable,
    "-m",
    "celery",
    "--app=reshipa.worker",
    "--quiet",
    "worker",
]
STOP_TIMEOUT_SECONDS = 20


@contextmanager
def run_process(
    command: Sequence[str],
    environment: Mapping[str, str] | None = None,
    log_file: TextIO | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` until the block exits. Without `log_file` it shares this process's output."""
    # In its own session the child misses Ctrl+C, so it gets exactly one stop signal.
    with subprocess.Popen(
        command, env=environment, stdout=log_file, stderr=log_file, start_new_session=True
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(STOP_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()


def run_celery_worker(
    config: Config, log_file: TextIO | None = None
) -> AbstractContextManager[subprocess.Popen[bytes]]:
    command = [*CELERY_WORKER_COMMAND, "--concurrency=1", "--without-gossip"]
    return run_process(command, create_environment(config), log_file)


def create_environment(config: Config) -> dict[str, str]:
    """Return the environment from which `load_config` reads `config`."""
    variables = {name.upper(): format_variable(value) for name, value in asdict(config).items()}
    return {**os.environ, **variables}


def format_variable(value: object) -> str:
    if isinstance(value, list | tuple):
        return ",".join(value)
    return "" if value is None else str(value)
