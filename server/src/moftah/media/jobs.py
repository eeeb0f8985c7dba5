from datetime import timedelta

from moftah.core.clock import get_now
from moftah.core.jobs import Job, JobContext
from moftah.media.models import MediaFile, MediaPurpose
from moftah.media.service import delete_unreferenced_media, remove_files

UNUSED_UPLOAD_LIFETIME = timedelta(hours=24)


async def delete_unused_uploads(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        media_ids = await delete_unreferenced_media(
            session,
            # Projects list their photos in an array, which no foreign key covers.
            MediaFile.purpose != MediaPurpose.PROJECT_PHOTO,
            MediaFile.created_at <= get_now() - UNUSED_UPLOAD_LIFETIME,
        )
        # Before the commit, so that the next run repeats an interrupted removal.
        await remove_files(context.settings.media_directory, media_ids)


JOBS = [Job(delete_unused_uploads, timedelta(hours=1))]
