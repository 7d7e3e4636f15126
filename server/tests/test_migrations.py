import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.network import LOOPBACK_ADDRESS, find_free_port
from reshipa import migrate
from reshipa.extensions import Model


def test_migrated_schema_equals_the_models(database):
    assert compare_metadata(MigrationContext.configure(database), Model.metadata) == []


def test_repeated_migration_keeps_the_data(database_url, member):
    record = member.send_receipt()

    migrate.migrate_database(database_url)

    assert member.list_records() == [record]


def test_downgrade_removes_every_table(database_url, engine):
    command.downgrade(migrate.create_alembic_config(database_url), "base")
    table_names = inspect(engine).get_table_names()
    migrate.migrate_database(database_url)

    assert table_names == ["alembic_version"]


@pytest.mark.parametrize("url_template", ["", "postgresql://{address}/reshipa"])
def test_command_names_database_url_when_it_is_unusable(monkeypatch, url_template):
    monkeypatch.setattr("sys.argv", ["reshipa-migrate"])
    address = f"{LOOPBACK_ADDRESS}:{find_free_port()}"
    monkeypatch.setenv("DATABASE_URL", url_template.format(address=address))

    with pytest.raises(SystemExit, match="DATABASE_URL"):
        migrate.main()
