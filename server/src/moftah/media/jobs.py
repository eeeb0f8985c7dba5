import asyncio
from datetime import timedelta

import aiofiles.os
from sqlalchemy import ARRAY, Uuid, any_, func, literal, select

from moftah.core.clock import get_now
from moftah.core.jobs import Job, JobContext
from moftah.media.models import MediaFile, MediaPurpose
from moftah.media.service import erase_unreferenced_media, remove_files
from moftah.media.storage import find_markers

UNUSED_UPLOAD_LIFETIME = timedelta(hours=24)


async def delete_unused_uploads(context: JobContext) -> None:
    await erase_unreferenced_media(
        context.session_factory,
        context.settings.media_directory,
        # Projects list their photos in an array, which no foreign key covers.
        MediaFile.purpose != MediaPurpose.PROJECT_PHOTO,
        MediaFile.created_at <= get_now() - UNUSED_UPLOAD_LIFETIME,
    )


async def delete_uncommitted_files(context: JobContext) -> None:
    """Delete the files of uploads that were rolled back or interrupted, and all old markers."""
    media_directory = context.settings.media_directory
    async with context.session_factory.begin() as session:
        # Another worker would remove the markers while this one reads them.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("media_markers"))))
        markers = await asyncio.to_thread(
            find_markers, media_directory, written_until=get_now() - UNUSED_UPLOAD_LIFETIME
        )
        committed_ids = await session.scalars(
            select(MediaFile.id).where(MediaFile.id == any_(literal(list(markers), ARRAY(Uuid))))
        )
        await remove_files(media_directory, markers.keys() - set(committed_ids))
        for path in markers.values():
            await aiofiles.os.remove(path)


JOBS = [
    Job(delete_unused_uploads, interval=timedelta(hours=1)),
    Job(delete_uncommitted_files, interval=timedelta(hours=1)),
]
