"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url, text

from moftah.core.models import Base
from moftah.migrations.runner import upgrade_database
from tests.support.waiting import TIMEOUT_SECONDS

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost")


def execute_on_server(statement):
    with psycopg.connect(SERVER_URL, dbname="postgres", autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database(*, is_migrated=True):
    """Yield the URL of a new database, and drop the database afterwards."""
    name = f"moftah_test_{secrets.token_hex(6)}"
    database_url = make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
    execute_on_server(f"CREATE DATABASE {name}")
    try:
        if is_migrated:
            upgrade_database(database_url)
        yield database_url
    finally:
        execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


def build_delete_all_statement():
    """Empty every table in one statement, so that foreign keys are checked only at its end."""
    deletions = ", ".join(f"_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables)
    return text(f"WITH {deletions} SELECT")


async def delete_all_rows(session_factory):
    async with session_factory.begin() as session:
        await session.execute(build_delete_all_statement())


async def read_all_rows(session):
    """Return the rows of every table as text, by table name."""
    return {
        name: set(await session.scalars(text(f"SELECT record::text FROM {name} AS record")))
        for name in Base.metadata.tables
    }


async def terminate_connections(session, application_name):
    """Terminate the connections of application_name to the database of session, and to no other."""
    results = await session.scalars(
        text(
            "SELECT pg_terminate_backend(pid, :timeout_ms) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = :application_name"
        ),
        {"application_name": application_name, "timeout_ms": TIMEOUT_SECONDS * 1000},
    )
    assert any(results), f"application_name={application_name} has no connection"
