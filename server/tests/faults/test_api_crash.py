"""A `moftah serve` process is killed; the in-process application stands for its successor."""

import asyncio
from contextlib import suppress
from uuid import uuid4

import httpx
import pytest

from tests.factories.applications import create_application
from tests.factories.media import PDF_CONTENT, upload_file
from tests.support.database import read_all_rows
from tests.support.locks import hold_lock, wait_until_blocked
from tests.support.processes import run_server_process

WRITER_COUNT = 8
ACKNOWLEDGED_COUNT_AT_KILL = 30


async def test_every_acknowledged_write_survives(settings, client):
    acknowledged_ids = []

    async def create_leads(server):
        writer = server.build_client(client)
        with suppress(httpx.TransportError):
            while True:
                body = {"id": str(uuid4()), "name": "Mona Adel", "phone": "01000000001"}
                (await writer.post("/leads", json=body)).raise_for_status()
                acknowledged_ids.append(body["id"])
                if len(acknowledged_ids) == ACKNOWLEDGED_COUNT_AT_KILL:
                    server.kill_process_group()

    async with run_server_process(settings) as server:
        await asyncio.gather(*(create_leads(server) for _ in range(WRITER_COUNT)))

    responses = [await client.get(f"/leads/{lead_id}") for lead_id in acknowledged_ids]
    assert {response.status_code for response in responses} == {200}


async def test_acknowledged_upload_survives(settings, client):
    content = PDF_CONTENT + bytes(5_000_000)

    async with run_server_process(settings) as server:
        upload = await upload_file(server.build_client(client), "quote_pdf", content)
        server.kill_process_group()

    assert (await client.get(upload.json()["url"])).content == content


async def test_interrupted_write_changes_no_table(app, settings, session, admin_client):
    path = f"/admin/applications/{(await create_application(session)).id}/approve"
    initial_rows = await read_all_rows(session)

    # An approval inserts the account and the member before the audit record.
    async with run_server_process(settings) as server, hold_lock(app, "LOCK audit_records"):
        approval = asyncio.create_task(server.build_client(admin_client).post(path))
        await wait_until_blocked(session)
        server.kill_process_group()

    with pytest.raises(httpx.TransportError):
        await approval
    # This lock is granted once the interrupted transaction has ended.
    async with hold_lock(app, "LOCK applications IN SHARE MODE"):
        assert await read_all_rows(session) == initial_rows
