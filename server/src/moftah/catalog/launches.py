"""Hot launches. Callers lock the project's row."""

from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.errors import LaunchAlreadyPublishedError, LaunchNotPublishedError
from moftah.catalog.messages import build_launch_notification
from moftah.catalog.models import Developer, Project
from moftah.core.clock import get_now
from moftah.core.records import get_record
from moftah.notifications.service import notify_all_members
from moftah.realtime.schemas import RealtimeEventType
from moftah.realtime.service import broadcast_event


async def publish_launch(session: AsyncSession, project: Project) -> None:
    if project.is_hot_launch:
        raise LaunchAlreadyPublishedError(f"project_id={project.id} is already a hot launch")
    project.is_hot_launch = True
    project.launched_at = get_now()
    developer = await get_record(session, Developer, project.developer_id)
    await broadcast_event(session, event_type=RealtimeEventType.LAUNCH_CREATED, ref_id=project.id)
    await notify_all_members(session, content=build_launch_notification(project, developer))


async def end_launch(session: AsyncSession, project: Project) -> None:
    if not project.is_hot_launch:
        raise LaunchNotPublishedError(f"project_id={project.id} is not a hot launch")
    project.is_hot_launch = False
    await broadcast_event(session, event_type=RealtimeEventType.LAUNCH_ENDED, ref_id=project.id)
