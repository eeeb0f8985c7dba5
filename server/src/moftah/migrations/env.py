"""Alembic environment. The `alembic` command reads the database's address from DATABASE_URL."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from moftah.core.database import build_sqlalchemy_url
from moftah.core.models import Base
from moftah.domains import import_domain_modules

import_domain_modules("models")
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)

with engine.begin() as connection:
    # Serializes concurrent upgrades from several machines.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("moftah_migrations"))))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
