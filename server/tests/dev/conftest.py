"""Fixtures: the dev servers on free loopback ports. Here `app` is the dev API."""

import pytest

from dev.network import find_free_port
from dev.servers import run_dev_servers
from dev.settings import DevSettings
from reshipa.extensions import db
from tests.helpers.factories import BlankReader


@pytest.fixture(scope="module")
def settings(database_url, tmp_path_factory):
    return DevSettings(
        database_url=database_url,
        api_port=find_free_port(),
        expense_service_port=find_free_port(),
        data_root_directory=tmp_path_factory.mktemp("data"),
    )


@pytest.fixture(scope="module")
def dev_apps(settings):
    with run_dev_servers(settings, BlankReader()) as apps:
        yield apps
    with apps.api.app_context():
        db.engine.dispose()


@pytest.fixture
def app(dev_apps):
    assert dev_apps.api.test_client().post("/dev/reset").status_code == 204
    return dev_apps.api


@pytest.fixture
def dev_client(app):
    return app.test_client()


@pytest.fixture
def browser(app, dev_apps):
    """A browser that is signed in to the expense service as `member`."""
    client = dev_apps.expense_service.test_client()
    client.post("/sign-in", data={"external_user_id": "member-1"})
    return client
