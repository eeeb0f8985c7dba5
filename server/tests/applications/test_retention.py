from datetime import timedelta
from uuid import UUID

import pytest

from moftah.applications.jobs import erase_rejected_applications
from moftah.core.clock import get_now
from moftah.media.storage import get_file_path
from tests.factories.applications import create_application
from tests.factories.media import upload_file


@pytest.fixture
async def document_id(anonymous_client):
    return UUID((await upload_file(anonymous_client, "application_document")).json()["id"])


@pytest.fixture
def create_reviewed_application(session, document_id):
    return lambda status, *, elapsed_days: create_application(
        session,
        document_id=document_id,
        status=status,
        reviewed_at=get_now() - timedelta(days=elapsed_days),
    )


@pytest.mark.parametrize(
    ("status", "elapsed_days", "expected_status_code"),
    [("rejected", 89, 200), ("rejected", 90, 404), ("approved", 90, 200)],
)
async def test_only_an_application_rejected_90_days_ago_is_erased(
    create_reviewed_application,
    job_context,
    admin_client,
    status,
    elapsed_days,
    expected_status_code,
):
    application = await create_reviewed_application(status, elapsed_days=elapsed_days)

    await erase_rejected_applications(job_context)

    response = await admin_client.get(f"/admin/applications/{application.id}")
    assert response.status_code == expected_status_code


async def test_document_is_erased_with_its_application(
    create_reviewed_application, job_context, settings, document_id
):
    await create_reviewed_application("rejected", elapsed_days=90)

    await erase_rejected_applications(job_context)

    assert list(settings.media_directory.glob(f"files/*/{document_id.hex}*")) == []


async def test_document_that_a_later_application_uses_is_kept(
    create_reviewed_application, session, job_context, settings, document_id
):
    await create_reviewed_application("rejected", elapsed_days=90)
    await create_application(session, document_id=document_id)

    await erase_rejected_applications(job_context)

    assert get_file_path(settings.media_directory, document_id).exists()
