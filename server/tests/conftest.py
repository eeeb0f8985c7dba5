"""Fixtures that run the application on a real database, built by the migrations."""

import asyncio

import hypothesis
import pytest
from httpx import ASGITransport, AsyncClient
from typer.testing import CliRunner

from moftah.app import create_app
from moftah.auth.dependencies import ADMIN_COOKIE_NAME
from moftah.auth.service import issue_token
from moftah.auth.tokens import Audience
from moftah.cli import cli
from moftah.core.database import create_database_engine, create_session_factory
from moftah.core.jobs import JobContext
from tests.factories.members import create_admin, create_member
from tests.support.audit import build_audit_hooks
from tests.support.database import create_temporary_database, delete_all_rows
from tests.support.environment import build_environment
from tests.support.settings import build_test_settings
from tests.support.smtp import run_smtp_server

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="session")
def settings(tmp_path_factory, smtp_server):
    with create_temporary_database() as database_url:
        yield build_test_settings(
            database_url=database_url,
            media_directory=tmp_path_factory.mktemp("media"),
            **smtp_server.settings,
        )


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def app(running_app, smtp_server):
    """The application, with an empty database and an empty SMTP inbox."""
    await delete_all_rows(running_app.state.session_factory)
    smtp_server.messages.clear()
    return running_app


@pytest.fixture(scope="session")
async def autocommit_engine(settings):
    engine = create_database_engine(settings)
    yield engine.execution_options(isolation_level="AUTOCOMMIT")
    await engine.dispose()


@pytest.fixture
async def session(app, autocommit_engine):
    """A session whose flushes the application sees at once. Refresh a record to see its changes."""
    async with create_session_factory(autocommit_engine)() as session:
        yield session


@pytest.fixture
def job_context(app, settings):
    return JobContext(settings=settings, session_factory=app.state.session_factory)


@pytest.fixture
def run_command(app, settings):
    """A function that runs the `moftah` command; keyword arguments are environment variables."""

    async def invoke_cli(arguments, **variables):
        environment = build_environment(settings) | variables
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return invoke_cli


@pytest.fixture
def build_client(app):
    return lambda **options: AsyncClient(
        transport=ASGITransport(app), base_url="http://moftah.test", **options
    )


@pytest.fixture
def anonymous_client(build_client):
    return build_client()


@pytest.fixture
def sign_in(build_client, session, settings):
    """A function that returns an HTTP client authenticated as the given member."""

    async def build_member_client(member):
        token = await issue_token(
            session,
            account_id=member.account_id,
            audience=Audience.MEMBER,
            secret_key=settings.secret_key,
        )
        return build_client(headers={"Authorization": f"Bearer {token}"})

    return build_member_client


@pytest.fixture
async def member(session):
    return await create_member(session)


@pytest.fixture
async def client(sign_in, member):
    return await sign_in(member)


@pytest.fixture
async def admin(session):
    return await create_admin(session)


@pytest.fixture
async def admin_client(app, build_client, session, settings, admin):
    token = await issue_token(
        session,
        account_id=admin.account_id,
        audience=Audience.ADMIN,
        secret_key=settings.secret_key,
    )
    return build_client(
        cookies={ADMIN_COOKIE_NAME: token}, event_hooks=build_audit_hooks(app.state.session_factory)
    )
