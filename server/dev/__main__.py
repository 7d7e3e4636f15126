"""Run the API with the stand-in expense service, for development and end-to-end tests.

Environment variables, all optional:
  DATABASE_URL          created and migrated at start (postgresql+psycopg:///reshipa_dev)
  REDIS_URL             also starts a Celery worker; without it, tasks run in-process
  DEV_BIND_ADDRESS      this computer's LAN address, to serve a phone as well as loopback
  API_PORT              (8000)
  EXPENSE_SERVICE_PORT  (8001)
  PREVIEW_PORT          the browser preview that CORS and sign-in accept (8082)
"""

import argparse
import os
import signal
import sys
import time

from dev.servers import run_dev_servers
from dev.settings import load_settings
from reshipa.config import ConfigError
from reshipa.reader.ocr_reader import OcrReader


def main() -> None:
    argparse.ArgumentParser(
        "python -m dev", description=__doc__, formatter_class=argparse.RawDescriptionHelpFormatter
    ).parse_args()
    # Authlib refuses plain HTTP on any address but loopback.
    os.environ["AUTHLIB_INSECURE_TRANSPORT"] = "1"

    # The handler raises nothing, so that a second signal cannot interrupt the clean-up.
    received_signals: list[int] = []
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda number, _: received_signals.append(number))

    try:
        settings = load_settings(os.environ)
        with run_dev_servers(settings, OcrReader()):
            print(f"API:             {settings.api_url}")
            print(f"Expense service: {settings.expense_service_url}", flush=True)
            # A wait without a timeout misses a signal that arrives just before it blocks.
            while not received_signals:
                time.sleep(0.2)
    except ConfigError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
