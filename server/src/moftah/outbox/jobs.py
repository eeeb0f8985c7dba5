from datetime import timedelta

from moftah.core.jobs import Job, JobContext
from moftah.outbox.models import OutboxChannel
from moftah.outbox.schemas import MailPayload
from moftah.outbox.service import deliver_due_messages
from moftah.outbox.smtp import send_mail


async def deliver_mail(context: JobContext) -> None:
    await deliver_due_messages(
        context.session_factory,
        channel=OutboxChannel.MAIL,
        send_message=lambda _, payload: send_mail(MailPayload(**payload), context.settings),
    )


JOBS = [Job(deliver_mail, interval=timedelta(seconds=2))]
