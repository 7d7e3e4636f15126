"""Assembly of the API and its stand-ins."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, replace

from flask import Flask
from flask_cors import CORS

from dev import routes
from dev.database import prepare_database
from dev.expense_service.api_client import ApiClient
from dev.expense_service.app import create_expense_service
from dev.expense_service.ledger import Ledger
from dev.mailbox import serve_mailbox
from dev.network import serve_http
from dev.processes import run_celery_worker
from dev.settings import INTEGRATION_TOKEN, SECRET_KEY, DevSettings, create_api_config
from dev.stand_ins import ControlledMediaStore, ControlledReader, Controls
from reshipa.app import create_app
from reshipa.config import Config
from reshipa.reader.types import Reader


@dataclass(frozen=True)
class DevApps:
    api: Flask
    expense_service: Flask


@contextmanager
def run_dev_servers(settings: DevSettings, reader: Reader) -> Iterator[DevApps]:
    """Serve the API, the stand-in expense service and the mailbox until the block exits."""
    prepare_database(settings.database_url)
    with ExitStack() as stack:
        mailbox = stack.enter_context(serve_mailbox())
        config = create_api_config(settings, mailbox.smtp_port)
        config.media_directory.mkdir(parents=True, exist_ok=True)
        if config.redis_url:
            # The worker validates its settings as in production, where the dev token is too short.
            stack.enter_context(run_celery_worker(replace(config, integration_tokens=[SECRET_KEY])))

        api_client = ApiClient(settings.api_url, INTEGRATION_TOKEN)
        ledger = Ledger(settings.data_directory / "ledger.sqlite3")
        expense_service = create_expense_service(settings, api_client, ledger)
        stand_ins = routes.StandIns(api_client, Controls(), ledger, mailbox)
        api = create_dev_api(settings, config, reader, stand_ins)

        # The API starts last, so that a reply from /health means that everything is ready.
        for address in settings.bind_addresses:
            stack.enter_context(serve_http(expense_service, address, settings.expense_service_port))
        for address in settings.bind_addresses:
            stack.enter_context(serve_http(api, address, settings.api_port))
        yield DevApps(api, expense_service)


def create_dev_api(
    settings: DevSettings, config: Config, reader: Reader, stand_ins: routes.StandIns
) -> Flask:
    app = create_app(
        config,
        ControlledMediaStore(config.media_directory, stand_ins.controls),
        ControlledReader(reader, stand_ins.controls),
    )
    app.extensions[routes.EXTENSION_KEY] = stand_ins
    app.register_blueprint(routes.blueprint)
    CORS(app, origins=settings.list_origins(settings.preview_port), expose_headers=["Retry-After"])
    return app
