"""The commands that `npm run dev` runs: `python -m dev --help`."""

import asyncio
import logging
from datetime import timedelta
from functools import partial

import psycopg
import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url
from sqlalchemy.exc import NoResultFound

from dev.database import create_database_if_missing
from dev.demo.loader import load_demo_data
from dev.demo.sheets import make_developer_stale
from dev.settings import API_PORT, build_settings
from dev.stand_ins import run_stand_ins
from moftah.app import create_app
from moftah.core.command_transaction import run_transaction
from moftah.core.commands import exit_with_error
from moftah.core.logging import configure_logging
from moftah.domains import import_domain_modules
from moftah.migrations.runner import upgrade_database
from moftah.worker import run_jobs

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_database() -> None:
    """Create and migrate the database, and load the demo data if it is empty."""
    settings = build_settings()
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.OperationalError as error:
        cause = str(error).partition("\n")[0]
        exit_with_error(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)}. "
            f"Start it or set DATABASE_URL. ({cause})"
        )
    upgrade_database(settings.database_url)
    asyncio.run(load_demo_data(settings))


@cli.command("serve")
def serve_api() -> None:
    """Serve the API to phones on the local network and to the browser preview."""
    app = create_app(build_settings())
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    uvicorn.run(
        app,
        host="0.0.0.0",
        port=API_PORT,
        log_config=None,
        ws="websockets-sansio",
        timeout_graceful_shutdown=2,
    )


@cli.command("worker")
def run_worker() -> None:
    """Run the worker and the stand-ins that it calls."""
    with run_stand_ins():
        asyncio.run(run_jobs(build_settings()))


@cli.command()
def set_last_synced(developer_name: str, hours_ago: float) -> None:
    """Take a developer's sheet off the sheet host and set its lastSyncedAt."""
    age = timedelta(hours=hours_ago)
    try:
        run_transaction(
            build_settings(), partial(make_developer_stale, developer_name=developer_name, age=age)
        )
    except NoResultFound:
        exit_with_error(f"No developer has name={developer_name}")


if __name__ == "__main__":
    configure_logging(logging.WARNING)
    import_domain_modules("models")
    cli()
