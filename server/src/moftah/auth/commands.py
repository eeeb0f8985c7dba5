import asyncio
from typing import Annotated

import typer
from pydantic import ValidationError

from moftah.auth.passwords import hash_password
from moftah.auth.schemas import InitialAdmin
from moftah.core.commands import exit_with_error, load_settings, open_command_transaction
from moftah.core.settings import Settings
from moftah.members import service as members_service
from moftah.members.errors import EmailInUseError

commands = typer.Typer()


@commands.command()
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
    try:
        admin = InitialAdmin(email=email, full_name=full_name, password=password)
        asyncio.run(insert_admin(load_settings(), admin))
    except ValidationError as error:
        exit_with_error("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except EmailInUseError as error:
        exit_with_error(str(error))
    typer.echo(f"Created admin {admin.email}")


async def insert_admin(settings: Settings, admin: InitialAdmin) -> None:
    password_hash = await hash_password(admin.password)
    async with open_command_transaction(settings) as session:
        await members_service.create_admin(
            session, email=admin.email, full_name=admin.full_name, password_hash=password_hash
        )
