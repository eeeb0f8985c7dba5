"""Helpers for subcommands of the `moftah` command."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import NoReturn

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.database import create_database_engine, create_session_factory
from moftah.core.settings import Settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings() -> Settings:
    """Read the settings from the environment, or exit with one line per invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        exit_with_error(
            "\n".join(
                f"{get_variable_name(str(issue['loc'][0]))}: {issue['msg']}"
                for issue in error.errors()
            )
        )


def get_variable_name(field_name: str) -> str:
    return field_name if field_name == "DATABASE_URL" else f"MOFTAH_{field_name.upper()}"


@asynccontextmanager
async def open_command_transaction(settings: Settings) -> AsyncIterator[AsyncSession]:
    engine = create_database_engine(settings)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    except OperationalError as error:
        exit_with_error(f"DATABASE_URL is not usable: {error.orig}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        exit_with_error("The schema at DATABASE_URL is out of date; run `moftah migrate`.")
    finally:
        await engine.dispose()
