from datetime import timedelta

from sqlalchemy import delete

from moftah.applications.models import REJECTION_RETENTION, Application, ApplicationStatus
from moftah.core.clock import get_now
from moftah.core.jobs import Job, JobContext
from moftah.media.models import MediaFile
from moftah.media.service import erase_unreferenced_media


async def erase_rejected_applications(context: JobContext) -> None:
    """Delete old rejected applications, and their documents unless a later application uses one."""
    async with context.session_factory.begin() as session:
        document_ids = await session.scalars(
            delete(Application)
            .where(
                Application.status == ApplicationStatus.REJECTED,
                Application.reviewed_at <= get_now() - REJECTION_RETENTION,
            )
            .returning(Application.document_id)
        )
        is_document = MediaFile.id.in_(document_ids.all())
    await erase_unreferenced_media(
        context.session_factory, context.settings.media_directory, is_document
    )


JOBS = [Job(erase_rejected_applications, interval=timedelta(hours=1))]
