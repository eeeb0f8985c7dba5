from datetime import timedelta

from moftah.core.clock import get_now
from moftah.core.jobs import Job, JobContext
from moftah.media.models import MediaFile, MediaPurpose
from moftah.media.service import erase_unreferenced_media

UNUSED_UPLOAD_LIFETIME = timedelta(hours=24)


async def delete_unused_uploads(context: JobContext) -> None:
    await erase_unreferenced_media(
        context.session_factory,
        context.settings.media_directory,
        # Projects list their photos in an array, which no foreign key covers.
        MediaFile.purpose != MediaPurpose.PROJECT_PHOTO,
        MediaFile.created_at <= get_now() - UNUSED_UPLOAD_LIFETIME,
    )


JOBS = [Job(delete_unused_uploads, timedelta(hours=1))]
