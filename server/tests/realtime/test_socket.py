"""The sockets are held by a `moftah serve` subprocess; this process publishes the events."""

import asyncio
import json
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from websockets import ConnectionClosed

from moftah.members.models import MemberStatus
from moftah.notifications.service import notify_all_members
from moftah.realtime.listener import APPLICATION_NAME
from moftah.realtime.schemas import RealtimeEventType
from moftah.realtime.service import broadcast_event, publish_event, reauthenticate_sockets
from tests.factories.catalog import create_project
from tests.factories.members import create_member
from tests.factories.notifications import build_content, send_notification
from tests.support.database import terminate_connections
from tests.support.processes import run_server_process
from tests.support.waiting import TIMEOUT_SECONDS


@pytest.fixture(scope="module")
async def server(settings):
    async with run_server_process(settings, MOFTAH_DATABASE_POOL_SIZE="1") as server_process:
        yield server_process


@pytest.fixture
async def open_socket(server):
    """A function that opens a socket with the session of the given HTTP client."""
    async with AsyncExitStack() as stack:

        async def open_authenticated_socket(client):
            socket = await stack.enter_async_context(server.connect_socket())
            token = client.headers["Authorization"].removeprefix("Bearer ")
            await socket.send(json.dumps({"token": token}))
            assert await receive_message(socket) == {"type": "ready"}
            return socket

        yield open_authenticated_socket


async def receive_message(socket):
    """Return the next message that is not a heartbeat."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (message := json.loads(await socket.recv()))["type"] == "heartbeat":
            pass
    return message


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        await receive_message(socket)
    return socket.close_code


async def broadcast_launch(session):
    await broadcast_event(session, event_type=RealtimeEventType.LAUNCH_CREATED, ref_id=uuid4())


async def test_event_reaches_a_socket_held_by_another_process(session, member, client, open_socket):
    socket = await open_socket(client)
    deal_id = uuid4()

    await publish_event(
        session, event_type=RealtimeEventType.DEAL_UPDATED, ref_id=deal_id, member_ids=[member.id]
    )

    message = await receive_message(socket)
    assert (message["type"], message["refId"]) == ("deal.updated", str(deal_id))


async def test_member_receives_no_event_of_another_member(session, client, open_socket):
    socket = await open_socket(client)

    await send_notification(session, member_id=(await create_member(session)).id)
    await broadcast_launch(session)

    assert (await receive_message(socket))["type"] == "launch.created"


async def test_broadcast_reaches_more_sockets_than_the_pool_has_connections(
    session, sign_in, open_socket
):
    sockets = [await open_socket(await sign_in(await create_member(session))) for _ in range(3)]

    await notify_all_members(session, content=build_content(kind="launch_published"))

    kinds = [(await receive_message(socket))["notificationKind"] for socket in sockets]
    assert kinds == ["launch_published"] * 3


async def test_end_of_a_launch_is_broadcast(session, client, admin_client, open_socket):
    project = await create_project(session, is_hot_launch=True)
    socket = await open_socket(client)

    await admin_client.delete(f"/admin/projects/{project.id}/launch")

    assert (await receive_message(socket))["type"] == "launch.ended"


async def test_event_of_a_rolled_back_transaction_is_not_sent(
    app, session, member, client, open_socket
):
    socket = await open_socket(client)

    async with app.state.session_factory() as uncommitted_session:
        await send_notification(uncommitted_session, member_id=member.id)
    await broadcast_launch(session)

    assert (await receive_message(socket))["type"] == "launch.created"


@pytest.mark.parametrize("first_message", ['{"token": "invalid"}', "not JSON", b"binary"])
async def test_socket_without_a_valid_token_is_closed(server, first_message):
    async with server.connect_socket() as socket:
        await socket.send(first_message)

        assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_the_socket_of_that_session(client, open_socket):
    socket = await open_socket(client)

    await client.post("/auth/logout")

    assert await receive_close_code(socket) == 4401


async def test_sign_out_keeps_the_socket_of_another_session(
    session, member, client, sign_in, open_socket
):
    socket = await open_socket(await sign_in(member))

    await client.post("/auth/logout")
    await broadcast_launch(session)

    assert (await receive_message(socket))["type"] == "launch.created"


async def test_suspension_closes_the_socket(session, member, client, open_socket):
    socket = await open_socket(client)

    member.status = MemberStatus.SUSPENDED
    await reauthenticate_sockets(session, member_id=member.id)

    assert await receive_close_code(socket) == 4401


async def test_lost_listen_connection_makes_clients_reconnect(session, client, open_socket):
    socket = await open_socket(client)

    await terminate_connections(session, APPLICATION_NAME)

    assert await receive_close_code(socket) == 1013
    new_socket = await open_socket(client)
    await broadcast_launch(session)
    assert (await receive_message(new_socket))["type"] == "launch.created"
