import json

from sqlalchemy import select, text

from moftah.auth.dependencies import ADMIN_COOKIE_NAME
from moftah.outbox.models import OutboxMessage
from tests.factories.members import PASSWORD
from tests.support.access import NEW_PASSWORD, log_in, read_code, receive_code, redeem_code
from tests.support.processes import run_worker_process


def list_logged_values(process, values):
    log = process.read_log()
    return [value for value in values if value in log]


async def test_signing_in_logs_no_password_or_token(server, member, admin):
    client = server.build_client()

    await log_in(client, member.email, "wrong-password")
    token = (await log_in(client, member.email)).json()["token"]
    await client.get("/me", headers={"Authorization": f"Bearer {token}"})
    async with server.connect_socket() as socket:
        await socket.send(json.dumps({"token": token}))
        await socket.recv()
    await log_in(client, admin.email, path="/admin/auth/login")
    await client.get("/admin/auth/me")

    await server.wait_for_log("/admin/auth/me")
    secrets = [PASSWORD, "wrong-password", token, client.cookies[ADMIN_COOKIE_NAME]]
    assert list_logged_values(server, secrets) == []


async def test_crashed_reset_logs_no_code_password_or_hash(
    server, session, member, job_context, smtp_server
):
    client = server.build_client()
    await client.post("/auth/reset", json={"email": member.email})
    code = await receive_code(job_context, smtp_server)

    # PostgreSQL quotes the whole row in the error for a violated constraint.
    await session.execute(text("ALTER TABLE accounts ADD CONSTRAINT fault CHECK (false) NOT VALID"))
    try:
        await redeem_code(client, member.email, code)
    finally:
        await session.execute(text("ALTER TABLE accounts DROP CONSTRAINT fault"))

    await server.wait_for_log("CheckViolation")
    assert list_logged_values(server, [code, NEW_PASSWORD, "$bcrypt", member.email]) == []


async def test_search_logs_no_query_string(server, client):
    await server.build_client(client).get("/leads", params={"searchQuery": "01000000001"})

    await server.wait_for_log("/leads")
    assert list_logged_values(server, ["01000000001"]) == []


async def test_failed_delivery_logs_no_code_or_smtp_password(
    settings, session, anonymous_client, member
):
    await anonymous_client.post("/auth/reset", json={"email": member.email})

    # The SMTP server of the tests refuses authentication.
    with run_worker_process(
        settings, MOFTAH_SMTP_USERNAME="moftah", MOFTAH_SMTP_PASSWORD="smtp-password"
    ) as worker:
        await worker.wait_for_log("outbox_delivery_failed")
        code = read_code((await session.scalar(select(OutboxMessage.payload)))["text_body"])

        assert list_logged_values(worker, [code, "smtp-password"]) == []
