from datetime import timedelta

from sqlalchemy import delete

from moftah.catalog.messages import build_launch_notification
from moftah.catalog.models import Developer, LaunchAnnouncement, Project
from moftah.catalog.photos import IS_UNUSED_PHOTO
from moftah.core.jobs import Job, JobContext
from moftah.media.service import erase_unreferenced_media
from moftah.notifications.service import notify_all_members


async def announce_launches(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        project_ids = await session.scalars(
            delete(LaunchAnnouncement).returning(LaunchAnnouncement.project_id)
        )
        for project_id in project_ids.all():
            project = await session.get_one(Project, project_id)
            developer = await session.get_one(Developer, project.developer_id)
            await notify_all_members(session, content=build_launch_notification(project, developer))


async def delete_unused_photos(context: JobContext) -> None:
    """Delete the photos whose server stopped between their removal from a gallery and erasure."""
    await erase_unreferenced_media(
        context.session_factory, context.settings.media_directory, IS_UNUSED_PHOTO
    )


JOBS = [
    Job(announce_launches, interval=timedelta(seconds=1)),
    Job(delete_unused_photos, interval=timedelta(days=1)),
]
