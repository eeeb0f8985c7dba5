"""The `moftah` command."""

import asyncio
import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from sqlalchemy.exc import OperationalError

from moftah.app import create_api
from moftah.core.commands import exit_with_error, load_settings
from moftah.core.logging import configure_logging
from moftah.domains import import_domain_modules
from moftah.migrations.runner import upgrade_database
from moftah.worker import run_jobs

MAX_WEBSOCKET_MESSAGE_BYTES = 4096

cli = typer.Typer(
    help="Run and operate the Moftah server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
import_domain_modules("models")
for module in import_domain_modules("commands"):
    cli.add_typer(module.commands)


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    processes: Annotated[int, typer.Option(min=1)] = 1,
    trusted_proxies: Annotated[
        str, typer.Option(help="Comma-separated addresses whose X-Forwarded-For is trusted.")
    ] = "127.0.0.1",
) -> None:
    """Serve the HTTP API, the WebSocket, media, app updates and the admin console."""
    load_settings()  # Report invalid settings once, before the processes start.
    uvicorn.run(
        "moftah.app:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        forwarded_allow_ips=trusted_proxies,
        log_config=None,
        access_log=False,
        ws="websockets-sansio",
        ws_per_message_deflate=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


@cli.command("worker")
def run_worker() -> None:
    """Run the periodic jobs: sheet sync, reminders, expiry, mail and push."""
    settings = load_settings()
    configure_logging()
    asyncio.run(run_jobs(settings))


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    try:
        upgrade_database(load_settings().database_url)
    except OperationalError as error:
        exit_with_error(f"DATABASE_URL is not usable: {error.orig}")
    typer.echo("The database schema is up to date.")


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH. Needs no settings and no database."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
