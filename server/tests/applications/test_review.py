import asyncio
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from moftah.applications.models import ApplicationStatus
from moftah.core.clock import get_now
from moftah.core.language import Language
from tests.factories.applications import create_application
from tests.support.access import receive_code, receive_mail, redeem_code
from tests.support.api import get_error


async def approve_application(admin_client, application):
    return await admin_client.post(f"/admin/applications/{application.id}/approve")


async def reject_application(admin_client, application, reason="The photo is blurred."):
    path = f"/admin/applications/{application.id}/reject"
    return await admin_client.post(path, json={"reason": reason})


@pytest.fixture
async def application(session):
    return await create_application(session)


@pytest.fixture
async def invitation_code(admin_client, application, job_context, smtp_server):
    await approve_application(admin_client, application)
    return await receive_code(job_context, smtp_server)


async def test_invitation_signs_in_the_new_member(anonymous_client, application, invitation_code):
    response = await redeem_code(anonymous_client, application.email, invitation_code)

    assert response.json()["member"]["fullName"] == "Test Applicant"


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(6, 200), (7, 422)])
async def test_invitation_expires_after_7_days(
    anonymous_client, application, invitation_code, elapsed_days, expected_status
):
    with time_machine.travel(get_now() + timedelta(days=elapsed_days)):
        response = await redeem_code(anonymous_client, application.email, invitation_code)

    assert response.status_code == expected_status


async def test_reset_request_keeps_the_invitation(anonymous_client, application, invitation_code):
    await anonymous_client.post("/auth/reset", json={"email": application.email})

    response = await redeem_code(anonymous_client, application.email, invitation_code)

    assert response.status_code == 200


async def test_invitation_is_in_the_applicants_language(
    admin_client, session, job_context, smtp_server
):
    application = await create_application(session, language=Language.ARABIC)
    await approve_application(admin_client, application)

    message = await receive_mail(job_context, smtp_server)

    assert message["Subject"] == "أهلًا بك في مفتاح"


async def test_rejection_mails_the_reason(admin_client, application, job_context, smtp_server):
    await reject_application(admin_client, application, "The license has expired.")

    message = await receive_mail(job_context, smtp_server)

    assert message["To"] == application.email
    assert "The license has expired." in message.get_body("plain").get_content()


async def test_only_one_of_two_concurrent_decisions_succeeds(admin_client, application):
    responses = await asyncio.gather(
        approve_application(admin_client, application),
        reject_application(admin_client, application),
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "application_already_reviewed")]


async def test_approval_of_a_members_email_is_a_conflict(admin_client, session, member):
    application = await create_application(session, email=member.email)

    response = await approve_application(admin_client, application)

    assert get_error(response) == (409, "email_in_use")


async def test_queue_lists_pending_applications_by_due_time(admin_client, session):
    await create_application(session, submitted_at=datetime(2027, 1, 5, tzinfo=UTC))
    await create_application(session, submitted_at=datetime(2027, 1, 1, tzinfo=UTC))
    await create_application(session, status=ApplicationStatus.REJECTED)

    response = await admin_client.get("/admin/applications", params={"status": "pending"})

    due_times = [item["reviewDueAt"] for item in response.json()["items"]]
    assert due_times == ["2027-01-03T00:00:00Z", "2027-01-07T00:00:00Z"]


async def test_search_ignores_arabic_spelling_variants(admin_client, session, application):
    await create_application(session, full_name="أحمد زكي")

    response = await admin_client.get("/admin/applications", params={"searchQuery": "احمد"})

    assert [item["fullName"] for item in response.json()["items"]] == ["أحمد زكي"]
