"""The `reshipa-migrate` command, which upgrades the database at DATABASE_URL."""

import argparse
import os
import sys

from alembic import command
from alembic.config import Config as AlembicConfig
from sqlalchemy.exc import ArgumentError, OperationalError


def create_alembic_config(database_url: str) -> AlembicConfig:
    config = AlembicConfig(attributes={"database_url": database_url})
    config.set_main_option("script_location", "reshipa:migrations")
    return config


def migrate_database(database_url: str) -> None:
    """Apply every pending migration in one transaction."""
    command.upgrade(create_alembic_config(database_url), "head")


def main() -> None:
    argparse.ArgumentParser(description="Upgrade the database at DATABASE_URL.").parse_args()
    try:
        migrate_database(os.environ.get("DATABASE_URL", ""))
    except ArgumentError:
        sys.exit("DATABASE_URL must be set to a URL such as postgresql://user@host/reshipa")
    except OperationalError as error:
        sys.exit(f"Cannot migrate the database at DATABASE_URL: {error.orig}")
    print("The database is up to date.")
