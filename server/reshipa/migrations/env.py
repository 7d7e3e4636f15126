"""Alembic environment. The `alembic` command reads the URL from DATABASE_URL."""

import os
from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from reshipa.config import parse_database_url
from reshipa.extensions import Model

for package_name in ("auth", "receipts", "support"):
    import_module(f"reshipa.{package_name}.models")

database_url = context.config.attributes.get("database_url", os.environ.get("DATABASE_URL", ""))
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
