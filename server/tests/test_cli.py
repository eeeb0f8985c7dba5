import subprocess
import sys

import pytest

from tests.factories.members import create_account
from tests.support.database import create_temporary_database

CREATE_ADMIN = ["create-admin", "--email=Owner@Example.com", "--full-name=Owner"]


async def test_create_admin_creates_an_account_that_can_log_in(run_command, anonymous_client):
    await run_command([*CREATE_ADMIN, "--password=long-enough"])

    response = await anonymous_client.post(
        "/admin/auth/login", json={"email": "owner@example.com", "password": "long-enough"}
    )

    assert response.status_code == 200


async def test_create_admin_rejects_an_email_in_use(run_command, session):
    await create_account(session, email="owner@example.com")

    result = await run_command([*CREATE_ADMIN, "--password=long-enough"])

    assert result.exit_code == 1
    assert "email=owner@example.com already exists" in result.stderr


@pytest.mark.parametrize("secret_key", [None, "short", "x" * 64, "change-me-" + "0123456789" * 3])
async def test_commands_reject_a_missing_or_placeholder_secret_key(run_command, secret_key):
    result = await run_command(["migrate"], MOFTAH_SECRET_KEY=secret_key)

    assert result.exit_code == 1
    assert result.stderr.startswith("MOFTAH_SECRET_KEY: ")


async def test_commands_reject_a_database_url_of_another_system(run_command):
    result = await run_command(["migrate"], DATABASE_URL="sqlite:///moftah.db")

    assert result.exit_code == 1
    assert result.stderr.startswith("DATABASE_URL: ")


async def test_create_admin_reports_a_database_that_is_not_migrated(run_command):
    with create_temporary_database(is_migrated=False) as database_url:
        result = await run_command(
            [*CREATE_ADMIN, "--password=long-enough"], DATABASE_URL=database_url
        )

    assert result.exit_code == 1
    assert "run `moftah migrate`" in result.stderr


@pytest.mark.parametrize(
    "module_name", ["moftah.cli", "moftah.sheets.commands", "moftah.sheets.importing.isolation"]
)
def test_module_loads_no_server_library(module_name):
    script = f"import sys, {module_name}; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"fastapi", "sqlalchemy", "psycopg"}.intersection(module_names) == set()
