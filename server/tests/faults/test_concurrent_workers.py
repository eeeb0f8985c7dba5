from collections import Counter
from contextlib import ExitStack

from sqlalchemy import func, select

from moftah.core.clock import get_now
from moftah.notifications.models import Notification
from moftah.sheets.models import SheetRun
from tests.factories.cils import create_approved_cil
from tests.factories.leads import create_lead
from tests.factories.sheets import create_sheet_source
from tests.factories.visits import create_visit
from tests.sheets.files import build_price_list
from tests.support.gorush import run_mock_gateway
from tests.support.locks import hold_lock, wait_until_blocked
from tests.support.outbox import queue_mail, wait_for_empty_outbox
from tests.support.processes import run_worker_process
from tests.support.waiting import wait_until

LOCK_JOB_TABLES = "LOCK leads, cils, visits, outbox_messages, sheet_runs"


async def create_due_records(session, driver, member):
    """Create one due record for each job that notifies, mails or imports."""
    lead = await create_lead(session, owner_id=member.id, follow_up_at=get_now())
    await create_approved_cil(session, lead_id=lead.id, days_left=0)
    await create_approved_cil(session, lead_id=lead.id, days_left=2)
    await create_visit(session, member_id=member.id, lead_id=lead.id, reminder_due_at=get_now())
    await queue_mail(session, recipient="mona@example.com")
    source = await create_sheet_source(session)
    return (await driver.post_file(source, build_price_list(A1=5_000_000))).json()


async def test_two_workers_process_each_record_once(
    app, settings, session, member, client, driver, smtp_server
):
    await client.put("/push/preference", json={"pushOptIn": True})
    await client.put("/push/device", json={"platform": "ios", "token": "token-1"})
    runs = [await create_due_records(session, driver, member) for _ in range(10)]

    with run_mock_gateway() as gateway, ExitStack() as workers:
        # Both workers wait for the tables, and so start their jobs at the same instant.
        async with hold_lock(app, LOCK_JOB_TABLES):
            for name in ("first-worker", "second-worker"):
                variables = {"PGAPPNAME": name, "MOFTAH_PUSH_GATEWAY_URL": gateway.url}
                workers.enter_context(run_worker_process(settings, **variables))
                await wait_until_blocked(session, name)
        await wait_until(lambda: session.scalar(select(func.count(Notification.id) >= 40)))
        for run in runs:
            await driver.wait_for_run(run)
        await wait_for_empty_outbox(session)

    assert Counter(await session.scalars(select(Notification.kind))) == {
        "lead_follow_up_due": 10,
        "cil_expired": 10,
        "cil_expiring": 10,
        "visit_reminder": 10,
    }
    assert (len(smtp_server.messages), len(gateway.messages)) == (10, 40)
    assert list(await session.scalars(select(SheetRun.attempt_count))) == [1] * 10
