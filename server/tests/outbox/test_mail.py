from dataclasses import replace
from datetime import timedelta

import time_machine

from moftah.core.clock import get_now
from moftah.core.language import Language, LocalizedText
from moftah.outbox.composition import compose_mail
from moftah.outbox.jobs import deliver_mail
from moftah.outbox.service import enqueue_mail
from tests.support.access import receive_mail
from tests.support.ports import reserve_port
from tests.support.smtp import run_smtp_server


def build_mail(text="Hello", language=Language.ENGLISH):
    content = LocalizedText(en=text, ar=text)
    return compose_mail(
        recipient="nour@example.com", language=language, subject=content, paragraphs=[content]
    )


async def queue_mail(session, text="Hello"):
    enqueue_mail(session, build_mail(text))
    await session.flush()


def override_settings(job_context, **overrides):
    return replace(job_context, settings=job_context.settings.model_copy(update=overrides))


def test_html_body_escapes_text():
    assert "&lt;b&gt;bold" in build_mail("<b>bold").html_body


def test_arabic_html_body_is_right_to_left():
    assert '<html lang="ar" dir="rtl">' in build_mail(language=Language.ARABIC).html_body


async def test_line_break_in_a_subject_becomes_a_space(session, job_context, smtp_server):
    await queue_mail(session, "First line\r\nSecond line")

    message = await receive_mail(job_context, smtp_server)

    assert message["Subject"] == "First line Second line"


async def test_mail_is_delivered_after_an_smtp_outage(session, job_context):
    port = reserve_port()
    context = override_settings(job_context, smtp_port=port)
    await queue_mail(session)
    await deliver_mail(context)

    with run_smtp_server(port) as server, time_machine.travel(get_now() + timedelta(minutes=1)):
        await deliver_mail(context)

    assert [message["To"] for message in server.messages] == ["nour@example.com"]
