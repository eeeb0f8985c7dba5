"""Gives the notifications that the earlier demo modules created a history of several days."""

from collections import Counter
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.demo.context import DemoContext
from moftah.catalog.messages import build_launch_notification
from moftah.catalog.models import Project
from moftah.notifications.models import Notification
from moftah.notifications.service import notify_all_members

UNREAD_COUNT_PER_MEMBER = 3


async def load_records(context: DemoContext) -> None:
    async with context.session_factory.begin() as session:
        launches = await session.scalars(
            select(Project)
            .options(joinedload(Project.developer))
            .where(Project.is_hot_launch)
            .order_by(Project.launched_at.desc())
            .limit(1)
        )
        launch = launches.one()
        await notify_all_members(
            session, content=build_launch_notification(launch, launch.developer)
        )

        newer_counts = Counter[UUID]()
        newest_first = select(Notification).order_by(Notification.created_at.desc())
        for notification in await session.scalars(newest_first):
            index = newer_counts[notification.member_id]
            newer_counts[notification.member_id] += 1
            notification.created_at -= timedelta(minutes=12 + 25 * index**2)
            if index >= UNREAD_COUNT_PER_MEMBER:
                notification.read_at = notification.created_at
