"""Production entry points, run as child processes."""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager
from dataclasses import asdict

from reshipa.config import Config

STOP_TIMEOUT_SECONDS = 20


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` until the block exits."""
    # In its own session the child misses Ctrl+C, so it gets exactly one stop signal.
    with subprocess.Popen(command, env=environment, start_new_session=True) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(STOP_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()


def run_celery_worker(
    config: Config, *options: str
) -> AbstractContextManager[subprocess.Popen[bytes]]:
    arguments = ["--app=reshipa.worker", "--quiet", "worker", "--concurrency=1", *options]
    return run_process([sys.executable, "-m", "celery", *arguments], create_environment(config))


def create_environment(config: Config) -> dict[str, str]:
    """Return the environment from which `load_config` reads `config`."""
    variables = {name.upper(): format_variable(value) for name, value in asdict(config).items()}
    return {**os.environ, **variables}


def format_variable(value: object) -> str:
    if isinstance(value, list | tuple):
        return ",".join(value)
    return "" if value is None else str(value)
