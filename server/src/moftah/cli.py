"""The `moftah` command.

Each subcommand imports its implementation when it runs, so that it loads only what it needs.
"""

import asyncio
import json
from pathlib import Path
from typing import Annotated

import typer

MAX_WEBSOCKET_MESSAGE_BYTES = 4096

PrivateKeyOption = Annotated[
    Path, typer.Option(envvar="MOFTAH_UPDATE_PRIVATE_KEY", exists=True, dir_okay=False)
]
CertificateOption = Annotated[
    Path, typer.Option(envvar="MOFTAH_UPDATE_CERTIFICATE", exists=True, dir_okay=False)
]

cli = typer.Typer(
    help="Run and operate the Moftah server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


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
    import uvicorn

    from moftah.core.commands import load_settings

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
    from moftah.core.commands import load_settings
    from moftah.core.logging import configure_logging
    from moftah.worker import run_jobs

    settings = load_settings()
    configure_logging()
    asyncio.run(run_jobs(settings))


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    from sqlalchemy.exc import OperationalError

    from moftah.core.commands import exit_with_error, load_settings
    from moftah.migrations.runner import upgrade_database

    try:
        upgrade_database(load_settings().database_url)
    except OperationalError as error:
        exit_with_error(f"DATABASE_URL is not usable: {error.orig}")
    typer.echo("The database schema is up to date.")


@cli.command()
def create_admin(
    email: Annotated[str, typer.Option(prompt=True)],
    full_name: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[
        str,
        typer.Option(
            prompt=True, hide_input=True, confirmation_prompt=True, envvar="MOFTAH_ADMIN_PASSWORD"
        ),
    ],
) -> None:
    """Create an account that can sign in to the admin console."""
    from moftah.auth import commands

    commands.create_admin(email=email, full_name=full_name, password=password)


@cli.command()
def check_sheet(
    file: Annotated[Path, typer.Argument(help="An xlsx, xls, ods, CSV, TSV or JSON file.")],
    column_options: Annotated[
        list[str] | None,
        typer.Option(
            "--column",
            metavar="FIELD=HEADER",
            help="Read FIELD, such as code, price or area, from the column HEADER.",
        ),
    ] = None,
    is_json: Annotated[bool, typer.Option("--json", help="Print every unit as JSON.")] = False,
) -> None:
    """Show how an availability sheet would be read. Needs no settings and no database."""
    from moftah.sheets import commands

    commands.check_sheet(file, column_options=column_options or [], is_json=is_json)


@cli.command()
def publish_update(
    export_directory: Path, private_key: PrivateKeyOption, certificate: CertificateOption
) -> None:
    """Sign the app export in EXPORT_DIRECTORY and offer it to phones."""
    from moftah.updates import commands, signing

    commands.publish_update(export_directory, signing.KeyPaths(private_key, certificate))


@cli.command()
def roll_back_update(
    runtime_version: str, private_key: PrivateKeyOption, certificate: CertificateOption
) -> None:
    """Return phones of RUNTIME_VERSION to the previous update, or to the store build's bundle."""
    from moftah.updates import commands, signing

    commands.roll_back_update(runtime_version, signing.KeyPaths(private_key, certificate))


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH. Needs no settings and no database."""
    from moftah.app import create_api

    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
