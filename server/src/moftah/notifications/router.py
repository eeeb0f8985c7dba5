from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.auth.dependencies import CurrentMember
from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.members.schemas import MemberProfile
from moftah.members.service import get_member_profile
from moftah.notifications import devices, inbox
from moftah.notifications.schemas import (
    NotificationQuery,
    NotificationSummary,
    PushDeviceRegistration,
    PushPreference,
    UnreadNotifications,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[NotificationQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> Page[NotificationSummary]:
    return await inbox.list_notifications(session, member=member, query=query)


@router.get("/notifications/unread")
async def get_unread_notifications(
    member: CurrentMember, session: DatabaseSession
) -> UnreadNotifications:
    return await inbox.get_unread_notifications(session, member=member)


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(member: CurrentMember, session: DatabaseSession) -> None:
    await inbox.mark_all_notifications_read(session, member_id=member.id)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: UUID, member: CurrentMember, session: DatabaseSession
) -> None:
    await inbox.mark_notification_read(
        session, notification_id=notification_id, member_id=member.id
    )


@router.put("/push/device", status_code=204)
async def register_push_device(
    body: PushDeviceRegistration, member: CurrentMember, session: DatabaseSession
) -> None:
    await devices.register_device(
        session, auth_session_id=member.auth_session_id, registration=body
    )


@router.put("/push/preference")
async def set_push_preference(
    body: PushPreference, member: CurrentMember, session: DatabaseSession
) -> MemberProfile:
    await devices.set_push_opt_in(session, member_id=member.id, push_opt_in=body.push_opt_in)
    return await get_member_profile(session, member_id=member.id)
