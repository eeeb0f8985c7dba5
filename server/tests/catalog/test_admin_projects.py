import asyncio

import pytest
from sqlalchemy import select

from moftah.audit.models import AuditRecord
from moftah.catalog.jobs import announce_launches
from moftah.notifications.models import Notification
from tests.factories.catalog import create_developer, create_payment_plan, create_project
from tests.factories.inventory import create_unit
from tests.support.api import get_error

PROJECT_FIELDS = {"name": "Lotus Park", "city": "New Cairo", "commissionRate": 3.25}


async def post_project(admin_client, developer_id, **overrides):
    body = PROJECT_FIELDS | {"developerId": str(developer_id)} | overrides
    return await admin_client.post("/admin/projects", json=body)


async def test_members_see_a_created_project(admin_client, client, session):
    await post_project(admin_client, (await create_developer(session)).id)

    [project] = (await client.get("/projects")).json()["items"]
    assert (project["name"], project["commissionRate"]) == ("Lotus Park", 3.25)


async def test_city_takes_the_spelling_of_existing_projects(admin_client, session):
    project = await create_project(session, city="Sheikh Zayed")

    response = await post_project(admin_client, project.developer_id, city="sheikh  zayed")

    assert response.json()["city"] == "Sheikh Zayed"


async def test_duplicate_name_within_a_developer_is_a_conflict(admin_client, session):
    project = await create_project(session, name="LOTUS PARK")

    response = await post_project(admin_client, project.developer_id)

    assert get_error(response) == (409, "project_name_taken")


async def test_rate_change_updates_the_estimated_payout(admin_client, client, session):
    unit = await create_unit(session, price_egp=4_000_000)

    await admin_client.put(f"/admin/projects/{unit.project_id}", json=PROJECT_FIELDS)

    assert (await client.get(f"/units/{unit.id}")).json()["estimatedPayoutEgp"] == 130_000


async def test_rate_change_is_audited_with_the_previous_rate(admin_client, session):
    project = await create_project(session)

    await admin_client.put(f"/admin/projects/{project.id}", json=PROJECT_FIELDS)

    details = await session.scalar(select(AuditRecord.details))
    assert (details["previousCommissionRate"], details["commissionRate"]) == ("2.50", "3.25")


async def test_project_with_only_plans_can_be_deleted(admin_client, session):
    project = await create_project(session)
    await create_payment_plan(session, project_id=project.id)

    await admin_client.delete(f"/admin/projects/{project.id}")

    assert (await admin_client.get("/admin/projects")).json()["items"] == []


async def test_project_with_a_unit_cannot_be_deleted(admin_client, session):
    unit = await create_unit(session)

    response = await admin_client.delete(f"/admin/projects/{unit.project_id}")

    assert get_error(response) == (409, "project_in_use")


async def test_publishing_a_launch_notifies_members(admin_client, session, member, job_context):
    project = await create_project(session, name="Azure Bay")

    await admin_client.post(f"/admin/projects/{project.id}/launch")
    await announce_launches(job_context)

    [notification] = await session.scalars(select(Notification))
    assert (notification.member_id, notification.ref_id) == (member.id, project.id)
    assert notification.title["en"] == "New launch: Azure Bay"


@pytest.mark.usefixtures("member")
async def test_arabic_launch_notification_isolates_the_percentage(
    admin_client, session, job_context
):
    project = await create_project(session, commission_rate=4)

    await admin_client.post(f"/admin/projects/{project.id}/launch")
    await announce_launches(job_context)

    [notification] = await session.scalars(select(Notification))
    assert notification.body["ar"].endswith("\u20664%\u2069")


async def test_two_workers_announce_a_launch_once(admin_client, session, member, job_context):
    await admin_client.post(f"/admin/projects/{(await create_project(session)).id}/launch")

    await asyncio.gather(announce_launches(job_context), announce_launches(job_context))

    assert list(await session.scalars(select(Notification.member_id))) == [member.id]


@pytest.mark.usefixtures("member")
@pytest.mark.parametrize("deleted_path", ["/admin/projects/{}/launch", "/admin/projects/{}"])
async def test_launch_that_is_withdrawn_at_once_is_not_announced(
    admin_client, session, job_context, deleted_path
):
    project = await create_project(session)
    await admin_client.post(f"/admin/projects/{project.id}/launch")
    await admin_client.delete(deleted_path.format(project.id))

    await announce_launches(job_context)

    assert list(await session.scalars(select(Notification))) == []


async def test_only_one_of_two_concurrent_publications_succeeds(admin_client, session):
    path = f"/admin/projects/{(await create_project(session)).id}/launch"

    responses = await asyncio.gather(admin_client.post(path), admin_client.post(path))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_ended_launch_leaves_the_hot_launches(admin_client, client, session):
    project = await create_project(session, is_hot_launch=True)

    await admin_client.delete(f"/admin/projects/{project.id}/launch")

    assert (await client.get("/projects", params={"isHotLaunch": True})).json()["items"] == []


async def test_ending_an_unpublished_launch_is_a_conflict(admin_client, session):
    project = await create_project(session)

    response = await admin_client.delete(f"/admin/projects/{project.id}/launch")

    assert get_error(response) == (409, "launch_not_published")
