from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import select

from moftah.core.clock import get_now
from moftah.media.jobs import delete_unused_uploads
from moftah.media.models import MediaFile, MediaPurpose
from moftah.media.storage import get_file_path
from tests.factories.applications import create_application
from tests.factories.media import create_media_file, upload_file
from tests.factories.members import create_member


async def run_job_after(job_context, *, hours):
    with time_machine.travel(get_now() + timedelta(hours=hours)):
        await delete_unused_uploads(job_context)


@pytest.mark.parametrize(("elapsed_hours", "is_kept"), [(23, True), (24, False)])
async def test_unused_upload_is_deleted_after_24_hours(
    anonymous_client, job_context, settings, elapsed_hours, is_kept
):
    upload = (await upload_file(anonymous_client, "application_document")).json()

    await run_job_after(job_context, hours=elapsed_hours)

    assert get_file_path(settings.media_directory, UUID(upload["id"])).exists() is is_kept


async def test_media_in_use_is_kept(session, job_context):
    application = await create_application(session)
    project_photo = await create_media_file(session, purpose=MediaPurpose.PROJECT_PHOTO)
    logo = await create_media_file(session, purpose=MediaPurpose.FIRM_LOGO)
    await create_member(session, logo_id=logo.id)

    await run_job_after(job_context, hours=25)

    media_ids = set(await session.scalars(select(MediaFile.id)))
    assert media_ids == {application.document_id, project_photo.id, logo.id}
