from collections.abc import Awaitable, Callable
from pathlib import Path

import typer
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.command_transaction import run_transaction
from moftah.core.commands import exit_with_error, load_settings
from moftah.core.settings import Settings
from moftah.updates import service
from moftah.updates.errors import ReleaseError
from moftah.updates.exports import store_export
from moftah.updates.models import UpdatePlatform
from moftah.updates.signing import KeyPaths, load_signing_key


def publish_update(export_directory: Path, key_paths: KeyPaths) -> None:
    settings = load_settings()

    async def publish_platforms(session: AsyncSession, signing_key: RSAPrivateKey) -> None:
        for platform, content in store_export(export_directory, settings).items():
            await service.publish_update(
                session, platform=platform, content=content, signing_key=signing_key
            )

    run_release(settings, key_paths, publish_platforms)
    typer.echo(f"Published {export_directory} at {settings.public_url}")


def roll_back_update(runtime_version: str, key_paths: KeyPaths) -> None:
    async def roll_back_platforms(session: AsyncSession, signing_key: RSAPrivateKey) -> None:
        for platform in UpdatePlatform:
            await service.roll_back_update(
                session, platform=platform, runtime_version=runtime_version, signing_key=signing_key
            )

    run_release(load_settings(), key_paths, roll_back_platforms)
    typer.echo(f"Rolled back the latest update of runtime version {runtime_version}")


def run_release(
    settings: Settings,
    key_paths: KeyPaths,
    add_updates: Callable[[AsyncSession, RSAPrivateKey], Awaitable[None]],
) -> None:
    """Commit add_updates, or exit with the cause and change nothing."""
    try:
        signing_key = load_signing_key(key_paths)
        run_transaction(settings, lambda session: add_updates(session, signing_key))
    except (ReleaseError, OSError) as error:
        exit_with_error(str(error))
