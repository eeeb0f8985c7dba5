import asyncio

import pytest

from moftah.applications.models import ApplicationStatus
from moftah.media.models import MediaPurpose
from tests.factories.applications import create_application, submit_application
from tests.factories.media import create_media_file
from tests.support.api import get_error


async def test_status_token_reads_the_pending_application(anonymous_client):
    status_token = (await submit_application(anonymous_client)).json()["statusToken"]

    response = await anonymous_client.get(
        "/applications/status", headers={"Authorization": f"Bearer {status_token}"}
    )

    assert response.json()["status"] == "pending"


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_value"),
    [
        ("email", " \u202aNour@Example.COM\u202c ", "nour@example.com"),
        ("phone", "٠١٠٠٠٠٠٠٠٠١", "+201000000001"),
        ("licenseNo", "EG-٤٨٢", "EG-482"),
        ("firmName", "  ", None),
    ],
)
async def test_fields_are_normalized(
    anonymous_client, admin_client, field, typed_value, expected_value
):
    receipt = (await submit_application(anonymous_client, **{field: typed_value})).json()

    response = await admin_client.get(f"/admin/applications/{receipt['id']}")

    assert response.json()[field] == expected_value


async def test_foreign_mobile_is_refused(anonymous_client):
    response = await submit_application(anonymous_client, phone="+971501234567")

    assert [error["code"] for error in response.json()["fieldErrors"]] == ["not_egyptian_mobile"]


async def test_an_email_has_one_pending_application(anonymous_client):
    responses = await asyncio.gather(*(submit_application(anonymous_client) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_repeated_request_returns_the_same_application(anonymous_client, session):
    document_id = str((await create_media_file(session)).id)

    first = await submit_application(anonymous_client, documentId=document_id)
    second = await submit_application(anonymous_client, documentId=document_id)

    assert second.json()["id"] == first.json()["id"]


async def test_rejected_applicant_can_apply_again(anonymous_client, session):
    rejected = await create_application(session, status=ApplicationStatus.REJECTED)

    response = await submit_application(anonymous_client, email=rejected.email)

    assert response.status_code == 201


async def test_submission_does_not_reveal_that_an_email_is_a_member(anonymous_client, member):
    response = await submit_application(anonymous_client, email=member.email)

    assert response.status_code == 201


async def test_document_must_have_the_application_purpose(anonymous_client, session):
    photo = await create_media_file(session, purpose=MediaPurpose.PROJECT_PHOTO)

    response = await submit_application(anonymous_client, documentId=str(photo.id))

    assert get_error(response) == (422, "unknown_upload")
