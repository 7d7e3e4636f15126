"""Fixtures: a migrated PostgreSQL database, a local SMTP server, and the application."""

import os
import time
from dataclasses import replace

import pytest
from sqlalchemy import create_engine

from dev.database import create_temporary_database
from dev.mailbox import serve_mailbox
from dev.network import LOOPBACK_ADDRESS, find_free_port
from reshipa.app import create_app
from reshipa.config import Config
from reshipa.extensions import Model, db
from reshipa.media_store import DirectoryMediaStore
from tests.helpers.clients import INTEGRATION_TOKEN, IntegrationClient, sign_in
from tests.helpers.factories import BlankReader
from tests.helpers.redis_server import RedisServer


@pytest.fixture(scope="session")
def database_url():
    """A new database on the server of DATABASE_URL, built by the migrations."""
    server_url = os.environ.get("DATABASE_URL") or "postgresql://"
    with create_temporary_database(server_url, "reshipa_test") as database_url:
        yield database_url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(database_url, isolation_level="AUTOCOMMIT")
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    """A connection to the emptied database, which sees only committed rows."""
    with engine.connect() as connection:
        for table in reversed(Model.metadata.sorted_tables):
            connection.execute(table.delete())
        yield connection


@pytest.fixture(scope="session")
def smtp_server():
    with serve_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.messages.clear()
    return smtp_server


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    server.start()
    yield server
    server.stop()


@pytest.fixture
def clock(time_machine):
    """The process's wall clock, which a test can shift."""
    time_machine.move_to(time.time())
    return time_machine


@pytest.fixture
def config(database_url, database, mailbox, tmp_path):
    media_directory = tmp_path / "media"
    media_directory.mkdir()
    return Config(
        database_url=database_url,
        redis_url=None,
        media_directory=media_directory,
        secret_key="test-secret-key-of-sufficient-length",
        integration_tokens=[INTEGRATION_TOKEN],
        oidc_issuer_url=f"http://localhost:{find_free_port()}",
        oidc_client_id="test-client",
        oidc_client_secret="test-client-secret",
        mail_server=LOOPBACK_ADDRESS,
        mail_port=mailbox.smtp_port,
        mail_use_tls=False,
        mail_sender="reshipa@example.com",
        support_address="support@example.com",
    )


@pytest.fixture
def media_store(config):
    return DirectoryMediaStore(config.media_directory)


@pytest.fixture
def create_test_app(config, media_store):
    """A factory that takes a reader and Config overrides."""
    apps = []

    def create_tracked_app(reader=None, **overrides):
        apps.append(create_app(replace(config, **overrides), media_store, reader or BlankReader()))
        return apps[-1]

    yield create_tracked_app
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(create_test_app):
    return create_test_app()


@pytest.fixture
def member(app):
    return sign_in(app, "member-1")


@pytest.fixture
def other_member(app):
    return sign_in(app, "member-2")


@pytest.fixture
def expense_service(app, member):
    """The expense service, acting for `member`."""
    return IntegrationClient(app, "member-1")
