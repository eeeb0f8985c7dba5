"""Database access for subcommands of the `moftah` command."""

import asyncio
from collections.abc import Awaitable, Callable

from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.commands import exit_with_error
from moftah.core.database import create_database_engine, create_session_factory
from moftah.core.settings import Settings

DatabaseChange = Callable[[AsyncSession], Awaitable[None]]


def run_transaction(settings: Settings, apply_change: DatabaseChange) -> None:
    """Commit apply_change, or exit with the reason why the database is not usable."""
    try:
        asyncio.run(commit_change(settings, apply_change))
    except OperationalError as error:
        exit_with_error(f"DATABASE_URL is not usable: {error.orig}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        exit_with_error("The schema at DATABASE_URL is out of date; run `moftah migrate`.")


async def commit_change(settings: Settings, apply_change: DatabaseChange) -> None:
    engine = create_database_engine(settings)
    try:
        async with create_session_factory(engine).begin() as session:
            await apply_change(session)
    finally:
        await engine.dispose()
