import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth.passwords import hash_password
from moftah.auth.schemas import InitialAdmin
from moftah.core.command_transaction import run_transaction
from moftah.core.commands import exit_with_error, load_settings
from moftah.members import service as members_service
from moftah.members.errors import EmailInUseError


def create_admin(*, email: str, full_name: str, password: str) -> None:
    try:
        admin = InitialAdmin(email=email, full_name=full_name, password=password)
        run_transaction(load_settings(), lambda session: insert_admin(session, admin))
    except ValidationError as error:
        exit_with_error("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except EmailInUseError as error:
        exit_with_error(str(error))
    typer.echo(f"Created admin {admin.email}")


async def insert_admin(session: AsyncSession, admin: InitialAdmin) -> None:
    password_hash = await hash_password(admin.password)
    await members_service.create_admin(
        session, email=admin.email, full_name=admin.full_name, password_hash=password_hash
    )
