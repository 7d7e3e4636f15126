"""Creation and removal of PostgreSQL databases."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql

from reshipa.config import ConfigError, parse_database_url
from reshipa.migrate import migrate_database


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, then migrate it."""
    url = parse_database_url(database_url)
    try:
        with connect_to_server(database_url) as connection:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if connection.execute(query, [url.database]).fetchone() is None:
                name = sql.Identifier(str(url.database))
                connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise ConfigError(f"DATABASE_URL: cannot open or create {url}: {reason}") from None
    migrate_database(database_url)


@contextmanager
def create_temporary_database(server_url: str, name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`, then drop it."""
    url = parse_database_url(server_url).set(database=f"{name_prefix}_{secrets.token_hex(8)}")
    database_url = url.render_as_string(hide_password=False)
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(parse_database_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server that `database_url` names."""
    url = parse_database_url(database_url).set(drivername="postgresql", database="postgres")
    connection_string = url.render_as_string(hide_password=False)
    return psycopg.connect(connection_string, autocommit=True, connect_timeout=5)
