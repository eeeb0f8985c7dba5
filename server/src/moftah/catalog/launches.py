"""Hot launches. Callers lock the project's row."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.errors import LaunchAlreadyPublishedError, LaunchNotPublishedError
from moftah.catalog.models import LaunchAnnouncement, Project
from moftah.core.clock import get_now
from moftah.realtime.schemas import RealtimeEventType
from moftah.realtime.service import broadcast_event


async def publish_launch(session: AsyncSession, project: Project) -> None:
    if project.is_hot_launch:
        raise LaunchAlreadyPublishedError(f"project_id={project.id} is already a hot launch")
    project.is_hot_launch = True
    project.launched_at = get_now()
    # The event does not wait for a notification to be inserted for every member.
    session.add(LaunchAnnouncement(project_id=project.id))
    await broadcast_event(session, event_type=RealtimeEventType.LAUNCH_CREATED, ref_id=project.id)


async def end_launch(session: AsyncSession, project: Project) -> None:
    if not project.is_hot_launch:
        raise LaunchNotPublishedError(f"project_id={project.id} is not a hot launch")
    project.is_hot_launch = False
    await session.execute(delete(LaunchAnnouncement).filter_by(project_id=project.id))
    await broadcast_event(session, event_type=RealtimeEventType.LAUNCH_ENDED, ref_id=project.id)
