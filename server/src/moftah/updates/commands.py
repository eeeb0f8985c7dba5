import asyncio
from pathlib import Path
from typing import Annotated

import typer

from moftah.core.commands import exit_with_error, load_settings, open_command_transaction
from moftah.updates import service
from moftah.updates.errors import ReleaseError
from moftah.updates.exports import store_export
from moftah.updates.models import UpdatePlatform
from moftah.updates.signing import load_signing_key

PrivateKeyOption = Annotated[
    Path, typer.Option(envvar="MOFTAH_UPDATE_PRIVATE_KEY", exists=True, dir_okay=False)
]
CertificateOption = Annotated[
    Path, typer.Option(envvar="MOFTAH_UPDATE_CERTIFICATE", exists=True, dir_okay=False)
]

commands = typer.Typer()


@commands.command()
def publish_update(
    export_directory: Path, private_key: PrivateKeyOption, certificate: CertificateOption
) -> None:
    """Sign the app export in EXPORT_DIRECTORY and offer it to phones."""
    settings = load_settings()

    async def publish_platforms() -> None:
        signing_key = load_signing_key(private_key_path=private_key, certificate_path=certificate)
        async with open_command_transaction(settings) as session:
            for platform, content in store_export(export_directory, settings).items():
                await service.publish_update(
                    session, platform=platform, content=content, signing_key=signing_key
                )

    try:
        asyncio.run(publish_platforms())
    except ReleaseError as error:
        exit_with_error(str(error))
    typer.echo(f"Published {export_directory} at {settings.public_url}")


@commands.command()
def roll_back_update(
    runtime_version: str, private_key: PrivateKeyOption, certificate: CertificateOption
) -> None:
    """Return phones of RUNTIME_VERSION to the previous update, or to the store build's bundle."""
    settings = load_settings()

    async def roll_back_platforms() -> None:
        signing_key = load_signing_key(private_key_path=private_key, certificate_path=certificate)
        async with open_command_transaction(settings) as session:
            for platform in UpdatePlatform:
                await service.roll_back_update(
                    session,
                    platform=platform,
                    runtime_version=runtime_version,
                    signing_key=signing_key,
                )

    try:
        asyncio.run(roll_back_platforms())
    except ReleaseError as error:
        exit_with_error(str(error))
    typer.echo(f"Rolled back the latest update of runtime version {runtime_version}")
