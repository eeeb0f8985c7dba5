import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from sqlalchemy import make_url

from tests.support.api import get_error
from tests.support.database import execute_on_server, terminate_connections
from tests.support.locks import hold_lock, wait_until_blocked
from tests.support.processes import SUBPROCESS_APPLICATION_NAME, run_server_process

LEAD = {"id": str(uuid4()), "name": "Mona Adel", "phone": "01000000001"}


@pytest.fixture(scope="module")
async def server(settings):
    async with run_server_process(
        settings, MOFTAH_DATABASE_POOL_SIZE="1", MOFTAH_DATABASE_POOL_TIMEOUT_SECONDS="0.5"
    ) as server_process:
        yield server_process


@pytest.fixture
async def client(server, client):
    """The member's client of server, whose pool has an open connection."""
    server_client = server.build_client(client)
    (await server_client.get("/health")).raise_for_status()
    return server_client


@pytest.fixture
def block_write(app, session, client):
    """A context in which a request holds the pool's only connection. Yields that request."""

    @asynccontextmanager
    async def start_blocked_request():
        async with hold_lock(app, "LOCK leads"):
            request = asyncio.create_task(client.post("/leads", json=LEAD))
            await wait_until_blocked(session)
            yield request
        await request

    return start_blocked_request


@pytest.fixture
def refuse_connections(settings, session):
    """A context in which the test's database is down for the server."""
    database_name = make_url(settings.database_url).database

    @asynccontextmanager
    async def start_outage():
        await terminate_connections(session, SUBPROCESS_APPLICATION_NAME)
        execute_on_server(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
        try:
            yield
        finally:
            execute_on_server(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")

    return start_outage


async def test_write_that_loses_its_connection_gets_503(block_write, session):
    async with block_write() as request:
        await terminate_connections(session, SUBPROCESS_APPLICATION_NAME)

    assert get_error(await request) == (503, "service_unavailable")


async def test_write_that_lost_its_connection_can_be_repeated(block_write, session, client):
    async with block_write():
        await terminate_connections(session, SUBPROCESS_APPLICATION_NAME)

    response = await client.post("/leads", json=LEAD)

    assert response.status_code == 201


async def test_health_check_fails_during_an_outage(refuse_connections, client):
    async with refuse_connections():
        responses = [await client.get("/health") for _ in range(2)]

    assert list(map(get_error, responses)) == [(503, "service_unavailable")] * 2


async def test_server_reconnects_after_an_outage(refuse_connections, client):
    async with refuse_connections():
        await client.get("/me")

    assert (await client.get("/me")).status_code == 200


async def test_request_gets_503_while_the_pool_is_exhausted(block_write, client):
    async with block_write():
        response = await client.get("/me")

    assert get_error(response) == (503, "service_unavailable")


async def test_socket_is_told_to_retry_while_the_pool_is_exhausted(block_write, server, client):
    token = client.headers["Authorization"].removeprefix("Bearer ")

    async with block_write(), server.connect_socket() as socket:
        await socket.send(json.dumps({"token": token}))
        await socket.wait_closed()

    assert socket.close_code == 1013
