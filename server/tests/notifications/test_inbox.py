from sqlalchemy import event, select

from moftah.core.clock import get_now
from moftah.core.language import Language
from moftah.members.models import MemberStatus
from moftah.notifications.erasure import erase_member_data
from moftah.notifications.models import Notification
from moftah.notifications.service import notify_all_members
from tests.factories.members import create_member
from tests.factories.notifications import build_content, create_notification, send_notification
from tests.support.api import list_item_values


async def test_list_pages_from_newest_to_oldest(session, member, client):
    for title in ("First", "Second", "Third"):
        await send_notification(session, member_id=member.id, title=title)

    first_page = (await client.get("/notifications", params={"limit": 1})).json()

    assert await list_item_values(
        client, "/notifications", "title", cursor=first_page["nextCursor"]
    ) == ["Second", "First"]


async def test_list_omits_notifications_of_another_member(session, client):
    await send_notification(session, member_id=(await create_member(session)).id)

    assert await list_item_values(client, "/notifications", "title") == []


async def test_list_follows_a_change_of_language(session, member, client):
    await send_notification(session, member_id=member.id)

    member.language = Language.ARABIC
    await session.flush()

    assert await list_item_values(client, "/notifications", "title") == ["عميل جديد"]


async def test_unread_filter_omits_a_notification_marked_read(session, member, client):
    notification = await create_notification(session, member_id=member.id, title="Read")
    await create_notification(session, member_id=member.id, title="Unread")

    await client.post(f"/notifications/{notification.id}/read")

    assert await list_item_values(client, "/notifications", "title", isUnread=True) == ["Unread"]


async def test_notification_of_another_member_cannot_be_marked_read(session, client):
    notification = await create_notification(session, member_id=(await create_member(session)).id)

    response = await client.post(f"/notifications/{notification.id}/read")

    assert response.status_code == 404


async def test_mark_all_read_affects_only_the_caller(session, member, client, sign_in):
    other_client = await sign_in(await create_member(session))
    await notify_all_members(session, content=build_content(title="Launch"))

    await client.post("/notifications/read")

    assert await list_item_values(client, "/notifications", "title", isUnread=True) == []
    assert await list_item_values(other_client, "/notifications", "title", isUnread=True) == [
        "Launch"
    ]


async def test_unread_summary_has_the_count_and_the_newest_unread(session, member, client):
    await create_notification(session, member_id=member.id, title="Older")
    await create_notification(session, member_id=member.id, title="Newer")
    await create_notification(session, member_id=member.id, title="Read", read_at=get_now())

    body = (await client.get("/notifications/unread")).json()

    assert (body["unreadCount"], body["newest"]["title"]) == (2, "Newer")


async def test_unread_count_stops_at_100(session, member, client):
    for _ in range(101):
        await create_notification(session, member_id=member.id)

    assert (await client.get("/notifications/unread")).json()["unreadCount"] == 100


async def test_notify_all_members_skips_a_suspended_member(session, member):
    await create_member(session, status=MemberStatus.SUSPENDED)

    await notify_all_members(session, content=build_content())

    assert list(await session.scalars(select(Notification.member_id))) == [member.id]


async def test_notify_all_members_executes_two_statements(session, sign_in):
    for index in range(5):
        client = await sign_in(await create_member(session, push_opt_in=True))
        await client.put("/push/device", json={"platform": "ios", "token": f"token-{index}"})
    statements = []
    connection = (await session.connection()).sync_connection
    event.listen(connection, "before_cursor_execute", lambda *args: statements.append(args[2]))

    await notify_all_members(session, content=build_content())

    assert len(statements) == 2


async def test_erasure_deletes_only_the_notifications_of_the_member(session, member):
    other_member = await create_member(session)
    await notify_all_members(session, content=build_content())

    await erase_member_data(session, member_id=member.id)

    assert list(await session.scalars(select(Notification.member_id))) == [other_member.id]
