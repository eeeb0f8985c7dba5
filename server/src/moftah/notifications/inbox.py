"""A member's list of notifications."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth.service import MemberIdentity
from moftah.core.clock import get_now
from moftah.core.language import Language
from moftah.core.pagination import Page, fetch_page
from moftah.core.records import get_record
from moftah.notifications.models import Notification
from moftah.notifications.schemas import (
    MAX_UNREAD_COUNT,
    NotificationQuery,
    NotificationSummary,
    UnreadNotifications,
)


def build_summary(notification: Notification, language: Language) -> NotificationSummary:
    return NotificationSummary(
        id=notification.id,
        kind=notification.kind,
        title=notification.title[language],
        body=notification.body[language],
        ref_id=notification.ref_id,
        read_at=notification.read_at,
        created_at=notification.created_at,
    )


def build_unread_condition(member_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return (Notification.member_id == member_id) & Notification.read_at.is_(None)


async def list_notifications(
    session: AsyncSession, *, member: MemberIdentity, query: NotificationQuery
) -> Page[NotificationSummary]:
    condition = (
        build_unread_condition(member.id)
        if query.is_unread
        else Notification.member_id == member.id
    )
    return await fetch_page(
        session,
        select(Notification).where(condition),
        query=query,
        sort_columns=[Notification.created_at, Notification.id],
        is_descending=True,
        build_item=lambda row: build_summary(row.Notification, member.language),
    )


@cache
def build_unread_statement() -> Select[Notification, int]:
    """Select the newest unread notification of the parameter member_id, with the unread count."""
    is_unread = build_unread_condition(bindparam("member_id"))
    counted_rows = select(Notification.id).where(is_unread).limit(MAX_UNREAD_COUNT).subquery()
    unread_count = select(func.count()).select_from(counted_rows).label("unread_count")
    return (
        select(Notification, unread_count)
        .where(is_unread)
        .order_by(Notification.created_at.desc(), Notification.id.desc())
        .limit(1)
    )


async def get_unread_notifications(
    session: AsyncSession, *, member: MemberIdentity
) -> UnreadNotifications:
    row = (await session.execute(build_unread_statement(), {"member_id": member.id})).first()
    if row is None:
        return UnreadNotifications(unread_count=0, newest=None)
    return UnreadNotifications(
        unread_count=row.unread_count, newest=build_summary(row.Notification, member.language)
    )


async def mark_notification_read(
    session: AsyncSession, *, notification_id: UUID, member_id: UUID
) -> None:
    notification = await get_record(
        session, Notification, notification_id, Notification.member_id == member_id
    )
    notification.read_at = notification.read_at or get_now()


async def mark_all_notifications_read(session: AsyncSession, *, member_id: UUID) -> None:
    await session.execute(
        update(Notification).where(build_unread_condition(member_id)).values(read_at=get_now())
    )
