"""Helpers for subcommands of the `moftah` command."""

from typing import NoReturn

import typer
from pydantic import ValidationError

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
