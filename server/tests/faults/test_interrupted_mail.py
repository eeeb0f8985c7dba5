from tests.support.outbox import queue_mail, wait_for_empty_outbox
from tests.support.processes import run_worker_process
from tests.support.smtp import run_smtp_server


async def test_mail_whose_worker_was_killed_is_sent_again_with_the_same_id(settings, session):
    await queue_mail(session, recipient="mona@example.com")

    with run_smtp_server() as smtp_server:
        settings = settings.model_copy(update=smtp_server.settings)
        smtp_server.is_responding = False
        with run_worker_process(settings) as worker:
            await smtp_server.wait_for_message()
            worker.kill_process_group()
        smtp_server.is_responding = True
        with run_worker_process(settings):
            await wait_for_empty_outbox(session)

    unacknowledged_message, acknowledged_message = smtp_server.messages
    assert acknowledged_message["Message-ID"] == unacknowledged_message["Message-ID"]


async def test_mail_is_sent_once_when_a_stopped_smtp_server_returns(settings, session):
    await queue_mail(session, recipient="mona@example.com")
    with run_smtp_server() as stopped_server:
        settings = settings.model_copy(update=stopped_server.settings)

    with run_worker_process(settings) as worker:
        await worker.wait_for_log("outbox_delivery_failed")
        with run_smtp_server(settings.smtp_port) as smtp_server:
            await wait_for_empty_outbox(session)

    assert [message["To"] for message in smtp_server.messages] == ["mona@example.com"]
